import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  openOfferOn,
  transferFaultOf,
  useCancelTicket,
} from '../../hooks/tickets/useTicket';
import { Button, PaymentNote, Row } from '../common';

export default function Details({ ticket }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { cancel, isPending } = useCancelTicket(ticket);
  const { event } = ticket;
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
      {ticket.status !== 'cancelled' && (
        <PaymentNote
          status={ticket.paymentStatus}
          price={ticket.priceText}
          instructions={event.paymentInstructions}
        />
      )}
      <Row
        icon="location-outline"
        title={t('ticket.event')}
        detail={[event.venueName, event.address].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
      />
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
