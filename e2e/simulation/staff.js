import assert from 'node:assert/strict';
import { newTicketCode } from '../../rules/ticketCode.js';

export const pick = (list, number) => list[number % list.length];

// What staff may want of a card: whether it rules that out, and the command.
const enter = command => ({
  isRuledOut: (card, status) =>
    status.direction === 'in' && card.verdict !== 'valid',
  act: (door, ref) =>
    door[door.status().direction === 'out' ? 'exit' : command](ref),
});
const give = (name, count, pickSize = () => {}) => {
  const itemOf = ({ promoItems }) =>
    promoItems.find(item => item.name === name) ?? {};
  return {
    isRuledOut: ({ items }, status) =>
      count > (items.find(({ id }) => id === itemOf(status).id)?.owed ?? 0),
    act: (door, ref) =>
      door.handOut(
        ref,
        itemOf(door.status()).id,
        count,
        pickSize(itemOf(door.status())),
      ),
  };
};
export const WISHES = {
  checkIn: enter('checkIn'),
  checkInAndGiveAll: enter('checkInAndGiveAll'),
  shirt: give('T-shirt', 1),
  smallShirt: give('T-shirt', 1, ({ variants }) => variants?.[0]?.id),
  drink: give('Drink', 1),
  drinks: give('Drink', 2),
  giveAll: {
    isRuledOut: ({ items }) => items.every(({ owed }) => !owed),
    act: (door, ref) => door.giveAll(ref),
  },
  pay: { isRuledOut: card => !card.canPay, act: (door, ref) => door.pay(ref) },
  letInAgain: {
    isRuledOut: () => false,
    act: (door, ref) =>
      door[door.card(ref).canLetInAgain ? 'letInAgain' : 'checkIn'](ref),
  },
};

/** People at the doors, and the record of what their phones told them. */
export function createStaff({ venue, time }) {
  const { tickets, foreign } = venue;
  const codes = [...tickets, foreign, { id: 'fake', code: newTicketCode() }];
  const attempts = [];
  // Rules are about what happens twice, so a few tickets get half of the scans.
  const regulars = [tickets[0], tickets[2], tickets[2], tickets[4]];
  const codeFor = number => pick(number < 60 ? regulars : codes, number);

  // An attempt's actions are those that its tab first stores on its code. A
  // walk-up's code is not known beforehand, so its attempt goes by its name.
  const seen = new Set();
  const overhear = tab => batch => {
    for (const [key, text] of batch.changes ?? []) {
      const { action } = (key.startsWith('entries/') && JSON.parse(text)) || {};
      if (action && !seen.has(action.id)) {
        seen.add(action.id);
        const made = tab.attempts.get(action.name ?? action.codeHash);
        if (made && action.name) tab.attempts.set(action.codeHash, made);
        made?.actions.push(action);
      }
    }
  };

  function attempt(tab, key, act, { actions = [], forbidden, isTimed } = {}) {
    const { door } = tab;
    tab.attempts ??= new Map();
    tab.onWrite ??= overhear(tab);
    if (tab.attempts.has(key)) return;
    const made = { actions, forbidden, isTimed, time: time.now() };
    attempts.push(made);
    tab.attempts.set(key, made);
    act().then(outcome => {
      const ref = actions[0]?.codeHash ?? key;
      made.shown = door.card(ref).history.map(({ action }) => action.id);
      Object.assign(made, outcome, { took: time.now() - made.time });
      if (outcome.code) codes.push({ code: outcome.code });
      [key, ref].forEach(one => tab.attempts.delete(one));
    });
  }

  return {
    codes,
    attempts,

    scan(tab, number, wish) {
      const { door } = tab;
      const ticket = codeFor(number);
      const ref = door.scan(ticket.code);
      const card = door.card(ref);
      if (tickets.includes(ticket)) {
        assert.notEqual(card.verdict, 'unknown', 'A real ticket showed red.');
      }
      const { isRuledOut, act } = WISHES[wish];
      // An act behind another on the same ticket is judged when its turn comes.
      const isAlone = !tab.attempts?.size;
      attempt(
        tab,
        ref,
        () =>
          card.canAdmitUnverified ? door.admitUnverified(ref) : act(door, ref),
        {
          forbidden:
            isRuledOut(card, door.status()) &&
            !card.canAdmitUnverified &&
            isAlone,
          isTimed: Boolean(card.ticket) && isAlone,
        },
      );
    },

    addWalkUp(tab, number, paid) {
      const { walkUpLevels } = tab.door.status();
      if (walkUpLevels.length === 0) return;
      const name = `Walker ${attempts.length}`;
      const typed = {
        name,
        paid,
        levelId: pick(walkUpLevels, number).id,
        email: number % 2 ? 'walker@example.com' : '',
      };
      attempt(tab, name, () => tab.door.addWalkUp(typed), { isTimed: true });
    },

    undo(tab, number, kinds) {
      const ref = tab.door.scan(codeFor(number).code);
      const standing = tab.door
        .card(ref)
        .history.filter(
          ({ action, undone }) => kinds.includes(action.kind) && !undone,
        );
      const entry = pick(standing, Math.floor(number / 40));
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
