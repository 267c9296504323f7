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

const words = text => string().oneOf(text.split(' '));
export const all = (schema, names) =>
  Object.fromEntries(names.split(' ').map(name => [name, schema]));
export const texts = names => all(string().defined(), names);
export const numbers = names => all(number().required(), names);
export const listOf = fields => array(object(fields)).required();

const FAULTS = 'cancelled replaced other_event unknown';
const STAMPS = 'wrong_station closed sold_out not_allowed duplicate';
export const reason = words(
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
  byName: string().nullable(),
  void: words(FAULTS),
  stamp: words(STAMPS),
});
const looseAction = storedAction.shape({
  ticketId: string().nullable(),
  version: number().required(),
});

const payment = words('pending paid waived');
const row = object({
  ...texts('id codeHash holderName holderEmail levelId registrationId'),
  ...texts('reference priceText'),
  ...numbers('version ticketVersion quantity'),
  ...all(string().nullable(), 'barcodeHash checkedInAt'),
  formerCodeHashes: array(string()).required(),
  transferred: boolean().required(),
  answers: object(),
  paymentStatus: payment.required(),
  paymentMark: payment,
  status: words('valid checked_in cancelled').required(),
  actions: array(storedAction).required(),
  searchKey: string(),
}).default(undefined);

export const event = object({
  ...texts('id title status startAt endAt timezone dayStartsAt updatedAt'),
  staffTakePayment: boolean().required(),
  capacity: number().required(),
});

export const report = object(texts('serverTime'));

export const page = report.shape({
  ...texts('role cursor mark'),
  ...numbers('position total'),
  more: boolean().required(),
  tickets: array(row).required(),
  actions: array(looseAction).optional(),
  features: array(string()).required(),
  event,
  stations: listOf({
    ...texts('id name entry'),
    ...all(array(string()).nullable(), 'levelIds promoItemIds'),
    ...all(string().nullable(), 'opensAt closesAt'),
    capacity: number().nullable(),
  }),
  days: listOf(texts('date startsAt')),
  levels: listOf({
    ...texts('id name priceText'),
    ...all(boolean().required(), 'atDoor free'),
    quantity: number().required(),
    promoItemIds: array(string()).required(),
  }),
  promoItems: listOf({
    ...texts('id name'),
    perTicket: number().required(),
    ...all(number().nullable(), 'perDay stock'),
    questionId: string().nullable(),
    variants: listOf({ ...texts('id name'), stock: number().nullable() }),
  }),
  questions: listOf({ ...texts('id label kind'), options: array(string()) }),
});

export const lookup = report.shape({
  verdict: words(`valid checked_in wrong_station closed ${FAULTS}`).required(),
  ticket: row,
  mark: string().required(),
});

const result = object({
  id: string().nullable(),
  outcome: words('accepted flagged refused').required(),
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
export const adoption = object(numbers('adopted'));
export const discarding = object(numbers('discarded'));
