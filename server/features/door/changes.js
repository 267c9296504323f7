// Tickets and actions take their versions from one counter of their event. A
// follower, such as a phone or the event index, is `{ position, readUpTo }`: it
// has seen all changes up to `position`. One that starts from nothing gets each
// ticket with all its actions, so it can skip the actions up to `readUpTo`,
// which were stored before it began.
import { keyedBy } from '../../platform/database/rows.js';
import {
  actionsBetween,
  outlinesBetween,
  ticketsBetween,
  ticketsById,
} from './queries.js';
import { ACTIONS_PER_READ, leadingRecordsOf } from './records.js';
import { loadSetup } from './setup.js';

const ticketIdOf = change =>
  'ticketId' in change ? change.ticketId : change.id;

// A read that finds too many actions is thrown away, so the next asks for less.
function likelyToFit(changes, records) {
  const actions = records.reduce((sum, it) => sum + it.actions.length, 0);
  if (actions === 0) return Infinity;
  return Math.ceil((0.8 * ACTIONS_PER_READ * changes.length) / actions);
}

/**
 * The next changes after `from`, up to the version `upTo`.
 * @param isWanted whether a changed action should bring its whole record. With
 *   none, no action does, and they are given apart as `actions`.
 * @returns `{ records, actions, next, more }`, where `next` is the next `from`
 */
export async function readChanges(db, eventId, from, upTo, isWanted) {
  const { position } = from;
  const readUpTo = position === 0 ? upTo : (from.readUpTo ?? 0);
  const setup = await loadSetup(db, eventId);
  const perRead = Math.min(setup.perRead, from.likelyToFit ?? Infinity);
  const most = perRead + 1;
  const changedTickets = await ticketsBetween(
    db,
    eventId,
    position,
    upTo,
    most,
  );
  const changedActions = await (isWanted ? outlinesBetween : actionsBetween)(
    db,
    eventId,
    Math.max(position, readUpTo),
    upTo,
    most,
  );
  const found = [...changedTickets, ...changedActions].sort(
    (a, b) => a.version - b.version,
  );
  let changes = found.slice(0, perRead);

  const bringsRecord = change =>
    !('ticketId' in change) || (change.ticketId && isWanted?.(change));
  const ids = [...new Set(changes.filter(bringsRecord).map(ticketIdOf))];
  const tickets = keyedBy('id', changedTickets);
  const missing = ids.filter(id => !tickets.has(id));
  for (const ticket of missing.length ? await ticketsById(db, missing) : []) {
    tickets.set(ticket.id, ticket);
  }
  const records = await leadingRecordsOf(
    db,
    ids.map(id => tickets.get(id)),
  );
  if (records.length < ids.length) {
    const isLeftOut = change =>
      bringsRecord(change) && ticketIdOf(change) === ids[records.length];
    changes = changes.slice(0, changes.findIndex(isLeftOut));
  }

  const more = changes.length < found.length;
  return {
    records,
    actions: isWanted ? [] : changes.filter(change => change.ticketId),
    next: {
      position: more ? changes.at(-1).version : upTo,
      readUpTo,
      likelyToFit: likelyToFit(changes, records),
    },
    more,
  };
}
