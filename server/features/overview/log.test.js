import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { action, secondsAgo, seedDoor } from '../../testing/door.js';
import { seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { SLICE_ACTIONS } from './log.js';

const server = await startServer();
after(server.close);

async function logOf({ organizer, event }) {
  const { body } = await organizer.get(`/events/${event.id}/door/log.csv`);
  return parse(body, { columns: true });
}

test('the log says who did and who undid, in the event’s time', async () => {
  const door = await seedDoor(server);
  const at = minute => `2020-07-01T22:0${minute}:00.000Z`;
  const drinks = { promoItemId: door.event.drink.id, count: 4, at: at(2) };
  const checkin = action('checkin', door.ticket, { at: at(1) });
  await door.send(action('handout', door.ticket, drinks), checkin);
  await door.organizer.post('/checkins', {
    ...door.sender,
    actions: [action('undo', door.ticket, { undoes: checkin.id, at: at(3) })],
  });

  const log = await logOf(door);
  assert.deepEqual(
    log.map(line => Object.values(line).slice(0, 12).join('|')),
    [
      '2020-07-02 00:01:00|checkin|Guest 0|guest0@example.com|VIP|||Sam|||Olga|2020-07-02 00:03:00',
      '2020-07-02 00:02:00|handout|Guest 0|guest0@example.com|VIP|Drink|4|Sam|over_limit|no||',
      '2020-07-02 00:03:00|undo|Guest 0|guest0@example.com|VIP|||Olga||||',
    ],
  );
  assert.equal(log[2].undoes, checkin.id);
});

test('a log of several slices has each action once, oldest first', async () => {
  const door = await seedDoor(server, SLICE_ACTIONS + 20);
  const actions = door.tickets.map((ticket, n) =>
    action('checkin', ticket, { at: secondsAgo(9000 - n * 10) }),
  );
  await door.send(...actions);
  assert.deepEqual(
    (await logOf(door)).map(({ id }) => id),
    actions.map(({ id }) => id),
  );
});

test('an id that another event also has shows nothing of that event', async () => {
  const doors = [await seedDoor(server), await seedDoor(server)];
  const { id } = action('checkin', doors[0].ticket);
  for (const door of doors) {
    await door.send(action('checkin', door.ticket, { id }));
  }
  for (const door of doors) {
    const log = await logOf(door);
    assert.deepEqual(
      log.map(line => line.ticketId),
      [door.ticket.id],
    );
  }
});

test('a name stays text in a spreadsheet', async () => {
  const door = await seedDoor(server, 0);
  assert.deepEqual(await logOf(door), []);
  const [ticket] = await seedTickets(server.services, door.event.vip, [
    { name: '=1+1,"Zoë"' },
  ]);
  await door.send(action('checkin', ticket));
  assert.equal((await logOf(door))[0].holderName, `'=1+1,"Zoë"`);
});

test('the workbook has the same lines, with times on the event’s clock', async () => {
  const door = await seedDoor(server);
  await door.send(
    action('checkin', door.ticket, { at: '2020-07-01T22:00:00.000Z' }),
  );
  const response = await fetch(`${server.url}${door.route}/door/log.xlsx`, {
    headers: { authorization: `Bearer ${door.organizer.token}` },
  });
  const [header, line] = await readSheet(
    Buffer.from(await response.arrayBuffer()),
  );
  assert.deepEqual(
    ['kind', 'holderName', 'at'].map(name => line[header.indexOf(name)]),
    ['checkin', 'Guest 0', new Date('2020-07-02T00:00:00.000Z')],
  );
});
