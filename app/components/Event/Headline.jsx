import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useUser } from '../../hooks/account/useSession';
import { useEventLink } from '../../hooks/events/useEventPage';
import { useIsFavorite } from '../../hooks/events/useFavorites';
import { formatDay, formatDayAndTime, formatTime } from '../../utils/dates';
import { Cover, Heart, IconButton, IconTile } from '../common';

function datesOf({ startAt, endAt, timezone: zone }) {
  const day = formatDay(startAt, zone);
  return day === formatDay(endAt, zone)
    ? `${day}\n${formatTime(startAt, zone)} – ${formatTime(endAt, zone)}`
    : `${formatDayAndTime(startAt, zone)} –\n${formatDayAndTime(endAt, zone)}`;
}

const MAX_PRICES = 3;
// A longer title is set smaller, so that the price still shows below it.
const MAX_LARGE_LETTERS = 40;

// Prices are the organizer's own words, so they are listed, not compared.
function pricesOf({ levels }, t) {
  const all = levels.map(it => (it.free ? t('event.free') : it.priceText));
  const prices = [...new Set(all.filter(Boolean))];
  const more = prices.length > MAX_PRICES ? ['…'] : [];
  return [...prices.slice(0, MAX_PRICES), ...more].join(' · ');
}

function OwnHeart({ event }) {
  return <Heart event={event} favorite={useIsFavorite(event.id)} />;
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
  const { share } = useEventLink(event);
  const isSignedIn = Boolean(useUser());
  const prices = pricesOf(event, t);
  const where = [event.venueName, event.city].filter(Boolean).join(', ');
  const zone = event.timezone.replace(/_/g, ' ');
  return (
    <View className="overflow-hidden rounded-3xl bg-card">
      <Cover event={event} className="aspect-[12/5] max-h-56 w-full" />
      <View className="absolute right-3 top-3 flex-row gap-2">
        <IconButton
          icon="share-outline"
          label={t('event.share')}
          className="bg-card"
          onPress={share}
        />
        {isSignedIn && event.status !== 'draft' && <OwnHeart event={event} />}
      </View>
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text
            role="heading"
            className={`font-semibold text-ink ${event.title.length > MAX_LARGE_LETTERS ? 'text-xl' : 'text-3xl'}`}
          >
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
        {Boolean(prices) && <Fact icon="ticket-outline" text={prices} />}
      </View>
    </View>
  );
}
