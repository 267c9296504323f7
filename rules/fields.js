// The building blocks of every form's and route's schema. A failed check's
// message is `{ problem, limit? }`, which each side puts into words.
import * as yup from 'yup';
import { ADDRESS, MAX_ADDRESS_LENGTH, normalAddress } from './addresses.js';

export const problem = (word, limitParam) => params => ({
  problem: word,
  ...(limitParam && { limit: params[limitParam] }),
});

yup.setLocale({
  mixed: {
    default: problem('invalid'),
    required: problem('required'),
    defined: problem('required'),
    notNull: problem('required'),
    oneOf: problem('not_option', 'values'),
    notType: problem('wrong_type', 'type'),
  },
  string: {
    min: problem('too_short', 'min'),
    max: problem('too_long', 'max'),
    matches: problem('invalid'),
  },
  number: {
    min: problem('too_small', 'min'),
    max: problem('too_large', 'max'),
    integer: problem('not_whole'),
  },
  array: { min: problem('too_few', 'min'), max: problem('too_many', 'max') },
});

export const { array, boolean, mixed, object, string } = yup;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
// Spaces, joiners, fillers, marks with no letter, and the empty Braille cell.
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]*$/u;
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const shaped = (schema, pattern, word) =>
  schema.matches(pattern, { message: problem(word), excludeEmptyString: true });

// yup's own trim() and lowercase() throw on a value that is no string.
const tidied = tidy =>
  yup
    .string()
    .transform(value => (typeof value === 'string' ? tidy(value) : value));

/** Whether a text would show as nothing. */
export const isBlank = value => BLANK.test(value);

export const text = max =>
  shaped(
    tidied(value => (isBlank(value) ? '' : value.trim())),
    STORABLE,
    'bad_character',
  ).max(max);

export const email = () =>
  shaped(tidied(normalAddress), ADDRESS, 'not_email').max(MAX_ADDRESS_LENGTH);

export const isUuid = value => typeof value === 'string' && UUID.test(value);

export const id = () => shaped(yup.string(), UUID, 'not_uuid');

export const number = () =>
  yup
    .number()
    .transform((value, typed) => (typed === '' ? undefined : value))
    .typeError(problem('not_number'));

export const wholeNumber = (min, max) => number().integer().min(min).max(max);

/** An ISO 8601 time in UTC, so that stored times sort as text; else null. */
export function utcTime(value) {
  if (typeof value !== 'string' || !ISO_TIME.test(value)) return null;
  const utc = new Date(value).toJSON();
  if (utc === value) return utc;
  // Date itself reads 30 February as a day in March.
  const isDay =
    new Date(value.slice(0, 10)).getUTCDate() === Number(value.slice(8, 10));
  // An offset can carry the year out of four digits.
  return isDay && ISO_TIME.test(utc) ? utc : null;
}

export const time = () =>
  tidied(value => utcTime(value) ?? value).test(
    'time',
    problem('not_time'),
    value => !value || utcTime(value) !== null,
  );

/** Cut short first: yup checks every element, however far past `max`. */
export const listOf = (element, max) =>
  array(element)
    .transform(list => (Array.isArray(list) ? list.slice(0, max + 1) : list))
    .max(max);

export const idParams = object({ id: id().required() });

export const PAGE_SIZE = 30;
export const pageQuery = object({
  cursor: text(2000),
  limit: wholeNumber(1, 200).default(PAGE_SIZE),
});

function validate(schema, input) {
  try {
    const options = {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    };
    return { value: schema.validateSync(input, options) };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const firstLast = [...error.inner].reverse();
    return {
      fields: Object.fromEntries(
        firstLast.map(({ path, errors }) => [path || 'body', errors[0]]),
      ),
    };
  }
}

// Deeper than any schema reaches.
const MAX_DEPTH = 10;

function defused(value, depth = 0) {
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_DEPTH) return null;
  if (Array.isArray(value)) return value.map(each => defused(each, depth + 1));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key]) => !(key in Object.prototype))
      .map(([key, each]) => [key, defused(each, depth + 1)]),
  );
}

/** Gives `{ value }`, cast and stripped, or `{ fields: { [path]: problem } }`. */
export function check(schema, input) {
  try {
    return validate(schema, input);
  } catch {
    // yup throws on a key such as "toString", and on endless nesting.
    return validate(schema, defused(input));
  }
}
