import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inHours } from '../testing/seed.js';
import { startServer } from '../testing/server.js';
import { openSale } from '../testing/tickets.js';
import { FAN_OUT_JOB } from './fanOuts.js';

const server = await startServer();
after(server.close);

/** Runs the timed job, and gives the reminders that this person has by now. */
async function remindersOf({ user }, { rows }) {
  await server.services.jobs.runNow(FAN_OUT_JOB);
  await server.services.fanOuts.idle();
  return rows('notifications', { userId: user.id, kind: 'reminder' });
}
const countFor = async (sale, person = sale.buyer) =>
  (await remindersOf(person, sale)).length;

async function soldStartingIn(hours) {
  const sale = await openSale(server, { startAt: inHours(hours) });
  await sale.buy([{}, {}]);
  return sale;
}

async function change({ organizer, event }, changes) {
  const { status, body } = await organizer.put(`/events/${event.id}`, changes);
  assert.equal(status, 200, body.message);
}

test('a holder is reminded once the start is 24 hours away, and only once', async () => {
  const sale = await soldStartingIn(24.1);
  assert.equal(await countFor(sale), 0);
  await sale.edit('events', sale.event, { startAt: inHours(23.9) });
  assert.equal(await countFor(sale), 1);
  await sale.buy();
  await change(sale, { title: 'Harbour Nights' });
  assert.equal(await countFor(sale), 1);
});

test('whoever gets a ticket inside the 24 hours is reminded, in their language', async () => {
  const sale = await soldStartingIn(5);
  const late = await server.newUser({ locale: 'es' });
  assert.equal(await countFor(sale, late), 0);
  await sale.buy([{ email: late.user.email }]);
  assert.deepEqual(
    (await remindersOf(late, sale)).map(it => [it.title, it.targetId]),
    [['Harbour Lights empieza pronto', sale.event.id]],
  );
});

test('a new start withdraws the reminder, and brings its own when that is due', async () => {
  const sale = await soldStartingIn(5);
  assert.equal(await countFor(sale), 1);
  await change(sale, { startAt: inHours(30) });
  const late = await server.newUser();
  await sale.buy([{ email: late.user.email }]);
  assert.deepEqual([await countFor(sale), await countFor(sale, late)], [0, 0]);
  await change(sale, { startAt: sale.event.startAt });
  assert.deepEqual([await countFor(sale), await countFor(sale, late)], [1, 1]);
});

test('a cancellation withdraws it, and a new end or venue does not', async () => {
  const sale = await soldStartingIn(5);
  const [{ id }] = await remindersOf(sale.buyer, sale);
  await change(sale, { endAt: inHours(70), venueName: 'Pier 9' });
  assert.equal((await remindersOf(sale.buyer, sale))[0].id, id);
  await change(sale, { status: 'cancelled' });
  assert.equal(await countFor(sale), 0);
});

test('there is none for a cancelled event or ticket, or once it has begun', async () => {
  const cancelled = await soldStartingIn(30);
  await change(cancelled, { status: 'cancelled' });
  await cancelled.edit('events', cancelled.event, { startAt: inHours(5) });
  assert.equal(await countFor(cancelled), 0);

  const left = await openSale(server, { startAt: inHours(30) });
  const [ticket] = await left.buy();
  await left.buyer.post(`/tickets/${ticket.id}/cancel`);
  await change(left, { startAt: inHours(5) });
  assert.equal(await countFor(left), 0);

  assert.equal(await countFor(await soldStartingIn(-1)), 0);
});

test('an open reminder closes when its event begins', async t => {
  const sale = await soldStartingIn(1);
  assert.equal(await countFor(sale), 1);
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse(inHours(2)) });
  assert.equal(await countFor(sale), 1);
  const [fanOut] = await sale.rows('fanOuts', { eventId: sale.event.id });
  assert.equal(fanOut.isOpen, false);
});
