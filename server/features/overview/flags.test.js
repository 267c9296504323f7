import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { action, secondsAgo, seedDoor } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';
import { replacedCode } from '../tickets/newTicket.js';

const server = await startServer();
after(server.close);

/** A door whose ticket the organizer let in, and Sam `repeats` times more. */
async function doorWithRepeats(repeats) {
  const door = await seedDoor(server, 2);
  const [first, ...later] = Array.from({ length: repeats + 1 }, (_, n) =>
    action('checkin', door.ticket, { at: secondsAgo(600 - n) }),
  );
  await door.organizer.post('/checkins', { ...door.sender, actions: [first] });
  await door.send(...later);
  const route = `/events/${door.event.id}/door`;
  const read = async path => (await door.organizer.get(route + path)).body;
  const mark = ({ id }, handled, user = door.organizer) =>
    user.put(`${route}/flags/${id}`, { handled });
  return { ...door, first, later, route, read, mark };
}

const idsOf = actions => actions.map(({ id }) => id);

test('a flag says who, when, which ticket and why', async () => {
  const door = await doorWithRepeats(1);
  assert.deepEqual((await door.read('/flags')).flags, [
    {
      id: door.later[0].id,
      kind: 'checkin',
      at: door.later[0].at,
      reason: 'duplicate',
      handled: false,
      byName: 'Sam',
      deviceId: door.sender.deviceId,
      ticketId: door.ticket.id,
      holderName: 'Guest 0',
      holderEmail: 'guest0@example.com',
      levelName: 'VIP',
      isFormerHolder: false,
      itemName: null,
      variantName: null,
      stationId: door.event.id,
      stationName: '',
      count: null,
      checkedInAt: door.first.at,
      checkedInByName: 'Olga',
    },
  ]);
});

test('a flag tells nothing of another event’s ticket or item', async () => {
  const door = await doorWithRepeats(1);
  const other = await seedDoor(server);
  const handout = { promoItemId: other.event.shirt.id, count: 1 };
  await door.send(action('handout', other.ticket, handout));
  const [flag] = (await door.read('/flags')).flags;
  assert.deepEqual(
    [flag.reason, flag.ticketId, flag.holderName, flag.itemName],
    ['other_event', null, null, null],
  );
});

test('flags come in pages, newest first', async () => {
  const door = await doorWithRepeats(3);
  const first = await door.read('/flags?limit=2');
  const second = await door.read(`/flags?limit=2&cursor=${first.cursor}`);
  assert.deepEqual(
    idsOf([...first.flags, ...second.flags]),
    idsOf(door.later).reverse(),
  );
  assert.equal(second.cursor, null);
});

test('a handled flag leaves the count, stays handled, and can be opened again', async () => {
  const door = await doorWithRepeats(2);
  const [handled, open] = door.later;
  await door.mark(handled, true);
  await door.send(handled);
  assert.equal((await door.read('')).flagged, 1);
  assert.deepEqual(idsOf((await door.read('/flags')).flags), [open.id]);
  assert.deepEqual(idsOf((await door.read('/flags?handled=true')).flags), [
    handled.id,
  ]);
  await door.mark(handled, false);
  assert.equal((await door.read('')).flagged, 2);
});

test('undoing the first entry clears the second one’s flag', async () => {
  const door = await doorWithRepeats(1);
  await door.send(action('undo', door.ticket, { undoes: door.first.id }));
  assert.equal((await door.read('')).flagged, 0);
});

test('only the organizer reads and handles flags, and only their own', async () => {
  const door = await doorWithRepeats(1);
  const other = await doorWithRepeats(1);
  const refusals = [
    await door.staff.get(`${door.route}/flags`),
    await door.staff.get(`${door.route}/log.csv`),
    await door.mark(door.later[0], true, door.staff),
    await other.mark(door.later[0], true),
    await door.mark(door.first, true),
    await door.mark(door.later[0], 'perhaps'),
  ];
  assert.deepEqual(
    refusals.map(({ status }) => status),
    [403, 403, 403, 404, 404, 400],
  );
  assert.ok((await door.stored()).every(({ handled }) => !handled));
});

test('the flag and the log never name the new holder for an old code', async () => {
  const door = await seedDoor(server);
  const { shirt } = door.event;
  await door.send(action('handout', door.ticket, { promoItemId: shirt.id }));
  await server.services.writer.alone(door.event.id, commit =>
    commit.updateTickets([
      {
        id: door.ticket.id,
        ...replacedCode(door.ticket),
        transferred: true,
        holderName: 'Nora New',
        holderEmail: 'nora@example.com',
      },
    ]),
  );
  await door.send(action('checkin', door.ticket));
  const [flag] = await door.flags();
  assert.deepEqual([flag.reason, flag.isFormerHolder], ['replaced', true]);
  const { body: log } = await door.organizer.get(`${door.route}/door/log.csv`);
  assert.match(log, /handout/);
  assert.doesNotMatch(JSON.stringify(flag) + log, /nora/i);
});

test('a repeat at a daily station names that day’s entry', async () => {
  const door = await seedDoor(server);
  await door.edit(event => {
    event.stations = [{ id: event.id, name: 'Gate', entry: 'daily' }];
  });
  const entries = ['01T10', '02T10', '02T11'].map(time =>
    action('checkin', door.ticket, { at: `2026-05-${time}:00:00.000Z` }),
  );
  await door.send(...entries);
  assert.deepEqual(
    (await door.flags()).map(it => [it.id, it.stationName, it.checkedInAt]),
    [[entries[2].id, 'Gate', entries[1].at]],
  );
});
