import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isByFormerHolder, refusalOf } from './arrival.js';
import { ANSWERS, SETUP } from './cases.js';
import { addTally, readCounts, tallyOf } from './counts.js';
import { dayOf } from './days.js';
import { foldTicket, step } from './fold.js';
import { prepare } from './setup.js';
import { checklist, stationsFor } from './verdict.js';

const rules = prepare(SETUP);
const [main, hall, garden, lounge, table] = SETUP.stations;
const [shirt, lunch] = SETUP.promoItems;
const ticket = {
  codeHash: 'own',
  levelId: SETUP.levels[0].id,
  answers: ANSWERS,
  status: 'valid',
  paymentStatus: 'pending',
};
const hour = count =>
  new Date(Date.parse(SETUP.event.startAt) + count * 3_600_000).toJSON();
const fold = actions => foldTicket(rules, ticket, actions);
const idOf = rows => fc.constantFrom(...rows.map(({ id }) => id));

const histories = fc
  .array(
    fc.record({
      kind: fc.constantFrom('checkin', 'exit', 'handout', 'pay', 'undo'),
      at: fc.nat(5).map(count => hour(count * 10)),
      stationId: idOf([main, hall, garden]),
      promoItemId: idOf([...SETUP.promoItems, { id: 'cap' }]),
      count: fc.integer({ min: 1, max: 2 }),
      undoes: fc.nat(8).map(String),
      void: fc.constantFrom(undefined, undefined, 'replaced', 'cancelled'),
    }),
    { size: 'medium', maxLength: 25 },
  )
  .map(actions => actions.map((action, id) => ({ ...action, id: String(id) })));

const shuffled = histories.chain(actions =>
  fc.tuple(
    fc.constant(actions),
    fc.shuffledSubarray(actions, { minLength: actions.length }),
  ),
);

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

test('the order of arrival does not matter', () => {
  holds(shuffled, ([actions, other]) => {
    assert.deepEqual(fold(other), fold(actions));
  });
});

test('steps in any order judge the next action as the fold does', () => {
  holds(shuffled, ([all, other]) => {
    const isKept = ({ kind }) => kind !== 'undo';
    const stepped = fold([]);
    for (const action of other.filter(isKept)) step(rules, stepped, action);
    const scene = state => ({ rules, ticket, state, role: 'organizer' });
    const folded = fold(all.filter(isKept));
    for (const action of all) {
      const next = { ...action, codeHash: 'own' };
      assert.equal(
        refusalOf(scene(stepped), next),
        refusalOf(scene(folded), next),
      );
    }
  });
});

test('what is neither flagged nor undone stays within every limit', () => {
  holds(histories, actions => {
    const { flags, undone } = fold(actions);
    const clean = (kind, matches = Boolean) =>
      actions.filter(
        it =>
          it.kind === kind &&
          !flags.has(it.id) &&
          !undone.has(it.id) &&
          matches(it),
      );
    const isOncePerDay = some =>
      new Set(some.map(({ at }) => dayOf(rules, at))).size === some.length;
    const of = ({ id }) => clean('handout', it => it.promoItemId === id);
    assert.ok(clean('pay').length <= 1);
    assert.ok(clean('checkin', it => it.stationId === main.id).length <= 1);
    assert.ok(isOncePerDay(clean('checkin', it => it.stationId === hall.id)));
    assert.ok(isOncePerDay(of(lunch)));
    for (const item of [...SETUP.promoItems, { id: 'cap', perTicket: 0 }]) {
      const given = of(item).reduce((sum, { count }) => sum + count, 0);
      assert.ok(given <= item.perTicket);
    }
  });
});

test('of two check-ins at one time, the lower id stands', () => {
  const state = fold(
    ['b', 'a'].map(id => ({ id, kind: 'checkin', at: hour(0) })),
  );
  assert.equal(state.checkin.id, 'a');
  assert.deepEqual([...state.flags], [['b', 'duplicate']]);
});

test('what a 0.1.0 list holds of removed staff changes nothing', () => {
  const removed = { at: hour(1), void: 'staff_removed' };
  const state = fold([
    { id: 'a', kind: 'checkin', at: hour(0) },
    { id: 'b', kind: 'undo', undoes: 'a', ...removed },
    { id: 'c', kind: 'handout', promoItemId: shirt.id, count: 1, ...removed },
  ]);
  assert.deepEqual([state.checkin.id, state.handouts], ['a', []]);
});

test('a 0.1.0 page is one main station', () => {
  const old = prepare({ event: { id: 'e' }, levels: [], promoItems: [] });
  const twice = ['a', 'b'].map(id => ({ id, kind: 'checkin', at: hour(0) }));
  assert.deepEqual([...foldTicket(old, ticket, twice).flags.keys()], ['b']);
});

test('an entry on a replaced code is kept for the new code’s card', () => {
  const entry = { id: 'a', kind: 'checkin', codeHash: 'old', void: 'replaced' };
  const state = fold([{ ...entry, at: hour(0) }]);
  assert.deepEqual([state.checkin, state.formerCodeUse.id], [null, 'a']);
  assert.equal(isByFormerHolder(ticket, entry), true);
  assert.equal(isByFormerHolder(ticket, { codeHash: 'old' }), false);
});

test('an undo on another ticket of the order reaches only its payments', () => {
  const entry = { id: 'a', kind: 'checkin', at: hour(0) };
  const stray = { id: 'b', kind: 'undo', undoes: 'a', at: hour(1) };
  assert.equal(foldTicket(rules, ticket, [entry], [stray]).checkin, entry);
});

test('the checklist names the chosen size, and a red card the right station', () => {
  const scene = { rules, ticket, state: fold([]) };
  assert.equal(checklist(scene)[0].variantId, shirt.variants[1].id);
  const elsewhere = from =>
    stationsFor(rules, SETUP.levels[1].id, { stationId: from.id, at: hour(0) });
  assert.deepEqual(elsewhere(lounge), [main, hall, garden]);
  assert.deepEqual(elsewhere(table), [SETUP.stations.at(-1)]);
});

test('taking a tally away leaves the counts as they were', () => {
  holds(histories, actions => {
    const totals = {};
    const tally = tallyOf(rules, ticket, fold(actions));
    addTally(totals, tally);
    assert.equal(readCounts(rules, totals, hour(0)).tickets, 1);
    addTally(totals, tally, -1);
    assert.deepEqual(
      readCounts(rules, totals, hour(0)),
      readCounts(rules, {}, hour(0)),
    );
  });
});
