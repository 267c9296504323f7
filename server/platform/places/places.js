import zoneAt from '@photostructure/tz-lookup';
import { regionName } from './areas.js';
import { loadGazetteer } from './gazetteer.js';
import { fitsNamesake, matchCities } from './matching.js';
import { placeKey } from './words.js';

const MAX_CANDIDATES = 10;
const MIN_TYPED_LETTERS = 2;

export const timezoneAt = ({ lat, lng }) => zoneAt(lat, lng);

const toPlace = ({ name, country, region, lat, lng }) => ({
  name,
  country,
  region: regionName(country, region),
  lat,
  lng,
  timezone: timezoneAt({ lat, lng }),
});

const toCandidates = cities =>
  [...new Map(cities.map(city => [`${city.lat} ${city.lng}`, city])).values()]
    .slice(0, MAX_CANDIDATES)
    .map(toPlace);

/** The places that a city's name or an address may mean, likeliest first. */
export const findPlaces = async text =>
  toCandidates(matchCities(await loadGazetteer(), text));

export const isAmbiguous = async text =>
  fitsNamesake(await loadGazetteer(), text);

/** Like `findPlaces`, and then the cities whose name is not typed out yet. */
export async function suggestPlaces(text) {
  const gazetteer = await loadGazetteer();
  const start = placeKey(text);
  if (start.length < MIN_TYPED_LETTERS) return [];
  return toCandidates([
    ...matchCities(gazetteer, text),
    ...gazetteer.startingWith(start, MAX_CANDIDATES),
  ]);
}

/** The zone is the point's own: the nearest city may lie across a border. */
export const nearestPlace = async point => ({
  ...toPlace((await loadGazetteer()).nearest(point)),
  timezone: timezoneAt(point),
});

const TOWNS_ACROSS = 8;

/** Names for a map of this box that has no tiles, the largest town first. */
export const townsIn = async box =>
  (await loadGazetteer())
    .largestIn(box, TOWNS_ACROSS)
    .map(({ name, lat, lng }) => ({ name, lat, lng }));
