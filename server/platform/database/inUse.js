import path from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';
import { keepPrivate, makeDataDir } from './files.js';
import { urlForDriver } from './postgresUrl.js';

// Long enough for a server that was just told to stop to let go.
const WAIT_MS = 2000;
// A lock that nothing refers to would be collected, and so let go.
const held = new Set();

/**
 * Keeps other servers off this SQLite file until the process ends. The lock is
 * the system's, on a file beside it, so a crash leaves none behind.
 */
export async function claimSqlite(config) {
  await makeDataDir(config);
  const file = path.join(config.dataDir, 'foyer.lock');
  const lock = new Database(file, { timeout: WAIT_MS });
  await keepPrivate([file]);
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(
      `A Foyer server is using ${config.dataDir}. Stop it first, or set another DATA_DIR.`,
    );
  }
  held.add(lock);
}

/** For work that no server may run beside. */
export async function requireUnused(config) {
  if (!config.databaseUrl) {
    await claimSqlite(config);
    return;
  }
  const client = new pg.Client(urlForDriver(config.databaseUrl));
  await client.connect();
  const { rowCount } = await client
    .query(
      `select from pg_stat_activity where datname = current_database()
       and backend_type = 'client backend' and pid != pg_backend_pid()`,
    )
    .finally(() => client.end());
  if (rowCount > 0)
    throw new Error(
      'Something is connected to DATABASE_URL. Stop every Foyer server first.',
    );
}
