// Gives stored addresses their one spelling. Accounts that differed only in
// spelling were proven by the same mailbox, and become one.
import { sql } from 'kysely';
import { normalAddress } from '../../../../rules/addresses.js';

const ADDRESSES_PER_READ = 5000;

// Table, the column that names a user, and the columns unique together with it.
const USER_REFERENCES = [
  ['sessions', 'userId'],
  ['passwords', 'userId', []],
  ['providerLinks', 'userId'],
  ['uploads', 'ownerId'],
  ['events', 'organizerId'],
  ['favorites', 'userId', ['eventId']],
  ['staffRoles', 'userId'],
  ['registrations', 'buyerId'],
  ['tickets', 'holderUserId'],
  ['transfers', 'fromUserId'],
  ['doorActions', 'byUserId'],
  ['heldActions', 'byUserId', ['eventId', 'id']],
  ['doorDevices', 'userId', ['eventId', 'deviceId']],
  ['groups', 'guestId'],
  ['groupMembers', 'userId', ['groupId']],
  ['messages', 'senderId'],
  ['notifications', 'userId', ['sourceId']],
  ['notifications', 'namedUserId'],
];

async function* respellings(db, table, column) {
  let rows = [];
  do {
    rows = await db
      .selectFrom(table)
      .select(`${column} as old`)
      .distinct()
      .where(column, '>', rows.at(-1)?.old ?? '')
      .orderBy(column)
      .limit(ADDRESSES_PER_READ)
      .execute();
    yield* rows
      .map(({ old }) => ({ old, address: normalAddress(old) }))
      .filter(({ old, address }) => old !== address);
  } while (rows.length === ADDRESSES_PER_READ);
}

const replace = (db, table, column, from, to) =>
  db
    .updateTable(table)
    .set({ [column]: to })
    .where(column, '=', from)
    .execute();

/** Where both wrote to one organizer, the twin's thread follows the other. */
async function joinThreads(db, twinId, keptId) {
  const pairs = await db
    .selectFrom('groups as twin')
    .innerJoin('groups as kept', 'kept.eventId', 'twin.eventId')
    .select(['twin.id', 'twin.lastSeq', 'kept.id as keptId'])
    .select('kept.lastSeq as offset')
    .where('twin.guestId', '=', twinId)
    .where('kept.guestId', '=', keptId)
    .execute();
  for (const { id, lastSeq, keptId: groupId, offset } of pairs) {
    await db
      .updateTable('messages')
      .set(is => ({ groupId, seq: is('seq', '+', offset) }))
      .where('groupId', '=', id)
      .execute();
    await db
      .updateTable('groups')
      .set({ lastSeq: offset + lastSeq })
      .where('id', '=', groupId)
      .execute();
    await db.deleteFrom('groupMembers').where('groupId', '=', id).execute();
    await db.deleteFrom('groups').where('id', '=', id).execute();
  }
}

async function merge(db, twin, kept) {
  await joinThreads(db, twin.id, kept.id);
  for (const [table, column, unique] of USER_REFERENCES) {
    if (unique) {
      const same = unique.map(
        key => sql`and other.${sql.id(key)} = ${sql.id(table, key)}`,
      );
      await sql`delete from ${sql.id(table)} where ${sql.id(column)} = ${twin.id}
        and exists (select 1 from ${sql.id(table)} as other
          where other.${sql.id(column)} = ${kept.id} ${sql.join(same, sql` `)})`.execute(
        db,
      );
    }
    await replace(db, table, column, twin.id, kept.id);
  }
  await db.deleteFrom('users').where('id', '=', twin.id).execute();
  await db
    .updateTable('users')
    .set({
      displayName: kept.displayName || twin.displayName,
      photoUrl: kept.photoUrl ?? twin.photoUrl,
      isOrganizer: kept.isOrganizer || twin.isOrganizer,
    })
    .where('id', '=', kept.id)
    .execute();
}

async function respellUser(db, { old, address }) {
  // The account that was used last keeps its id, under which its phones store.
  const [kept, twin] = await db
    .selectFrom('users')
    .selectAll()
    .where('email', 'in', [old, address])
    .orderBy(sql`"deletionRequestedAt" is not null`)
    .orderBy(
      sql`(select coalesce(max("usedAt"), '') from sessions where "userId" = users.id)`,
      'desc',
    )
    .execute();
  if (twin) await merge(db, twin, kept);
  await replace(db, 'users', 'email', kept.email, address);
}

// One role to an event and address: of two, the one that grants more stays.
const ROLE_RANK = ['active', 'invited', 'removed'];

async function respellRoles(db, { old, address }) {
  const roles = await db
    .selectFrom('staffRoles')
    .selectAll()
    .where('email', 'in', [old, address])
    .execute();
  roles.sort(
    (a, b) => ROLE_RANK.indexOf(a.status) - ROLE_RANK.indexOf(b.status),
  );
  for (const role of roles) {
    if (roles.find(({ eventId }) => eventId === role.eventId) !== role)
      await db.deleteFrom('staffRoles').where('id', '=', role.id).execute();
  }
  await replace(db, 'staffRoles', 'email', old, address);
}

export async function up(db) {
  for await (const change of respellings(db, 'users', 'email'))
    await respellUser(db, change);
  for await (const change of respellings(db, 'staffRoles', 'email'))
    await respellRoles(db, change);
  for (const [table, column] of [
    ['tickets', 'holderEmail'],
    ['transfers', 'toEmail'],
    ['queuedMails', 'to'],
  ]) {
    for await (const { old, address } of respellings(db, table, column))
      await replace(db, table, column, old, address);
  }
}
