// The answers of the ticket routes, for the API's description.
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';
import {
  PAYMENT_STATUSES,
  TICKET_STATUSES,
} from '../../../rules/registrations.js';
import { ENTRIES } from '../../../rules/stations.js';

const texts = (...names) =>
  Object.fromEntries(names.map(name => [name, string().required()]));
const orNull = (...names) =>
  Object.fromEntries(names.map(name => [name, string().nullable()]));
const count = () => number().integer().required();
const paymentStatus = string().oneOf(PAYMENT_STATUSES).required();
const page = (name, row) =>
  object({ [name]: array(row).required(), ...orNull('cursor') });

const EVENT = object({
  ...texts('id', 'title', 'venueName', 'address', 'city', 'status'),
  ...texts('startAt', 'endAt', 'timezone', 'paymentInstructions'),
  ...orNull('coverUrl'),
  transferAllowed: boolean().required(),
});

export const TRANSFER = object({
  ...texts('id', 'ticketId', 'toEmail', 'createdAt', 'expiresAt'),
  ...orNull('fromUserId'),
  status: string()
    .oneOf(['pending', 'accepted', 'cancelled', 'expired'])
    .required(),
});

const OFFER = TRANSFER.shape({
  ...texts('levelName', 'priceText'),
  ...orNull('fromName', 'fault'),
  event: EVENT.required(),
  paymentStatus,
});

export const OFFER_PAGE = page('transfers', OFFER);
export const OFFER_WITH_QUESTIONS = OFFER.shape({
  questions: array(object(texts('id', 'label'))).required(),
});

const IDS = texts('id', 'registrationId', 'eventId', 'levelId');

/** A manager gets the required fields, and an owner all. */
export const TICKET = object({
  ...IDS,
  ...texts('levelName', 'holderName', 'holderEmail', 'reference', 'priceText'),
  ...orNull('checkedInAt', 'checkedInBy', 'holderUserId'),
  answers: object().required(),
  status: string().oneOf(TICKET_STATUSES).required(),
  paymentStatus,
  quantity: count(),
  transferred: boolean().required(),
  code: string(),
  standingQuantity: number().integer(),
  event: EVENT,
  transfer: TRANSFER.nullable(),
  chosen: boolean(),
  canTransfer: boolean(),
  canCancel: boolean(),
  canEditAnswers: boolean(),
  stations: array(
    object({
      ...texts('id', 'name'),
      ...orNull('opensAt', 'closesAt'),
      entry: string().oneOf(ENTRIES).required(),
      itemIds: array(string()).required(),
    }),
  ),
  items: array(
    object({
      ...texts('id', 'name'),
      ...orNull('variantName'),
      limit: count(),
      left: count(),
      perDay: number().integer().nullable(),
    }),
  ),
});

export const TICKET_PAGE = page('tickets', TICKET);

export const ORDER = object({
  registration: object({
    ...texts('id', 'eventId', 'buyerId', 'levelId', 'status', 'createdAt'),
    ...texts('reference', 'priceText'),
    quantity: count(),
    paymentStatus,
  }).required(),
  // Asked again after a transfer, that ticket has only these fields.
  tickets: array(
    TICKET.partial().shape({ ...IDS, transferred: boolean().required() }),
  ).required(),
});

export const SENT = object({ sent: count() });
export const CANCELLED = object({ cancelled: count() });
export const BLOCKED = object({ blocked: boolean().required() });
export const BLOCKED_PAGE = page(
  'buyers',
  object({ ...texts('id', 'displayName'), ...orNull('email') }),
);
