import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { insertMany } from '../platform/database/dialect.js';
import { fileOf, saveUpload } from '../platform/uploads/store.js';
import { action, seedDoor } from '../testing/door.js';
import { openDesk, sendList } from '../testing/guests.js';
import { runCli, spawnServer } from '../testing/process.js';
import { seedStaff, seedTickets } from '../testing/seed.js';
import { apiClient, freshEnv, openServer } from '../testing/server.js';
import { printedCode } from '../testing/signIn.js';
import { tablesWith } from '../testing/traces.js';
import { banAccount } from '../workflows/moderation.js';

async function newStorage(t) {
  const env = await freshEnv();
  t.after(() => rm(env.DATA_DIR, { recursive: true }));
  return { env, folder: `${env.DATA_DIR}/backups/one` };
}

async function reopen(t, env) {
  const server = await openServer(env);
  t.after(server.close);
  const verify = body => server.stranger.post('/auth/email/verify', body);
  async function signIn({ user: { email } }) {
    await server.stranger.post('/auth/email/request', { email });
    const { body } = await verify({
      email,
      code: printedCode(server.printed, email),
    });
    return { ...body, ...apiClient(server.url, body.token) };
  }
  return { server, signIn, verify };
}

test('a restore revives no session, removed staff, old password or erased person, and outboxes still arrive', async t => {
  const { env, folder } = await newStorage(t);
  const first = await openServer(env);
  const door = await seedDoor(first, 2);
  const { event, organizer } = door;
  const ada = await first.newUser({ displayName: 'Ada Qwzone' });
  const guests = [
    { name: 'Ada Qwzone', email: ada.user.email },
    { name: 'Ben Qwztwo', email: 'qwztwo@example.com' },
  ];
  await seedTickets(first.services, event.plain, guests);
  await organizer.put('/me/password', { newPassword: 'the leaked one' });
  const picture = await saveUpload(first.services, organizer.user.id, 'pixels');
  const volunteer = await first.newUser({
    displayName: 'Vic Qwzthree',
    email: null,
  });
  const subscription = { id: 's', mailbox: 'a@example.com', eventId: event.id };
  await first.db
    .insertInto('subscriptions')
    .values({ ...subscription, isOn: true })
    .execute();
  await runCli(env, 'backup', folder);

  await volunteer.post('/me/deletion');
  await first.db.updateTable('subscriptions').set({ isOn: false }).execute();
  await organizer.delete(`/staff/${door.role.id}`);
  await organizer.put('/me/password', {
    password: 'the leaked one',
    newPassword: 'the new one',
  });
  await ada.post('/me/deletion');
  await (await first.newUser({ email: guests[1].email })).post('/me/deletion');
  const newcomer = await first.newUser();
  await seedStaff(first.services, event.id, newcomer.user);
  const outbox = {
    ...door.sender,
    actions: [action('checkin', door.tickets[0])],
  };
  await newcomer.post('/checkins', outbox);
  const codes = `/events/${event.id}/codes`;
  const { cursor } = (await newcomer.get(codes)).body;
  await first.close();

  const { stdout } = await runCli(env, 'restore', folder);
  assert.match(stdout, /erased again: 2[^]*Sales, transfers/);
  const { server, signIn, verify } = await reopen(t, env);
  assert.equal((await organizer.get('/me')).body.reason, 'restored');
  assert.equal((await newcomer.get('/me')).body.reason, 'restored');
  assert.equal((await ada.get('/me')).body.reason, 'erased');
  assert.deepEqual(
    await tablesWith(server, ['qwzone', 'qwztwo', 'qwzthree']),
    [],
  );
  assert.deepEqual(
    await server.db.selectFrom('subscriptions').selectAll().execute(),
    [{ ...subscription, isOn: false }],
  );
  assert.equal((await (await signIn(door.staff)).get(codes)).status, 403);
  const { email } = organizer.user;
  assert.equal(
    (await verify({ email, password: 'the leaked one' })).status,
    400,
  );
  assert.equal((await verify({ email, password: 'the new one' })).status, 200);
  assert.equal(
    await readFile(fileOf(server.services.config, picture), 'utf8'),
    'pixels',
  );

  const again = await signIn(newcomer);
  assert.equal(again.user.id, newcomer.user.id);
  assert.equal((await again.get(`${codes}?cursor=${cursor}`)).status, 410);
  assert.deepEqual(
    await server.db.selectFrom('doorActions').select('id').execute(),
    [],
  );
  assert.equal(
    (await again.post('/checkins', outbox)).body.results[0].outcome,
    'accepted',
  );
});

test("a restore revives neither a banned account's mail nor an erased guest's mail or row", async t => {
  const { env, folder } = await newStorage(t);
  const first = await openServer(env);
  const { event, load, organizer } = await openDesk(first);
  const pest = await first.newUser();
  const early = 'Name,Email\nAda,qwzone@example.com';
  const whole = `${early}\nBen,qwztwo@example.com`;
  await load(early);
  const now = new Date().toISOString();
  const waiting = (to, { user }) => ({
    ...{ id: to, to, causedBy: user.id, stage: 'unasked', attempts: 0 },
    ...{ subject: 'Hi', text: 'Hi', dueAt: now, createdAt: now },
    details: { eventId: event.id },
  });
  await insertMany(first.db, 'queuedMails', [
    waiting('qwzone@example.com', organizer),
    waiting('qwzspam@example.com', pest),
  ]);
  await runCli(env, 'backup', folder);

  await banAccount(first.services, pest.user.id);
  await load(whole);
  for (const email of ['qwzone@example.com', 'qwztwo@example.com'])
    await (await first.newUser({ email })).post('/me/deletion');
  await first.close();

  await runCli(env, 'restore', folder);
  const { server, signIn } = await reopen(t, env);
  const { body } = await sendList(
    server.url,
    await signIn(organizer),
    event.id,
    whole,
    { apply: true },
  );
  assert.equal(body.added, 0);
  assert.deepEqual(
    await tablesWith(server, ['qwzone', 'qwztwo', 'qwzspam']),
    [],
  );
});

test('on a new machine it ends every session, and says what it could not know', async t => {
  const [old, fresh] = [await newStorage(t), await newStorage(t)];
  const first = await openServer(old.env);
  const { staff, event } = await seedDoor(first);
  await runCli(old.env, 'backup', old.folder);
  await first.close();

  const { stdout } = await runCli(fresh.env, 'restore', old.folder);
  assert.match(stdout, /no former database to read/);
  const { server, signIn } = await reopen(t, fresh.env);
  assert.equal(
    (await apiClient(server.url, staff.token).get('/me')).status,
    401,
  );
  const { body } = await (await signIn(staff)).get(`/events/${event.id}/codes`);
  assert.equal(body.tickets.length, 1);
});

test('it changes nothing beside a running server or from a bad backup, and a broken-off one stops the server', async t => {
  const { env, folder } = await newStorage(t);
  const running = await spawnServer(env);
  t.after(() => running.kill());
  const ada = await running.signIn('ada@example.com');
  await runCli(env, 'backup', folder);
  await assert.rejects(runCli(env, 'restore', folder), {
    stderr: /Stop (it|every Foyer server) first/,
  });
  await assert.rejects(runCli(env, 'restore', `${folder}/uploads`), {
    stderr: /is no backup/,
  });
  await truncate(
    `${folder}/foyer.${env.DATABASE_URL ? 'dump' : 'sqlite'}`,
    20_000,
  );
  await assert.rejects(runCli(env, 'restore', folder), {
    stderr: /cannot be read/,
  });
  assert.equal((await ada.get('/me')).status, 200);
  await running.kill();

  const unfinished = `${env.DATA_DIR}/restore-unfinished.json`;
  assert.equal(existsSync(unfinished), false);
  await writeFile(unfinished, 'null');
  await assert.rejects(runCli(env, 'serve'), { stderr: /A restore broke off/ });
});
