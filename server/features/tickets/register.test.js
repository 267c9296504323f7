import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { hashTicketCode } from '../../../rules/ticketCode.js';
import { pluck } from '../../platform/database/rows.js';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused, openSale, orderOf } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

const register = (user, order) => user.post('/registrations', order);

test('a registration issues its tickets at once, unpaid', async () => {
  const { buyer, event, stored } = await openSale(server);
  const order = orderOf(event.vip, [
    { name: ' Søren ', email: ' Soren@Example.com' },
    { answers: { [event.size.id]: ' m ', [event.diet.id]: '', other: 'x' } },
  ]);
  const { status, body } = await register(buyer, order);

  assert.equal(status, 201);
  const { paymentMark, ...registration } = await stored('registrations', order);
  assert.deepEqual(body.registration, registration);
  assert.equal(body.registration.paymentStatus, 'pending');
  const [first, second] = body.tickets;
  const row = await stored('tickets', first);
  assert.deepEqual(
    [row.holderName, row.holderEmail, row.status, row.codeHash],
    ['Søren', 'soren@example.com', 'valid', hashTicketCode(first.code)],
  );
  assert.deepEqual(second.answers, { [event.size.id]: 'M' });
  assert.deepEqual((await buyer.get(`/tickets/${first.id}`)).body, first);
  assert.equal((await stored('levels', event.vip)).sold, 2);
});

test('a free level is waived', async () => {
  const { buy, edit, event } = await openSale(server);
  await edit('levels', event.plain, { free: true });
  assert.equal((await buy())[0].paymentStatus, 'waived');
});

test('500 buyers at once for 100 places get exactly 100', async () => {
  const sale = await openSale(server, { maxPerAccount: null });
  const { buyer, edit, event, rows, stored } = sale;
  await edit('levels', event.plain, { quantity: 100 });
  const answers = await Promise.all(
    Array.from({ length: 500 }, () => register(buyer, orderOf(event.plain))),
  );

  const refused = answers.filter(answer => answer.status !== 201);
  assert.equal(refused.length, 400);
  for (const answer of refused) assertRefused(answer, 409, 'sold_out');
  assert.equal(refused[0].body.message, 'Sold out, choose another level');
  assert.equal((await rows('tickets', { eventId: event.id })).length, 100);
  assert.equal((await stored('levels', event.plain)).sold, 100);
});

test('the capacity binds across levels, and an order is all or nothing', async () => {
  const { buy, buyer, event, stored } = await openSale(server, { capacity: 3 });
  await buy([{}, {}]);
  const tooMany = await register(buyer, orderOf(event.vip, [{}, {}]));
  assertRefused(tooMany, 409, 'sold_out');
  assert.match(tooMany.body.message, /has 1 left/);
  assert.equal((await stored('levels', event.vip)).sold, 0);
  assert.equal((await buy([{}], event.vip)).length, 1);
});

test('the same id gives the same tickets, at once or once sold out', async () => {
  const { buyer, event, stored } = await openSale(server, { capacity: 2 });
  const order = orderOf(event.plain, [{}, {}]);
  const answers = await Promise.all(
    [1, 2, 3].map(() => register(buyer, order)),
  );
  answers.push(await register(buyer, order));

  assert.deepEqual(pluck(answers, 'status'), [201, 201, 201, 201]);
  for (const { body } of answers) assert.deepEqual(body, answers[0].body);
  assert.equal((await stored('levels', event.plain)).sold, 2);
});

test('a used id gives nothing to another buyer or for another event', async () => {
  const { buyer, event, organizer } = await openSale(server);
  const other = await openSale(server);
  const order = orderOf(event.plain);
  await register(buyer, order);

  assertRefused(await register(organizer, order), 409, 'id_taken');
  const elsewhere = { ...orderOf(other.event.plain), id: order.id };
  assertRefused(await register(buyer, elsewhere), 409, 'id_taken');
});

test('one id sent to two events at once is registered for one of them', async () => {
  const [{ buyer, event }, other] = [
    await openSale(server),
    await openSale(server),
  ];
  for (let round = 0; round < 10; round += 1) {
    const id = randomUUID();
    const answers = await Promise.all(
      [event, other.event].map(({ plain }) =>
        register(buyer, { ...orderOf(plain), id }),
      ),
    );
    const [won, lost] = answers.toSorted((a, b) => a.status - b.status);
    assert.equal(won.status, 201);
    assertRefused(lost, 409, 'id_taken');
  }
  assert.equal((await buyer.get('/me/tickets')).body.tickets.length, 10);
});

test('answers are checked against the questions, field by field', async () => {
  const { buyer, edit, event, rows } = await openSale(server);
  const { size, diet } = event;
  await edit('questions', diet, { required: true });
  const answer = await register(
    buyer,
    orderOf(event.plain, [
      { answers: { [diet.id]: '  ' } },
      { answers: { [diet.id]: 'x'.repeat(1001), [size.id]: 'XXL' } },
    ]),
  );

  assertRefused(answer, 400, 'malformed');
  assert.deepEqual(answer.body.fields, {
    [`attendees[0].answers.${diet.id}`]: { problem: 'required' },
    [`attendees[1].answers.${diet.id}`]: { problem: 'too_long', limit: 1000 },
    [`attendees[1].answers.${size.id}`]: {
      problem: 'not_option',
      limit: 'S, M, L',
    },
  });
  assert.deepEqual(await rows('tickets', { eventId: event.id }), []);
});

test('an order stays within the limit per order', async () => {
  const { buyer, event } = await openSale(server, { maxPerOrder: 1 });
  const { body } = await register(buyer, orderOf(event.plain, [{}, {}]));
  assert.deepEqual(body.fields, {
    attendees: { problem: 'too_many', limit: 1 },
  });
});

test('only a published event that has not ended takes registrations', async () => {
  for (const [fields, ...refusal] of [
    [{ status: 'draft' }, 404, 'not_found'],
    [{ status: 'cancelled' }, 409, 'event_cancelled'],
    [{ startAt: inHours(-3), endAt: inHours(-1) }, 409, 'event_over'],
  ]) {
    const { buyer, event } = await openSale(server, fields);
    assertRefused(await register(buyer, orderOf(event.plain)), ...refusal);
  }
  const running = await openSale(server, { startAt: inHours(-1) });
  assert.equal((await running.buy()).length, 1);
});

test("an unknown event or another event's level is not found", async () => {
  const { buyer, event } = await openSale(server);
  const other = await openSale(server);
  for (const eventId of [randomUUID(), other.event.id]) {
    const order = { ...orderOf(event.plain), eventId };
    assertRefused(await register(buyer, order), 404, 'not_found');
  }
});

test('a malformed body is refused with the name of its field', async () => {
  const { buyer, event } = await openSale(server);
  const order = orderOf(event.plain);
  const guest = fields => orderOf(event.plain, [fields]);
  const diet = `attendees[0].answers.${event.diet.id}`;
  for (const [body, field] of [
    [[], 'body'],
    [{ ...order, id: 'one' }, 'id'],
    [{ ...order, levelId: undefined }, 'levelId'],
    [{ ...order, attendees: [] }, 'attendees'],
    [orderOf(event.plain, Array(5000).fill({})), 'attendees'],
    [{ ...order, attendees: 'Ada' }, 'attendees'],
    [{ ...order, attendees: [null] }, 'attendees[0]'],
    [guest({ name: ' ' }), 'attendees[0].name'],
    [guest({ name: 'A\0' }), 'attendees[0].name'],
    [guest({ name: { toString: 1 } }), 'attendees[0].name'],
    [guest({ email: 'ada' }), 'attendees[0].email'],
    [guest({ answers: ['M'] }), 'attendees[0].answers'],
    [guest({ answers: { [event.diet.id]: {} } }), diet],
    [guest({ answers: { [event.diet.id]: '\0', valueOf: 1 } }), diet],
  ]) {
    const answer = await register(buyer, body);
    assertRefused(answer, 400, 'malformed');
    assert.deepEqual(Object.keys(answer.body.fields), [field]);
  }
});

test('the buyer and each holder with an account are notified once', async () => {
  const { buy, buyer } = await openSale(server);
  const friend = await server.newUser({ locale: 'es' });
  const emails = [friend, friend, buyer].map(({ user }) => user.email);
  const tickets = await buy(emails.map(email => ({ email })));
  const noticesOf = async user =>
    (await user.get('/me/notifications')).body.notifications.map(row => [
      row.kind,
      row.targetId,
      row.title,
    ]);

  assert.deepEqual(await noticesOf(friend), [
    ['registration', tickets[0].id, 'Una entrada a tu nombre'],
  ]);
  assert.deepEqual(await noticesOf(buyer), [
    ['registration', tickets[2].id, 'You are registered'],
  ]);
});

test('a ticket shows to its buyer and to its address, and to nobody else', async () => {
  const { buy, buyer, organizer } = await openSale(server);
  const [first, second] = await buy([{}, {}]);
  const holder = await server.newUser({ email: first.holderEmail });

  assert.deepEqual((await holder.get('/me/tickets')).body, {
    tickets: [{ ...first, holderUserId: holder.user.id, chosen: false }],
    cursor: null,
  });
  const { body: page } = await buyer.get('/me/tickets?limit=1');
  const { body: next } = await buyer.get(`/me/tickets?cursor=${page.cursor}`);
  assert.deepEqual([page.tickets, next.tickets], [[second], [first]]);
  for (const outsider of [holder, organizer]) {
    assertRefused(
      await outsider.get(`/tickets/${second.id}`),
      404,
      'not_found',
    );
  }
});

test('an order keeps the price that its buyer confirmed', async () => {
  const { buy, buyer, edit, event } = await openSale(server);
  await edit('levels', event.plain, { free: true });
  await buy();
  await edit('levels', event.plain, { free: false, priceText: '€40' });
  await buy();
  await edit('levels', event.plain, { priceText: '€60' });

  const { tickets } = (await buyer.get('/me/tickets')).body;
  assert.deepEqual(
    tickets.map(each => [each.paymentStatus, each.priceText]),
    [
      ['pending', '€40'],
      ['waived', ''],
    ],
  );
});

test('a price other than the one that was seen issues nothing', async () => {
  const { buyer, edit, event } = await openSale(server);
  const at = seen => register(buyer, { ...orderOf(event.plain), ...seen });
  assertRefused(await at({ priceText: '€15' }), 409, 'price_changed');
  await edit('levels', event.plain, { priceText: '' });
  assertRefused(await at({ priceText: '', free: true }), 409, 'price_changed');
  assert.equal((await at({ priceText: '', free: false })).status, 201);
});

test('a hidden level needs its secret, and sale dates bind', async () => {
  const { buyer, edit, event } = await openSale(server);
  const withSecret = secret =>
    register(buyer, { ...orderOf(event.vip), secret });
  await edit('levels', event.vip, { hidden: true, secret: 'open-sesame' });
  for (const secret of [undefined, null, '', 'open']) {
    assertRefused(await withSecret(secret), 404, 'not_found');
  }
  assert.equal((await withSecret('open-sesame')).status, 201);

  for (const [salesStartAt, salesEndAt, word] of [
    [inHours(1), null, 'sales_not_started'],
    [null, inHours(-1), 'sales_ended'],
    [inHours(-1), inHours(1), undefined],
  ]) {
    await edit('levels', event.vip, { salesStartAt, salesEndAt });
    assert.equal((await withSecret('open-sesame')).body.error, word);
  }
});

test('a required tick box must be ticked', async () => {
  const { buyer, edit, event } = await openSale(server);
  const { id } = event.diet;
  await edit('questions', { id }, { kind: 'tickBox', required: true });
  const answering = async answer =>
    (
      await register(
        buyer,
        orderOf(event.plain, [{ answers: { [id]: answer } }]),
      )
    ).body;
  const path = `attendees[0].answers.${id}`;
  for (const answer of [undefined, false, 'No']) {
    assert.equal((await answering(answer)).fields[path].problem, 'required');
  }
  assert.equal((await answering('maybe')).fields[path].problem, 'not_option');
  for (const answer of [true, 'yes', ' Sí']) {
    assert.deepEqual((await answering(answer)).tickets[0].answers, {
      [id]: 'yes',
    });
  }
});

test('staff-only and removed questions are not asked, and take no answer', async () => {
  const { buy, edit, event, stored } = await openSale(server);
  const { size, diet } = event;
  await edit('questions', size, { staffOnly: true, required: true });
  await edit('questions', diet, { removed: true, required: true });
  const tickets = await buy([
    {},
    { answers: { [size.id]: 'M', [diet.id]: 'Vegan' } },
  ]);
  assert.deepEqual((await stored('tickets', tickets[1])).answers, {});
});
