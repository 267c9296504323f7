import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

// Each commit walks the whole cache, so a larger one slows the door.
const CACHE_KIB = 8 * 1024;
// More saves writes of the same page, but makes the pause for them longer.
const PAGES_PER_CHECKPOINT = 2000;
const DECODERS = { boolean: Boolean, json: JSON.parse };

const encode = value => (typeof value === 'boolean' ? Number(value) : value);

/** A statement that takes and gives booleans and JSON as PostgreSQL does. */
function prepare(database, sql) {
  // Taking the write lock up front lets a second process wait for its turn.
  const statement = database.prepare(sql === 'begin' ? 'begin immediate' : sql);
  if (!statement.reader) {
    return { reader: false, run: values => statement.run(values.map(encode)) };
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

export function sqliteDialect(file) {
  const database = new Database(file);
  // A check-in rewrites a few scattered rows, and each costs a whole page.
  database.pragma('page_size = 2048');
  database.pragma('journal_mode = WAL');
  database.pragma(`wal_autocheckpoint = ${PAGES_PER_CHECKPOINT}`);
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
  return new SqliteDialect({
    database: {
      prepare: sql => statements.memo(sql),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
