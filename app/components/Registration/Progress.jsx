import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { STEPS } from '../../hooks/tickets/useRegistration';

export default function Progress({ step }) {
  const { t } = useTranslation('tickets');
  const reached = STEPS.indexOf(step);
  return (
    <View className="gap-1">
      <View className="flex-row gap-1.5 pb-2">
        {STEPS.map((name, at) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${at <= reached ? 'bg-accent' : 'bg-line'}`}
          />
        ))}
      </View>
      <Text className="text-sm text-muted">
        {t('register.step', { number: reached + 1, total: STEPS.length })}
      </Text>
      <Text role="heading" className="text-xl font-semibold text-ink">
        {t(`register.steps.${step}`)}
      </Text>
    </View>
  );
}
