import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  acceptInvitation,
  declineInvitation,
  fetchMyDoors,
} from '../../services/api/myDoors';
import {
  fetchNotifications,
  markAllRead,
} from '../../services/api/notifications';
import {
  acceptTransfer,
  fetchMyOffers,
  fetchTransfer,
} from '../../services/api/tickets';
import { toastError, toastSuccess } from '../../utils/toast';
import { useUser } from '../account/useSession';
import { useConfirm } from '../common/useConfirm';
import { MY_DOORS } from '../staff/useMyDoors';
import { TICKETS } from '../tickets/useTickets';
import { noteRead, useOpenNotification } from './useOpenNotification';
import { usePagedQuery } from '../common/usePagedQuery';
import {
  NOTIFICATIONS,
  refreshNotifications,
  useUnreadCount,
} from './useUnreadCount';

// These go by address, so someone who signed up afterwards finds them too.
async function fetchRequests({ signal }) {
  const [offers, { invitations }] = await Promise.all([
    fetchMyOffers(signal),
    fetchMyDoors(),
  ]);
  const request =
    (kind, targetType) =>
    ({ id, event, fromName }) => ({
      kind,
      targetType,
      targetId: id,
      event,
      fromName,
    });
  return [
    ...offers.filter(it => !it.fault).map(request('transfer', 'transfer')),
    ...invitations.map(request('staff_invite', 'staff_role')),
  ];
}

// The server words them in the account's language.
const useList = options =>
  usePagedQuery({
    queryKey: [NOTIFICATIONS, 'list', useUser()?.locale],
    listName: 'notifications',
    fetchPage: fetchNotifications,
    ...options,
  });

// An offer also ends by the clock, of which the server says nothing.
const LOOK_AGAIN_MS = 60_000;
const NONE = [];

const useRequests = () =>
  useQuery({
    queryKey: [NOTIFICATIONS, 'requests'],
    queryFn: fetchRequests,
    refetchInterval: ({ state }) => state.data?.length > 0 && LOOK_AGAIN_MS,
  }).data;

/** What has become of an offer or invitation that no longer waits. */
function outcomeOf({ requestStatus }, knowsWhatWaits) {
  if (['accepted', 'active'].includes(requestStatus)) return 'accepted';
  const mayWait = ['pending', 'invited'].includes(requestStatus);
  return requestStatus && (knowsWhatWaits || !mayWait) ? 'closed' : null;
}

/** The unread, and the requests from before sign-up, which have no notification. */
export function useBellCount() {
  const waiting = useRequests() ?? NONE;
  const list = useList({ enabled: waiting.length > 0 });
  const announced = new Set(list.items.map(it => it.targetId));
  const silent = waiting.filter(it => !announced.has(it.targetId));
  return useUnreadCount() + (list.isSuccess ? silent.length : 0);
}

/**
 * The offers and invitations that wait for an answer, as `requests`, and a
 * `query` of all other notifications. `message` is the broadcast being read.
 */
export function useNotifications() {
  const navigation = useNavigation();
  const messageId = useRoute().params?.message;
  const list = useList();
  const known = useRequests();
  const waiting = known ?? NONE;
  const readAll = useMutation({
    mutationFn: markAllRead,
    meta: { changes: [[NOTIFICATIONS]] },
  });
  const hasUnread = useUnreadCount() > 0;

  const waitingIds = new Set(waiting.map(request => request.targetId));
  return {
    query: {
      ...list,
      items: list.items
        .filter(it => !waitingIds.has(it.targetId))
        .map(it => ({ ...it, outcome: outcomeOf(it, known) })),
      refetch: refreshNotifications,
    },
    requests: waiting.map(request => ({
      ...list.items.find(it => it.targetId === request.targetId),
      ...request,
    })),
    message: list.items.find(it => it.id === messageId),
    closeMessage: () => navigation.setParams({ message: undefined }),
    readAll: hasUnread ? readAll : null,
  };
}

const ANSWERING = {
  meta: { changes: [[NOTIFICATIONS], [TICKETS], MY_DOORS] },
  onError(error) {
    toastError(error);
    // It may have been withdrawn meanwhile.
    if (error.status) refreshNotifications();
  },
};

/** Accepts one of `requests`. An offer with required questions opens instead. */
export function useAcceptance(request) {
  const { t } = useTranslation('notifications');
  const open = useOpenNotification();
  const { kind, targetId, event } = request;
  return useMutation({
    async mutationFn() {
      if (kind === 'staff_invite') {
        await acceptInvitation(targetId);
      } else {
        const { questions } = await fetchTransfer(targetId);
        if (questions.some(question => question.required)) {
          open(request);
          return;
        }
        await acceptTransfer(targetId);
      }
      noteRead(request);
      toastSuccess(t(`accepted.${kind}`, { event: event.title }));
    },
    ...ANSWERING,
  });
}

/** Gives the function that declines an invitation, after a question. */
export function useDeclining(request) {
  const { t } = useTranslation('notifications');
  const confirm = useConfirm();
  const { mutate } = useMutation({
    mutationFn: () => declineInvitation(request.targetId),
    onSuccess: () => noteRead(request),
    ...ANSWERING,
  });
  return async () => {
    const title = t('declineTitle', { event: request.event.title });
    if (await confirm({ title, action: t('decline') })) mutate();
  };
}
