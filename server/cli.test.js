import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { v7 as newId } from 'uuid';
import { hashTicketCode } from '../rules/ticketCode.js';
import { CLI, spawnServer } from './testing/process.js';
import { inHours, seedEvent, seedTickets } from './testing/seed.js';
import {
  apiClient,
  freshEnv,
  openServer,
  startServer,
} from './testing/server.js';

const TICKETS = 200;
const DOORS = 8;
const KILL_AFTER_ANSWERS = 60;

test('every answered check-in is there after kill -9 in mid-rush', async t => {
  const env = await freshEnv();
  const seeder = await openServer(env);
  const { user, token } = await seeder.newUser();
  const event = await seedEvent(seeder.services, user.id);
  const guests = Array.from({ length: TICKETS }, () => ({ name: 'Guest' }));
  const queue = await seedTickets(seeder.services, event.plain, guests);
  await seeder.close();

  let server = await spawnServer(env);
  t.after(async () => {
    await server.kill();
    await rm(env.DATA_DIR, { recursive: true });
  });
  const staff = apiClient(server.url, token);
  const answered = [];
  async function runDoor(deviceId) {
    while (queue.length > 0) {
      const codeHash = hashTicketCode(queue.pop().code);
      const action = {
        id: newId(),
        kind: 'checkin',
        codeHash,
        at: inHours(0),
        live: true,
      };
      const reply = await staff
        .post('/checkins', { eventId: event.id, deviceId, actions: [action] })
        .catch(() => null);
      if (!reply) return;
      assert.equal(reply.body.results[0].outcome, 'accepted');
      if (answered.push(action) === KILL_AFTER_ANSWERS) await server.kill();
    }
  }
  await Promise.all(Array.from({ length: DOORS }, () => runDoor(newId())));
  assert.ok(answered.length >= KILL_AFTER_ANSWERS && queue.length > 0);

  server = await spawnServer(env);
  const again = await server.signIn(user.email);
  const { tickets } = (await again.get(`/events/${event.id}/codes`)).body;
  for (const { id, codeHash } of answered) {
    const row = tickets.find(each => each.codeHash === codeHash);
    assert.deepEqual(
      [row.status, row.actions.map(stored => stored.id)],
      ['checked_in', [id]],
    );
  }
});

test('a port in use is named, with what to do', async t => {
  const { env, close } = await startServer();
  t.after(close);
  await assert.rejects(
    promisify(execFile)(process.execPath, [CLI, 'demo'], { env }),
    {
      code: 1,
      stderr: new RegExp(`^Foyer cannot listen .*:${env.PORT}.*another PORT`),
    },
  );
});
