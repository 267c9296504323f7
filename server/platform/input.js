import { check } from '../../rules/fields.js';
import { Refusal, malformed } from './errors.js';

export const MAX_JSON_DEPTH = 32;

function nestsDeeperThan(depth, value) {
  if (typeof value !== 'object' || value === null) return false;
  if (depth === 0) return true;
  return Object.values(value).some(each => nestsDeeperThan(depth - 1, each));
}

/** What a client sent, as `{ value }` cast by the yup `schema`, or `{ error }`. */
export function readInput(schema, input) {
  if (nestsDeeperThan(MAX_JSON_DEPTH, input)) {
    const message = `JSON may nest ${MAX_JSON_DEPTH} levels deep at most.`;
    return { error: new Refusal(400, 'malformed', message) };
  }
  const { value, fields } = check(schema, input ?? {});
  return fields ? { error: malformed(fields) } : { value };
}
