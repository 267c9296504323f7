// What may be sent to the door's routes. See shapes.js for an Action.
import {
  array,
  boolean,
  check,
  email,
  id,
  isUuid,
  listOf,
  mixed,
  object,
  problem,
  string,
  text,
  utcTime,
  wholeNumber,
} from '../fields.js';
import {
  MAX_ANSWER_LENGTH,
  MAX_NAME_LENGTH,
  uncheckedAnswers,
} from '../registrations.js';
import { hashTicketCode, readTicketCode } from '../ticketCode.js';

export const MAX_ACTIONS_PER_REQUEST = 1000;
export const MAX_MARKS = 50;
export const KINDS = ['checkin', 'handout', 'undo', 'exit', 'pay', 'register'];
/** What a phone that knows of stations says in its reports. */
export const PROTOCOL = 2;
const MAX_HANDOUT_COUNT = 1000;
const CODE_HASH = /^[\da-f]{32}$/;

export const isCodeHash = value =>
  typeof value === 'string' && CODE_HASH.test(value);

const INVALID = { problem: 'invalid' };
const uuidProblem = value => (isUuid(value) ? null : { problem: 'not_uuid' });

function countProblem(count) {
  if (!Number.isInteger(count)) return { problem: 'not_whole' };
  if (count < 1) return { problem: 'too_small', limit: 1 };
  return count > MAX_HANDOUT_COUNT
    ? { problem: 'too_large', limit: MAX_HANDOUT_COUNT }
    : null;
}

const answerField = text(MAX_ANSWER_LENGTH).nullable();
const areAnswers = answers =>
  Object.entries(answers ?? {}).every(
    ([questionId, answer]) =>
      isUuid(questionId) && !check(answerField, answer).fields,
  );

/** What staff type for a walk-up. */
export const walkUpSchema = object({
  levelId: id().required(),
  name: text(MAX_NAME_LENGTH).required(),
  email: email().nullable(),
  paid: boolean().default(false),
  answers: uncheckedAnswers()
    .nullable()
    .test('answers', problem('invalid'), areAnswers),
});

// After a restore a phone has neither the code nor, at times, the name.
const remadeWalkUpSchema = walkUpSchema.shape({
  name: text(MAX_NAME_LENGTH).nullable(),
});

function checkWalkUp(sent) {
  const isRemade = (sent.code ?? null) === null && !sent.live;
  const { value, fields } = check(
    isRemade ? remadeWalkUpSchema : walkUpSchema,
    sent,
  );
  if (isRemade) return { value, fields };
  const code = typeof sent.code === 'string' && readTicketCode(sent.code);
  return code && hashTicketCode(code) === sent.codeHash
    ? { value: { ...value, code }, fields }
    : { fields: { ...fields, code: INVALID } };
}

/**
 * Checks one action, so that a bad one blocks no other, and answers as `check`
 * does. A yup schema for every kind would be a third of the cost of storing it.
 */
export function checkAction(sent) {
  if (!KINDS.includes(sent?.kind)) {
    return {
      fields: { kind: { problem: 'not_option', limit: KINDS.join(', ') } },
    };
  }
  const { kind, codeHash, live, count = 1 } = sent;
  const value = { id: sent.id, kind, codeHash, at: utcTime(sent.at), live };
  let fields;
  const note = (name, fault) => {
    if (fault) fields = { ...fields, [name]: fault };
  };
  const takeId = name => {
    value[name] = sent[name];
    note(name, uuidProblem(sent[name]));
  };
  const takeOptionalId = name => (sent[name] ?? null) !== null && takeId(name);

  takeId('id');
  note('codeHash', !isCodeHash(codeHash) && INVALID);
  note('at', !value.at && { problem: 'not_time' });
  if (typeof (live ?? false) !== 'boolean') {
    note('live', { problem: 'wrong_type', limit: 'boolean' });
  }
  takeOptionalId('stationId');
  if (kind === 'undo') takeId('undoes');
  if (kind === 'handout') {
    takeId('promoItemId');
    takeOptionalId('variantId');
    value.count = count;
    note('count', countProblem(count));
  }
  if (kind === 'register') {
    const walkUp = checkWalkUp(sent);
    Object.assign(value, walkUp.value);
    if (walkUp.fields) fields = { ...fields, ...walkUp.fields };
  }
  return fields ? { fields } : { value };
}

export const codeHashField = () => string().matches(CODE_HASH).required();

export const deviceIdField = () => text(100).required();

/** `slim` asks for changed actions apart from their tickets' rows. */
export const formField = () => string().oneOf(['slim']);

const sender = { eventId: id().required(), deviceId: deviceIdField() };

export const checkinsSchema = object({
  ...sender,
  actions: array().max(MAX_ACTIONS_PER_REQUEST).required(),
  marks: listOf(text(40).required(), MAX_MARKS),
  form: formField(),
});

// `checkAction` judges the action's own fields.
export const handoutSchema = object({
  ...sender,
  id: mixed().required(),
  codeHash: mixed().required(),
  promoItemId: mixed().required(),
  variantId: mixed().nullable(),
  stationId: mixed().nullable(),
  count: mixed(),
  at: mixed().required(),
});

export const deviceReportSchema = object({
  listComplete: boolean().required(),
  waiting: wholeNumber(0, 10_000_000).required(),
  protocol: wholeNumber(1, 1000).default(1),
  stationId: id().nullable().default(null),
});
