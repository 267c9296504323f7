import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import {
  Account,
  Identity,
  Language,
  Organizing,
  Shortcuts,
} from '../components/Profile';
import { useDeletion } from '../hooks/account/useDeletion';
import { useSignOut } from '../hooks/account/useSignOut';

export default function Profile() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const deletion = useDeletion();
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
      <Button
        small
        look="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        busy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </Screen>
  );
}
