// Adding guests, matching a statement, and acting on a selection.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { pluck } from '../../platform/database/rows.js';
import { openDesk } from '../../testing/guests.js';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

const party = (length, fields) =>
  Array.from({ length }, () => ({ name: 'Anne Dupont', ...fields }));

test("guests' tickets are theirs, and the rules for buyers do not bind the organizer", async () => {
  const { add, editEvent, event, organizer, verdictOf } =
    await openDesk(server);
  await editEvent(edited => {
    Object.assign(edited, { maxPerOrder: 1, maxPerAccount: 1 });
    edited.questions[0].required = true;
    edited.questions[1].staffOnly = true;
    edited.levels[0].salesStartAt = inHours(24);
  });
  const guest = await server.newUser();
  const { status, body } = await add(
    [
      ...party(24, { email: '' }),
      {
        name: 'Kim',
        email: guest.user.email.toUpperCase(),
        answers: { [event.diet.id]: '12' },
      },
    ],
    { paymentStatus: 'paid' },
  );
  assert.equal(status, 201, body.message);
  assert.equal(body.registration.paymentStatus, 'paid');
  assert.equal(await verdictOf(body.tickets[0].code), 'valid');
  assert.deepEqual(body.tickets[24].answers, { [event.diet.id]: '12' });

  const heldBy = async user => (await user.get('/me/tickets')).body.tickets;
  assert.deepEqual(await heldBy(organizer), []);
  assert.deepEqual(pluck(await heldBy(guest), 'holderName'), ['Kim']);
});

test('the same id gives the same tickets, and no other order', async () => {
  const { add, buy, list } = await openDesk(server);
  const id = randomUUID();
  const answers = await Promise.all([1, 2].map(() => add(party(3), { id })));
  const [once, twice] = answers.map(({ body }) => pluck(body.tickets, 'code'));
  assert.deepEqual(once, twice);
  assert.equal((await list()).total, 3);

  const [bought] = await buy();
  assertRefused(
    await add(party(1), { id: bought.registrationId }),
    409,
    'id_taken',
  );
  assertRefused(
    await (await openDesk(server)).add(party(1), { id }),
    409,
    'id_taken',
  );
});

test('guests take places, and a party that does not fit adds nobody', async () => {
  const { add, list } = await openDesk(server, { capacity: 4 });
  await add(party(2));
  assertRefused(await add(party(3)), 409, 'sold_out');
  assert.equal((await list()).total, 2);
});

test("a guest's barcode enters, and belongs to one ticket", async () => {
  const { add, verdictOf } = await openDesk(server);
  await add(party(1, { barcode: ' 1001 ' }));
  assert.equal(await verdictOf('1001'), 'valid');
  assertRefused(await add(party(1, { barcode: '1001' })), 409, 'barcode_taken');
});

test('a draft and a cancelled event take no guests', async () => {
  for (const [status, word] of [
    ['draft', 'list_of_draft'],
    ['cancelled', 'event_cancelled'],
  ]) {
    const { add, send } = await openDesk(server, { status });
    assertRefused(await add(party(1)), 409, word);
    assertRefused(await send('Ada'), 409, word);
  }
});

test("a statement's references are found however a bank prints them", async () => {
  const { buy, list, organizer, route } = await openDesk(server);
  const [[a], [b], [c]] = [await buy([{}, {}]), await buy(), await buy()];
  await buy();
  const [elsewhere] = await (await openDesk(server)).buy();
  const lines = [
    '',
    `03.01. 40,00 EUR DE89370400440532013000 Startgeld${a.reference.toLowerCase()}2027`,
    `03.01. 20,00 EUR ${elsewhere.reference}`,
    `04.01. 20,00 EUR ${[...b.reference].join(' ')}`,
    `05.01. 20,00 EUR ref. ${c.reference.slice(0, 5)}`,
    `${c.reference.slice(5)} thanks`,
    `${a.reference} again`,
  ];
  const { body } = await organizer.post(`${route}/payments/match`, {
    text: lines.join('\r\n'),
  });
  assert.deepEqual(
    body.matches.map(it => [it.registrationId, it.reference, it.line, it.text]),
    [
      [a, 2],
      [b, 4],
      [c, 5],
      [a, 7],
    ].map(([order, line]) => [
      order.registrationId,
      order.reference,
      line,
      lines[line - 1],
    ]),
  );
  const { buyerName, quantity, priceText } = body.matches[0];
  assert.deepEqual([buyerName, quantity, priceText], ['Bea', 2, '€20']);
  assert.equal((await list('paymentStatus=paid')).total, 0);
});

test('Select all is everyone who passes, and acting on them skips the cancelled', async () => {
  const { add, buy, event, list, organizer, route } = await openDesk(server);
  await add(party(60));
  const [vip] = await buy([{}], event.vip);
  const act = async (verb, ticketIds, more) =>
    (await organizer.post(`${route}/attendees/${verb}`, { ticketIds, ...more }))
      .body;
  const { ids } = (
    await organizer.get(`${route}/attendees/ids?levelId=${event.plain.id}`)
  ).body;
  assert.equal(ids.length, 60);

  const some = [vip.id, ...ids.slice(0, 9)];
  assert.deepEqual(await act('cancel', some), { cancelled: 10 });
  assert.deepEqual(await act('cancel', some), { cancelled: 0 });
  const paid = await act('pay', [vip.id, ...ids], { paymentStatus: 'paid' });
  assert.equal(paid.registrations.length, 1);
  const [unpaid] = (await list(`levelId=${event.vip.id}`)).attendees;
  assert.equal(unpaid.paymentStatus, 'pending');
  assert.equal((await act('printable', [vip.id, ...ids])).tickets.length, 51);
});

test("a selection cannot reach another event's tickets", async () => {
  const { organizer, route } = await openDesk(server);
  const other = await openDesk(server);
  const [{ id }] = await other.buy();
  for (const verb of ['pay', 'cancel', 'resend', 'printable']) {
    const body = { ticketIds: [id], paymentStatus: 'paid' };
    const answer = await organizer.post(`${route}/attendees/${verb}`, body);
    assertRefused(answer, 404, 'not_found');
  }
  assertRefused(
    await organizer.get(`${route}/attendees/${id}`),
    404,
    'not_found',
  );
});
