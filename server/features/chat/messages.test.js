import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MESSAGES_PER_MINUTE } from '../../../rules/chat.js';
import { BUS_GAP } from '../../platform/database/bus.js';
import { seedChat } from '../../testing/chat.js';
import { startServer } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';
import { assertRefused } from '../../testing/tickets.js';
import { eraseFromChat } from './erase.js';
import { postMessage } from './messages.js';

const server = await startServer({ RATE_LIMITS: 'on' });
after(server.close);

const post = ({ user }, groupId, body, services = server.services) =>
  postMessage(services, user.id, { groupId, body });
const inboxOf = async person => (await person.get('/me/groups')).body.groups;

test('a message reaches the other members with its sender and number', async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const host = await chat.connect(chat.organizer);
  const receipt = await (await chat.connect(ada)).say('  <b>¡Hola!</b> 🎉 ');
  assert.deepEqual(await host.next(), receipt);
  assert.deepEqual(
    [receipt.seq, receipt.body, receipt.senderId, receipt.senderName],
    [1, '<b>¡Hola!</b> 🎉', ada.user.id, 'Ada'],
  );
});

test('a message has 1 to 2,000 characters', async t => {
  const chat = await seedChat(t, server);
  const { say } = await chat.connect(chat.organizer);
  assert.deepEqual((await say('é'.repeat(2001))).fields, {
    body: { problem: 'too_long', limit: 2000 },
  });
  assert.equal((await say(' \n ')).fields.body.problem, 'required');
  await say('é'.repeat(2000));
  assert.deepEqual(await chat.bodies(), ['é'.repeat(2000)]);
});

test("a resend is stored once, and another's id is refused", async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const lines = [await chat.connect(ada), await chat.connect(ada)];
  const id = randomUUID();
  const [one, two] = await Promise.all(
    lines.map(({ say }) => say('Once', { id })),
  );
  assert.deepEqual([one.id, one.seq], [id, 1]);
  assert.deepEqual(two, one);

  const host = await chat.connect(chat.organizer);
  const refusal = await host.say('Mine', { id });
  assert.deepEqual([refusal.error, refusal.id], ['id_taken', id]);
  assert.equal((await host.say('Next')).seq, 2);
  assert.deepEqual(await chat.bodies(), ['Once', 'Next']);
});

test('a flood from one account is refused', async t => {
  const chat = await seedChat(t, server);
  const { say } = await chat.connect(chat.organizer);
  for (let sent = 0; sent < MESSAGES_PER_MINUTE; sent += 1) {
    await post(chat.organizer, chat.groupId, 'Again');
  }
  assert.equal((await say('One more')).error, 'rate_limited');
  assert.equal((await chat.bodies()).length, MESSAGES_PER_MINUTE);
});

test('pages run forwards from `after` and backwards from `before`', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer } = chat;
  await chat.connect(organizer);
  for (const body of 'abcde') await post(organizer, groupId, body);
  const get = query => organizer.get(`/groups/${groupId}/messages?${query}`);
  for (const [query, bodies, more] of [
    ['limit=2', 'de', true],
    ['before=3&limit=2', 'ab', false],
    ['after=0&limit=2', 'ab', true],
    ['after=3', 'de', false],
    ['after=5', '', false],
    ['after=', 'abcde', false],
  ]) {
    const { body: page } = await get(query);
    const got = page.messages.map(({ body }) => body).join('');
    assert.deepEqual([got, page.more], [bodies, more], query);
  }
  for (const query of ['after=x', 'after=-1', 'before=9999999999']) {
    assertRefused(await get(query), 400, 'malformed');
  }
});

test('following `after` while many write skips nothing', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer } = chat;
  const writers = await Promise.all([...'ABCDEF'].map(chat.holder));
  await Promise.all(writers.map(writer => chat.connect(writer)));
  const writing = writers.map(async writer => {
    for (const body of '0123456789') await post(writer, groupId, body);
  });
  const seen = [0];
  while (seen.at(-1) < 60) {
    const route = `/groups/${groupId}/messages?after=${seen.at(-1)}`;
    seen.push(...(await organizer.get(route)).body.messages.map(m => m.seq));
  }
  await Promise.all(writing);
  assert.deepEqual(seen, [...Array(61).keys()]);
});

test('a message that the bus lost is pushed after the gap', async t => {
  const chat = await seedChat(t, server);
  const line = await chat.connect(chat.organizer);
  const cutOff = { ...server.services, bus: { publish() {} } };
  await post(chat.organizer, chat.groupId, 'Late', cutOff);
  server.services.bus.publish(BUS_GAP);
  assert.equal((await line.next('message')).body, 'Late');
});

test('the read mark starts at joining, and only moves forwards', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer } = chat;
  const ada = await chat.holder();
  await chat.connect(organizer);
  await post(organizer, groupId, 'Old');
  await chat.connect(ada);
  for (const body of ['One', 'Two']) await post(organizer, groupId, body);
  const [{ lastSeq, readSeq, lastMessage }] = await inboxOf(ada);
  assert.deepEqual([lastSeq, readSeq, lastMessage.body], [3, 1, 'Two']);
  for (const [seq, stored] of [
    [2, 2],
    [1, 2],
    [99, 3],
  ]) {
    await ada.put(`/groups/${groupId}/read`, { seq });
    assert.equal((await inboxOf(ada))[0].readSeq, stored);
  }
});

test('leaving a group takes it off the list and ends writing', async t => {
  const chat = await seedChat(t, server);
  const ada = await chat.holder();
  const line = await chat.connect(ada);
  await ada.delete(`/groups/${chat.groupId}/membership`);
  await post(chat.organizer, chat.groupId, 'Gone?');
  assert.equal((await line.say('Yes')).error, 'not_member');
  assert.deepEqual(await inboxOf(ada), []);
});

test("a thread enters the organizer's inbox with its first message", async t => {
  const { event, buyer, organizer } = await seedChat(t, server);
  const inbox = await openSocket(t, server.url, organizer);
  inbox.send({ type: 'inbox.watch' });
  await inbox.next('inbox.changed');
  const { body: thread } = await buyer.post(`/events/${event.id}/thread`);
  assert.deepEqual(await inboxOf(organizer), []);

  await post(buyer, thread.id, 'Is there parking?');
  await inbox.next('inbox.changed');
  const [{ kind, peer, readSeq }] = await inboxOf(organizer);
  assert.deepEqual([kind, peer.displayName, readSeq], ['direct', 'Bea', 0]);
  await post(buyer, thread.id, 'For a van');
  assert.equal((await inbox.next('message')).body, 'For a van');
});

test('erasure blanks group messages and removes direct threads', async t => {
  const chat = await seedChat(t, server);
  const { groupId, organizer } = chat;
  const ada = await chat.holder();
  await (await chat.connect(ada)).say('I am Ada');
  await post(organizer, groupId, 'Welcome');
  const { body: thread } = await ada.post(`/events/${groupId}/thread`);
  await post(ada, thread.id, 'My number is 555');
  await post(organizer, thread.id, 'Thanks, Ada');

  const line = await chat.connect(organizer);
  await eraseFromChat(server.services, ada.user.id);
  assert.deepEqual(await line.next('erased'), { type: 'erased', groupId });
  assert.equal((await organizer.get(`/groups/${groupId}`)).body.erasures, 1);
  const { body } = await organizer.get(`/groups/${groupId}/messages`);
  assert.deepEqual(
    body.messages.map(it => [it.seq, it.senderName, it.body]),
    [
      [1, null, ''],
      [2, 'Olga', 'Welcome'],
    ],
  );
  assert.deepEqual(await chat.bodies(thread.id), []);
  assert.equal((await inboxOf(organizer)).length, 1);
  await assert.rejects(post(ada, groupId, 'Back'), { word: 'not_member' });
});
