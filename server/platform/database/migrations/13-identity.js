import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'passwords', {
    userId: 'text key',
    hash: 'text',
  }).execute();

  // `subject` is the provider's own id for the person.
  await createTable(db, 'providerLinks', {
    provider: 'text',
    subject: 'text',
    userId: 'text users',
  })
    .addPrimaryKeyConstraint('providerLinks_key', ['provider', 'subject'])
    .execute();
  await createIndex(db, 'providerLinks', 'userId').execute();

  // Erasing an account finds its traces, and unfinished erasures, by these.
  await createIndex(db, 'transfers', 'fromUserId').execute();
  await createIndex(db, 'users', 'deletionRequestedAt')
    .where(sql.ref('deletionRequestedAt'), 'is not', null)
    .where(sql.ref('email'), 'is not', null)
    .execute();
}
