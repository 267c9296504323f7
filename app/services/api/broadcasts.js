import i18next from '../../locales';
import { api } from './client';

export const sendBroadcast = (eventId, broadcast) =>
  api.post(`/events/${eventId}/broadcasts`, broadcast);

/** In words, how many would be told; `params` are those of `audienceQuery`. */
export async function describeReach(eventId, params) {
  const counts = await api.get(`/events/${eventId}/audience`, { params });
  return ['people', 'unreachable', 'waiting']
    .filter(name => name === 'people' || counts[name] > 0)
    .map(name => i18next.t(`broadcast:reach.${name}`, { count: counts[name] }))
    .join(' ');
}
