import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';
import { insertMany, storedByKey, textType } from '../dialect.js';

const COLUMNS = {
  // `registrationId` is set on payments and walk-ups, which fold by order.
  doorActions: {
    version: 'integer',
    stationId: 'text',
    // See `scopeOf` in rules/door/fold.js.
    scope: 'text',
    variantId: 'text',
    stamp: 'text',
    registrationId: 'text',
    levelId: 'text',
    paid: 'boolean',
    // How many tickets of each level a payment was for.
    countByLevel: 'json',
  },
  doorDevices: { protocol: 'integer', stationId: 'text' },
  // The organizer's own mark, while a door's payment decides `paymentStatus`.
  registrations: { paymentMark: 'text' },
};
const HELD_PER_STEP = 5000;

async function addColumns(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, type] of Object.entries(columns)) {
      await db.schema
        .alterTable(table)
        .addColumn(name, type === 'text' ? textType(db) : type)
        .execute();
    }
  }
}

/** What removed staff sent waits apart, as it was sent, until it is adopted. */
async function holdRemovedStaffActions(db) {
  await createTable(db, 'heldActions', {
    eventId: 'text',
    byUserId: 'text',
    id: 'text',
    at: 'text',
    deviceId: 'text',
    receivedAt: 'text',
    email: 'text?',
    action: 'json',
  })
    .addPrimaryKeyConstraint('heldActions_key', ['eventId', 'byUserId', 'id'])
    .execute();
  await createIndex(
    db,
    'heldActions',
    'eventId',
    'byUserId',
    'at',
    'id',
  ).execute();
  await createIndex(db, 'heldActions', 'email')
    .where('email', 'is not', null)
    .execute();
  await createTable(db, 'stoppedSenders', { eventId: 'text', userId: 'text' })
    .addPrimaryKeyConstraint('stoppedSenders_key', ['eventId', 'userId'])
    .modifyEnd(storedByKey(db))
    .execute();

  const isHeld = ['void', '=', 'staff_removed'];
  const stored = await db
    .selectFrom('doorActions')
    .selectAll()
    .where(...isHeld)
    .execute();
  const held = stored.map(row => {
    const { eventId, byUserId, id, at, deviceId, receivedAt } = row;
    const { kind, codeHash, promoItemId, count, undoes } = row;
    const action = { id, kind, codeHash, at, promoItemId, count, undoes };
    return { eventId, byUserId, id, at, deviceId, receivedAt, action };
  });
  while (held.length > 0) {
    await insertMany(db, 'heldActions', held.splice(-HELD_PER_STEP));
  }
  await db
    .deleteFrom('doorActions')
    .where(...isHeld)
    .execute();
}

export async function up(db) {
  await addColumns(db);
  await holdRemovedStaffActions(db);
  for (const name of [
    'ticketId',
    'eventId_id',
    'eventId_byUserId_handled_undone',
    'eventId_undone_promoItemId_count',
  ]) {
    await db.schema.dropIndex(`doorActions_${name}`).execute();
  }

  // Each earlier action raised its ticket's version, so a phone's cursor
  // covers it already. Below zero, it is behind every cursor.
  await sql`update "doorActions" as action set version = numbered.version,
    scope = case kind when 'checkin' then 'main' when 'handout' then "promoItemId" end
    from (
      select id, "eventId", -row_number() over
        (partition by "eventId" order by "receivedAt" desc, id desc) as version
      from "doorActions"
    ) as numbered
    where action.id = numbered.id and action."eventId" = numbered."eventId"
  `.execute(db);
  await createIndex(db, 'doorActions', 'eventId', 'version').execute();
  await createIndex(db, 'doorActions', 'ticketId', 'scope')
    .where('ticketId', 'is not', null)
    .execute();
  await createIndex(db, 'doorActions', 'registrationId')
    .where('registrationId', 'is not', null)
    .execute();
  await db.schema
    .createIndex('doorActions_strays')
    .on('doorActions')
    .columns(['eventId', 'undone', 'promoItemId', 'variantId', 'stationId'])
    .column('count')
    .where(sql.ref('ticketId'), 'is', null)
    .execute();

  // Whether a ticket has entered now comes from its actions alone.
  await sql`update tickets set status = 'valid'
    where status = 'checked_in'`.execute(db);
  for (const column of ['checkedInAt', 'checkedInBy']) {
    await db.schema.alterTable('tickets').dropColumn(column).execute();
  }
  await sql`update "doorDevices" set protocol = 1`.execute(db);

  // How far the flags have been judged again since an edit of the event.
  await createTable(db, 'flagSweeps', {
    eventId: 'text key',
    doneUpTo: 'integer',
    lastVersion: 'integer',
  }).execute();
}
