import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { Badge, Icon } from '../common';

export default function LevelOption({ level, items, isChosen, onChoose }) {
  const { t } = useTranslation('tickets');
  const isSoldOut = level.remaining === 0;
  const price = level.priceText || (level.free && t('register.free'));
  const included = items
    .filter(({ id }) => level.promoItemIds.includes(id))
    .map(({ name, perTicket }) =>
      perTicket > 1 ? `${perTicket} × ${name}` : name,
    );
  const mark = isChosen ? 'radio-button-on' : 'radio-button-off';
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      disabled={isSoldOut}
      onPress={onChoose}
      className={`min-h-16 flex-row items-center gap-3 rounded-xl border-2 bg-card p-3 active:opacity-60 ${isChosen ? 'border-ink' : 'border-card'}`}
    >
      <Icon
        name={isSoldOut ? 'close-circle-outline' : mark}
        color={isChosen ? 'accent' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <Text
          className={`text-lg font-semibold ${isSoldOut ? 'text-muted' : 'text-ink'}`}
        >
          {level.name}
        </Text>
        {included.length > 0 && (
          <Text className="text-sm text-muted">
            {t('register.includes', { items: included.join(', ') })}
          </Text>
        )}
        {isSoldOut ? (
          <Badge tone="bad" label={t('register.soldOut')} />
        ) : (
          <Text className="text-sm text-muted">
            {t('register.left', { count: level.remaining })}
          </Text>
        )}
      </View>
      {Boolean(price) && (
        <Text className="max-w-[40%] text-right text-base font-semibold text-ink">
          {price}
        </Text>
      )}
    </Pressable>
  );
}
