import { useTranslation } from 'react-i18next';
import { useInvitationForm } from '../../hooks/useStaff';
import { FormField, StepButton } from '../common';

export default function InvitationForm({ eventId }) {
  const { t } = useTranslation('organizer');
  const form = useInvitationForm(eventId);
  return (
    <>
      <FormField
        form={form}
        name="email"
        label={t('staff.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <StepButton form={form} label={t('staff.invite')} />
    </>
  );
}
