// The door's wire format, as the API's description gives it.
import {
  KINDS,
  MAX_ACTIONS_PER_REQUEST,
  checkinsSchema,
} from '../../../rules/door/actions.js';
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';
import {
  all,
  count,
  counts,
  flag,
  listOf,
  optionalText,
  optionalTexts,
  text,
  texts,
} from '../../platform/answerFields.js';

const oneOf = words => string().oneOf(words.split(' '));

const FAULTS = 'cancelled replaced other_event unknown';
const STAMPS = 'wrong_station closed sold_out not_allowed duplicate';
export const reason = oneOf(
  `${FAULTS} ${STAMPS} over_limit staff_removed too_many_actions malformed`,
);

const actionFields = {
  ...texts('id codeHash at'),
  kind: string().oneOf(KINDS).required(),
  ...all(string(), 'stationId promoItemId variantId levelId undoes'),
  count: number(),
  paid: boolean(),
};

/** Only described: `checkAction` judges each action, so one blocks no other. */
export const describedCheckins = checkinsSchema.shape({
  actions: listOf({
    ...actionFields,
    live: boolean(),
    ...all(string(), 'code name email'),
    answers: object(),
  }).max(MAX_ACTIONS_PER_REQUEST),
});

const storedAction = object({
  ...actionFields,
  ...texts('byUserId deviceId'),
  byName: optionalText(),
  void: oneOf(FAULTS),
  stamp: oneOf(STAMPS),
});
const looseAction = storedAction.shape({
  ticketId: optionalText(),
  version: count(),
});

const payment = oneOf('pending paid waived');
const row = object({
  ...texts('id codeHash holderName holderEmail levelId registrationId'),
  ...texts('reference priceText'),
  ...counts('version ticketVersion quantity'),
  ...optionalTexts('barcodeHash checkedInAt'),
  formerCodeHashes: array(string()).required(),
  transferred: flag(),
  answers: object(),
  paymentStatus: payment.required(),
  paymentMark: payment,
  status: oneOf('valid checked_in cancelled').required(),
  actions: array(storedAction).required(),
  searchKey: string(),
}).default(undefined);

export const event = object({
  ...texts('id title status startAt endAt timezone dayStartsAt updatedAt'),
  staffTakePayment: flag(),
  capacity: count(),
});

export const report = object(texts('serverTime'));

export const page = report.shape({
  ...texts('role cursor mark'),
  ...counts('position total'),
  more: flag(),
  tickets: array(row).required(),
  lines: array(array(string())).optional(),
  parts: object().default(undefined),
  actions: array(looseAction).optional(),
  features: array(string()).required(),
  event,
  stations: listOf({
    ...texts('id name entry'),
    ...all(array(string()).nullable(), 'levelIds promoItemIds'),
    ...optionalTexts('opensAt closesAt'),
    capacity: number().nullable(),
  }),
  days: listOf(texts('date startsAt')),
  levels: listOf({
    ...texts('id name priceText'),
    ...all(flag(), 'atDoor free'),
    quantity: count(),
    promoItemIds: array(string()).required(),
  }),
  promoItems: listOf({
    ...texts('id name'),
    perTicket: count(),
    ...all(number().nullable(), 'perDay stock'),
    questionId: optionalText(),
    variants: listOf({ ...texts('id name'), stock: number().nullable() }),
  }),
  questions: listOf({ ...texts('id label kind'), options: array(string()) }),
});

export const lookup = report.shape({
  verdict: oneOf(`valid checked_in wrong_station closed ${FAULTS}`).required(),
  ticket: row,
  mark: text(),
});

const result = object({
  id: optionalText(),
  outcome: oneOf('accepted flagged refused').required(),
  reason,
  fields: object().default(undefined),
  ticket: row,
  action: looseAction.default(undefined),
});

export const results = report.shape({
  results: array(result).required(),
  mark: string(),
});
export const handout = result.shape({ ...texts('serverTime'), mark: string() });
export const adoption = object(counts('adopted'));
export const discarding = object(counts('discarded'));
