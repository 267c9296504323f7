import { useQuery } from '@tanstack/react-query';
import { fetchUnread } from '../../services/api/notifications';
import { refetchAfresh } from '../../services/api/queryClient';

/** The key of every query about my notifications starts with this. */
export const NOTIFICATIONS = 'notifications';

export const refreshNotifications = () => refetchAfresh([NOTIFICATIONS]);

export const useUnreadCount = () =>
  useQuery({ queryKey: [NOTIFICATIONS, 'unread'], queryFn: fetchUnread }).data
    ?.unread ?? 0;
