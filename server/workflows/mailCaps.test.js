import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import {
  MAILS_PER_ADDRESS,
  MAX_WAITING_MAILS,
  UNASKED_MAILS,
} from '../../rules/notices.js';
import { createNotices } from '../features/tickets/notices.js';
import { insertMany } from '../platform/database/dialect.js';
import { dropMailCausedBy } from '../platform/mailQueue.js';
import {
  addresses,
  newAddress,
  queueMail,
  settle,
  startMailingServer,
} from '../testing/mail.js';
import { inHours, seedTickets } from '../testing/seed.js';
import { assertRefused, openSale } from '../testing/tickets.js';
import { editEvent } from './eventEdit.js';
import { banAccount } from './moderation.js';

const server = await startMailingServer();
const { db, services, smtp } = server;
after(server.close);

const countTo = list => list.flatMap(smtp.sentTo).length;
const subjectsTo = address => smtp.sentTo(address).map(mail => mail.subject);
const titlesOf = async person =>
  (await person.get('/me/notifications')).body.notifications.map(
    it => it.title,
  );

/** As if the account had caused these mails today. */
const spend = ({ user }, list, isAsked = false) =>
  insertMany(
    db,
    'countedMails',
    list.map(mailbox => ({
      ...{ id: randomUUID(), causedBy: user.id, mailbox, isAsked },
      expiresAt: inHours(23),
    })),
  );

async function passDays({ user }, days) {
  const past = inHours(-24 * days);
  const theirs = ['causedBy', '=', user.id];
  await db
    .updateTable('countedMails')
    .set({ expiresAt: past })
    .where(...theirs)
    .execute();
  await db
    .updateTable('queuedMails')
    .set({ dueAt: past, createdAt: past })
    .where(...theirs)
    .execute();
  await settle(server);
}

async function addGuests({ event, organizer }, list, mail = true) {
  const guests = list.map(email => ({ name: 'Guest', email }));
  const tickets = await seedTickets(services, event.plain, guests);
  const by = organizer.user;
  await services.writer.alone(event.id, commit =>
    createNotices(services).added(commit, { event, tickets, by, mail }),
  );
  await settle(server);
  return tickets;
}

async function edit({ event, organizer }, changes) {
  const { status, body } = await organizer.put(`/events/${event.id}`, changes);
  assert.equal(status, 200, body.message);
  await settle(server);
}

test('an address gets 20 mails a day from one account, whatever its tag', async () => {
  const [pest, other] = [
    await server.newUser({ trusted: true }),
    await server.newUser(),
  ];
  const name = randomUUID();
  const tagged = Array.from(
    { length: 30 },
    (_, n) => `${name}+${n}@example.com`,
  );
  await queueMail(server, pest.user, tagged, { isAsked: true });
  await settle(server);
  assert.equal(countTo(tagged), MAILS_PER_ADDRESS);
  assert.deepEqual(await titlesOf(pest), ['Some of your mail is waiting']);

  await queueMail(server, other.user, [`${name}@example.com`]);
  await smtp.mailTo(`${name}@example.com`);
  await passDays(pest, 1);
  assert.equal(countTo(tagged), tagged.length);
});

test("mail to one's own address is not capped", async () => {
  const { user } = await server.newUser();
  await queueMail(server, user, Array(25).fill(user.email));
  await settle(server);
  assert.equal(countTo([user.email]), 25);
});

test('past 500 a day to strangers, mail waits without expiring, until the account is trusted', async () => {
  const sale = await openSale(server);
  const { organizer, buyer, event } = sale;
  await spend(organizer, addresses(UNASKED_MAILS - 3));
  const list = addresses(8);
  assert.deepEqual(
    await services.mailQueue.forecast(organizer.user, [...list, list[0], '']),
    { mails: 8, waiting: 5 },
  );
  await addGuests(sale, list);
  assert.equal(countTo(list), 3);
  assert.deepEqual(await titlesOf(organizer), ['Some of your mail is waiting']);

  // Whoever registered themselves is not kept waiting.
  await sale.buy([{ email: buyer.user.email }]);
  const route = `/events/${event.id}`;
  const { body: reach } = await organizer.get(`${route}/audience`);
  assert.deepEqual([reach.mailed, reach.waiting], [9, 8]);
  await organizer.post(`${route}/broadcasts`, {
    id: randomUUID(),
    title: 'Gate B',
    body: 'B',
  });
  await settle(server);
  assert.ok(subjectsTo(buyer.user.email).includes('Gate B'));
  assert.equal(countTo(list), 3);
  assert.equal((await titlesOf(organizer)).length, 1);

  await db
    .updateTable('queuedMails')
    .set({ createdAt: inHours(-24 * 30) })
    .execute();
  await sale.edit('users', organizer.user, { trusted: true });
  await settle(server);
  assert.equal(countTo(list), 16);
});

test('mail that waited leaves on the next day, as things stand by then', async () => {
  const sale = await openSale(server);
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  const list = addresses(2);
  const [, cancelled] = await addGuests(sale, list);
  await sale.edit('tickets', cancelled, { status: 'cancelled' });
  await sale.edit('events', sale.event, { venueName: 'Pier 9' });
  await passDays(sale.organizer, 1);
  assert.match(smtp.sentTo(list[0])[0].text, /Pier 9/);
  assert.equal(countTo([list[1]]), 0);
});

test('for a ticket that was mailed, one move and its cancellation pass both caps', async () => {
  const sale = await openSale(server);
  const [mailed, unmailed, dropped] = addresses(3);
  const [, ticket] = await addGuests(sale, [mailed, dropped]);
  await addGuests(sale, [unmailed], false);
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  await spend(sale.organizer, Array(MAILS_PER_ADDRESS).fill(mailed));

  await sale.organizer.post(`/tickets/${ticket.id}/cancel`);
  await edit(sale, { startAt: inHours(49) });
  await edit(sale, { venueName: 'Pier 9' });
  await edit(sale, { status: 'cancelled' });
  assert.deepEqual(subjectsTo(mailed), [
    'Your ticket for Harbour Lights',
    'Harbour Lights has a new time',
    'Harbour Lights is cancelled',
  ]);
  assert.equal(subjectsTo(dropped)[1], 'Ticket cancelled: Harbour Lights');
  assert.deepEqual(subjectsTo(unmailed), []);

  await passDays(sale.organizer, 1);
  assert.deepEqual(subjectsTo(unmailed), ['Harbour Lights is cancelled']);
});

test('one new code passes the caps, and its ticket keeps its passes while the next waits', async () => {
  const sale = await openSale(server);
  const guest = newAddress();
  const [ticket] = await addGuests(sale, [guest]);
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  for (const verb of ['new-code', 'new-code']) {
    await sale.organizer.post(`/tickets/${ticket.id}/${verb}`);
    await settle(server);
    assert.equal(countTo([guest]), 2);
  }
  await edit(sale, { status: 'cancelled' });
  assert.equal(subjectsTo(guest)[2], 'Harbour Lights is cancelled');
});

test('one mail to a party gives one pass, however its tickets end', async () => {
  const sale = await openSale(server);
  const guest = newAddress();
  const tickets = await addGuests(sale, Array(4).fill(guest));
  await spend(sale.organizer, Array(MAILS_PER_ADDRESS).fill(guest));
  const [first, ...paths] = tickets.map(({ id }) => `/tickets/${id}`);
  for (const path of paths) await sale.organizer.post(`${path}/cancel`);
  await sale.organizer.patch(first, { holderEmail: newAddress() });
  await settle(server);
  assert.equal(countTo([guest]), 2);
  await passDays(sale.organizer, 1);
  assert.equal(countTo([guest]), 5);
});

test("Send again replaces a party's waiting mail, and loses no ticket of it", async () => {
  const sale = await openSale(server);
  const { event, organizer } = sale;
  const guest = newAddress();
  await spend(organizer, addresses(UNASKED_MAILS));
  const party = await addGuests(sale, Array(3).fill(guest));
  for (const tickets of [party, party, party.slice(0, 1)]) {
    await services.writer.alone(event.id, commit =>
      createNotices(services).resent(commit, {
        event,
        tickets,
        by: organizer.user,
      }),
    );
  }
  await passDays(organizer, 1);
  const codesIn = ({ text }) => text.match(/Guest · /g).length;
  assert.deepEqual(smtp.sentTo(guest).map(codesIn).sort(), [1, 2]);
});

test("a move replaces an earlier move's waiting mail, and tells of both", async () => {
  const sale = await openSale(server);
  const guest = newAddress();
  await addGuests(sale, [guest], false);
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  await edit(sale, { venueName: 'Pier 9' });
  await edit(sale, { venueName: 'Pier 10' });
  await edit(sale, { startAt: inHours(49) });
  await passDays(sale.organizer, 1);
  assert.equal(countTo([guest]), 1);
  assert.match(smtp.sentTo(guest)[0].text, /Pier 4/);
  assert.match(smtp.sentTo(guest)[0].text, /Pier 10/);
});

test('Send again and New code reach someone who registered, past the 500', async () => {
  const sale = await openSale(server);
  const { email } = sale.buyer.user;
  const [ticket] = await sale.buy([{ email }]);
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  for (const verb of ['resend', 'new-code']) {
    await settle(server);
    await sale.organizer.post(`/tickets/${ticket.id}/${verb}`);
  }
  await settle(server);
  assert.equal(countTo([email]), 3);
});

test('a reminder that is too late is dropped', async t => {
  const sale = await openSale(server, { startAt: inHours(2) });
  await spend(sale.organizer, addresses(UNASKED_MAILS));
  const guest = newAddress();
  await addGuests(sale, [guest], false);
  const queued = () => sale.rows('queuedMails', { to: guest });
  assert.equal((await queued()).length, 1);
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse(inHours(25)) });
  await services.mailQueue.flush();
  assert.deepEqual([await queued(), subjectsTo(guest)], [[], []]);
});

test("a banned account's waiting mail can be dropped", async () => {
  const pest = await server.newUser();
  await spend(pest, addresses(UNASKED_MAILS));
  const list = addresses(3);
  await queueMail(server, pest.user, list);
  await dropMailCausedBy(db, pest.user.id);
  await passDays(pest, 1);
  assert.equal(countTo(list), 0);
});

test("a banned organizer's cancellation is mailed only to those who knew of the event", async () => {
  const sale = await openSale(server);
  const [mailed, unmailed] = addresses(2);
  await addGuests(sale, [mailed]);
  await addGuests(sale, [unmailed], false);
  const { id } = sale.organizer.user;
  await banAccount(services, id);
  await editEvent(services, id, sale.event.id, { status: 'cancelled' });
  await settle(server);
  assert.deepEqual([countTo([mailed]), countTo([unmailed])], [2, 0]);
});

test('with 100,000 mails waiting, an account sends no broadcast or news', async () => {
  const { organizer, event } = await openSale(server);
  const dueAt = inHours(0.5);
  await sql`insert into "queuedMails"
    (id, "to", subject, text, attempts, "dueAt", "createdAt", stage, "causedBy")
    with recursive counted(n) as (
      select 1 union all select n + 1 from counted where n < ${MAX_WAITING_MAILS})
    select cast(n as text), '', '', '', 0, ${dueAt}, '', 'unasked', ${organizer.user.id}
    from counted`.execute(db);
  const words = { id: randomUUID(), title: 'Gate B', body: 'B' };
  const send = kind => organizer.post(`/events/${event.id}/${kind}`, words);
  assertRefused(await send('broadcasts'), 409, 'too_much_mail');
  assertRefused(await send('news'), 409, 'too_much_mail');
  await db.deleteFrom('queuedMails').where('id', '=', '1').execute();
  assert.equal((await send('broadcasts')).status, 201);
});
