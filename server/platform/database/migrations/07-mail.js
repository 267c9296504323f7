import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // A row holds personal data, and lives only until its mail is sent.
  await createTable(db, 'queuedMails', {
    id: 'text key',
    to: 'text',
    aboutId: 'text?',
    subject: 'text',
    text: 'text',
    qr: 'text?',
    attempts: 'integer',
    dueAt: 'text',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'queuedMails', 'dueAt').execute();
  await createIndex(db, 'queuedMails', 'aboutId').execute();
}
