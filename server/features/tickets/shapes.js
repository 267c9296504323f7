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
import {
  count,
  flag,
  optionalTexts,
  pageOf,
  texts,
} from '../../platform/answerFields.js';

const paymentStatus = string().oneOf(PAYMENT_STATUSES).required();

const EVENT = object({
  ...texts('id title venueName address city status'),
  ...texts('startAt endAt timezone paymentInstructions'),
  ...optionalTexts('coverUrl'),
  transferAllowed: flag(),
});

export const TRANSFER = object({
  ...texts('id ticketId toEmail createdAt expiresAt'),
  ...optionalTexts('fromUserId'),
  status: string()
    .oneOf(['pending', 'accepted', 'cancelled', 'expired'])
    .required(),
});

const OFFER = TRANSFER.shape({
  ...texts('levelName priceText'),
  ...optionalTexts('fromName fault'),
  event: EVENT.required(),
  paymentStatus,
});

export const OFFER_PAGE = pageOf('transfers', OFFER);
export const OFFER_WITH_QUESTIONS = OFFER.shape({
  questions: array(object(texts('id label'))).required(),
});

const IDS = texts('id registrationId eventId levelId');

/** A manager gets the required fields, and an owner all. */
export const TICKET = object({
  ...IDS,
  ...texts('levelName holderName holderEmail reference priceText'),
  ...optionalTexts('checkedInAt checkedInBy holderUserId'),
  answers: object().required(),
  status: string().oneOf(TICKET_STATUSES).required(),
  paymentStatus,
  quantity: count(),
  transferred: flag(),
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
      ...texts('id name'),
      ...optionalTexts('opensAt closesAt'),
      entry: string().oneOf(ENTRIES).required(),
      itemIds: array(string()).required(),
    }),
  ),
  items: array(
    object({
      ...texts('id name'),
      ...optionalTexts('variantName'),
      limit: count(),
      left: count(),
      perDay: number().integer().nullable(),
    }),
  ),
});

export const TICKET_PAGE = pageOf('tickets', TICKET);

export const ORDER = object({
  registration: object({
    ...texts('id eventId buyerId levelId status createdAt'),
    ...texts('reference priceText'),
    quantity: count(),
    paymentStatus,
  }).required(),
  // Asked again after a transfer, that ticket has only these fields.
  tickets: array(
    TICKET.partial().shape({ ...IDS, transferred: flag() }),
  ).required(),
});

export const SENT = object({ sent: count() });
export const CANCELLED = object({ cancelled: count() });
export const BLOCKED = object({ blocked: flag() });
export const BLOCKED_PAGE = pageOf(
  'buyers',
  object({ ...texts('id displayName'), ...optionalTexts('email') }),
);
