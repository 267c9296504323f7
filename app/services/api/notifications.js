import { api } from './client';

export const fetchNotifications = cursor =>
  api.get('/me/notifications', { params: { cursor } });
export const fetchUnread = () => api.get('/me/notifications/unread');

export const markRead = id => api.post(`/notifications/${id}/read`);
export const markAllRead = () => api.post('/me/notifications/read');
