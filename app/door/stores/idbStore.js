import { openDB, unwrap } from 'idb';
import { STORE_NAME, endOf } from './keys.js';

const TABLE = 'pairs';

const rangeOf = (prefix, after) =>
  IDBKeyRange.bound(after ?? prefix, endOf(prefix), after !== undefined);

/** The door's store in a browser. migrations.js has its keys' formats. */
export function openIdbStore(name = STORE_NAME) {
  let opening = null;
  // Safari drops the connection of a page that slept; the next call reopens it.
  const forget = () => {
    opening = null;
  };
  function open() {
    opening ??= openDB(name, 1, {
      upgrade: db => db.createObjectStore(TABLE),
      terminated: forget,
    });
    opening.catch(forget);
    return opening;
  }

  async function apply(table, { clear = [], guard, changes = [] }) {
    await Promise.all(clear.map(prefix => table.delete(rangeOf(prefix))));
    if (guard && ((await table.get(guard[0])) ?? null) !== guard[1]) {
      return false;
    }
    // One that fails aborts the transaction, so none needs a promise of its own.
    const bare = unwrap(table);
    for (const [key, text] of changes) {
      if (text === null) bare.delete(key);
      else bare.put(text, key);
    }
    return true;
  }

  return {
    get: async key => (await (await open()).get(TABLE, key)) ?? null,

    async read(prefix, { after, limit }) {
      const { store: table } = (await open()).transaction(TABLE);
      const range = rangeOf(prefix, after);
      const [keys, texts] = await Promise.all([
        table.getAllKeys(range, limit),
        table.getAll(range, limit),
      ]);
      return keys.map((key, at) => [key, texts[at]]);
    },

    async write(batch) {
      const transaction = (await open()).transaction(TABLE, 'readwrite', {
        durability: 'strict',
      });
      // Null once committed, else why it was rolled back.
      const ended = transaction.done.then(
        () => null,
        error => error,
      );
      let isApplied = false;
      try {
        isApplied = await apply(transaction.store, batch);
      } finally {
        if (!isApplied && !transaction.error) transaction.abort();
      }
      const error = await ended;
      if (isApplied && error) throw error;
      return isApplied;
    },
  };
}
