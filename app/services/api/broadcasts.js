import { api } from './client';

export const sendBroadcast = (eventId, broadcast) =>
  api.post(`/events/${eventId}/broadcasts`, broadcast);
