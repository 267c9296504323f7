import { api } from './client';

export const fetchStaff = (eventId, cursor) =>
  api.get(`/events/${eventId}/staff`, { params: { cursor, limit: 200 } });

export const inviteStaff = (eventId, invitation) =>
  api.post(`/events/${eventId}/staff`, invitation);

export const approveStaff = roleId => api.post(`/staff/${roleId}/approve`);

export const changeStaff = (roleId, changes) =>
  api.patch(`/staff/${roleId}`, changes);

export const removeStaff = roleId => api.delete(`/staff/${roleId}`);

export const fetchJoinCodes = async eventId =>
  (await api.get(`/events/${eventId}/join-codes`)).joinCodes;

export const makeJoinCode = (eventId, stationId) =>
  api.post(`/events/${eventId}/join-codes`, { stationId });

export const withdrawJoinCode = id => api.delete(`/join-codes/${id}`);

export const fetchJoinTarget = code =>
  api.get(`/auth/join/${encodeURIComponent(code)}`);

export const askToJoin = request => api.post('/auth/join', request);

export const resumeVolunteer = secret => api.post('/auth/resume', { secret });
