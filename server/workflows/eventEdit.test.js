import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { action, seedDoor } from '../testing/door.js';
import { assertFields, row } from '../testing/events.js';
import { startServer } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';
import { assertRefused, orderOf } from '../testing/tickets.js';
import { SWEEP_JOB, TICKETS_PER_STEP } from './eventSweep.js';

const server = await startServer();
after(server.close);

async function liveEvent(tickets) {
  const door = await seedDoor(server, tickets);
  const path = `/events/${door.event.id}`;
  const read = async () => (await door.organizer.get(path)).body;
  const codes = async cursor =>
    (await door.staff.get(`${path}/codes${cursor ? `?cursor=${cursor}` : ''}`))
      .body;
  return {
    ...door,
    path,
    read,
    codes,
    /** Reads the event, lets `change` alter it, and saves it. */
    async edit(change) {
      const event = await read();
      change(event);
      return door.organizer.put(path, event);
    },
    give: item =>
      action('handout', door.ticket, { promoItemId: item.id, count: 1 }),
  };
}

test('only the organizer edits', async () => {
  const { staff, path } = await liveEvent();
  assertRefused(await staff.put(path, { title: 'Mine' }), 403, 'forbidden');
});

test('an edit changes the fields sent, and tells the doors', async t => {
  const { organizer, staff, path, read } = await liveEvent();
  const before = await read();
  const socket = await openSocket(t, server.url, staff);
  socket.send({ type: 'door.watch', eventId: before.id });
  await socket.next('door.watching');
  const { body } = await organizer.put(path, { title: 'New name' });
  assert.deepEqual(body, {
    ...before,
    title: 'New name',
    updatedAt: body.updatedAt,
  });
  const page = await socket.next('door.changes');
  assert.deepEqual([page.event.title, page.tickets], ['New name', []]);
});

test('rows are added, moved and removed, and `sold` is never taken', async () => {
  const { body } = await (
    await liveEvent(2)
  ).edit(event => {
    const added = row({ name: 'Late', quantity: 9, sold: 9 });
    event.levels = [added, { ...event.levels[1], sold: 0 }];
    event.capacity = null;
  });
  const levels = body.levels.map(({ name, sold }) => `${name} ${sold}`);
  assert.deepEqual([levels, body.capacity], [['Late 0', 'VIP 2'], 1_000_009]);
});

test('of two saves from the same reading, one is refused', async () => {
  const { organizer, path, read } = await liveEvent();
  const event = await read();
  const save = title => organizer.put(path, { ...event, title });
  const answers = await Promise.all([save('One'), save('Two')]);
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  assertRefused(lost, 409, 'stale');
  assertRefused(await save('Three'), 409, 'stale');
  assert.equal((await read()).title, won.body.title);
});

const set = Object.assign;
const REFUSED = [
  ['levels', 'level_has_tickets', ({ levels }) => levels.pop()],
  [
    'levels[1].quantity',
    'below_sold',
    ({ levels }) => set(levels[1], { quantity: 1 }),
  ],
  ['capacity', 'below_sold', event => set(event, { capacity: 1 })],
  ['status', 'event_has_tickets', event => set(event, { status: 'draft' })],
  [
    'promoItems',
    'item_handed_out',
    it => [it.promoItems.pop(), it.levels[1].promoItemIds.pop()],
  ],
  [
    'promoItems[1].perTicket',
    'item_handed_out',
    it => set(it.promoItems[1], { perTicket: 2 }),
  ],
  [
    'levels[1].promoItemIds',
    'item_handed_out',
    it => it.levels[1].promoItemIds.pop(),
  ],
];

for (const [path, word, change] of REFUSED) {
  test(`a live event refuses ${path}: ${word}`, async () => {
    const live = await liveEvent(2);
    await live.send(live.give(live.event.drink));
    const before = await live.read();
    assertFields(await live.edit(change), 409, word, { [path]: word });
    assert.deepEqual(await live.read(), before);
  });
}

test('an item whose only handout was undone may go', async () => {
  const live = await liveEvent();
  const handout = live.give(live.event.drink);
  await live.send(handout, action('undo', live.ticket, { undoes: handout.id }));
  const { body } = await live.edit(event => {
    event.promoItems.pop();
    event.levels[1].promoItemIds.pop();
  });
  assert.deepEqual(
    body.promoItems.map(item => item.name),
    ['T-shirt'],
  );
});

test('a quantity lowered during sales never falls below what is sold', async () => {
  const { organizer, staff, event, path, read } = await liveEvent(0);
  const levels = [{ ...event.plain, quantity: 3 }];
  const buy = () => staff.post('/registrations', orderOf(event.plain));
  const [edit, ...sales] = await Promise.all([
    organizer.put(path, { levels }),
    ...Array.from({ length: 8 }, buy),
  ]);
  const [{ quantity, sold }] = (await read()).levels;
  assert.equal(sold, sales.filter(sale => sale.status === 201).length);
  assert.deepEqual(
    [quantity, sold],
    edit.status === 200 ? [3, 3] : [event.plain.quantity, 8],
  );
});

test('a raised limit clears its flags, and reaches the doors', async () => {
  const live = await liveEvent(2);
  await live.send(live.give(live.event.shirt), live.give(live.event.shirt));
  const flags = async () =>
    (await live.stored()).map(it => it.flag).filter(Boolean);
  assert.deepEqual(await flags(), ['over_limit']);
  const { cursor } = await live.codes();
  await live.edit(event => set(event.promoItems[0], { perTicket: 2 }));
  assert.deepEqual(await flags(), []);
  assert.equal((await live.codes(cursor)).promoItems[0].perTicket, 2);
});

test('a change of the questions shown at the door resends every ticket', async () => {
  const count = TICKETS_PER_STEP * 2 + 1;
  const live = await liveEvent(count);
  const { cursor } = await live.codes();
  await live.edit(({ questions }) =>
    questions.forEach(it => set(it, { showAtDoor: !it.showAtDoor })),
  );
  await server.services.jobs.runNow(SWEEP_JOB);
  const { tickets } = await live.codes(cursor);
  assert.deepEqual(
    tickets.map(({ answers }) => answers),
    Array(count).fill({ [live.event.diet.id]: 'vegan' }),
  );
});
