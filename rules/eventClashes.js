// What can be wrong between the fields of an event. Each check yields
// `[path, problem, limit?]`.
import { EVENT_LIMITS } from './events.js';

const DAY_MS = 86_400_000;
const LISTS = ['levels', 'promoItems', 'questions', 'schedule', 'stations'];

/** An event's rows of one list, each after its path. */
const rowsAt = (rows, list) => rows.map((row, at) => [`${list}[${at}]`, row]);

/** Two names that staff could not tell apart have the same key. */
export const nameKey = name => name.trim().normalize('NFC').toLowerCase();

function* repeats(rows, field, word, keyOf = value => value) {
  const seen = new Set();
  for (const [path, row] of rows) {
    const key = keyOf(row[field]);
    if (key && seen.has(key)) yield [`${path}.${field}`, word, row[field]];
    seen.add(key);
  }
}

function* backwards(rows, start, end) {
  for (const [path, row] of rows) {
    if (row[start] && row[end] && row[end] <= row[start]) {
      yield [`${path}.${end}`, 'ends_before_start'];
    }
  }
}

function* unknown(rows, field, known, word) {
  const ids = new Set(known.map(row => row.id));
  for (const [path, row] of rows) {
    const named = [row[field] ?? []].flat();
    if (!named.every(id => ids.has(id))) yield [`${path}.${field}`, word];
  }
}

function* inDates({ startAt, endAt, schedule }, stored) {
  if (endAt <= startAt) yield ['endAt', 'ends_before_start'];
  const areNew = startAt !== stored?.startAt || endAt !== stored?.endAt;
  const days = (Date.parse(endAt) - Date.parse(startAt)) / DAY_MS;
  if (areNew && days > EVENT_LIMITS.days) yield ['endAt', 'over_a_year'];
  // A session may be a single moment.
  for (const [path, { startsAt, endsAt }] of rowsAt(schedule, 'schedule')) {
    if (endsAt < startsAt) yield [`${path}.endsAt`, 'ends_before_start'];
  }
}

function* inPoint({ lat, lng }) {
  const [hasLat, hasLng] = [lat, lng].map(Number.isFinite);
  if (hasLat !== hasLng) yield [hasLat ? 'lng' : 'lat', 'required'];
}

function* inIds(event) {
  for (const list of LISTS) {
    yield* repeats(rowsAt(event[list], list), 'id', 'id_taken');
  }
}

function* inLevels({ levels, promoItems }) {
  const rows = rowsAt(levels, 'levels');
  yield* unknown(rows, 'promoItemIds', promoItems, 'unknown_item');
  yield* backwards(rows, 'salesStartAt', 'salesEndAt');
}

function* inItems({ promoItems, questions }) {
  const rows = rowsAt(promoItems, 'promoItems');
  yield* unknown(rows, 'questionId', questions, 'unknown_question');
  const variantsByItem = rows.map(([path, { variants = [] }]) =>
    rowsAt(variants, `${path}.variants`),
  );
  yield* repeats(variantsByItem.flat(), 'id', 'id_taken');
  for (const variants of variantsByItem) {
    yield* repeats(variants, 'name', 'name_taken', nameKey);
  }
}

function* inStations({ stations, levels, promoItems }) {
  const rows = rowsAt(stations, 'stations');
  yield* repeats(rows, 'name', 'name_taken', nameKey);
  yield* unknown(rows, 'levelIds', levels, 'unknown_level');
  yield* unknown(rows, 'promoItemIds', promoItems, 'unknown_item');
  yield* backwards(rows, 'opensAt', 'closesAt');
}

const CHECKS = [inDates, inPoint, inIds, inLevels, inItems, inStations];

/**
 * The clashes of an event that passed its schema and has its defaults, as
 * `{ [path]: { problem } }`. `stored` is the event before this edit, if any.
 */
export const clashesIn = (event, stored) =>
  Object.fromEntries(
    CHECKS.flatMap(check => [...check(event, stored)]).map(
      ([path, word, limit]) => [
        path,
        { problem: word, ...(limit && { limit }) },
      ],
    ),
  );
