// In SQL, a filter that few tickets pass reads every ticket with its order and
// its handouts, and an index on any of them would slow each check-in. A roster
// holds just what the filters ask about, in memory.
import { limitsByLevel, stillOwed } from '../../../rules/fold.js';
import { keyMatches, searchWords } from '../../../rules/search.js';
import { ticketStatus } from '../../../rules/tickets.js';
import { pluck } from '../../platform/database/rows.js';
import { createDigests } from './digests.js';
import { itemsGivenOn, selectTickets } from './queries.js';

const byId = (a, b) => (a.id < b.id ? -1 : 1);

function passes(event, filters, state) {
  const status = ticketStatus({ event, ticket: state });
  const allows = (wanted, value) => !wanted || wanted === value;
  return (
    allows(filters.status, status) &&
    allows(filters.levelId, state.levelId) &&
    allows(filters.paymentStatus, state.paymentStatus) &&
    (!filters.notArrived || status === 'valid') &&
    (!filters.itemsOwed || (state.isOwed && status !== 'cancelled'))
  );
}

function createRoster({ limits }) {
  const entries = new Map();
  const listed = [];
  let isSorted = true;
  // Tickets in the same state hold the same object, which is judged once.
  const states = new Map();

  function stateOf({ levelId, status, paymentStatus }, given = {}) {
    const levelLimits = limits.get(levelId) ?? {};
    const isOwed = Object.keys(levelLimits).some(
      id => stillOwed({ given }, levelLimits, id) > 0,
    );
    const key = `${levelId} ${status} ${paymentStatus} ${isOwed}`;
    if (!states.has(key)) {
      states.set(key, { levelId, status, paymentStatus, isOwed });
    }
    return states.get(key);
  }

  return {
    put(tickets, givenOn) {
      // Sorted slices leave the sort of the whole list little to do.
      for (const ticket of tickets.toSorted(byId)) {
        const { id, searchKey } = ticket;
        const entry = {
          id,
          searchKey,
          state: stateOf(ticket, givenOn.get(id)),
        };
        if (entries.has(id)) {
          Object.assign(entries.get(id), entry);
        } else {
          isSorted &&= !(listed.at(-1)?.id > id);
          entries.set(id, entry);
          listed.push(entry);
        }
      }
    },
    /** The ids of the tickets that pass, in order of issue. */
    find(event, filters) {
      if (!isSorted) listed.sort(byId);
      isSorted = true;
      const words = searchWords(filters.query ?? '');
      for (const state of states.values()) {
        state.isWanted = passes(event, filters, state);
      }
      const ids = [];
      for (const { id, searchKey, state } of listed) {
        if (state.isWanted && keyMatches(searchKey, words)) ids.push(id);
      }
      return ids;
    },
  };
}

/** Gives `rosterOf(event)`: the present roster of an event `withParts`. */
export function createRosters(db) {
  const digestOf = createDigests(db, {
    tickets: selectTickets(db)
      .clearSelect()
      .select(['tickets.id', 'tickets.levelId', 'tickets.status'])
      .select(['version', 'searchKey', 'paymentStatus']),
    start: createRoster,
    absorb: async (roster, tickets) =>
      roster.put(tickets, await itemsGivenOn(db, pluck(tickets, 'id'))),
  });
  return event => digestOf(event.id, { limits: limitsByLevel(event) });
}
