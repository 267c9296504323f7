import { useTranslation } from 'react-i18next';
import { useNameForm } from '../../hooks/account/useProfile';
import { NameField, Sheet, StepButton } from '../common';

export default function NameSheet({ onClose }) {
  const { t } = useTranslation('account');
  const form = useNameForm(onClose);
  return (
    <Sheet title={t('profile.rename')} onClose={onClose}>
      <NameField form={form} />
      <StepButton form={form} label={t('common:save')} />
    </Sheet>
  );
}
