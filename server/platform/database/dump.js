import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import pg from 'pg';
import { keepPrivate } from './files.js';
import { sqliteFile, sqliteFiles } from './open.js';
import { urlForDriver, urlForPrograms } from './postgresUrl.js';

const dumpFile = (config, dataDir) =>
  config.databaseUrl
    ? path.join(dataDir, 'foyer.dump')
    : sqliteFile({ dataDir });

// PostgreSQL's programs trust no authority unless they are given a file.
async function writeAuthorities(folder) {
  const extraFile = process.env.NODE_EXTRA_CA_CERTS;
  const extra = extraFile ? await fs.readFile(extraFile, 'utf8') : '';
  const file = path.join(folder, 'authorities.pem');
  await fs.writeFile(file, [...rootCertificates, extra].join('\n'));
  return file;
}

async function runProgram(name, databaseUrl, ...args) {
  const { url, password, needsAuthorities } = urlForPrograms(databaseUrl);
  const scratch = await fs.mkdtemp(path.join(tmpdir(), 'foyer-'));
  const env = {
    ...(needsAuthorities && { PGSSLROOTCERT: await writeAuthorities(scratch) }),
    ...process.env,
    ...(password && { PGPASSWORD: password }),
  };
  try {
    await promisify(execFile)(name, [`--dbname=${url}`, ...args], { env });
  } catch ({ code, stderr }) {
    throw new Error(
      code === 'ENOENT'
        ? `${name} is not on the PATH. Install PostgreSQL's client programs.`
        : stderr.trim(),
    );
  } finally {
    await fs.rm(scratch, { recursive: true });
  }
}

/** Copies the database as of one moment, while servers go on writing to it. */
export async function dumpDatabase(config, folder) {
  const file = dumpFile(config, folder);
  if (config.databaseUrl) {
    await runProgram('pg_dump', config.databaseUrl, '-Fc', `--file=${file}`);
  } else {
    const database = new Database(sqliteFile(config), { readonly: true });
    database.prepare('vacuum into ?').run(file);
    database.close();
  }
  await keepPrivate([file]);
}

function checkSqlite(file) {
  const database = new Database(file, { readonly: true });
  try {
    const verdict = database.pragma('quick_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    database.prepare('select name from kysely_migration').get();
  } finally {
    database.close();
  }
}

/** Throws unless the folder holds a whole backup of this kind of database. */
export async function checkDump(config, folder) {
  const file = dumpFile(config, folder);
  if (!existsSync(file))
    throw new Error(`${folder} is no backup: it lacks ${path.basename(file)}.`);
  try {
    if (!config.databaseUrl) checkSqlite(file);
    else await promisify(execFile)('pg_restore', [`--file=${devNull}`, file]);
  } catch ({ message }) {
    throw new Error(`${file} cannot be read: ${message}`);
  }
}

async function replacePostgres(config, folder, asideFolder) {
  const client = new pg.Client(urlForDriver(config.databaseUrl));
  await client.connect();
  try {
    const { rows } = await client.query(
      'select tablename from pg_tables where schemaname = current_schema()',
    );
    // A damaged database cannot be dumped, and is what a restore is for.
    if (rows.length > 0)
      await dumpDatabase(config, asideFolder).catch(() => {});
    const tables = rows.map(row => pg.escapeIdentifier(row.tablename));
    if (rows.length > 0) await client.query(`drop table ${tables} cascade`);
  } finally {
    await client.end();
  }
  await runProgram(
    'pg_restore',
    config.databaseUrl,
    ...['--no-owner', '--no-privileges', '--single-transaction'],
    dumpFile(config, folder),
  );
}

/** Puts the backup's database in place, and the present one in `asideFolder`. */
export async function replaceDatabase(config, folder, asideFolder) {
  if (config.databaseUrl) {
    await replacePostgres(config, folder, asideFolder);
    return;
  }
  for (const file of sqliteFiles(config).filter(existsSync)) {
    await fs.rename(file, path.join(asideFolder, path.basename(file)));
  }
  await fs.copyFile(dumpFile(config, folder), sqliteFile(config));
}
