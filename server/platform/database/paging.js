import { sql } from 'kysely';
import { malformed } from '../errors.js';

const isStorableText = value =>
  typeof value === 'string' && !value.includes('\0');

export function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every(isStorableText)) return values;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw malformed({ cursor: { problem: 'invalid' } });
}

/**
 * One page of a query, as `{ rows, cursor }`; the last page's cursor is null.
 * `by` lists selected text columns that together are unique.
 */
export async function fetchPage(query, { by, order = 'asc', cursor, limit }) {
  let paged = by.reduce((next, column) => next.orderBy(column, order), query);
  if (cursor) {
    const columns = sql.join(by.map(column => sql.ref(column)));
    const values = sql.join(readCursor(cursor, by.length));
    const beyond = sql.raw(order === 'asc' ? '>' : '<');
    paged = paged.where(sql`(${columns}) ${beyond} (${values})`);
  }
  const rows = await paged.limit(limit + 1).execute();
  if (rows.length <= limit) return { rows, cursor: null };
  rows.pop();
  const last = by.map(column => rows.at(-1)[column.split('.').at(-1)]);
  return {
    rows,
    cursor: Buffer.from(JSON.stringify(last)).toString('base64url'),
  };
}
