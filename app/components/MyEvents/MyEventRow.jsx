import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { formatDayAndTime } from '../../utils/dates';
import { Icon, Picture } from '../common';

export default function MyEventRow({ event, onPress }) {
  const { t } = useTranslation('editor');
  const { title, startAt, timezone, city, status, sold, capacity } = event;
  const taken = status === 'published' && t('mine.taken', { sold, capacity });
  const detail = [city, taken].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl bg-card p-3 active:opacity-60"
    >
      <Picture url={event.coverUrl} className="h-16 w-16 rounded-lg bg-hero">
        <Icon name="calendar" color="accent" />
      </Picture>
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-base font-semibold text-ink">
          {title}
        </Text>
        <Text className="text-sm text-muted">
          {formatDayAndTime(startAt, timezone)}
        </Text>
        {Boolean(detail) && (
          <Text numberOfLines={2} className="text-sm text-muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="muted" size={20} />
    </Pressable>
  );
}
