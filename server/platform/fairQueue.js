import { Refusal } from './errors.js';

/**
 * Runs costly work one at a time, as `queue(caller, work)`. Callers take turns,
 * so one who floods it delays another by a single piece of work. Each caller's
 * newest goes first, since strangers may share a network. When more than
 * `maxWaiting` wait, the caller with the most loses their oldest, as `busy`.
 */
export function createFairQueue(maxWaiting) {
  // A Map keeps its keys in order of insertion, which is the order of turns.
  const lines = new Map();
  let isRunning = false;

  function refuseOverflow() {
    const all = [...lines.values()];
    if (all.flat().length <= maxWaiting) return;
    const longest = all.reduce((a, b) => (b.length > a.length ? b : a));
    longest
      .shift()
      .reject(new Refusal(429, 'busy', 'The server is busy. Try again.'));
  }

  async function run() {
    isRunning = true;
    for (const [caller, line] of lines) {
      const job = line.pop();
      if (job)
        await Promise.resolve().then(job.work).then(job.resolve, job.reject);
      lines.delete(caller);
      if (line.length > 0) lines.set(caller, line);
    }
    isRunning = false;
  }

  return (caller, work) =>
    new Promise((resolve, reject) => {
      if (!lines.has(caller)) lines.set(caller, []);
      lines.get(caller).push({ work, resolve, reject });
      refuseOverflow();
      if (!isRunning) run();
    });
}
