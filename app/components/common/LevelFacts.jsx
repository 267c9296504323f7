import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { saleFault } from '../../../rules/sales';
import { formatDayAndTime } from '../../utils/dates';
import Badge from './Badge';

function Availability({ level, zone }) {
  const { t } = useTranslation('discover');
  const fault = saleFault(level);
  if (fault === 'sales_ended') return <Badge label={t('event.salesEnded')} />;
  if (level.remaining === 0) {
    return <Badge tone="bad" label={t('event.soldOut')} />;
  }
  const at = time => ({ time: formatDayAndTime(time, zone) });
  const facts = fault
    ? [t('event.salesStart', at(level.salesStartAt))]
    : [
        t('event.left', { count: level.remaining }),
        level.salesEndAt && t('event.salesEnd', at(level.salesEndAt)),
      ];
  return facts.filter(Boolean).map(fact => (
    <Text key={fact} className="text-sm text-muted">
      {fact}
    </Text>
  ));
}

/**
 * A level's name, items, places left and price, for a row to hold. `zone` is
 * its event's.
 */
export default function LevelFacts({ level, items, zone, showsPlaces = true }) {
  const { t } = useTranslation('discover');
  const price = level.free ? t('event.free') : level.priceText;
  const included = items
    .filter(({ id }) => level.promoItemIds.includes(id))
    .map(({ name, perTicket }) =>
      perTicket > 1 ? `${perTicket} × ${name}` : name,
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
        {showsPlaces && <Availability level={level} zone={zone} />}
        {level.hidden && <Badge label={t('event.hidden')} />}
      </View>
      {Boolean(price) && (
        <Text className="max-w-[40%] text-right text-base font-semibold text-ink">
          {price}
        </Text>
      )}
    </>
  );
}
