import { parentPort, workerData } from 'node:worker_threads';
import fc from 'fast-check';
import { histories, runHistory } from './history.js';

await fc.assert(
  fc.asyncProperty(histories, async history => {
    parentPort.postMessage(await runHistory(history));
  }),
  { ...workerData, includeErrorInReport: true },
);
