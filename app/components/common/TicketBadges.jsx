import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openOfferOn } from '../../hooks/tickets/useTicket';
import Badge from './Badge';
import { STATUS_TONES } from './tones';

export default function TicketBadges({ ticket, className = '' }) {
  const { t } = useTranslation('tickets');
  const { status, paymentStatus } = ticket;
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      {status !== 'cancelled' && paymentStatus === 'pending' && (
        <Badge tone="caution" label={t('status.unpaid')} />
      )}
      {status === 'valid' && openOfferOn(ticket) && (
        <Badge tone="accent" label={t('status.offered')} />
      )}
    </View>
  );
}
