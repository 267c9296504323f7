import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Badge from './Badge';

/** A level's name, items, places left and price, for a row to hold. */
export default function LevelFacts({ level, items, showsPlaces = true }) {
  const { t } = useTranslation('discover');
  const price = level.priceText || (level.free && t('event.free'));
  const included = items
    .filter(({ id }) => level.promoItemIds.includes(id))
    .map(({ name, perTicket }) =>
      perTicket > 1 ? `${perTicket} × ${name}` : name,
    );
  const places =
    level.remaining === 0 ? (
      <Badge tone="bad" label={t('event.soldOut')} />
    ) : (
      <Text className="text-sm text-muted">
        {t('event.left', { count: level.remaining })}
      </Text>
    );
  return (
    <>
      <View className="flex-1 gap-0.5">
        <Text className="text-lg font-semibold text-ink">{level.name}</Text>
        {included.length > 0 && (
          <Text className="text-sm text-muted">
            {t('event.includes', { items: included.join(', ') })}
          </Text>
        )}
        {showsPlaces && places}
      </View>
      {Boolean(price) && (
        <Text className="max-w-[40%] text-right text-base font-semibold text-ink">
          {price}
        </Text>
      )}
    </>
  );
}
