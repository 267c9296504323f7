import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { test } from 'node:test';
import Fastify from 'fastify';
import { apiClient } from '../testing/server.js';
import { until } from '../testing/until.js';
import { answerError } from './errors.js';
import { TURNS, takeTurns } from './turns.js';

test("a caller's flood waits its turn, and holds up neither their scans nor anyone else", async t => {
  const { waiting } = TURNS;
  TURNS.waiting = 10;
  t.after(() => Object.assign(TURNS, { waiting }));
  const app = Fastify({ trustProxy: true, forceCloseConnections: true });
  t.after(() => app.close());
  app.setErrorHandler(answerError);
  takeTurns(app);
  const underWay = [];
  const schema = { summary: 'A route' };
  const held = () =>
    new Promise(resolve => {
      underWay.push(() => resolve({}));
    });
  app.get('/slow', { schema }, held);
  app.get('/quick', { schema }, async () => ({}));
  app.post('/scan', { schema, config: { volunteers: true } }, async () => ({}));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const [flooder, other] = ['192.0.2.1', '192.0.2.2'].map(ip =>
    apiClient(url, null, { 'x-forwarded-for': ip }),
  );

  const flood = Array.from({ length: TURNS.waiting + 1 }, () =>
    flooder.get('/slow'),
  );
  assert.equal((await Promise.race(flood)).body.error, 'busy');
  assert.equal((await other.get('/quick')).status, 200);
  assert.equal((await flooder.post('/scan', {})).status, 200);
  for (let left = TURNS.waiting; left > 0; left -= 1) {
    const expected = Math.min(left, TURNS.atOnce);
    await until('the next is under way', () => underWay.length >= expected);
    assert.equal(underWay.length, expected);
    underWay.shift()();
  }
  const served = (await Promise.all(flood)).filter(
    ({ status }) => status === 200,
  );
  assert.equal(served.length, TURNS.waiting);
});

test("a caller's requests that arrive together start in different turns of the event loop", async t => {
  const app = Fastify({ forceCloseConnections: true });
  t.after(() => app.close());
  takeTurns(app);
  const startsInTurn = [];
  let starts = 0;
  app.get('/', { schema: { summary: 'A route' } }, async () => {
    starts += 1;
    startsInTurn.push(starts);
    setImmediate(() => {
      starts = 0;
    });
    return {};
  });
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  t.after(() => socket.destroy());
  socket.on('error', () => {}).resume();
  socket.write('GET / HTTP/1.1\r\nhost: foyer\r\n\r\n'.repeat(12));
  await until('all are answered', () => startsInTurn.length === 12);
  assert.deepEqual(startsInTurn, Array(12).fill(1));
});
