import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCli } from '../testing/process.js';
import { seedEvent } from '../testing/seed.js';
import { startServer } from '../testing/server.js';

test('a request is listed, granted and withdrawn while serving', async t => {
  const server = await startServer();
  t.after(server.close);
  const organizer = await server.newUser();
  await seedEvent(server.services, organizer.user.id, { title: 'Sooner' });
  const { id } = await seedEvent(server.services, organizer.user.id, {
    title: 'Later',
    featuredRequested: true,
  });
  const feed = async () =>
    (await organizer.get('/events')).body.events.map(({ title }) => title);
  assert.deepEqual(await feed(), ['Sooner', 'Later']);

  assert.match(
    (await runCli(server.env, 'feature')).stdout,
    new RegExp(`^${id} .* Later \\(Barcelona\\)\n$`),
  );
  await runCli(server.env, 'feature', id);
  assert.deepEqual(await feed(), ['Later', 'Sooner']);
  await runCli(server.env, 'feature', id, '--remove');
  assert.deepEqual(await feed(), ['Sooner', 'Later']);
  await assert.rejects(runCli(server.env, 'feature', 'nothing'), {
    stderr: /^No event has the id/,
  });
});
