import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';
import { textType } from '../dialect.js';

export async function up(db) {
  // Made anew, since SQLite cannot let a column take null: someone who joined
  // by QR has no address.
  await db.schema.alterTable('staffRoles').renameTo('oldStaffRoles').execute();
  await createTable(db, 'staffRoles', {
    id: 'text',
    eventId: 'text events',
    userId: 'text? users',
    email: 'text?',
    status: 'text',
    stationId: 'text?',
    joinCodeId: 'text?',
    number: 'text?',
  })
    .addColumn('role', textType(db), it => it.notNull().defaultTo('staff'))
    .addPrimaryKeyConstraint('staffRoles_key', ['id'])
    .execute();
  await sql`insert into "staffRoles"
      (id, "eventId", "userId", email, status)
    select id, "eventId", "userId", email, status
    from "oldStaffRoles"`.execute(db);
  await db.schema.dropTable('oldStaffRoles').execute();
  await createIndex(db, 'staffRoles', 'eventId', 'email').unique().execute();
  await createIndex(db, 'staffRoles', 'userId', 'eventId').unique().execute();
  await createIndex(db, 'staffRoles', 'email').execute();

  await createTable(db, 'joinCodes', {
    id: 'text key',
    eventId: 'text events',
    code: 'text',
    stationId: 'text?',
    expiresAt: 'text',
  }).execute();
  await createIndex(db, 'joinCodes', 'code').unique().execute();
  await createIndex(db, 'joinCodes', 'eventId', 'expiresAt').execute();
}
