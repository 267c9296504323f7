import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { seedChat } from '../../testing/chat.js';
import { seedStaff } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';
import { sessionIdOf } from '../accounts/sessions.js';

const server = await startServer();
after(server.close);

test('holders, buyers, staff and the organizer may join', async t => {
  const chat = await seedChat(t, server);
  const staff = await server.newUser();
  await seedStaff(server.services, chat.event.id, staff.user);
  await chat.buy();
  const people = [await chat.holder(), chat.buyer, staff, chat.organizer];
  for (const person of people) {
    assert.equal((await chat.connect(person)).joined.type, 'joined');
  }
  const { body } = await staff.post(`/events/${chat.event.id}/group`);
  assert.deepEqual(
    [body.id, body.eventId, body.conversationId, body.memberIds],
    [...Array(3).fill(chat.event.id), people.map(({ user }) => user.id).sort()],
  );
});

test('a ticket for another event opens nothing', async t => {
  const chat = await seedChat(t, server);
  const outsider = await (await seedChat(t, server)).holder();
  const path = `/groups/${chat.groupId}`;
  const line = await chat.connect(outsider);
  assert.deepEqual(
    [line.joined.type, line.joined.error, line.joined.groupId],
    ['error', 'not_registered', chat.groupId],
  );
  assert.deepEqual(await chat.rows('groups', { id: chat.groupId }), []);

  await chat.connect(chat.organizer);
  assert.equal((await line.say('Hello')).error, 'not_registered');
  for (const route of [path, `${path}/messages`, `${path}/members`]) {
    assertRefused(await outsider.get(route), 403, 'not_registered');
  }
  assert.deepEqual(await chat.bodies(), []);
});

test('a draft, like an unknown id, has no group and no thread', async t => {
  const { buyer, event } = await seedChat(t, server, { status: 'draft' });
  for (const id of [event.id, randomUUID()]) {
    assertRefused(await buyer.post(`/events/${id}/group`), 404, 'not_found');
    assertRefused(await buyer.post(`/events/${id}/thread`), 404, 'not_found');
  }
});

const LOSSES = {
  'cancelling the ticket': async chat => {
    const ada = await chat.holder();
    return [ada, () => ada.post(`/tickets/${ada.ticket.id}/cancel`)];
  },
  'transferring the ticket': async ({ buy, buyer }) => {
    const [ticket] = await buy([{ email: buyer.user.email }]);
    const heir = await server.newUser();
    const { body } = await buyer.post(`/tickets/${ticket.id}/transfer`, {
      toEmail: heir.user.email,
    });
    return [buyer, () => heir.post(`/transfers/${body.id}/accept`, {})];
  },
  'removal from the staff': async ({ event, organizer }) => {
    const sam = await server.newUser();
    const role = await seedStaff(server.services, event.id, sam.user);
    return [sam, () => organizer.delete(`/staff/${role.id}`)];
  },
  'a cancelled event': async ({ holder, edit, event }) => {
    const cancel = () => edit('events', event, { status: 'cancelled' });
    return [await holder(), cancel];
  },
};

for (const [loss, prepare] of Object.entries(LOSSES)) {
  test(`${loss} ends access on an open socket`, async t => {
    const chat = await seedChat(t, server);
    const [person, lose] = await prepare(chat);
    const line = await chat.connect(person);
    const host = await chat.connect(chat.organizer);
    await host.say('Before');
    assert.equal((await line.next()).body, 'Before');

    await lose();
    await host.say('After');
    assert.equal((await line.next('error')).error, 'not_registered');
    line.send({ type: 'message', groupId: chat.groupId, body: 'Still here?' });
    assert.equal((await line.next()).error, 'not_registered');
    assert.deepEqual(await chat.bodies(), ['Before', 'After']);
    assert.deepEqual((await person.get('/me/groups')).body.groups, []);
  });
}

test('ending the session closes the socket', async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const { socket } = await chat.connect(ada);
  const closed = once(socket, 'close');
  await server.services.sessions.end(sessionIdOf(ada.token), ada.user.id);
  await closed;
  assertRefused(await ada.get(`/groups/${chat.groupId}`), 401, 'signed_out');
});

test('a muted member reads but cannot write, even after coming back', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer } = chat;
  const ada = await chat.holder();
  const line = await chat.connect(ada);
  const mute = muted =>
    organizer.put(`/groups/${groupId}/members/${ada.user.id}`, { muted });

  await mute(true);
  assert.deepEqual(await line.next(), { type: 'muted', groupId, muted: true });
  await ada.delete(`/groups/${groupId}/membership`);
  const { body } = await organizer.get(`/groups/${groupId}/members?muted=true`);
  assert.deepEqual(body.members, [{ id: ada.user.id, displayName: 'Ada' }]);

  const back = await chat.connect(ada);
  const id = randomUUID();
  assert.deepEqual(await back.say('Let me', { id }), {
    type: 'muted',
    groupId,
    id,
    muted: true,
  });
  await (await chat.connect(organizer)).say('Calm down');
  assert.equal((await back.next()).body, 'Calm down');

  await mute(false);
  assert.equal((await back.next()).muted, false);
  await back.say('Sorry');
  assert.deepEqual(await chat.bodies(), ['Calm down', 'Sorry']);
});

test('only the organizer mutes, and only another member', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer, buyer } = chat;
  const ada = await chat.holder();
  await chat.connect(ada);
  const members = `/groups/${groupId}/members`;
  const mute = (by, { user }) =>
    by.put(`${members}/${user.id}`, { muted: true });
  assertRefused(await mute(ada, organizer), 403, 'forbidden');
  assertRefused(await mute(organizer, organizer), 409, 'own_mute');
  assertRefused(await mute(organizer, buyer), 404, 'not_found');
  assertRefused(await ada.get(`${members}?muted=true`), 403, 'forbidden');
  const { body } = await organizer.get(`${members}?muted=true`);
  assert.deepEqual(body.members, []);
});

test('a direct thread is for its two ends alone', async t => {
  const chat = await seedChat(t, server);
  const { event, buyer, organizer } = chat;
  const open = person => person.post(`/events/${event.id}/thread`);
  const [first, again] = await Promise.all([open(buyer), open(buyer)]);
  const { id } = first.body;
  assert.equal(again.body.id, id);
  assert.equal(first.body.peer.displayName, 'Olga');
  assertRefused(await open(organizer), 409, 'own_thread');

  const staff = await server.newUser();
  await seedStaff(server.services, event.id, staff.user);
  for (const other of [staff, await chat.holder()]) {
    assert.equal((await chat.connect(other, { id })).joined.error, 'not_found');
    assertRefused(await other.get(`/groups/${id}/messages`), 404, 'not_found');
  }
});

test('no answer holds an e-mail address', async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const answers = [await (await chat.connect(ada)).say('Hello')];
  const path = `/groups/${chat.groupId}`;
  for (const route of [
    '/me/groups',
    path,
    `${path}/messages`,
    `${path}/members`,
  ]) {
    answers.push((await chat.organizer.get(route)).body);
  }
  for (const json of answers.map(answer => JSON.stringify(answer))) {
    assert.match(json, /"Ada"/);
    assert.doesNotMatch(json, /@/);
  }
});

test('a manager reads and answers threads and mutes, until they are only staff', async t => {
  const chat = await seedChat(t, server);
  const { organizer, groupId } = chat;
  const [ada, mia] = [await chat.holder(), await server.newUser()];
  const { id } = await seedStaff(server.services, groupId, mia.user);
  await organizer.patch(`/staff/${id}`, { role: 'manager' });
  const { body: thread } = await ada.post(`/events/${groupId}/thread`);
  const asking = await chat.connect(ada, { id: thread.id });
  await asking.say('Is there parking?');
  const [listed] = (await mia.get('/me/groups')).body.groups;
  assert.deepEqual(
    [
      listed.id,
      listed.peer.displayName,
      listed.lastSeq - listed.readSeq,
      listed.mayMute,
    ],
    [thread.id, 'Ada', 1, true],
  );
  await (await chat.connect(mia, { id: thread.id })).say('Yes');
  assert.equal((await asking.next('message')).body, 'Yes');

  for (const person of [ada, mia])
    await person.post(`/events/${groupId}/group`);
  const mute = (by, { user }) =>
    by.put(`/groups/${groupId}/members/${user.id}`, { muted: true });
  assert.equal((await mute(mia, ada)).status, 200);
  assertRefused(await mute(mia, organizer), 409, 'own_mute');

  await organizer.patch(`/staff/${id}`, { role: 'staff' });
  assertRefused(
    await mia.get(`/groups/${thread.id}/messages`),
    404,
    'not_found',
  );
  assertRefused(await mute(mia, ada), 403, 'forbidden');
});

test('a thread to a deleted organizer is closed, and says so', async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const open = () => ada.post(`/events/${chat.groupId}/thread`);
  const { id } = (await open()).body;
  const line = await chat.connect(ada, { id });
  await chat.edit('users', chat.organizer.user, {
    deletionRequestedAt: new Date().toJSON(),
  });
  assert.equal((await line.say('Hello?')).error, 'organizer_gone');
  assert.equal((await ada.get(`/groups/${id}`)).body.isClosed, true);
  assertRefused(await open(), 409, 'organizer_gone');
  assert.deepEqual(await chat.bodies(id), []);
});
