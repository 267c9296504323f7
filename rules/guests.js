// The organizer's guest list: its filters, forms and file names.
import {
  boolean,
  email,
  id,
  listOf,
  object,
  pageQuery,
  problem,
  string,
  text,
  utcTime,
  wholeNumber,
} from './fields.js';
import {
  MAX_NAME_LENGTH,
  PAYMENT_STATUSES,
  TICKET_STATUSES,
  uncheckedAnswers,
} from './registrations.js';

export const MAX_PARTY = 200;
export const MAX_BARCODE_LENGTH = 2000;
const MAX_PAYMENTS_AT_ONCE = 500;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_STATEMENT_LENGTH = 500_000;
// One commit's worth: a larger selection is sent in parts.
export const MAX_TICKETS_AT_ONCE = 200;
export const MAX_PRINTED = { list: 20_000, tickets: 5000, badges: 5000 };
export const PRESENCES = ['not_entered', 'entered', 'inside'];

const PLUS = /\s*\(?\+\s*(\d{1,4})\)?$/;

/** "Anne Dupont +2" is Anne and two companions. */
export const splitParty = typed => ({
  name: typed.replace(PLUS, ''),
  companions: Number(typed.match(PLUS)?.[1] ?? 0),
});

/** A file name after the event, which every system accepts. */
export function exportName({ title }, what, extension) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  // A name may take 255 bytes, and a letter four.
  const start = [...words].slice(0, 50).join('').trim();
  return `${start ? `${start} - ` : ''}${what}.${extension}`;
}

const paymentStatus = () => string().oneOf(PAYMENT_STATUSES);
const idList = max => listOf(id().required(), max).min(1).required();

export const attendeeFilters = object({
  query: text(MAX_SEARCH_LENGTH),
  status: string().oneOf(TICKET_STATUSES),
  levelId: id(),
  paymentStatus: paymentStatus(),
  notArrived: boolean(),
  itemsOwed: boolean(),
  buyerId: id(),
  // With no station it is about any, and with no day about the whole event.
  presence: string().oneOf(PRESENCES),
  stationId: id(),
  day: string().test(
    'day',
    problem('invalid'),
    day => !day || utcTime(`${day}T00:00Z`) !== null,
  ),
});

export const attendeesQuery = attendeeFilters.concat(pageQuery);

export const selectionSchema = object({
  ticketIds: idList(MAX_TICKETS_AT_ONCE),
});

export const selectionPaymentSchema = selectionSchema.shape({
  paymentStatus: paymentStatus().required(),
});

export const paymentsSchema = object({
  registrationIds: idList(MAX_PAYMENTS_AT_ONCE),
  paymentStatus: paymentStatus().required(),
});

export const statementSchema = object({
  // Not trimmed: the answer counts its lines.
  text: string().max(MAX_STATEMENT_LENGTH).required(),
});

const guest = {
  name: text(MAX_NAME_LENGTH).required(),
  email: email().nullable(),
};
const terms = {
  levelId: id().required(),
  paymentStatus: paymentStatus(),
  mail: boolean().default(false),
};

export const guestsSchema = object({
  id: id().required(),
  ...terms,
  attendees: listOf(
    object({
      ...guest,
      answers: uncheckedAnswers().nullable(),
      barcode: text(MAX_BARCODE_LENGTH).nullable(),
    }).required(),
    MAX_PARTY,
  )
    .min(1)
    .required(),
});

/** The forms. `answers` is the schema of the event's questions. */
export const newGuestForm = answers =>
  object({
    ...guest,
    ...terms,
    companions: wholeNumber(0, MAX_PARTY - 1).default(0),
    answers,
  });

export const guestChangesForm = answers =>
  object({ ...guest, levelId: terms.levelId, answers });
