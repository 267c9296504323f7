import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '../common';

export default function Quantity({ choice: { quantity, limit, setQuantity } }) {
  const { t } = useTranslation('tickets');
  const stepper = (icon, label, to) => {
    const isAllowed = to < quantity ? to >= 1 : to <= limit.most;
    return (
      <IconButton
        icon={icon}
        label={label}
        repeats
        disabled={!isAllowed}
        className={`bg-page ${isAllowed ? '' : 'opacity-40'}`}
        onPress={() => setQuantity(to)}
      />
    );
  };
  return (
    <View className="flex-row items-center gap-1 rounded-xl bg-card px-3 py-1.5">
      <View className="flex-1">
        <Text className="text-lg font-semibold text-ink">
          {t('register.quantity')}
        </Text>
        <Text className="text-sm text-muted">
          {t('register.most', { most: limit.most })}
        </Text>
      </View>
      {stepper('remove', t('register.fewer'), quantity - 1)}
      <Text
        aria-live="polite"
        className="min-w-10 text-center text-xl font-semibold text-ink"
      >
        {quantity}
      </Text>
      {stepper('add', t('register.more'), quantity + 1)}
    </View>
  );
}
