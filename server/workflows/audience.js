import { setImmediate as nextTurn } from 'node:timers/promises';
import { ownersOf } from '../features/tickets/owners.js';

export const TICKETS_PER_SLICE = 100;

/**
 * The `users` who have a standing ticket among the next few past the version
 * `doneUpTo`. A ticket that changes moves to the end, so none is missed, and a
 * user can come up twice. Gives the new `doneUpTo`, and `hasMore`.
 */
export async function nextSlice(db, { eventId, levelId, doneUpTo }) {
  // Read first: every version up to this one is committed by now.
  const counter = await db
    .selectFrom('ticketCounters')
    .select('version')
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  const tickets = await db
    .selectFrom('tickets')
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .select(['version', 'holderEmail', 'formerCodeHashes', 'buyerId'])
    .select(['tickets.status', 'tickets.levelId'])
    .where('tickets.eventId', '=', eventId)
    .where('version', '>', doneUpTo)
    .orderBy('version')
    .limit(TICKETS_PER_SLICE)
    .execute();
  const addressed = tickets
    .filter(ticket => ticket.status !== 'cancelled')
    .filter(ticket => !levelId || ticket.levelId === levelId);
  const hasMore = tickets.length === TICKETS_PER_SLICE;
  return {
    users: await ownersOf(db, addressed),
    doneUpTo: hasMore ? tickets.at(-1).version : (counter?.version ?? 0),
    hasMore,
  };
}

/** How many people a fan-out to this event, or to one level, would reach. */
export async function countAudience(db, { eventId, levelId }) {
  const userIds = new Set();
  let slice = { doneUpTo: 0, hasMore: true };
  while (slice.hasMore) {
    await nextTurn();
    slice = await nextSlice(db, { eventId, levelId, doneUpTo: slice.doneUpTo });
    slice.users.forEach(user => userIds.add(user.id));
  }
  return userIds.size;
}
