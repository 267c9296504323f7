import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

async function truncateLog(connection) {
  const run = async text => (await sql.raw(text).execute(connection)).rows[0];
  const { timeout } = await run('pragma busy_timeout');
  // SQLite would wait for a reader on the main thread, and every door with it.
  await run('pragma busy_timeout = 0');
  try {
    return await run('pragma wal_checkpoint(truncate)');
  } finally {
    await run(`pragma busy_timeout = ${timeout}`);
  }
}

/**
 * Empties SQLite's log, which holds rows as they were; PostgreSQL vacuums by
 * itself. False while a reader, such as a backup, still needs those rows.
 */
export async function purgeOldVersions(db) {
  if (isPostgres(db)) return true;
  const { busy, log } = await db.connection().execute(truncateLog);
  // This is the answer while a checkpoint runs in the background.
  if (busy && log === -1) {
    await pause(50);
    return purgeOldVersions(db);
  }
  return !busy;
}
