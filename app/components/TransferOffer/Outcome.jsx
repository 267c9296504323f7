import { useTranslation } from 'react-i18next';
import { useShowMyTickets } from '../../hooks/tickets/useTickets';
import { Button, Empty, EventLine, Screen } from '../common';

const ICONS = {
  pending: 'hourglass-outline',
  accepted: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
  expired: 'time-outline',
  impossible: 'ban-outline',
  unknown: 'help-circle-outline',
};

function stateOf(transfer) {
  if (!transfer) return 'unknown';
  return transfer.status === 'pending' && transfer.fault
    ? 'impossible'
    : transfer.status;
}

/** An offer that this user cannot answer, or no longer. */
export default function Outcome({ transfer, email }) {
  const { t } = useTranslation('tickets');
  const showMyTickets = useShowMyTickets();
  const state = stateOf(transfer);
  const hint =
    state === 'impossible'
      ? t(`errors.${transfer.fault}`)
      : t(`offer.hints.${state}`, { email: transfer?.toEmail ?? email });
  return (
    <Screen footer={<Button label={t('seeMine')} onPress={showMyTickets} />}>
      {transfer && <EventLine event={transfer.event} />}
      <Empty
        icon={ICONS[state]}
        title={t(`offer.states.${state}`)}
        hint={hint}
      />
    </Screen>
  );
}
