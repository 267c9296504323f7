// Two `foyer serve` processes on a PostgreSQL of this file's own.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { action, seedDoor } from '../testing/door.js';
import { freePort, startPostgres } from '../testing/postgres.js';
import { spawnServer } from '../testing/process.js';
import { startRelay } from '../testing/relay.js';
import { inHours, seedAudience, seedTickets } from '../testing/seed.js';
import { apiClient, freshEnv, openServer } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';
import { openSale } from '../testing/tickets.js';
import { until } from '../testing/until.js';
import { FAN_OUT_JOB } from '../workflows/fanOuts.js';
import { BUS_GAP } from './database/bus.js';
import { updateMany } from './database/dialect.js';

const postgres = await startPostgres();
const env = await freshEnv(postgres.url);
const onFreePort = async settings => ({
  ...env,
  PORT: String(await freePort()),
  ...settings,
});
const local = await openServer(env);
const first = await spawnServer(await onFreePort());
const second = await spawnServer(await onFreePort());
after(async () => {
  await Promise.all([first.kill(), second.kill(), local.close()]);
  postgres.remove();
  await rm(env.DATA_DIR, { recursive: true });
});

const checkIn = ({ url }, { staff, sender }, ticket) =>
  apiClient(url, staff.token).post('/checkins', {
    ...sender,
    actions: [action('checkin', ticket, { live: true })],
  });

const untilHealthy = ({ stranger }) =>
  until(
    'it is healthy',
    async () => (await stranger.get('/health')).status === 200,
  );

async function watch(t, { url }, { organizer, event }) {
  const watcher = await openSocket(t, url, organizer);
  watcher.send({ type: 'door.watch', eventId: event.id });
  await watcher.next('door.watching');
  return watcher;
}

async function nextRow(watcher) {
  const { tickets } = await watcher.next('door.changes');
  return tickets[0] ?? nextRow(watcher);
}

test('a check-in at one process is pushed to a door at the other', async t => {
  const door = await seedDoor(local);
  const watcher = await watch(t, second, door);
  await checkIn(first, door, door.ticket);
  const { id, status } = await nextRow(watcher);
  assert.deepEqual([id, status], [door.ticket.id, 'checked_in']);
});

test('a broadcast at one process is pushed to an attendee at the other', async t => {
  const { organizer, buyer, event, buy } = await openSale(local);
  await buy();
  const socket = await openSocket(t, second.url, buyer);
  await apiClient(first.url, organizer.token).post(
    `/events/${event.id}/broadcasts`,
    { id: randomUUID(), title: 'Gate B', body: 'Use gate B.' },
  );
  let heard;
  while (heard?.kind !== 'broadcast') {
    heard = (await socket.next('notification')).notification;
  }
  assert.deepEqual([heard.title, heard.body], ['Gate B', 'Use gate B.']);
});

test('a reminder that two servers send at once reaches each holder once', async t => {
  const other = await openServer(await onFreePort());
  t.after(other.close);
  const { event, rows } = await openSale(local, { startAt: inHours(30) });
  const guests = Array(1000).fill({ name: 'Guest' });
  await seedTickets(local.services, event.plain, guests);
  await seedAudience(local.services, event.id);
  await updateMany(local.db, 'events', [{ id: event.id, startAt: inHours(5) }]);
  await Promise.all(
    [local, other].map(({ services }) => services.jobs.runNow(FAN_OUT_JOB)),
  );
  await until('it is sent', async () => {
    const [{ doneUpTo }] = await rows('fanOuts', { eventId: event.id });
    return doneUpTo === guests.length;
  });
  await Promise.all([local, other].map(it => it.services.fanOuts.idle()));
  const told = await rows('notifications', { targetId: event.id });
  assert.equal(told.length, guests.length);
  assert.equal(new Set(told.map(it => it.userId)).size, guests.length);
});

test('live check-ins that race across both admit each ticket once', async () => {
  const door = await seedDoor(local, 20);
  for (const ticket of door.tickets) {
    const answers = await Promise.all(
      [first, second, first, second].map(server =>
        checkIn(server, door, ticket),
      ),
    );
    const words = answers.map(
      ({ body }) => body.results[0].reason ?? 'accepted',
    );
    assert.deepEqual(words.sort(), ['accepted', ...Array(3).fill('duplicate')]);
  }
  assert.equal((await door.stored()).length, 20);
});

test('a timed job that is due in two servers runs in one', async t => {
  const other = await openServer(await onFreePort());
  const another = await openServer(await onFreePort());
  const work = t.mock.fn();
  t.mock.timers.enable({ apis: ['setInterval'] });
  for (const { services } of [other, another]) {
    services.jobs.every('count', 3_600_000, work);
  }
  t.mock.timers.tick(3_600_000);
  t.mock.timers.reset();
  // Closing waits for the turns that have begun.
  await Promise.all([other.close(), another.close()]);
  assert.equal(work.mock.callCount(), 1);
});

test('a message that could not be passed on is told to the others as a gap', async () => {
  const other = await openServer(await onFreePort());
  let gaps = 0;
  other.services.bus.subscribe(BUS_GAP, () => {
    gaps += 1;
  });
  local.services.bus.publish('too.long', 'x'.repeat(8000));
  await until('the gap is heard', () => gaps).finally(other.close);
  assert.equal(gaps, 1);
});

test('while PostgreSQL is down they answer 503, and afterwards push again', async t => {
  const door = await seedDoor(local);
  const watcher = await watch(t, second, door);
  const latecomer = await watch(t, second, door);
  const lines = first.printed.length;
  await postgres.crash();

  const answers = await Promise.all(
    Array.from({ length: 100 }, () => checkIn(first, door, door.ticket)),
  );
  const closed = once(latecomer.socket, 'close');
  latecomer.send({ type: 'door.watch', eventId: door.event.id });
  const told = await latecomer.next('error');
  await postgres.start();
  for (const { status, body } of answers)
    assert.deepEqual([status, body.error], [503, 'unavailable']);
  assert.equal(told.error, 'unavailable');
  assert.equal((await closed)[0], 1013);
  assert.ok(first.printed.length - lines < 10, first.printed.join('\n'));

  await untilHealthy(first);
  assert.equal((await checkIn(first, door, door.ticket)).status, 200);
  assert.equal((await nextRow(watcher)).status, 'checked_in');
});

test('a database that falls silent gives 503, not a hang', async t => {
  const relay = await startRelay(t, env.DATABASE_URL);
  const server = await spawnServer(
    await onFreePort({ DATABASE_URL: relay.url }),
  );
  t.after(() => server.kill());
  const door = await seedDoor(local, 2);
  await checkIn(server, door, door.tickets[0]);

  relay.fallSilent();
  const { status, body } = await checkIn(server, door, door.tickets[1]);
  assert.deepEqual([status, body.error], [503, 'unavailable']);
  assert.equal((await server.stranger.get('/health')).status, 503);

  relay.mend();
  await untilHealthy(server);
  const again = await checkIn(server, door, door.tickets[1]);
  assert.equal(again.body.results[0].outcome, 'accepted');
});
