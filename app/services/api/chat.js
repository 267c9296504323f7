import { api } from './client';

export const joinEventGroup = eventId => api.post(`/events/${eventId}/group`);

export const openThread = eventId => api.post(`/events/${eventId}/thread`);

export const fetchGroups = cursor =>
  api.get('/me/groups', { params: { cursor } });

export const fetchGroup = groupId => api.get(`/groups/${groupId}`);

export const fetchMessages = (groupId, params) =>
  api.get(`/groups/${groupId}/messages`, { params });

export const markRead = (groupId, seq) =>
  api.put(`/groups/${groupId}/read`, { seq });

export const leaveGroup = groupId =>
  api.delete(`/groups/${groupId}/membership`);

export const fetchMutedMembers = (groupId, cursor) =>
  api.get(`/groups/${groupId}/members`, { params: { muted: true, cursor } });

export const setMuted = (groupId, userId, muted) =>
  api.put(`/groups/${groupId}/members/${userId}`, { muted });
