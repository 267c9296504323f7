import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { joinPath } from '../../../rules/staff';
import {
  fetchJoinCodes,
  makeJoinCode,
  withdrawJoinCode,
} from '../../services/api/staff';
import { shareLink } from '../../services/device/shareLink';
import { toastError, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useServerUrl } from '../common/useServer';
import { staffKey } from './useStaff';

/** The join QR for one station, or with a null `stationId` for the event. */
export function useJoinCode(event, stationId) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  const [serverUrl] = useServerUrl();
  const queryKey = ['joinCodes', event.id];
  const query = useQuery({ queryKey, queryFn: () => fetchJoinCodes(event.id) });
  const { mutate, isPending } = useMutation({
    mutationFn: send => send(),
    meta: { changes: [queryKey, staffKey(event.id)] },
  });
  const joinCode = query.data?.find(it => it.stationId === stationId);
  const link = joinCode && serverUrl + joinPath(joinCode.code);
  return {
    query,
    link,
    expiresAt: joinCode?.expiresAt,
    isBusy: isPending || query.isFetching,
    make: () => mutate(() => makeJoinCode(event.id, stationId)),
    share: () =>
      shareLink(t('linkTitle', { event: event.title }), link).then(
        isCopied => isCopied && toastSuccess(t('qr.copied')),
        toastError,
      ),
    async withdraw() {
      if (await confirm(t('qr.withdrawal', { returnObjects: true }))) {
        mutate(() => withdrawJoinCode(joinCode.id));
      }
    },
  };
}
