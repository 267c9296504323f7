import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';
import { storedByKey } from '../dialect.js';

export async function up(db) {
  // The row that each imported ticket came from. It outlives every change to
  // the ticket, erasure too, so that an old file brings nobody back. A row with
  // another seller's barcode has that barcode's hash, by which doors find it.
  await createTable(db, 'importedRows', {
    eventId: 'text',
    rowHash: 'text',
    ticketId: 'text',
    // A companion has the `rowHash` of the first ticket of its row.
    partyHash: 'text?',
    // A barcode that came with an added guest, and from no file.
    byHand: 'boolean',
  })
    .addPrimaryKeyConstraint('importedRows_key', ['eventId', 'rowHash'])
    .modifyEnd(storedByKey(db))
    .execute();
  await createIndex(db, 'importedRows', 'partyHash')
    .where(sql.ref('partyHash'), 'is not', null)
    .execute();

  // The cells that have set a ticket's answers, so that none does so twice.
  await createTable(db, 'importedCells', { ticketId: 'text', cellHash: 'text' })
    .addPrimaryKeyConstraint('importedCells_key', ['ticketId', 'cellHash'])
    .modifyEnd(storedByKey(db))
    .execute();
}
