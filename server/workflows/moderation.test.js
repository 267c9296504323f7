import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inHours } from '../testing/seed.js';
import { startServer } from '../testing/server.js';
import { assertRefused, openSale } from '../testing/tickets.js';
import { banAccount, unpublishEvent } from './moderation.js';

const server = await startServer();
after(server.close);

test("a manager cannot publish a banned organizer's event again", async () => {
  const { event, newManager, organizer } = await openSale(server);
  const manager = await newManager();
  await banAccount(server.services, organizer.user.id);
  await unpublishEvent(server.services, event);
  const route = `/events/${event.id}`;
  assertRefused(
    await manager.put(route, { status: 'published' }),
    403,
    'forbidden',
  );
  assert.equal((await server.stranger.get(route)).status, 404);
});

test("a manager cannot give an erased organizer's past event new dates", async () => {
  const { event, newManager, organizer } = await openSale(server, {
    startAt: inHours(-30),
    endAt: inHours(-20),
  });
  const manager = await newManager();
  await organizer.post('/me/deletion', {});
  const dates = { startAt: inHours(100), endAt: inHours(105) };
  assertRefused(
    await manager.put(`/events/${event.id}`, dates),
    403,
    'forbidden',
  );
});
