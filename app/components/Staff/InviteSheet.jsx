import { useTranslation } from 'react-i18next';
import { useInvitationForm } from '../../hooks/staff/useInvitations';
import { useConfirm } from '../../hooks/common/useConfirm';
import { FormField, Sheet, StepButton } from '../common';
import PlaceChoices from './PlaceChoices';

export default function InviteSheet({ event, onClose }) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  const form = useInvitationForm(event.id, onClose);
  const leave = async () => {
    const question = t('common:leave', { returnObjects: true });
    if (!form.values.pasted.trim() || (await confirm(question))) onClose();
  };
  return (
    <Sheet title={t('inviteByMail')} onClose={leave}>
      <FormField
        form={form}
        name="pasted"
        label={t('addresses')}
        hint={t('addressesHint')}
        multiline
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <PlaceChoices
        hasAddress
        event={event}
        place={form.values}
        onChange={changes => form.setValues({ ...form.values, ...changes })}
      />
      <StepButton form={form} label={t('invite')} />
    </Sheet>
  );
}
