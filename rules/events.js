import {
  boolean,
  id,
  listOf,
  number,
  object,
  pageQuery,
  problem,
  text,
  time,
  wholeNumber,
} from './fields.js';
import { uploadUrl } from './uploads.js';

const EVENT_STATUSES = ['draft', 'published', 'cancelled'];

export const EVENT_LIMITS = {
  levels: 50,
  promoItems: 50,
  questions: 30,
  options: 100,
  schedule: 500,
  tags: 20,
  quantity: 10_000_000,
  perTicket: 100,
  maxPerOrder: 10,
};

/** What a new event has for each field that it was not given. */
export const EVENT_DEFAULTS = {
  description: '',
  coverUrl: null,
  venueName: '',
  address: '',
  city: '',
  status: 'draft',
  featuredRequested: false,
  transferAllowed: false,
  paymentInstructions: '',
  maxPerOrder: EVENT_LIMITS.maxPerOrder,
  tags: [],
  levels: [],
  promoItems: [],
  questions: [],
  schedule: [],
};

const rowsOf = (shape, max) =>
  listOf(object({ id: id().required(), ...shape }).required(), max);

const withoutRepeats = list =>
  Array.isArray(list) ? [...new Set(list)] : list;

function resolveZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

// Only the letter case is put right: Intl also swaps a zone for its old name.
function inZoneCase(zone) {
  const resolved = typeof zone === 'string' && zone && resolveZone(zone);
  return resolved && resolved.toLowerCase() === zone.toLowerCase()
    ? resolved
    : zone;
}

const timezone = () =>
  text(64)
    .transform(inZoneCase)
    .test(
      'zone',
      problem('not_timezone'),
      zone => !zone || Boolean(resolveZone(zone)),
    );

const status = () => text(20).oneOf(EVENT_STATUSES);
const latitude = () => number().min(-90).max(90);
const longitude = () => number().min(-180).max(180);

const level = {
  name: text(80).required(),
  quantity: wholeNumber(0, EVENT_LIMITS.quantity).required(),
  priceText: text(80).default(''),
  free: boolean().default(false),
  promoItemIds: listOf(id().required(), EVENT_LIMITS.promoItems)
    .transform(withoutRepeats)
    .default([]),
};

const promoItem = {
  name: text(80).required(),
  perTicket: wholeNumber(1, EVENT_LIMITS.perTicket).default(1),
};

const question = {
  label: text(300).required(),
  required: boolean().default(false),
  options: listOf(text(120).required(), EVENT_LIMITS.options)
    .transform(withoutRepeats)
    .default([]),
  showAtDoor: boolean().default(false),
};

const scheduleItem = {
  title: text(200).required(),
  startsAt: time().required(),
  endsAt: time().required(),
  room: text(120).nullable().default(null),
};

const eventFields = object({
  title: text(120).min(3).required(),
  description: text(5000),
  coverUrl: uploadUrl(),
  venueName: text(200),
  address: text(300),
  city: text(120),
  lat: latitude().nullable(),
  lng: longitude().nullable(),
  timezone: timezone().nullable(),
  startAt: time().required(),
  endAt: time().required(),
  // Null or 0 stands for the sum of the levels.
  capacity: wholeNumber(
    0,
    EVENT_LIMITS.quantity * EVENT_LIMITS.levels,
  ).nullable(),
  status: status(),
  featured: boolean(),
  featuredRequested: boolean(),
  transferAllowed: boolean(),
  paymentInstructions: text(5000),
  maxPerOrder: wholeNumber(1, EVENT_LIMITS.maxPerOrder),
  tags: listOf(text(40).required(), EVENT_LIMITS.tags).transform(
    withoutRepeats,
  ),
  levels: rowsOf(level, EVENT_LIMITS.levels),
  promoItems: rowsOf(promoItem, EVENT_LIMITS.promoItems),
  questions: rowsOf(question, EVENT_LIMITS.questions),
  schedule: rowsOf(scheduleItem, EVENT_LIMITS.schedule),
});

export const zoneSchema = object({ timezone: timezone().required() });

export const newEventSchema = eventFields.shape({ id: id().min(1) });

/** A field that is left out stays as it is. */
export const eventChangesSchema = eventFields
  .partial()
  .shape({ updatedAt: time() });

/**
 * What is wrong between the fields of an event that passed its schema and has
 * its defaults, as `{ [path]: { problem } }`.
 */
export function clashesIn(event) {
  const fields = {};
  const note = (path, word) => {
    fields[path] = { problem: word };
  };
  if (event.endAt <= event.startAt) note('endAt', 'ends_before_start');
  event.schedule.forEach(({ startsAt, endsAt }, at) => {
    if (endsAt < startsAt) note(`schedule[${at}].endsAt`, 'ends_before_start');
  });

  const [hasLat, hasLng] = [event.lat, event.lng].map(Number.isFinite);
  if (hasLat !== hasLng) note(hasLat ? 'lng' : 'lat', 'required');

  for (const list of ['levels', 'promoItems', 'questions', 'schedule']) {
    const ids = event[list].map(row => row.id);
    ids.forEach((rowId, at) => {
      if (ids.indexOf(rowId) < at) note(`${list}[${at}].id`, 'id_taken');
    });
  }

  const itemIds = new Set(event.promoItems.map(item => item.id));
  event.levels.forEach(({ promoItemIds }, at) => {
    if (!promoItemIds.every(itemId => itemIds.has(itemId))) {
      note(`levels[${at}].promoItemIds`, 'unknown_item');
    }
  });
  return fields;
}

export const sumOf = (levels, key) =>
  levels.reduce((sum, row) => sum + row[key], 0);

const neededWithoutQuery = schema =>
  schema.when('query', ([query]) =>
    query === undefined ? schema.required() : schema,
  );

export const MAX_PLACE_QUERY = 300;

export const placesQuery = object({
  query: text(MAX_PLACE_QUERY),
  lat: neededWithoutQuery(latitude()),
  lng: neededWithoutQuery(longitude()),
});

export const myEventsQuery = pageQuery.shape({ status: status() });
