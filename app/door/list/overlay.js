import { stampsOf } from '../../../rules/door/arrival.js';
import { addTally, readCounts, tallyOf } from '../../../rules/door/counts.js';
import { foldTicket, isPayment } from '../../../rules/door/fold.js';
import { walkUpTicket } from '../../../rules/door/walkUp.js';
import { hashesOf } from '../../../rules/ticketCode.js';
import { inSlices } from '../stores/reading.js';

// The fold finds these by itself, and an undo may clear them.
const FOLD_FLAGS = ['duplicate', 'over_limit'];
const STAMPS = ['wrong_station', 'closed', 'sold_out', 'not_allowed'];

/** The outbox laid over a list: all that this phone knows of each ticket. */
export function createOverlay({ clock }, { list, outbox, onChange }) {
  // By code hash, for tickets that this phone acted on: their flagged actions,
  // and what the actions that the list lacks add to its totals.
  const flagged = new Map();
  const extraTallies = new Map();
  const extraTotals = {};
  let recounts = 0;

  /** What the server stamped on an entry's action, or will once it arrives. */
  function stampsFor(entry, ticket) {
    const { action, reason, role } = entry;
    if (outbox.isStored(entry)) {
      if (FOLD_FLAGS.includes(reason)) return {};
      return STAMPS.includes(reason) ? { stamp: reason } : { void: reason };
    }
    return (
      ticket &&
      stampsOf({ rules: list.rules(), ticket, state: {}, role }, action)
    );
  }

  function actionsOn(ticket, codeHash) {
    const entries = (ticket ? hashesOf(ticket) : [codeHash]).flatMap(
      outbox.onCode,
    );
    const listed = ticket?.actions ?? [];
    const unlisted = entries
      .filter(
        ({ asking, action }) =>
          !asking && !listed.some(({ id }) => id === action.id),
      )
      .map(entry => ({
        ...entry.action,
        byName: entry.byName,
        ...stampsFor(entry, ticket),
      }));
    return { entries, actions: [...listed, ...unlisted] };
  }

  /** A code's Scene (rules/door/shapes.js), with its `actions` and `entries`. */
  function sceneOf(codeHash, ticket = list.withHash(codeHash)) {
    const rules = list.rules();
    const { entries, actions } = actionsOn(ticket, codeHash);
    const mayBePaidHere =
      ticket?.paymentStatus === 'pending' || ticket?.paymentMark;
    const mates = mayBePaidHere ? list.matesOf(ticket) : [];
    const state = foldTicket(
      rules,
      ticket,
      actions,
      mates.flatMap(mate => actionsOn(mate).actions),
    );
    // With no row there is no limit to judge by, only the server's word.
    for (const { id, void: fault } of ticket ? [] : actions) {
      if (!fault) state.flags.delete(id);
    }
    return {
      rules,
      ticket,
      state,
      role: list.head.role,
      codeHash,
      actions,
      entries,
    };
  }

  function recount(scene) {
    const { rules, ticket, state, actions, entries } = scene;
    for (const hash of ticket ? hashesOf(ticket) : [scene.codeHash]) {
      addTally(extraTotals, extraTallies.get(hash) ?? {}, -1);
      extraTallies.delete(hash);
      flagged.delete(hash);
    }
    const key = ticket?.codeHash ?? scene.codeHash;
    if (state.flags.size > 0 && entries.length > 0)
      flagged.set(key, [...state.flags.keys()]);
    if (ticket && actions.length > ticket.actions.length) {
      const extra = tallyOf(rules, ticket, state);
      addTally(
        extra,
        tallyOf(rules, ticket, foldTicket(rules, ticket, ticket.actions)),
        -1,
      );
      extraTallies.set(key, extra);
      addTally(extraTotals, extra);
    }
  }

  /** A walk-up is on the list at once. Any row from the server replaces it. */
  function listWalkUp(entry) {
    if (!list.head.setup.event) return;
    const row = walkUpTicket(list.rules(), entry.action);
    const held = list.withHash(row.codeHash);
    const isVoid = stampsFor(entry, row).void;
    if (
      held ? held.version === 0 && isVoid : !isVoid && !outbox.isStored(entry)
    ) {
      list.put({ ...(held ?? row), status: isVoid ? 'cancelled' : 'valid' });
    }
  }

  /** Call it when a code's entries or its row have changed. */
  function refresh(codeHash) {
    outbox
      .onCode(codeHash)
      .filter(({ action, asking }) => action.kind === 'register' && !asking)
      .forEach(listWalkUp);
    const scene = sceneOf(codeHash);
    recount(scene);
    // A payment can flag, or clear, one on another ticket of its order.
    if (!scene.ticket || !scene.actions.some(isPayment)) return;
    for (const mate of list.matesOf(scene.ticket))
      recount(sceneOf(mate.codeHash, mate));
  }

  function noteRow(row) {
    if (!hashesOf(row).some(outbox.has) && !row.actions.some(isPayment)) return;
    const arrived = row.actions.filter(({ id }) => outbox.isWaiting(id));
    outbox.noteStored(
      arrived.map(one => ({ id: one.id, reason: one.void ?? one.stamp })),
    );
    refresh(row.codeHash);
  }

  return {
    sceneOf,
    refresh,
    flagged,
    isCounting: () => recounts > 0,
    counts(now) {
      const totals = { ...list.head.totals };
      addTally(totals, extraTotals);
      return readCounts(list.rules(), totals, now);
    },
    /** After the list is read, and after an edit of the event. */
    async refreshAll() {
      recounts += 1;
      await inSlices(clock, list.countTheRest());
      await inSlices(clock, [...outbox.hashes()], refresh);
      recounts -= 1;
      onChange();
    },
    /**
     * Takes the server's changes. A list that is no longer in use takes them too,
     * since its last save has their cursor, but it tells the outbox nothing.
     */
    async take({ parts, lines = [], tickets, actions = [] }, isInUse) {
      const each = (items, put) =>
        inSlices(clock, items, item => {
          const codeHash = put(item);
          if (codeHash && !outbox.isEmpty() && isInUse())
            noteRow(list.withHash(codeHash));
        });
      Object.assign(list.head.parts, parts);
      await each(tickets, list.put);
      await each(lines, list.putLines);
      await each(actions, list.putAction);
      if (lines.length > 0) await inSlices(clock, list.countTheRest());
    },
  };
}
