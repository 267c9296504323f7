import {
  array,
  boolean,
  id,
  isUuid,
  listOf,
  mixed,
  object,
  string,
  text,
  utcTime,
  wholeNumber,
} from './fields.js';

export const MAX_ACTIONS_PER_REQUEST = 1000;
export const MAX_MARKS = 50;
const MAX_HANDOUT_COUNT = 1000;
const CODE_HASH = /^[\da-f]{32}$/;
const KINDS = ['checkin', 'handout', 'undo'];

const uuidProblem = value => (isUuid(value) ? null : { problem: 'not_uuid' });

function countProblem(count) {
  if (!Number.isInteger(count)) return { problem: 'not_whole' };
  if (count < 1) return { problem: 'too_small', limit: 1 };
  return count > MAX_HANDOUT_COUNT
    ? { problem: 'too_large', limit: MAX_HANDOUT_COUNT }
    : null;
}

/**
 * Checks one action, so that a bad one blocks no other, and answers as `check`
 * does. A yup schema here would be a third of the cost of storing the action.
 */
export function checkAction(sent) {
  const {
    kind,
    codeHash,
    at,
    live,
    promoItemId,
    count = 1,
    undoes,
  } = sent ?? {};
  if (!KINDS.includes(kind)) {
    return {
      fields: { kind: { problem: 'not_option', limit: KINDS.join(', ') } },
    };
  }
  const value = { id: sent.id, kind, codeHash, at: utcTime(at), live };
  let fields;
  const note = (name, problem) => {
    if (problem) fields = { ...fields, [name]: problem };
  };
  note('id', uuidProblem(sent.id));
  note(
    'codeHash',
    !(typeof codeHash === 'string' && CODE_HASH.test(codeHash)) && {
      problem: 'invalid',
    },
  );
  note('at', !value.at && { problem: 'not_time' });
  note(
    'live',
    typeof (live ?? false) !== 'boolean' && {
      problem: 'wrong_type',
      limit: 'boolean',
    },
  );
  if (kind === 'handout') {
    Object.assign(value, { promoItemId, count });
    note('promoItemId', uuidProblem(promoItemId));
    note('count', countProblem(count));
  }
  if (kind === 'undo') {
    value.undoes = undoes;
    note('undoes', uuidProblem(undoes));
  }
  return fields ? { fields } : { value };
}

export const codeHashField = () => string().matches(CODE_HASH).required();

export const deviceIdField = () => text(100).required();

const sender = { eventId: id().required(), deviceId: deviceIdField() };

export const checkinsSchema = object({
  ...sender,
  actions: array().max(MAX_ACTIONS_PER_REQUEST).required(),
  marks: listOf(text(40).required(), MAX_MARKS),
});

// `checkAction` judges the action's own fields.
export const handoutSchema = object({
  ...sender,
  id: mixed().required(),
  codeHash: mixed().required(),
  promoItemId: mixed().required(),
  count: mixed(),
  at: mixed().required(),
});

export const deviceReportSchema = object({
  listComplete: boolean().required(),
  waiting: wholeNumber(0, 10_000_000).required(),
});
