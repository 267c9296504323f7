// The SQL that differs between SQLite and PostgreSQL. Sets travel as one
// parameter, so a statement's text is the same for any number of rows.
import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = db =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** A text column that compares byte by byte on both databases. */
export const textType = db => (isPostgres(db) ? sql`text collate "C"` : 'text');

/** Ends a `createTable` whose rows are short and found by their primary key. */
export const storedByKey = db => (isPostgres(db) ? sql`` : sql`without rowid`);

// The subquery hides the list's length: lacking statistics, PostgreSQL expects
// 200 values to match the whole table, and reads all of it.
export function isAnyOf(db, column, values, type = 'text') {
  const tested = typeof column === 'string' ? sql.ref(column) : column;
  return isPostgres(db)
    ? sql`${tested} = any(array(select unnest(${values}::${sql.raw(type)}[])))`
    : sql`${tested} in (select value from json_each(${values}))`;
}

const MIN_ROWS_TO_SHARE = 20;

const quoted = name => `"${name}"`;

function selectRows(db, table, rows, columns = Object.keys(rows[0])) {
  if (isPostgres(db)) {
    const list = sql.raw(columns.map(quoted).join());
    return sql`select ${list} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
  }
  // Picking a value out of JSON costs more than storing it, so a column that is
  // the same in all rows travels once. A number could turn into text as "1.0".
  const [first] = rows;
  const isShared = name =>
    (first[name] === null ||
      ['string', 'boolean'].includes(typeof first[name])) &&
    rows.length >= MIN_ROWS_TO_SHARE &&
    rows.every(row => row[name] === first[name]);
  const varying = columns.filter(name => !isShared(name));
  const list = columns.map(name =>
    varying.includes(name)
      ? sql.raw(`value ->> ${varying.indexOf(name)} as ${quoted(name)}`)
      : sql`${first[name]} as ${sql.raw(quoted(name))}`,
  );
  const tuples = rows.map(row => varying.map(name => row[name]));
  return sql`select ${sql.join(list)} from jsonb_each(${JSON.stringify(tuples)})`;
}

function inserting(db, table, rows, except) {
  const columns = Object.keys(rows[0]).filter(name => name !== except);
  const list = sql.raw(columns.map(quoted).join());
  return sql`insert into ${sql.id(table)} (${list}) ${selectRows(db, table, rows, columns)}`;
}

/**
 * All rows have the first one's keys, of which one may be no column (`except`).
 * A `json` column takes its value as is.
 */
export async function insertMany(db, table, rows, { except } = {}) {
  if (rows.length === 0) return;
  await inserting(db, table, rows, except).execute(db);
}

/** Skips the rows that a unique index refuses, and gives the others' ids. */
export async function insertNew(db, table, rows) {
  if (rows.length === 0) return [];
  // Without a `where`, SQLite reads `on` as the start of a join's condition.
  const inserted = await sql`${inserting(db, table, rows)} where true
    on conflict do nothing returning id`.execute(db);
  return inserted.rows.map(row => row.id);
}

/** Like `insertMany`, for rows that exist: `keys` find each, the rest is set. */
export async function updateMany(db, table, rows, keys = ['id']) {
  if (rows.length === 0) return;
  const set = Object.keys(rows[0])
    .filter(name => !keys.includes(name))
    .map(name => `${quoted(name)} = given.${quoted(name)}`);
  const match = keys.map(key => `target.${quoted(key)} = given.${quoted(key)}`);
  await sql`update ${sql.id(table)} as target set ${sql.raw(set.join())}
    from (${selectRows(db, table, rows)}) as given
    where ${sql.raw(match.join(' and '))}`.execute(db);
}
