import { createIndex, createTable } from '../columns.js';
import { insertMany } from '../dialect.js';

export async function up(db) {
  const waiting = await db.selectFrom('signInCodes').selectAll().execute();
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
  const unlinked = { askedBy: '', linkHash: '', isSent: false };
  await insertMany(
    db,
    'signInCodes',
    waiting.map((row, at) => ({
      id: `0 ${at}`,
      ...row,
      ...unlinked,
      codeExpiresAt: row.expiresAt,
    })),
  );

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
