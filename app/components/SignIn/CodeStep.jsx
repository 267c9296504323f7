import { useTranslation } from 'react-i18next';
import { CODE_MINUTES } from '../../../rules/accounts';
import { useServerConfig } from '../../hooks/common/useServer';
import { useCodeForm } from '../../hooks/account/useSignIn';
import { errorText } from '../../utils/toast';
import { Banner, Button, FormField, PasswordField } from '../common';
import Step from './Step';

export default function CodeStep({ step, go }) {
  const { email, mailed, refusal, purpose, link } = step;
  const { t } = useTranslation('account');
  const { form, resend } = useCodeForm(step);
  const { demo } = useServerConfig();
  const whereItIs = mailed ? 'code.mailed' : 'code.printed';
  return (
    <Step
      title={t('code.title')}
      body={t(demo ? 'code.demo' : whereItIs, { email, minutes: CODE_MINUTES })}
      form={form}
      action={t('code.verify')}
    >
      {refusal && <Banner text={errorText(refusal)} />}
      <FormField
        form={form}
        name="code"
        label={t('code.label')}
        hint={mailed ? t('code.hint') : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
      />
      {purpose === 'reset' && <PasswordField form={form} isNew />}
      <Button
        small
        look="outlined"
        label={t('code.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <Button
        small
        look="plain"
        label={t('code.back')}
        onPress={() => go(purpose ?? 'address', { link })}
      />
    </Step>
  );
}
