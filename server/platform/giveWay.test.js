import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { GIVING_WAY, beginScan, giveWay } from './giveWay.js';

async function manyTurns() {
  for (let turn = 0; turn < 20; turn += 1) await nextTurn();
}

test('after a stretch, work waits for the scans under way, and not for later ones', async () => {
  Object.assign(GIVING_WAY, { stretchMs: 0, maxWaitMs: 600_000 });
  const [endFirst, endSecond] = [beginScan(), beginScan()];
  let hasGoneOn = false;
  giveWay().then(() => {
    hasGoneOn = true;
  });
  await manyTurns();
  const endLater = beginScan();
  endFirst();
  await manyTurns();
  assert.equal(hasGoneOn, false);
  endSecond();
  await manyTurns();
  assert.equal(hasGoneOn, true);
  endLater();
});

test('jobs take their steps in turn, also past a scan that is stuck', async () => {
  Object.assign(GIVING_WAY, { stretchMs: 0, maxWaitMs: 1 });
  beginScan();
  let steps = '';
  async function job(name) {
    for (let step = 0; step < 3; step += 1) {
      await giveWay();
      steps += name;
    }
  }
  await Promise.all([job('a'), job('b')]);
  assert.equal(steps, 'ababab');
});
