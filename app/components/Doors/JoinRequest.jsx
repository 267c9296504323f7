import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { HeroCard } from '../common';

export default function JoinRequest({ request: { event, number } }) {
  const { t } = useTranslation('staff');
  return (
    <HeroCard lead={t('join.waiting')} title={event.title}>
      <Text className="py-4 text-center text-7xl font-bold text-accent">
        {number}
      </Text>
      <Text className="text-base text-haze">{t('join.waitingHint')}</Text>
    </HeroCard>
  );
}
