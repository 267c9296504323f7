import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { hashTicketCode } from '../../../rules/ticketCode.js';
import { pluck } from '../../platform/database/rows.js';
import { inHours, seedStaff, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused, openSale } from '../../testing/tickets.js';
import { SLICE_TICKETS } from '../tickets/digests.js';

const server = await startServer();
after(server.close);

async function openDesk() {
  const sale = await openSale(server);
  const { organizer } = sale;
  const route = `/events/${sale.event.id}`;
  return {
    ...sale,
    route,
    list: async (query = '') =>
      (await organizer.get(`${route}/attendees?${query}`)).body,
    async exported(query = '') {
      const { body } = await organizer.get(`${route}/attendees.csv?${query}`);
      return parse(body, { columns: true });
    },
    pay: (tickets, paymentStatus = 'paid') =>
      organizer.post(`${route}/payments`, {
        registrationIds: pluck(tickets, 'registrationId'),
        paymentStatus,
      }),
  };
}

const desk = await openDesk();
const { vip, shirt, drink, diet } = desk.event;
const [muller, obrien] = await desk.buy(
  [
    { name: 'Jörg Müller', answers: { [diet.id]: 'No "nuts",\nplease' } },
    { name: "=Pat O'Brien", email: 'pat@harbour.example' },
  ],
  vip,
);
const [gone] = await desk.buy([{ name: 'Gone' }], vip);
await desk.buy([{ name: 'Plain' }]);
await desk.pay([muller]);
await desk.buyer.post(`/tickets/${gone.id}/cancel`);
const at = inHours(-1);
await desk.organizer.post('/checkins', {
  eventId: desk.event.id,
  deviceId: randomUUID(),
  actions: [
    [muller, { kind: 'checkin' }],
    [muller, { kind: 'handout', promoItemId: shirt.id, count: 1 }],
    [muller, { kind: 'handout', promoItemId: drink.id, count: 3 }],
    [obrien, { kind: 'handout', promoItemId: drink.id, count: 2 }],
  ].map(([{ code }, action]) => ({
    id: randomUUID(),
    codeHash: hashTicketCode(code),
    at,
    ...action,
  })),
});

test('the list and the export pass the same filters', async () => {
  for (const [query, expected] of [
    ['query=MULLER jorg', [muller]],
    ['query=obrien', [obrien]],
    ['query=pat@harbour', [obrien]],
    ['status=checked_in', [muller]],
    ['status=cancelled', [gone]],
    [`levelId=${vip.id}`, [muller, obrien, gone]],
    ['paymentStatus=paid', [muller, obrien]],
    [`notArrived=true&levelId=${vip.id}`, [obrien]],
    ['itemsOwed=true', [obrien]],
    ['itemsOwed=false&paymentStatus=waived', []],
  ]) {
    const ids = pluck(expected, 'id');
    const { attendees, total } = await desk.list(query);
    assert.equal(total, ids.length, query);
    assert.deepEqual(pluck(attendees, 'id'), ids.toReversed(), query);
    assert.deepEqual(pluck(await desk.exported(query), 'ticketId'), ids, query);
  }
});

test('an attendee shows what was given and what is owed', async () => {
  const [{ items }] = (await desk.list('query=obrien')).attendees;
  assert.deepEqual(items, [
    { id: shirt.id, name: 'T-shirt', given: 0, owed: 1 },
    { id: drink.id, name: 'Drink', given: 2, owed: 1 },
  ]);
});

test('a line of the export holds answers, payment, check-in and items', async () => {
  const [{ registeredAt, ...line }, second] = await desk.exported();
  assert.ok(Date.parse(registeredAt) > Date.parse(at));
  assert.deepEqual(line, {
    ticketId: muller.id,
    registrationId: muller.registrationId,
    name: 'Jörg Müller',
    email: muller.holderEmail,
    level: 'VIP',
    status: 'checked_in',
    paymentStatus: 'paid',
    checkedInAt: at,
    checkedInBy: 'Olga',
    'answer: Shirt size': '',
    'answer: Diet': 'No "nuts",\nplease',
    'given: T-shirt': '1',
    'owed: T-shirt': '0',
    'given: Drink': '3',
    'owed: Drink': '0',
  });
  assert.equal(second.name, "'=Pat O'Brien");
});

test('the text export lists those who pass, one paragraph each', async () => {
  const { body } = await desk.organizer.get(
    `${desk.route}/attendees.txt?status=checked_in`,
  );
  assert.deepEqual(body.split('\n'), [
    desk.event.title,
    '',
    '1. Jörg Müller',
    `   ${muller.holderEmail}`,
    '   VIP · Checked in · Paid',
    '   Diet: No "nuts", please',
    '   T-shirt: given 1, owed 0',
    '   Drink: given 3, owed 0',
    '',
  ]);
});

test('a filter follows each change made since it was last asked', async () => {
  const { buy, event, list, organizer, pay, route } = await openDesk();
  const ids = async query => pluck((await list(query)).attendees, 'id');
  const [first] = await buy([{}]);
  assert.deepEqual(await ids('paymentStatus=pending'), [first.id]);
  assert.deepEqual(await ids('itemsOwed=true'), []);

  await pay([first]);
  const [second] = await buy([{}]);
  assert.deepEqual(await ids('paymentStatus=pending'), [second.id]);

  await organizer.post(`/tickets/${second.id}/cancel`);
  const { body: edited } = await organizer.get(route);
  edited.levels[0].promoItemIds = [event.shirt.id];
  assert.equal((await organizer.put(route, edited)).status, 200);
  assert.deepEqual(await ids('itemsOwed=true'), [first.id]);
  assert.equal((await list()).total, 2);
});

test('no code is in the list or the export', async () => {
  const all = JSON.stringify([await desk.list(), await desk.exported()]);
  assert.ok(all.includes(muller.id));
  assert.ok(!all.includes(muller.code));
});

test('staff and attendees get neither list, and cannot mark payments', async () => {
  const { buyer, event, route } = desk;
  const staff = await server.newUser();
  await seedStaff(server, event.id, staff.user);
  const body = {
    registrationIds: [gone.registrationId],
    paymentStatus: 'paid',
  };
  for (const user of [staff, buyer]) {
    for (const answer of [
      await user.get(`${route}/attendees`),
      await user.get(`${route}/attendees.csv`),
      await user.post(`${route}/payments`, body),
    ]) {
      assertRefused(answer, 403, 'forbidden');
    }
  }
});

test('a bad filter, cursor or payment is refused by name', async () => {
  for (const name of ['status', 'levelId', 'itemsOwed', 'cursor', 'limit']) {
    assert.deepEqual(Object.keys((await desk.list(`${name}=x`)).fields), [
      name,
    ]);
  }
  const { body } = await desk.pay([], 'refunded');
  assert.deepEqual(Object.keys(body.fields).sort(), [
    'paymentStatus',
    'registrationIds',
  ]);
});

test('pages of a large event skip and repeat nobody', async () => {
  const { event, exported, list, pay } = await openDesk();
  const rare = new Set([0, 499, 500, SLICE_TICKETS, SLICE_TICKETS + 1]);
  const tickets = await seedTickets(
    server.services,
    event.plain,
    Array.from({ length: SLICE_TICKETS + 2 }, (_, n) => ({
      name: rare.has(n) ? 'Rare' : 'Common',
    })),
    { perOrder: 10 },
  );
  // Its versions now put the first order last.
  await pay([tickets[0]], 'waived');
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list(`query=rare&limit=2&cursor=${cursor}`);
    found.unshift(...pluck(page.attendees, 'id').reverse());
    ({ cursor } = page);
  }
  assert.deepEqual(
    found,
    [...rare].map(n => tickets[n].id),
  );
  assert.deepEqual(pluck(await exported(), 'ticketId'), pluck(tickets, 'id'));
});

test("a payment reaches the doors with each of the order's tickets", async () => {
  const { buy, organizer, pay, route } = await openDesk();
  const tickets = await buy([{}, {}]);
  await buy();
  const { cursor } = (await organizer.get(`${route}/codes`)).body;

  const { registrations } = (await pay(tickets, 'waived')).body;
  assert.deepEqual(pluck(registrations, 'paymentStatus'), ['waived']);
  const { body } = await organizer.get(`${route}/codes?cursor=${cursor}`);
  assert.deepEqual(pluck(body.tickets, 'paymentStatus'), ['waived', 'waived']);
});

test('one registration of another event refuses the whole payment', async () => {
  const { buy, list, pay } = await openDesk();
  assertRefused(await pay([...(await buy()), gone]), 404, 'not_found');
  assert.equal((await list()).attendees[0].paymentStatus, 'pending');
});
