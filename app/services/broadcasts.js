import { api } from './api';

export const sendBroadcast = (eventId, broadcast) =>
  api.post(`/events/${eventId}/broadcasts`, broadcast);
