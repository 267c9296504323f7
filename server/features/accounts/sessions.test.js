import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

async function idleFor(days) {
  const ada = await server.newUser();
  const usedAt = inHours(-24 * days);
  const isHers = ['userId', '=', ada.user.id];
  await server.db
    .updateTable('sessions')
    .set({ usedAt })
    .where(...isHers)
    .execute();
  const stored = () =>
    server.db
      .selectFrom('sessions')
      .select('usedAt')
      .where(...isHers)
      .executeTakeFirst();
  return { ...ada, usedAt, stored };
}

test('a session idle for 90 days is refused, then erased', async () => {
  const [ada, ben] = [await idleFor(91), await idleFor(89)];
  assert.equal((await ada.get('/me')).status, 401);
  await server.services.jobs.runNow('idle sessions');
  assert.equal(await ada.stored(), undefined);
  assert.equal((await ben.get('/me')).status, 200);
});

test('use renews a session, at most once a day', async () => {
  const [ada, ben] = [await idleFor(2), await idleFor(0.5)];
  await Promise.all([ada.get('/me'), ben.get('/me')]);
  assert.ok((await ada.stored()).usedAt > inHours(-1));
  assert.equal((await ben.stored()).usedAt, ben.usedAt);
});
