import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pluck } from '../../platform/database/rows.js';
import { openDesk } from '../../testing/guests.js';
import { inHours, seedStaff, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

const desk = await openDesk(server);
const { vip, shirt, drink, diet } = desk.event;
const [muller, obrien] = await desk.buy(
  [
    { name: 'Jörg Müller', answers: { [diet.id]: 'No "nuts",\nplease' } },
    { name: "=Pat O'Brien", email: 'pat@harbour.example' },
  ],
  vip,
);
const [gone] = await desk.buy([{ name: 'Gone' }], vip);
const [plain] = await desk.buy([{ name: 'Plain' }]);
await desk.pay([muller]);
await desk.buyer.post(`/tickets/${gone.id}/cancel`);
const at = inHours(-1);
await desk.atDoor(
  [muller, { at, kind: 'checkin' }],
  [muller, { at, kind: 'handout', promoItemId: shirt.id, count: 1 }],
  [muller, { at, kind: 'handout', promoItemId: drink.id, count: 3 }],
  [obrien, { at, kind: 'handout', promoItemId: drink.id, count: 2 }],
);

test('the list and the export pass the same filters', async () => {
  for (const [query, expected] of [
    ['query=MULLER jorg', [muller]],
    ['query=obrien', [obrien]],
    ['query=pat@harbour', [obrien]],
    [`query=${plain.reference.toLowerCase()}`, [plain]],
    ['paymentStatus=pending', [plain]],
    ['paymentStatus=pending&status=cancelled', [gone]],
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
  const [{ registeredAt, answersCheck, ...line }, second] =
    await desk.exported();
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
    reference: muller.reference,
    price: '€20',
    ticketsInOrder: '2',
    buyerName: 'Bea',
    buyerEmail: desk.buyer.user.email,
    walkUp: '',
    paidAtDoorAt: '',
    paidAtDoorTo: '',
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
    `   VIP · Checked in · Paid · ${muller.reference}`,
    '   Diet: No "nuts", please',
    '   T-shirt: given 1, owed 0',
    '   Drink: given 3, owed 0',
    '',
  ]);
});

test('a filter follows each change made since it was last asked', async () => {
  const { buy, event, list, organizer, pay, route } = await openDesk(server);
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
  for (const name of [
    'status',
    'levelId',
    'itemsOwed',
    'cursor',
    'limit',
    'day',
  ]) {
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
  const { event, exported, list, pay } = await openDesk(server);
  const rare = new Set([0, 199, 200, 1000, 1001]);
  const tickets = await seedTickets(
    server.services,
    event.plain,
    Array.from({ length: 1002 }, (_, n) => ({
      name: rare.has(n) ? 'Rare' : 'Common',
    })),
    { perOrder: 10 },
  );
  // Its versions now put the first order last.
  await pay([tickets[0]], 'waived');
  async function paged(query) {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await list(`${query}&cursor=${cursor}`);
      found.push(...pluck(page.attendees, 'id'));
      ({ cursor } = page);
    }
    return found;
  }
  assert.deepEqual(
    (await paged('query=rare&limit=2')).sort(),
    [...rare].map(n => tickets[n].id),
  );
  for (const query of ['limit=200', 'limit=200&status=valid']) {
    assert.deepEqual(await paged(query), pluck(tickets, 'id').reverse());
  }
  assert.deepEqual(pluck(await exported(), 'ticketId'), pluck(tickets, 'id'));
});

test("a payment reaches the doors with each of the order's tickets", async () => {
  const { buy, organizer, pay, route } = await openDesk(server);
  const tickets = await buy([{}, {}]);
  await buy();
  const { cursor } = (await organizer.get(`${route}/codes`)).body;

  const { registrations } = (await pay(tickets, 'waived')).body;
  assert.deepEqual(pluck(registrations, 'paymentStatus'), ['waived']);
  const { body } = await organizer.get(`${route}/codes?cursor=${cursor}`);
  assert.deepEqual(pluck(body.tickets, 'paymentStatus'), ['waived', 'waived']);
});

test('one registration of another event refuses the whole payment', async () => {
  const { buy, list, pay } = await openDesk(server);
  assertRefused(await pay([...(await buy()), gone]), 404, 'not_found');
  assert.equal((await list()).attendees[0].paymentStatus, 'pending');
});

test('a full address finds its own tickets, and a slip finds similar names', async () => {
  const { add, list, names } = await openDesk(server);
  await add(
    ['ann', 'ann1', 'joann', 'ann.lee'].map(name => ({
      name: `Guest ${name}`,
      email: `${name}@example.com`,
    })),
  );
  await add([{ name: 'Margarethe' }]);
  assert.deepEqual(await names('query=Ann@Example.com'), ['Guest ann']);
  const { isSimilar, total } = await list('query=margerethe');
  assert.deepEqual([isSimilar, total], [true, 1]);
});

test('the buyer of an order is shown, found and filtered by', async () => {
  const { add, buy, buyer, list, names } = await openDesk(server);
  await buy([{ name: 'Child' }]);
  await add([{ name: 'Sponsor' }]);
  const { id, email } = buyer.user;
  assert.deepEqual(pluck((await list()).attendees, 'buyer'), [
    null,
    { id, displayName: 'Bea', email },
  ]);
  for (const query of ['query=bea', `query=${email}`, `buyerId=${id}`]) {
    assert.deepEqual(await names(query), ['Child'], query);
  }
});

test("a removed question's answers stay in the list and the exports", async () => {
  const { buy, editEvent, event, exported, list, organizer, route } =
    await openDesk(server);
  await buy([{ answers: { [event.diet.id]: 'vegan' } }]);
  await editEvent(edited => edited.questions.pop());
  assert.equal((await list()).attendees[0].answers[event.diet.id], 'vegan');
  assert.equal((await exported())[0]['answer: Diet'], 'vegan');
  const text = await organizer.get(`${route}/attendees.txt`);
  assert.match(text.body, /Diet: vegan/);
});

test('marking paid leaves a cancelled order alone, which can be marked unpaid', async () => {
  const { buy, buyer, list, pay } = await openDesk(server);
  const [[kept], [dropped], [refunded]] = [
    await buy(),
    await buy(),
    await buy(),
  ];
  await pay([refunded]);
  for (const { id } of [dropped, refunded]) {
    await buyer.post(`/tickets/${id}/cancel`);
  }
  const { registrations } = (await pay([kept, dropped])).body;
  assert.deepEqual(pluck(registrations, 'id'), [kept.registrationId]);
  await pay([refunded], 'pending');
  assert.deepEqual(pluck((await list()).attendees, 'paymentStatus'), [
    'pending',
    'pending',
    'paid',
  ]);
});

test('an amount counts only the tickets of the order that stand', async () => {
  const { add, exported, list, organizer, route } = await openDesk(server);
  const party = ['Al', 'Bo', 'Cy'].map(name => ({ name }));
  const { tickets } = (await add(party)).body;
  await organizer.post(`/tickets/${tickets[2].id}/cancel`);
  const [attendee] = (await list()).attendees;
  const [line] = await exported();
  const { body } = await organizer.post(`${route}/payments/match`, {
    text: attendee.reference,
  });
  assert.deepEqual(
    [attendee.quantity, line.ticketsInOrder, body.matches[0].quantity],
    [2, '2', 2],
  );
});
