import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';
import { textType } from '../dialect.js';

export async function up(db) {
  const users = db.schema.alterTable('users');
  await users
    .addColumn('trusted', 'boolean', it => it.notNull().defaultTo(sql`false`))
    .execute();
  await users.addColumn('bannedAt', textType(db)).execute();

  // Lets a phone learn why its session ended. A row names no user.
  await createTable(db, 'endedSessions', {
    id: 'text key',
    reason: 'text',
    usedAt: 'text',
  }).execute();
  await createIndex(db, 'endedSessions', 'usedAt').execute();
}
