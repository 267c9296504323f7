import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, readdir, rm, stat } from 'node:fs/promises';
import https from 'node:https';
import { connect } from 'node:net';
import { test } from 'node:test';
import { v7 as newId } from 'uuid';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { freePort } from '../testing/postgres.js';
import { runCli, spawnServer } from '../testing/process.js';
import { inHours, seedEvent, seedTickets } from '../testing/seed.js';
import {
  apiClient,
  freshEnv,
  openServer,
  startServer,
} from '../testing/server.js';
import { openSocket } from '../testing/socket.js';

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
  await assert.rejects(runCli(env, 'demo'), {
    code: 1,
    stderr: new RegExp(`^Foyer cannot listen .*:${env.PORT}.*another PORT`),
  });
});

async function serving(t, settings) {
  const env = await freshEnv();
  const server = await spawnServer({ ...env, ...settings?.(env) });
  t.after(async () => {
    await server.kill();
    await rm(env.DATA_DIR, { recursive: true });
  });
  return { ...server, env };
}

test('a wrong setting stops the start, by name and without its value', async () => {
  await assert.rejects(runCli({ SMTP_URL: 'me:hunter2@mail' }, 'serve'), {
    code: 1,
    stderr:
      'SMTP_URL is wrong: it must be a URL that starts with smtp:// or smtps://.\n',
  });
});

test('with a certificate it serves HTTPS', async t => {
  const { env, printed } = await serving(t, ({ DATA_DIR }) => {
    const files = {
      TLS_CERT: `${DATA_DIR}/cert.pem`,
      TLS_KEY: `${DATA_DIR}/key.pem`,
    };
    const flags = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost'.split(
      ' ',
    );
    execFileSync(
      'openssl',
      [...flags, '-out', files.TLS_CERT, '-keyout', files.TLS_KEY],
      { stdio: 'ignore' },
    );
    return files;
  });
  assert.equal(printed[0], `Foyer is at https://localhost:${env.PORT}`);
  const ca = await readFile(`${env.DATA_DIR}/cert.pem`);
  const request = https.get(`https://127.0.0.1:${env.PORT}/health`, {
    ca,
    servername: 'localhost',
  });
  assert.equal((await once(request, 'response'))[0].resume().statusCode, 200);
});

test('an address for phones comes with a QR code, and a word on HTTPS', async t => {
  const server = await serving(t, () => ({ PUBLIC_URL: 'http://door.test/' }));
  await server.kill('SIGTERM');
  assert.match(
    server.printed.join('\n'),
    /▄[^]*Foyer is at http:\/\/door.test\nThere is no HTTPS/,
  );
});

test('SIGTERM closes the sockets and ends well, with no secret printed', async t => {
  const server = await serving(t);
  const user = await server.signIn('sam@example.com');
  const { socket } = await openSocket(t, server.url, user);
  // A client that never closes its side of a refused upgrade.
  const refused = connect({
    port: server.env.PORT,
    host: '127.0.0.1',
    allowHalfOpen: true,
  });
  t.after(() => refused.destroy());
  refused.write(
    'GET /ws?token=wrong-token HTTP/1.1\r\nHost: x\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  assert.match(String(await once(refused, 'data')), /^HTTP\/1.1 401/);

  const [exit] = await Promise.all([
    server.kill('SIGTERM'),
    once(socket, 'close'),
  ]);
  assert.deepEqual(exit, [0, null]);
  const output = server.printed.join('\n');
  assert.ok(
    ![user.token, 'wrong-token'].some(secret => output.includes(secret)),
  );
});

test('a second server on one SQLite file is refused, and its files are private in any folder', async t => {
  const env = await freshEnv(null);
  await (await openServer(env)).close();
  await chmod(env.DATA_DIR, 0o755);
  await chmod(`${env.DATA_DIR}/foyer.sqlite`, 0o644);
  const first = await spawnServer(env);
  t.after(async () => {
    await first.kill();
    await rm(env.DATA_DIR, { recursive: true });
  });
  await assert.rejects(
    runCli({ ...env, PORT: String(await freePort()) }, 'serve'),
    {
      code: 1,
      stderr: /^A Foyer server is using /,
    },
  );
  const files = await readdir(env.DATA_DIR);
  assert.ok(files.includes('foyer.sqlite-wal'));
  for (const file of files) {
    const { mode } = await stat(`${env.DATA_DIR}/${file}`);
    assert.equal(mode.toString(8).slice(-3), '600', file);
  }
});
