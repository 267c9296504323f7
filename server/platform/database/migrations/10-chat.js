import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // An event's group has the event's id. A direct thread has a `guestId`: the
  // user who writes to the organizer.
  await createTable(db, 'groups', {
    id: 'text key',
    eventId: 'text events',
    guestId: 'text? users',
    lastSeq: 'integer',
    activeAt: 'text',
  }).execute();
  await createIndex(db, 'groups', 'guestId', 'eventId').unique().execute();

  // The row outlives leaving, so that coming back does not lift a mute.
  await createTable(db, 'groupMembers', {
    groupId: 'text groups',
    userId: 'text users',
    isIn: 'boolean',
    muted: 'boolean',
    readSeq: 'integer',
  })
    .addPrimaryKeyConstraint('groupMembers_key', ['groupId', 'userId'])
    .execute();
  await createIndex(db, 'groupMembers', 'userId').execute();
  await createIndex(db, 'groupMembers', 'groupId', 'muted', 'userId').execute();

  // `seq` counts from 1 in each group, with no gaps. An erased message keeps
  // its place, with no sender and an empty body.
  await createTable(db, 'messages', {
    id: 'text key',
    groupId: 'text groups',
    seq: 'integer',
    senderId: 'text? users',
    body: 'text',
    createdAt: 'text',
  }).execute();
  await createIndex(db, 'messages', 'groupId', 'seq').unique().execute();
  await createIndex(db, 'messages', 'senderId', 'createdAt').execute();
}
