// A backup brings back what was taken away since: sessions, staff rights, erased
// people. So who may do what is read from the present database, and put back.
import { disableAccount } from '../features/accounts/erase.js';
import { endSessions } from '../features/accounts/sessions.js';
import {
  insertMany,
  insertNew,
  isAnyOf,
  updateMany,
} from '../platform/database/dialect.js';
import { keyedBy, pluck } from '../platform/database/rows.js';
import { eraseAccount } from './deletion/erase.js';
import { eraseTickets } from './deletion/tickets.js';
import { banAccount, upcomingEventsOf, unpublishEvent } from './moderation.js';

const ROWS_PER_STEP = 2000;
const KEPT_TABLES = [
  ...['users', 'passwords', 'providerLinks', 'endedSessions'],
  ...['staffRoles', 'blockedBuyers', 'stoppedSenders'],
];

const idsOf = async query => pluck(await query.select('id').execute(), 'id');

/** What a restore must keep, as plain data. */
export async function readStanding(db) {
  const standing = {};
  for (const table of KEPT_TABLES)
    standing[table] = await db.selectFrom(table).selectAll().execute();
  return {
    ...standing,
    eventIds: await idsOf(db.selectFrom('events')),
    erasedTicketIds: await idsOf(
      db.selectFrom('tickets').where('erased', '=', true),
    ),
    erasedRows: await db
      .selectFrom('importedRows')
      .innerJoin('tickets', 'tickets.id', 'ticketId')
      .selectAll('importedRows')
      .where('erased', '=', true)
      .execute(),
    sessions: await db
      .selectFrom('sessions')
      .select(['id', 'usedAt'])
      .execute(),
    unsubscribed: await db
      .selectFrom('subscriptions')
      .selectAll()
      .where('isOn', '=', false)
      .execute(),
  };
}

async function inSlices(rows, work) {
  for (let at = 0; at < rows.length; at += ROWS_PER_STEP)
    await work(rows.slice(at, at + ROWS_PER_STEP));
}

/** Replaces a table's rows whose `column` holds one of `values` with `rows`. */
async function replaceRows(trx, table, column, values, rows) {
  await inSlices(values, some =>
    trx
      .deleteFrom(table)
      .where(isAnyOf(trx, column, some))
      .execute(),
  );
  await inSlices(rows, some => insertMany(trx, table, some));
}

// Their holders may have had no account yet, by which to find their mail.
async function dropMailOfHolders(db, ticketIds) {
  const mails = await db
    .selectFrom('tickets')
    .innerJoin('queuedMails', 'queuedMails.to', 'holderEmail')
    .select(['queuedMails.id', 'details', 'eventId'])
    .where(isAnyOf(db, 'tickets.id', ticketIds))
    .execute();
  const ofEvent = mails.filter(it => it.details?.eventId === it.eventId);
  await replaceRows(db, 'queuedMails', 'id', pluck(ofEvent, 'id'), []);
}

async function eraseAgain(services, { users, erasedTicketIds, erasedRows }) {
  const { db } = services;
  // A volunteer has no address, and a half-erased account still has one.
  const notErased = db
    .selectFrom('users')
    .where(is =>
      is('deletionRequestedAt', 'is', null).or('email', 'is not', null),
    );
  const revived = new Set(await idsOf(notErased));
  const erased = users.filter(
    user => user.deletionRequestedAt && revived.has(user.id),
  );
  for (const { id } of erased) {
    await disableAccount(services, id);
    await eraseAccount(services, id);
  }
  await inSlices(erasedTicketIds, async ids => {
    await dropMailOfHolders(db, ids);
    await eraseTickets(services, ids);
  });
  // The organizer will import the lost rows again.
  await inSlices(erasedRows, rows =>
    db
      .insertInto('importedRows')
      .values(rows)
      .onConflict(taken => taken.doNothing())
      .execute(),
  );
  return erased.length;
}

// Those who signed up since keep their ids, under which their phones' outboxes wait.
async function keepAccounts(trx, standing) {
  const live = standing.users.filter(user => !user.deletionRequestedAt);
  await inSlices(live, async some => {
    await insertNew(
      trx,
      'users',
      some.map(user => ({ ...user, photoUrl: null })),
    );
    await updateMany(
      trx,
      'users',
      some.map(({ id, trusted, bannedAt }) => ({ id, trusted, bannedAt })),
    );
  });
  const stored = new Set(
    await idsOf(
      trx.selectFrom('users').where('deletionRequestedAt', 'is', null),
    ),
  );
  const keptIds = new Set(pluck(live, 'id').filter(id => stored.has(id)));
  const ofKept = rows => rows.filter(row => keptIds.has(row.userId));
  const passwords = ofKept(standing.passwords);
  await replaceRows(
    trx,
    'passwords',
    'userId',
    pluck(passwords, 'userId'),
    passwords,
  );
  const links = ofKept(standing.providerLinks);
  await replaceRows(
    trx,
    'providerLinks',
    'subject',
    pluck(links, 'subject'),
    links,
  );
  return keptIds;
}

async function keepRights(trx, standing, userIds) {
  const restored = new Set(await idsOf(trx.selectFrom('events')));
  const eventIds = standing.eventIds.filter(id => restored.has(id));
  const fits = ({ eventId, userId }) =>
    restored.has(eventId) && (!userId || userIds.has(userId));
  for (const table of ['staffRoles', 'blockedBuyers', 'stoppedSenders'])
    await replaceRows(
      trx,
      table,
      'eventId',
      eventIds,
      standing[table].filter(fits),
    );
  for (const row of standing.unsubscribed) {
    await trx
      .insertInto('subscriptions')
      .values(row)
      .onConflict(taken =>
        taken.columns(['mailbox', 'eventId']).doUpdateSet({ isOn: false }),
      )
      .execute();
  }
}

async function endEverySession(trx, standing) {
  await endSessions(trx, 'restored');
  await trx.deleteFrom('signInCodes').execute();
  await trx.deleteFrom('joinCodes').execute();
  if (!standing) return;
  const open = standing.sessions.map(session => ({
    ...session,
    reason: 'restored',
  }));
  const ended = keyedBy('id', [...open, ...standing.endedSessions]);
  await replaceRows(
    trx,
    'endedSessions',
    'id',
    [...ended.keys()],
    [...ended.values()],
  );
}

/**
 * Makes a database that was just restored safe to serve. `standing` is null if
 * the former one could not be read. Safe to run again. Gives how many accounts
 * were erased once more.
 */
export async function mendRestored(services, standing) {
  const { db } = services;
  await db.transaction().execute(trx => endEverySession(trx, standing));
  if (!standing) return 0;
  // First, since an erased account's address may be a new account's now.
  const erased = await eraseAgain(services, standing);
  await db.transaction().execute(async trx => {
    await keepRights(trx, standing, await keepAccounts(trx, standing));
  });
  for (const { id } of standing.users.filter(user => user.bannedAt)) {
    // The backup holds the mail that the ban dropped.
    await banAccount(services, id);
    for (const event of await upcomingEventsOf(db, id))
      await unpublishEvent(services, event);
  }
  return erased;
}
