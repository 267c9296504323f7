import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useReach } from '../../hooks/notifications/useReach';
import Icon from './Icon';

/** How many people a message or a change would reach, and how many not. */
export default function Reach({ eventId, ...params }) {
  const { t } = useTranslation('broadcast');
  const { data, isError } = useReach(eventId, params);
  return (
    <View role="status" className="flex-row gap-3 rounded-xl bg-card p-3">
      <Icon name="people-outline" color="muted" />
      <Text className={`flex-1 text-base ${data ? 'text-ink' : 'text-muted'}`}>
        {data ?? t(isError ? 'reach.unknown' : 'reach.counting')}
      </Text>
    </View>
  );
}
