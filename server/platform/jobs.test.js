import { test } from 'node:test';
import { inHours } from '../testing/seed.js';
import { startServer } from '../testing/server.js';
import { until } from '../testing/until.js';

test('a turn taken while the clock ran a day fast does not stop a job', async t => {
  const { db, services, close } = await startServer();
  t.after(close);
  await db
    .insertInto('jobs')
    .values({ name: 'sample', dueAt: inHours(24) })
    .execute();
  let turns = 0;
  services.jobs.every('sample', 20, () => {
    turns += 1;
  });
  await until('the job has run twice', () => turns >= 2);
});
