import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { freePort } from '../testing/postgres.js';
import { inHours } from '../testing/seed.js';
import { freshEnv, openServer, startServer } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';

const smtp = await startSmtp();
after(smtp.close);
const noSmtp = async () => `smtp://127.0.0.1:${await freePort()}`;

const queue = ({ db, services }, ...addresses) =>
  services.mailQueue.add(
    db,
    addresses.map(to => ({ to, subject: 'Hello', text: 'Hello' })),
  );
const flush = ({ services }) => services.jobs.runNow('mail');
const waiting = ({ db }) =>
  db.selectFrom('queuedMails').select(['to', 'attempts']).execute();
const age = ({ db }, fields) =>
  db.updateTable('queuedMails').set(fields).execute();

async function serverOn(t, SMTP_URL) {
  const server = await startServer({ SMTP_URL });
  t.after(server.close);
  return server;
}

test('a mail outlives an outage and a restart, and is erased once sent', async t => {
  const env = await freshEnv();
  const before = await openServer({ ...env, SMTP_URL: await noSmtp() });
  await queue(before, 'patient@example.com');
  await flush(before);
  await flush(before);
  const left = await waiting(before);
  await before.close();
  assert.deepEqual(left, [{ to: 'patient@example.com', attempts: 1 }]);

  const restarted = await openServer({ ...env, SMTP_URL: smtp.url });
  t.after(restarted.close);
  await age(restarted, { dueAt: inHours(0) });
  await flush(restarted);
  assert.equal((await smtp.mailTo('patient@example.com')).subject, 'Hello');
  assert.deepEqual(await waiting(restarted), []);
});

test('two processes send each mail once, past a refused address', async t => {
  const first = await serverOn(t, smtp.url);
  const PORT = String(await freePort());
  const second = await openServer({ ...first.env, PORT });
  const addresses = Array.from({ length: 20 }, (_, n) => `${n}@example.org`);
  await queue(first, 'bounce@example.org', ...addresses);
  await Promise.all([first, second].map(flush));
  await second.close();

  const reached = smtp.messages
    .flatMap(mail => mail.recipients)
    .filter(address => address.endsWith('.org'));
  assert.deepEqual(reached.sort(), addresses.sort());
  assert.deepEqual(await waiting(first), []);
});

test('a mail that cannot leave for five days is given up', async t => {
  const server = await serverOn(t, await noSmtp());
  await queue(server, 'late@example.com');
  await age(server, { createdAt: inHours(-5 * 24 - 1) });
  await flush(server);
  assert.deepEqual(await waiting(server), []);
});

test("an address's waiting mail can be erased", async t => {
  const server = await serverOn(t, smtp.url);
  await queue(server, 'leaving@example.com', 'staying@example.com');
  await server.services.mailQueue.eraseAddress(
    server.db,
    'leaving@example.com',
  );
  assert.deepEqual(await waiting(server), [
    { to: 'staying@example.com', attempts: 0 },
  ]);
});

test('without SMTP nothing is kept', async t => {
  const server = await serverOn(t, undefined);
  await queue(server, 'nobody@example.com');
  assert.deepEqual(await waiting(server), []);
});
