import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { markRead } from '../../services/api/notifications';
import { refreshNotifications } from './useUnreadCount';

const ROUTES = {
  event: eventId => ['Event', { eventId }],
  ticket: ticketId => ['Ticket', { ticketId }],
  transfer: transferId => ['TransferOffer', { transferId }],
  staff_role: () => ['Doors'],
};

// A broadcast is on no other screen, so it opens whole over the list.
const routeOf = ({ id, kind, targetType, targetId }) =>
  kind === 'broadcast'
    ? ['Notifications', { message: id }]
    : ROUTES[targetType](targetId);

/** With no network it stays unread, which is no reason to stop anyone. */
export function noteRead({ id, read }) {
  if (read === false) markRead(id).then(refreshNotifications, () => {});
}

/** Gives the function that marks a notification read and opens its target. */
export function useOpenNotification() {
  const navigation = useNavigation();
  return useCallback(
    notification => {
      noteRead(notification);
      navigation.navigate(...routeOf(notification));
    },
    [navigation],
  );
}
