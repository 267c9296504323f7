import { createIndex, createTable } from '../columns.js';
import { storedByKey } from '../dialect.js';

export async function up(db) {
  await createTable(db, 'registrations', {
    id: 'text key',
    eventId: 'text events',
    buyerId: 'text? users',
    levelId: 'text',
    quantity: 'integer',
    paymentStatus: 'text',
    status: 'text',
    createdAt: 'text',
  })
    .modifyEnd(storedByKey(db))
    .execute();
  await createIndex(db, 'registrations', 'buyerId', 'eventId').execute();

  // Every check-in rewrites a ticket, so each index here slows the door.
  await createTable(db, 'tickets', {
    id: 'text key',
    registrationId: 'text registrations',
    eventId: 'text events',
    levelId: 'text',
    holderUserId: 'text?',
    holderName: 'text',
    holderEmail: 'text',
    code: 'text',
    codeHash: 'text',
    formerCodeHashes: 'json',
    answers: 'json',
    status: 'text',
    checkedInAt: 'text?',
    checkedInBy: 'text?',
    searchKey: 'text',
    version: 'integer',
  }).execute();
  await createIndex(db, 'tickets', 'eventId', 'version').execute();
  await createIndex(db, 'tickets', 'registrationId').execute();
  // Without it, each page of the attendee list sorts the whole event.
  await createIndex(db, 'tickets', 'eventId', 'id').execute();
  await createIndex(db, 'tickets', 'holderEmail').execute();

  // Every code that a ticket has or had.
  await createTable(db, 'ticketCodes', {
    codeHash: 'text key',
    ticketId: 'text',
  })
    .modifyEnd(storedByKey(db))
    .execute();

  await createTable(db, 'ticketCounters', {
    eventId: 'text key',
    version: 'integer',
    total: 'integer',
  })
    .modifyEnd(storedByKey(db))
    .execute();

  await createTable(db, 'ticketCommits', {
    eventId: 'text',
    version: 'integer',
    token: 'text',
  })
    .addPrimaryKeyConstraint('ticketCommits_key', ['eventId', 'version'])
    .modifyEnd(storedByKey(db))
    .execute();

  await createTable(db, 'transfers', {
    id: 'text key',
    ticketId: 'text tickets',
    fromUserId: 'text users',
    toEmail: 'text',
    status: 'text',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'transfers', 'ticketId').execute();
  await createIndex(db, 'transfers', 'toEmail').execute();
}
