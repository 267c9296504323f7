import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { action, seedDoor } from '../testing/door.js';
import { spawnServer } from '../testing/process.js';
import { seedTickets } from '../testing/seed.js';
import {
  apiClient,
  freshEnv,
  openServer,
  startServer,
} from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';
import { openSocket } from '../testing/socket.js';
import { assertRefused, openSale, orderOf } from '../testing/tickets.js';
import { SWEEP_JOB, TICKETS_PER_STEP } from './eventSweep.js';

const smtp = await startSmtp();
const server = await startServer({ SMTP_URL: smtp.url });
after(async () => {
  await server.close();
  await smtp.close();
});

const cancel = ({ organizer, event }) =>
  organizer.put(`/events/${event.id}`, { status: 'cancelled' });

const statusesOf = async ({ rows, event }, table) => [
  ...new Set((await rows(table, { eventId: event.id })).map(it => it.status)),
];

test('cancelling ends tickets, orders and offers, and tells each person once', async () => {
  const sale = await openSale(server);
  const { buyer, event, rows } = sale;
  const { user: friend } = await server.newUser({ locale: 'es' });
  const emails = [buyer.user.email, friend.email, friend.email];
  const [ticket] = await sale.buy(emails.map(email => ({ email })));
  const { body: offer } = await buyer.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: 'someone@example.com',
  });

  const { body } = await cancel(sale);
  assert.deepEqual(
    [body.status, body.levels[0].sold, body.levels[0].remaining],
    ['cancelled', 0, 0],
  );
  assert.deepEqual(await statusesOf(sale, 'tickets'), ['cancelled']);
  assert.deepEqual(await statusesOf(sale, 'registrations'), ['cancelled']);
  assert.equal((await sale.stored('transfers', offer)).status, 'cancelled');
  const told = await rows('notifications', { targetId: event.id });
  assert.deepEqual(told.map(it => [it.userId, it.kind, it.title]).sort(), [
    [buyer.user.id, 'registration', 'Harbour Lights is cancelled'],
    [friend.id, 'registration', 'Se ha cancelado Harbour Lights'],
  ]);
});

test('a holder with no account is mailed once, however far apart their tickets', async () => {
  const sale = await openSale(server);
  const email = 'no-account@example.com';
  const noa = { name: 'Noa', email };
  const between = Array(TICKETS_PER_STEP).fill(sale.buyer.user.email);
  await seedTickets(server.services, sale.event.plain, [
    noa,
    ...between.map(address => ({ name: 'Bea', email: address })),
    noa,
  ]);
  const elsewhere = await openSale(server);
  await seedTickets(server.services, elsewhere.event.plain, [noa]);

  await cancel(sale);
  await server.services.jobs.runNow(SWEEP_JOB);
  await server.services.mailQueue.flush();
  assert.deepEqual(
    smtp.messages
      .filter(mail => mail.recipients.includes(email))
      .map(mail => mail.subject),
    ['Harbour Lights is cancelled'],
  );
});

test('open invitations end, with their unsent mail', async t => {
  t.mock.method(server.services.log, 'warn', () => {});
  smtp.refusals.set('later', '450 4.2.0 Try later');
  const sale = await openSale(server);
  const nina = await server.newUser({ email: 'later@example.com' });
  const { email } = nina.user;
  const { body } = await sale.organizer.post(`/events/${sale.event.id}/staff`, {
    email,
  });
  await server.services.mailQueue.flush();
  const unsent = () => sale.rows('queuedMails', { to: email });
  assert.equal((await unsent()).length, 1);
  const line = await openSocket(t, server.url, nina);

  await cancel(sale);
  assert.deepEqual(await line.next('changed'), {
    type: 'changed',
    what: 'invitation',
    id: body.id,
  });
  assert.deepEqual(await unsent(), []);
  assert.deepEqual((await nina.get('/me/doors')).body.invitations, []);
});

test('a cancelled event stays so: no edit, sale or entry', async () => {
  const door = await seedDoor(server);
  const { organizer, staff, event } = door;
  await cancel(door);
  const edit = await organizer.put(`/events/${event.id}`, {
    status: 'published',
  });
  assertRefused(edit, 409, 'event_cancelled');
  const sale = await staff.post('/registrations', orderOf(event.plain));
  assertRefused(sale, 409, 'event_cancelled');
  const [result] = await door.send(
    action('checkin', door.ticket, { live: true }),
  );
  assert.deepEqual([result.outcome, result.reason], ['refused', 'cancelled']);
});

test('a cancellation cut off by a crash is finished after the restart', async t => {
  const env = await freshEnv();
  const first = await openServer(env);
  const { organizer, buyer, event } = await openSale(first);
  const guests = Array(TICKETS_PER_STEP * 40).fill({ name: 'Guest' });
  await seedTickets(first.services, event.plain, guests, {
    buyerId: buyer.user.id,
  });
  await first.close();

  const doomed = await spawnServer(env);
  const answer = await cancel({
    organizer: apiClient(doomed.url, organizer.token),
    event,
  }).finally(() => doomed.kill());
  assert.equal(answer.status, 200);
  assert.equal(answer.body.levels[0].sold, guests.length - TICKETS_PER_STEP);

  const { db, services, close } = await openServer(env);
  t.after(async () => {
    await close();
    await rm(env.DATA_DIR, { recursive: true });
  });
  await services.jobs.runNow(SWEEP_JOB);
  const distinct = (table, column) =>
    db.selectFrom(table).select(column).distinct().execute();
  assert.deepEqual(await distinct('tickets', 'status'), [
    { status: 'cancelled' },
  ]);
  assert.deepEqual(await distinct('levels', 'sold'), [{ sold: 0 }]);
  assert.equal((await distinct('notifications', 'id')).length, 1);
  assert.deepEqual(await distinct('eventSweeps', 'eventId'), []);
});
