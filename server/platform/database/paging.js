import { sql } from 'kysely';
import { malformed } from '../errors.js';

export const MAX_PAGE_BYTES = 1024 * 1024;
// A row may hold 100 KB, so a long page is not read all at once.
const FIRST_READ_ROWS = 12;
const ROWS_PER_READ = 32;

const bytesOf = value => Buffer.byteLength(JSON.stringify(value));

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

function countFitting(items, maxBytes) {
  let bytes = 0;
  const over = items.findIndex(item => {
    bytes += bytesOf(item);
    return bytes > maxBytes;
  });
  return over === -1 ? items.length : over;
}

/** How many of the first items fit in a page. It is never less than one. */
export const countWithin = (items, maxBytes = MAX_PAGE_BYTES) =>
  countFitting(items, maxBytes) || Math.min(items.length, 1);

function beyond(query, { by, order }, key) {
  if (!key) return query;
  const columns = sql.join(by.map(column => sql.ref(column)));
  const operator = sql.raw(order === 'asc' ? '>' : '<');
  return query.where(sql`(${columns}) ${operator} (${sql.join(key)})`);
}

/**
 * One page of a query, as `{ rows, cursor }`; the last page's cursor is null.
 * `by` lists selected text columns that together are unique. A page ends at
 * `limit` rows or at MAX_PAGE_BYTES. `view(rows)` gives what is sent for each.
 */
export async function fetchPage(query, options) {
  const { by, order = 'asc', cursor, limit, view = rows => rows } = options;
  const sorted = by.reduce(
    (next, column) => next.orderBy(column, order),
    query,
  );
  const page = [];
  let key = cursor && readCursor(cursor, by.length);
  let bytesLeft = MAX_PAGE_BYTES;
  while (page.length < limit && bytesLeft > 0) {
    const atOnce = page.length === 0 ? FIRST_READ_ROWS : ROWS_PER_READ;
    const wanted = Math.min(limit - page.length, atOnce);
    const rows = await beyond(sorted, { by, order }, key)
      .limit(wanted + 1)
      .execute();
    const views = await view(rows.slice(0, wanted));
    // A page's first row goes out whatever its size.
    const fitting = countFitting(views, bytesLeft) || Number(page.length === 0);
    const taken = views.slice(0, fitting);
    page.push(...taken);
    if (taken.length === rows.length) return { rows: page, cursor: null };
    const last = rows[taken.length - 1];
    if (last) key = by.map(column => last[column.split('.').at(-1)]);
    bytesLeft = taken.length < wanted ? 0 : bytesLeft - bytesOf(taken);
  }
  return {
    rows: page,
    cursor: Buffer.from(JSON.stringify(key)).toString('base64url'),
  };
}
