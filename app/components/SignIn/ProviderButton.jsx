import { useTranslation } from 'react-i18next';
import { useProviderSignIn } from '../../hooks/account/useSignIn';
import { Button } from '../common';

const LOGOS = { google: 'logo-google', facebook: 'logo-facebook' };

export default function ProviderButton({ provider, onUnproven }) {
  const { t } = useTranslation('account');
  const signIn = useProviderSignIn(provider, onUnproven);
  return (
    <Button
      look="outlined"
      icon={LOGOS[provider.name]}
      label={t('provider.signIn', { provider: t(`provider.${provider.name}`) })}
      busy={signIn.isPending}
      onPress={signIn.mutate}
    />
  );
}
