import assert from 'node:assert/strict';
import { newTicketCode } from '../../rules/ticketCode.js';

export const pick = (list, number) => list[number % list.length];

/** People at the doors, and the record of what their phones told them. */
export function createStaff({ venue, time }) {
  const { event, tickets, foreign } = venue;
  const codes = [...tickets, foreign, { id: 'fake', code: newTicketCode() }];
  const attempts = [];

  // An attempt's actions are those that its tab first stores on its code.
  const seen = new Set();
  const overhear = tab => batch => {
    for (const [key, text] of batch.changes ?? []) {
      const { action } = (key.startsWith('entries/') && JSON.parse(text)) || {};
      if (action && !seen.has(action.id)) {
        seen.add(action.id);
        tab.attempts.get(action.codeHash)?.actions.push(action);
      }
    }
  };

  function attempt(tab, ref, act, { actions = [], forbidden, isTimed } = {}) {
    const { door } = tab;
    tab.attempts ??= new Map();
    tab.onWrite ??= overhear(tab);
    if (tab.attempts.has(ref)) return;
    const made = { actions, forbidden, isTimed, time: time.now() };
    attempts.push(made);
    tab.attempts.set(ref, made);
    act().then(outcome => {
      made.shown = door.card(ref).history.map(({ action }) => action.id);
      Object.assign(made, outcome, { took: time.now() - made.time });
      tab.attempts.delete(ref);
    });
  }

  return {
    codes,
    attempts,

    scan(tab, number, wish) {
      const { door } = tab;
      const ticket = pick(codes, number);
      const ref = door.scan(ticket.code);
      const card = door.card(ref);
      if (tickets.includes(ticket)) {
        assert.notEqual(card.verdict, 'unknown', 'A real ticket showed red.');
      }
      const item = event[wish];
      const owed = card.items.find(({ id }) => id === item?.id)?.owed ?? 0;
      const count = wish === 'drink' ? 2 : 1;
      const act = () => {
        if (card.canAdmitUnverified) return door.admitUnverified(ref);
        if (item) return door.handOut(ref, item.id, count);
        return door[wish](ref);
      };
      const breaksRule = item ? count > owed : card.verdict !== 'valid';
      // An act behind another on the same ticket is judged when its turn comes.
      const isAlone = !tab.attempts?.size;
      attempt(tab, ref, act, {
        forbidden: breaksRule && !card.canAdmitUnverified && isAlone,
        isTimed: Boolean(card.ticket) && isAlone,
      });
    },

    undo(tab, number) {
      const ref = tab.door.scan(pick(codes, number).code);
      const entry = tab.door
        .card(ref)
        .history.find(
          ({ action, undone }) => action.kind !== 'undo' && !undone,
        );
      if (entry) attempt(tab, entry.ref, () => tab.door.undo(entry));
    },

    /** Decides what a crash left open: some are confirmed, some undone. */
    settle(tab, number) {
      const { door } = tab;
      door.status().unsettled.forEach((entry, at) => {
        if ((number + at) % 3 === 0 && entry.action.kind !== 'undo') {
          attempt(tab, entry.ref, () => door.undo(entry));
        } else {
          attempt(tab, entry.ref, () => door.confirmUnsettled(entry), {
            actions: [entry.action],
          });
        }
      });
    },
  };
}
