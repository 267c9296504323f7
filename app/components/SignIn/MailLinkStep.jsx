import { useTranslation } from 'react-i18next';
import { useMailLinkForm } from '../../hooks/account/useSignIn';
import { Button } from '../common';
import Step from './Step';

/** The link in a code's mail. It waits for a tap, since mail filters open links. */
export default function MailLinkStep({ step, go }) {
  const { t } = useTranslation('account');
  const form = useMailLinkForm(step);
  return (
    <Step
      title={t('address.title')}
      body={t('mailLink.body', { email: step.email })}
      form={form}
      action={t('code.verify')}
    >
      <Button
        small
        look="plain"
        label={t('mailLink.askAgain')}
        onPress={() => go('address')}
      />
    </Step>
  );
}
