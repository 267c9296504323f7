import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { hashTicketCode } from '../../../rules/ticketCode.js';
import { action, seedDoor } from '../../testing/door.js';
import { seedTickets } from '../../testing/seed.js';
import { apiClient, startServer } from '../../testing/server.js';
import { orderOf } from '../../testing/tickets.js';
import { tablesWith } from '../../testing/traces.js';

const server = await startServer();
after(server.close);

const scan = async (door, { code }) => {
  const codeHash = hashTicketCode(code);
  const [{ outcome, reason }] = await door.send(
    action('checkin', { codeHash }, { live: true }),
  );
  return reason ?? outcome;
};
const buy = async (buyer, { event }, attendees) =>
  (await buyer.post('/registrations', orderOf(event.plain, attendees))).body
    .tickets;

test("a deleted person's codes stop entering, an unused place is freed, and entries stay counted", async () => {
  const door = await seedDoor(server, 0);
  const [ada, ben] = [await server.newUser(), await server.newUser()];
  const { email } = ada.user;
  const [used] = await buy(ada, door, [{ email }]);
  const [gift] = await buy(ben, door, [{ email }]);
  assert.equal(await scan(door, used), 'accepted');

  await ada.post('/me/deletion');
  assert.equal(await scan(door, used), 'replaced');
  assert.notEqual(await scan(door, gift), 'accepted');
  const path = `/events/${door.event.id}`;
  const { tickets, checkedIn } = (await door.organizer.get(`${path}/door`))
    .body;
  assert.deepEqual([tickets, checkedIn], [1, 1]);
  assert.equal((await door.organizer.get(path)).body.levels[0].sold, 1);
  const { notifications } = (await ben.get('/me/notifications')).body;
  assert.match(notifications[0].body, /deleted/);
});

test('names decide nothing: a namesake keeps her ticket, and one marked as mine goes after a rename', async () => {
  const door = await seedDoor(server, 0);
  const ada = await server.newUser({ displayName: 'Ada Okafor' });
  const daughter = { name: 'Ada Okafor', email: 'junior@example.com' };
  const office = { name: 'Ada Qwzmaiden', email: 'qwzmaiden@example.com' };
  const [hers, mine] = await buy(ada, door, [daughter, office]);
  const stranger = { name: 'Guest', email: 'guest@example.com' };
  const [foreign] = await seedTickets(server.services, door.event.plain, [
    stranger,
  ]);

  const { boughtFor } = (await ada.get('/me/deletion')).body;
  assert.deepEqual(new Set(boughtFor), new Set([daughter, office]));
  await ada.post('/me/deletion', { alsoMe: [office, stranger] });
  assert.deepEqual(await tablesWith(server, ['qwzmaiden']), []);
  assert.notEqual(await scan(door, mine), 'accepted');
  assert.equal(await scan(door, hers), 'accepted');
  assert.equal(await scan(door, foreign), 'accepted');
});

test('a volunteer with no address can be erased, and takes no ticket that has none', async () => {
  const door = await seedDoor(server, 0);
  const [ticket] = await seedTickets(server.services, door.event.plain, [
    { name: 'No Address', email: '' },
  ]);
  const { code } = (
    await door.organizer.post(`/events/${door.event.id}/join-codes`, {})
  ).body;
  const joined = (
    await server.stranger.post('/auth/join', { code, name: 'Vic Qwzhelper' })
  ).body;
  await door.organizer.post(`/staff/${joined.staffRole.id}/approve`);
  const vic = apiClient(server.url, joined.token);
  const sender = { eventId: door.event.id, deviceId: randomUUID() };
  await vic.post('/checkins', {
    ...sender,
    actions: [action('checkin', ticket)],
  });

  assert.deepEqual((await vic.post('/me/deletion')).body, { erased: true });
  assert.deepEqual(
    await tablesWith(server, ['qwzhelper', 'erased.invalid']),
    [],
  );
  const [row] = (await door.staff.get(`/events/${door.event.id}/codes`)).body
    .tickets;
  assert.deepEqual(
    [row.holderName, row.actions[0].byName],
    ['No Address', 'Deleted user'],
  );
  const resumed = await server.stranger.post('/auth/resume', {
    secret: joined.secret,
  });
  assert.equal(resumed.body.error, 'account_ended');
});
