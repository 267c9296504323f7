import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import QRCode from 'qrcode';
import { freePort } from '../../testing/postgres.js';
import { startServer } from '../../testing/server.js';
import { startSmtp } from '../../testing/smtp.js';
import { openSale } from '../../testing/tickets.js';

const smtp = await startSmtp();
const server = await startServer({ SMTP_URL: smtp.url });
after(async () => {
  await server.close();
  await smtp.close();
});

const assertShowsQr = async (mail, { code }) =>
  assert.deepEqual(
    mail.attachments[0].content,
    await QRCode.toBuffer(code, { scale: 8 }),
  );

test("each holder is mailed their own QR, with the event's local time", async () => {
  const { buy } = await openSale(server, {
    title: '<b>Lights</b>',
    startAt: '2099-07-01T18:00:00.000Z',
    endAt: '2099-07-01T22:00:00.000Z',
    paymentInstructions: 'Pay at the bar.',
  });
  for (const ticket of await buy([{}, {}])) {
    const mail = await smtp.mailTo(ticket.holderEmail);
    await assertShowsQr(mail, ticket);
    assert.equal(mail.subject, 'Your ticket for <b>Lights</b>');
    assert.match(mail.text, /July 1, 2099 at 8:00\sPM[^]*Pay at the bar\./);
    assert.match(mail.html, /&lt;b&gt;Lights/);
  }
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
  await assertShowsQr(mail, (await newcomer.get(`/tickets/${id}`)).body);
});

test('with SMTP down, mail waits, except for a cancelled ticket', async t => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const cutOff = await startServer({ SMTP_URL });
  t.after(cutOff.close);
  const { buy, buyer, rows } = await openSale(cutOff);
  const [kept, cancelled] = await buy([{}, {}]);
  await buyer.post(`/tickets/${cancelled.id}/cancel`);

  const waiting = await rows('queuedMails', {});
  assert.deepEqual(
    waiting.map(row => [row.to, row.qr]),
    [[kept.holderEmail, kept.code]],
  );
});
