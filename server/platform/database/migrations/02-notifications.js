import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';

const isSet = column => sql`${sql.ref(column)} is not null`;

export async function up(db) {
  // A user hears of one `sourceId` once. A null `body` is that of the fan-out
  // in `sourceId`. The text names `namedUserId`, and is erased with them.
  await createTable(db, 'notifications', {
    id: 'text key',
    userId: 'text users',
    kind: 'text',
    targetType: 'text',
    targetId: 'text',
    sourceId: 'text?',
    namedUserId: 'text?',
    title: 'text',
    body: 'text?',
    read: 'boolean',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'notifications', 'userId', 'createdAt', 'id').execute();
  await createIndex(db, 'notifications', 'sourceId', 'userId')
    .unique()
    .where(isSet('sourceId'))
    .execute();
  await createIndex(db, 'notifications', 'namedUserId')
    .where(isSet('namedUserId'))
    .execute();

  // Something to tell all of an event's holders. `doneUpTo` is a ticket
  // version. Only a reminder has a `startAt`: the one that it announces.
  await createTable(db, 'fanOuts', {
    id: 'text key',
    eventId: 'text',
    kind: 'text',
    levelId: 'text?',
    title: 'text?',
    body: 'text?',
    startAt: 'text?',
    recipients: 'integer?',
    doneUpTo: 'integer',
    isOpen: 'boolean',
  }).execute();
  await createIndex(db, 'fanOuts', 'eventId', 'startAt').unique().execute();
  await createIndex(db, 'fanOuts', 'isOpen').execute();
}
