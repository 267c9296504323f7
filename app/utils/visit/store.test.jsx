import { headlineOf } from './rules';
import { createVisitStore } from './store';

const VALID = { verdict: 'valid', ticket: {}, items: [], history: [] };
const INSIDE = { ...VALID, verdict: 'checked_in', checkin: { here: true } };
const UNLISTED = { ...VALID, verdict: 'unchecked', ticket: null };

/** A door whose cards, clock and answers the test moves by hand. */
function expressDoor(cards) {
  const listeners = new Set();
  const asked = [];
  const state = { now: 0, direction: 'in' };
  const ask = ref =>
    new Promise(resolve => {
      asked.push({ ref, resolve });
    });
  const door = {
    status: () => ({
      ...{ ready: true, direction: state.direction },
      ...{ station: { id: 'main' }, stations: [], stationItems: [] },
    }),
    subscribe: listener => listeners.add(listener),
    now: () => state.now,
    refOf: text => text,
    scan: text => text,
    card: ref => ({ ...cards[ref] }),
    checkIn: ask,
    exit: ask,
    giveForAll: ask,
  };
  const sounds = [];
  const signal = name => sounds.push(name);
  const visits = createVisitStore({ door, signal, mode: 'express' });
  visits.subscribe(() => {});
  return {
    ...{ visits, asked, sounds },
    change(fields, changedCards) {
      Object.assign(state, fields);
      Object.assign(cards, changedCards);
      listeners.forEach(listener => listener());
    },
    headline: () =>
      headlineOf(visits.getState().visit, visits.getState().setting),
  };
}

const settle = () => new Promise(setImmediate);

test('Express asks as it scans, and shows nothing of it before the answer', async () => {
  const door = expressDoor({ ada: VALID, ben: VALID });
  door.visits.scan('ada');
  door.visits.scan('ben');
  door.change({}, { ada: INSIDE });
  expect(door.asked.map(({ ref }) => ref)).toEqual(['ada']);
  expect([door.headline(), door.sounds]).toEqual(['valid', []]);

  door.asked[0].resolve({ confirmed: true });
  await settle();
  expect(door.asked.map(({ ref }) => ref)).toEqual(['ada', 'ben']);
  expect(door.sounds).toEqual(['confirmed']);
});

test('news that leaves the card as it was leaves the state the same object', () => {
  const door = expressDoor({ ada: INSIDE });
  door.visits.scan('ada');
  const before = door.visits.getState();
  door.change({}, { ada: { ...INSIDE, serverConfirmed: true } });
  expect(door.visits.getState()).toBe(before);
  expect(door.sounds).toEqual(['checked_in']);
});

test.each([
  [2000, 1],
  [60_000, 0],
])(
  'a ticket that is listed %i ms after its scan is checked in %i times',
  (now, times) => {
    const door = expressDoor({ ada: UNLISTED });
    door.visits.scan('ada');
    door.change({ now }, { ada: VALID });
    expect(door.asked).toHaveLength(times);
  },
);

test('Give for all does not serve a guest who has no size yet', async () => {
  const shirt = { owed: 1, variants: [{ id: 'm' }], variant: null };
  const ben = { ...VALID, ref: 'ben', items: [{ ...shirt, variant: {} }] };
  const ada = { ...VALID, items: [shirt], orderMates: [ben] };
  const { visits, asked } = expressDoor({ ada });
  visits.scan('ada');
  visits.perform(visits.getState().visit.id, 'giveForAll');
  asked[0].resolve({ confirmed: true });
  await settle();
  expect(asked[0].ref).toEqual(['ben']);
  expect(visits.getState().visit.gave).toBeFalsy();
});

test('a tap on a card that has been replaced does nothing', () => {
  const door = expressDoor({ ada: INSIDE, ben: INSIDE });
  door.visits.scan('ada');
  const seen = door.visits.getState().visit.id;
  door.visits.scan('ben');
  door.visits.perform(seen, 'checkIn');
  expect(door.asked).toEqual([]);
});

test('scans that waited on the way in are not taken for exits', () => {
  const door = expressDoor({ ada: { ...VALID, unpaid: true }, ben: VALID });
  door.visits.scan('ada');
  door.visits.scan('ben');
  door.change({ direction: 'out' });
  expect([door.asked, door.visits.getState().visit]).toEqual([[], null]);
});
