import { api } from './client';

export const fetchMyEvents = params => api.get('/me/events', { params });

export const createEvent = event => api.post('/events', event);

export const updateEvent = (id, changes) => api.put(`/events/${id}`, changes);

export const deleteDraft = id => api.delete(`/events/${id}`);

export const duplicateEvent = (id, copy) =>
  api.post(`/events/${id}/duplicate`, copy);

export const fetchSales = id => api.get(`/events/${id}/sales`);
