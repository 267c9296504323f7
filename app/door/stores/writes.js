import pLimit from 'p-limit';
import { logIfBug } from '../failures.js';

/**
 * A door's writes, one at a time. What is deferred joins the next write that
 * succeeds, so nothing is ever stored ahead of what it depends on.
 */
export function createWrites({ store, log }, { onChange }) {
  const oneAtATime = pLimit(1);
  // Each is held in an object of its own, to tell if it was deferred again.
  const values = new Map();
  const clears = new Map();
  let hasFailed = false;

  function noteFailure(isFailure) {
    if (hasFailed !== isFailure) onChange();
    hasFailed = isFailure;
  }

  async function commit({ changes = [], clear = [], guard } = {}) {
    if (changes.length + values.size + clears.size === 0) return true;
    const taken = [values, clears].map(deferred => [deferred, [...deferred]]);
    const isWritten = await store.write({
      guard,
      clear: [...clear, ...clears.keys()],
      changes: [
        ...changes,
        ...Array.from(values, ([key, { text }]) => [key, text]),
      ],
    });
    for (const [deferred, pairs] of isWritten ? taken : []) {
      for (const [key, held] of pairs) {
        if (deferred.get(key) === held) deferred.delete(key);
      }
    }
    return isWritten;
  }

  return {
    hasFailed: () => hasFailed,
    /** A value of null removes the key. */
    defer: (key, value) =>
      values.set(key, { text: value === null ? null : JSON.stringify(value) }),
    isClearing: prefix => clears.has(prefix),
    deferClear(prefix) {
      for (const key of values.keys()) {
        if (key.startsWith(prefix)) values.delete(key);
      }
      clears.set(prefix, {});
    },
    /**
     * `build` gives `{ changes: [[key, text]], clear?, guard? }` in its turn.
     * @returns {Promise<'written' | 'guarded' | 'failed'>}
     */
    write: build =>
      oneAtATime(async () => {
        try {
          const own = build?.();
          if (!(await commit(own))) return 'guarded';
          if (own) noteFailure(false);
          return 'written';
        } catch (error) {
          logIfBug(log)(error);
          noteFailure(true);
          return 'failed';
        }
      }),
  };
}
