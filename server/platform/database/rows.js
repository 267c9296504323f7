import { isAnyOf } from './dialect.js';

export const findRow = (db, table, value, column = 'id') =>
  db.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirst();

export const keyedBy = (column, rows) =>
  new Map(rows.map(row => [row[column], row]));

/** A Map of a table's rows whose `column` holds one of `values`. */
export async function lookUp(db, table, values, column = 'id') {
  const rows = await db
    .selectFrom(table)
    .selectAll()
    .where(isAnyOf(db, column, [...new Set(values)]))
    .execute();
  return keyedBy(column, rows);
}

export const pluck = (rows, column) => rows.map(row => row[column]);
