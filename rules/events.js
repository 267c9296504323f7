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
import { ENTRIES, STATION_DEFAULTS } from './stations.js';
import { uploadUrl } from './uploads.js';

const EVENT_STATUSES = ['draft', 'published', 'cancelled'];
export const QUESTION_KINDS = ['text', 'tickBox'];
const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The answer to a tick box that was ticked. An empty box has no answer. */
export const TICKED = 'yes';

export const EVENT_LIMITS = {
  levels: 50,
  promoItems: 50,
  questions: 30,
  removedQuestions: 200,
  options: 100,
  stations: 50,
  variants: 30,
  days: 366,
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
  maxPerAccount: 20,
  hasOwnCapacity: false,
  unlisted: false,
  dayStartsAt: '04:00',
  staffTakePayment: false,
  tags: [],
  levels: [],
  promoItems: [],
  questions: [],
  schedule: [],
  stations: [],
};

/**
 * The fields that a list's row may leave out, with what a new row then gets. A
 * stored row keeps what it has.
 */
export const ROW_DEFAULTS = {
  levels: {
    atDoor: false,
    hidden: false,
    salesStartAt: null,
    salesEndAt: null,
  },
  promoItems: { perDay: null, stock: null, variants: [], questionId: null },
  questions: { kind: 'text', staffOnly: false },
  stations: STATION_DEFAULTS,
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

const blankAsNull = schema =>
  schema.transform(value => (value === '' ? null : value)).nullable();

const optionalTime = () => blankAsNull(time());
const stock = () => wholeNumber(0, EVENT_LIMITS.quantity).nullable();
const idsOf = list =>
  listOf(id().required(), EVENT_LIMITS[list]).transform(withoutRepeats);

const level = {
  name: text(80).required(),
  quantity: wholeNumber(0, EVENT_LIMITS.quantity).required(),
  priceText: text(80).default(''),
  free: boolean().default(false),
  promoItemIds: idsOf('promoItems').default([]),
  atDoor: boolean(),
  hidden: boolean(),
  salesStartAt: optionalTime(),
  salesEndAt: optionalTime(),
};

const variant = { name: text(80).required(), stock: stock().default(null) };

const promoItem = {
  name: text(80).required(),
  perTicket: wholeNumber(1, EVENT_LIMITS.perTicket).default(1),
  perDay: wholeNumber(1, EVENT_LIMITS.perTicket).nullable(),
  stock: stock(),
  variants: rowsOf(variant, EVENT_LIMITS.variants),
  questionId: blankAsNull(id()),
};

const question = {
  label: text(300).required(),
  required: boolean().default(false),
  options: listOf(text(120).required(), EVENT_LIMITS.options)
    .transform(withoutRepeats)
    .default([]),
  showAtDoor: boolean().default(false),
  kind: text(20).oneOf(QUESTION_KINDS),
  staffOnly: boolean(),
};

const station = {
  name: text(80).required(),
  entry: text(20).oneOf(ENTRIES),
  levelIds: idsOf('levels').nullable(),
  promoItemIds: idsOf('promoItems').nullable(),
  opensAt: optionalTime(),
  closesAt: optionalTime(),
  capacity: wholeNumber(1, EVENT_LIMITS.quantity).nullable(),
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
  hasOwnCapacity: boolean(),
  status: status(),
  unlisted: boolean(),
  featured: boolean(),
  featuredRequested: boolean(),
  transferAllowed: boolean(),
  paymentInstructions: text(5000),
  maxPerOrder: wholeNumber(1, EVENT_LIMITS.maxPerOrder),
  // Null is no limit.
  maxPerAccount: wholeNumber(1, EVENT_LIMITS.quantity).nullable(),
  dayStartsAt: text(20).matches(CLOCK_TIME, {
    message: problem('not_clock_time'),
  }),
  staffTakePayment: boolean(),
  tags: listOf(text(40).required(), EVENT_LIMITS.tags).transform(
    withoutRepeats,
  ),
  levels: rowsOf(level, EVENT_LIMITS.levels),
  promoItems: rowsOf(promoItem, EVENT_LIMITS.promoItems),
  questions: rowsOf(question, EVENT_LIMITS.questions),
  schedule: rowsOf(scheduleItem, EVENT_LIMITS.schedule),
  stations: rowsOf(station, EVENT_LIMITS.stations),
});

export const zoneSchema = object({ timezone: timezone().required() });

export const newEventSchema = eventFields.shape({ id: id().min(1) });

export const MAX_UNANSWERED_SAVES = 100;

/**
 * A field that is left out stays as it is. With `updatedAt`, the edit is refused
 * if the event was saved since, unless by one of `retryOf`: the `saveId`s of
 * this client's earlier tries, whose answers it never got.
 */
export const eventChangesSchema = eventFields.partial().shape({
  updatedAt: time(),
  saveId: id(),
  retryOf: listOf(id().required(), MAX_UNANSWERED_SAVES),
});

/** The copy's id, and when it starts. */
export const duplicateSchema = object({
  id: id().min(1),
  startAt: time().required(),
});

export const sumOf = (levels, key) =>
  levels.reduce((sum, row) => sum + row[key], 0);

/** How many tickets the event can issue: both its levels and its capacity bind. */
export const placesOf = ({ capacity, levels }) =>
  Math.min(capacity, sumOf(levels, 'quantity'));

/** The questions that an attendee is asked. */
export const askedOf = questions =>
  questions.filter(({ removed, staffOnly }) => !removed && !staffOnly);

export const MAX_SECRET_LENGTH = 100;

/** `secret` is that of a hidden level's link. */
export const eventQuery = object({ secret: text(MAX_SECRET_LENGTH) });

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
