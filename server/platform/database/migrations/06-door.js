import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';

export async function up(db) {
  // A handout action is the data model's PromoHandout. `flag` and `undone`
  // cache the fold. `ticketId` is null when the code is none of this event's.
  await createTable(db, 'doorActions', {
    id: 'text',
    eventId: 'text',
    ticketId: 'text?',
    kind: 'text',
    codeHash: 'text',
    at: 'text',
    promoItemId: 'text?',
    count: 'integer?',
    undoes: 'text?',
    byUserId: 'text',
    deviceId: 'text',
    receivedAt: 'text',
    void: 'text?',
    flag: 'text?',
    undone: 'boolean',
    handled: 'boolean',
  })
    .addPrimaryKeyConstraint('doorActions_key', ['id', 'eventId'])
    .execute();
  await createIndex(db, 'doorActions', 'eventId', 'id').execute();
  await createIndex(db, 'doorActions', 'ticketId')
    .where('ticketId', 'is not', null)
    .execute();
  await createIndex(db, 'doorActions', 'codeHash')
    .where(sql.ref('ticketId'), 'is', null)
    .execute();
  // The overview counts from these alone. An ordinary action is in none of them.
  await createIndex(db, 'doorActions', 'eventId', 'handled', 'at', 'id')
    .where(sql.ref('flag'), 'is not', null)
    .execute();
  await createIndex(
    db,
    'doorActions',
    'eventId',
    'byUserId',
    'handled',
    'undone',
  )
    .where(sql.ref('void'), '=', 'staff_removed')
    .execute();
  await createIndex(
    db,
    'doorActions',
    'eventId',
    'undone',
    'promoItemId',
    'count',
  )
    .where(sql.ref('ticketId'), 'is', null)
    .execute();

  await createTable(db, 'doorDevices', {
    eventId: 'text events',
    deviceId: 'text',
    userId: 'text users',
    listComplete: 'boolean',
    waiting: 'integer',
    lastContactAt: 'text',
  })
    .addPrimaryKeyConstraint('doorDevices_key', [
      'eventId',
      'deviceId',
      'userId',
    ])
    .execute();
}
