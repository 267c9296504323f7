import assert from 'node:assert/strict';
import { test } from 'node:test';
import { walkUpTicket } from '../../../rules/door/walkUp.js';
import { createList } from '../list/list.js';
import { createOverlay } from '../list/overlay.js';
import { takePage } from './download.js';

const emptyCopy = () => ({
  list: createList({}),
  overlay: { refreshAll() {} },
  take() {},
});
const page = (position, more, rest) => ({
  event: { id: 'event' },
  cursor: `${position}.mark`,
  position,
  more,
  ...rest,
});

test('a late push does not complete a list that is half down', async () => {
  const copy = emptyCopy();
  await takePage(copy, page(2, true), { from: 0, isPolled: true });
  await takePage(copy, page(3, false), { from: 2 });
  assert.equal(copy.list.head.isComplete, false);

  await takePage(copy, page(9, false), { from: 3, isPolled: true });
  assert.equal(copy.list.head.isComplete, true);
});

test('a door that closes while it takes a page keeps the rows that its cursor has passed', async () => {
  const copy = emptyCopy();
  const { list } = copy;
  const outbox = { isEmpty: () => false };
  const overlay = createOverlay({ clock: { now: () => 0 } }, { list, outbox });
  copy.take = changes => overlay.take(changes, () => false);
  const row = walkUpTicket(list.rules(), { id: 'a1', codeHash: 'c0de' });
  await takePage(copy, page(1, true, { tickets: [row] }), {
    from: 0,
    isPolled: true,
  });
  assert.deepEqual(
    [list.head.cursor, list.withHash('c0de')?.id],
    ['1.mark', 'a1'],
  );
});

test('a push that leaves a gap moves no cursor', async () => {
  const copy = emptyCopy();
  await takePage(copy, page(2, false), { from: 0, isPolled: true });
  assert.equal(await takePage(copy, page(9, false), { from: 5 }), false);
  assert.equal(copy.list.head.cursor, '2.mark');
});

test('a list is fetched again from an upgraded server, and serves meanwhile', async () => {
  const copy = emptyCopy();
  await takePage(copy, page(2, false), { from: 0, isPolled: true });
  const upgraded = page(3, false, { features: ['stations'] });
  assert.equal(
    await takePage(copy, upgraded, { from: 2, isPolled: true }),
    false,
  );
  const { cursor, isComplete } = copy.list.head;
  assert.deepEqual([cursor, isComplete], [null, true]);
  assert.equal(
    await takePage(copy, upgraded, { from: 0, isPolled: true }),
    true,
  );
});
