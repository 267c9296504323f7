import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { apiClient, startServer } from '../../testing/server.js';
import { anotherCode, printedCode } from '../../testing/signIn.js';
import { startSmtp } from '../../testing/smtp.js';
import { inMinutes } from './attempts.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

const newAddress = () => `${randomUUID()}@example.com`;
const request = (email, on = server, locale = undefined) =>
  on.stranger.post('/auth/email/request', { email, locale });
const verify = (email, code, on = server) =>
  on.stranger.post('/auth/email/verify', { email, code });
async function codeFor(email) {
  await request(email);
  return printedCode(server.printed, email);
}
const countOf = (replies, word) =>
  replies.filter(({ body }) => body.error === word).length;

/** Moves every stored deadline closer, as if that time had passed. */
async function letPass(minutes) {
  for (const table of ['signInCodes', 'attempts']) {
    await server.db
      .updateTable(table)
      .set({ expiresAt: inMinutes(-1) })
      .where('expiresAt', '<=', inMinutes(minutes))
      .execute();
  }
}

test('a printed code signs in, and only hashes are stored', async () => {
  const email = newAddress();
  assert.deepEqual((await request(email)).body, { mailed: false });
  const code = printedCode(server.printed, email);
  assert.match(code, /^\d{6}$/);
  const codes = await server.db.selectFrom('signInCodes').selectAll().execute();
  assert.ok(!codes.flatMap(Object.values).includes(code));

  const { token, user } = (await verify(email, code)).body;
  assert.equal(user.email, email);
  assert.deepEqual((await apiClient(server.url, token).get('/me')).body, user);
  const sessions = await server.db.selectFrom('sessions').selectAll().execute();
  assert.ok(!JSON.stringify(sessions).includes(token));
});

test('an address and a code are read as people type them', async () => {
  const { user } = await server.newUser();
  await request(` ${user.email.toUpperCase()} `);
  const code = printedCode(server.printed, user.email);
  const typed = ` ${code.slice(0, 3)} - ${code.slice(3)}\n`;
  const { body } = await verify(`${user.email.toUpperCase()} `, typed);
  assert.deepEqual(body.user, user);
});

test('a code works once, also when two calls race', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const replies = await Promise.all([verify(email, code), verify(email, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('a code proves only its own address, which has no account until then', async () => {
  const email = newAddress();
  const { body } = await verify(email, anotherCode(await codeFor(email)));
  assert.equal(body.error, 'wrong_code');
  const foreign = await verify(newAddress(), await codeFor(email));
  assert.equal(foreign.body.error, 'wrong_code');
  const users = server.db.selectFrom('users').select('id');
  assert.deepEqual(await users.where('email', '=', email).execute(), []);
});

test('a code expires, and is then erased', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  await letPass(10);
  assert.equal((await verify(email, code)).body.error, 'wrong_code');
  await server.services.jobs.runNow('expired codes');
  const codes = server.db.selectFrom('signInCodes').select('email');
  assert.deepEqual(await codes.execute(), []);
});

test('four wrong codes and any number of half-typed ones are forgiven', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  for (let turn = 0; turn < 4; turn += 1) {
    await verify(email, anotherCode(code));
    await verify(email, code.slice(1));
  }
  assert.equal((await verify(email, code)).status, 200);
  assert.equal((await verify(email, await codeFor(email))).status, 200);
});

test('asking again buys no guesses: five in 15 minutes, twenty a day', async () => {
  const email = newAddress();
  for (let round = 0; round < 4; round += 1) {
    for (let guess = 0; guess < 5; guess += 1) {
      const { body } = await verify(email, anotherCode(await codeFor(email)));
      assert.equal(body.error, 'wrong_code');
    }
    const { status, body } = await verify(email, await codeFor(email));
    assert.deepEqual([status, body.error], [429, 'too_many_guesses']);
    await letPass(15);
  }
  const { body } = await verify(email, await codeFor(email));
  assert.equal(body.error, 'too_many_guesses_today');
  await letPass(24 * 60);
  assert.equal((await verify(email, await codeFor(email))).status, 200);
});

test('of forty guesses at once, five are looked at', async () => {
  const email = newAddress();
  const wrong = anotherCode(await codeFor(email));
  const replies = await Promise.all(
    Array.from({ length: 40 }, () => verify(email, wrong)),
  );
  assert.equal(countOf(replies, 'wrong_code'), 5);
  assert.equal(countOf(replies, 'too_many_guesses'), 35);
});

test('one address gets five codes, and its neighbours still get theirs', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  const email = newAddress();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => request(email, limited)),
  );
  assert.equal(countOf(replies, 'too_many_codes'), 3);
  assert.equal(limited.printed.length, 5);
  assert.equal((await request(newAddress(), limited)).status, 200);
});

test('a malformed call names its field', async () => {
  const replies = [await request('nobody'), await verify(newAddress(), [])];
  assert.deepEqual(
    replies.map(({ status, body }) => [status, Object.keys(body.fields)]),
    [
      [400, ['email']],
      [400, ['code']],
    ],
  );
});

test('with SMTP the code is mailed in the language asked for, not printed', async t => {
  const smtp = await startSmtp();
  const mailing = await startServer({ SMTP_URL: smtp.url });
  t.after(() => Promise.all([mailing.close(), smtp.close()]));
  const email = newAddress();
  assert.deepEqual((await request(email, mailing, 'es')).body, {
    mailed: true,
  });
  const [, code] = /acceso es (\d{6})/.exec((await smtp.mailTo(email)).text);
  assert.equal((await verify(email, code, mailing)).status, 200);
  assert.deepEqual(mailing.printed, []);

  const logged = t.mock.method(mailing.services.log, 'error', () => {});
  const { body } = await request('bounce@example.com', mailing);
  assert.equal(body.error, 'mail_failed');
  assert.equal(logged.mock.callCount(), 1);
});
