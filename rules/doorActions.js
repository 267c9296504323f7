import {
  array,
  boolean,
  id,
  object,
  string,
  text,
  time,
  wholeNumber,
} from './fields.js';

export const MAX_ACTIONS_PER_REQUEST = 1000;
export const MAX_MARKS = 50;
const MAX_HANDOUT_COUNT = 1000;

export const codeHashField = () =>
  string()
    .matches(/^[\da-f]{32}$/)
    .required();

const common = {
  id: id().required(),
  codeHash: codeHashField(),
  at: time().required(),
};
const handout = {
  promoItemId: id().required(),
  count: wholeNumber(1, MAX_HANDOUT_COUNT).default(1),
};
const kindOf = (...kinds) => string().oneOf(kinds).required();
const actionOf = (kind, fields) =>
  object({
    ...common,
    kind: kindOf(kind),
    live: boolean().nullable(),
    ...fields,
  });

const BY_KIND = new Map([
  ['checkin', actionOf('checkin')],
  ['handout', actionOf('handout', handout)],
  ['undo', actionOf('undo', { undoes: id().required() })],
]);
const NO_KIND = object({ kind: kindOf(...BY_KIND.keys()) }).required();

/** Actions are checked one by one, so that a bad one blocks no other. */
export const schemaOfAction = action => BY_KIND.get(action?.kind) ?? NO_KIND;

const sender = { eventId: id().required(), deviceId: text(100).required() };

export const checkinsSchema = object({
  ...sender,
  actions: array().max(MAX_ACTIONS_PER_REQUEST).required(),
  marks: array(text(40).required()).max(MAX_MARKS),
});

export const handoutSchema = object({ ...sender, ...common, ...handout });

export const deviceReportSchema = object({
  listComplete: boolean().required(),
  waiting: wholeNumber(0, 10_000_000).required(),
});
