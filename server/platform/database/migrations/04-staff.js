import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // A role outlives its removal, so that its phone can still send its outbox.
  await createTable(db, 'staffRoles', {
    id: 'text key',
    eventId: 'text events',
    userId: 'text? users',
    email: 'text',
    status: 'text',
  }).execute();
  await createIndex(db, 'staffRoles', 'eventId', 'email').unique().execute();
  await createIndex(db, 'staffRoles', 'userId', 'eventId').execute();
  await createIndex(db, 'staffRoles', 'email').execute();
}
