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

const offer = (user, ticket, toEmail) =>
  user.post(`/tickets/${ticket.id}/transfer`, { toEmail });
const accept = (user, { id }, body) =>
  user.post(`/transfers/${id}/accept`, body);
const takeBack = (user, { id }) => user.post(`/transfers/${id}/cancel`);
const offersTo = async user => (await user.get('/me/transfers')).body.transfers;
const ticketsOf = async user => (await user.get('/me/tickets')).body.tickets;
const transferNoticesOf = async user =>
  (await user.get('/me/notifications')).body.notifications
    .filter(({ kind }) => kind === 'transfer')
    .map(({ title, targetId }) => [title, targetId]);

async function openOffer() {
  const sale = await openSale(server);
  const { buyer, event } = sale;
  const answers = { [event.diet.id]: 'Coeliac', [event.size.id]: 'S' };
  const order = orderOf(event.plain, [{ answers }]);
  const [ticket] = (await buyer.post('/registrations', order)).body.tickets;
  const recipient = await server.newUser({ displayName: 'Rui Peña' });
  const typed = ` ${recipient.user.email.toUpperCase()}`;
  const { body: transfer } = await offer(buyer, ticket, typed);
  return { ...sale, order, ticket, recipient, transfer };
}

test('accepting gives the recipient the ticket under a new code', async () => {
  const { recipient, ticket, transfer, verdictOf } = await openOffer();
  assert.equal((await accept(recipient, transfer)).body.status, 'accepted');

  const [held] = await ticketsOf(recipient);
  assert.deepEqual(
    [held.id, held.holderName, held.transferred, held.answers],
    [ticket.id, 'Rui Peña', true, {}],
  );
  assert.equal(await verdictOf(hashTicketCode(ticket.code)), 'replaced');
  assert.equal(await verdictOf(hashTicketCode(held.code)), 'valid');
});

test('the buyer and the former holder lose every way to the ticket', async () => {
  const { buyer, order, recipient, ticket, transfer } = await openOffer();
  const holder = await server.newUser({ email: ticket.holderEmail });
  await accept(recipient, transfer);

  for (const user of [buyer, holder]) {
    assert.deepEqual(await ticketsOf(user), []);
    for (const answer of [
      await user.get(`/tickets/${ticket.id}`),
      await user.post(`/tickets/${ticket.id}/cancel`),
      await offer(user, ticket, 'else@example.com'),
    ]) {
      assertRefused(answer, 404, 'not_found');
    }
  }
  const { id, registrationId, eventId, levelId } = ticket;
  assert.deepEqual((await buyer.post('/registrations', order)).body.tickets, [
    { id, registrationId, eventId, levelId, transferred: true },
  ]);
});

test('a sender is told once of a declined offer, and not of one taken back', async () => {
  const { buyer, recipient, ticket, transfer } = await openOffer();
  await takeBack(buyer, transfer);
  const { body: second } = await offer(buyer, ticket, recipient.user.email);
  await takeBack(recipient, second);
  await takeBack(recipient, second);

  assert.deepEqual(await transferNoticesOf(buyer), [
    ['Offer declined', second.id],
  ]);
});

test('the recipient must answer what is required, and keeps what staff filled in', async () => {
  const { edit, event, recipient, stored, ticket, transfer } =
    await openOffer();
  const { size, diet } = event;
  await edit('questions', diet, { required: true });
  await edit('questions', size, { staffOnly: true });
  const { body: offered } = await recipient.get(`/transfers/${transfer.id}`);
  assert.deepEqual(pluck(offered.questions, 'label'), ['Diet']);
  assert.deepEqual((await accept(recipient, transfer)).body.fields, {
    [`answers.${diet.id}`]: { problem: 'required' },
  });

  await accept(recipient, transfer, {
    answers: { [diet.id]: 'None', [size.id]: 'L' },
  });
  assert.deepEqual((await stored('tickets', ticket)).answers, {
    [diet.id]: 'None',
    [size.id]: 'S',
  });
});

test('an offer of an unpaid ticket shows the price that was confirmed', async () => {
  const { edit, event, recipient } = await openOffer();
  await edit('levels', event.plain, { priceText: '€60' });
  const [{ paymentStatus, priceText }] = await offersTo(recipient);
  assert.deepEqual([paymentStatus, priceText], ['pending', '€20']);
});

test("no answer tells a buyer the account behind their guest's address", async () => {
  const { buy, buyer } = await openSale(server);
  const guest = await server.newUser({ displayName: 'Nightowl' });
  const [ticket] = await buy([{ email: guest.user.email }]);
  const { body: transfer } = await offer(guest, ticket, 'else@example.com');
  const seen = JSON.stringify([
    ticket,
    await ticketsOf(buyer),
    (await offer(buyer, ticket, 'else@example.com')).body,
    (await buyer.get(`/transfers/${transfer.id}`)).body,
  ]);

  assert.ok(seen.includes(transfer.id));
  assert.doesNotMatch(seen, new RegExp(`${guest.user.id}|Nightowl`));
  assert.equal((await ticketsOf(guest))[0].holderUserId, guest.user.id);
});

test('the recipient may give answers of their own', async () => {
  const { event, recipient, stored, ticket, transfer } = await openOffer();
  const sized = size => ({ answers: { [event.size.id]: size } });
  const { body } = await accept(recipient, transfer, sized('XXL'));
  assert.deepEqual(Object.keys(body.fields), [`answers.${event.size.id}`]);
  await accept(recipient, transfer, sized('L'));
  assert.deepEqual(
    (await stored('tickets', ticket)).answers,
    sized('L').answers,
  );
});

test('each end is notified of what the other did', async () => {
  const { buyer, recipient, transfer } = await openOffer();
  await accept(recipient, transfer);
  assert.deepEqual(await transferNoticesOf(recipient), [
    ['A ticket is offered to you', transfer.id],
  ]);
  assert.deepEqual(await transferNoticesOf(buyer), [
    ['Ticket transferred', transfer.id],
  ]);
});

test('an offer waits for an account that does not exist yet', async () => {
  const { buy, buyer } = await openSale(server);
  const [ticket] = await buy();
  const email = `${randomUUID()}@example.com`;
  const { body: transfer } = await offer(buyer, ticket, email);
  const newcomer = await server.newUser({ email });

  const [listed] = await offersTo(newcomer);
  assert.deepEqual(
    [listed.id, listed.fromName, listed.levelName, listed.fault],
    [transfer.id, 'Bea', 'General', null],
  );
  const { body } = await newcomer.get(`/transfers/${transfer.id}`);
  assert.equal(body.event.title, 'Harbour Lights');
  assert.ok(!JSON.stringify(body).includes(ticket.code));
  assert.equal((await accept(newcomer, transfer)).status, 200);
  assert.deepEqual(await offersTo(newcomer), []);
});

test('a ticket has one offer at a time, and not to its holder', async () => {
  const { buyer, ticket, transfer } = await openOffer();
  const again = toEmail => offer(buyer, ticket, toEmail);
  assert.deepEqual((await again(transfer.toEmail)).body, transfer);
  assertRefused(await again('else@example.com'), 409, 'transfer_pending');
  assertRefused(await again(ticket.holderEmail), 409, 'already_holder');
  assert.deepEqual((await again('nobody')).body.fields, {
    toEmail: { problem: 'not_email' },
  });
  const [shown] = await ticketsOf(buyer);
  assert.deepEqual([shown.transfer, shown.canTransfer], [transfer, false]);
});

test('only the recipient accepts, and outsiders learn nothing', async () => {
  const { buyer, organizer, stored, transfer } = await openOffer();
  assertRefused(await accept(buyer, transfer), 403, 'forbidden');
  for (const answer of [
    await accept(organizer, transfer),
    await takeBack(organizer, transfer),
    await organizer.get(`/transfers/${transfer.id}`),
  ]) {
    assertRefused(answer, 404, 'not_found');
  }
  assert.equal((await stored('transfers', transfer)).status, 'pending');
});

test('either end can cancel a pending offer', async () => {
  for (const end of ['buyer', 'recipient']) {
    const sale = await openOffer();
    const { buyer, recipient, transfer } = sale;
    assert.equal(
      (await takeBack(sale[end], transfer)).body.status,
      'cancelled',
    );
    assertRefused(await accept(recipient, transfer), 409, 'transfer_cancelled');
    assert.equal((await ticketsOf(buyer))[0].canTransfer, true);
  }
});

test('an offer expires after 72 hours, and can be made afresh', async () => {
  const { buyer, edit, recipient, ticket, transfer } = await openOffer();
  await edit('transfers', transfer, { createdAt: inHours(-71.9) });
  assert.equal((await offersTo(recipient)).length, 1);
  await edit('transfers', transfer, { createdAt: inHours(-72) });

  assert.deepEqual(await offersTo(recipient), []);
  assertRefused(await accept(recipient, transfer), 409, 'transfer_expired');
  const { body: fresh } = await offer(buyer, ticket, transfer.toEmail);
  assert.equal((await accept(recipient, fresh)).body.status, 'accepted');
});

test('the rules hold on offering, and again on accepting', async () => {
  const edited = fields => sale => sale.edit('events', sale.event, fields);
  for (const [happen, word] of [
    [edited({ transferAllowed: false }), 'transfer_not_allowed'],
    [edited({ startAt: inHours(-1) }), 'event_started'],
    [edited({ status: 'cancelled' }), 'ticket_cancelled'],
    [sale => sale.atDoor('checkin', sale.ticket), 'checked_in'],
  ]) {
    const sale = await openOffer();
    const { buyer, recipient, stored, ticket, transfer } = sale;
    await happen(sale);
    assertRefused(await accept(recipient, transfer), 409, word);
    await takeBack(buyer, transfer);
    assertRefused(await offer(buyer, ticket, transfer.toEmail), 409, word);
    assert.equal((await ticketsOf(buyer))[0].canTransfer, false);
    assert.equal((await stored('tickets', ticket)).code, ticket.code);
  }
});

test('two accepts at once replace the code once', async () => {
  const { recipient, stored, ticket, transfer } = await openOffer();
  const answers = await Promise.all(
    [1, 2].map(() => accept(recipient, transfer)),
  );
  assert.deepEqual(pluck(answers, 'status'), [200, 200]);
  assert.deepEqual((await stored('tickets', ticket)).formerCodeHashes, [
    hashTicketCode(ticket.code),
  ]);
});

for (const [name, rival] of Object.entries({
  offer: ({ buyer, transfer }) => takeBack(buyer, transfer),
  ticket: ({ buyer, ticket }) => buyer.post(`/tickets/${ticket.id}/cancel`),
})) {
  test(`of accepting and cancelling the ${name}, one wins`, async () => {
    for (let round = 0; round < 6; round += 1) {
      const sale = await openOffer();
      const { recipient, stored, ticket, transfer } = sale;
      const early = round % 2 ? rival(sale) : undefined;
      const [accepted, cancelled] = await Promise.all([
        accept(recipient, transfer),
        early ?? rival(sale),
      ]);

      const won = accepted.status === 200;
      assert.equal(cancelled.status === 200, !won);
      const row = await stored('tickets', ticket);
      assert.equal(row.code === ticket.code, !won);
      assert.equal(row.status === 'cancelled', !won && name === 'ticket');
      const { status } = await stored('transfers', transfer);
      assert.equal(status, won ? 'accepted' : 'cancelled');
    }
  });
}
