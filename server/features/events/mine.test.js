import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../../testing/events.js';
import { inHours, seedEvent, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';

const server = await startServer();
after(server.close);

test('my events page by status, the latest first, with the places taken', async () => {
  const [olga, other] = [await server.newUser(), await server.newUser()];
  const add = ({ user }, title, hours, status = 'published') =>
    seedEvent(server.services, user.id, {
      title,
      status,
      startAt: inHours(hours),
    });
  const { plain } = await add(olga, 'Soon', 1);
  await seedTickets(
    server.services,
    plain,
    ['A', 'B', 'C'].map(name => ({ name })),
  );
  await add(olga, 'Later', 2);
  await add(olga, 'Sketch', 3, 'draft');
  await add(other, 'Foreign', 4);

  const read = async query => (await olga.get(`/me/events?${query}`)).body;
  const listed = ({ events }) => events.map(({ title, sold }) => [title, sold]);
  const first = await read('status=published&limit=1');
  const next = await read(`status=published&limit=1&cursor=${first.cursor}`);
  assert.deepEqual(listed(first), [['Later', 0]]);
  assert.deepEqual([listed(next), next.cursor], [[['Soon', 3]], null]);
  assert.deepEqual(listed(await read('status=draft')), [['Sketch', 0]]);
  assert.deepEqual(listed(await read('status=cancelled')), []);
  assertFields(await olga.get('/me/events?status=old'), 400, 'malformed', {
    status: 'not_option',
  });
});
