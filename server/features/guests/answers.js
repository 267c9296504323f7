// What the guest list's routes send, for the OpenAPI description.
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';
import { TICKET } from '../tickets/shapes.js';

const word = () => string().required();
const maybe = () => string().nullable();
const count = () => number().integer().required();
const flag = () => boolean().required();
const listOf = shape => array(object(shape)).required();

const order = {
  reference: word(),
  paymentStatus: word(),
  priceText: string(),
  quantity: count(),
  status: word(),
};
const registration = {
  id: word(),
  levelId: word(),
  buyerId: maybe(),
  ...order,
};

const MANAGERS_FIELDS = [
  ...['id', 'registrationId', 'eventId', 'levelId', 'levelName', 'transferred'],
  ...['holderName', 'holderEmail', 'answers', 'checkedInAt', 'checkedInBy'],
  ...Object.keys(order),
];

export const attendeeAnswer = TICKET.pick(MANAGERS_FIELDS).shape({
  registeredAt: word(),
  buyer: object({
    id: word(),
    displayName: maybe(),
    email: maybe(),
  }).nullable(),
  checkedInByName: maybe(),
  isWalkUp: flag(),
  paidAtDoor: object({ at: word(), byName: maybe() }).nullable(),
  visits: listOf({
    stationId: word(),
    enteredAt: word(),
    days: array(word()).required(),
    isInside: flag(),
  }),
  items: listOf({
    id: word(),
    name: word(),
    given: count(),
    owed: count(),
    size: maybe(),
    givenSizes: array(word()),
  }),
});

export const attendeesAnswer = object({
  attendees: array(attendeeAnswer).required(),
  cursor: maybe(),
  total: count(),
  isSimilar: flag(),
});

export const idsAnswer = object({
  ids: array(word()).required(),
  isSimilar: flag(),
});

export const paymentsAnswer = object({ registrations: listOf(registration) });

export const guestsAnswer = object({
  registration: object(registration),
  tickets: listOf({ id: word(), holderName: string(), code: string() }),
});

export const printableAnswer = object({
  tickets: listOf({
    id: word(),
    holderName: string(),
    levelId: word(),
    reference: word(),
    paymentStatus: word(),
    status: word(),
    answers: object(),
    code: string(),
  }),
});

export const matchesAnswer = object({
  matches: listOf({
    registrationId: word(),
    line: count(),
    text: string(),
    buyerName: maybe(),
    holderName: maybe(),
    ...order,
  }),
});

export const progressAnswer = object({ done: count(), total: count() });

export const importAnswer = object({
  sheets: array(string()).required(),
  sheet: count(),
  headerLine: number().integer().nullable(),
  columns: listOf({
    index: count(),
    header: string(),
    sample: string(),
    field: maybe(),
  }),
  levelId: word(),
  paymentStatus: word(),
  added: count(),
  updated: count(),
  unchanged: count(),
  refunded: count(),
  cancelled: count(),
  sample: listOf({
    name: word(),
    email: string(),
    levelId: word(),
    paymentStatus: word(),
    answers: object(),
  }),
  skipped: listOf({ line: count(), reason: word(), name: string() }),
  skippedCounts: object(),
  problems: listOf({
    line: count(),
    error: word(),
    message: word(),
    name: string(),
  }),
  problemCounts: object(),
  unknownValues: listOf({ field: word(), value: word(), lines: count() }),
  mail: object({ mails: count(), waiting: count() }).default(undefined),
});
