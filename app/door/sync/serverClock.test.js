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

test('after the phone’s clock is set back, a card has the time that its action gets', () => {
  let time = NOON;
  const clock = createServerClock({ now: () => time });
  clock.observe(new Date(NOON).toJSON());
  time += 10_000;
  const first = clock.stamp();
  time -= 3_600_000;
  const shown = new Date(clock.now()).toJSON();
  assert.equal(clock.stamp(), shown);
  assert.ok(shown > first);
});
