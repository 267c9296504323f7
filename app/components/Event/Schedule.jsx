import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatDay, formatTime } from '../../utils/dates';
import { Section } from '../common';

/** `[day, items]` in order of time, by the days of the event's own zone. */
function byDay(schedule, zone) {
  const days = new Map();
  const inOrder = [...schedule].sort(
    (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt),
  );
  for (const item of inOrder) {
    const day = formatDay(item.startsAt, zone);
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(item);
  }
  return [...days];
}

function Item({ item: { title, room, startsAt, endsAt }, zone }) {
  return (
    <View className="flex-row gap-3">
      <View className="min-w-20">
        <Text className="text-base font-semibold text-ink">
          {formatTime(startsAt, zone)}
        </Text>
        {endsAt !== startsAt && (
          <Text className="text-sm text-muted">{formatTime(endsAt, zone)}</Text>
        )}
      </View>
      <View className="flex-1 border-l border-line pl-3">
        <Text className="text-base text-ink">{title}</Text>
        {Boolean(room) && <Text className="text-sm text-muted">{room}</Text>}
      </View>
    </View>
  );
}

export default function Schedule({ event: { schedule, timezone } }) {
  const { t } = useTranslation('discover');
  if (schedule.length === 0) return null;
  return (
    <Section icon="time-outline" title={t('event.schedule')}>
      {byDay(schedule, timezone).map(([day, items]) => (
        <View key={day} className="gap-3">
          <Text
            role="heading"
            aria-level={3}
            className="text-base font-semibold text-link"
          >
            {day}
          </Text>
          {items.map(item => (
            <Item key={item.id} item={item} zone={timezone} />
          ))}
        </View>
      ))}
    </Section>
  );
}
