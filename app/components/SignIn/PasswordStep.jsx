import { useTranslation } from 'react-i18next';
import { usePasswordForm } from '../../hooks/account/useSignIn';
import { Button, EmailField, PasswordField } from '../common';
import Step from './Step';

export default function PasswordStep({ step, go }) {
  const { t } = useTranslation('account');
  const form = usePasswordForm(step.email);
  const { email } = form.values;
  return (
    <Step
      title={t('password.title')}
      body={t('password.body')}
      form={form}
      action={t('code.verify')}
    >
      <EmailField form={form} autoComplete="username" />
      <PasswordField form={form} />
      <Button
        small
        look="outlined"
        label={t('password.forgot')}
        onPress={() => go('reset', { email })}
      />
      <Button
        small
        look="plain"
        label={t('password.useCode')}
        onPress={() => go('address', { email })}
      />
    </Step>
  );
}
