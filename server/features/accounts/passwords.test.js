import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { apiClient, startServer } from '../../testing/server.js';
import { anotherCode, printedCode } from '../../testing/signIn.js';
import { matchesHash, MAX_WAITING_HASHES } from './passwordHash.js';
import { storedHash } from './passwords.js';

const PASSWORD = 'mañana por la tarde';

let server;
before(async () => {
  server = await startServer({ TRUST_PROXY: 'loopback' });
});
after(() => server.close());

const verify = body => server.stranger.post('/auth/email/verify', body);
const anotherPhone = async ({ user }) =>
  apiClient(server.url, await server.services.sessions.start(user.id));
async function userWithPassword() {
  const ada = await server.newUser();
  await ada.put('/me/password', { newPassword: PASSWORD });
  return { ...ada, email: ada.user.email };
}

test('a password signs in however its accents were typed, and is stored hashed', async () => {
  const ada = await server.newUser();
  const { email } = ada.user;
  const short = await ada.put('/me/password', { newPassword: 'short' });
  assert.equal(short.body.fields.newPassword.problem, 'too_short');
  assert.deepEqual((await ada.get('/me/password')).body, { isSet: false });

  await ada.put('/me/password', { newPassword: PASSWORD });
  assert.deepEqual((await ada.get('/me/password')).body, { isSet: true });
  assert.match(await storedHash(server.db, email), /^scrypt[$\da-f]+$/);
  const password = `${PASSWORD.normalize('NFD')} `;
  const { body } = await verify({ email: email.toUpperCase(), password });
  assert.deepEqual(body.user, ada.user);
});

test('no answer tells whether an address has an account or a password', async () => {
  const emails = [
    (await userWithPassword()).email,
    (await server.newUser()).user.email,
    'nobody@example.com',
  ];
  for (const email of emails) {
    const { status, body } = await verify({ email, password: 'a guess' });
    assert.equal(status, 400);
    assert.deepEqual(body, {
      error: 'wrong_password',
      message: 'Wrong address or password.',
    });
  }
});

test('a change needs the present password, and ends the other sessions', async () => {
  const ada = await userWithPassword();
  const other = await anotherPhone(ada);
  const newPassword = 'a newer password';
  const refused = await ada.put('/me/password', { newPassword });
  assert.equal(refused.body.error, 'wrong_password');
  assert.equal((await other.get('/me')).status, 200);

  await ada.put('/me/password', { password: PASSWORD, newPassword });
  const ended = await other.get('/me');
  assert.deepEqual(
    [ended.status, ended.body.reason],
    [401, 'password_changed'],
  );
  assert.equal((await ada.get('/me')).status, 200);
  const { email } = ada;
  assert.equal((await verify({ email, password: PASSWORD })).status, 400);
});

test('five guesses lock the password, and a reset by code opens it', async () => {
  const ada = await userWithPassword();
  const { email } = ada;
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () => verify({ email, password: 'a guess' })),
  );
  assert.equal(guesses.filter(({ status }) => status === 400).length, 5);
  const locked = await verify({ email, password: PASSWORD });
  assert.equal(locked.body.error, 'too_many_passwords');

  await server.stranger.post('/auth/email/request', { email });
  const code = printedCode(server.printed, email);
  const newPassword = 'a newer password';
  const hash = await storedHash(server.db, email);
  const wrong = await verify({ email, code: anotherCode(code), newPassword });
  assert.equal(wrong.body.error, 'wrong_code');
  assert.equal(await storedHash(server.db, email), hash);

  assert.equal((await verify({ email, code, newPassword })).status, 200);
  assert.equal((await ada.get('/me')).status, 401);
  assert.equal((await verify({ email, password: newPassword })).status, 200);
});

test("a stranger's guesses stop neither the owner's password nor its change", async () => {
  const ada = await userWithPassword();
  const { email } = ada;
  for (let turn = 0; turn < 6; turn += 1)
    await verify({ email, password: 'a guess' });
  const home = apiClient(server.url, null, { 'x-forwarded-for': '192.0.2.1' });
  const body = { email, password: PASSWORD };
  assert.equal((await home.post('/auth/email/verify', body)).status, 200);
  const change = { password: PASSWORD, newPassword: 'a newer password' };
  assert.equal((await ada.put('/me/password', change)).status, 204);
});

test('a flood of passwords makes only the flood wait, or be refused', async () => {
  const cheap = `scrypt$2$1$1$salt$${'00'.repeat(32)}`;
  const checked = [];
  const check = (caller, name) =>
    matchesHash(caller, 'a guess', cheap).then(() => checked.push(name));
  const outcomes = await Promise.allSettled([
    ...Array.from({ length: MAX_WAITING_HASHES + 10 }, () =>
      check('a', 'junk'),
    ),
    check('b', 'elsewhere'),
    check('a', 'same network'),
  ]);
  const refusals = outcomes.flatMap(({ reason }) => reason?.word ?? []);
  assert.deepEqual(refusals, Array(11).fill('busy'));
  assert.deepEqual(checked.slice(0, 3), ['junk', 'elsewhere', 'same network']);
});
