import { useTranslation } from 'react-i18next';
import { Button, NameField } from '../components/common';
import { Step } from '../components/SignIn';
import { useNameForm } from '../hooks/account/useProfile';
import { useUser } from '../hooks/account/useSession';
import { useSignOut } from '../hooks/account/useSignOut';

export default function Name() {
  const { t } = useTranslation('account');
  const form = useNameForm();
  const signOut = useSignOut();
  return (
    <Step
      title={t('name.title')}
      body={t('name.body', { email: useUser()?.email })}
      form={form}
      action={t('name.continue')}
    >
      <NameField form={form} />
      <Button
        small
        look="plain"
        label={t('signOut.action')}
        onPress={signOut.mutate}
      />
    </Step>
  );
}
