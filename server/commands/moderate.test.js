import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCli } from '../testing/process.js';
import { seedEvent, seedTickets } from '../testing/seed.js';
import { startServer } from '../testing/server.js';
import { printedCode } from '../testing/signIn.js';
import { until } from '../testing/until.js';

const server = await startServer();
after(server.close);
const foyer = async (...args) => (await runCli(server.env, ...args)).stdout;
const isInFeed = async (reader, { id }) =>
  (await reader.get('/events')).body.events.some(event => event.id === id);

async function signIn({ email }) {
  await server.stranger.post('/auth/email/request', { email });
  const code = printedCode(server.printed, email);
  return server.stranger.post('/auth/email/verify', { email, code });
}

test('trust reaches a running server, and an unknown address is named', async () => {
  const olga = await server.newUser();
  assert.equal(
    (await olga.patch('/me', { trusted: true })).body.trusted,
    false,
  );
  assert.match(
    await foyer('trust', olga.user.email.toUpperCase()),
    /is now trusted/,
  );
  await until(
    'she is trusted',
    async () => (await olga.get('/me')).body.trusted,
  );
  await assert.rejects(foyer('trust', 'nobody@example.com'), {
    code: 1,
    stderr: 'No account has the address nobody@example.com.\n',
  });
});

test('unpublish takes down one event, given its link', async () => {
  const [olga, reader] = [await server.newUser(), await server.newUser()];
  const junk = await seedEvent(server.services, olga.user.id, {
    title: 'Junk\u001b[2J',
  });
  const other = await seedEvent(server.services, olga.user.id);
  assert.equal(
    await foyer('unpublish', `${server.url}/app/events/${junk.id}`),
    `“Junk [2J” is a draft again.\nIts organizer is ${olga.user.email}.\n`,
  );
  assert.equal((await reader.get(`/events/${junk.id}`)).status, 404);
  assert.equal(await isInFeed(reader, other), true);
});

test('ban signs an account out, keeps it out and takes its events down, until it is lifted', async () => {
  const [mal, guest] = [await server.newUser(), await server.newUser()];
  const empty = await seedEvent(server.services, mal.user.id);
  const sold = await seedEvent(server.services, mal.user.id);
  await seedTickets(server.services, sold.plain, [
    { name: 'Guest', email: guest.user.email },
  ]);
  await mal.get('/me');

  await foyer('ban', mal.user.email);
  await until(
    'he is out',
    async () => (await mal.get('/me')).body.reason === 'banned',
  );
  assert.equal((await signIn(mal.user)).body.error, 'banned');
  assert.deepEqual(
    [await isInFeed(guest, empty), await isInFeed(guest, sold)],
    [false, false],
  );
  assert.equal(
    (await guest.get('/me/tickets')).body.tickets[0].status,
    'cancelled',
  );
  assert.equal(
    (await guest.get('/me/notifications')).body.notifications.length,
    1,
  );

  await foyer('ban', mal.user.email, '--remove');
  assert.equal((await signIn(mal.user)).status, 200);
});
