// What must be true once all is quiet. None of it uses the fold in rules/.
import assert from 'node:assert/strict';
import { hashTicketCode } from '../../rules/ticketCode.js';

// The second of patience, twice for "Check in and give all", and the store.
const LONGEST_ACT_MS = 2300;
const LONGEST_TRIP_MS = 30_000;

const idsOf = actions => actions.map(({ id }) => id).sort();

const confirmedBy = ({ confirmed, partly, actions }) =>
  actions.filter(({ kind }) => confirmed || (partly && kind === 'checkin'));

export function checkStaffsView({ attempts }, stored, { clocksHeld }) {
  for (const attempt of attempts) {
    const { forbidden, confirmed, isTimed, took = 0, time } = attempt;
    assert.ok(!(forbidden && confirmed), 'A phone passed a limit it knew.');
    assert.ok(!isTimed || took < LONGEST_ACT_MS, `Staff waited ${took} ms.`);
    const actions = confirmedBy(attempt);
    if (isTimed && confirmed)
      assert.ok(actions.length, 'Confirmed, unwritten.');
    for (const action of actions) {
      assert.ok(attempt.shown.includes(action.id), 'Confirmed, not shown.');
      const copies = stored.filter(({ id }) => id === action.id);
      assert.equal(copies.length, 1, `A confirmed ${action.kind} was lost.`);
      const error = Math.abs(Date.parse(copies[0].at) - time);
      if (isTimed && clocksHeld) {
        assert.ok(error < LONGEST_TRIP_MS, `An action is ${error} ms off.`);
      }
    }
  }
}

/** Every second entry and every extra item is flagged, and nothing else. */
export function checkFlags(stored, model) {
  assert.deepEqual(idsOf(stored), [...model.actions.keys()].sort());
  const voidOf = ({ id }) => model.actions.get(id).void;
  const undone = new Set(
    stored.filter(action => !voidOf(action)).map(action => action.undoes),
  );
  const totals = new Map();
  const inOrder = stored.toSorted((a, b) =>
    a.at + a.id < b.at + b.id ? -1 : 1,
  );
  for (const action of inOrder) {
    const { kind, ticketId, promoItemId } = action;
    assert.equal(action.void, voidOf(action), `A ${kind} has the wrong void.`);
    let expected = undone.has(action.id) ? null : voidOf(action);
    if (kind !== 'undo' && !undone.has(action.id)) {
      if (!expected || (kind === 'handout' && expected === 'replaced')) {
        const key = `${ticketId} ${promoItemId}`;
        totals.set(key, (totals.get(key) ?? 0) + (action.count ?? 1));
        if (totals.get(key) > (model.limits[promoItemId] ?? 1)) {
          expected ??= promoItemId ? 'over_limit' : 'duplicate';
        }
      }
    }
    assert.equal(action.flag, expected, `A ${kind} has the wrong flag.`);
  }
}

export function checkCalm(attempts, stored) {
  const flagged = stored.filter(action => action.flag);
  assert.deepEqual(flagged, [], 'There are flags with no fault.');
  const owned = attempts
    .filter(({ confirmed, partly }) => confirmed || partly)
    .flatMap(({ actions }) => idsOf(actions));
  const strays = idsOf(stored).filter(id => !owned.includes(id));
  assert.deepEqual(strays, [], 'A refused action was stored.');
}

export async function readServer(venue, codes) {
  const get = async route => {
    const url = `/events/${venue.event.id}/${route}`;
    return (await venue.request(venue.people.olga, 'GET', url)).body;
  };
  const lookups = new Map();
  for (const codeHash of codes.map(({ code }) => hashTicketCode(code))) {
    lookups.set(codeHash, await get(`codes/${codeHash}`));
  }
  const { tickets, checkedIn } = await get('door');
  const stored = await venue.storedActions();
  return { lookups, headcount: { tickets, checkedIn }, stored };
}

/** A row without what is null, and with its actions in one order. */
export function comparable(row) {
  if (!row) return null;
  const actions = row.actions.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const { ticketVersion, transferred, ...rest } = row;
  return JSON.parse(
    JSON.stringify({ ...rest, actions }, (key, value) => value ?? undefined),
  );
}

export function checkAgreement(door, { lookups, headcount, stored }) {
  const status = door.status();
  assert.equal(status.waiting, 0, 'Actions still wait.');
  assert.ok(status.listComplete, 'A list is incomplete.');
  assert.deepEqual(status.headcount, headcount, 'The headcounts differ.');
  const recent = new Map(door.recent().map(one => [one.action.id, one.flag]));
  for (const [ref, { verdict, ticket }] of lookups) {
    const card = door.card(ref);
    assert.deepEqual(
      comparable(card.ticket),
      comparable(ticket),
      'A row differs.',
    );
    if (ticket) {
      assert.equal(card.verdict, verdict, 'A verdict differs.');
      assert.equal(card.checkin?.at ?? null, ticket.checkedInAt);
      assert.deepEqual(
        idsOf(card.history.map(entry => entry.action)),
        idsOf(ticket.actions),
        'A history differs.',
      );
      for (const { action, flag } of card.history) {
        assert.equal(flag, stored.find(({ id }) => id === action.id).flag);
        if (flag && card.history.some(entry => recent.has(entry.action.id))) {
          assert.equal(recent.get(action.id), flag, 'A flag is not shown.');
        }
      }
    }
  }
}
