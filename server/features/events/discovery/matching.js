import geolib from 'geolib';
import { sql } from 'kysely';
import { DEFAULT_RADIUS_KM } from '../../../../rules/discovery.js';
import { isAnyOf } from '../../../platform/database/dialect.js';
import { pluck } from '../../../platform/database/rows.js';
import { holdsWords } from './words.js';

export const FEW_EVENTS = 500;
const EARTH_RADIUS_KM = 6371;
// geolib's Earth is a little larger, which would make its box a little small.
const BOX_METRES_PER_KM = 1010;

const radians = degrees => (degrees * Math.PI) / 180;

// The `+` keeps a list on its index by start. On the one by place it would read
// and sort every event of a large city for each page.
function inBox({ west, south, east, north }) {
  const joint = sql.raw(west > east ? 'or' : 'and');
  return sql`(+lat between ${south} and ${north} and (lng >= ${west} ${joint} lng <= ${east}))`;
}

function boxAround({ lat, lng, radius = DEFAULT_RADIUS_KM }) {
  const [low, high] = geolib.getBoundsOfDistance(
    { lat, lng },
    radius * BOX_METRES_PER_KM,
  );
  return {
    west: low.longitude,
    south: low.latitude,
    east: high.longitude,
    north: high.latitude,
  };
}

/** The box comes first, and spares most rows the haversine. */
function inCircle({ lat, lng, radius = DEFAULT_RADIUS_KM }) {
  const box = inBox(boxAround({ lat, lng, radius }));
  const haversine = sql`power(sin(radians(lat - ${lat}) / 2), 2)
    + ${Math.cos(radians(lat))} * cos(radians(lat)) * power(sin(radians(lng - ${lng}) / 2), 2)`;
  return sql`${box} and ${haversine} <= ${Math.sin(radius / EARTH_RADIUS_KM / 2) ** 2}`;
}

/** The listed events that are not over, and pass an `eventsQuery`'s filters. */
export const matchingEvents = (db, filters) =>
  db
    .selectFrom('events')
    .where('status', '=', 'published')
    .where('unlisted', '=', false)
    .$if(filters.west !== undefined, all => all.where(inBox(filters)))
    .$if(filters.lat !== undefined, all => all.where(inCircle(filters)))
    .$if(Boolean(filters.query), all => all.where(holdsWords(filters.query)))
    .where('endAt', '>', new Date().toISOString());

/**
 * The same events, for a list by start. That would read every event to find a
 * place's few, so those are looked up on the index by place.
 */
export async function listableEvents(db, filters) {
  const matching = matchingEvents(db, filters);
  const { south, north } =
    filters.lat === undefined ? filters : boxAround(filters);
  if (south === undefined) return matching;
  const found = await matching
    .where('lat', '>=', south)
    .where('lat', '<=', north)
    .select('id')
    .limit(FEW_EVENTS)
    .execute();
  return found.length < FEW_EVENTS
    ? db.selectFrom('events').where(isAnyOf(db, 'id', pluck(found, 'id')))
    : matching;
}
