import assert from 'node:assert/strict';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { PAGES_PER_CHECKPOINT } from './checkpoints.js';
import { purgeOldVersions } from './purge.js';
import { sqliteDialect } from './sqlite.js';

const DUE_BYTES = PAGES_PER_CHECKPOINT * 2048;

async function openFile(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'foyer-checkpoints-'));
  const file = path.join(folder, 'samples.sqlite');
  const log = { warn: ({ err }) => assert.ifError(err) };
  const db = new Kysely({ dialect: sqliteDialect(file, log) });
  t.after(() => db.destroy().then(() => rm(folder, { recursive: true })));
  await sql`create table samples (bytes blob)`.execute(db);
  return {
    db,
    sizeOf: async (ending = '') => (await stat(file + ending)).size,
    write: bytes =>
      db
        .transaction()
        .execute(trx =>
          sql`insert into samples values (randomblob(${bytes}))`.execute(trx),
        ),
  };
}

test('a long log is copied into the file, and starts over', async t => {
  const { db, sizeOf, write } = await openFile(t);
  await write(DUE_BYTES);
  const pagesInLog = async () =>
    (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows[0].log;
  assert.ok((await pagesInLog()) > PAGES_PER_CHECKPOINT);

  for (let writes = 0; (await pagesInLog()) > 100; writes += 1) {
    assert.ok(writes < 1000, 'The log never started over.');
    await pause(20);
    await write(1);
  }
  assert.ok((await sizeOf()) > DUE_BYTES);
  const { rows } = await sql`pragma integrity_check`.execute(db);
  assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
});

test('a purge empties the log even while it is being copied', async t => {
  const { db, sizeOf, write } = await openFile(t);
  await write(DUE_BYTES * 3);
  while ((await sizeOf()) < DUE_BYTES / 10) await pause(1);
  await purgeOldVersions(db);
  assert.equal(await sizeOf('-wal'), 0);
});
