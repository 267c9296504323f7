import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  await createTable(db, 'notifications', {
    id: 'text key',
    userId: 'text users',
    kind: 'text',
    targetId: 'text',
    title: 'text',
    body: 'text',
    read: 'boolean',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'notifications', 'userId', 'createdAt', 'id').execute();
}
