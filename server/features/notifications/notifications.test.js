import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inCommit } from '../../platform/database/inCommit.js';
import { startServer } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';
import { assertRefused, openSale } from '../../testing/tickets.js';
import { eraseNotifications } from './queries.js';

const server = await startServer();
after(server.close);

const ABOUT = { kind: 'news', targetType: 'event', targetId: randomUUID() };
const push = (title, ...people) =>
  inCommit(server.services, commit =>
    server.services.push.send(
      people.map(({ user }) => user.id),
      title,
      'Body',
      { commit, about: people.map(() => ABOUT) },
    ),
  );
const pageOf = async (person, query = '') =>
  (await person.get(`/me/notifications${query}`)).body;
const listOf = async person => (await pageOf(person)).notifications;
const unreadOf = async person =>
  (await person.get('/me/notifications/unread')).body.unread;

test('registering gives a token, which is kept as the pushToken', async () => {
  const ada = await server.newUser();
  const register = async () => (await ada.post('/me/push-token')).body.token;
  const token = await register();
  assert.match(token, /^[\w-]{21}$/);
  assert.equal(await register(), token);
  assert.equal((await ada.get('/me')).body.pushToken, token);
});

test('a push goes to each socket of its user, and to nobody else', async t => {
  const [ada, bob] = [await server.newUser(), await server.newUser()];
  const sockets = await Promise.all(
    [ada, ada, bob].map(person => openSocket(t, server.url, person)),
  );
  await push('For Ada', ada);
  await push('For Bob', bob);
  const heard = await Promise.all(sockets.map(it => it.next('notification')));
  assert.deepEqual(
    heard.map(({ notification }) => notification.title),
    ['For Ada', 'For Ada', 'For Bob'],
  );
});

test('the entry exists even when delivery fails', async t => {
  const ada = await server.newUser();
  const failures = t.mock.method(server.services.log, 'error', () => {});
  t.mock.method(server.services.sockets, 'clientsOf', () => {
    throw new Error('No sockets today');
  });
  await push('Kept', ada);
  assert.equal((await listOf(ada))[0].title, 'Kept');
  assert.equal(failures.mock.callCount(), 1);
});

test('the list pages from the newest', async () => {
  const ada = await server.newUser();
  for (const title of ['1', '2', '3']) await push(title, ada);
  const first = await pageOf(ada, '?limit=2');
  const last = await pageOf(ada, `?limit=2&cursor=${first.cursor}`);
  assert.deepEqual(
    [first, last].map(page => page.notifications.map(it => it.title)),
    [['3', '2'], ['1']],
  );
  assert.equal(last.cursor, null);
});

test("they follow the reader's language, and one that 0.1.0 stored still opens", async () => {
  const { buyer, organizer, event, buy } = await openSale(server);
  await push('As it was stored', buyer);
  await buy();
  const times = {
    startAt: '2099-07-01T18:00:00Z',
    endAt: '2099-07-01T20:00:00Z',
  };
  await organizer.put(`/events/${event.id}`, times);
  await server.services.fanOuts.idle();
  await buyer.patch('/me', { locale: 'es' });
  const list = await listOf(buyer);
  assert.deepEqual(
    list.map(it => it.title),
    [
      'Harbour Lights cambia de fecha u hora',
      'Inscripción confirmada',
      'As it was stored',
    ],
  );
  assert.match(
    list[0].body,
    /^Ahora: miércoles, 1 de julio de 2099.* 20:00 – 22:00/,
  );
});

test('an offer and an invitation say what became of them, to their recipient', async () => {
  const { buyer, organizer, event, buy } = await openSale(server);
  const ada = await server.newUser();
  const { email } = ada.user;
  const [ticket] = await buy();
  const role = await organizer.post(`/events/${event.id}/staff`, { email });
  const offer = await buyer.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: email,
  });
  const statusesOf = async person =>
    (await listOf(person)).map(it => it.requestStatus);
  assert.deepEqual(await statusesOf(ada), ['pending', 'invited']);
  await ada.post(`/transfers/${offer.body.id}/cancel`);
  await organizer.delete(`/staff/${role.body.id}`);
  assert.deepEqual(await statusesOf(ada), ['cancelled', 'removed']);
  assert.deepEqual(await statusesOf(buyer), [null, null]);
});

test('a notice that names a holder goes with the account that they make later', async () => {
  const { buyer, organizer, buy } = await openSale(server);
  const [ticket] = await buy([{ name: 'Noa' }]);
  await organizer.post(`/tickets/${ticket.id}/cancel`);
  const namesNoa = async () =>
    JSON.stringify(await listOf(buyer)).includes('Noa');
  assert.equal(await namesNoa(), true);
  const noa = await server.newUser({ email: ticket.holderEmail });
  await eraseNotifications(server.db, noa.user.id);
  assert.equal(await namesNoa(), false);
});

test('only its user marks a notification read, one or all', async () => {
  const [ada, bob] = [await server.newUser(), await server.newUser()];
  for (const title of ['1', '2', '3']) await push(title, ada, bob);
  const route = `/notifications/${(await listOf(ada))[1].id}/read`;
  assertRefused(await bob.post(route), 404, 'not_found');
  assert.deepEqual((await ada.post(route)).body, { unread: 2 });
  assert.deepEqual(
    (await listOf(ada)).map(it => it.read),
    [false, true, false],
  );
  await ada.post('/me/notifications/read');
  assert.deepEqual([await unreadOf(ada), await unreadOf(bob)], [0, 3]);
});

test('each kind says what its target is, and goes when the person it names does', async () => {
  const { buyer, organizer, event, buy } = await openSale(server);
  const heir = await server.newUser();
  const { email } = heir.user;
  const [ticket] = await buy();
  const role = await organizer.post(`/events/${event.id}/staff`, { email });
  const offer = await buyer.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: email,
  });
  await heir.post(`/transfers/${offer.body.id}/accept`, {});
  await organizer.put(`/events/${event.id}`, { status: 'cancelled' });
  const targetsOf = async person =>
    (await listOf(person)).map(it => [it.kind, it.targetType, it.targetId]);
  const cancelled = ['registration', 'event', event.id];
  const transfer = ['transfer', 'transfer', offer.body.id];
  const registered = ['registration', 'ticket', ticket.id];
  assert.deepEqual(await targetsOf(buyer), [cancelled, transfer, registered]);
  assert.deepEqual(await targetsOf(heir), [
    cancelled,
    transfer,
    ['staff_invite', 'staff_role', role.body.id],
  ]);

  await eraseNotifications(server.db, organizer.user.id);
  assert.deepEqual(await targetsOf(heir), [cancelled, transfer]);
  await eraseNotifications(server.db, heir.user.id);
  assert.deepEqual(await targetsOf(heir), []);
  assert.deepEqual(await targetsOf(buyer), [cancelled, registered]);
});
