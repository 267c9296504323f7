import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useShareEvent } from '../../hooks/events/useEventPage';
import { useIsFavorite } from '../../hooks/events/useFavorites';
import { formatDay, formatDayAndTime, formatTime } from '../../utils/dates';
import { Cover, Heart, IconButton, IconTile } from '../common';

function datesOf({ startAt, endAt, timezone: zone }) {
  const day = formatDay(startAt, zone);
  return day === formatDay(endAt, zone)
    ? `${day}\n${formatTime(startAt, zone)} – ${formatTime(endAt, zone)}`
    : `${formatDayAndTime(startAt, zone)} –\n${formatDayAndTime(endAt, zone)}`;
}

function Fact({ icon, text, detail }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={icon} />
      <View className="flex-1">
        <Text className="text-base font-semibold text-ink">{text}</Text>
        {detail && <Text className="text-sm text-muted">{detail}</Text>}
      </View>
    </View>
  );
}

export default function Headline({ event }) {
  const { t } = useTranslation('discover');
  const share = useShareEvent(event);
  const favorite = useIsFavorite(event.id);
  const where = [event.venueName, event.city].filter(Boolean).join(', ');
  const zone = event.timezone.replace(/_/g, ' ');
  return (
    <View className="overflow-hidden rounded-3xl bg-card">
      <Cover event={event} className="aspect-video w-full" />
      <View className="absolute right-3 top-3 flex-row gap-2">
        <IconButton
          icon="share-outline"
          label={t('event.share')}
          className="bg-card"
          onPress={share}
        />
        <Heart event={event} favorite={favorite} />
      </View>
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text role="heading" className="text-3xl font-semibold text-ink">
            {event.title}
          </Text>
          {Boolean(event.organizerName) && (
            <Text className="text-base text-muted">
              {t('event.by', { name: event.organizerName })}
            </Text>
          )}
        </View>
        <Fact
          icon="calendar-outline"
          text={datesOf(event)}
          detail={t('event.zone', { zone })}
        />
        {Boolean(where) && <Fact icon="location-outline" text={where} />}
      </View>
    </View>
  );
}
