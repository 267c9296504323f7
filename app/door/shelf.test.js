import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createShelf } from './shelf.js';

const page = (position, more) => ({
  ...{ tickets: [], levels: [], promoItems: [] },
  position,
  more,
});

test('a late push does not complete a list that is half down', async () => {
  const shelf = createShelf(
    { clock: { now: () => 0, after: () => () => {} } },
    { outbox: { hashes: () => [] }, onChange() {} },
  );
  await shelf.takePage(page(2, true), 0, { isPolled: true });
  await shelf.takePage(page(3, false), 2);
  assert.equal(shelf.list.head.isComplete, false);

  await shelf.takePage(page(9, false), 3, { isPolled: true });
  assert.equal(shelf.list.head.isComplete, true);
});
