import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useSession';
import { Bell, HeroCard } from '../common';

export default function Greeting() {
  const { t } = useTranslation('discover');
  return (
    <HeroCard
      lead={t('feed.hello')}
      title={useUser()?.displayName}
      corner={<Bell />}
    />
  );
}
