import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { action, secondsAgo, seedDoor } from '../../testing/door.js';
import { seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { CHANGES_PER_READ } from '../door/setup.js';
import { MAX_TYPED_ANSWERS } from '../eventIndex/tally.js';
import { freshCode } from '../tickets/newTicket.js';

const server = await startServer();
after(server.close);

const routeOf = door => `/events/${door.event.id}/door`;
const overviewOf = async door => (await door.organizer.get(routeOf(door))).body;
const give = (item, ticket, count = 1) =>
  action('handout', ticket, { promoItemId: item.id, count });
const change = (door, { id }, columns) =>
  server.services.writer.alone(door.event.id, commit =>
    commit.updateTickets([{ id, ...columns }]),
  );
async function edit(table, { id, eventId }, columns) {
  await server.db
    .updateTable(table)
    .set(columns)
    .where('id', '=', id)
    .execute();
  await server.db
    .updateTable('events')
    .set({ updatedAt: new Date().toISOString() })
    .where('id', '=', eventId)
    .execute();
}

async function itemsOf(door) {
  const { promoItems } = await overviewOf(door);
  return promoItems.map(({ name, given, owed }) => [name, given, owed]);
}

async function shirtsByAnswer(door, question = 0) {
  const [shirt] = (await overviewOf(door)).promoItems;
  return shirt.questions[question].answers.map(row => [
    row.isOther ? 'other' : row.answer,
    row.given,
    row.owed,
  ]);
}

const answering = (door, question, answers) =>
  seedTickets(
    server.services,
    door.event.vip,
    answers.map(answer => ({
      name: 'Ada',
      answers: { [question.id]: answer },
    })),
  );

test('only the organizer and active staff see the overview', async () => {
  const door = await seedDoor(server);
  assert.equal((await overviewOf(door)).role, 'organizer');
  assert.equal((await door.staff.get(routeOf(door))).body.role, 'staff');

  await edit('staffRoles', door.role, { status: 'removed' });
  const refusals = [
    await door.staff.get(routeOf(door)),
    await (await server.newUser()).get(routeOf(door)),
    await door.organizer.get(`/events/${randomUUID()}/door`),
    await door.organizer.get('/events/nonsense/door'),
  ];
  assert.deepEqual(
    refusals.map(({ body }) => body.error),
    ['forbidden', 'forbidden', 'not_found', 'malformed'],
  );
});

test('an event without tickets has zeros and no chart', async () => {
  const overview = await overviewOf(await seedDoor(server, 0));
  const { tickets, checkedIn, flagged, devices, arrivals } = overview;
  assert.deepEqual(
    [tickets, checkedIn, flagged, devices, arrivals.bars],
    [0, 0, 0, [], []],
  );
});

test('the headcount follows each write at once, by level', async () => {
  const door = await seedDoor(server, 2);
  const headcount = async () => {
    const { checkedIn, tickets, levels, arrivals } = await overviewOf(door);
    const arrived = arrivals.bars.reduce((sum, bar) => sum + bar.count, 0);
    assert.equal(arrived, checkedIn);
    return [{ name: 'all', checkedIn, tickets }, ...levels]
      .map(row => `${row.name} ${row.checkedIn}/${row.tickets}`)
      .join(', ');
  };
  assert.equal(await headcount(), 'all 0/2, General 0/0, VIP 0/2');

  const [plain] = await seedTickets(server.services, door.event.plain, [
    { name: 'Ada' },
  ]);
  const checkin = action('checkin', door.ticket);
  await door.send(checkin, action('checkin', plain), action('checkin', plain));
  assert.equal(await headcount(), 'all 2/3, General 1/1, VIP 1/2');

  await door.send(action('undo', door.ticket, { undoes: checkin.id }));
  assert.equal(await headcount(), 'all 1/3, General 1/1, VIP 0/2');

  await change(door, plain, { status: 'cancelled' });
  assert.equal(await headcount(), 'all 0/2, General 0/0, VIP 0/2');
});

test('an item over its limit is given, and makes no other ticket owed less', async () => {
  const door = await seedDoor(server, 2);
  const { shirt, drink } = door.event;
  await door.send(give(shirt, door.ticket, 2), give(drink, door.ticket));
  assert.deepEqual(await itemsOf(door), [
    ['T-shirt', 2, 1],
    ['Drink', 1, 5],
  ]);
});

test('void handouts left the table, but only one on a replaced code is no longer owed', async () => {
  const door = await seedDoor(server, 3);
  const { shirt } = door.event;
  const [cancelled, transferred, untouched] = door.tickets;
  await change(door, cancelled, { status: 'cancelled' });
  await change(door, transferred, {
    ...freshCode(),
    formerCodeHashes: [transferred.codeHash],
  });
  const strays = [freshCode(), (await seedDoor(server)).ticket];
  await door.send(
    ...[cancelled, transferred, ...strays].map(code => give(shirt, code)),
  );
  await edit('staffRoles', door.role, { status: 'removed' });
  await door.send(give(shirt, untouched));
  assert.deepEqual(await itemsOf(door), [
    ['T-shirt', 4, 1],
    ['Drink', 0, 6],
  ]);
});

test('an undone handout is not given, with or without a ticket', async () => {
  const door = await seedDoor(server);
  const handouts = [door.ticket, freshCode()].map(code =>
    give(door.event.shirt, code),
  );
  await door.send(...handouts);
  assert.deepEqual((await itemsOf(door))[0], ['T-shirt', 2, 0]);
  await door.send(
    ...handouts.map(given => action('undo', given, { undoes: given.id })),
  );
  assert.deepEqual((await itemsOf(door))[0], ['T-shirt', 0, 1]);
});

test('what is owed follows an edit of the limits', async () => {
  const door = await seedDoor(server, 2);
  assert.deepEqual((await itemsOf(door))[0], ['T-shirt', 0, 2]);
  await edit('promoItems', door.event.shirt, { perTicket: 4 });
  assert.deepEqual((await itemsOf(door))[0], ['T-shirt', 0, 8]);
});

test('items are counted by door answer, and by no other answer', async () => {
  const door = await seedDoor(server, 2);
  const [large] = await answering(door, door.event.size, ['L', 'S', '']);
  await door.send(give(door.event.shirt, large));
  assert.deepEqual(await shirtsByAnswer(door), [
    ['S', 0, 1],
    ['M', 0, 2],
    ['L', 1, 0],
    [null, 0, 1],
  ]);
  assert.doesNotMatch(JSON.stringify(await overviewOf(door)), /vegan|Diet/);
});

test('typed answers join whatever their case, and the rare ones share a row', async () => {
  const door = await seedDoor(server, 0);
  await edit('questions', door.event.diet, { showAtDoor: true });
  const many = Array.from({ length: MAX_TYPED_ANSWERS + 2 }, (_, n) => `#${n}`);
  await answering(door, door.event.diet, ['Célíaco', 'celiaco ', ...many]);
  const rows = await shirtsByAnswer(door, 1);
  assert.equal(rows.length, MAX_TYPED_ANSWERS + 1);
  assert.deepEqual(rows[0], ['Célíaco', 0, 2]);
  assert.deepEqual(rows.at(-1), ['other', 0, 3]);
});

test('readers who race writers over several slices count each ticket once', async () => {
  const count = 2 * CHANGES_PER_READ + 1;
  const door = await seedDoor(server, count);
  const seen = await Promise.all(
    door.tickets.slice(0, 10).map(async (ticket, at) => {
      if (at > 0) await door.send(action('checkin', ticket));
      return (await overviewOf(door)).tickets;
    }),
  );
  assert.deepEqual([...new Set(seen)], [count]);
  assert.equal((await overviewOf(door)).checkedIn, 9);
});

test('a database restored under a running server is counted afresh', async () => {
  const door = await seedDoor(server, 2);
  const { db } = server;
  const [first, second] = door.tickets;
  await door.send(action('checkin', first));
  assert.equal((await overviewOf(door)).checkedIn, 1);

  const ofEvent = query => query.where('eventId', '=', door.event.id);
  const { version } = second;
  await ofEvent(db.deleteFrom('doorActions')).execute();
  await ofEvent(db.deleteFrom('ticketCommits'))
    .where('version', '>', version)
    .execute();
  await ofEvent(db.updateTable('ticketCounters').set({ version })).execute();
  // This takes the version that the lost check-in had.
  await door.send(give(door.event.shirt, second));

  const { checkedIn, promoItems } = await overviewOf(door);
  assert.deepEqual([checkedIn, promoItems[0].given], [0, 1]);
});

test('each phone is listed with its owner and its last report', async () => {
  const door = await seedDoor(server);
  const deviceId = 'north-gate';
  const report = { listComplete: true, waiting: 7 };
  const before = secondsAgo(0);
  await door.staff.put(`/events/${door.event.id}/devices/${deviceId}`, report);
  const [{ lastContactAt, ...device }] = (await overviewOf(door)).devices;
  assert.deepEqual(device, {
    deviceId,
    userId: door.staff.user.id,
    byName: 'Sam',
    role: 'staff',
    stationId: null,
    outdated: true,
    ...report,
  });
  assert.ok(lastContactAt >= before);
});

test('each station counts who entered, who came today and who is inside', async () => {
  const door = await seedDoor(server, 3);
  const stationId = randomUUID();
  await door.edit(event => {
    event.stations = [{ id: stationId, name: 'Garden', entry: 'in_out' }];
  });
  const [stayed, left, earlier] = door.tickets;
  const move = (kind, ticket, at = secondsAgo(0)) =>
    action(kind, ticket, { stationId, at, live: true });
  await door.send(
    move('checkin', earlier, secondsAgo(2 * 86_400)),
    move('checkin', stayed),
    move('checkin', left),
    move('exit', left),
  );
  const { stations, checkedIn } = await door.overview();
  assert.deepEqual(
    stations.map(({ id, entered, today, inside }) => [
      id,
      entered,
      today,
      inside,
    ]),
    [
      [door.event.id, 0, 0, 0],
      [stationId, 3, 2, 1],
    ],
  );
  const { bars, outside } = stations[1].arrivals;
  assert.equal(
    bars.reduce((sum, bar) => sum + bar.count, outside),
    3,
  );
  assert.equal(checkedIn, 3);
});

test('each size counts what left the table, what is owed and what is left', async () => {
  const door = await seedDoor(server, 2);
  const variants = ['S', 'M', 'L'].map(name => ({
    id: randomUUID(),
    name,
    stock: 5,
  }));
  await door.edit(({ promoItems: [shirt] }) =>
    Object.assign(shirt, { variants, questionId: door.event.size.id }),
  );
  const swap = ticket => ({
    ...give(door.event.shirt, ticket),
    variantId: variants[2].id,
  });
  await door.send(swap(door.ticket), swap(freshCode()));
  const [shirt] = (await door.overview()).promoItems;
  assert.deepEqual(
    [shirt, ...shirt.variants].map(it => [it.name, it.given, it.owed, it.left]),
    [
      ['T-shirt', 2, 1, 13],
      ['S', 0, 0, 5],
      ['M', 0, 1, 5],
      ['L', 2, 0, 3],
    ],
  );
});

test('a day’s no-shows are those whom some entry would have let in', async () => {
  const door = await seedDoor(server, 2);
  await seedTickets(server.services, door.event.plain, [
    { name: 'Tuesday pass' },
  ]);
  const noon = day => `2026-05-0${day}T10:00:00.000Z`;
  const { status } = await door.edit(event => {
    const gate = { entry: 'daily', levelIds: [door.event.vip.id] };
    Object.assign(event, { startAt: noon(4), endAt: noon(5) });
    event.stations = [
      { id: event.id, name: 'Gate', ...gate },
      { id: randomUUID(), name: 'Tuesday', entry: 'once', opensAt: noon(5) },
    ];
  });
  assert.equal(status, 200);
  await door.send(action('checkin', door.ticket, { at: noon(4) }));
  assert.deepEqual((await door.overview()).days, [
    { date: '2026-05-04', expected: 2, arrived: 1, noShows: 1 },
    { date: '2026-05-05', expected: 3, arrived: 0, noShows: 3 },
  ]);
});
