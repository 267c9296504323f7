import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedEvent, seedStaff, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';
import { USER_CHANGED } from '../../features/accounts/sessions.js';
import { up } from './migrations/21-addresses.js';

const SPELLINGS = [
  'jose\u0301@münchen.de',
  'josé@xn--mnchen-3ya.de',
  'josé@münchen.de',
];

test('accounts that differed only in spelling become one, with all that each had', async t => {
  const server = await startServer();
  t.after(server.close);
  const { db, services } = server;
  const olga = await server.newUser();
  const event = await seedEvent(services, olga.user.id);
  const twins = [];
  for (const email of SPELLINGS) {
    const twin = await server.newUser({ email });
    twins.push(twin);
    await seedTickets(services, event.plain, [{ name: 'José', email }], {
      buyerId: twin.user.id,
    });
    await seedEvent(services, twin.user.id);
    await twin.put(`/events/${event.id}/favorite`);
    await db
      .insertInto('passwords')
      .values({ userId: twin.user.id, hash: 'x' })
      .execute();
    const { id: groupId } = (await twin.post(`/events/${event.id}/thread`))
      .body;
    const line = await openSocket(t, server.url, twin);
    line.send({ type: 'join', groupId });
    line.send({ type: 'message', groupId, body: email });
    await line.next('message');
  }
  await seedStaff(services, event.id, twins[0].user);
  await olga.post(`/events/${event.id}/staff`, { email: SPELLINGS[2] });

  await db.transaction().execute(up);
  services.bus.publish(USER_CHANGED, {});
  const users = await Promise.all(
    twins.map(async twin => (await twin.get('/me')).body),
  );
  assert.equal(new Set(users.map(user => user.id)).size, 1);
  assert.equal(users[0].email, SPELLINGS[2]);
  const read = async path => (await twins[1].get(path)).body;
  const { tickets } = await read('/me/tickets');
  assert.deepEqual(
    tickets.map(it => it.holderEmail),
    Array(3).fill(SPELLINGS[2]),
  );
  assert.equal((await read('/me/events')).events.length, 3);
  assert.equal((await read('/me/favorites')).events.length, 1);
  assert.equal((await read(`/events/${event.id}/codes`)).tickets.length, 3);
  const { id } = (await twins[1].post(`/events/${event.id}/thread`)).body;
  const { messages } = await read(`/groups/${id}/messages`);
  assert.deepEqual(new Set(messages.map(it => it.body)), new Set(SPELLINGS));
});
