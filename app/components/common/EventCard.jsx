import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatWhen } from '../../utils/dates';
import { kmBetween } from '../../utils/distance';
import Badge from './Badge';
import Cover from './Cover';
import Heart from './Heart';
import Tappable from './Tappable';

function badgeOf({ status, endAt, featured }) {
  if (status === 'cancelled') return ['cancelled', 'bad'];
  if (Date.parse(endAt) <= Date.now()) return ['ended', 'neutral'];
  return featured ? ['featured', 'accent'] : [];
}

/** Opens its event. With an `origin`, it says how far the event is from there. */
export default function EventCard({ event, origin, onOpen }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const [badge, tone] = badgeOf(event);
  const distance =
    origin &&
    event.lat !== null &&
    t('card.distance', { km: kmBetween(origin, event) });
  const where = [event.city, distance || event.venueName].filter(Boolean);
  return (
    <View role="article" className="overflow-hidden rounded-2xl bg-card">
      <Tappable
        role="link"
        meaning={event.id}
        className="active:opacity-60"
        onPress={() => {
          onOpen?.();
          navigation.navigate('Event', { eventId: event.id });
        }}
      >
        <Cover event={event} className="aspect-[12/5] w-full" />
        <View className="gap-0.5 p-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text className="shrink text-sm font-semibold text-link">
              {formatWhen(event)}
            </Text>
            {badge && <Badge tone={tone} label={t(`card.${badge}`)} />}
          </View>
          <Text numberOfLines={2} className="text-xl font-semibold text-ink">
            {event.title}
          </Text>
          {where.length > 0 && (
            <Text numberOfLines={1} className="text-base text-muted">
              {where.join(' · ')}
            </Text>
          )}
        </View>
      </Tappable>
      <Heart
        event={event}
        favorite={event.favorite}
        className="absolute right-2 top-2"
      />
    </View>
  );
}
