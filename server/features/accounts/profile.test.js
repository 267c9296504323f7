import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import { freePort } from '../../testing/postgres.js';
import { apiClient, openServer, startServer } from '../../testing/server.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

async function openSocket(url, token) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/ws?token=${token}`,
  );
  await once(socket, 'open');
  return socket;
}

test('/config needs no session', async () => {
  assert.deepEqual((await server.stranger.get('/config')).body, {
    demo: false,
    providers: [],
    publicUrl: `http://localhost:${server.env.PORT}`,
    mail: false,
    mapTilesUrl: null,
    mapTilesCredit: null,
  });
});

test('/me needs a session that the server knows', async () => {
  for (const client of [server.stranger, apiClient(server.url, 'unknown')]) {
    const { status, body } = await client.get('/me');
    assert.deepEqual([status, body.error], [401, 'signed_out']);
  }
});

test('a profile change shows at once, and touches only profile fields', async () => {
  const ada = await server.newUser();
  await ada.get('/me');
  const changes = { isOrganizer: true, locale: 'es' };
  const { body } = await ada.patch('/me', {
    ...changes,
    displayName: '  Ada ',
    id: 'mine',
    email: 'other@example.com',
  });
  assert.deepEqual(body, {
    ...ada.user,
    ...changes,
    localeChosen: true,
    displayName: 'Ada',
  });
  assert.deepEqual((await ada.get('/me')).body, body);
  assert.deepEqual((await ada.patch('/me', {})).body, body);
});

test('a bad profile change names its fields and changes nothing', async () => {
  const ada = await server.newUser();
  const { status, body } = await ada.patch('/me', {
    displayName: '  ',
    isOrganizer: null,
    locale: 'xx',
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), [
    'displayName',
    'isOrganizer',
    'locale',
  ]);
  assert.deepEqual((await ada.get('/me')).body, ada.user);
});

test('signing out ends that session and its sockets on every process', async t => {
  // Only PostgreSQL serves several processes.
  const servers = [server];
  if (server.env.DATABASE_URL) {
    servers.push(
      await openServer({ ...server.env, PORT: String(await freePort()) }),
    );
    t.after(servers[1].close);
  }
  const phone = await server.newUser();
  const laptopToken = await server.services.sessions.start(phone.user.id);
  const laptopSocket = await openSocket(server.url, laptopToken);
  t.after(() => laptopSocket.terminate());
  const sockets = await Promise.all(
    servers.map(({ url }) => openSocket(url, phone.token)),
  );
  const closed = Promise.all(sockets.map(socket => once(socket, 'close')));

  assert.equal((await phone.post('/auth/sign-out')).status, 204);
  await closed;
  for (const { url } of servers) {
    assert.equal((await apiClient(url, phone.token).get('/me')).status, 401);
    assert.equal((await apiClient(url, laptopToken).get('/me')).status, 200);
  }
  assert.equal(laptopSocket.readyState, WebSocket.OPEN);
});
