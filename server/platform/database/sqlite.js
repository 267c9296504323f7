import Database from 'better-sqlite3';
import { SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { PAGES_PER_CHECKPOINT, createCheckpoints } from './checkpoints.js';
import { PACKED, packRows } from './packedRows.js';

// Each commit walks the whole cache, so a larger one slows the door.
const CACHE_KIB = 8 * 1024;
const DECODERS = { boolean: Boolean, json: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** A statement that takes and gives booleans, lists and JSON as PostgreSQL does. */
function prepare(database, sql) {
  // Taking the write lock up front lets a second process wait for its turn.
  const statement = database.prepare(sql === 'begin' ? 'begin immediate' : sql);
  if (!statement.reader) {
    return { reader: false, run: values => statement.run(values.map(encode)) };
  }
  if (sql.startsWith(PACKED)) {
    const read = packRows(database, statement);
    return { reader: true, all: values => read(values.map(encode)) };
  }
  const decoded = statement
    .columns()
    .map(({ name, type }) => [name, DECODERS[type?.toLowerCase()]])
    .filter(([, decode]) => decode);
  return {
    reader: true,
    all(values) {
      const rows = statement.all(values.map(encode));
      for (const [name, decode] of decoded) {
        for (const row of rows) {
          if (row[name] !== null) row[name] = decode(row[name]);
        }
      }
      return rows;
    },
  };
}

class Driver extends SqliteDriver {
  #checkpoints;

  constructor(checkpoints, database) {
    super({ database });
    this.#checkpoints = checkpoints;
  }

  async commitTransaction(connection) {
    await super.commitTransaction(connection);
    this.#checkpoints.afterCommit();
  }

  destroy() {
    return this.#checkpoints.closeDatabase();
  }
}

export function sqliteDialect(file, log) {
  const database = new Database(file);
  // A check-in rewrites a few scattered rows, and each costs a whole page.
  database.pragma('page_size = 2048');
  database.pragma('journal_mode = WAL');
  // A bound on the log, should the checkpoints in the background fall behind.
  database.pragma(`wal_autocheckpoint = ${PAGES_PER_CHECKPOINT * 4}`);
  // Otherwise each statement on many rows writes its undo log to a file.
  database.pragma('temp_store = MEMORY');
  // A reopened WAL file falls back to NORMAL, which can lose answered writes.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased personal data must not linger in free pages.
  database.pragma('secure_delete = ON');
  database.pragma(`cache_size = -${CACHE_KIB}`);

  const statements = new LRUCache({
    max: 500,
    memoMethod: sql => prepare(database, sql),
  });
  const checkpoints = createCheckpoints(database, log);
  const dialect = new SqliteDialect();
  dialect.createDriver = () =>
    new Driver(checkpoints, {
      prepare: sql => statements.memo(sql),
      get inTransaction() {
        return database.inTransaction;
      },
    });
  return dialect;
}
