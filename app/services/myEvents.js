import { api } from './api';

export const fetchMyEvents = params => api.get('/me/events', { params });

export const createEvent = event => api.post('/events', event);

export const updateEvent = (id, changes) => api.put(`/events/${id}`, changes);

/** The city nearest to `{ lat, lng }`, with that point's time zone. */
export async function fetchPlaceAt(params) {
  const { places } = await api.get('/places', { params });
  return places[0];
}
