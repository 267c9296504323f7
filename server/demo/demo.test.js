import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { apiClient, freshEnv } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';
import { buildDemo } from './demo.js';

let app;
let env;
let smtp;
let url;
before(async () => {
  smtp = await startSmtp();
  env = { ...(await freshEnv()), HOST: '', SMTP_URL: smtp.url };
  app = await buildDemo(env);
  url = await app.listen({ port: 0, host: '127.0.0.1' });
});
after(async () => {
  const closed = Promise.all([app.close(), smtp.close()]);
  app.server.closeAllConnections();
  await closed;
  await rm(env.DATA_DIR, { recursive: true });
});

async function signIn(email) {
  await apiClient(url).post('/auth/email/request', { email });
  const { body } = await apiClient(url).post('/auth/email/verify', {
    email,
    code: 'any',
  });
  return apiClient(url, body.token);
}

test('a demo stays on loopback, and touches no real data or mail', async () => {
  await signIn('visitor@example.com');
  assert.equal((await apiClient(url).get('/config')).body.demo, true);
  assert.equal(app.services.config.host, '127.0.0.1');
  assert.equal(app.services.config.databaseUrl, undefined);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
  assert.deepEqual(smtp.messages, []);
});

test('whoever signs in runs the sample door, where each sample is what it says', async () => {
  await signIn('newcomer@example.com');
  const newcomer = await signIn('newcomer@example.com');
  const { events } = (await newcomer.get('/me/doors')).body;
  assert.deepEqual(
    events.map(({ role }) => role),
    ['staff', 'staff'],
  );

  const page = (await apiClient(url).get('/demo/tickets')).body;
  const seen = [];
  for (const [, code] of page.matchAll(/<code>(\w+)</g)) {
    const route = `/events/${events[0].id}/codes/${hashTicketCode(code)}`;
    const { verdict, ticket } = (await newcomer.get(route)).body;
    seen.push(verdict === 'valid' ? `valid, ${ticket.paymentStatus}` : verdict);
  }
  assert.deepEqual(seen, [
    'valid, paid',
    'valid, pending',
    'valid, paid',
    'cancelled',
    'other_event',
    'other_event',
  ]);

  const { stations, promoItems } = (
    await newcomer.get(`/events/${events[1].id}/door`)
  ).body;
  assert.deepEqual(
    stations.map(it => it.entry),
    ['daily', 'none', 'in_out'],
  );
  assert.deepEqual(
    promoItems[0].variants.map(it => [it.name, it.owed]),
    [
      ['S', 0],
      ['M', 1],
      ['L', 0],
    ],
  );
});

test('the sample organizer has events in four cities', async () => {
  const organizer = await signIn('organizer@example.com');
  const { events } = (await organizer.get('/me/doors')).body;
  assert.equal(new Set(events.map(({ city }) => city)).size, 4);
});
