import { KEYS, add } from '../../../rules/door/counts.js';
import { statusOf } from '../../../rules/door/fold.js';
import { createSearchIndex } from '../../../rules/search.js';
import { stateOf, versionOf } from '../door/records.js';
import { searchKeyOf } from '../door/rows.js';
import { answerRows, fullTallyOf } from './tally.js';

const byId = (a, b) => (a.id < b.id ? -1 : 1);
const NO_ANSWERS = [];

function hasKey({ share }, isWanted) {
  for (let at = 0; at < share.length; at += 2) {
    if (isWanted(share[at])) return true;
  }
  return false;
}

/**
 * An event in memory: for each ticket an entry with what filters ask about, its
 * search key, and its share of the totals. A change costs as much as one ticket.
 */
export function createEntries({ shown }) {
  const questions = shown.questions.map(answerRows);
  const words = createSearchIndex();
  const entries = [];
  const places = new Map();
  const inIdOrder = [];
  let isSorted = true;
  // A tally is kept as `[number of a key, amount, ...]`, a tenth of its size.
  const keyNumbers = new Map();
  const sums = [];

  function numberOf(key) {
    if (!keyNumbers.has(key)) keyNumbers.set(key, sums.push(0) - 1);
    return keyNumbers.get(key);
  }

  // The first numbers are the items', which are also summed for each answer.
  const itemKeys = shown.promoItems.flatMap(({ id }) => [
    KEYS.given(id),
    KEYS.owed(id),
  ]);
  itemKeys.forEach(numberOf);
  const isItem = number => number < itemKeys.length;

  function packed(tally) {
    const share = [];
    for (const key of Object.keys(tally)) share.push(numberOf(key), tally[key]);
    return share.slice();
  }

  function addShare({ share, answers }, sign) {
    for (let at = 0; at < share.length; at += 2) {
      const [number, amount] = [share[at], sign * share[at + 1]];
      sums[number] += amount;
      if (isItem(number)) {
        for (const row of answers) add(row.sums, number, amount);
      }
    }
  }

  const get = id => entries[places.get(id)];

  function entryFor(id) {
    if (!places.has(id)) {
      const entry = { id, share: [], answers: NO_ANSWERS };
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
    questions,
    /** How many of an item were `given`, or are `owed`, under one of those rows. */
    countUnder: (row, name, itemId) =>
      row.sums[keyNumbers.get(KEYS[name](itemId))] ?? 0,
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
      addShare(entry, -1);
      entry.share = packed(fullTallyOf(setup.rules, record, state));
      entry.answers = hasKey(entry, isItem)
        ? questions.map(it => it.of(ticket))
        : NO_ANSWERS;
      addShare(entry, 1);
      entry.ticketVersion = ticket.version;
      entry.version = versionOf(record);
      entry.registrationId = ticket.registrationId;
      entry.levelId = setup.rules.levelsById.get(ticket.levelId)?.id;
      entry.status = statusOf(state);
      entry.paymentStatus = ticket.paymentStatus;
    },

    /** Gives a test of entries, for some `KEYS` of rules/door/counts.js. */
    hasAny(keys) {
      const wanted = new Set(keys);
      const byNumber = Array.from(keyNumbers.keys(), key => wanted.has(key));
      const isWanted = number => byNumber[number];
      return entry => hasKey(entry, isWanted);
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
