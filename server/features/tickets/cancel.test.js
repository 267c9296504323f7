import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { pluck } from '../../platform/database/rows.js';
import { inHours, seedStaff } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused, openSale } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

const cancel = (user, ticket) => user.post(`/tickets/${ticket.id}/cancel`);

test('cancelling frees the place once, and doors hear of it', async () => {
  const sale = await openSale(server, { capacity: 2 });
  const { buy, buyer, event, organizer, stored } = sale;
  const [ticket] = await buy([{}, {}]);
  const answers = await Promise.all(
    [buyer, organizer, buyer].map(user => cancel(user, ticket)),
  );

  for (const { body } of answers) assert.equal(body.status, 'cancelled');
  assert.equal((await stored('levels', event.plain)).sold, 1);
  assert.equal((await stored('tickets', ticket)).version, 3);
  assert.equal((await buy()).length, 1);
});

test('what is left to pay counts only the tickets that stand', async () => {
  const { buy, buyer } = await openSale(server);
  const [cancelled, kept] = await buy([{}, {}, {}]);
  await cancel(buyer, cancelled);
  const { body } = await buyer.get(`/tickets/${kept.id}`);
  assert.deepEqual([body.quantity, body.standingQuantity], [3, 2]);
});

test('a registration is cancelled with its last ticket', async () => {
  const { buy, buyer, stored } = await openSale(server);
  const statuses = [];
  for (const ticket of await buy([{}, {}])) {
    await cancel(buyer, ticket);
    const registration = { id: ticket.registrationId };
    statuses.push((await stored('registrations', registration)).status);
  }
  assert.deepEqual(statuses, ['active', 'cancelled']);
});

test('after check-in only the organizer cancels, and sees no code', async () => {
  const { atDoor, buy, buyer, organizer } = await openSale(server);
  const [ticket] = await buy();
  await atDoor('checkin', ticket);

  assertRefused(await cancel(buyer, ticket), 409, 'checked_in');
  const { body } = await cancel(organizer, ticket);
  assert.deepEqual([body.status, body.code], ['cancelled', undefined]);
  const { notifications } = (await buyer.get('/me/notifications')).body;
  assert.equal(notifications[0].title, 'Ticket cancelled');
});

test('a manager cancels like the organizer', async () => {
  const { buy, newManager } = await openSale(server);
  const [ticket] = await buy();
  const { body } = await cancel(await newManager(), ticket);
  assert.equal(body.status, 'cancelled');
});

test('only a handout that stands keeps an attendee from cancelling', async () => {
  const { atDoor, buy, buyer, event } = await openSale(server);
  const [ticket] = await buy([{}], event.vip);
  const canCancel = async () =>
    (await buyer.get(`/tickets/${ticket.id}`)).body.canCancel;
  const shirt = { id: randomUUID(), promoItemId: event.shirt.id, count: 1 };
  await atDoor('handout', ticket, shirt);
  assert.equal(await canCancel(), false);
  assertRefused(await cancel(buyer, ticket), 409, 'items_given');

  await atDoor('undo', ticket, { undoes: shirt.id });
  assert.equal(await canCancel(), true);
  assert.equal((await cancel(buyer, ticket)).body.status, 'cancelled');
});

test('an attendee cannot cancel once the event is over', async () => {
  const { buy, buyer, edit, event } = await openSale(server);
  const [ticket] = await buy();
  await edit('events', event, { startAt: inHours(-2), endAt: inHours(-1) });
  assertRefused(await cancel(buyer, ticket), 409, 'event_over');
});

test('staff and other attendees cannot cancel a ticket', async () => {
  const { buy, event, rows } = await openSale(server);
  const [ticket, mate] = await buy([{}, {}]);
  const staff = await server.newUser();
  await seedStaff(server, event.id, staff.user);
  const other = await server.newUser({ email: mate.holderEmail });

  assertRefused(await cancel(staff, ticket), 404, 'not_found');
  assertRefused(await cancel(other, ticket), 404, 'not_found');
  const tickets = await rows('tickets', { eventId: event.id });
  assert.deepEqual(pluck(tickets, 'status'), ['valid', 'valid']);
});
