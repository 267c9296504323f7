import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedDoor } from '../testing/door.js';
import { startServer } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';
import { until } from '../testing/until.js';
import {
  MAX_MESSAGES_PER_BEAT,
  MAX_MESSAGE_BYTES,
  MAX_SOCKETS_PER_ACCOUNT,
  MAX_UNSENT_BYTES_PER_ACCOUNT,
} from './sockets.js';

const server = await startServer({ RATE_LIMITS: 'on' });
after(server.close);
const { staff, organizer, event } = await seedDoor(server);
const watch = { type: 'door.watch', eventId: event.id };

async function open(t, person = staff) {
  const client = await openSocket(t, server.url, person);
  const closed = new Promise(resolve => {
    client.socket.once('close', resolve);
  });
  return { ...client, closed };
}

async function answerTo(client, text) {
  client.socket.send(text);
  const { type, error } = await client.next();
  return error ?? type;
}

test('a message may fill the limit, and a longer one closes the socket', async t => {
  const client = await open(t);
  const full = JSON.stringify(watch).padEnd(MAX_MESSAGE_BYTES);
  assert.equal(await answerTo(client, full), 'door.watching');
  client.socket.send(`${full} `);
  assert.equal(await client.closed, 1009);
});

test('a malformed message is refused, and the socket goes on', async t => {
  const client = await open(t);
  const deep = JSON.stringify({ ...watch, more: [] }).replace(
    '[]',
    '['.repeat(5000) + ']'.repeat(5000),
  );
  for (const text of [
    '{',
    'null',
    '{"type":"none"}',
    '{"type":"door.watch"}',
    deep,
  ])
    assert.equal(await answerTo(client, text), 'malformed');
  assert.equal(await answerTo(client, JSON.stringify(watch)), 'door.watching');
});

test('a flood of messages is told so, and closed', async t => {
  const client = await open(t);
  for (let sent = 1; sent < MAX_MESSAGES_PER_BEAT; sent += 1)
    client.send({ ...watch, type: 'door.leave' });
  assert.equal(await answerTo(client, JSON.stringify(watch)), 'door.watching');
  assert.equal(await answerTo(client, JSON.stringify(watch)), 'rate_limited');
  assert.equal(await client.closed, 1013);
});

test('an account holds a limited number of sockets', async t => {
  const held = [];
  while (held.length < MAX_SOCKETS_PER_ACCOUNT)
    held.push(await open(t, organizer));
  const asking = JSON.stringify(watch);
  assert.equal(await answerTo(held.at(-1), asking), 'door.watching');
  const extra = await open(t, organizer);
  assert.equal((await extra.next()).error, 'too_many_sockets');
  assert.equal(await extra.closed, 1013);
  assert.equal(await answerTo(await open(t), asking), 'door.watching');

  held[0].socket.close();
  await until(
    'a closed socket makes room',
    async () =>
      (await answerTo(await open(t, organizer), asking)) === 'door.watching',
  );
});

test('a ping is answered, and a refusal names its message', async t => {
  const client = await open(t, organizer);
  assert.equal(await answerTo(client, '{"type":"ping"}'), 'pong');
  client.send({ type: 'message', id: event.id });
  const { error, id } = await client.next();
  assert.deepEqual([error, id], ['malformed', event.id]);
});

test('an account that joined by QR uses the socket for its door only', async t => {
  const { body: link } = await organizer.post(
    `/events/${event.id}/join-codes`,
    {},
  );
  const { body: joined } = await server.stranger.post('/auth/join', {
    code: link.code,
    name: 'Vic',
  });
  await organizer.post(`/staff/${joined.staffRole.id}/approve`);
  const client = await open(t, joined);
  const answers = [];
  for (const message of [
    { type: 'join', groupId: event.id },
    { type: 'message', groupId: event.id, body: 'Hi' },
    { type: 'inbox.watch' },
    { type: 'ping' },
    watch,
  ]) {
    answers.push(await answerTo(client, JSON.stringify(message)));
  }
  assert.deepEqual(answers, [
    ...Array(3).fill('forbidden'),
    'pong',
    'door.watching',
  ]);
});

test("an account's sockets that are never read share one bound", async t => {
  const person = await server.newUser();
  for (let n = 0; n < 8; n += 1) (await open(t, person)).socket.pause();
  const clients = server.services.sockets.clientsOf(person.user.id);
  const frame = JSON.stringify('x'.repeat(256 * 1024));
  let most = 0;
  for (let round = 0; round < 60; round += 1) {
    clients.forEach(client => client.send(frame));
    const unsent = clients.reduce((sum, it) => sum + it.unsentBytes(), 0);
    most = Math.max(most, unsent);
  }
  const share = most / MAX_UNSENT_BYTES_PER_ACCOUNT;
  assert.ok(share > 0.9 && share < 1.1, `${most} bytes were held`);
});
