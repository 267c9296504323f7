import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { hashScanned } from '../../../rules/ticketCode.js';
import { seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { startSmtp } from '../../testing/smtp.js';
import { assertRefused, openSale } from '../../testing/tickets.js';
import { freshCode } from './newTicket.js';
import { MAX_FORMER_CODES } from './refusals.js';

const smtp = await startSmtp();
const server = await startServer({ SMTP_URL: smtp.url });
after(() => server.close().then(smtp.close));

const patch = (user, { id }, changes) => user.patch(`/tickets/${id}`, changes);
const newCode = (user, { id }) => user.post(`/tickets/${id}/new-code`);
const resend = (user, { id }) => user.post(`/tickets/${id}/resend`);
const newAddress = () => `${randomUUID()}@example.com`;

async function addGuest({ event }, fields) {
  const guest = { name: 'Ada', email: '', ...fields };
  return (await seedTickets(server.services, event.plain, [guest]))[0];
}

test('a mended ticket keeps its code, order and check-in, and doors get it', async () => {
  const { atDoor, buy, buyer, event, newManager, organizer, stored } =
    await openSale(server);
  const { size, diet } = event;
  const [ticket] = await buy([
    { answers: { [size.id]: 'S', [diet.id]: 'Vegan' } },
  ]);
  await atDoor('checkin', ticket);
  const codes = `/events/${event.id}/codes`;
  const { cursor } = (await organizer.get(codes)).body;
  const { body } = await patch(await newManager(), ticket, {
    holderName: ' Adá Okafor ',
    levelId: event.vip.id,
    answers: { [size.id]: 'l' },
  });

  assert.deepEqual(
    [body.holderName, body.levelName, body.status, body.code, body.answers],
    [
      'Adá Okafor',
      'VIP',
      'checked_in',
      undefined,
      { [size.id]: 'L', [diet.id]: 'Vegan' },
    ],
  );
  const own = (await buyer.get(`/tickets/${ticket.id}`)).body;
  assert.deepEqual([own.code, own.reference], [ticket.code, ticket.reference]);
  const [row] = (await organizer.get(`${codes}?cursor=${cursor}`)).body.tickets;
  assert.equal(row.holderName, 'Adá Okafor');
  assert.equal((await stored('levels', event.plain)).sold, 0);
  assert.equal((await stored('levels', event.vip)).sold, 1);
});

test('a new level needs a place in it, but none in a full event', async () => {
  const { buy, edit, event, organizer } = await openSale(server, {
    capacity: 2,
  });
  await edit('levels', event.vip, { quantity: 1 });
  const [first, second] = await buy([{}, {}]);
  const move = (ticket, levelId = event.vip.id) =>
    patch(organizer, ticket, { levelId });

  assert.equal((await move(first)).status, 200);
  assert.equal((await move(first)).status, 200);
  assertRefused(await move(second), 409, 'sold_out');
  const foreign = (await openSale(server)).event.vip.id;
  assertRefused(await move(second, foreign), 404, 'not_found');
});

test('a level that lacks what was handed out is refused, and nothing changes', async () => {
  const { atDoor, buy, event, organizer, stored } = await openSale(server);
  const [ticket] = await buy([{}], event.vip);
  await atDoor('handout', ticket, { promoItemId: event.shirt.id, count: 1 });
  const changes = { holderName: 'Other', levelId: event.plain.id };

  assertRefused(
    await patch(organizer, ticket, changes),
    409,
    'item_handed_out',
  );
  assert.equal((await stored('tickets', ticket)).holderName, 'Ada Guest');
  assert.equal((await stored('levels', event.vip)).sold, 1);
});

test('a first address keeps the code, and another one replaces it', async () => {
  const sale = await openSale(server);
  const { organizer, stored, verdictOf } = sale;
  const ticket = await addGuest(sale);
  const [wrong, right] = [await server.newUser(), await server.newUser()];
  await patch(organizer, ticket, { holderEmail: wrong.user.email });
  assert.equal(
    (await wrong.get(`/tickets/${ticket.id}`)).body.code,
    ticket.code,
  );
  const { body: offer } = await wrong.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: newAddress(),
  });

  await patch(organizer, ticket, {
    holderEmail: right.user.email.toUpperCase(),
  });
  assertRefused(await wrong.get(`/tickets/${ticket.id}`), 404, 'not_found');
  const { code } = (await right.get(`/tickets/${ticket.id}`)).body;
  assert.equal(await verdictOf(hashScanned(code)), 'valid');
  assert.equal(await verdictOf(ticket.codeHash), 'replaced');
  assert.equal((await stored('transfers', offer)).status, 'cancelled');
  await smtp.mailTo(right.user.email);
});

test('a walk-up known only by its hash gets a code with its address, and keeps its QR', async () => {
  const sale = await openSale(server);
  const { codeHash } = freshCode();
  const ticket = await addGuest(sale, { codeHash });
  const guest = await server.newUser();
  await patch(sale.organizer, ticket, { holderEmail: guest.user.email });

  const { code } = (await guest.get(`/tickets/${ticket.id}`)).body;
  assert.equal(await sale.verdictOf(hashScanned(code)), 'valid');
  assert.equal(await sale.verdictOf(codeHash), 'valid');
});

test('a new code leaves the ticket with its buyer', async () => {
  const { buy, buyer, organizer, verdictOf } = await openSale(server);
  const [ticket] = await buy();
  await smtp.mailTo(ticket.holderEmail);
  assertRefused(await newCode(buyer, ticket), 403, 'forbidden');
  const { code } = (await newCode(organizer, ticket)).body;

  const [own] = (await buyer.get('/me/tickets')).body.tickets;
  assert.deepEqual([own.code, own.transferred], [code, false]);
  assert.equal(await verdictOf(hashScanned(ticket.code)), 'replaced');
  assert.equal(await verdictOf(hashScanned(code)), 'valid');
  await smtp.mailTo(ticket.holderEmail, 2);
});

test("another seller's barcode dies with a new code, and with a transfer", async () => {
  const sale = await openSale(server);
  const [holder, friend] = [await server.newUser(), await server.newUser()];
  const hashes = ['1001', '1002'].map(hashScanned);
  const verdicts = () => Promise.all(hashes.map(sale.verdictOf));
  const lost = await addGuest(sale, { barcodeHash: hashes[0] });
  const sold = await addGuest(sale, {
    barcodeHash: hashes[1],
    email: holder.user.email,
  });
  assert.deepEqual(await verdicts(), ['valid', 'valid']);

  await newCode(sale.organizer, lost);
  const { body } = await holder.post(`/tickets/${sold.id}/transfer`, {
    toEmail: friend.user.email,
  });
  await friend.post(`/transfers/${body.id}/accept`);
  assert.deepEqual(await verdicts(), ['replaced', 'replaced']);
});

test("a ticket's codes have a limit", async () => {
  const { buy, buyer, edit, organizer } = await openSale(server);
  const [ticket] = await buy();
  await edit('tickets', ticket, {
    formerCodeHashes: Array(MAX_FORMER_CODES).fill('old'),
  });
  for (const answer of [
    await newCode(organizer, ticket),
    await patch(organizer, ticket, { holderEmail: newAddress() }),
    await buyer.post(`/tickets/${ticket.id}/transfer`, {
      toEmail: newAddress(),
    }),
  ]) {
    assertRefused(answer, 409, 'code_limit');
  }
});

test('Send again mails a ticket that has an address', async () => {
  const sale = await openSale(server);
  const email = newAddress();
  const { organizer } = sale;
  assertRefused(
    await resend(organizer, await addGuest(sale)),
    409,
    'no_address',
  );
  const { body } = await resend(organizer, await addGuest(sale, { email }));
  assert.deepEqual(body, { sent: 1 });
  assert.match((await smtp.mailTo(email)).subject, /Harbour Lights/);
});

test('a holder mends only their own answers, and only until they arrive', async () => {
  const sale = await openSale(server);
  const { atDoor, edit, event, organizer, stored } = sale;
  const { size, diet } = event;
  await edit('questions', size, { required: true });
  await edit('questions', diet, { staffOnly: true });
  const holder = await server.newUser();
  const ticket = await addGuest(sale, { email: holder.user.email });
  await patch(organizer, ticket, {
    answers: { [size.id]: '', [diet.id]: 'Table 4' },
  });
  const answer = answers => patch(holder, ticket, { answers });

  const { body } = await answer({ [size.id]: 'M', [diet.id]: 'Table 1' });
  assert.deepEqual(
    [body.answers, body.canEditAnswers],
    [{ [size.id]: 'M' }, true],
  );
  assert.equal((await stored('tickets', ticket)).answers[diet.id], 'Table 4');
  assertRefused(await answer({ [size.id]: null }), 400, 'malformed');
  assertRefused(
    await patch(holder, ticket, { levelId: event.vip.id }),
    403,
    'forbidden',
  );
  await atDoor('checkin', ticket);
  assertRefused(await answer({ [size.id]: 'L' }), 409, 'checked_in');
});

test('a blank name is refused, and so is a cancelled or an erased ticket', async () => {
  const { buy, buyer, edit, organizer } = await openSale(server);
  const [cancelled, erased, ticket] = await buy([{}, {}, {}]);
  await buyer.post(`/tickets/${cancelled.id}/cancel`);
  await edit('tickets', erased, { erased: true });
  const rename = (target, holderName = 'Ada') =>
    patch(organizer, target, { holderName });

  assertRefused(await rename(cancelled), 409, 'ticket_cancelled');
  assertRefused(await rename(erased), 409, 'ticket_erased');
  assert.deepEqual((await rename(ticket, ' ')).body.fields, {
    holderName: { problem: 'required' },
  });
});
