// yup would be an eighth of the cost of a scan. What a phone sends needs no
// casting, so such input is taken as it is, and yup judges all other input.
import {
  MAX_ACTIONS_PER_REQUEST,
  MAX_MARKS,
  isCodeHash,
} from '../../../rules/door/actions.js';
import { isUuid } from '../../../rules/fields.js';
import { readInput } from '../../platform/input.js';

const WORD = /^[\w.-]{1,40}$/;
const isWord = value => typeof value === 'string' && WORD.test(value);
const isListOf = (list, max, isItem) =>
  Array.isArray(list) && list.length <= max && list.every(isItem);
const isForm = form => form === undefined || form === 'slim';
const isFlat = action => isUuid(action?.id) && action.answers === undefined;

export const PLAIN_CHECKINS = {
  body: ({ eventId, deviceId, actions, marks = [], form }) =>
    isUuid(eventId) &&
    isWord(deviceId) &&
    isListOf(actions, MAX_ACTIONS_PER_REQUEST, isFlat) &&
    isListOf(marks, MAX_MARKS, isWord) &&
    isForm(form),
};

export const PLAIN_HANDOUT = {
  body: ({ eventId, deviceId, id, codeHash, promoItemId, at }) =>
    [eventId, id, promoItemId].every(isUuid) &&
    isWord(deviceId) &&
    isCodeHash(codeHash) &&
    typeof at === 'string',
};

export const PLAIN_LOOKUP = {
  params: ({ id, codeHash }) => isUuid(id) && isCodeHash(codeHash),
  querystring: ({ stationId, has, marks, form }) =>
    (has === undefined || isWord(has)) &&
    (stationId === undefined || isUuid(stationId)) &&
    (marks === undefined || isWord(marks)) &&
    isForm(form),
};

/** A route's `validatorCompiler`, from a test of each part of its input. */
export const takingPlain =
  tests =>
  ({ schema, httpPart }) =>
  input =>
    tests[httpPart](input ?? {}) ? { value: input } : readInput(schema, input);
