import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { action, seedDoor } from '../../testing/door.js';

import { inHours } from '../../testing/seed.js';
import { apiClient, startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';
import { MAX_WAITING } from './join.js';
import { JOINS_PER_MINUTE } from './joinRoutes.js';

const server = await startServer({ PUBLIC_URL: 'https://foyer.example' });
after(server.close);

async function showQr(on = server) {
  const door = await seedDoor(on);
  const route = `/events/${door.event.id}`;
  const { body: qr } = await door.organizer.post(`${route}/join-codes`, {});
  return { ...door, route, qr };
}

const ask = (qr, fields, who = server.stranger) =>
  who.post('/auth/join', { code: qr.code, name: 'Vic', ...fields });

async function joined(qr, fields) {
  const { status, body } = await ask(qr, fields);
  assert.equal(status, 200, body.message);
  return { ...body, ...apiClient(server.url, body.token) };
}

const approve = (door, { staffRole }) =>
  door.organizer.post(`/staff/${staffRole.id}/approve`);
const listStatus = async (who, { route }) =>
  (await who.get(`${route}/codes`)).status;
const checkIn = (who, { event, ticket }) =>
  who.post('/checkins', {
    eventId: event.id,
    deviceId: randomUUID(),
    actions: [action('checkin', ticket)],
  });
const resume = ({ secret }) => server.stranger.post('/auth/resume', { secret });
const waitingAt = async ({ organizer, route }) =>
  (await organizer.get(`${route}/staff?limit=200`)).body.staff.filter(
    role => role.status === 'waiting',
  );
const setRow = (table, id, fields) =>
  server.db.updateTable(table).set(fields).where('id', '=', id).execute();

test('a volunteer waits under a number, gets nothing until accepted, and then works the door', async () => {
  const door = await showQr();
  assert.equal(door.qr.url, `https://foyer.example/app/join/${door.qr.code}`);
  const vic = await joined(door.qr);
  assert.equal(vic.user.email, null);
  const [row] = await waitingAt(door);
  const [request] = (await vic.get('/me/doors')).body.requests;
  assert.match(row.number, /^\d{4}$/);
  assert.deepEqual([row.displayName, row.number], ['Vic', request.number]);
  assert.equal(await listStatus(vic, door), 403);
  assertRefused(await checkIn(vic, door), 403, 'forbidden');

  assert.equal((await approve(door, vic)).body.status, 'active');
  assert.equal((await approve(door, vic)).body.status, 'active');
  assert.equal(await listStatus(vic, door), 200);
  assert.equal((await checkIn(vic, door)).body.results[0].outcome, 'accepted');
  assert.equal(await listStatus(vic, await showQr()), 403);
});

test('asking twice with one secret is one request', async () => {
  const door = await showQr();
  const secret = randomUUID();
  const both = await Promise.all([1, 2].map(() => joined(door.qr, { secret })));
  assert.deepEqual(both[0].staffRole, both[1].staffRole);
  assert.equal((await waitingAt(door)).length, 1);
});

test('the secret resumes the same account, and a removed one stays removed', async () => {
  const door = await showQr();
  const vic = await joined(door.qr);
  await approve(door, vic);
  await vic.post('/auth/sign-out');
  const { body: back } = await resume(vic);
  assert.equal(back.user.id, vic.user.id);
  assert.equal(await listStatus(apiClient(server.url, back.token), door), 200);
  assertRefused(await resume({ secret: randomUUID() }), 404, 'account_ended');

  await door.organizer.delete(`/staff/${vic.staffRole.id}`);
  const removed = apiClient(server.url, (await resume(vic)).body.token);
  assert.equal(await listStatus(removed, door), 403);
  const { results } = (await checkIn(removed, door)).body;
  assert.equal(results[0].reason, 'staff_removed');
  const { secret } = vic;
  assertRefused(await ask(door.qr, { secret }), 409, 'staff_removed');
  assertRefused(await approve(door, vic), 409, 'not_waiting');
});

test('someone who was turned away can send nothing, and may ask again', async () => {
  const door = await showQr();
  const vic = await joined(door.qr);
  await door.organizer.delete(`/staff/${vic.staffRole.id}`);
  assertRefused(await checkIn(vic, door), 403, 'forbidden');
  const again = await joined(door.qr, { secret: vic.secret });
  assert.equal(again.staffRole.status, 'waiting');
});

test('someone who is signed in joins as themselves, and cannot accept themselves', async () => {
  const door = await showQr();
  const [nina, invited] = [await server.newUser(), await server.newUser()];
  const { body } = await ask(door.qr, {}, nina);
  assert.deepEqual([body.user.id, body.secret], [nina.user.id, undefined]);
  for (const verb of ['accept', 'approve']) {
    const answer = await nina.post(`/staff/${body.staffRole.id}/${verb}`);
    assertRefused(answer, 403, 'forbidden');
  }
  assert.equal(await listStatus(nina, door), 403);

  const { email } = invited.user;
  await door.organizer.post(`${door.route}/staff`, { email });
  assert.equal(
    (await ask(door.qr, {}, invited)).body.staffRole.status,
    'active',
  );
  assertRefused(await ask(door.qr, {}, door.organizer), 409, 'own_event');
});

test('inviting someone who waits accepts them, in the role that it names', async () => {
  const door = await showQr();
  const nina = await server.newUser();
  await ask(door.qr, {}, nina);
  const invitation = { email: nina.user.email, role: 'manager' };
  const { body } = await door.organizer.post(`${door.route}/staff`, invitation);
  assert.deepEqual([body.status, body.role], ['active', 'manager']);
});

test('a code ends after a day, and with its event', async () => {
  const [old, cancelled] = [await showQr(), await showQr()];
  const hoursLeft = (Date.parse(old.qr.expiresAt) - Date.now()) / 3_600_000;
  assert.equal(Math.round(hoursLeft), 24);
  await setRow('joinCodes', old.qr.id, { expiresAt: inHours(-0.01) });
  assertRefused(await ask(old.qr), 404, 'join_code_gone');
  await cancelled.organizer.put(cancelled.route, { status: 'cancelled' });
  assertRefused(await ask(cancelled.qr), 409, 'event_cancelled');
});

test('withdrawing a flooded code clears its requests, and keeps those accepted', async () => {
  const door = await showQr();
  const vic = await joined(door.qr);
  await approve(door, vic);
  const numbers = new Set();
  for (let sent = 0; sent < MAX_WAITING; sent += 1) {
    numbers.add((await joined(door.qr)).staffRole.number);
  }
  assert.equal(numbers.size, MAX_WAITING);
  assertRefused(await ask(door.qr), 429, 'too_many_waiting');

  await door.organizer.delete(`/join-codes/${door.qr.id}`);
  assertRefused(await ask(door.qr), 404, 'join_code_gone');
  const fresh = await door.organizer.post(`${door.route}/join-codes`, {});
  await joined(fresh.body, { name: 'Real' });
  assert.deepEqual(
    (await waitingAt(door)).map(it => it.displayName),
    ['Real'],
  );
  assert.equal(await listStatus(vic, door), 200);
});

test('the account ends a week after the event, and the log keeps its name', async () => {
  const door = await showQr();
  const vic = await joined(door.qr, { name: 'Vic Amari' });
  await approve(door, vic);
  await checkIn(vic, door);
  const statusAfter = async days => {
    await setRow('events', door.event.id, { endAt: inHours(-24 * days) });
    await server.services.jobs.runNow('ended volunteers');
    return (await vic.get('/me/doors')).status;
  };
  assert.equal(await statusAfter(6.9), 200);
  assert.equal(await statusAfter(7.1), 401);
  assertRefused(await resume(vic), 404, 'account_ended');
  const log = await door.organizer.get(`${door.route}/door/log.csv`);
  assert.match(log.body, /Vic Amari/);
});

test('joining is rate-limited', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  const { qr } = await showQr(limited);
  for (let sent = 0; sent < JOINS_PER_MINUTE; sent += 1) {
    assert.equal((await ask(qr, {}, limited.stranger)).status, 200);
  }
  assertRefused(await ask(qr, {}, limited.stranger), 429, 'rate_limited');
});
