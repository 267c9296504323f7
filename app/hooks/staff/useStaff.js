import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invitationPath, invitationSchema } from '../../../rules/staff';
import { shareLink } from '../../services/device/shareLink';
import { fetchStaff, inviteStaff, removeStaff } from '../../services/api/staff';
import { toastError, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';
import { useServerUrl } from '../common/useServer';
import { useStepForm } from '../common/useStepForm';

export const useStaff = eventId =>
  usePagedQuery({
    queryKey: ['staff', eventId],
    listName: 'staff',
    fetchPage: cursor => fetchStaff(eventId, cursor),
  });

export function useInvitationForm(eventId) {
  const { t } = useTranslation('staff');
  const { mutateAsync: invite } = useMutation({
    mutationFn: invitation => inviteStaff(eventId, invitation),
    // The form shows the error; this keeps it out of a toast as well.
    onError() {},
  });
  const form = useStepForm({
    schema: invitationSchema,
    initialValues: { email: '' },
    async submit(invitation) {
      const { status, email } = await invite(invitation);
      toastSuccess(t(`staff.${status}.afterInviting`, { email }));
      form.resetForm();
    },
  });
  return form;
}

export function useStaffMember(event, role) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  // The address at which this phone reaches the server works for staff too.
  const [serverUrl] = useServerUrl();
  const link = serverUrl + invitationPath(role);
  const removal = useMutation({ mutationFn: () => removeStaff(role.id) });
  return {
    share: () =>
      shareLink(t('staff.linkTitle', { event: event.title }), link).then(
        isCopied =>
          isCopied && toastSuccess(t('staff.copied', { email: role.email })),
        toastError,
      ),
    isRemoving: removal.isPending,
    async remove() {
      const question = t(`staff.${role.status}.removal`, {
        returnObjects: true,
        name: role.displayName || role.email,
      });
      if (await confirm(question)) removal.mutate();
    },
  };
}
