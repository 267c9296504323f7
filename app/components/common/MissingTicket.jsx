import { useTranslation } from 'react-i18next';
import { useShowMyTickets } from '../../hooks/tickets/useTickets';
import Button from './Button';
import Empty from './Empty';
import Pending from './Pending';
import Screen from './Screen';

/** The page for a ticket that is not on this phone, or not yet. */
export default function MissingTicket({ query }) {
  const { t } = useTranslation('tickets');
  const showMyTickets = useShowMyTickets();
  return (
    <Screen>
      {query.isSuccess && !query.isFetching ? (
        <Empty
          icon="swap-horizontal"
          title={t('ticket.goneTitle')}
          hint={t('ticket.goneHint')}
        >
          <Button small label={t('seeMine')} onPress={showMyTickets} />
        </Empty>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
