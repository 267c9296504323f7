import { api } from './client';

const search = async params => (await api.get('/places', { params })).places;

/** The cities that a text may mean, likeliest first. */
export const fetchPlaces = query => search({ query });

/** The city nearest to `{ lat, lng }`, with that point's time zone. */
export const fetchPlaceAt = async point => (await search(point))[0];

export const fetchTowns = async box =>
  (await api.get('/places/towns', { params: box })).towns;
