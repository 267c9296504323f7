import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { acceptInvitation, fetchMyDoors } from '../../services/api/myDoors';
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

const LIST = {
  queryKey: [NOTIFICATIONS, 'list'],
  listName: 'notifications',
  fetchPage: fetchNotifications,
};

const useRequests = () =>
  useQuery({ queryKey: [NOTIFICATIONS, 'requests'], queryFn: fetchRequests })
    .data ?? [];

/** The unread, and the requests from before sign-up, which have no notification. */
export function useBellCount() {
  const waiting = useRequests();
  const list = usePagedQuery({ ...LIST, enabled: waiting.length > 0 });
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
  const list = usePagedQuery(LIST);
  const waiting = useRequests();
  const readAll = useMutation({ mutationFn: markAllRead });
  const hasUnread = useUnreadCount() > 0;

  const waitingIds = new Set(waiting.map(request => request.targetId));
  return {
    query: {
      ...list,
      items: list.items.filter(it => !waitingIds.has(it.targetId)),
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
    onError(error) {
      toastError(error);
      // It may have been withdrawn meanwhile.
      if (error.status) refreshNotifications();
    },
  });
}
