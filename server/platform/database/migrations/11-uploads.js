import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'uploads', {
    url: 'text key',
    ownerId: 'text users',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'uploads', 'ownerId').execute();

  // The sweep asks of each upload whether anything shows it.
  await createIndex(db, 'events', 'coverUrl').execute();
  await createIndex(db, 'users', 'photoUrl').execute();
}
