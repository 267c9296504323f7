import { searchKey } from '../../../rules/search.js';
import {
  findPlaces,
  isAmbiguous,
  nearestPlace,
  timezoneAt,
} from '../../platform/places/places.js';

const ZONE_OF_NOWHERE = 'UTC';

/** Gives `{ place }`, or the `{ problem }` that leaves the event without one. */
async function findPlace({ city, address, timezone }) {
  const inCity = city ? await findPlaces(city) : [];
  const atAddress = address ? await findPlaces(address) : [];
  const candidates = inCity.length > 0 ? inCity : atAddress;
  if (candidates.length === 0) return { problem: 'unknown_place' };

  // The zone, or the address's country, tells one Valencia from the other.
  const inZone = candidates.find(place => place.timezone === timezone);
  if (inZone) return { place: inZone };
  const isAtAddress = ({ lat, lng }) =>
    lat === atAddress[0]?.lat && lng === atAddress[0].lng;
  const namesArea = inCity.length > 0 && /[,(]/.test(city);
  const byAddress = namesArea ? undefined : candidates.find(isAtAddress);
  return (await isAmbiguous(byAddress ? address : city))
    ? { problem: 'ambiguous_place' }
    : { place: byAddress ?? candidates[0] };
}

/**
 * An event's city, point and zone: those it was given, and the rest found.
 * Where there is no point, `problem` says why.
 */
export async function locate(event) {
  const hasPoint = Number.isFinite(event.lat);
  const { place, problem } = hasPoint ? {} : await findPlace(event);
  const point = hasPoint ? event : place;
  return {
    problem,
    city:
      event.city || (point ? (place ?? (await nearestPlace(point))).name : ''),
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    timezone: event.timezone || (point ? timezoneAt(point) : ZONE_OF_NOWHERE),
  };
}

/** Blanks for what a change of place outdates, for `locate` to fill again. */
export function outdatedBy(changes, stored) {
  const changed = key => key in changes && changes[key] !== stored[key];
  const isRenamed = key =>
    key in changes && searchKey(changes[key]) !== searchKey(stored[key]);
  const isPinned = 'lat' in changes || 'lng' in changes;
  const outdated = {};
  if (!isPinned && (isRenamed('city') || isRenamed('address'))) {
    Object.assign(outdated, { lat: null, lng: null });
  }
  const hasMoved = 'lat' in outdated || changed('lat') || changed('lng');
  // An event with no point gets its stand-in zone back in every PUT.
  const isStandIn =
    stored.lat === null &&
    (changes.timezone ?? stored.timezone) === ZONE_OF_NOWHERE &&
    !changed('timezone');
  if (isStandIn || (hasMoved && stored.lat !== null && !changes.timezone)) {
    outdated.timezone = null;
  }
  return outdated;
}
