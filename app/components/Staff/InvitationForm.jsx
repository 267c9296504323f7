import { useTranslation } from 'react-i18next';
import { useInvitationForm } from '../../hooks/staff/useStaff';
import { EmailField, StepButton } from '../common';

export default function InvitationForm({ eventId }) {
  const { t } = useTranslation('staff');
  const form = useInvitationForm(eventId);
  return (
    <>
      <EmailField
        form={form}
        label={t('staff.email')}
        autoComplete="off"
        enterKeyHint="send"
      />
      <StepButton form={form} label={t('staff.invite')} />
    </>
  );
}
