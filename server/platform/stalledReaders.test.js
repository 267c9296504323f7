import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { buffer } from 'node:stream/consumers';
import Fastify from 'fastify';
import { until } from '../testing/until.js';
import { UNREAD_LIMITS, dropStalledReaders } from './stalledReaders.js';

// More than the system's socket buffers take.
const ANSWER = Buffer.alloc(20 * 1024 * 1024);

async function serve(t) {
  const app = Fastify({ trustProxy: true, forceCloseConnections: true });
  const answers = [];
  dropStalledReaders(app);
  app.get('/', (request, reply) => {
    answers.push(request.raw.socket);
    return reply.send(ANSWER);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());
  async function ask(ip) {
    const request = get(url, {
      headers: { 'x-forwarded-for': ip },
      agent: false,
    });
    const [response] = await once(request, 'response');
    return response.on('error', () => {});
  }
  return { ask, dropped: () => answers.map(socket => socket.destroyed) };
}

test("unread answers past their share of memory cost their own caller's oldest", async t => {
  const { ask, dropped } = await serve(t);
  const slowPhone = await ask('192.0.2.1');
  for (let turn = 0; turn < 4; turn += 1) await ask('192.0.2.2');
  assert.deepEqual(dropped(), [false, true, true, false, false]);
  assert.equal((await buffer(slowPhone)).length, ANSWER.length);
});

test('a reader who stalls is dropped', async t => {
  const { stallMs } = UNREAD_LIMITS;
  UNREAD_LIMITS.stallMs = 50;
  t.after(() => Object.assign(UNREAD_LIMITS, { stallMs }));
  const { ask, dropped } = await serve(t);
  await ask('192.0.2.1');
  await until('the connection is closed', () => dropped()[0]);
});
