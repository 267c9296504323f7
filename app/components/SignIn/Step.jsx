import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { HeroCard, Icon, Screen, StepButton } from '../common';

/** One page of signing in: a hero card, its fields, and the main action. */
export default function Step({ title, body, form, action, children }) {
  const { t } = useTranslation('account');
  return (
    <Screen footer={<StepButton form={form} label={action} />}>
      <HeroCard
        lead={t('brand')}
        title={title}
        corner={
          <View className="h-14 w-14 items-center justify-center self-start rounded-2xl bg-accent">
            <Icon name="ticket" color="night" size={30} />
          </View>
        }
      >
        <Text className="text-base text-haze">{body}</Text>
      </HeroCard>
      {children}
    </Screen>
  );
}
