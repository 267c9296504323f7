import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  openOfferOn,
  transferFaultOf,
  useCancelTicket,
} from '../../hooks/tickets/useTicket';
import { useTicketCopies } from '../../hooks/tickets/useTicketCopies';
import { addressOf, priceOfOrder } from '../../utils/ticketWords';
import { Button, PaymentNote, Row } from '../common';
import Items from './Items';
import Stations from './Stations';

export default function Details({ ticket }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { cancel, isPending } = useCancelTicket(ticket);
  const { calendar, printing } = useTicketCopies(ticket);
  const { event } = ticket;
  const stands = ticket.status !== 'cancelled';
  const offer = openOfferOn(ticket);
  const openTransfer = () =>
    navigation.navigate('Transfer', { ticketId: ticket.id });
  return (
    <>
      {offer && (
        <Row
          icon="hourglass-outline"
          title={t('transfer.waiting')}
          detail={offer.toEmail}
          onPress={openTransfer}
        />
      )}
      {stands && <Stations ticket={ticket} />}
      {stands && <Items ticket={ticket} />}
      {stands && (
        <PaymentNote
          status={ticket.paymentStatus}
          price={priceOfOrder(ticket)}
          reference={ticket.reference}
          instructions={event.paymentInstructions}
        />
      )}
      {ticket.canEditAnswers && (
        <Row
          icon="create-outline"
          title={t('answers.title')}
          detail={t('answers.hint')}
          onPress={() =>
            navigation.navigate('TicketAnswers', { ticketId: ticket.id })
          }
        />
      )}
      <Row
        icon="location-outline"
        title={t('ticket.event')}
        detail={addressOf(event)}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
      />
      {stands && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            small
            look="outlined"
            icon="calendar-outline"
            className="grow"
            label={t('ticket.calendar')}
            busy={calendar.isPending}
            onPress={calendar.mutate}
          />
          <Button
            small
            look="outlined"
            icon="print-outline"
            className="grow"
            label={t('ticket.print')}
            busy={printing.isPending}
            onPress={printing.mutate}
          />
        </View>
      )}
      {!offer && !transferFaultOf(ticket) && (
        <Button
          look="outlined"
          icon="swap-horizontal"
          label={t('ticket.transfer')}
          onPress={openTransfer}
        />
      )}
      {ticket.canCancel && (
        <Button
          small
          look="danger"
          label={t('ticket.cancel')}
          busy={isPending}
          onPress={cancel}
        />
      )}
    </>
  );
}
