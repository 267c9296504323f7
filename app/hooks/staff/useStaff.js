import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invitationPath } from '../../../rules/staff';
import { stationsOf } from '../../../rules/stations';
import {
  approveStaff,
  changeStaff,
  fetchStaff,
  removeStaff,
} from '../../services/api/staff';
import { shareLink } from '../../services/device/shareLink';
import { stationName } from '../../utils/stationName';
import { toastError, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';
import { useServerUrl } from '../common/useServer';

// Volunteers stand in front of the organizer while they wait.
const REFRESH_MS = 2000;

export const staffKey = eventId => ['staff', eventId];

export const useStaff = eventId =>
  usePagedQuery({
    queryKey: staffKey(eventId),
    listName: 'staff',
    fetchPage: cursor => fetchStaff(eventId, cursor),
    refetchInterval: useIsFocused() && REFRESH_MS,
  });

/** Options for `Choices`; none for an event that has only its entrance. */
export function useStationOptions(event) {
  const { t } = useTranslation('staff');
  const stations = stationsOf(event);
  if (stations.length === 1) return [];
  return [
    { value: null, label: t('station.any') },
    ...stations.map(station => ({
      value: station.id,
      label: stationName(station),
    })),
  ];
}

export function useStaffMember(event, role) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  // The address at which this phone reaches the server works for staff too.
  const [serverUrl] = useServerUrl();
  const link = serverUrl + invitationPath(role);
  const { mutate, isPending } = useMutation({
    mutationFn: send => send(),
    meta: { changes: [staffKey(event.id)] },
  });
  return {
    isBusy: isPending,
    share: () =>
      shareLink(t('linkTitle', { event: event.title }), link).then(
        isCopied =>
          isCopied && toastSuccess(t('copied', { email: role.email })),
        toastError,
      ),
    approve: () => mutate(() => approveStaff(role.id)),
    change: changes => mutate(() => changeStaff(role.id, changes)),
    async remove() {
      // Someone who is turned away, or who declined, loses nothing.
      const isHarmless = ['waiting', 'declined'].includes(role.status);
      const question = () =>
        t(`${role.status}.removal`, {
          returnObjects: true,
          name: role.displayName || role.email,
        });
      if (isHarmless || (await confirm(question()))) {
        mutate(() => removeStaff(role.id));
      }
    },
  };
}
