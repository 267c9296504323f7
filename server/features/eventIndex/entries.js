import { KEYS } from '../../../rules/door/counts.js';
import { statusOf } from '../../../rules/door/fold.js';
import { createSearchIndex } from '../../../rules/search.js';
import { stateOf, versionOf } from '../door/records.js';
import { searchKeyOf } from '../door/rows.js';
import { createTallier } from './tally.js';

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/**
 * An event in memory: for each ticket an entry with what filters ask about, its
 * search key, and its share of the totals. A change costs as much as one ticket.
 */
export function createEntries({ shown }) {
  const tallier = createTallier(shown.questions);
  const words = createSearchIndex();
  const entries = [];
  const places = new Map();
  const inIdOrder = [];
  let isSorted = true;
  // A tally is kept as `[number of a key, amount, ...]`, a tenth of its size.
  const keyNumbers = new Map();
  const sums = [];

  function packed(tally) {
    const share = [];
    for (const key of Object.keys(tally)) {
      if (!keyNumbers.has(key)) keyNumbers.set(key, sums.push(0) - 1);
      share.push(keyNumbers.get(key), tally[key]);
    }
    return share.slice();
  }

  function addShare(share, sign) {
    for (let at = 0; at < share.length; at += 2) {
      sums[share[at]] += sign * share[at + 1];
    }
  }

  const get = id => entries[places.get(id)];

  function entryFor(id) {
    if (!places.has(id)) {
      const entry = { id, share: [] };
      isSorted &&= !(inIdOrder.at(-1)?.id > id);
      places.set(id, entries.push(entry) - 1);
      inIdOrder.push(entry);
    }
    return get(id);
  }

  return {
    entries,
    get,
    /** For each door question `{ id, label, all() }`: see tally.js. */
    questions: tallier.questions,
    totals: () =>
      Object.fromEntries(
        Array.from(keyNumbers, ([key, at]) => [key, sums[at]]),
      ),
    /** Whether the ticket's own fields are newer than its entry. */
    isOutdated: ticket => get(ticket.id)?.ticketVersion !== ticket.version,

    put(record, setup, buyer) {
      const { ticket } = record;
      const entry = entryFor(ticket.id);
      if (entry.ticketVersion !== ticket.version) {
        words.set(places.get(ticket.id), searchKeyOf(ticket, setup, buyer));
      }
      const state = stateOf(setup.rules, record);
      addShare(entry.share, -1);
      entry.share = packed(tallier.tallyOf(setup.rules, record, state));
      addShare(entry.share, 1);
      entry.ticketVersion = ticket.version;
      entry.version = versionOf(record);
      entry.registrationId = ticket.registrationId;
      entry.levelId = setup.rules.levelsById.get(ticket.levelId)?.id;
      entry.status = statusOf(state);
      entry.paymentStatus = ticket.paymentStatus;
    },

    /** Gives a test of entries, for a name in `KEYS` of rules/door/counts.js. */
    has(name, ...ids) {
      const wanted = keyNumbers.get(KEYS[name](...ids));
      return ({ share }) =>
        share.some((value, at) => value === wanted && at % 2 === 0);
    },

    /** The entries that `accepts`: best first, or with no text in order of issue. */
    search(text, { accepts = () => true } = {}) {
      if (!text) {
        if (!isSorted) inIdOrder.sort(byId);
        isSorted = true;
        return { entries: inIdOrder.filter(accepts), isSimilar: false };
      }
      const { places: found, isSimilar } = words.search(text, {
        limit: Infinity,
        accepts: place => accepts(entries[place]),
      });
      return { entries: found.map(place => entries[place]), isSimilar };
    },
  };
}
