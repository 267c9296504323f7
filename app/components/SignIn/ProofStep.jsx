import { useTranslation } from 'react-i18next';
import { useAddressForm } from '../../hooks/account/useSignIn';
import { Button, EmailField } from '../common';
import Step from './Step';

/** Asks for the address that a new password, or a provider's `link`, is for. */
export default function ProofStep({ step, go }) {
  const { t } = useTranslation('account');
  const { name: purpose, link } = step;
  const form = useAddressForm(step.email, sent =>
    go('code', { ...sent, purpose, link }),
  );
  const provider = link && t(`provider.${link.name}`);
  return (
    <Step
      title={t(`${purpose}.title`)}
      body={t(`${purpose}.body`, { provider })}
      form={form}
      action={t('address.send')}
    >
      <EmailField form={form} />
      <Button
        small
        look="plain"
        label={t('common:cancel')}
        onPress={() => go('address')}
      />
    </Step>
  );
}
