import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isPostgres } from '../../platform/database/dialect.js';
import { seedDoor } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';

const server = await startServer();
after(server.close);
const { writer } = server.services;

const BACKLOG = { weight: 500 };
const SCAN = { urgent: true };

function recorder() {
  const order = [];
  const apply = async (commit, names) => names.map(name => order.push(name));
  const queue = ({ event }, name, sort) =>
    writer.share(event.id, apply, name, sort);
  return { order, queue };
}

test('while the index catches up, backlogs wait and scans and sales do not', async () => {
  const door = await seedDoor(server);
  const { order, queue } = recorder();
  let backlog;
  await writer.aheadOfBacklogs(door.event.id, async () => {
    backlog = queue(door, 'backlog', BACKLOG);
    await queue(door, 'sale');
    await queue(door, 'scan', SCAN);
  });
  await backlog;
  assert.deepEqual(order, ['sale', 'scan', 'backlog']);
});

// On PostgreSQL two events' commits overlap, so neither comes first.
if (!isPostgres(server.db)) {
  test('a backlog gives way to another event’s scan', async () => {
    const [busy, other] = [await seedDoor(server), await seedDoor(server)];
    const { order, queue } = recorder();
    await Promise.all([
      queue(busy, 'backlog', BACKLOG),
      queue(other, 'scan', SCAN),
    ]);
    assert.deepEqual(order, ['scan', 'backlog']);
  });
}
