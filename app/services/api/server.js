import { originsFor } from '../../utils/serverAddress';
import { api } from './client';

export const fetchConfig = () => api.get('/config');

export function pointApiAt(origin) {
  api.defaults.baseURL = origin;
}

async function expectFoyer(baseURL) {
  const { status } = await api.get('/health', { baseURL });
  if (status !== 'ok') throw new Error(`${baseURL} is no Foyer server.`);
  return baseURL;
}

/** The origin at which a typed address answers as Foyer, or null. */
export async function findServer(typed) {
  for (const origin of originsFor(typed)) {
    const found = await expectFoyer(origin).catch(() => null);
    if (found) return found;
  }
  return null;
}
