import { parentPort, workerData } from 'node:worker_threads';
import fc from 'fast-check';
import { histories, runHistory } from './history.js';

for (const seed of workerData.seeds) {
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      parentPort.postMessage(await runHistory(history));
    }),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !workerData.shrinks,
      reporter({ failed, errorInstance: cause, counterexample }) {
        if (!failed) return;
        const steps = workerData.shrinks ? JSON.stringify(counterexample) : '';
        throw new Error(`SEED=${seed} fails: ${cause.stack}\n${steps}`);
      },
    },
  );
}
