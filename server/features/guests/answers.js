// What the guest list's routes send, for the OpenAPI description.
import { array, number, object, string } from '../../../rules/fields.js';
import {
  count,
  flag,
  listOf,
  optionalText,
  text,
} from '../../platform/answerFields.js';
import { TICKET } from '../tickets/shapes.js';

const order = {
  reference: text(),
  paymentStatus: text(),
  priceText: string(),
  quantity: count(),
  status: text(),
};
const registration = {
  id: text(),
  levelId: text(),
  buyerId: optionalText(),
  ...order,
};

const MANAGERS_FIELDS = [
  ...['id', 'registrationId', 'eventId', 'levelId', 'levelName', 'transferred'],
  ...['holderName', 'holderEmail', 'answers', 'checkedInAt', 'checkedInBy'],
  ...Object.keys(order),
];

export const attendeeAnswer = TICKET.pick(MANAGERS_FIELDS).shape({
  registeredAt: text(),
  buyer: object({
    id: text(),
    displayName: optionalText(),
    email: optionalText(),
  }).nullable(),
  checkedInByName: optionalText(),
  isWalkUp: flag(),
  paidAtDoor: object({ at: text(), byName: optionalText() }).nullable(),
  visits: listOf({
    stationId: text(),
    enteredAt: text(),
    days: array(text()).required(),
    isInside: flag(),
  }),
  items: listOf({
    id: text(),
    name: text(),
    given: count(),
    owed: count(),
    size: optionalText(),
    givenSizes: array(text()),
  }),
});

export const attendeesAnswer = object({
  attendees: array(attendeeAnswer).required(),
  cursor: optionalText(),
  total: count(),
  isSimilar: flag(),
});

export const idsAnswer = object({
  ids: array(text()).required(),
  isSimilar: flag(),
});

export const paymentsAnswer = object({ registrations: listOf(registration) });

export const guestsAnswer = object({
  registration: object(registration),
  tickets: listOf({ id: text(), holderName: string(), code: string() }),
});

export const printableAnswer = object({
  tickets: listOf({
    id: text(),
    holderName: string(),
    levelId: text(),
    reference: text(),
    paymentStatus: text(),
    status: text(),
    answers: object(),
    code: string(),
  }),
});

export const matchesAnswer = object({
  matches: listOf({
    registrationId: text(),
    line: count(),
    text: string(),
    buyerName: optionalText(),
    holderName: optionalText(),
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
    field: optionalText(),
  }),
  levelId: text(),
  paymentStatus: text(),
  added: count(),
  updated: count(),
  unchanged: count(),
  refunded: count(),
  cancelled: count(),
  sample: listOf({
    name: text(),
    email: string(),
    levelId: text(),
    paymentStatus: text(),
    answers: object(),
  }),
  skipped: listOf({ line: count(), reason: text(), name: string() }),
  skippedCounts: object(),
  problems: listOf({
    line: count(),
    error: text(),
    message: text(),
    name: string(),
  }),
  problemCounts: object(),
  unknownValues: listOf({ field: text(), value: text(), lines: count() }),
  mail: object({ mails: count(), waiting: count() }).default(undefined),
});
