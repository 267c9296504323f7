import {
  findPlaces,
  nearestPlace,
  timezoneAt,
} from '../../platform/places/places.js';

const ZONE_OF_NOWHERE = 'UTC';

async function findPlace({ city, address, timezone }) {
  const inCity = city ? await findPlaces(city) : [];
  const atAddress = address ? await findPlaces(address) : [];
  const candidates = inCity.length > 0 ? inCity : atAddress;
  // The zone, or the address's country, tells one Valencia from the other.
  const isAtAddress = ({ lat, lng }) =>
    lat === atAddress[0]?.lat && lng === atAddress[0].lng;
  return (
    candidates.find(place => place.timezone === timezone) ??
    (/[,(]/.test(city) ? null : candidates.find(isAtAddress)) ??
    candidates[0]
  );
}

/** An event's city, point and zone: those it was given, and the rest found. */
export async function locate(event) {
  const hasPoint = Number.isFinite(event.lat);
  const place = hasPoint ? null : await findPlace(event);
  const point = hasPoint ? event : place;
  return {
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
  const isPinned = 'lat' in changes || 'lng' in changes;
  const outdated = {};
  if (!isPinned && (changed('city') || changed('address'))) {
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
