import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { isAnyOf } from '../../../platform/database/dialect.js';
import { knownMarks, markOf, readHead } from '../marks.js';
import { createTally } from './tally.js';

/** More than one commit of the door writes, so that a reader catches up. */
export const SLICE_TICKETS = 1200;
const MAX_KEPT_EVENTS = 50;
const KEEP_MS = 30 * 60_000;

const ticketsAfter = (db, eventId, version) =>
  db
    .selectFrom('tickets')
    .select(['id', 'version', 'levelId', 'status', 'checkedInAt', 'answers'])
    .where('eventId', '=', eventId)
    .where('version', '>', version)
    .orderBy('version')
    .limit(SLICE_TICKETS)
    .execute();

async function handoutsOf(db, tickets) {
  const byTicket = new Map(tickets.map(({ id }) => [id, []]));
  const handouts = await db
    .selectFrom('doorActions')
    .select(['id', 'ticketId', 'kind', 'at', 'promoItemId', 'count', 'void'])
    .where(isAnyOf(db, 'ticketId', [...byTicket.keys()]))
    .where('kind', '=', 'handout')
    .where('undone', '=', false)
    .execute();
  for (const handout of handouts) byTicket.get(handout.ticketId).push(handout);
  return byTicket;
}

async function catchUp(db, eventId, kept, rules) {
  const signature = JSON.stringify([[...rules.limits], rules.questions]);
  // A database restored from a backup lacks commits that were counted here.
  const stands =
    kept.signature === signature &&
    (await knownMarks(db, eventId, [kept.mark])).has(kept.mark);
  if (!stands) {
    Object.assign(kept, { signature, tally: createTally(rules), version: 0 });
  }
  let tickets;
  do {
    // Between slices, the doors have their turn.
    if (tickets) await nextTurn();
    tickets = await ticketsAfter(db, eventId, kept.version);
    const handouts = await handoutsOf(db, tickets);
    kept.mark = markOf(await readHead(db, eventId));
    for (const ticket of tickets) {
      kept.tally.put(ticket, handouts.get(ticket.id));
      kept.version = ticket.version;
    }
  } while (tickets.length === SLICE_TICKETS);
  return kept.tally;
}

/**
 * Gives `tallyOf(eventId, { limits, questions })`: the event's tally, with every
 * write that was answered before the call. Like a phone, it follows the
 * tickets' versions, so it is right in each of several server processes.
 */
export function createTallies(db) {
  const events = new LRUCache({
    max: MAX_KEPT_EVENTS,
    ttl: KEEP_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: () => ({ turn: Promise.resolve() }),
  });
  return (eventId, rules) => {
    const kept = events.memo(eventId);
    const next = () => catchUp(db, eventId, kept, rules);
    kept.turn = kept.turn.then(next, next);
    return kept.turn;
  };
}
