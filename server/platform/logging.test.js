import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const LOGGING = new URL('logging.js', import.meta.url);

function runWithLog(code, stdout) {
  const script = `
    import Fastify from 'fastify';
    import { loggerOptions } from '${LOGGING}';
    const app = Fastify({ logger: loggerOptions });
    const { log } = app;
    ${code}`;
  return spawn(process.execPath, ['--input-type=module', '-e', script], {
    cwd: fileURLToPath(new URL('.', LOGGING)),
    stdio: ['ignore', stdout, 'inherit'],
  });
}

test('an outage is logged once, and any other error each time', async () => {
  const child = runWithLog(
    `for (const code of ['57P01', 'ECONNREFUSED', '53100', 'SQLITE_FULL', '23505', '23505'])
       log.child({}).error({ err: { code } });`,
    'pipe',
  );
  const lines = (await text(child.stdout)).trim().split('\n');
  assert.deepEqual(
    lines.map(line => JSON.parse(line).err.code),
    ['57P01', '53100', '23505', '23505'],
  );
});

test('a compressed download that its client gives up is not logged', async () => {
  const child = runWithLog(
    `const { default: compress } = await import('@fastify/compress');
     const { randomBytes } = await import('node:crypto');
     const { once } = await import('node:events');
     const { get } = await import('node:http');
     const { PassThrough } = await import('node:stream');
     const unfinished = new PassThrough();
     unfinished.write(randomBytes(1_000_000));
     await app.register(compress);
     app.get('/', (request, reply) => reply.type('text/plain').send(unfinished));
     const url = await app.listen({ host: '127.0.0.1', port: 0 });
     const headers = { 'accept-encoding': 'gzip' };
     const [response] = await once(get(url, { headers }), 'response');
     response.destroy();
     await app.close();
     log.error('done');`,
    'pipe',
  );
  const lines = (await text(child.stdout)).trim().split('\n');
  assert.deepEqual(
    lines.map(line => JSON.parse(line).msg),
    ['done'],
  );
});

test('a log that cannot be written does not end the process', async t => {
  const readOnly = openSync(LOGGING, 'r');
  t.after(() => closeSync(readOnly));
  const child = runWithLog(
    `log.error('lost'); setImmediate(() => log.error('lost too'));`,
    readOnly,
  );
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});
