import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // Its codes last ten minutes, and have no link.
  await db.schema.dropTable('signInCodes').execute();
  // One row for each mail. `askedBy` is the hash of the network that asked, and
  // `expiresAt` is the link's end; the code ends sooner.
  await createTable(db, 'signInCodes', {
    id: 'text key',
    email: 'text',
    askedBy: 'text',
    codeHash: 'text',
    linkHash: 'text',
    isSent: 'boolean',
    codeExpiresAt: 'text',
    expiresAt: 'text',
  }).execute();
  await createIndex(db, 'signInCodes', 'email', 'id').execute();

  // Whether the user picked their language, or it follows their device.
  await db.schema
    .alterTable('users')
    .addColumn('localeChosen', 'boolean', it => it.notNull().defaultTo(false))
    .execute();
  // Either is possible for these, and English on a new device must not win.
  await db
    .updateTable('users')
    .set({ localeChosen: true })
    .where('locale', '!=', 'en')
    .execute();
}
