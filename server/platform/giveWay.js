// The server has one thread, and a scan needs it many times: on PostgreSQL, once
// for each query. If other work took a step between every two of those, the
// scan would wait for all these steps. So other work runs for a short stretch,
// and then stands back until the scans under way are answered.
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

export const GIVING_WAY = {
  stretchMs: 30,
  // A scan may be stuck, even behind the very work that waits for it.
  maxWaitMs: 150,
};

let scans = { underWay: 0 };
let stretchStart = -Infinity;
let standingBack = null;

/** Notes a scan as under way, until the function that this gives is called. */
export function beginScan() {
  const group = scans;
  group.underWay += 1;
  return () => {
    group.underWay -= 1;
    if (group.underWay === 0) group.onAnswered?.();
  };
}

async function standBack() {
  // Between two turns, the scans that have arrived are read from their sockets.
  await nextTurn();
  await nextTurn();
  // Later scans are not waited for, or a busy door would stop all other work.
  const group = scans;
  scans = { underWay: 0 };
  if (group.underWay > 0) {
    let timer;
    await new Promise(resolve => {
      group.onAnswered = resolve;
      timer = setTimeout(resolve, GIVING_WAY.maxWaitMs);
    });
    clearTimeout(timer);
  }
  stretchStart = performance.now();
  standingBack = null;
}

/** Await it before work that may be long. It waits only once a stretch is over. */
export function scansFirst() {
  if (performance.now() - stretchStart >= GIVING_WAY.stretchMs) {
    standingBack ??= standBack();
  }
  return standingBack;
}

const inOrder = pLimit(1);

/**
 * Await it between the steps of a long job, and never inside a transaction. All
 * jobs together take one step in each turn of the event loop.
 */
export const giveWay = () => inOrder(() => nextTurn().then(scansFirst));
