import { api } from './client';

const pathOf = eventId => `/events/${encodeURIComponent(eventId)}`;

export const fetchEvent = (eventId, secret) =>
  api.get(pathOf(eventId), { params: { secret } });

export const fetchEvents = (filters, cursor) =>
  api.get('/events', { params: { ...filters, cursor } });

export const fetchPins = filters =>
  api.get('/events/pins', { params: filters });

export const fetchFavorites = cursor =>
  api.get('/me/favorites', { params: { cursor } });

export const fetchFavorite = eventId => api.get(`${pathOf(eventId)}/favorite`);

export const saveFavorite = (eventId, favorite) =>
  api[favorite ? 'put' : 'delete'](`${pathOf(eventId)}/favorite`);

export const fetchDirections = eventId =>
  api.get(`${pathOf(eventId)}/directions`);

export const fetchNews = (eventId, page) =>
  api.get(`${pathOf(eventId)}/news`, { params: page });

export const postNews = (eventId, post) =>
  api.post(`${pathOf(eventId)}/news`, post);
