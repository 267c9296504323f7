import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from '../../../e2e/simulation/scene.js';

async function atTheDoor(t) {
  const scene = await openScene(t, { isFestival: true });
  const opened = await scene.openDoor({ hasSocket: false });
  const add = (fields, { door } = opened) =>
    scene.until(
      door.addWalkUp({
        name: 'Wanda Núñez',
        levelId: scene.event.plain.id,
        ...fields,
      }),
    );
  const outbox = async () => `${await scene.storeOf(opened.phone, 'entries/')}`;
  const holderOf = async id =>
    (await scene.venue.rowsOf('tickets')).find(it => it.id === id)?.holderName;
  return { ...scene, ...opened, add, outbox, holderOf };
}

test('a walk-up made offline is in, paid and found, also after a restart', async t => {
  const { phone, add, turn, doorOf, openDoor, outbox, tia } =
    await atTheDoor(t);
  await turn(phone, 'offline');
  const { confirmed, code, ref } = await add({
    paid: true,
    email: ' Wanda@Example.com',
  });
  assert.equal(confirmed, true);
  const shownAt = door => {
    const { verdict, unpaid, ticket } = door.card(door.scan(code));
    return [
      verdict,
      unpaid,
      ticket.holderEmail,
      door.search('nunez').hits[0].ref,
      door.status().headcount,
    ];
  };
  const expected = [
    'checked_in',
    false,
    'wanda@example.com',
    ref,
    { checkedIn: 1, tickets: 7 },
  ];
  const door = await doorOf(phone.restart());
  assert.deepEqual(shownAt(door), expected);
  assert.match(await outbox(), /Wanda/);

  await turn(phone, 'good');
  assert.deepEqual(shownAt(door), expected);
  assert.deepEqual(shownAt((await openDoor({ user: tia })).door), expected);
  assert.doesNotMatch(await outbox(), new RegExp(`wanda|${code}`, 'i'));
});

test('of two offline phones that sell the last place, the later is flagged, and a full level refuses', async t => {
  const { door, phone, add, turn, openDoor, tia } = await atTheDoor(t);
  await add();
  const other = await openDoor({ user: tia });
  for (const one of [{ door, phone }, other]) {
    await turn(one.phone, 'offline');
    assert.equal((await add({}, one)).confirmed, true);
  }
  assert.equal((await add()).reason, 'sold_out');
  await turn(phone, 'good');
  await turn(other.phone, 'good');
  const flagsAt = one => one.recent().flatMap(({ flag }) => flag ?? []);
  assert.deepEqual([flagsAt(door), flagsAt(other.door)], [[], ['sold_out']]);
});

test('what cannot be a walk-up is refused with its reason, and leaves nothing', async t => {
  const { door, add, event, venue, turn, phone, outbox } = await atTheDoor(t);
  await venue.edit(setup => Object.assign(setup, { staffTakePayment: false }));
  // The phone has yet to hear of it, so the server refuses.
  assert.equal((await add({ paid: true })).reason, 'not_allowed');
  await turn(phone, 'offline');
  assert.deepEqual(
    Object.keys((await add({ name: ' ', email: 'wanda' })).fields).sort(),
    ['email', 'name'],
  );
  assert.equal((await add({ levelId: event.vip.id })).reason, 'wrong_station');
  assert.deepEqual([await outbox(), door.status().loaded], ['', 6]);
});

test('undoing a walk-up cancels its ticket and frees its place', async t => {
  const { door, phone, add, turn, until } = await atTheDoor(t);
  await turn(phone, 'offline');
  const { ref } = await add();
  await until(door.undo(door.card(ref).history.at(-1)));
  const shown = () => [
    door.card(ref).verdict,
    door.status().walkUpLevels[0].left,
  ];
  assert.deepEqual(shown(), ['cancelled', 2]);
  await turn(phone, 'good');
  assert.deepEqual(shown(), ['cancelled', 2]);
});

for (const [state, name] of [
  ['open', 'Wanda Núñez'],
  ['closed', 'Wanda Núñez'],
  ['without its list', 'Walk-up'],
]) {
  test(`after a restore, a door that is ${state} makes its walk-up again`, async t => {
    const {
      door,
      phone,
      tab,
      venue,
      add,
      turn,
      until,
      pass,
      outbox,
      holderOf,
    } = await atTheDoor(t);
    const { ref } = await add();
    const { id } = door.card(ref).ticket;
    await pass(2000);
    if (state !== 'open') tab.leave();
    if (name === 'Walk-up') await until(tab.doors.eraseLists());
    await venue.restore();
    assert.equal(await holderOf(id), undefined);
    await turn(phone, 'good');
    assert.equal(await holderOf(id), name);
    assert.doesNotMatch(await outbox(), /Wanda/);
  });
}

test('a walk-up by removed staff makes no ticket until it is adopted', async t => {
  const { door, phone, venue, sam, add, turn, holderOf, outbox } =
    await atTheDoor(t);
  await turn(phone, 'offline');
  const { id } = door.card((await add()).ref).ticket;
  await venue.removeFromStaff(sam);
  await turn(phone, 'good');
  assert.deepEqual(
    [await holderOf(id), door.search('wanda').hits],
    [undefined, []],
  );
  assert.doesNotMatch(await outbox(), /Wanda/);
  await venue.adopt(sam);
  assert.equal(await holderOf(id), 'Wanda Núñez');
});

test('a tab that does not store the list still takes a delivered name out of the outbox', async t => {
  const { phone, add, doorOf, pass, outbox } = await atTheDoor(t);
  await doorOf(phone.openTab());
  phone.weather = 'deaf';
  await add();
  await pass(2000);
  // Only the first tab's poll brings the news.
  phone.tabs[1].isAlive = false;
  Object.assign(phone, { weather: 'good', writeFailure: { status: 503 } });
  await pass(20_000);
  assert.doesNotMatch(await outbox(), /Wanda/);
});

test('a code taken on trust at the main entrance can be so at another station', async t => {
  const { door, phone, turn, until, venue } = await atTheDoor(t);
  await turn(phone, 'offline');
  const ref = door.scan((await venue.sell(crypto.randomUUID())).code);
  await until(door.admitUnverified(ref));
  assert.equal(door.card(ref).canAdmitUnverified, false);
  door.setStation(venue.setup.stations[1].id);
  assert.equal(door.card(ref).canAdmitUnverified, true);
});
