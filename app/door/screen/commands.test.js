import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from '../../../e2e/simulation/scene.js';
import { newTicketCode } from '../../../rules/ticketCode.js';

const CONFIRMED = { confirmed: true };
const refused = reason => ({ confirmed: false, reason });
const kindsOf = actions => actions.map(({ kind }) => kind).sort();

async function twoDoors(t) {
  const scene = await openScene(t);
  const a = await scene.openDoor({ hasSocket: false });
  const b = await scene.openDoor({ hasSocket: false, user: scene.tia });
  return { ...scene, a, b, ref: a.door.scan(scene.ticket.code) };
}

test('of two doors that race for a ticket, one is refused', async t => {
  const { a, b, ref, until, stored } = await twoDoors(t);
  const outcomes = await until(
    Promise.all([a.door.checkIn(ref), b.door.checkIn(ref)]),
  );
  assert.deepEqual(
    outcomes.filter(one => !one.confirmed),
    [refused('duplicate')],
  );
  assert.equal((await stored()).length, 1);
  const loser = outcomes[0].confirmed ? b : a;
  assert.equal(loser.door.card(ref).checkin.here, false);
  assert.deepEqual(loser.door.recent(), []);
});

test('a double tap checks in once, and shows nothing before it holds', async t => {
  const { a, ref, until, pass, stored } = await twoDoors(t);
  a.phone.weather = 'slow';
  const taps = Promise.all([a.door.checkIn(ref), a.door.checkIn(ref)]);
  await pass(500);
  const { verdict, busy } = a.door.card(ref);
  assert.deepEqual(
    [verdict, busy, a.door.status().unsettled],
    ['valid', true, []],
  );
  assert.deepEqual(await until(taps, 600), [CONFIRMED, refused('duplicate')]);
  await pass(20_000);
  assert.equal((await stored()).length, 1);
});

test('a refusal after the second interrupts staff and keeps the action', async t => {
  const { a, b, ref, until, pass, stored } = await twoDoors(t);
  const heard = [];
  a.door.onInterrupt(({ entry, reason }) =>
    heard.push([entry.holderName, reason]),
  );
  a.phone.weather = 'slow';
  await until(b.door.checkIn(ref));
  assert.deepEqual(await until(a.door.checkIn(ref), 1100), CONFIRMED);
  await pass(30_000);
  assert.deepEqual(heard, [['Ada Müller', 'duplicate']]);
  assert.equal((await stored()).filter(({ flag }) => flag).length, 1);
});

test('a lost reply gives one check-in and no flag', async t => {
  const { a, ref, until, turn, pass, stored } = await twoDoors(t);
  a.phone.weather = 'deaf';
  assert.deepEqual(await until(a.door.checkIn(ref)), CONFIRMED);
  assert.equal(a.door.status().waiting, 1);
  await turn(a.phone, 'good');
  await pass(20_000);
  assert.deepEqual(
    (await stored()).map(({ flag }) => flag),
    [null],
  );
  assert.equal(a.door.status().waiting, 0);
});

test('a live action goes behind its own ticket’s backlog, ahead of the rest', async t => {
  const { a, ref, tickets, event, until } = await twoDoors(t);
  const isLive = body => body.actions.some(({ live }) => live);
  a.phone.intercept = body =>
    body?.actions && { status: 429, body: { error: 'slow_down' } };
  await until(a.door.checkIn(a.door.scan(tickets[1].code)));
  await until(a.door.checkIn(ref));
  await until(a.door.handOut(ref, event.shirt.id, 1));
  const { actions } = a.phone.requests
    .map(({ payload }) => payload)
    .findLast(body => body?.actions && isLive(body));
  assert.deepEqual(
    actions.map(({ kind, codeHash, live }) => [kind, codeHash, live]),
    [
      ['checkin', ref, undefined],
      ['handout', ref, true],
    ],
  );
});

test('offline, limits hold and an undo frees them, all at once', async t => {
  const {
    a: { door, phone },
    ref,
    event,
    until,
    turn,
  } = await twoDoors(t);
  await turn(phone, 'offline');
  const give = count => until(door.handOut(ref, event.drink.id, count), 50);
  assert.deepEqual(await give(2), CONFIRMED);
  assert.deepEqual(await give(2), refused('over_limit'));
  assert.deepEqual(await give(0), refused('malformed'));
  assert.deepEqual(await until(door.undo(door.recent()[0]), 50), CONFIRMED);
  assert.deepEqual(await give(3), CONFIRMED);
  assert.deepEqual(
    door.card(ref).items.map(({ owed }) => owed),
    [1, 0],
  );
});

test('"check in and give all" gives nothing to a refused entry', async t => {
  const { a, b, ref, until, stored, tickets } = await twoDoors(t);
  const [first, second] = await until(
    Promise.all([a.door.checkInAndGiveAll(ref), b.door.checkInAndGiveAll(ref)]),
  );
  assert.deepEqual(first.confirmed ? second : first, refused('duplicate'));
  assert.equal(new Set((await stored()).map(one => one.deviceId)).size, 1);
  assert.deepEqual(kindsOf(await stored()), ['checkin', 'handout', 'handout']);

  a.phone.weather = 'slow';
  const next = a.door.checkInAndGiveAll(a.door.scan(tickets[1].code));
  assert.deepEqual(await until(next, 1100), CONFIRMED);
});

test('a full store confirms nothing, sends nothing, and says so', async t => {
  const {
    a: { door, phone },
    ref,
    until,
    pass,
    stored,
  } = await twoDoors(t);
  phone.isFull = true;
  assert.deepEqual(await until(door.checkIn(ref)), refused('store_failed'));
  await pass(5000);
  assert.deepEqual(
    [door.status().storeFailed, door.card(ref).verdict],
    [true, 'valid'],
  );
  assert.deepEqual(await stored(), []);
  phone.isFull = false;
  assert.deepEqual(await until(door.checkIn(ref)), CONFIRMED);
  assert.equal(door.status().storeFailed, false);
});

for (const [choice, verdict] of [
  ['confirmUnsettled', 'checked_in'],
  ['undo', 'valid'],
]) {
  test(`an action that a crash left asking waits for staff: ${choice}`, async t => {
    const { a, b, ref, until, pass, doorOf } = await twoDoors(t);
    a.phone.weather = 'slow';
    a.door.checkIn(ref);
    await pass(500);
    a.phone.weather = 'good';
    const door = await doorOf(a.phone.restart());
    const { unsettled, waiting } = door.status();
    assert.deepEqual([unsettled[0].holderName, waiting], ['Ada Müller', 0]);
    assert.deepEqual(await until(door[choice](unsettled[0])), CONFIRMED);
    // The request from before the crash arrives only now.
    await pass(10_000);
    assert.deepEqual(door.status().unsettled, []);
    assert.equal(b.door.card(ref).verdict, verdict);
  });
}

test('an action undone after a crash reaches the log, even if its request never did', async t => {
  const { a, ref, until, pass, doorOf, stored } = await twoDoors(t);
  a.phone.intercept = sent =>
    sent?.actions ? { status: 503, body: { error: 'unavailable' } } : undefined;
  a.phone.weather = 'slow';
  a.door.checkIn(ref);
  await pass(500);
  const door = await doorOf(a.phone.restart());
  await pass(10_000);
  Object.assign(a.phone, { intercept: null, weather: 'good' });
  await until(door.undo(door.status().unsettled[0]));
  await pass(30_000);
  const log = (await stored()).map(({ kind, undone }) => [kind, undone]);
  assert.deepEqual(log.sort(), [
    ['checkin', true],
    ['undo', false],
  ]);
});

test('an unlisted code is admitted offline once, and judged later', async t => {
  const {
    a: { door, phone },
    until,
    turn,
    pass,
    venue,
  } = await twoDoors(t);
  const fake = door.scan(newTicketCode());
  await pass(500);
  assert.equal(door.card(fake).canAdmitUnverified, false);

  await turn(phone, 'offline');
  const bought = await venue.sell(crypto.randomUUID());
  const refs = [bought.code, newTicketCode()].map(door.scan);
  for (const ref of refs) {
    assert.deepEqual(await until(door.admitUnverified(ref)), CONFIRMED);
    assert.deepEqual(
      await until(door.admitUnverified(ref)),
      refused('duplicate'),
    );
  }
  assert.equal(
    door.card(door.scan('https://example.com')).canAdmitUnverified,
    false,
  );
  await turn(phone, 'good');
  assert.deepEqual(
    door.recent().map(({ holderName, flag }) => [holderName, flag]),
    [
      [null, 'unknown'],
      ['Late Buyer', null],
    ],
  );
});

test('two offline doors both show the flags, until staff have seen them', async t => {
  const { a, b, ref, until, turn, doorOf } = await twoDoors(t);
  for (const { phone, door } of [a, b]) {
    await turn(phone, 'offline');
    await until(door.checkInAndGiveAll(ref));
  }
  for (const { phone } of [a, b, a]) await turn(phone, 'good');
  for (const { door } of [a, b]) {
    const flags = door
      .recent()
      .map(({ flag }) => flag)
      .filter(Boolean);
    assert.deepEqual(flags, ['over_limit', 'over_limit', 'duplicate']);
    assert.equal(door.status().flagged, 3);
    assert.equal(door.status().headcount.checkedIn, 1);
  }
  a.door.markFlagsSeen();
  await turn(a.phone, 'offline');
  assert.equal((await doorOf(a.phone.restart())).status().flagged, 0);
});
