import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { withoutPerson } from '../../../rules/door/walkUp.js';
import { findRow } from '../../platform/database/rows.js';
import {
  action,
  outcomes,
  secondsAgo,
  seedDoor,
  walkUp,
} from '../../testing/door.js';
import { seedTickets } from '../../testing/seed.js';
import { apiClient, startServer } from '../../testing/server.js';

const server = await startServer();
after(server.close);

const LIVE = { live: true };
const undo = target => action('undo', target, { undoes: target.id });

/** A door that sells the level General, of which it has `quantity`. */
async function sellingDoor({ quantity = 10, staffTakePayment = true } = {}) {
  const door = await seedDoor(server);
  await door.edit(event => {
    Object.assign(event.levels[0], { atDoor: true, quantity });
    event.staffTakePayment = staffTakePayment;
  });
  const { plain } = door.event;
  return {
    ...door,
    sell: fields => walkUp(plain, fields),
    sold: async () => (await findRow(server.db, 'levels', plain.id)).sold,
  };
}

test('a walk-up makes one ticket of nobody’s, and its action names no one', async () => {
  const door = await sellingDoor();
  const { size, diet } = door.event;
  const register = door.sell({
    ...LIVE,
    answers: { [size.id]: 'l', [diet.id]: 'no' },
  });
  await door.send(register);
  const [{ outcome, ticket }] = await door.send(register);
  assert.deepEqual(
    [
      outcome,
      ticket.id,
      ticket.holderName,
      ticket.status,
      ticket.paymentStatus,
    ],
    ['accepted', register.id, 'Wanda Walk', 'valid', 'pending'],
  );
  assert.doesNotMatch(
    JSON.stringify(ticket.actions),
    new RegExp(`Wanda|${register.code}`),
  );
  const stored = await findRow(server.db, 'tickets', register.id);
  assert.deepEqual(
    [stored.code, stored.answers],
    [register.code, { [size.id]: 'L' }],
  );
  assert.equal(await door.sold(), 1);
  assert.deepEqual((await door.staff.get('/me/tickets')).body.tickets, []);
});

test('a walk-up with an address finds the ticket in their account', async () => {
  const door = await sellingDoor();
  const guest = await server.newUser();
  const register = door.sell({ email: ` ${guest.user.email.toUpperCase()}` });
  await door.send(register);
  const { tickets } = (await guest.get('/me/tickets')).body;
  assert.deepEqual(
    tickets.map(({ code }) => code),
    [register.code],
  );
  assert.equal(
    (await guest.get('/me/notifications')).body.notifications.length,
    1,
  );
});

test('the last place, or another level, is refused live and flagged when done', async () => {
  const door = await sellingDoor({ quantity: 1 });
  const mistake = door.sell();
  const results = await door.send(
    mistake,
    undo(mistake),
    door.sell(),
    door.sell(LIVE),
    door.sell(),
    walkUp(door.event.vip, LIVE),
    walkUp(door.event.vip),
  );
  assert.deepEqual(outcomes(results).slice(2), [
    'accepted',
    'refused sold_out',
    'flagged sold_out',
    'refused wrong_station',
    'flagged wrong_station',
  ]);
  assert.equal(await door.sold(), 2);
});

test('a draft takes no live walk-up', async () => {
  const door = await seedDoor(server, 0);
  await door.edit(event => {
    event.levels[0].atDoor = true;
    event.status = 'draft';
  });
  const results = await door.sendAsOrganizer(walkUp(door.event.plain, LIVE));
  assert.deepEqual(outcomes(results), ['refused closed']);
});

test('an oversold level blocks only an edit that lowers its places', async () => {
  const door = await sellingDoor({ quantity: 2 });
  await door.send(door.sell(), door.sell(), door.sell());
  const edit = async quantity =>
    (await door.edit(({ levels }) => Object.assign(levels[0], { quantity })))
      .status;
  assert.deepEqual([await edit(2), await edit(1)], [200, 409]);
});

test('a walk-up whose level was removed meanwhile still gets a ticket', async () => {
  const door = await sellingDoor();
  const [{ reason, ticket }] = await door.send(walkUp({ id: randomUUID() }));
  assert.deepEqual(
    [reason, ticket.levelId],
    ['wrong_station', door.event.plain.id],
  );
});

test('a walk-up cannot take an id or a code, here or at another event', async () => {
  const [door, other] = [await sellingDoor(), await seedDoor(server)];
  const first = door.sell();
  const codeOf = ({ code, codeHash }) => ({ code, codeHash });
  const taken = [
    ['code', codeOf(door.ticket)],
    ['code', codeOf(other.ticket)],
    ['code', { codeHash: other.ticket.codeHash, code: undefined }],
    ['code', codeOf(first)],
    ['code', { code: first.code }],
    ['code', { code: undefined, ...LIVE }],
    ['id', { id: other.ticket.id }],
    ['id', { id: other.ticket.registrationId }],
    ['name', { name: ' ' }],
    ['answers', { answers: { [door.event.size.id]: 'a\0' } }],
  ];
  const results = await door.send(
    first,
    ...taken.map(([, it]) => door.sell(it)),
  );
  assert.deepEqual(
    results
      .slice(1)
      .map(({ reason, fields }) => [reason, ...Object.keys(fields)]),
    taken.map(([field]) => ['malformed', field]),
  );
  assert.equal(await door.sold(), 1);
});

test('actions that arrive before their walk-up count once it does', async () => {
  const door = await sellingDoor();
  const register = door.sell({ at: secondsAgo(90) });
  const early = [action('checkin', register), action('pay', register)];
  assert.deepEqual(outcomes(await door.send(...early)), [
    'flagged unknown',
    'flagged unknown',
  ]);
  const [{ ticket }] = await door.send(register);
  assert.deepEqual(
    [ticket.status, ticket.paymentStatus],
    ['checked_in', 'paid'],
  );
  const { checkedIn, flagged, takings } = await door.overview();
  assert.deepEqual([checkedIn, flagged, takings[0].tickets], [1, 0, 1]);
});

test('a handled early entry is shown again if its walk-up makes it a duplicate', async () => {
  const door = await sellingDoor();
  const register = door.sell();
  const early = action('checkin', register, { at: secondsAgo(10) });
  await door.send(early);
  await door.organizer.put(`${door.route}/door/flags/${early.id}`, {
    handled: true,
  });
  await door.send(register, action('checkin', register));
  assert.equal((await door.overview()).flagged, 1);
});

test('an undo cancels the walk-up, also when it arrives first', async () => {
  const door = await sellingDoor();
  const [first, second] = [
    door.sell({ paid: true }),
    door.sell({ paid: true }),
  ];
  for (const sent of [first, undo(first), undo(first), undo(second), second]) {
    await door.send(sent);
  }
  for (const register of [first, second]) {
    assert.equal((await door.lookUp(register)).verdict, 'cancelled');
  }
  const { takings, walkUps } = await door.overview();
  assert.deepEqual([await door.sold(), takings, walkUps], [0, [], 0]);
});

test('after a restore a walk-up is made again from its hash', async () => {
  const door = await sellingDoor();
  const remade = withoutPerson(door.sell({ paid: true }));
  const [{ outcome, ticket }] = await door.send(remade);
  assert.deepEqual(
    [outcome, ticket.holderName, ticket.codeHash, ticket.paymentStatus],
    ['accepted', 'Walk-up', remade.codeHash, 'paid'],
  );
});

test('a paid walk-up by staff who may not take money pays nothing', async () => {
  const door = await sellingDoor({ staffTakePayment: false });
  const results = await door.send(
    door.sell({ paid: true, ...LIVE }),
    door.sell({ paid: true }),
  );
  assert.deepEqual(outcomes(results), [
    'refused not_allowed',
    'flagged not_allowed',
  ]);
  assert.equal(results[1].ticket.paymentStatus, 'pending');
  assert.deepEqual((await door.overview()).takings, []);
});

async function unpaidOrder(door, size) {
  const people = Array(size).fill({ name: 'Ada' });
  const order = { perOrder: size, paymentStatus: 'pending' };
  return seedTickets(server.services, door.event.vip, people, order);
}

test('takings count each person’s tickets by level, and staff see their own', async () => {
  const door = await sellingDoor();
  const [first, second] = await unpaidOrder(door, 3);
  await door.send(door.sell({ paid: true }), door.sell(), action('pay', first));
  await door.sendAsOrganizer(action('pay', second, { at: secondsAgo(1) }));
  const lines = ({ takings }) =>
    takings
      .flatMap(({ byName, levels }) =>
        levels.map(it => `${byName} ${it.name} ${it.tickets}`),
      )
      .sort();
  const ofSam = ['Sam General 1', 'Sam VIP 3'];
  assert.deepEqual(lines(await door.overview()), ['Olga VIP 3', ...ofSam]);
  assert.deepEqual(
    lines((await door.staff.get(`${door.route}/door`)).body),
    ofSam,
  );
});

test('an order is paid while the organizer’s mark or a payment stands', async () => {
  const door = await sellingDoor();
  const [ticket, mate] = await unpaidOrder(door, 2);
  const mark = paymentStatus =>
    door.organizer.post(`${door.route}/payments`, {
      registrationIds: [ticket.registrationId],
      paymentStatus,
    });
  const status = async () => (await door.lookUp(mate)).ticket.paymentStatus;
  const pay = action('pay', ticket, LIVE);
  await door.send(pay);
  await mark('pending');
  assert.equal(await status(), 'paid');
  await mark('paid');
  assert.deepEqual(await door.flags(), []);
  await door.send(undo(pay));
  assert.equal(await status(), 'paid');
  await mark('pending');
  assert.equal(await status(), 'pending');
});

test('of 20 racing payments for one order, one is taken', async () => {
  const door = await sellingDoor();
  const tickets = await unpaidOrder(door, 10);
  await Promise.all(
    [...tickets, ...tickets].map(it => door.send(action('pay', it, LIVE))),
  );
  assert.equal((await door.stored()).length, 1);
});

test('takings follow each ticket’s level in an order of mixed levels', async () => {
  const door = await sellingDoor();
  const [moved] = await unpaidOrder(door, 3);
  await door.organizer.patch(`/tickets/${moved.id}`, {
    levelId: door.event.plain.id,
  });
  await door.send(action('pay', moved));
  const [{ levels }] = (await door.overview()).takings;
  assert.deepEqual(levels.map(it => `${it.name} ${it.tickets}`).sort(), [
    'General 1',
    'VIP 2',
  ]);
});

test('money taken offline on a ticket that was cancelled meanwhile counts, flagged', async () => {
  const door = await sellingDoor();
  const [gone, mate] = await unpaidOrder(door, 3);
  await door.organizer.post(`/tickets/${gone.id}/cancel`);
  assert.deepEqual(
    outcomes(await door.send(action('pay', gone, LIVE), action('pay', gone))),
    ['refused cancelled', 'flagged cancelled'],
  );
  assert.equal((await door.lookUp(mate)).ticket.paymentStatus, 'paid');
  const { takings, flagged } = await door.overview();
  assert.deepEqual([takings[0].tickets, flagged], [3, 1]);
});

test('a walk-up’s mail counts against the organizer if its sender has no address', async t => {
  const door = await sellingDoor();
  const { mail, mailQueue } = server.services;
  mail.enabled = true;
  t.after(() => Object.assign(mail, { enabled: false }));
  const queued = t.mock.method(mailQueue, 'add', async () => {});
  await door.send(door.sell({ email: 'first@example.com' }));
  const { body: qr } = await door.organizer.post(
    `${door.route}/join-codes`,
    {},
  );
  const { body: vic } = await server.stranger.post('/auth/join', {
    code: qr.code,
    name: 'Vic',
  });
  await door.organizer.post(`/staff/${vic.staffRole.id}/approve`);
  await apiClient(server.url, vic.token).post('/checkins', {
    ...door.sender,
    actions: [door.sell({ email: 'second@example.com' })],
  });
  const senders = queued.mock.calls
    .flatMap(call => call.arguments[1])
    .map(({ by }) => by.id);
  assert.deepEqual(senders, [door.staff.user.id, door.organizer.user.id]);
});
