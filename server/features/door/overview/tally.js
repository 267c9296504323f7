import { foldActions, stillOwed } from '../../../../rules/fold.js';
import { searchKey } from '../../../../rules/search.js';
import { slotOf } from './arrivals.js';

/** Typed answers beyond this many for one question are counted together. */
export const MAX_TYPED_ANSWERS = 50;

function answerRows({ id, options }) {
  const newRow = (answer, isOther = false) => ({
    answer,
    isOther,
    given: {},
    owed: {},
  });
  const picked = new Map(options.map(option => [option, newRow(option)]));
  const typed = new Map();
  const other = newRow(null, true);
  const blank = newRow(null);
  return {
    all: () => [...picked.values(), ...typed.values(), other, blank],
    of(ticket) {
      const answer = ticket.answers[id];
      if (!answer) return blank;
      if (picked.has(answer)) return picked.get(answer);
      const key = searchKey(answer) || answer;
      if (!typed.has(key) && typed.size < MAX_TYPED_ANSWERS) {
        typed.set(key, newRow(answer));
      }
      return typed.get(key) ?? other;
    },
  };
}

function add(counts, key, amount) {
  counts[key] = (counts[key] ?? 0) + amount;
}

/**
 * An event's running totals. It keeps each ticket's share of them, so that a
 * change costs as much as one ticket, however large the event.
 * @param limits as `limitsByLevel` gives them
 * @param questions those that show at the door
 */
export function createTally({ limits, questions }) {
  const shares = new Map();
  // Most tickets have a share like many another's, and hold the same object.
  const knownShares = new Map();
  const answers = questions.map(answerRows);
  const totals = {
    tickets: {},
    checkedIn: {},
    arrivals: {},
    given: {},
    owed: {},
  };

  function shareOf(ticket, handouts) {
    const isAdmitted = ticket.status !== 'cancelled';
    const levelLimits = limits.get(ticket.levelId) ?? {};
    const state = foldActions(handouts, levelLimits);
    const given = {};
    for (const { promoItemId, count } of handouts) {
      add(given, promoItemId, count);
    }
    const owedIds = isAdmitted ? Object.keys(levelLimits) : [];
    const hasItems = owedIds.length + handouts.length > 0;
    return {
      levelId: isAdmitted ? ticket.levelId : null,
      slot: ticket.status === 'checked_in' ? slotOf(ticket.checkedInAt) : null,
      given: Object.entries(given),
      owed: owedIds.map(id => [id, stillOwed(state, levelLimits, id)]),
      rows: hasItems ? answers.map(rows => rows.of(ticket)) : [],
    };
  }

  function reuse(share) {
    const rows = share.rows.map(row => row.answer ?? row.isOther);
    const key = JSON.stringify({ ...share, rows });
    if (!knownShares.has(key)) knownShares.set(key, share);
    return knownShares.get(key);
  }

  function addShare({ levelId, slot, given, owed, rows }, sign) {
    if (levelId) add(totals.tickets, levelId, sign);
    if (slot !== null) {
      add(totals.checkedIn, levelId, sign);
      add(totals.arrivals, slot, sign);
    }
    for (const row of [totals, ...rows]) {
      for (const [id, amount] of given) add(row.given, id, sign * amount);
      for (const [id, amount] of owed) add(row.owed, id, sign * amount);
    }
  }

  return {
    /** By level `tickets` and `checkedIn`, by slot `arrivals`, by item the rest. */
    totals,
    /** For each question, its answers' `{ answer, isOther, given, owed }`. */
    byAnswer: () => answers.map(rows => rows.all()),
    /** `handouts` are the ticket's that are not undone. */
    put(ticket, handouts) {
      const share = reuse(shareOf(ticket, handouts));
      if (shares.has(ticket.id)) addShare(shares.get(ticket.id), -1);
      addShare(share, 1);
      shares.set(ticket.id, share);
    },
  };
}
