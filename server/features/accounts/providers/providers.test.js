import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { nonceOf } from '../../../../rules/accounts.js';
import { newIssuer, startProviders } from '../../../testing/providers.js';
import { apiClient, startServer } from '../../../testing/server.js';
import { anotherCode, printedCode } from '../../../testing/signIn.js';

let providers;
let server;
before(async () => {
  providers = await startProviders();
  server = await startServer(providers.env);
});
after(() => Promise.all([server.close(), providers.close()]));

const send = async (name, token, rest, on = server) =>
  on.stranger.post(`/auth/${name}`, { token: await token, ...rest });
const google = (claims, rest) =>
  send('google', providers.googleToken(claims), rest);
const facebook = (fields, rest) =>
  send('facebook', providers.facebookToken(fields), rest);
const gmail = () => ({
  email: `${randomUUID()}@gmail.com`,
  email_verified: true,
});
const countRows = async table =>
  (await server.db.selectFrom(table).selectAll().execute()).length;

test("a Google account is known by Google's id, whatever its address becomes", async () => {
  const person = { sub: randomUUID(), ...gmail() };
  const { token, user } = (await google(person, { locale: 'es' })).body;
  assert.deepEqual([user.email, user.locale], [person.email, 'es']);
  assert.deepEqual((await apiClient(server.url, token).get('/me')).body, user);
  const moved = { ...person, ...gmail(), iss: 'accounts.google.com' };
  assert.deepEqual((await google(moved)).body.user, user);
});

test("a token for an installed app's client is the same account", async () => {
  const person = { sub: randomUUID(), ...gmail() };
  const aud = providers.env.GOOGLE_IOS_CLIENT_ID;
  const { user } = (await google({ ...person, aud })).body;
  assert.equal((await google(person)).body.user.id, user.id);
});

test('an address that Google hosts joins its account', async () => {
  const { user } = await server.newUser();
  const email = user.email.toUpperCase();
  const joined = await google({ email, email_verified: true, hd: 'x.example' });
  assert.equal(joined.body.user.id, user.id);
});

test('any other address is only a suggestion', async () => {
  const { email } = (await server.newUser({ email: gmail().email })).user;
  const other = (await server.newUser()).user.email;
  const links = await countRows('providerLinks');
  const answers = [
    [await google({ email, email_verified: false }), email],
    [await google({ email: other, email_verified: true }), other],
    [await google({ email: other, hd: 'example.com' }), other],
    [await google({}), ''],
    [await facebook({ email }), email],
    [await facebook({}), ''],
  ];
  for (const [{ status, body }, unprovenEmail] of answers) {
    assert.deepEqual([status, body], [202, { unprovenEmail }]);
  }
  assert.equal(await countRows('providerLinks'), links);
});

test('a code proves the address once, and then the token is enough', async () => {
  const { user } = await server.newUser();
  const { email } = user;
  const person = { user_id: randomUUID() };
  await server.stranger.post('/auth/email/request', { email });
  const code = printedCode(server.printed, email);
  const wrong = await facebook(person, { email, code: anotherCode(code) });
  assert.equal(wrong.body.error, 'wrong_code');
  assert.equal((await facebook(person)).status, 202);

  assert.deepEqual((await facebook(person, { email, code })).body.user, user);
  assert.deepEqual((await facebook(person)).body.user, user);
  assert.equal((await google({ sub: person.user_id })).status, 202);
});

test('a token that is not ours, not fresh or not signed is refused', async () => {
  const sessions = await countRows('sessions');
  const signedBy = async issuer =>
    send('google', providers.googleToken(gmail(), issuer));
  const claims = decodeJwt(await providers.googleToken(gmail()));
  const answers = {
    audience: await google({ ...gmail(), aud: 'another-app' }),
    issuer: await google({ ...gmail(), iss: 'https://accounts.example' }),
    expired: await google({ ...gmail(), exp: Date.now() / 1000 - 60 }),
    endless: await google({ ...gmail(), exp: undefined }),
    forged: await signedBy(await newIssuer()),
    unknownKey: await signedBy(await newIssuer('another-key')),
    unsigned: await send('google', new UnsecuredJWT(claims).encode()),
    noToken: await send('google', 'a.b.c'),
    otherApp: await facebook({ app_id: '42' }),
    invalid: await facebook({ is_valid: false, expires_at: 1 }),
    ofPage: await facebook({ type: 'PAGE' }),
    unknown: await send('facebook', 'made up & #'),
  };
  for (const [name, { status, body }] of Object.entries(answers)) {
    assert.deepEqual([name, status, body.error], [name, 400, 'bad_token']);
  }
  assert.equal(await countRows('sessions'), sessions);
});

test('a Google token with a nonce works only with its verifier', async () => {
  const claims = { ...gmail(), nonce: nonceOf('kept in the app') };
  for (const verifier of [undefined, claims.nonce]) {
    assert.equal((await google(claims, { verifier })).body.error, 'bad_token');
  }
  const verifier = 'kept in the app';
  assert.equal((await google(claims, { verifier })).status, 200);
});

test('a provider that is down is not blamed on the token', async t => {
  const gone = await startProviders();
  const cutOff = await startServer(gone.env);
  t.after(() => cutOff.close());
  await gone.close();
  for (const name of ['google', 'facebook']) {
    const { status, body } = await send(name, gone.googleToken(), {}, cutOff);
    assert.deepEqual([status, body.error], [503, 'provider_unreachable']);
  }
});

test('only a provider that is set up is offered, and no secret with it', async t => {
  const { SIGN_IN_PROVIDERS_URL, GOOGLE_CLIENT_ID } = providers.env;
  const half = await startServer({ SIGN_IN_PROVIDERS_URL, GOOGLE_CLIENT_ID });
  t.after(() => half.close());
  const offered = async on => (await on.stranger.get('/config')).body.providers;
  assert.deepEqual(await offered(half), [
    {
      name: 'google',
      clientId: GOOGLE_CLIENT_ID,
      appClientIds: {},
      tokenEndpoint: `${SIGN_IN_PROVIDERS_URL}/token`,
      authorizationEndpoint: `${SIGN_IN_PROVIDERS_URL}/o/oauth2/v2/auth`,
    },
  ]);
  const { body } = await send('facebook', providers.facebookToken(), {}, half);
  assert.equal(body.error, 'provider_off');
  const both = await offered(server);
  assert.equal(both.length, 2);
  assert.ok(!JSON.stringify(both).includes(providers.env.FACEBOOK_APP_SECRET));
});
