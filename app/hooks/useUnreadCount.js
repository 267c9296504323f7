import { useQuery } from '@tanstack/react-query';
import { fetchUnread } from '../services/notifications';
import { queryClient } from '../services/queryClient';

/** The key of every query about my notifications starts with this. */
export const NOTIFICATIONS = 'notifications';

export async function refreshNotifications() {
  // An answer that is on its way may be older than the news.
  await queryClient.cancelQueries({ queryKey: [NOTIFICATIONS] });
  await queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS] });
}

export const useUnreadCount = () =>
  useQuery({ queryKey: [NOTIFICATIONS, 'unread'], queryFn: fetchUnread }).data
    ?.unread ?? 0;
