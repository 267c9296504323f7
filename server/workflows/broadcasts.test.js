import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { MAX_BROADCAST_BODY } from '../../rules/broadcasts.js';
import { seedAudience, seedTickets } from '../testing/seed.js';
import { freshEnv, openServer, startServer } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';
import { assertRefused, openSale } from '../testing/tickets.js';
import { TICKETS_PER_SLICE } from './audience.js';
import { BROADCASTS_PER_HOUR } from './broadcasts.js';
import { FAN_OUT_JOB } from './fanOuts.js';

const server = await startServer({ RATE_LIMITS: 'on' });
after(server.close);

const message = fields => ({
  id: randomUUID(),
  title: 'Gate B',
  body: 'Use gate B tonight.',
  ...fields,
});
const send = ({ organizer, event }, body, sender = organizer) =>
  sender.post(`/events/${event.id}/broadcasts`, body);

async function toldOf({ rows }, { id }, { services } = server) {
  await services.fanOuts.idle();
  const told = await rows('notifications', { sourceId: id });
  return told.map(it => it.userId).sort();
}
const idsOf = (...people) => people.map(({ user }) => user.id).sort();

test('a broadcast reaches holders and buyers once each, whole, and is pushed', async t => {
  const sale = await openSale(server);
  const [friend, leaver] = [await server.newUser(), await server.newUser()];
  const { email } = friend.user;
  await sale.buy([{ email }, { email }, {}]);
  const [ticket] = await sale.buy([{ email: leaver.user.email }]);
  await leaver.post(`/tickets/${ticket.id}/cancel`);
  const socket = await openSocket(t, server.url, friend);

  const sent = message({ body: 'ñ'.repeat(MAX_BROADCAST_BODY) });
  const { status, body } = await send(sale, sent);
  assert.deepEqual([status, body], [201, { recipients: 2 }]);
  assert.deepEqual(await toldOf(sale, sent), idsOf(sale.buyer, friend));
  const { notification } = await socket.next('notification');
  const { kind, targetType, targetId, eventTitle, read } = notification;
  assert.deepEqual(
    [kind, targetType, targetId, eventTitle, read, notification.body],
    ['broadcast', 'event', sale.event.id, 'Harbour Lights', false, sent.body],
  );
  const list = await friend.get('/me/notifications');
  assert.deepEqual(list.body.notifications[0], notification);
});

test('one to a level skips the other levels, and a buyer whose ticket has gone', async () => {
  const sale = await openSale(server);
  const heir = await server.newUser();
  await sale.buy();
  const [ticket] = await sale.buy([{}], sale.event.vip);
  const offer = await sale.buyer.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: heir.user.email,
  });
  await heir.post(`/transfers/${offer.body.id}/accept`, {});
  const sent = message({ levelId: sale.event.vip.id });
  assert.deepEqual((await send(sale, sent)).body, { recipients: 1 });
  assert.deepEqual(await toldOf(sale, sent), idsOf(heir));
});

test('repeats of a request send once, and its id serves no other text', async () => {
  const sale = await openSale(server);
  await sale.buy();
  const sent = message();
  const answers = await Promise.all([send(sale, sent), send(sale, sent)]);
  answers.push(await send(sale, sent));
  answers.forEach(({ body }) => assert.deepEqual(body, { recipients: 1 }));
  assertRefused(await send(sale, { ...sent, body: 'No' }), 409, 'id_taken');
  assertRefused(await send(await openSale(server), sent), 409, 'id_taken');
  assert.deepEqual(await toldOf(sale, sent), idsOf(sale.buyer));
});

test('an attendee cannot send one, and it needs a title and a level of the event', async () => {
  const sale = await openSale(server);
  assertRefused(await send(sale, message(), sale.buyer), 403, 'forbidden');
  assertRefused(await send(sale, message({ title: ' ' })), 400, 'malformed');
  const elsewhere = message({ levelId: randomUUID() });
  assertRefused(await send(sale, elsewhere), 404, 'not_found');
  assert.deepEqual(await sale.rows('fanOuts', { eventId: sale.event.id }), []);
});

test('without SMTP, holders with no account are counted as unreachable', async () => {
  const sale = await openSale(server);
  await sale.buy([{}, {}]);
  const { body } = await sale.organizer.get(
    `/events/${sale.event.id}/audience`,
  );
  assert.deepEqual(body, {
    people: 1,
    notified: 1,
    mailed: 0,
    waiting: 0,
    unreachable: 2,
  });
});

test('broadcasts past the hourly limit are refused', async () => {
  const sale = await openSale(server);
  for (let sent = 0; sent < BROADCASTS_PER_HOUR; sent += 1) {
    assert.equal((await send(sale, message())).status, 201);
  }
  assertRefused(await send(sale, message()), 429, 'rate_limited');
});

test('one that broke off is finished after a restart, and nobody hears twice', async t => {
  const env = await freshEnv();
  const first = await openServer(env);
  const sale = await openSale(first);
  const guests = Array(TICKETS_PER_SLICE * 3).fill({ name: 'Guest' });
  await seedTickets(first.services, sale.event.plain, guests);
  await seedAudience(first.services, sale.event.id);
  // The second slice is written, but never committed.
  const { push, log } = first.services;
  const { send: realSend } = push;
  t.mock.method(log, 'error', () => {});
  t.mock.method(push, 'send').mock.mockImplementationOnce(async (...args) => {
    await realSend(...args);
    throw new Error('The power went out');
  }, 1);
  const sent = message();
  assert.equal((await send(sale, sent)).body.recipients, guests.length);
  assert.equal((await toldOf(sale, sent, first)).length, TICKETS_PER_SLICE);
  await first.close();

  const { db, services, close } = await openServer(env);
  t.after(async () => {
    await close();
    await rm(env.DATA_DIR, { recursive: true });
  });
  await services.jobs.runNow(FAN_OUT_JOB);
  await services.fanOuts.idle();
  const told = await db.selectFrom('notifications').select('userId').execute();
  assert.equal(told.length, guests.length);
  assert.equal(new Set(told.map(it => it.userId)).size, guests.length);
});
