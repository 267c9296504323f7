import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { sqliteFile } from './open.js';

async function dumpPostgres(databaseUrl, folder) {
  // A password among the arguments would show in the list of processes.
  const url = new URL(databaseUrl);
  const password = url.password && {
    PGPASSWORD: decodeURIComponent(url.password),
  };
  url.password = '';
  const file = path.join(folder, 'foyer.dump');
  await promisify(execFile)(
    'pg_dump',
    ['--format=custom', `--file=${file}`, `--dbname=${url}`],
    {
      env: { ...process.env, ...password },
    },
  );
}

/** Copies the database as of one moment, while servers go on writing to it. */
export async function dumpDatabase(config, folder) {
  if (config.databaseUrl) {
    await dumpPostgres(config.databaseUrl, folder);
    return;
  }
  const database = new Database(sqliteFile(config), { readonly: true });
  database.prepare('vacuum into ?').run(sqliteFile({ dataDir: folder }));
  database.close();
}
