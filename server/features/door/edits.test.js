import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { action, outcomes, seedDoor } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';
import { until } from '../../testing/until.js';
import { reviewEdit } from './edits.js';
import { readEvent } from '../events/store.js';

const server = await startServer();
after(server.close);

// In Madrid these are 03:00 and 05:00 of one night, and the day after.
const [NIGHT, DAWN, NEXT_DAY] = ['04T01', '04T03', '05T10'].map(
  time => `2026-05-${time}:00:00.000Z`,
);
const refusal = ({ status, body }) => [
  status,
  ...Object.entries(body.fields ?? {}).map(
    ([path, it]) => `${path} ${it.problem}`,
  ),
];
const OK = [200];

async function doorWithStation(entry, count) {
  const door = await seedDoor(server, count);
  const stationId = randomUUID();
  await door.edit(event => {
    event.stations = [{ id: stationId, name: 'Hall', entry }];
  });
  return {
    ...door,
    enter: (at, ticket = door.ticket) =>
      action('checkin', ticket, { stationId, at }),
    give: (item, at, fields) =>
      action('handout', door.ticket, { promoItemId: item.id, at, ...fields }),
    change: async (read, fields) =>
      refusal(await door.edit(event => Object.assign(read(event), fields))),
  };
}
const whole = event => event;
const hall = event => event.stations[0];
const drinks = event => event.promoItems[1];

test('a used station stays, and its entry can only be loosened from once', async () => {
  const door = await doorWithStation('once');
  await door.send(door.enter(DAWN));
  const inUse = [409, 'stations[0].entry station_in_use'];
  assert.deepEqual(await door.change(whole, { stations: [] }), [
    409,
    'stations station_in_use',
  ]);
  assert.deepEqual(await door.change(hall, { entry: 'none' }), inUse);
  assert.deepEqual(await door.change(hall, { entry: 'daily' }), OK);
  assert.deepEqual(await door.change(hall, { entry: 'in_out' }), inUse);
  assert.deepEqual(await door.change(hall, { entry: 'once' }), inUse);
});

test('a station whose trial scan was undone can be removed', async () => {
  const door = await doorWithStation('daily');
  const trial = door.enter(DAWN);
  await door.send(trial, action('undo', trial, { undoes: trial.id }));
  assert.deepEqual(await door.change(whole, { stations: [] }), OK);
  assert.deepEqual(outcomes(await door.send(door.enter(DAWN))), [
    'flagged wrong_station',
  ]);
});

test('on the morning of day two, going daily clears every returning guest’s flag', async () => {
  const door = await doorWithStation('once', 700);
  for (const at of [DAWN, NEXT_DAY]) {
    await door.send(...door.tickets.map(ticket => door.enter(at, ticket)));
  }
  assert.equal((await door.overview()).flagged, 700);
  assert.deepEqual(await door.change(hall, { entry: 'daily' }), OK);
  await until(
    'the flags are cleared',
    async () => (await door.overview()).flagged === 0,
  );
});

test('new hours and levels for a station flag nothing that is past', async () => {
  const door = await doorWithStation('daily');
  await door.send(door.enter(DAWN));
  const narrower = { levelIds: [door.event.plain.id], opensAt: NEXT_DAY };
  assert.deepEqual(await door.change(hall, narrower), OK);
  await door.send(door.give(door.event.drink, DAWN));
  assert.deepEqual(await door.flags(), []);
});

test('days may move only where that raises no flag', async () => {
  const door = await doorWithStation('daily');
  await door.send(door.enter(NIGHT), door.enter(DAWN));
  assert.deepEqual(await door.change(whole, { dayStartsAt: '06:00' }), [
    409,
    'dayStartsAt would_raise_flags',
  ]);
  assert.deepEqual(await door.change(whole, { timezone: 'Asia/Tokyo' }), [
    409,
    'timezone would_raise_flags',
  ]);
  assert.deepEqual(await door.change(whole, { dayStartsAt: '04:30' }), OK);
});

test('a limit for the day may fall only as far as what was given', async () => {
  const door = await doorWithStation('daily');
  await door.send(door.give(door.event.drink, DAWN, { count: 2 }));
  assert.deepEqual(await door.change(drinks, { perDay: 1 }), [
    409,
    'promoItems[1].perDay item_handed_out',
  ]);
  assert.deepEqual(await door.change(drinks, { perDay: 2 }), OK);
});

test('a size that was handed out stays, and another may go', async () => {
  const door = await doorWithStation('daily');
  const [cola, water] = ['Cola', 'Water'].map(name => ({
    id: randomUUID(),
    name,
  }));
  await door.change(drinks, { variants: [cola, water] });
  await door.send(door.give(door.event.drink, DAWN, { variantId: cola.id }));
  assert.deepEqual(await door.change(drinks, { variants: [water] }), [
    409,
    'promoItems[1].variants item_handed_out',
  ]);
  assert.deepEqual(await door.change(drinks, { variants: [cola] }), OK);
});

test('a scan between an edit’s review and its commit is seen', async () => {
  const door = await doorWithStation('daily');
  const stored = await readEvent(server.db, door.event.id);
  const clashes = await reviewEdit(server.db, stored, {
    ...stored,
    stations: [],
  });
  await door.send(door.enter(DAWN));
  assert.deepEqual(Object.keys(await clashes(server.db)), ['stations']);
});

test('a ticket’s new level may clear a flag, and never raises one', async () => {
  const door = await doorWithStation('daily');
  const { plain, vip, shirt } = door.event;
  const move = async ({ id }) =>
    refusal(
      await door.organizer.patch(`/tickets/${door.ticket.id}`, { levelId: id }),
    );
  assert.deepEqual(await move(plain), OK);
  assert.deepEqual(outcomes(await door.send(door.give(shirt, DAWN))), [
    'flagged over_limit',
  ]);
  assert.deepEqual(await move(vip), OK);
  assert.deepEqual(await door.flags(), []);
  assert.deepEqual(await move(plain), [409, 'levelId item_handed_out']);
});
