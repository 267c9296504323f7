import { syncBuiltinESMExports } from 'node:module';
import { mock } from 'node:test';
import timers from 'node:timers/promises';

export const START = Date.parse('2030-10-25T18:00:00Z');

/**
 * One virtual clock for the phones and the server. Each timer runs to its end,
 * real I/O included, before the next begins, so a history can be replayed.
 */
export function startVirtualTime() {
  let now = START;
  const due = [];

  function after(ms, work) {
    const timer = { at: now + Math.ceil(ms), work };
    due.splice(due.findLastIndex(other => other.at <= timer.at) + 1, 0, timer);
    return () => {
      timer.work = null;
    };
  }
  const sleep = ms =>
    new Promise(resolve => {
      after(ms, resolve);
    });
  function moveTo(time) {
    now = time;
    mock.timers.setTime(now);
  }

  async function pass(ms, isDone = () => false) {
    const end = now + ms;
    await timers.setImmediate();
    while (!isDone() && due[0]?.at <= end) {
      const { at, work } = due.shift();
      if (work) {
        moveTo(at);
        await work();
        await timers.setImmediate();
      }
    }
    if (!isDone()) moveTo(end);
  }

  mock.timers.enable({ apis: ['Date'], now });
  // The server pauses between pushes.
  const realPause = timers.setTimeout;
  timers.setTimeout = sleep;
  syncBuiltinESMExports();

  return {
    now: () => now,
    after,
    sleep,
    pass,
    /** Moves on to a later time at once, as if everything had slept till then. */
    leapTo(time) {
      for (const timer of due) timer.at += time - now;
      moveTo(time);
    },
    /** Lets time pass until the promise settles, and gives its value. */
    async until(promise, limitMs = 60_000) {
      let isSettled = false;
      const settle = () => {
        isSettled = true;
      };
      Promise.resolve(promise).then(settle, settle);
      await pass(limitMs, () => isSettled);
      if (!isSettled) throw new Error(`Still waiting after ${limitMs} ms.`);
      return promise;
    },
    stop() {
      mock.timers.reset();
      timers.setTimeout = realPause;
      syncBuiltinESMExports();
    },
  };
}

/** Numbers from 0 up to 1, the same ones for the same seed. */
export function seededRandom(seed) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
