import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from '../../../rules/fields';
import { MAX_ADDRESSES_AT_ONCE, readAddresses } from '../../../rules/staff';
import { inviteStaff } from '../../services/api/staff';
import { toastSuccess } from '../../utils/toast';
import { useStepForm } from '../common/useStepForm';
import { staffKey } from './useStaff';

function problemIn(pasted) {
  const { addresses, unread } = readAddresses(pasted);
  if (unread.length > 0) return { problem: 'not_address', limit: unread[0] };
  if (addresses.length === 0) return { problem: 'required' };
  if (addresses.length <= MAX_ADDRESSES_AT_ONCE) return null;
  return { problem: 'too_many', limit: MAX_ADDRESSES_AT_ONCE };
}

const schema = object({
  pasted: string().test((pasted, { createError }) => {
    const problem = problemIn(pasted ?? '');
    return !problem || createError({ message: () => problem });
  }),
  role: string(),
  stationId: mixed().nullable(),
});

/** After a failure the field holds the addresses that are not invited yet. */
export function useInvitationForm(eventId, onDone) {
  const { t } = useTranslation('staff');
  const { mutateAsync: invite } = useMutation({
    mutationFn: invitation => inviteStaff(eventId, invitation),
    meta: { changes: [staffKey(eventId)] },
    // The form shows the error; this keeps it out of a toast as well.
    onError() {},
  });
  const form = useStepForm({
    schema,
    initialValues: { pasted: '', role: 'staff', stationId: null },
    async submit({ pasted, role: chosen, stationId }) {
      // A pasted list may hold a manager, who stays one.
      const place = {
        stationId,
        role: chosen === 'staff' ? undefined : chosen,
      };
      const { addresses } = readAddresses(pasted);
      const roles = [];
      try {
        for (const email of addresses) {
          roles.push(await invite({ ...place, email }));
        }
      } catch (error) {
        const rest = addresses.slice(roles.length).join('\n');
        await form.setFieldValue('pasted', rest, false);
        throw error;
      }
      const [{ status, email }] = roles;
      const count = roles.filter(role => role.status === 'invited').length;
      toastSuccess(
        roles.length === 1
          ? t(`${status}.afterInviting`, { email })
          : t('invitedMany', { count }),
      );
      onDone();
    },
  });
  return form;
}
