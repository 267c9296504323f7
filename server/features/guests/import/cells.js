// A filled-in cell sets its answer once. If it comes again, it is an old file,
// and the answer may have been mended since.
import { hash } from 'node:crypto';
import { insertMany, isAnyOf } from '../../../platform/database/dialect.js';
import { pluck } from '../../../platform/database/rows.js';

// With the export's check in it, a newer export can set an earlier value again.
const hashOf = ({ ticketId, answersCheck }, answer) =>
  hash(
    'sha256',
    JSON.stringify([ticketId, answersCheck, answer]),
    'base64url',
  ).slice(0, 22);

/** Gives a function from one of these entries to it without the cells imported before. */
export async function findNewCells(db, entries) {
  const rows = await db
    .selectFrom('importedCells')
    .select('cellHash')
    .where(isAnyOf(db, 'ticketId', pluck(entries, 'ticketId')))
    .execute();
  const known = new Set(pluck(rows, 'cellHash'));
  return entry => ({
    ...entry,
    answers: Object.fromEntries(
      Object.entries(entry.answers).filter(it => !known.has(hashOf(entry, it))),
    ),
  });
}

export const noteCells = (trx, entries) =>
  insertMany(
    trx,
    'importedCells',
    entries.flatMap(entry =>
      Object.entries(entry.answers).map(answer => ({
        ticketId: entry.ticketId,
        cellHash: hashOf(entry, answer),
      })),
    ),
  );

export const forgetCells = (trx, ticketIds) =>
  trx
    .deleteFrom('importedCells')
    .where(isAnyOf(trx, 'ticketId', ticketIds))
    .execute();
