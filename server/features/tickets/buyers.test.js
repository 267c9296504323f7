import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pluck } from '../../platform/database/rows.js';
import { seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused, openSale, orderOf } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

const order = (user, { plain }, count = 1) =>
  user.post('/registrations', orderOf(plain, Array(count).fill({})));

async function passOn(sender, ticket, recipient) {
  const { body } = await sender.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: recipient.user.email,
  });
  return recipient.post(`/transfers/${body.id}/accept`);
}

test('of 50 orders at once, one account gets as many as its limit', async () => {
  const { buyer, event } = await openSale(server, { maxPerAccount: 20 });
  const answers = await Promise.all(
    Array.from({ length: 50 }, () => order(buyer, event)),
  );
  const refused = answers.filter(({ status }) => status !== 201);
  assert.equal(refused.length, 30);
  for (const answer of refused) assertRefused(answer, 409, 'account_limit');
  assert.equal((await order(await server.newUser(), event)).status, 201);
});

test('a cancelled ticket frees the limit, and one that was passed on does not', async () => {
  const { buy, buyer, event } = await openSale(server, { maxPerAccount: 2 });
  const [first, second] = await buy([{}, {}]);
  await passOn(buyer, first, await server.newUser());
  await buyer.post(`/tickets/${second.id}/cancel`);

  const { body } = await order(buyer, event, 2);
  assert.deepEqual(
    [body.error, body.fields.attendees.limit],
    ['account_limit', 1],
  );
  assert.equal((await order(buyer, event)).status, 201);
});

test('the limit counts one event, and does not bind its managers', async () => {
  const sale = await openSale(server, { maxPerAccount: 1 });
  const other = await openSale(server, { maxPerAccount: 1 });
  for (const [user, event, count] of [
    [sale.buyer, sale.event, 1],
    [sale.buyer, other.event, 1],
    [sale.organizer, sale.event, 5],
    [await sale.newManager(), sale.event, 5],
  ]) {
    assert.equal((await order(user, event, count)).status, 201);
  }
});

test("cancelling a buyer's tickets frees their places, and nobody else's", async () => {
  const { buy, buyer, event, organizer, stored } = await openSale(server);
  const elsewhere = await openSale(server);
  const [given] = await buy();
  const friend = await server.newUser();
  await passOn(buyer, given, friend);
  await order(friend, event);
  await order(buyer, elsewhere.event);
  const hoard = Array(230).fill({ name: 'Hoarded' });
  await seedTickets(server.services, event.plain, hoard, {
    buyerId: buyer.user.id,
  });

  const route = `/events/${event.id}/buyers/${buyer.user.id}/cancel`;
  assert.deepEqual((await organizer.post(route)).body, { cancelled: 230 });
  assert.deepEqual((await organizer.post(route)).body, { cancelled: 0 });
  assert.equal((await stored('levels', event.plain)).sold, 2);
  assert.equal((await stored('levels', elsewhere.event.plain)).sold, 1);
});

test('a blocked buyer neither orders nor accepts, until unblocked', async () => {
  const { buy, buyer, event, organizer } = await openSale(server);
  const friend = await server.newUser();
  await buy();
  const [ticket] = (await order(friend, event)).body.tickets;
  const list = `/events/${event.id}/blocked-buyers`;
  const route = `${list}/${buyer.user.id}`;
  await organizer.put(route);
  assert.deepEqual((await organizer.put(route)).body, { blocked: true });

  assertRefused(await order(buyer, event), 403, 'blocked');
  assertRefused(await passOn(friend, ticket, buyer), 403, 'blocked');
  assert.equal(
    (await order(buyer, (await openSale(server)).event)).status,
    201,
  );
  const { buyers } = (await organizer.get(list)).body;
  assert.deepEqual(pluck(buyers, 'displayName'), ['Bea']);
  await organizer.delete(route);
  assert.equal((await order(buyer, event)).status, 201);
});

test("blocking cannot be used to look up a stranger's address", async () => {
  const { event, organizer } = await openSale(server);
  const { user } = await server.newUser();
  const route = `/events/${event.id}/blocked-buyers/${user.id}`;
  assertRefused(await organizer.put(route), 404, 'not_found');
});
