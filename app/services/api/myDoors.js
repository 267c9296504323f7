import { api } from './client';

export const fetchMyDoors = cursor =>
  api.get('/me/doors', { params: { cursor } });

export const acceptInvitation = id =>
  api.post(`/staff/${encodeURIComponent(id)}/accept`);

export const declineInvitation = id => api.post(`/staff/${id}/decline`);
