import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldActions } from './fold.js';

const LIMITS = { shirt: 1, drink: 3 };
const at = second => `2027-01-01T10:00:0${second}.000Z`;

const histories = fc
  .array(
    fc.record({
      kind: fc.constantFrom('checkin', 'handout', 'undo'),
      at: fc.nat(3).map(at),
      promoItemId: fc.constantFrom('shirt', 'drink', 'cap'),
      count: fc.integer({ min: 1, max: 2 }),
      undoes: fc.nat(8).map(String),
      void: fc.constantFrom(undefined, undefined, 'replaced', 'cancelled'),
    }),
  )
  .map(actions => actions.map((action, id) => ({ ...action, id: String(id) })));

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

test('the order of arrival does not matter', () => {
  const withShuffle = histories.chain(actions =>
    fc.tuple(
      fc.constant(actions),
      fc.shuffledSubarray(actions, { minLength: actions.length }),
    ),
  );
  holds(withShuffle, ([actions, shuffled]) => {
    assert.deepEqual(
      foldActions(shuffled, LIMITS),
      foldActions(actions, LIMITS),
    );
  });
});

test('what is neither flagged nor undone stays within every limit', () => {
  holds(histories, actions => {
    const { flags, undone } = foldActions(actions, LIMITS);
    const clean = kind =>
      actions.filter(
        action =>
          action.kind === kind &&
          !flags.has(action.id) &&
          !undone.has(action.id),
      );
    assert.ok(clean('checkin').length <= 1);
    for (const item of ['shirt', 'drink', 'cap']) {
      const given = clean('handout')
        .filter(action => action.promoItemId === item)
        .reduce((sum, { count }) => sum + count, 0);
      assert.ok(given <= (LIMITS[item] ?? 0));
    }
  });
});

test('of two check-ins at one time, the lower id stands', () => {
  const state = foldActions(
    ['b', 'a'].map(id => ({ id, kind: 'checkin', at: at(0) })),
  );
  assert.equal(state.checkin.id, 'a');
  assert.deepEqual([...state.flags], [['b', 'duplicate']]);
});

test('a void undo takes nothing back', () => {
  const state = foldActions([
    { id: 'a', kind: 'checkin', at: at(0) },
    { id: 'b', kind: 'undo', at: at(1), undoes: 'a', void: 'staff_removed' },
  ]);
  assert.equal(state.checkin.id, 'a');
});
