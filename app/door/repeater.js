import { isBug, logIfBug } from './failures.js';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 5000;

/**
 * Runs `step` one at a time. It gives the milliseconds until its next run, or
 * nothing to rest until `run`. A failure is retried with jittered backoff; a
 * bug is logged, and rests.
 */
export function createRepeater({ clock, random, log }, step) {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let cancelTimer = null;

  async function attempt() {
    try {
      const wait = await step();
      failures = 0;
      return wait;
    } catch (error) {
      failures += 1;
      if (isBug(error)) return logIfBug(log)(error);
      const most = Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS);
      return (most * (1 + random())) / 2;
    }
  }

  function run() {
    isWanted = true;
    running ??= (async () => {
      await null;
      cancelTimer?.();
      let wait;
      while (isWanted && !isStopped) {
        isWanted = false;
        wait = await attempt();
        if (wait === 0) isWanted = true;
      }
      if (wait && !isStopped) cancelTimer = clock.after(wait, run);
      running = null;
    })();
    return running;
  }

  return {
    run,
    /** Runs now, unless it is waiting out a failure. */
    nudge() {
      if (failures === 0) run();
    },
    isStopped: () => isStopped,
    stop() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
