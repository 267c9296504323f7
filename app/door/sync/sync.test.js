import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from '../../../e2e/simulation/scene.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

async function oneDoor(t, settings) {
  const scene = await openScene(t);
  const opened = await scene.openDoor(settings);
  const checkIn = (ticket, door = opened.door) =>
    scene.until(door.checkIn(door.scan(ticket.code)));
  return { ...scene, ...opened, checkIn };
}

test('a download that broke off is grey for the rest, and resumes', async t => {
  const { addPhone, pass, turn, doorOf, tickets } = await openScene(t);
  const phone = addPhone({ pageSize: 2 });
  const tab = phone.openTab();
  while (!tab.door?.status().loaded) await pass(1);
  await turn(phone, 'offline');
  const door = await doorOf(phone.restart());
  const { loaded, total, listComplete } = door.status();
  assert.deepEqual([loaded, total, listComplete], [2, 6, false]);
  const verdicts = () =>
    [0, 5].map(at => door.card(door.scan(tickets[at].code)).verdict);
  assert.deepEqual(verdicts(), ['valid', 'unchecked']);

  phone.requests.length = 0;
  await turn(phone, 'good');
  assert.match(
    phone.requests.find(({ url }) => url.includes('codes?')).url,
    /cursor=2\b/,
  );
  assert.deepEqual(verdicts(), ['valid', 'valid']);
});

test('a change is pushed to another door between its polls', async t => {
  const { checkIn, ticket, openDoor, tia, pass } = await oneDoor(t);
  const other = await openDoor({ user: tia });
  other.phone.requests.length = 0;
  await checkIn(ticket);
  await pass(300);
  assert.deepEqual(other.door.status().headcount, { checkedIn: 1, tickets: 6 });
  assert.deepEqual(other.phone.requests, []);
});

test('the outbox outlives a sign-out, counts for the next user, and goes as its own', async t => {
  const scene = await oneDoor(t);
  const { phone, tab, ticket, sam, tia, until, storeOf, doorOf } = scene;
  await scene.turn(phone, 'offline');
  await scene.checkIn(ticket);
  assert.equal(await until(tab.doors.countWaiting()), 1);
  await until(tab.doors.eraseLists());
  assert.doesNotMatch(
    unescape(JSON.stringify(await storeOf(phone))),
    /Müller|guest0/,
  );

  phone.weather = 'good';
  const door = await doorOf(phone.restart(tia));
  assert.equal(door.card(door.scan(ticket.code)).verdict, 'checked_in');
  assert.deepEqual(await scene.stored(), []);

  const back = phone.restart(sam);
  back.enter = () => {};
  await doorOf(back);
  assert.deepEqual(
    (await scene.stored()).map(one => one.byUserId),
    [sam.id],
  );
});

test('removed staff lose the list, and their outbox still arrives', async t => {
  const { phone, door, venue, olga, ticket, turn, checkIn, ...scene } =
    await oneDoor(t);
  await turn(phone, 'offline');
  await checkIn(ticket);
  await venue.request(olga, 'DELETE', `/staff/${venue.roles[0].id}`);
  await turn(phone, 'good');
  const { removed, loaded, waiting } = door.status();
  assert.deepEqual([removed, loaded, waiting], [true, 0, 0]);
  assert.deepEqual(await scene.storeOf(phone, 'blocks/'), []);
  assert.equal((await venue.rowsOf('heldActions')).length, 1);
  assert.equal((await checkIn(ticket)).reason, 'staff_removed');
});

test('a closed door’s list is erased when its user is removed', async t => {
  const { phone, tab, venue, olga, turn, storeOf } = await oneDoor(t);
  tab.leave();
  await venue.request(olga, 'DELETE', `/staff/${venue.roles[0].id}`);
  await turn(phone, 'good');
  assert.deepEqual(await storeOf(phone, 'blocks/'), []);
});

test('a network’s own sign-in page or refusal erases nothing', async t => {
  const { phone, door, turn, checkIn, ticket } = await oneDoor(t, {
    hasSocket: false,
  });
  for (const status of [403, 200]) {
    phone.intercept = () => ({ status, body: '<html>' });
    await turn(phone, 'good');
    assert.equal(door.status().loaded, 6);
  }
  await checkIn(ticket);
  assert.deepEqual([door.status().online, door.status().waiting], [false, 1]);
});

for (const user of ['sam', 'tia']) {
  test(`Sam’s list is erased a week after the event, with ${user} signed in`, async t => {
    const { phone, storeOf, doorOf, turn, ...scene } = await oneDoor(t);
    await turn(phone, 'offline');
    async function blocksAfter(days) {
      phone.skew = 54 * HOUR_MS + days * DAY_MS;
      const tab = phone.restart(scene[user]);
      tab.enter = () => {};
      await doorOf(tab);
      return (await storeOf(phone, 'blocks/')).length;
    }
    assert.equal(await blocksAfter(6.9), 2);
    assert.equal(await blocksAfter(7.1), 0);
  });
}

for (const isOpen of [true, false]) {
  test(`a restore gets the actions again, with the door ${isOpen ? 'open' : 'closed'}`, async t => {
    const { phone, tab, venue, ticket, checkIn, turn, stored } = await oneDoor(
      t,
      { hasSocket: false },
    );
    await venue.backUp();
    await checkIn(ticket);
    if (!isOpen) tab.leave();
    await venue.restore();
    assert.equal((await stored()).length, 0);
    await turn(phone, 'good');
    assert.equal((await stored()).length, 1);
  });
}

test('a list that a full store could not erase is not loaded again', async t => {
  const scene = await oneDoor(t, { hasSocket: false });
  const { phone, tab, venue, tickets, turn, doorOf } = scene;
  await venue.cancel(tickets[0]);
  await turn(phone, 'good');
  phone.isFull = true;
  await venue.restore();
  await turn(phone, 'good');
  phone.weather = 'offline';
  tab.leave();
  tab.enter();
  assert.equal((await doorOf(tab)).status().loaded, 0);

  phone.isFull = false;
  await venue.cancel(tickets[1]);
  await turn(phone, 'good');
  phone.weather = 'offline';
  const door = await doorOf(phone.restart());
  assert.deepEqual(
    [0, 1].map(at => door.card(door.scan(tickets[at].code)).verdict),
    ['valid', 'cancelled'],
  );
});

test('a full store that has nothing to erase still gives its list', async t => {
  const { phone, tab, venue, ticket, turn, doorOf } = await oneDoor(t);
  phone.isFull = true;
  await venue.cancel(ticket);
  await turn(phone, 'good');
  phone.weather = 'offline';
  tab.leave();
  tab.enter();
  assert.equal((await doorOf(tab)).status().loaded, 6);
});

test('an action that the server chokes on blocks no other', async t => {
  const { phone, door, tickets, checkIn, turn, pass, stored } =
    await oneDoor(t);
  await turn(phone, 'offline');
  for (const ticket of tickets) await checkIn(ticket);
  phone.intercept = body =>
    body?.actions?.some(({ codeHash }) => codeHash === tickets[0].codeHash)
      ? { status: 500, body: { error: 'server_error' } }
      : null;
  await turn(phone, 'good');
  await pass(60_000);
  assert.deepEqual([(await stored()).length, door.status().waiting], [5, 1]);
});

for (const status of [500, 502, 503, undefined]) {
  test(`writes that fail with ${status ?? 'no answer'} are retried slowly while reads work`, async t => {
    const { phone, door, tickets, checkIn, time, pass, stored } =
      await oneDoor(t);
    const states = new Set();
    door.subscribe(() => states.add(door.status().online));
    phone.writeFailure = { status };
    phone.requests.length = 0;
    for (const ticket of tickets.slice(0, 2)) {
      const tappedAt = time.now();
      assert.equal((await checkIn(ticket)).confirmed, true);
      assert.ok(time.now() - tappedAt < 1000);
    }
    await pass(60_000);
    assert.ok(phone.requests.length < 70, `${phone.requests.length} requests`);
    if (status) assert.deepEqual([...states], [true]);

    phone.writeFailure = null;
    await pass(6000);
    assert.deepEqual([(await stored()).length, door.status().waiting], [2, 0]);
  });
}

test('a server that fails reads too counts as offline', async t => {
  const { phone, door, turn } = await oneDoor(t);
  phone.intercept = () => ({ status: 503, body: { error: 'unavailable' } });
  await turn(phone, 'good');
  assert.equal(door.status().online, false);
});

test('a wrong clock is corrected, also after a restart offline', async t => {
  const { phone, time, turn, doorOf } = await oneDoor(t, {
    skew: -5 * HOUR_MS,
  });
  await turn(phone, 'offline');
  const door = await doorOf(phone.restart());
  assert.ok(Math.abs(door.now() - time.now()) < 500);
  phone.skew -= DAY_MS;
  assert.ok(door.now() >= Date.parse(door.status().syncedAt));
});

test('a second tab sees the first one’s actions, and loses none of its own', async t => {
  const { phone, tickets, checkIn, turn, doorOf, pass, stored } =
    await oneDoor(t);
  const second = phone.openTab();
  await doorOf(second);
  await turn(phone, 'offline');
  await checkIn(tickets[0], second.door);
  await pass(10);
  assert.equal((await checkIn(tickets[0])).reason, 'duplicate');
  await checkIn(tickets[1]);
  second.kill();
  await turn(phone, 'good');
  assert.equal((await stored()).length, 2);
});

test('either tab stores its list once the other is gone, and never goes back to the older one', async t => {
  for (const gone of [0, 1]) {
    await t.test(`tab ${gone}`, async sub => {
      const { phone, venue, ticket, doorOf, pass } = await oneDoor(sub);
      await doorOf(phone.openTab());
      await pass(20_000);
      phone.tabs[gone].kill();
      await venue.cancel(ticket);
      await pass(1000);
      const [{ door: left }] = phone.tabs;
      const counts = new Set();
      left.subscribe(() => counts.add(left.status().headcount.tickets));
      await pass(120_000);
      assert.deepEqual([...counts], [5]);
      phone.weather = 'offline';
      const door = await doorOf(phone.restart());
      assert.equal(door.card(door.scan(ticket.code)).verdict, 'cancelled');
    });
  }
});

test('the organizer hears how a phone stands', async t => {
  const { venue, olga, event } = await oneDoor(t);
  const { body } = await venue.request(olga, 'GET', `/events/${event.id}/door`);
  assert.deepEqual(
    body.devices.map(({ listComplete, waiting }) => [listComplete, waiting]),
    [[true, 0]],
  );
});

test('the backlog goes in small batches while staff scan', async t => {
  const guests = Array.from({ length: 30 }, (_, at) => `Guest ${at}`);
  const { openDoor, turn, until, pass, tickets } = await openScene(t, {
    guests,
  });
  const { phone, door } = await openDoor();
  async function batchesOf(act, restMs) {
    await turn(phone, 'offline');
    for (const { code } of tickets) await until(act(door.scan(code)));
    await pass(restMs);
    phone.requests.length = 0;
    await turn(phone, 'good');
    return phone.requests.flatMap(
      ({ payload }) => payload?.actions?.length ?? [],
    );
  }
  assert.deepEqual(await batchesOf(door.checkIn, 0), [20, 10]);
  const undo = ref => door.undo(door.card(ref).history[0]);
  assert.deepEqual(await batchesOf(undo, 6000), [30]);
});

test('someone who was removed stays so after a restart offline, until they are taken back', async t => {
  const { phone, venue, sam, ticket, turn, doorOf, until } = await oneDoor(t);
  await venue.removeFromStaff(sam);
  await turn(phone, 'good');
  phone.weather = 'offline';
  const tab = phone.restart();
  const door = await doorOf(tab);
  assert.equal(door.status().removed, true);
  assert.equal(
    (await until(door.admitUnverified(door.scan(ticket.code)))).confirmed,
    false,
  );
  assert.deepEqual(await until(tab.doors.storedEvents()), []);

  await venue.takeBack(sam);
  await turn(phone, 'good');
  assert.deepEqual([door.status().removed, door.status().loaded], [false, 6]);
});

test('a list that one tab erased is not stored again by the other', async t => {
  const { phone, tab, doorOf, until, pass, turn, storeOf } = await oneDoor(t);
  const second = phone.openTab();
  await doorOf(second);
  await until(second.doors.eraseLists());
  // Signing out has ended the session of both.
  const answered = phone.requests.length;
  phone.intercept = () =>
    phone.requests.length > answered + 1
      ? { status: 401, body: { error: 'signed_out' } }
      : null;
  await until(tab.door.sync());
  await pass(2000);
  await turn(phone, 'offline');
  assert.deepEqual(
    [await storeOf(phone, 'blocks/'), tab.door.status().loaded],
    [[], 0],
  );
});

test('a programming error is logged once, not retried, and the door goes on', async t => {
  const { phone, door, bugs, venue, tickets, checkIn, pass, stored } =
    await oneDoor(t, { hasSocket: false });
  const { body } = await venue.request(
    venue.people.sam,
    'GET',
    `/events/${venue.event.id}/codes`,
  );
  phone.intercept = sent =>
    sent ? null : { status: 200, body: { ...body, tickets: [{}] } };
  await pass(60_000);
  assert.deepEqual(
    bugs.splice(0).map(({ name }) => name),
    ['TypeError'],
  );

  phone.intercept = null;
  assert.equal((await checkIn(tickets[0])).confirmed, true);
  await venue.cancel(tickets[1]);
  door.sync();
  await pass(1000);
  assert.deepEqual(
    [(await stored()).length, door.card(tickets[1].codeHash).verdict],
    [1, 'cancelled'],
  );
});

test('the organizer hears at once that the waiting actions have arrived', async t => {
  const { phone, venue, olga, event, tickets, checkIn, turn, pass } =
    await oneDoor(t);
  const waiting = async () =>
    (await venue.request(olga, 'GET', `/events/${event.id}/door`)).body
      .devices[0].waiting;
  phone.intercept = sent =>
    sent?.actions && { status: 503, body: { error: 'unavailable' } };
  for (const ticket of tickets) await checkIn(ticket);
  await pass(3000);
  assert.equal(await waiting(), 6);
  phone.intercept = null;
  await turn(phone, 'good');
  assert.equal(await waiting(), 0);
});

test('a ticket with too many actions takes only undos, and a late refusal is shown', async t => {
  const { phone, door, venue, olga, event, ticket, checkIn, turn, until } =
    await oneDoor(t);
  await turn(phone, 'offline');
  await checkIn(ticket);
  const { codeHash } = ticket;
  const handout = {
    kind: 'handout',
    codeHash,
    promoItemId: event.drink.id,
    at: new Date().toJSON(),
  };
  const actions = Array.from({ length: 1000 }, () => ({
    ...handout,
    id: crypto.randomUUID(),
  }));
  await venue.request(olga, 'POST', '/checkins', {
    eventId: event.id,
    deviceId: 'bar',
    actions,
  });
  await turn(phone, 'good');
  const own = door.recent().find(({ here }) => here);
  assert.deepEqual(
    [own.flag, own.pending, door.status().waiting],
    ['too_many_actions', false, 0],
  );
  assert.equal((await checkIn(ticket)).reason, 'too_many_actions');
  assert.equal((await until(door.undo(door.recent()[0]))).confirmed, true);
});

test('an action whose reply was lost survives its sender’s removal and a restore', async t => {
  const { phone, venue, sam, ticket, checkIn, turn, pass, stored } =
    await oneDoor(t, { hasSocket: false });
  phone.weather = 'deaf';
  await checkIn(ticket);
  await venue.removeFromStaff(sam);
  await turn(phone, 'good');
  await pass(20_000);
  await venue.restore();
  await pass(20_000);
  assert.equal((await stored()).length, 1);
});

test('a new tab stores its list, even if the first is frozen', async t => {
  const { phone, tab, venue, ticket, doorOf, pass } = await oneDoor(t);
  tab.isAlive = false;
  await doorOf(phone.openTab());
  await venue.cancel(ticket);
  await pass(2000);
  phone.weather = 'offline';
  const door = await doorOf(phone.restart());
  assert.equal(door.card(ticket.codeHash).verdict, 'cancelled');
});
