import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import { hashTicketCode } from '../../../rules/ticketCode.js';
import { disableAccount } from '../../features/accounts/erase.js';
import { action, seedDoor } from '../../testing/door.js';
import { eventBody, row } from '../../testing/events.js';
import { freePort } from '../../testing/postgres.js';
import { startProviders } from '../../testing/providers.js';
import { inHours, seedEvent, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { printedCode } from '../../testing/signIn.js';
import { openSocket } from '../../testing/socket.js';
import { assertRefused, orderOf } from '../../testing/tickets.js';
import { dump, placesWith, tablesWith } from '../../testing/traces.js';
import { uploadedUrl } from '../../testing/uploads.js';
import { ERASURE_JOB } from './erase.js';
import { ROWS_PER_STEP } from './steps.js';

// Her name, her address and all that she writes hold this word.
const TRACE = 'zyxwqa';
const HER = { displayName: 'Ada Zyxwqa', email: 'ada.zyxwqa@gmail.com' };
const OFFICE = { name: HER.displayName, email: 'her.office@example.com' };

async function serve(t, settings) {
  const server = await startServer(settings);
  t.after(() => server.close());
  return server;
}

async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, body.message);
  return body;
}

async function publish(organizer, fields) {
  const [item, question] = [
    row({ name: 'Cap', perTicket: 1 }),
    row({ label: 'Diet' }),
  ];
  const event = await ok(
    organizer.post(
      '/events',
      eventBody({
        status: 'published',
        transferAllowed: true,
        levels: [row({ name: 'All', quantity: 50, promoItemIds: [item.id] })],
        promoItems: [item],
        questions: [question],
        schedule: [
          row({ title: 'Talk', startsAt: inHours(49), endsAt: inHours(50) }),
        ],
        ...fields,
      }),
    ),
  );
  const level = { ...event.levels[0], eventId: event.id };
  const buy = async (buyer, attendee) =>
    (await ok(buyer.post('/registrations', orderOf(level, [attendee]))))
      .tickets[0];
  return { ...event, buy, answers: { [question.id]: `no ${TRACE}` } };
}

async function attend(t, server, { ada, ben, olga }) {
  const event = await publish(olga);
  const { answers } = event;
  const hers = { name: HER.displayName, email: HER.email, answers };
  const bens = { name: 'Ben', email: ben.user.email };
  const offer = (from, { id }, toEmail) =>
    ok(from.post(`/tickets/${id}/transfer`, { toEmail }));

  await offer(ada, await event.buy(ada, hers), 'no.account@example.com');
  await event.buy(ada, { ...hers, email: OFFICE.email });
  await event.buy(ben, hers);
  const given = await offer(ada, await event.buy(ada, hers), bens.email);
  await ok(ben.post(`/transfers/${given.id}/accept`));
  const taken = await offer(ben, await event.buy(ben, bens), HER.email);
  await ok(ada.post(`/transfers/${taken.id}/accept`, { answers }));
  const gift = await event.buy(ada, bens);
  await ok(ada.put(`/events/${event.id}/favorite`));

  const role = await ok(olga.post(`/events/${event.id}/staff`, HER));
  await ok(ada.post(`/staff/${role.id}/accept`));
  const sender = { eventId: event.id, deviceId: randomUUID() };
  const actions = [action('checkin', { codeHash: hashTicketCode(gift.code) })];
  await ok(ada.post('/checkins', { ...sender, actions }));
  const phone = `/events/${event.id}/devices/${sender.deviceId}`;
  await ok(ada.put(phone, { listComplete: true, waiting: 0 }));

  const line = await openSocket(t, server.url, ada);
  for (const kind of ['group', 'thread']) {
    const { id: groupId } = await ok(ada.post(`/events/${event.id}/${kind}`));
    line.send({ type: 'join', groupId });
    line.send({ type: 'message', groupId, body: `I am ${TRACE}` });
    await line.next('message');
  }

  const asManager = { email: 'invited@example.com' };
  await ok(olga.patch(`/staff/${role.id}`, { role: 'manager' }));
  await ok(ada.post(`/events/${event.id}/staff`, asManager));
  await ok(
    ada.post(
      `/events/${event.id}/broadcasts`,
      row({ title: 'Rain', body: 'Bring a coat' }),
    ),
  );

  return { event, gift, line };
}

async function organize(server, { ada, ben }) {
  const words = `Ask ${HER.displayName}`;
  const event = await publish(ada, {
    description: words,
    paymentInstructions: words,
    coverUrl: await uploadedUrl(server, ada),
  });
  const at = route => `/events/${event.id}/${route}`;
  await publish(ada, { status: 'draft', title: words, tags: [TRACE] });
  await event.buy(ben, { name: 'Ben', email: ben.user.email });
  await ok(ada.post(at('staff'), { email: ben.user.email }));
  await ok(ada.post(at('news'), { body: words }));
  await ok(ada.post(at('broadcasts'), row({ title: words, body: words })));
  await server.services.fanOuts.idle();
  return event;
}

test('after a full life, no table or file holds a trace of the person', async t => {
  const providers = await startProviders();
  t.after(() => providers.close());
  // Nothing listens there, so every mail stays in the queue.
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const server = await serve(t, { ...providers.env, SMTP_URL });
  const ada = await server.newUser({ ...HER, isOrganizer: true });
  const ben = await server.newUser();
  const olga = await server.newUser({ isOrganizer: true });

  const photoUrl = await uploadedUrl(server, ada);
  await ok(ada.patch('/me', { photoUrl, pushToken: TRACE }));
  await ok(ada.put('/me/password', { newPassword: 'a long password' }));
  const claims = { sub: TRACE, email: HER.email, email_verified: true };
  const token = await providers.googleToken(claims);
  await ok(server.stranger.post('/auth/google', { token }));
  await server.stranger.post('/auth/email/request', HER);
  await server.stranger.post('/auth/email/verify', { ...HER, password: 'no' });
  const { event, gift, line } = await attend(t, server, { ada, ben, olga });
  const own = await organize(server, { ada, ben });

  const traces = [
    TRACE,
    hash('sha256', HER.email),
    path.basename(photoUrl),
    path.basename(own.coverUrl),
  ];
  assert.ok((await placesWith(server, traces)).includes('queuedMails'));
  const door = `/events/${event.id}`;
  const { cursor } = await ok(olga.get(`${door}/codes`));
  const closed = once(line.socket, 'close');

  const answer = await ada.post('/me/deletion', {
    cancelEvents: true,
    alsoMe: [OFFICE],
  });
  assert.deepEqual([answer.status, answer.body], [200, { erased: true }]);
  assert.deepEqual(await placesWith(server, traces), []);
  // These point at the nameless row: who scanned, organized, or caused a mail.
  assert.deepEqual((await tablesWith(server, [ada.user.id])).sort(), [
    'countedMails',
    'doorActions',
    'events',
    'fanOuts',
    'queuedMails',
    'users',
  ]);
  assert.equal((await ada.get('/me')).status, 401);
  await closed;

  const { tickets, checkedIn } = await ok(olga.get(`${door}/door`));
  assert.deepEqual([tickets, checkedIn], [2, 1]);
  assert.equal((await ok(olga.get(door))).levels[0].sold, 2);
  const changed = (await ok(olga.get(`${door}/codes?cursor=${cursor}`)))
    .tickets;
  assert.deepEqual(
    changed.map(it => [it.holderName, it.actions[0]?.byName]).sort(),
    [
      ['Ben', 'Deleted user'],
      ...Array(4).fill(['Deleted user', undefined]),
      ['Test User', undefined],
    ],
  );
  const kept = (await ok(ben.get('/me/tickets'))).tickets;
  assert.equal(kept.find(({ id }) => id === gift.id).code, gift.code);
  assert.equal(kept.find(it => it.eventId === own.id).status, 'cancelled');
});

test('an organizer must agree that upcoming events are cancelled', async t => {
  const server = await serve(t);
  const { organizer, event } = await seedDoor(server);
  const over = { startAt: inHours(-9), endAt: inHours(-3), title: 'Over' };
  const past = await seedEvent(server, organizer.user.id, over);
  assert.deepEqual(await ok(organizer.get('/me/deletion')), {
    upcomingEvents: { count: 1, titles: [event.title] },
    boughtFor: [],
  });
  assertRefused(await organizer.post('/me/deletion'), 409, 'upcoming_events');
  assert.equal((await organizer.get('/me')).status, 200);

  await ok(organizer.post('/me/deletion', { cancelEvents: true }));
  const guest = await server.newUser();
  const statusOf = async ({ id }) =>
    (await ok(guest.get(`/events/${id}`))).status;
  assert.equal(await statusOf(event), 'cancelled');
  assert.equal(await statusOf(past), 'published');
});

test('an erasure that broke off is finished by the job, in short commits', async t => {
  const server = await serve(t);
  const { services, stranger } = server;
  const { event } = await seedDoor(server);
  const ada = await server.newUser(HER);
  const many = Array(2 * ROWS_PER_STEP + 1).fill({
    name: HER.displayName,
    ...HER,
  });
  await seedTickets(services, event.plain, many, { buyerId: ada.user.id });
  async function signIn() {
    await stranger.post('/auth/email/request', HER);
    const code = printedCode(server.printed, HER.email);
    return stranger.post('/auth/email/verify', { ...HER, code });
  }
  const commitsBefore = (await dump(server)).ticketCommits.length;

  const alone = t.mock.method(services.writer, 'alone');
  alone.mock.mockImplementationOnce(() => Promise.reject(new Error('Lost')), 1);
  assert.equal((await ada.post('/me/deletion')).status, 202);
  assert.equal((await ada.get('/me')).status, 401);

  await services.jobs.runNow(ERASURE_JOB);
  assert.deepEqual(await placesWith(server, [TRACE]), []);
  assert.equal((await dump(server)).ticketCommits.length, commitsBefore + 6);
  const { user } = await ok(signIn());
  assert.notEqual(user.id, ada.user.id);
});

test('an account that is being erased cannot be signed in to', async t => {
  const server = await serve(t);
  const { user } = await server.newUser();
  t.mock.method(server.services.jobs, 'isStopped', () => true);
  await disableAccount(server.services, user.id);
  await server.stranger.post('/auth/email/request', user);
  const code = printedCode(server.printed, user.email);
  const refused = await server.stranger.post('/auth/email/verify', {
    ...user,
    code,
  });
  assertRefused(refused, 409, 'being_erased');
});
