const MAX_KEPT = 20;

export function createSignal() {
  const listeners = new Set();
  return {
    emit: news => listeners.forEach(listener => listener(news)),
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Tells screens of changes, and keeps what they read the same until it differs. */
export function createSnapshots({ clock }) {
  const changes = createSignal();
  let revision = 0;
  let announcing = null;

  return {
    subscribe: changes.on,
    /** Many changes in one turn make one announcement. */
    onChange() {
      revision += 1;
      announcing ??= Promise.resolve().then(() => {
        announcing = null;
        revision += 1;
        changes.emit();
      });
    },
    /** Wraps `read(key)`, to give the same object while its content is the same. */
    stable(read) {
      const kept = new Map();
      return key => {
        // A station's hours and days pass with no change to the list.
        const moment = `${revision} ${Math.floor(clock.now() / 1000)}`;
        const old = kept.get(key);
        if (old?.moment === moment) return old.value;
        const fresh = read(key);
        const json = JSON.stringify(fresh);
        const value = json === old?.json ? old.value : fresh;
        kept.delete(key);
        kept.set(key, { moment, json, value });
        if (kept.size > MAX_KEPT) kept.delete(kept.keys().next().value);
        return value;
      };
    },
  };
}
