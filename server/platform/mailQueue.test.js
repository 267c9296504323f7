import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addresses,
  newAddress,
  queueMail,
  startMailingServer,
} from '../testing/mail.js';
import { freePort } from '../testing/postgres.js';
import { inHours } from '../testing/seed.js';
import { freshEnv, openServer, startServer } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';
import { until } from '../testing/until.js';
import { insertMany } from './database/dialect.js';
import { createMailer, transportOptions } from './mail.js';

const noSmtp = async () => `smtp://127.0.0.1:${await freePort()}`;
const flush = ({ services }) => services.mailQueue.flush();
const waiting = ({ db }) =>
  db.selectFrom('queuedMails').select(['to', 'attempts']).execute();
const age = ({ db }, fields) =>
  db.updateTable('queuedMails').set(fields).execute();
const newSender = async server =>
  (await server.newUser({ trusted: true })).user;
const queue = async (server, ...list) =>
  queueMail(server, await newSender(server), list);

async function open(t, starting = startMailingServer()) {
  const server = await starting;
  t.mock.method(server.services.log, 'warn', () => {});
  t.after(server.close);
  return server;
}

test('a mail outlives an outage and a restart, and is erased once sent', async t => {
  const [env, smtp] = [await freshEnv(), await startSmtp()];
  const before = await openServer({ ...env, SMTP_URL: await noSmtp() });
  await queue(before, 'patient@example.com');
  await flush(before);
  await flush(before);
  const left = await waiting(before);
  await before.close();
  assert.deepEqual(left, [{ to: 'patient@example.com', attempts: 1 }]);

  const restarted = await open(t, openServer({ ...env, SMTP_URL: smtp.url }));
  t.after(smtp.close);
  await age(restarted, { dueAt: inHours(0) });
  await flush(restarted);
  assert.equal((await smtp.mailTo('patient@example.com')).subject, 'Hi');
  assert.deepEqual(await waiting(restarted), []);
});

test('an outage is not tried once for each mail', async t => {
  const server = await open(t, startServer({ SMTP_URL: await noSmtp() }));
  await queue(server, ...addresses(200));
  await flush(server);
  const tried = (await waiting(server)).filter(mail => mail.attempts > 0);
  assert.ok(tried.length > 0 && tried.length < 50, `${tried.length} tried`);
});

test('two processes send each mail once, past a refused address', async t => {
  const first = await open(t);
  const PORT = String(await freePort());
  const second = await openServer({ ...first.env, PORT });
  const list = addresses(20);
  await queue(first, 'bounce@example.org', ...list);
  await Promise.all([first, second].map(flush));
  await second.close();

  const reached = first.smtp.messages.flatMap(mail => mail.recipients);
  assert.deepEqual(reached.sort(), list.sort());
  assert.deepEqual(await waiting(first), []);
});

// As Postfix 3.7 words them, but for the last two.
const ANSWERS = [
  [
    '550 5.1.1 <a@b>: Recipient address rejected: User unknown in local recipient table',
    false,
  ],
  ['501 5.1.3 Bad recipient address syntax', false],
  ['554 5.7.1 <a@b>: Relay access denied', true],
  ['554 5.7.1 <a@b>: Recipient address rejected: Access denied', true],
  ['553 5.7.1 <c@d>: Sender address rejected: not owned by user c', true],
  [
    '550 5.1.0 <c@d>: Sender address rejected: User unknown in local recipient table',
    true,
  ],
  ['530 5.7.0 Must issue a STARTTLS command first', true],
  ['450 4.2.0 <a@b>: Recipient address rejected: Greylisted', true],
  ['550 5.4.5 Daily sending quota exceeded', true],
  ['550 Relay denied', true],
];

test('a refused mail is given up only when its recipient is at fault', async t => {
  const server = await open(t);
  const list = ANSWERS.map(([answer], at) => {
    server.smtp.refusals.set(`n${at}-`, answer);
    return newAddress(`n${at}-`);
  });
  await queue(server, ...list);
  await flush(server);
  const kept = (await waiting(server)).map(mail => mail.to);
  assert.deepEqual(
    ANSWERS.map(([answer], at) => [answer, kept.includes(list[at])]),
    ANSWERS,
  );

  server.smtp.refusals.clear();
  await age(server, { dueAt: inHours(0) });
  await flush(server);
  assert.equal(server.smtp.messages.length, kept.length);
});

test('a new mail goes ahead of hundreds that were deferred', async t => {
  const server = await open(t);
  const { smtp, services } = server;
  smtp.refusals.set('later', '450 4.2.0 Try later');
  const sender = await newSender(server);
  await queueMail(server, sender, addresses(200, 'later'));
  await flush(server);
  smtp.refusals.clear();
  await age(server, { dueAt: inHours(-1) });
  await services.jobs.runNow('mail');
  await queueMail(server, sender, ['fresh@example.com']);
  const fresh = await smtp.mailTo('fresh@example.com');
  assert.ok(smtp.messages.indexOf(fresh) < 100);
});

test("a large mailing starves neither another's, nor its sender's next mail", async t => {
  const server = await open(t);
  const { smtp } = server;
  const [sender, others] = [await newSender(server), addresses(12)];
  await queueMail(server, sender, addresses(400));
  await until('the first has left', () => smtp.messages.length > 0);
  await queue(server, ...others);
  await queueMail(server, sender, ['own@example.com']);
  for (const address of [...others, 'own@example.com']) {
    assert.ok(smtp.messages.indexOf(await smtp.mailTo(address)) < 200);
  }
});

test('hanging recipients hold up no other mail, and no shutdown', async t => {
  const smtp = await startSmtp();
  t.after(smtp.close);
  const env = { ...(await freshEnv()), SMTP_URL: smtp.url };
  const server = await openServer(env);
  t.mock.method(server.services.log, 'warn', () => {});
  await queue(server, ...addresses(60, 'hang'));
  await queue(server, 'hang@example.com', 'next@example.com');
  await smtp.mailTo('next@example.com');
  await server.services.mail.send({ to: 'code@example.com', text: '123456' });
  await server.close();

  const reopened = await open(t, openServer({ ...env, SMTP_URL: undefined }));
  assert.equal((await waiting(reopened)).length, 61);
});

test('a mail that cannot leave for five days is given up', async t => {
  const server = await open(t, startServer({ SMTP_URL: await noSmtp() }));
  await queue(server, 'late@example.com');
  await flush(server);
  await age(server, { createdAt: inHours(-5 * 24 - 1), dueAt: inHours(0) });
  await flush(server);
  assert.deepEqual(await waiting(server), []);
});

test('mail of 0.1.0, and mail from a clock that ran fast, still leaves', async t => {
  const server = await open(t);
  const row = { subject: 'Old', text: 'Old', qr: 'CODE', attempts: 0 };
  await insertMany(
    server.db,
    'queuedMails',
    [0, 24].map(hours => ({
      ...{ id: String(hours), to: `in${hours}@example.com`, ...row },
      ...{ dueAt: inHours(hours), createdAt: inHours(hours) },
    })),
  );
  await flush(server);
  assert.deepEqual(
    server.smtp.messages.map(mail => [mail.subject, mail.attachments.length]),
    Array(2).fill(['Old', 1]),
  );
});

test("an address's waiting mail can be erased", async t => {
  const server = await open(t, startServer({ SMTP_URL: await noSmtp() }));
  await queue(server, 'leaving@example.com', 'staying@example.com');
  await flush(server);
  const { db, services } = server;
  await services.mailQueue.eraseAddress(db, 'leaving@example.com');
  const counted = await db
    .selectFrom('countedMails')
    .select('mailbox')
    .execute();
  assert.deepEqual(
    [(await waiting(server)).map(mail => mail.to), counted],
    [['staying@example.com'], [{ mailbox: 'staying@example.com' }]],
  );
});

test('without SMTP nothing is kept', async t => {
  const server = await open(t, startServer());
  await queue(server, 'nobody@example.com');
  assert.deepEqual(await waiting(server), []);
});

test('a login goes to another host only over TLS', () => {
  const urls = {
    'smtp://ada:secret@mail.example.com:587': true,
    'smtp://ada:secret@127.0.0.1.example.com': true,
    'smtp://ada:secret@localhost': false,
    'smtp://ada:secret@[::1]': false,
    'smtp://mail.example.com': false,
  };
  for (const [url, isRequired] of Object.entries(urls)) {
    assert.equal(transportOptions(url).requireTLS, isRequired, url);
  }
});

test('one login serves many mails, until the relay refuses one', async t => {
  let logins = 0;
  const smtp = await startSmtp({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth(auth, session, done) {
      logins += 1;
      done(null, { user: auth.username });
    },
  });
  const smtpUrl = smtp.url.replace('//', '//ada:secret@');
  const mail = createMailer({ config: { smtpUrl, mailFrom: 'a@example.com' } });
  t.after(mail.close);
  t.after(smtp.close);
  for (const to of addresses(10)) await mail.send({ to, text: 'Hi' });
  assert.deepEqual([smtp.messages.length, logins], [10, 1]);
  await assert.rejects(mail.send({ to: 'bounce@example.com', text: 'Hi' }));
  await mail.send({ to: newAddress(), text: 'Hi' });
  assert.equal(logins, 2);
});
