import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { inspect } from 'node:util';
import { apiClient, startServer } from '../../testing/server.js';
import { anotherCode, printedCode, printedLink } from '../../testing/signIn.js';
import { startSmtp } from '../../testing/smtp.js';
import { inMinutes } from './attempts.js';

let server;
before(async () => {
  server = await startServer({ TRUST_PROXY: 'loopback' });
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
const from = (ip, { url } = server) => ({
  stranger: apiClient(url, null, { 'x-forwarded-for': ip }),
});
const countOf = (replies, word) =>
  replies.filter(({ body }) => body.error === word).length;

/** Moves every stored deadline closer, as if that time had passed. */
async function letPass(minutes) {
  for (const [table, column] of [
    ['signInCodes', 'codeExpiresAt'],
    ['signInCodes', 'expiresAt'],
    ['attempts', 'expiresAt'],
  ]) {
    await server.db
      .updateTable(table)
      .set({ [column]: inMinutes(-1) })
      .where(column, '<=', inMinutes(minutes))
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

test('a code expires, then its link, and both are erased', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  await letPass(10);
  assert.equal((await verify(email, code)).body.error, 'wrong_code');
  await letPass(60);
  const link = printedLink(server.printed, email);
  assert.equal((await verify(email, link)).body.error, 'wrong_code');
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

test('asking again buys no guesses: five in 15 minutes, ten a day', async () => {
  const email = newAddress();
  for (let round = 0; round < 2; round += 1) {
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

test("a stranger's codes and guesses spoil nothing for the owner", async t => {
  const limited = await startServer({
    RATE_LIMITS: 'on',
    TRUST_PROXY: 'loopback',
  });
  t.after(limited.close);
  const email = newAddress();
  const owner = from('192.0.2.1', limited);
  await request(email, owner);
  const code = printedCode(limited.printed, email);
  const replies = [];
  for (let turn = 1; turn <= 30; turn += 1) {
    // One household's IPv6 addresses are one caller.
    const stranger = from(`2001:db8::${turn}`, limited);
    replies.push(await request(email, stranger));
    replies.push(await verify(email, anotherCode(code), stranger));
  }
  assert.equal(countOf(replies, 'too_many_codes'), 25);
  assert.equal(countOf(replies, 'too_many_guesses'), 25);
  assert.equal((await request(newAddress(), owner)).status, 200);
  assert.equal((await verify(email, code, owner)).status, 200);
  assert.equal((await request(email, owner)).status, 200);
});

test('many networks get thirty guesses a day in all, and the link still works, once', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const link = printedLink(server.printed, email);
  const replies = [];
  for (let turn = 1; turn <= 40; turn += 1)
    replies.push(
      await verify(email, anotherCode(code), from(`192.0.2.${turn}`)),
    );
  assert.equal(countOf(replies, 'wrong_code'), 30);
  assert.equal((await verify(email, code)).status, 429);

  await request(email);
  const forged = link.replace(/.$/, last => (last === '0' ? '1' : '0'));
  assert.equal((await verify(email, forged)).body.error, 'wrong_code');
  assert.equal((await verify(newAddress(), link)).body.error, 'wrong_code');
  assert.equal((await verify(email, ` ${link}\n`)).body.user.email, email);
  assert.equal((await verify(email, link)).body.error, 'wrong_code');
});

test('when no more codes are sent, a live link is in the inbox or one more is sent', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  const email = newAddress();
  let now = Date.now();
  t.mock.timers.enable({ apis: ['Date'], now });
  for (let quarter = 0; quarter < 12; quarter += 1) {
    now += 16 * 60_000;
    t.mock.timers.setTime(now);
    for (let turn = 0; turn < 6; turn += 1) await request(email, limited);
  }
  assert.equal((await request(email, limited)).body.error, 'too_many_codes');
  assert.equal(limited.printed.length / 2, 20 + 4);
  const link = printedLink(limited.printed, email);
  assert.equal((await verify(email, link, limited)).status, 200);
});

test('made-up tags buy no more mail to one inbox, and cost its owner none', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  await limited.newUser({ email: 'ana+foyer@example.com' });
  for (let tag = 0; tag < 9; tag += 1)
    await request(`ana+${tag}@example.com`, limited);
  assert.equal(limited.printed.length / 2, 5);
  for (const email of ['ana@example.com', 'ana+foyer@example.com'])
    assert.equal((await request(email, limited)).status, 200);
});

test('every spelling of an address is one account', async () => {
  const ids = new Set();
  for (const typed of [
    'josé@คนไทย.ไทย',
    'jose\u0301@xn--42c2bf1bzl.xn--o3cw4h',
  ]) {
    await request(typed);
    const code = printedCode(server.printed, 'josé@คนไทย.ไทย');
    ids.add((await verify(typed, code)).body.user.id);
  }
  assert.equal(ids.size, 1);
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
  const mailing = await startServer({ SMTP_URL: smtp.url, RATE_LIMITS: 'on' });
  t.after(() => Promise.all([mailing.close(), smtp.close()]));
  const email = newAddress();
  assert.deepEqual((await request(email, mailing, 'es')).body, {
    mailed: true,
  });
  const { text } = await smtp.mailTo(email);
  const [, code] = /acceso es (\d{6})/.exec(text);
  assert.match(text, /\/app\/sign-in\?email=.*&secret=[\da-f]{40}\n/);
  assert.equal((await verify(email, code, mailing)).status, 200);
  assert.deepEqual(mailing.printed, []);

  // Never `too_many_codes`, which the app takes to mean that one was sent.
  const logged = t.mock.method(mailing.services.log, 'error', () => {});
  for (let turn = 0; turn < 7; turn += 1) {
    const { body } = await request('bounce@example.com', mailing);
    assert.equal(body.error, 'mail_failed');
  }
  const lines = logged.mock.calls.map(call => inspect(call.arguments));
  assert.equal(lines.length, 7);
  assert.doesNotMatch(lines.join(), /bounce@/);
});
