import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readConfig } from './config.js';
import { startServer } from './testing/server.js';

const NOT_PEM = fileURLToPath(import.meta.url);

for (const env of [
  { PORT: '80a' },
  { PORT: '70000' },
  { PUBLIC_URL: 'events.example.org' },
  { PUBLIC_URL: 'https://example.org/foyer' },
  { DATABASE_URL: 'mysql://db/foyer' },
  { MAIL_FROM: 'Foyer' },
  { TLS_CERT: '/no/such/file', TLS_KEY: NOT_PEM },
  { TLS_CERT: NOT_PEM, TLS_KEY: NOT_PEM },
  { TLS_KEY: NOT_PEM },
  { FACEBOOK_APP_ID: '1' },
  { TRUST_PROXY: 'true' },
  { MAP_TILES_URL: 'https://tiles.example.org/' },
  { RATE_LIMITS: '0' },
]) {
  const [name] = Object.keys(env);
  test(`${name}=${env[name].slice(-30)} is refused by name`, () =>
    assert.throws(() => readConfig(env), new RegExp(name)));
}

test('blank settings are unset, and stray spaces do no harm', () => {
  const config = readConfig({
    PORT: ' 8080 ',
    DATABASE_URL: '',
    HOST: '127.0.0.1',
  });
  assert.deepEqual(
    [config.publicUrl, config.databaseUrl],
    ['http://localhost:8080', undefined],
  );
});

test('rate limits go by the forwarded address only behind a named proxy', async t => {
  async function countedTogether(TRUST_PROXY) {
    const server = await startServer({ RATE_LIMITS: 'on', TRUST_PROXY });
    t.after(server.close);
    const left = async address =>
      (
        await fetch(`${server.url}/health`, {
          headers: { 'x-forwarded-for': address },
        })
      ).headers.get('x-ratelimit-remaining');
    return (await left('192.0.2.1')) !== (await left('192.0.2.2'));
  }
  assert.equal(await countedTogether(''), true);
  assert.equal(await countedTogether('loopback'), false);
});
