import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerClock } from './serverClock.js';

const NOON = Date.parse('2030-05-01T12:00Z');

test('a first push corrects a clock that runs ahead, and a late one spoils nothing', () => {
  let passed = 0;
  const clock = createServerClock({ now: () => NOON + 3_600_000 + passed });
  clock.observe(new Date(NOON).toJSON());
  assert.equal(clock.now(), NOON);
  passed = 20_000;
  clock.observe(new Date(NOON + 1000).toJSON());
  assert.equal(clock.now(), NOON + 20_000);
});
