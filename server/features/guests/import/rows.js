// A ticket remembers its row by a hash of the row's identity and a number. The
// numbers count the tickets of all namesakes, in the file's order.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/database/dialect.js';
import { prepared } from '../../../platform/database/prepared.js';
import { pluck } from '../../../platform/database/rows.js';

// The first is the identity itself, so that a barcode is its ticket's row hash.
const hashOf = (identity, number) =>
  number === 0
    ? identity
    : hash('sha256', `${identity}${number}`, 'base64url').slice(0, 22);

/** Of these hashes, those `imported` and those added `byHand`, each as a Map to ticket ids. */
export async function findImported(db, eventId, rowHashes) {
  const rows = await db
    .selectFrom('importedRows')
    .select(['rowHash', 'ticketId', 'byHand'])
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'rowHash', rowHashes))
    .execute();
  const found = { imported: new Map(), byHand: new Map() };
  for (const { rowHash, ticketId, byHand } of rows) {
    found[byHand ? 'byHand' : 'imported'].set(rowHash, ticketId);
  }
  return found;
}

const companionsOf = prepared((db, eventId, rowHash) =>
  db
    .selectFrom('importedRows')
    .select('rowHash')
    .where('partyHash', '=', rowHash)
    // `|| ''` keeps the look-up off the index of all the event's rows.
    .where(sql`"eventId" || ''`, '=', eventId),
);

/** Gives a function that sets guests' `rowHashes`. Call it on a file's entries in order. */
export function createRowHasher(db, eventId) {
  const nextNumbers = new Map();

  return async function addRowHashes(entries) {
    for (const entry of entries.filter(({ identity }) => identity)) {
      const { identity, count, barcodeHash } = entry;
      const first = nextNumbers.get(identity) ?? 0;
      const hashes = [hashOf(identity, first)];
      while (hashes.length < count) {
        hashes.push(hashOf(identity, first + hashes.length));
      }
      // A quantity of 0 stands for all the tickets that the row once had.
      if (count === 0) {
        const companions = await companionsOf(db, eventId, hashes[0]);
        hashes.push(...pluck(companions, 'rowHash'));
      }
      if (!barcodeHash) nextNumbers.set(identity, first + hashes.length);
      entry.rowHashes = hashes;
    }
  };
}
