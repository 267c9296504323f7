const Database = require('better-sqlite3');

/**
 * The part of expo-sqlite's API that the door uses, on a real SQLite. A name
 * that is an absolute path is a file; any other is kept in memory.
 */
async function openDatabaseAsync(name) {
  const db = new Database(name.startsWith('/') ? name : ':memory:');
  const statements = new Map();
  function prepare(source) {
    if (!statements.has(source)) statements.set(source, db.prepare(source));
    return statements.get(source);
  }
  const query =
    method =>
    async (source, params = []) =>
      prepare(source)[method](params) ?? null;
  return {
    execAsync: async source => {
      db.exec(source);
    },
    runAsync: query('run'),
    getFirstAsync: query('get'),
    getAllAsync: query('all'),
    isInTransactionAsync: async () => db.inTransaction,
  };
}

module.exports = { openDatabaseAsync };
