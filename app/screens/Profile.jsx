import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import { Identity, Language, Organizing } from '../components/Profile';
import { useSignOut } from '../hooks/useSignOut';

export default function Profile() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <Screen>
      <Identity />
      <Organizing />
      <Language />
      <Button
        look="outlined"
        icon="log-out-outline"
        label={t('signOut.action')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}
