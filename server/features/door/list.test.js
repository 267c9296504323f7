import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createLineFormat } from '../../../rules/door/lines.js';
import { action, seedDoor } from '../../testing/door.js';
import { seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';
import { STAFF_CHANGED } from '../staff/roles.js';
import { freshCode } from '../tickets/newTicket.js';

const server = await startServer();
after(server.close);

const codes = (door, query = {}) =>
  door.staff.get(
    `/events/${door.event.id}/codes?${new URLSearchParams(query)}`,
  );
const rowsOf = ({ tickets, lines, parts }) =>
  lines?.map(both => createLineFormat(parts).read(...both)) ?? tickets;
const idsOf = page => rowsOf(page).map(({ id }) => id);

async function watch(t, door, form) {
  const socket = await openSocket(t, server.url, door.staff);
  socket.send({ type: 'door.watch', eventId: door.event.id, form });
  await socket.next('door.watching');
  return socket;
}

test('the list holds no code, and only the answers meant for the door', async () => {
  const door = await seedDoor(server);
  const { body } = await codes(door);
  assert.deepEqual(body.tickets[0].answers, { [door.event.size.id]: 'M' });
  assert.equal(body.tickets[0].codeHash, door.ticket.codeHash);
  assert.doesNotMatch(
    JSON.stringify(body),
    new RegExp(`${door.ticket.code}|vegan`),
  );
});

test('pages miss no change made during the download', async () => {
  const door = await seedDoor(server, 2001);
  const { body: first } = await codes(door);
  assert.deepEqual(
    [first.tickets.length, first.more, first.total],
    [2000, true, 2001],
  );
  await door.send(action('checkin', door.ticket));
  const { body: second } = await codes(door, { cursor: first.cursor });
  assert.deepEqual(idsOf(second), [door.tickets[2000].id, door.ticket.id]);
  assert.equal(second.more, false);
  assert.deepEqual(
    idsOf((await codes(door, { cursor: second.cursor })).body),
    [],
  );
});

test('a cursor or mark from a lost history gets 410, even at a known version', async () => {
  const door = await seedDoor(server);
  const { cursor, mark } = (await codes(door)).body;
  await server.db
    .updateTable('ticketCommits')
    .set({ token: 'restored' })
    .where('eventId', '=', door.event.id)
    .execute();
  const actions = [action('checkin', door.ticket)];
  for (const { status, body } of [
    await codes(door, { cursor }),
    await codes(door, { cursor: 'nonsense' }),
    await codes(door, { marks: mark }),
    await door.staff.post('/checkins', {
      ...door.sender,
      actions,
      marks: [mark],
    }),
  ]) {
    assert.deepEqual([status, body.error], [410, 'cursor_gone']);
  }
  assert.deepEqual(await door.stored(), []);
});

test('a lookup tells nothing of a ticket of another event', async () => {
  const [door, other] = [await seedDoor(server), await seedDoor(server)];
  const lookUp = async ({ codeHash }) => {
    const { body } = await door.staff.get(
      `/events/${door.event.id}/codes/${codeHash}`,
    );
    return [body.verdict, body.ticket?.id];
  };
  assert.deepEqual(await lookUp(door.ticket), ['valid', door.ticket.id]);
  assert.deepEqual(await lookUp(other.ticket), ['other_event', undefined]);
  assert.deepEqual(await lookUp(freshCode()), ['unknown', undefined]);
});

test('a change is pushed to a watching door, with a cursor that follows on', async t => {
  const door = await seedDoor(server, 2);
  const { position } = (await codes(door)).body;
  const socket = await watch(t, door);
  await door.send(action('checkin', door.ticket));
  const push = await socket.next('door.changes');
  assert.deepEqual([push.from, ...idsOf(push)], [position, door.ticket.id]);
  assert.deepEqual(
    idsOf((await codes(door, { cursor: push.cursor })).body),
    [],
  );
});

test('removed staff lose the list and the pushes', async t => {
  const door = await seedDoor(server);
  const socket = await watch(t, door);
  await server.db
    .updateTable('staffRoles')
    .set({ status: 'removed' })
    .where('id', '=', door.role.id)
    .execute();
  server.services.bus.publish(STAFF_CHANGED, { eventId: door.event.id });
  assert.equal((await socket.next()).type, 'door.stale');
  socket.send({ type: 'door.watch', eventId: door.event.id });
  assert.equal((await socket.next()).error, 'forbidden');
  assert.equal((await codes(door)).status, 403);
});

test('a first download gives each row once, with all its actions', async () => {
  const door = await seedDoor(server, 2001);
  await door.send(action('checkin', door.ticket));
  const { body: first } = await codes(door, { form: 'slim' });
  const row = rowsOf(first).find(({ id }) => id === door.ticket.id);
  assert.deepEqual(
    row.actions.map(({ kind }) => kind),
    ['checkin'],
  );
  assert.match(row.searchKey, /guest/);
  const { body: second } = await codes(door, {
    form: 'slim',
    cursor: first.cursor,
  });
  assert.deepEqual(
    [idsOf(second), second.actions],
    [[door.tickets[2000].id], []],
  );
});

test('the slim form sends an action without its row, and the set-up once', async t => {
  const door = await seedDoor(server, 2);
  const { cursor } = (await codes(door)).body;
  const socket = await watch(t, door, 'slim');
  const pushes = [];
  for (const ticket of door.tickets) {
    const actions = [action('checkin', ticket)];
    const body = { ...door.sender, form: 'slim', actions };
    const [result] = (await door.staff.post('/checkins', body)).body.results;
    pushes.push(await socket.next('door.changes'));
    assert.deepEqual(
      [result.ticket, result.action.ticketId],
      [undefined, ticket.id],
    );
    assert.deepEqual(pushes.at(-1).actions, [result.action]);
  }
  assert.deepEqual(
    pushes.map(push => 'levels' in push),
    [true, false],
  );
  const { body: polled } = await codes(door, { cursor, form: 'slim' });
  assert.deepEqual([polled.lines, polled.actions.length], [[], 2]);
});

test('lookups that share their queries each get their own answer', async () => {
  const door = await seedDoor(server, 2);
  const stranger = await server.newUser();
  const ask = (user, { codeHash }, marks = '') =>
    user.get(`${door.route}/codes/${codeHash}?marks=${marks}`);
  const answers = await Promise.all([
    ask(door.staff, door.tickets[0]),
    ask(stranger, door.tickets[0]),
    ask(door.staff, door.tickets[1], '1.lost'),
    ask(door.staff, door.tickets[1]),
  ]);
  assert.deepEqual(
    answers.map(({ body }) => body.error ?? body.ticket.id),
    [door.tickets[0].id, 'forbidden', 'cursor_gone', door.tickets[1].id],
  );
});

test('an event with many long answers is read in short pages, and whole', async () => {
  const door = await seedDoor(server, 0);
  const questions = Array.from({ length: 30 }, (_, number) => ({
    ...{ id: randomUUID(), label: `Essay ${number}`, options: [] },
    ...{ required: false, showAtDoor: true },
  }));
  await door.edit(event => Object.assign(event, { questions }));
  const answers = Object.fromEntries(
    questions.map(({ id }) => [id, '字'.repeat(1000)]),
  );
  const tickets = await seedTickets(
    server.services,
    door.event.vip,
    Array(120).fill({ name: 'Ada', answers }),
  );
  const { body: page } = await codes(door, { form: 'slim' });
  assert.deepEqual([page.lines.length, page.more], [50, true]);
  assert.deepEqual(rowsOf(page)[0].answers, answers);
  assert.ok(rowsOf(page)[0].searchKey.length < 5000);
  const actions = tickets.map(ticket => action('checkin', ticket));
  await door.staff.post('/checkins', { ...door.sender, form: 'slim', actions });
  assert.equal((await door.overview()).checkedIn, tickets.length);
});
