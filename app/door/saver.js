/**
 * A door's writes, one at a time. What is `defer`red joins the next write that
 * succeeds, so nothing is ever stored ahead of what it depends on.
 */
export function createSaver({ store }, onChange) {
  const deferred = new Map();
  const clears = new Map();
  let turn = Promise.resolve();

  async function commit({ values = [], clear: own = [], guard } = {}) {
    const riders = [...deferred];
    const cleared = [...clears];
    if (values.length + riders.length + cleared.length === 0) return true;
    const changes = [
      ...values,
      ...riders.map(([key, { value }]) => [key, value]),
    ].map(([key, value]) => [
      key,
      value === null ? null : JSON.stringify(value),
    ]);
    const clear = [...own, ...cleared.map(([prefix]) => prefix)];
    if (!(await store.write({ clear, guard, changes }))) return false;
    // What was deferred again meanwhile stays for the next write.
    for (const [key, rider] of riders) {
      if (deferred.get(key) === rider) deferred.delete(key);
    }
    for (const [prefix, token] of cleared) {
      if (clears.get(prefix) === token) clears.delete(prefix);
    }
    return true;
  }

  const saver = {
    hasFailed: false,
    noteFailure(hasFailed) {
      if (saver.hasFailed === hasFailed) return;
      saver.hasFailed = hasFailed;
      onChange();
    },
    /** A value of null removes the key. */
    defer: (key, value) => deferred.set(key, { value }),
    isClearing: prefix => clears.has(prefix),
    deferClear(prefix) {
      for (const key of deferred.keys()) {
        if (key.startsWith(prefix)) deferred.delete(key);
      }
      clears.set(prefix, {});
    },
    /**
     * `build` gives `{ values: [[key, value]], clear?, guard? }` in its turn.
     * @returns {Promise<'written' | 'guarded' | 'failed'>}
     */
    write(build) {
      turn = turn.then(async () => {
        try {
          const own = build?.();
          if (!(await commit(own))) return 'guarded';
          if (own) saver.noteFailure(false);
          return 'written';
        } catch {
          saver.noteFailure(true);
          return 'failed';
        }
      });
      return turn;
    },
  };
  return saver;
}
