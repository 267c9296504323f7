import { createTable } from '../columns.js';
import { storedByKey } from '../dialect.js';

export async function up(db) {
  // The row that each imported ticket came from. It outlives every change to
  // the ticket, erasure too, so that an old file brings nobody back.
  await createTable(db, 'importedRows', {
    eventId: 'text',
    rowHash: 'text',
    ticketId: 'text',
  })
    .addPrimaryKeyConstraint('importedRows_key', ['eventId', 'rowHash'])
    .modifyEnd(storedByKey(db))
    .execute();
}
