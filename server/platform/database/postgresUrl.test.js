import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { startPostgres } from '../../testing/postgres.js';
import { runCli } from '../../testing/process.js';
import { freshEnv } from '../../testing/server.js';

if (process.env.TEST_POSTGRES_URL) {
  test('one DATABASE_URL serves the server and its backup, in each way of asking for TLS', async t => {
    const postgres = await startPostgres();
    t.after(postgres.remove);
    const certificate = await postgres.requireTls();
    const env = await freshEnv(`${postgres.url}?sslmode=no-verify`);
    t.after(() => rm(env.DATA_DIR, { recursive: true }));
    let made = 0;
    function outcomes(query, more) {
      const settings = {
        ...env,
        ...more,
        DATABASE_URL: `${env.DATABASE_URL}?${query}`,
      };
      made += 1;
      const worked = (...args) =>
        runCli(settings, ...args).then(
          () => true,
          () => false,
        );
      return Promise.all([
        worked('feature'),
        worked('backup', `${env.DATA_DIR}/${made}`),
      ]);
    }

    for (const [query, works, more] of [
      ['sslmode=require', true],
      ['sslmode=no-verify', true],
      ['uselibpqcompat=true&sslmode=require', true],
      [`sslmode=verify-full&sslrootcert=${certificate}`, true],
      ['sslmode=verify-full', true, { NODE_EXTRA_CA_CERTS: certificate }],
      ['sslmode=verify-full', false],
      ['sslmode=disable', false],
    ]) {
      assert.deepEqual(await outcomes(query, more), [works, works], query);
    }
  });
}
