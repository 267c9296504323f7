import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSales } from '../../hooks/events/useMyEvents';
import { Tappable } from '../common';

const STATUSES = ['paid', 'pending', 'waived'];

/** How many tickets are paid and unpaid. Each count opens its attendees. */
export default function Payments({ event }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const { data: counts } = useSales(event.id);
  const isFree = event.levels.every(level => level.free);
  if (isFree && !counts?.paid && !counts?.pending) return null;
  const open = paymentStatus =>
    navigation.navigate('Attendees', {
      eventId: event.id,
      filters: { paymentStatus },
    });
  const countOf = status =>
    counts ? t('payments.count', { number: counts[status] }) : '–';
  return (
    <View className="flex-row gap-2">
      {STATUSES.map(status => (
        <Tappable
          key={status}
          role="button"
          aria-label={`${countOf(status)} ${t(`payments.${status}`)}`}
          onPress={() => open(status)}
          className="flex-1 items-center rounded-xl bg-card px-1 py-3 active:opacity-60"
        >
          <Text className="text-xl font-semibold text-ink">
            {countOf(status)}
          </Text>
          <Text className="text-center text-sm text-muted">
            {t(`payments.${status}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
