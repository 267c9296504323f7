import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import {
  Account,
  Deletion,
  Identity,
  Language,
  Organizing,
  Shortcuts,
} from '../components/Profile';
import { useSignOut } from '../hooks/account/useSignOut';

export default function Profile() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <Screen>
      <Identity />
      <Shortcuts />
      <Organizing />
      <Language />
      <Account />
      <Button
        look="outlined"
        icon="log-out-outline"
        label={t('signOut.action')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
      <Deletion />
    </Screen>
  );
}
