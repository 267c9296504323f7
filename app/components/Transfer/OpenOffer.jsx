import { useTranslation } from 'react-i18next';
import { offerDeadline } from '../../../rules/tickets';
import { useTakeBackOffer } from '../../hooks/tickets/useTicket';
import { formatDayAndTime } from '../../utils/dates';
import { Button, Empty, Screen } from '../common';

export default function OpenOffer({ ticket }) {
  const { t } = useTranslation('tickets');
  const takeBack = useTakeBackOffer(ticket);
  const { transfer, event } = ticket;
  return (
    <Screen
      footer={
        <Button
          look="danger"
          label={t('transfer.takeBack')}
          busy={takeBack.isPending}
          onPress={takeBack.mutate}
        />
      }
    >
      <Empty
        icon="hourglass-outline"
        title={t('transfer.waiting')}
        hint={t('transfer.waitingHint', {
          email: transfer.toEmail,
          until: formatDayAndTime(
            offerDeadline(transfer, event),
            event.timezone,
          ),
        })}
      />
    </Screen>
  );
}
