import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { openDatabase } from '../../platform/database/open.js';
import { eventBody, row } from '../../testing/events.js';
import { freePort } from '../../testing/postgres.js';
import { seedEvent } from '../../testing/seed.js';
import { apiClient, openServer, startServer } from '../../testing/server.js';
import { orderOf } from '../../testing/tickets.js';
import { placesWith, tablesWith } from '../../testing/traces.js';
import { ERASURE_JOB } from './erase.js';

const server = await startServer();
const isPostgres = Boolean(server.env.DATABASE_URL);
// With PostgreSQL, the deletion reaches another process than the writes.
const other = isPostgres
  ? await openServer({ ...server.env, PORT: String(await freePort()) })
  : server;
after(async () => {
  if (isPostgres) await other.close();
  await server.close();
});
const olga = await server.newUser({ isOrganizer: true });
const event = await seedEvent(server.services, olga.user.id);

async function newPerson() {
  const trace = `zyx${randomUUID().slice(0, 8)}`;
  const person = { name: `Ada ${trace}`, email: `${trace}@example.com` };
  const ada = await server.newUser({
    displayName: person.name,
    email: person.email,
    isOrganizer: true,
  });
  return { ada, person, trace };
}

test('requests under way while an account is deleted leave nothing of it', async () => {
  for (let round = 0; round < 15; round += 1) {
    const { ada, person, trace } = await newPerson();
    const own = await seedEvent(server.services, ada.user.id);
    await ada.get('/me');
    const published = eventBody({
      status: 'published',
      description: trace,
      levels: [row({ name: 'All', quantity: 5 })],
    });
    const writes = [
      () => ada.post('/registrations', orderOf(event.plain, [person])),
      () => ada.post('/events', published),
      () => ada.put(`/events/${own.id}`, { description: trace }),
      () => ada.post(`/events/${own.id}/news`, { body: trace }),
      () => ada.patch('/me', { displayName: trace }),
    ].flatMap(write =>
      [0, 1, 2].map(turn => pause(turn * 4 + (round % 4)).then(write)),
    );
    await pause(round);
    const deletion = await apiClient(other.url, ada.token).post(
      '/me/deletion',
      { cancelEvents: true },
    );
    assert.deepEqual(deletion.body, { erased: true });

    const answers = await Promise.all(writes);
    assert.deepEqual(
      answers.filter(({ status }) => status >= 500),
      [],
    );
    assert.deepEqual(await tablesWith(server, [trace]), []);
    const live = await server.db
      .selectFrom('events')
      .select('id')
      .where('organizerId', '=', ada.user.id)
      .where('status', '=', 'published')
      .execute();
    assert.deepEqual(live, []);
  }
});

test('a request whose body arrives after the deletion is refused, and told why', async () => {
  const { ada, person, trace } = await newPerson();
  const slow = request(`${server.url}/registrations`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ada.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  await ada.get('/me');
  await ada.post('/me/deletion');
  slow.end(JSON.stringify(orderOf(event.plain, [person])));
  const [response] = await once(slow, 'response');
  assert.equal(response.resume().statusCode, 401);
  assert.deepEqual(await tablesWith(server, [trace]), []);
  assert.equal((await ada.get('/me')).body.reason, 'erased');
});

// Only SQLite has a file to clean.
if (!isPostgres) {
  test('during a backup the answer is 202, and the file is cleaned after it', async () => {
    const { ada, trace } = await newPerson();
    // A backup is one long read by another process.
    const backup = await openDatabase(server.services.config, console);
    await backup.bus.close();
    await sql`begin deferred`.execute(backup.db);
    await sql`select count(*) from users`.execute(backup.db);
    const { status, body } = await ada.post('/me/deletion');
    assert.deepEqual([status, body], [202, { erased: false }]);

    await backup.db.destroy();
    await server.services.jobs.runNow(ERASURE_JOB);
    assert.deepEqual(await placesWith(server, [trace]), []);
  });
}
