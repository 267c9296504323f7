import assert from 'node:assert/strict';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

const { env } = process;
const HISTORIES = Number(env.HISTORIES ?? 200);
const SEED = Number(env.SEED ?? 1);
const WORKERS = Number(env.WORKERS ?? Math.min(4, availableParallelism()));
const PROGRESS_EVERY = 100;

// A history is one seed, so a range can be split between runs or machines.
const seeds = Array.from({ length: HISTORIES }, (_, at) => SEED + at);

const startWorker = n =>
  new Worker(new URL('worker.js', import.meta.url), {
    // Most of a history's garbage then dies young.
    resourceLimits: { maxYoungGenerationSizeMb: 192 },
    workerData: {
      seeds: seeds.filter(seed => seed % WORKERS === n),
      shrinks: Boolean(env.SHRINK),
    },
  });

test(`the door keeps its promises in ${HISTORIES} histories`, async t => {
  const totals = { histories: 0 };
  function add(counts) {
    totals.histories += 1;
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    if (totals.histories % PROGRESS_EVERY === 0) {
      process.stderr.write(`${JSON.stringify(totals)}\n`);
    }
  }
  const workers = Array.from({ length: WORKERS }, (_, n) => startWorker(n));
  t.after(() => workers.forEach(worker => worker.terminate()));
  await Promise.all(workers.map(one => once(one.on('message', add), 'exit')));
  t.diagnostic(JSON.stringify(totals));
  assert.equal(totals.histories, HISTORIES);
  assert.ok(totals.confirmed > 0, 'The histories did nothing.');
});
