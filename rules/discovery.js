import { id, number, object, pageQuery, text } from './fields.js';

export const RADII_KM = [5, 25, 100];
export const DEFAULT_RADIUS_KM = 25;
export const MAX_QUERY_LENGTH = 200;
const MAX_RADIUS_KM = 20_000;
const MAX_NEWS_LENGTH = 5000;

const LIMIT = { lat: 90, south: 90, north: 90, lng: 180, west: 180, east: 180 };
const SIDES = ['west', 'south', 'east', 'north'];

const degrees = name => number().min(-LIMIT[name]).max(LIMIT[name]);

/** Coordinates that are all needed once any field of `group` is given. */
const together = (names, group = names) =>
  Object.fromEntries(
    names.map(name => [
      name,
      degrees(name).test(
        'together',
        () => ({ problem: 'required' }),
        (value, { parent }) =>
          value !== undefined || group.every(key => parent[key] === undefined),
      ),
    ]),
  );

const filters = object({
  query: text(MAX_QUERY_LENGTH),
  ...together(['lat', 'lng'], ['lat', 'lng', 'radius']),
  radius: number().min(0).max(MAX_RADIUS_KM),
});

/** A box whose `west` is greater than its `east` crosses the date line. */
export const eventsQuery = filters.shape(together(SIDES)).concat(pageQuery);

export const boxQuery = object(
  Object.fromEntries(SIDES.map(side => [side, degrees(side).required()])),
);

export const pinsQuery = filters.concat(boxQuery);

/** The same `id` again posts nothing new. */
export const newsSchema = object({
  id: id().min(1),
  body: text(MAX_NEWS_LENGTH).required(),
});
