import { foldActions } from '../../rules/fold.js';
import { codeFault } from '../../rules/verdict.js';
import { inSlices } from './reading.js';

const FOLD_FLAGS = ['duplicate', 'over_limit'];

/** A list joined with the outbox: each ticket's state, headcount and flags. */
export function createLedger({ clock }, outbox, list, unread) {
  /** By code hash, the flagged actions of each ticket acted on here. */
  const flagged = new Map();

  const entriesOn = (row, codeHash) =>
    row
      ? [row.codeHash, ...row.formerCodeHashes].flatMap(outbox.onCode)
      : outbox.onCode(codeHash);

  // What the server stamped on it, or will once it arrives.
  function voidOf(entry, ticket) {
    const { action, reason } = entry;
    if (outbox.isStored(entry)) {
      return FOLD_FLAGS.includes(reason) ? undefined : reason;
    }
    if (!ticket || action.kind === 'undo') return undefined;
    const event = list.head.event ?? {};
    return codeFault({ event, ticket, codeHash: action.codeHash }) ?? undefined;
  }

  function fold(codeHash) {
    const record = list.withHash(codeHash);
    const row = record?.row ?? null;
    const entries = entriesOn(row, codeHash);
    const byId = new Map();
    for (const entry of entries.filter(({ asking }) => !asking)) {
      const { action, byName } = entry;
      byId.set(action.id, { ...action, byName, void: voidOf(entry, row) });
    }
    for (const action of row?.actions ?? []) byId.set(action.id, action);
    const actions = [...byId.values()];
    const limits = list.limitsOf(row);
    const state = foldActions(actions, limits);
    // With no row there is no limit to judge by, only the server's word.
    if (!row) {
      state.flags = new Map(
        entries
          .filter(entry => entry.reason && !state.undone.has(entry.action.id))
          .map(entry => [entry.action.id, entry.reason]),
      );
    }
    return { codeHash, record, row, entries, actions, limits, state };
  }

  function tally(record, isIn) {
    const presence = isIn ? 'in' : 'out';
    list.tally(record, record.row.status === 'cancelled' ? null : presence);
  }

  function recount(codeHash) {
    // The whole outbox is counted once the last chunk is unpacked.
    if (!unread.isEmpty()) return;
    const { record, row, entries, state } = fold(codeHash);
    if (record) tally(record, state.checkin);
    flagged.delete(codeHash);
    row?.formerCodeHashes.forEach(former => flagged.delete(former));
    if (row) flagged.delete(row.codeHash);
    if (state.flags.size > 0 && entries.length > 0) {
      flagged.set(row?.codeHash ?? codeHash, [...state.flags.keys()]);
    }
  }

  return {
    fold,
    recount,
    flagged,
    recountOutbox: () => inSlices(clock, [...outbox.hashes()], recount),
    /** A ticket that this phone never touched needs no fold: its row says. */
    noteRow(record) {
      const { row } = record;
      tally(record, row.status === 'checked_in');
      if (!outbox.has(row.codeHash) && !row.formerCodeHashes.some(outbox.has)) {
        return;
      }
      const held = row.actions.filter(({ id }) => outbox.isWaiting(id));
      outbox.noteStored(held.map(({ id, void: reason }) => ({ id, reason })));
      recount(row.codeHash);
    },
  };
}
