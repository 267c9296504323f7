import { useTranslation } from 'react-i18next';
import { Empty, MissingTicket, Screen } from '../components/common';
import { OfferForm, OpenOffer } from '../components/Transfer';
import {
  openOfferOn,
  transferFaultOf,
  useTicket,
} from '../hooks/tickets/useTicket';

export default function Transfer({ route }) {
  const { t } = useTranslation('tickets');
  const { ticket, query } = useTicket(route.params.ticketId);
  if (!ticket) return <MissingTicket query={query} />;
  if (openOfferOn(ticket)) return <OpenOffer ticket={ticket} />;
  const fault = transferFaultOf(ticket);
  if (!fault) return <OfferForm ticket={ticket} />;
  return (
    <Screen>
      <Empty
        icon="ban-outline"
        title={t('transfer.impossible')}
        hint={t(`errors.${fault}`)}
      />
    </Screen>
  );
}
