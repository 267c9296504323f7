import {
  boolean,
  id,
  listOf,
  object,
  string,
  text,
  wholeNumber,
} from './fields.js';
import { PAYMENT_STATUSES } from './registrations.js';

export const IMPORT_LIMITS = {
  rows: 200_000,
  megabytes: 50,
  columns: 500,
  // Values that the organizer maps by hand.
  values: 500,
  valueLength: 200,
};
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** What a column can be, besides the answer to a question. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'level',
  'quantity',
  'companions',
  'paid',
  'status',
  'barcode',
  'order',
  'buyerName',
  'buyerFirstName',
  'buyerLastName',
  'buyerEmail',
  'ticketId',
  'answersCheck',
];

export const answerField = question => `answer:${question.id}`;

const field = () => text(60);

export const importOptions = object({
  apply: boolean().default(false),
  mail: boolean().default(false),
  // For rows that name no level, and files that say nothing of payment.
  levelId: id(),
  paymentStatus: string().oneOf(PAYMENT_STATUSES),
  sheet: wholeNumber(0, 1000),
  hasHeader: boolean(),
  // Columns that are not listed stay as they were found. Null ignores one.
  columns: listOf(
    object({
      index: wholeNumber(0, IMPORT_LIMITS.columns).required(),
      field: field().nullable().default(null),
    }).required(),
    IMPORT_LIMITS.columns,
  ).default([]),
  // `to` is a level's id, a payment status, an option, or '' for no answer.
  values: listOf(
    object({
      field: field().required(),
      value: text(IMPORT_LIMITS.valueLength).required(),
      to: text(IMPORT_LIMITS.valueLength).defined(),
    }).required(),
    IMPORT_LIMITS.values,
  ).default([]),
  skipProblems: boolean().default(false),
  cancelRefunded: boolean().default(false),
});
