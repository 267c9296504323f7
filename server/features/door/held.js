// What someone sends after their removal from the staff is held apart. It
// reaches no row and no count until the organizer adopts it.
import { sql } from 'kysely';
import { withoutPerson } from '../../../rules/door/walkUp.js';
import {
  insertNew,
  isAnyOf,
  updateMany,
} from '../../platform/database/dialect.js';
import { findRow, keyedBy, pluck } from '../../platform/database/rows.js';
import { openBatch } from './batch.js';
import { actionsById } from './queries.js';
import { TooHeavy } from './records.js';
import { loadSetup } from './setup.js';

const PER_COMMIT = 500;
const DISCARDS_PER_COMMIT = 2000;

const heldOf = (query, eventId, byUserId) =>
  query.where(is => is.and({ eventId, byUserId }));

const oldestHeld = (db, eventId, byUserId, limit) =>
  heldOf(db.selectFrom('heldActions'), eventId, byUserId)
    .orderBy('at')
    .orderBy('id')
    .limit(limit);

const dropHeld = (trx, eventId, byUserId, held) =>
  heldOf(trx.deleteFrom('heldActions'), eventId, byUserId)
    .where(isAnyOf(trx, 'id', pluck(held, 'id')))
    .execute();

const stopOf = (query, eventId, userId) =>
  query.where(is => is.and({ eventId, userId }));

export const isStopped = (db, eventId, userId) =>
  stopOf(db.selectFrom('stoppedSenders'), eventId, userId)
    .select('userId')
    .executeTakeFirst();

/** Holds the done actions. Gives `enter(action)`, which answers as a batch's. */
export async function holdActions({ trx, eventId }, sender, sent) {
  const { user, deviceId, receivedAt } = sender;
  if (await isStopped(trx, eventId, user.id)) {
    return () => ({ refusal: 'staff_removed' });
  }
  const stored = keyedBy(
    'id',
    await actionsById(trx, eventId, pluck(sent, 'id')),
  );
  const rows = sent
    .filter(({ id, live }) => !live && !stored.has(id))
    .map(action => ({
      eventId,
      byUserId: user.id,
      id: action.id,
      at: action.at,
      deviceId,
      receivedAt,
      email: action.email || null,
      action,
    }));
  await insertNew(trx, 'heldActions', rows);
  return ({ id, live }) => {
    if (stored.has(id)) return { action: stored.get(id) };
    return live
      ? { refusal: 'staff_removed' }
      : { action: { flag: 'staff_removed' } };
  };
}

const formerRole = (db, eventId, userId) =>
  db
    .selectFrom('staffRoles')
    .select('role')
    .where(is => is.and({ eventId, userId }))
    .executeTakeFirst();

async function adoptSome(services, commit, user, limit) {
  const { trx, eventId } = commit;
  const held = await oldestHeld(trx, eventId, user.id, limit)
    .selectAll()
    .execute();
  const setup = await loadSetup(trx, eventId);
  const batch = await openBatch(services, commit, setup, pluck(held, 'action'));
  const { role = 'staff' } = (await formerRole(trx, eventId, user.id)) ?? {};
  const kept = held
    .map(({ action, deviceId, receivedAt }) =>
      batch.enter(action, { user, deviceId, receivedAt }, role),
    )
    .filter(({ refusal }) => !refusal);
  await batch.store();
  await dropHeld(trx, eventId, user.id, held);
  return { adopted: kept.length, more: held.length === limit };
}

/** Lets a removed person's actions count, as if sent now in their old role. */
export async function adoptActions(services, eventId, byUserId) {
  const user = await findRow(services.db, 'users', byUserId);
  const adopt = limit =>
    services.writer
      .alone(eventId, commit => adoptSome(services, commit, user, limit))
      .catch(error => {
        if (!(error instanceof TooHeavy)) throw error;
        return adopt(Math.ceil(limit / 4));
      });
  let total = 0;
  let more = Boolean(user);
  while (more) {
    const some = await adopt(PER_COMMIT);
    total += some.adopted;
    more = some.more;
  }
  return total;
}

/** Call for someone who is on the staff again: a later removal starts afresh. */
export async function liftStop(db, eventId, userId) {
  if (!(await isStopped(db, eventId, userId))) return;
  await stopOf(db.deleteFrom('stoppedSenders'), eventId, userId).execute();
}

/** Drops a removed person's actions, and refuses those that they send later. */
export async function discardActions({ db, writer }, eventId, userId) {
  await db
    .insertInto('stoppedSenders')
    .values({ eventId, userId })
    .onConflict(taken => taken.doNothing())
    .execute();
  async function discardSome({ trx }) {
    const held = await oldestHeld(trx, eventId, userId, DISCARDS_PER_COMMIT)
      .select('id')
      .execute();
    await dropHeld(trx, eventId, userId, held);
    return held.length;
  }
  let total = 0;
  let count;
  do {
    count = await writer.alone(eventId, discardSome);
    total += count;
  } while (count > 0);
  return total;
}

/** Who has actions that wait to be adopted, and how many. */
export const listHeld = (db, eventId) =>
  db
    .selectFrom(
      db
        .selectFrom('heldActions')
        .select(['byUserId', sql`count(*)`.as('actions')])
        .where('eventId', '=', eventId)
        .groupBy('byUserId')
        .as('held'),
    )
    .innerJoin('users', 'users.id', 'held.byUserId')
    .select(['byUserId', 'users.displayName as byName', 'actions'])
    .orderBy('byUserId')
    .execute();

/** Takes a person out of the held walk-ups that name their address. */
export async function eraseHeldWalkUps(db, email) {
  const held = await db
    .selectFrom('heldActions')
    .select(['eventId', 'byUserId', 'id', 'action'])
    .where('email', '=', email)
    .execute();
  await updateMany(
    db,
    'heldActions',
    held.map(row => ({
      ...row,
      email: null,
      action: withoutPerson(row.action),
    })),
    ['eventId', 'byUserId', 'id'],
  );
}
