import { api } from './client';

export const fetchStaff = (eventId, cursor) =>
  api.get(`/events/${eventId}/staff`, { params: { cursor } });

export const inviteStaff = (eventId, invitation) =>
  api.post(`/events/${eventId}/staff`, invitation);

export const removeStaff = roleId => api.delete(`/staff/${roleId}`);
