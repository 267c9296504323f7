import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelTicketsOf,
  fetchBlockedBuyers,
  setBlocked,
} from '../../services/api/attendees';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { attendeesKey, changesTickets } from './useAttendees';

/** Cancels all that a buyer ordered and blocks them, or lets them order again. */
export function useBuyer(eventId, buyerId, name) {
  const { t } = useTranslation('guests');
  const confirm = useConfirm();
  const blocked = useQuery({
    queryKey: [...attendeesKey(eventId), 'blocked'],
    queryFn: () => fetchBlockedBuyers(eventId),
  });
  const block = useMutation({
    async mutationFn() {
      // First, or they could take the freed places again.
      await setBlocked(eventId, buyerId, true);
      return cancelTicketsOf(eventId, buyerId);
    },
    onSuccess: ({ cancelled }) =>
      toastSuccess(t('buyer.blockedNow', { count: cancelled })),
    meta: changesTickets(eventId),
  });
  const unblock = useMutation({
    mutationFn: () => setBlocked(eventId, buyerId, false),
    onSuccess: () => toastSuccess(t('buyer.unblocked')),
    meta: { changes: [attendeesKey(eventId)] },
  });
  return {
    isBlocked: blocked.data?.some(({ id }) => id === buyerId),
    isPending: block.isPending || unblock.isPending,
    unblock: unblock.mutate,
    async block() {
      const question = t('buyer.question', { returnObjects: true, name });
      if (await confirm(question)) block.mutate();
    },
  };
}
