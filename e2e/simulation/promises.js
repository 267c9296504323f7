// What must be true once all is quiet. None of it uses the fold in rules/.
import assert from 'node:assert/strict';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { expectedCounts, expectedFlags } from './expected.js';
import { ticketsOf, withId } from './model.js';

// The second of patience, twice for "Check in and give all", and the store.
export const LONGEST_ACT_MS = 2300;
const LONGEST_TRIP_MS = 30_000;

const idsOf = actions => actions.map(({ id }) => id).sort();

const confirmedBy = ({ confirmed, partly, actions }) =>
  actions.filter(
    ({ kind }) =>
      confirmed || (partly && kind === actions[0].kind && kind !== 'handout'),
  );

export function checkStaffsView({ attempts }, stored, { isClockKnown }) {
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
      if (isTimed && isClockKnown(time)) {
        assert.ok(error < LONGEST_TRIP_MS, `An action is ${error} ms off.`);
      }
    }
  }
}

const flagsOf = stored =>
  Object.fromEntries(
    stored.filter(({ flag }) => flag).map(({ id, flag }) => [id, flag]),
  );

/** The server holds what the model does, and flags exactly what broke a rule. */
export function checkRecord({ stored, overview, tickets, levels }, model) {
  assert.deepEqual(
    idsOf(stored),
    [...model.actions.keys()].sort(),
    'Other actions are stored.',
  );
  for (const { id, kind, void: fault } of stored) {
    assert.equal(
      fault,
      model.actions.get(id).void,
      `A ${kind} has the wrong void.`,
    );
  }
  assert.deepEqual(flagsOf(stored), expectedFlags(model, stored));

  assert.deepEqual(
    idsOf(tickets),
    [...model.tickets.keys()].sort(),
    'Other tickets exist.',
  );
  for (const { id, sold } of levels) {
    assert.equal(
      sold,
      ticketsOf(model, id).length,
      'A level’s `sold` is wrong.',
    );
  }
  const expected = expectedCounts(model, stored, Date.now(), {
    withStrays: true,
  });
  const { stations, promoItems, tickets: total, checkedIn } = overview;
  assert.deepEqual({ tickets: total, checkedIn }, expected.headcount);
  assert.deepEqual(
    stations.map(({ id, entered, today, inside, given }) => ({
      id,
      entered,
      today,
      inside,
      given,
    })),
    expected.stations,
  );
  const stock = promoItems.flatMap(item => [item, ...item.variants]);
  assert.deepEqual(
    Object.fromEntries(stock.map(({ id, given }) => [id, given])),
    expected.given,
  );
}

/** Only a restore can cost a walk-up its name, and no outbox keeps one. */
export async function checkWalkUps(
  { tickets },
  model,
  { phones, wasRestored },
) {
  for (const { id, holderName } of tickets) {
    if (model.actions.has(id) && !wasRestored)
      assert.match(holderName, /^Walker/);
  }
  for (const { store } of phones) {
    const entries = await store.read('entries/', { limit: 1_000_000 });
    assert.doesNotMatch(
      `${entries}`,
      /Walker|walker@|"code"/,
      'An outbox keeps a walk-up’s name.',
    );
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
  const ofEvent = async table =>
    (await venue.rowsOf(table)).filter(
      ({ eventId }) => eventId === venue.event.id,
    );
  const stored = await venue.storedActions();
  const lookups = new Map();
  return {
    stored,
    overview: await get('door'),
    expected: expectedCounts(venue.model(), stored, Date.now()),
    tickets: await ofEvent('tickets'),
    levels: await ofEvent('levels'),
    /** By code hash, the server's word on each code at a station. */
    async lookUpAll(stationId) {
      if (!lookups.has(stationId)) {
        lookups.set(stationId, new Map());
        for (const hash of codes.map(({ code }) => hashTicketCode(code))) {
          lookups
            .get(stationId)
            .set(hash, await get(`codes/${hash}?stationId=${stationId}`));
        }
      }
      return lookups.get(stationId);
    },
  };
}

/** A row without what is null, and with its actions in one order. */
export function comparable(row) {
  if (!row) return null;
  const actions = row.actions.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return JSON.parse(
    JSON.stringify({ ...row, actions }, (key, value) => value ?? undefined),
  );
}

export async function checkAgreement(door, { lookUpAll, expected, stored }) {
  door.setDirection('in');
  const status = door.status();
  assert.equal(status.waiting, 0, 'Actions still wait.');
  assert.ok(status.listComplete, 'A list is incomplete.');
  assert.deepEqual(status.headcount, expected.headcount);
  const { station, count, stock } = status;
  assert.equal(
    count.value,
    withId(expected.stations, station.id)[count.kind],
    'A station’s count differs.',
  );
  for (const [id, given] of Object.entries(expected.given)) {
    assert.equal(stock[id].given, given, 'An item’s count differs.');
  }
  const lookups = await lookUpAll(station.id);
  const recent = new Map(door.recent().map(one => [one.action.id, one.flag]));
  for (const [ref, { verdict, ticket }] of lookups) {
    const card = door.card(ref);
    assert.deepEqual(comparable(card.ticket), comparable(ticket));
    if (ticket) {
      assert.equal(card.verdict, verdict, 'A verdict differs.');
      assert.equal(
        card.unpaid,
        !expected.paidOrders.has(ticket.registrationId),
        'A payment differs.',
      );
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
