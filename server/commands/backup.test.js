import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { fileOf, saveUpload } from '../platform/uploads/store.js';
import { action, seedDoor } from '../testing/door.js';
import { runCli } from '../testing/process.js';
import { apiClient, freshEnv, startServer } from '../testing/server.js';

test('a backup made while serving restores, and later cursors get 410', async t => {
  const server = await startServer();
  t.after(server.close);
  const door = await seedDoor(server, 2);
  const codes = `/events/${door.event.id}/codes`;
  const picture = await saveUpload(
    server.services,
    door.staff.user.id,
    'pixels',
  );
  await door.send(action('checkin', door.tickets[0]));
  const before = (await door.staff.get(codes)).body;

  const folder = `${server.env.DATA_DIR}/backups/one`;
  await runCli(server.env, 'backup', folder);
  await assert.rejects(runCli(server.env, 'backup', folder), {
    stderr: /exists/,
  });
  await door.send(action('checkin', door.tickets[1]));
  const after = (await door.staff.get(codes)).body;

  const { DATA_DIR, DATABASE_URL } = await freshEnv();
  await cp(folder, DATA_DIR, { recursive: true });
  if (DATABASE_URL)
    execFileSync('pg_restore', [
      '--no-owner',
      '--dbname',
      DATABASE_URL,
      `${folder}/foyer.dump`,
    ]);
  const restored = await startServer({ DATA_DIR, DATABASE_URL });
  t.after(restored.close);

  const staff = apiClient(restored.url, door.staff.token);
  assert.deepEqual((await staff.get(codes)).body.tickets, before.tickets);
  assert.equal(
    (await staff.get(`${codes}?cursor=${before.cursor}`)).status,
    200,
  );
  assert.equal(
    (await staff.get(`${codes}?cursor=${after.cursor}`)).status,
    410,
  );
  assert.equal(
    await readFile(fileOf(restored.services.config, picture), 'utf8'),
    'pixels',
  );
});

test('a backup of a folder with no database is refused', async t => {
  const { DATA_DIR } = await freshEnv(null);
  t.after(() => rm(DATA_DIR, { recursive: true }));
  await assert.rejects(runCli({ DATA_DIR }, 'backup', `${DATA_DIR}/copy`), {
    code: 1,
    stderr: /^There is no database in/,
  });
});
