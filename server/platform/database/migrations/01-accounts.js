import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'jobs', { name: 'text key', dueAt: 'text' }).execute();

  await createTable(db, 'users', {
    id: 'text key',
    displayName: 'text',
    email: 'text?',
    photoUrl: 'text?',
    isOrganizer: 'boolean',
    locale: 'text',
    pushToken: 'text?',
    createdAt: 'text',
    deletionRequestedAt: 'text?',
  }).execute();
  await createIndex(db, 'users', 'email').unique().execute();

  // A session's id is the hash of its token.
  await createTable(db, 'sessions', {
    id: 'text key',
    userId: 'text users',
    createdAt: 'text',
    usedAt: 'text',
  }).execute();
  await createIndex(db, 'sessions', 'userId').execute();
  await createIndex(db, 'sessions', 'usedAt').execute();

  await createTable(db, 'signInCodes', {
    email: 'text key',
    codeHash: 'text',
    expiresAt: 'text',
  }).execute();

  // An attempt's id is the hash of a limit's name and an address.
  await createTable(db, 'attempts', {
    id: 'text key',
    made: 'integer',
    expiresAt: 'text',
  }).execute();
}
