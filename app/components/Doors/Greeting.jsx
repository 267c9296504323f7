import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { HeroCard } from '../common';

export default function Greeting() {
  const { t } = useTranslation('account');
  return (
    <HeroCard lead={t('doors.hello')} title={useUser()?.displayName}>
      <Text className="text-base text-haze">{t('doors.lead')}</Text>
    </HeroCard>
  );
}
