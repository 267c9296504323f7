import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import QRCode from 'qrcode';
import { newAddress, settle, startMailingServer } from '../../testing/mail.js';
import { seedTickets } from '../../testing/seed.js';
import { openSocket } from '../../testing/socket.js';
import { openSale } from '../../testing/tickets.js';
import { createNotices } from './notices.js';

const server = await startMailingServer();
const { services, smtp } = server;
after(server.close);

const assertShowsQrs = async (mail, tickets) =>
  assert.deepEqual(
    mail.attachments.filter(it => it.cid).map(it => it.content),
    await Promise.all(
      tickets.map(it => QRCode.toBuffer(it.code, { scale: 8 })),
    ),
  );

test('an order is one mail for each address, with the time, place and what to pay', async () => {
  const { buy } = await openSale(server, {
    startAt: '2099-07-01T18:00:00.000Z',
    endAt: '2099-07-03T20:00:00.000Z',
    paymentInstructions: 'Pay at the bar.',
  });
  const email = newAddress();
  const [alone, ...family] = await buy([{}, { email }, { email }]);
  await settle(server);
  await assertShowsQrs(await smtp.mailTo(alone.holderEmail), [alone]);
  const [mail, ...more] = smtp.sentTo(email);
  await assertShowsQrs(mail, family);
  assert.deepEqual(
    [mail.subject, more],
    ['Your tickets for Harbour Lights', []],
  );
  for (const line of [
    /July 1, 2099 at 8:00\sPM – Friday, July 3, .*\(Europe\/Madrid\)/,
    /Pier 4, Moll de la Fusta 4, Barcelona/,
    new RegExp(
      `Reference: ${alone.reference}\nOrdered by: Bea\nTickets in the order: 3\nPrice of a ticket: €20`,
    ),
    /Pay at the bar\./,
  ]) {
    assert.match(mail.text, line);
  }
});

test("an imported guest's text stays text, and one with no address gets nothing", async () => {
  const title = '<b>Lights</b> {{count}}\r\nBcc: spy@example.com';
  const { event, organizer } = await openSale(server, { title });
  const name = '<img src=x> $t(tickets:payment) {{title}}';
  const email = newAddress();
  const tickets = await seedTickets(services, event.plain, [
    { name, email },
    { name, email: '' },
  ]);
  await settle(server);
  const before = smtp.messages.length;
  await services.writer.alone(event.id, commit =>
    createNotices(services).added(commit, {
      event,
      tickets,
      by: organizer.user,
      mail: true,
    }),
  );
  await settle(server);
  const [mail, ...more] = smtp.messages.slice(before);
  assert.deepEqual([mail.recipients, more], [[email], []]);
  assert.match(mail.subject, /^Your ticket for <b>Lights<\/b> {{count}}\s+Bcc/);
  assert.ok(mail.text.includes(name));
  assert.doesNotMatch(mail.html, /<b>|<img src=x/);
});

test('a newcomer is mailed the offer, and the new QR on accepting', async () => {
  const { buy, buyer } = await openSale(server);
  const [{ id }] = await buy();
  const email = 'newcomer@example.com';
  const { body } = await buyer.post(`/tickets/${id}/transfer`, {
    toEmail: email,
  });
  const invitation = await smtp.mailTo(email);
  assert.ok(invitation.text.includes(`/app/transfers/${body.id}`));
  assert.deepEqual(invitation.attachments, []);

  const newcomer = await server.newUser({ email, locale: 'es' });
  await newcomer.post(`/transfers/${body.id}/accept`);
  const mail = await smtp.mailTo(email, 2);
  assert.equal(mail.subject, 'Tu entrada para Harbour Lights');
  assert.doesNotMatch(mail.text, /Bea/);
  await assertShowsQrs(mail, [(await newcomer.get(`/tickets/${id}`)).body]);
});

test('mail that could not leave has no ticket that was cancelled meanwhile', async t => {
  t.mock.method(services.log, 'warn', () => {});
  const { buy, organizer } = await openSale(server);
  smtp.refusals.set('later', '450 4.2.0 Try later');
  const [email, single] = [newAddress('later'), newAddress('later')];
  const [kept, ...gone] = await buy([{ email }, { email }, { email: single }]);
  for (const { id } of gone) await organizer.post(`/tickets/${id}/cancel`);
  await settle(server);
  smtp.refusals.delete('later');
  await server.db.updateTable('queuedMails').set({ dueAt: '' }).execute();
  await settle(server);

  const ticketMailsTo = address =>
    smtp.sentTo(address).filter(it => it.subject.startsWith('Your'));
  await assertShowsQrs(ticketMailsTo(email)[0], [kept]);
  assert.deepEqual(ticketMailsTo(single), []);
});

test("open screens hear of a ticket's and an offer's changes, and nobody else's do", async t => {
  const { buy, buyer, organizer, event } = await openSale(server);
  const [holder, heir, other] = await Promise.all(
    [1, 2, 3].map(() => server.newUser()),
  );
  const [ticket] = await buy([{ email: holder.user.email }]);
  const people = [buyer, holder, heir, other];
  const lines = await Promise.all(
    people.map(it => openSocket(t, server.url, it)),
  );
  for (const line of lines) {
    line.send({ type: 'watch', eventId: event.id });
    line.send({ type: 'inbox.watch' });
    await line.next('inbox.changed');
  }
  // An edit of the event, which all four watch, marks the end of each step.
  async function heard() {
    await organizer.put(`/events/${event.id}`, { description: 'Edited' });
    const all = [];
    for (const line of lines) {
      const kinds = new Set();
      while (!kinds.has('event')) kinds.add((await line.next('changed')).what);
      all.push([...kinds].slice(0, -1).sort().join());
    }
    return all;
  }
  const offer = async () =>
    (
      await holder.post(`/tickets/${ticket.id}/transfer`, {
        toEmail: heir.user.email,
      })
    ).body;
  const offering = ['ticket', 'ticket,transfer', 'transfer', ''];

  const first = await offer();
  assert.deepEqual(await heard(), offering);
  await holder.post(`/transfers/${first.id}/cancel`);
  assert.deepEqual(await heard(), offering);
  await heir.post(`/transfers/${(await offer()).id}/accept`);
  assert.deepEqual(await heard(), [
    'ticket',
    'ticket,transfer',
    'ticket,transfer',
    '',
  ]);
  await organizer.post(`/tickets/${ticket.id}/cancel`);
  assert.deepEqual(await heard(), ['', '', 'ticket', '']);
});
