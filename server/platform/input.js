import { check, mixed } from '../../rules/fields.js';
import { Refusal, malformed } from './errors.js';
import { scansFirst } from './giveWay.js';

export const MAX_JSON_DEPTH = 32;

function nestsDeeperThan(depth, value) {
  if (typeof value !== 'object' || value === null) return false;
  if (depth === 0) return true;
  return Object.values(value).some(each => nestsDeeperThan(depth - 1, each));
}

const tooDeep = () =>
  new Refusal(
    400,
    'malformed',
    `JSON may nest ${MAX_JSON_DEPTH} levels deep at most.`,
  );

/** What a client sent, as `{ value }` cast by the yup `schema`, or `{ error }`. */
export function readInput(schema, input) {
  if (nestsDeeperThan(MAX_JSON_DEPTH, input)) return { error: tooDeep() };
  const { value, fields } = check(schema, input ?? {});
  return fields ? { error: malformed(fields) } : { value };
}

/** Checks all but the rows of the object's lists, and then one row at a time. */
async function checkByRows(schema, input) {
  const lists = Object.entries(schema.fields).filter(
    ([name, { innerType }]) =>
      innerType?.type === 'object' && Array.isArray(input[name]),
  );
  const unchecked = Object.fromEntries(
    lists.map(([name, list]) => [name, list.of(mixed().nullable())]),
  );
  const whole = check(schema.shape(unchecked), input);
  for (const [name, { innerType }] of lists) {
    for (const [at, row] of unchecked[name].cast(input[name]).entries()) {
      await scansFirst();
      const { value, fields = {} } = check(innerType, row);
      if (whole.value) whole.value[name][at] = value;
      for (const [path, problem] of Object.entries(fields)) {
        const inRow = path === 'body' ? '' : `.${path}`;
        (whole.fields ??= {})[`${name}[${at}]${inRow}`] = problem;
      }
    }
  }
  return whole;
}

/**
 * For lists so long that scans must have turns meanwhile. Gives the `value` of
 * `readInput`, or throws its `error`.
 */
export async function readLongInput(schema, input) {
  if (nestsDeeperThan(MAX_JSON_DEPTH, input)) throw tooDeep();
  const { value, fields } = await checkByRows(schema, input ?? {});
  if (fields) throw malformed(fields);
  return value;
}

/** Route options for such a body. Fastify takes no value from a check that waits. */
export const LONG_BODY = {
  validatorCompiler:
    ({ schema, httpPart }) =>
    input =>
      httpPart === 'body' || readInput(schema, input),
  async preHandler(request) {
    const { schema } = request.routeOptions;
    request.body = await readLongInput(schema.body, request.body);
  },
};
