// One account's orders at one event: how many it has, and stopping it.
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { ticketsPerSlice } from '../events/sliceSize.js';
import { cancelAndTell } from './cancel.js';
import { selectTicketsWithoutAnswers } from './queries.js';

const selectBought = (db, eventId, buyerIds) =>
  selectTicketsWithoutAnswers(db)
    .where(isAnyOf(db, 'buyerId', buyerIds))
    // `|| ''` keeps the look-up off the index of all the event's orders.
    .where(sql`registrations."eventId" || ''`, '=', eventId)
    .where('registrations.status', '=', 'active')
    .where('tickets.status', '!=', 'cancelled');

/**
 * A Map from buyer to their standing tickets. Those that they passed on count
 * too: otherwise two accounts could take every place.
 */
export async function countBought(db, eventId, buyerIds) {
  const rows = await selectBought(db, eventId, buyerIds)
    .clearSelect()
    .select(({ fn }) => ['buyerId', fn.countAll().as('count')])
    .groupBy('buyerId')
    .execute();
  return new Map(rows.map(({ buyerId, count }) => [buyerId, count]));
}

export async function blockedAmong(db, eventId, userIds) {
  const rows = await db
    .selectFrom('blockedBuyers')
    .select('userId')
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'userId', userIds))
    .execute();
  return new Set(pluck(rows, 'userId'));
}

/** Cancels what is still this buyer's, in short commits. Gives how many. */
export async function cancelBought(services, { event, buyerId, by }) {
  const most = await ticketsPerSlice(services.db, event.id);
  async function cancelSome(commit) {
    const tickets = await selectBought(commit.trx, event.id, [buyerId])
      .where('transferred', '=', false)
      .limit(most)
      .execute();
    return cancelAndTell(services, commit, { event, tickets, by });
  }
  let total = 0;
  let count;
  do {
    count = await services.writer.alone(event.id, cancelSome);
    total += count;
  } while (count === most);
  return total;
}

/** In the event's turn, so that no order of theirs is taken after the answer. */
export const blockBuyer = ({ writer }, eventId, userId) =>
  writer.alone(eventId, async ({ trx }) => {
    // The list names whom it holds, so it takes only those who ordered here.
    const order = await trx
      .selectFrom('registrations')
      .select('id')
      .where('buyerId', '=', userId)
      .where('eventId', '=', eventId)
      .limit(1)
      .executeTakeFirst();
    if (!order) throw notFound('buyer');
    await trx
      .insertInto('blockedBuyers')
      .values({ eventId, userId, createdAt: new Date().toISOString() })
      .onConflict(taken => taken.doNothing())
      .execute();
  });

export const unblockBuyer = (db, eventId, userId) =>
  db
    .deleteFrom('blockedBuyers')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();

export const selectBlocked = (db, eventId) =>
  db
    .selectFrom('blockedBuyers')
    .innerJoin('users', 'users.id', 'blockedBuyers.userId')
    .select(['users.id', 'displayName', 'email'])
    .where('eventId', '=', eventId);
