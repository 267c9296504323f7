// A record is a ticket with its actions: `{ ticket, actions }`. For a code that
// is no ticket of this event, `ticket` is null and `stray` says why.
import { foldTicket } from '../../../rules/door/fold.js';
import { pluck } from '../../platform/database/rows.js';
import { actionsOfTickets } from './queries.js';

/** Reading this many actions holds the thread for about 25 ms. */
export const ACTIONS_PER_READ = 5000;
export const NO_LIMIT = 2 ** 31 - 1;

/** Thrown by work that would hold the thread too long. Ask for less. */
export class TooHeavy extends Error {}

/** Gives the rows of `read(limit + 1)`, unless they are more than `limit`. */
export async function within(limit, read) {
  const rows = await read(limit + 1);
  if (rows.length > limit) throw Object.assign(new TooHeavy(), { rows });
  return rows;
}

export async function recordsOf(db, tickets, limit = NO_LIMIT) {
  if (tickets.length === 0) return [];
  const records = new Map(
    tickets.map(ticket => [ticket.id, { ticket, actions: [], state: null }]),
  );
  const ids = pluck(tickets, 'id');
  const actions = await within(limit, most => actionsOfTickets(db, ids, most));
  for (const action of actions) {
    records.get(action.ticketId).actions.push(action);
  }
  return [...records.values()];
}

/** The records of as many of the first tickets as one read may hold. */
export async function leadingRecordsOf(db, tickets) {
  try {
    const limit = tickets.length > 1 ? ACTIONS_PER_READ : NO_LIMIT;
    return await recordsOf(db, tickets, limit);
  } catch (error) {
    if (!(error instanceof TooHeavy)) throw error;
    const fitted = new Set(pluck(error.rows, 'ticketId')).size;
    return leadingRecordsOf(db, tickets.slice(0, Math.ceil(fitted / 2)));
  }
}

/** The record's fold. Whoever changes the record sets its `state` to null. */
export function stateOf(rules, record) {
  record.state ??= foldTicket(rules, record.ticket, record.actions);
  return record.state;
}

export const sceneOf = (rules, record) => ({
  rules,
  ticket: record.ticket,
  stray: record.stray,
  state: stateOf(rules, record),
});

/** A row's version: its ticket's, or its newest action's. */
export const versionOf = ({ ticket, actions }) =>
  actions.reduce((most, it) => Math.max(most, it.version), ticket.version);
