import pLimit from 'p-limit';
import { STORE_NAME, endOf } from './keys.js';

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS pairs (key TEXT PRIMARY KEY, value TEXT NOT NULL);`;

/** The door's store on a phone, given expo-sqlite's `openDatabaseAsync`. */
export function openSqliteStore(openDatabaseAsync, name = `${STORE_NAME}.db`) {
  let db = null;
  // One connection: any query that ran during a transaction would join it.
  const oneAtATime = pLimit(1);

  async function open() {
    const opened = await openDatabaseAsync(name);
    await opened.execAsync(SET_UP);
    return opened;
  }

  const inTurn =
    work =>
    (...given) =>
      oneAtATime(async () => {
        db ??= await open();
        return work(...given);
      });

  const get = async key =>
    (await db.getFirstAsync('SELECT value FROM pairs WHERE key = ?', key))
      ?.value ?? null;

  async function read(prefix, { after = '', limit }) {
    const rows = await db.getAllAsync(
      'SELECT * FROM pairs WHERE key >= ? AND key != ? AND key < ? ORDER BY key LIMIT ?',
      [after || prefix, after, endOf(prefix), limit],
    );
    return rows.map(({ key, value }) => [key, value]);
  }

  async function apply({ clear = [], guard, changes = [] }) {
    for (const prefix of clear) {
      await db.runAsync('DELETE FROM pairs WHERE key >= ? AND key < ?', [
        prefix,
        endOf(prefix),
      ]);
    }
    if (guard && (await get(guard[0])) !== guard[1]) return false;
    for (const [key, text] of changes) {
      await (text === null
        ? db.runAsync('DELETE FROM pairs WHERE key = ?', key)
        : db.runAsync('REPLACE INTO pairs VALUES (?, ?)', [key, text]));
    }
    return true;
  }

  async function write(batch) {
    await db.execAsync('BEGIN IMMEDIATE');
    try {
      const isApplied = await apply(batch);
      if (isApplied) await db.execAsync('COMMIT');
      return isApplied;
    } finally {
      // A full disk may have rolled it back already.
      if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    }
  }

  return { get: inTurn(get), read: inTurn(read), write: inTurn(write) };
}
