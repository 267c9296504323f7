import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from '../../../e2e/simulation/scene.js';
import { TURNS_OF_DAY } from '../../../e2e/simulation/setups.js';
import { seedTickets } from '../../../server/testing/seed.js';

const namesOf = mates => mates.map(({ ticket }) => ticket.holderName);

async function atFestival(t, stationName) {
  const scene = await openScene(t, { isFestival: true });
  const { id } = scene.venue.setup.stations.find(
    ({ name }) => name === stationName,
  );
  async function join(user) {
    const opened = await scene.openDoor({ user });
    opened.door.setStation(id);
    return opened;
  }
  const [a, b] = [await join(scene.sam), await join(scene.tia)];
  await scene.pass(1000);
  return {
    ...scene,
    ...a,
    other: b,
    refs: scene.tickets.map(it => it.codeHash),
  };
}

test('a card has the door’s answers and the rest of the order', async t => {
  const { openDoor, ticket } = await openScene(t);
  const { door } = await openDoor();
  const card = door.card(door.scan(` ${ticket.code.toLowerCase()}\r\n`));
  assert.deepEqual(card.doorAnswers, [{ label: 'Shirt size', value: 'M' }]);
  assert.deepEqual([card.level.name, card.unpaid], ['VIP', false]);
  assert.deepEqual(namesOf(card.orderMates), ['Søren Kay']);
});

test('a card is the same object until it differs, and reading one writes nothing', async t => {
  const { openDoor, tickets, until, pass } = await openScene(t);
  const { door, tab } = await openDoor();
  const { codeHash } = tickets[0];
  const first = door.card(codeHash);
  await until(door.checkIn(tickets[4].codeHash));
  await pass(20_000);
  assert.equal(door.card(codeHash), first);
  await until(door.checkIn(codeHash));
  assert.deepEqual(
    [first.verdict, door.card(codeHash).verdict],
    ['valid', 'checked_in'],
  );

  await pass(2000);
  tab.onWrite = () => assert.fail('A read wrote.');
  const status = door.status();
  tickets.forEach(ticket => door.card(ticket.codeHash));
  await pass(100);
  assert.equal(door.status(), status);
});

test('a transferred ticket has left its order, on both cards', async t => {
  const { openDoor, venue, tickets, pass } = await openScene(t);
  const { door } = await openDoor();
  const moved = await venue.transfer(tickets[0]);
  await pass(1000);
  for (const { code } of [moved, tickets[0], tickets[1]]) {
    assert.deepEqual(door.card(door.scan(code)).orderMates, []);
  }
});

test('an old code that entered offline is not put down to the new holder, whose card warns of it', async t => {
  const { openDoor, venue, ticket, turn, until, tia } = await openScene(t);
  const { door, phone } = await openDoor();
  await turn(phone, 'offline');
  await until(door.checkIn(ticket.codeHash));
  const moved = await venue.transfer(ticket);
  await turn(phone, 'good');
  const [{ holderName, isFormerHolder, flag, action }] = door.recent();
  assert.deepEqual(
    [holderName, isFormerHolder, flag],
    [null, true, 'replaced'],
  );

  const other = (await openDoor({ user: tia })).door;
  const { verdict, formerCodeUse } = other.card(other.scan(moved.code));
  assert.deepEqual(
    [verdict, formerCodeUse],
    ['valid', { at: action.at, byName: 'Sam', here: false }],
  );
});

test('another seller’s barcode is the same ticket as its code, offline too', async t => {
  const { openDoor, venue, event, turn, until, pass, stored } =
    await openScene(t);
  const { door, phone } = await openDoor();
  assert.equal(door.card(door.scan('1001')).notATicket, true);
  const [ticket] = await seedTickets(venue.services(), event.plain, [
    { name: 'Eve', barcodeHash: door.refOf('1001') },
  ]);
  await pass(1000);
  await turn(phone, 'offline');
  assert.equal(
    (await until(door.checkIn(door.scan(' 1001\n')))).confirmed,
    true,
  );
  assert.equal(door.card(door.scan(ticket.code)).verdict, 'checked_in');
  // It may have been imported since the last sync.
  assert.equal(door.card(door.scan('1002')).canAdmitUnverified, true);
  await turn(phone, 'good');
  assert.deepEqual(
    (await stored()).map(it => [it.ticketId, it.flag]),
    [[ticket.id, null]],
  );
});

test('a station is picked once, and asked for again if it is removed', async t => {
  const { door, phone, venue, doorOf, pass, openDoor, uma } = await atFestival(
    t,
    'Garden',
  );
  assert.equal(
    (await openDoor({ user: uma })).door.status().mustPickStation,
    true,
  );
  door.setDirection('out');
  await pass(100);
  const again = await doorOf(phone.restart());
  const place = () => {
    const { station, direction, mustPickStation } = again.status();
    return [station.name, direction, mustPickStation];
  };
  assert.deepEqual(place(), ['Garden', 'out', false]);
  await venue.edit(setup => setup.stations.splice(2, 1));
  await pass(1000);
  assert.deepEqual(place(), ['Main', 'in', true]);
});

test('a red card names where to go, and a new day turns amber to green with no network', async t => {
  const { door, phone, refs, turn, until, time } = await atFestival(t, 'Hall');
  await turn(phone, 'offline');
  const { verdict, rightStations } = door.card(refs[4]);
  assert.deepEqual(
    [verdict, rightStations.map(({ name }) => name)],
    ['wrong_station', ['Main', 'Garden']],
  );
  await until(door.checkIn(refs[0]));
  const shown = () => [door.card(refs[0]).verdict, door.status().count.value];
  time.leapTo(TURNS_OF_DAY[0] - 2000);
  assert.deepEqual(shown(), ['checked_in', 1]);
  let heard;
  door.subscribe(() => {
    heard = shown();
  });
  await time.pass(8000);
  assert.deepEqual(heard, ['valid', 0]);
});

test('letting in again is flagged only until the exit arrives from the other phone', async t => {
  const {
    door,
    other,
    refs: [ref],
    turn,
    until,
    pass,
  } = await atFestival(t, 'Garden');
  await until(door.checkIn(ref));
  await turn(other.phone, 'offline');
  await until(other.door.exit(ref));
  await pass(2000);
  assert.equal(door.card(ref).canLetInAgain, true);
  assert.equal((await until(door.checkIn(ref))).reason, 'duplicate');
  assert.equal((await until(door.letInAgain(ref))).confirmed, true);
  await pass(1000);
  assert.equal(door.status().flagged, 1);
  await turn(other.phone, 'good');
  assert.deepEqual([door.status().flagged, door.status().count.value], [0, 1]);
});

test('a party gets its sizes at one tap, and a swap warns when the rest is owed', async t => {
  const { door, phone, refs, event, venue, turn, until, stored } =
    await atFestival(t, 'Table');
  const [small, medium] = venue.setup.promoItems[0].variants;
  await venue.withServices(services =>
    seedTickets(
      services,
      event.vip,
      ['Sol', 'Sid'].map(name => ({ name, answers: { [event.size.id]: 'S' } })),
    ),
  );
  await turn(phone, 'good');
  await turn(phone, 'offline');
  const [shirt] = door.card(refs[0]).items;
  assert.deepEqual(
    [shirt.variant.name, shirt.variants.map(it => it.isOwedToOthers)],
    ['M', [true, false, false]],
  );
  assert.deepEqual(await until(door.giveForAll(refs.slice(0, 2))), {
    confirmed: true,
    refusals: [],
  });
  await until(door.handOut(refs[2], shirt.id, 1, small.id));
  // Stock refuses nothing.
  assert.equal((await until(door.handOut(refs[3], shirt.id))).confirmed, true);
  const { stock } = door.status();
  assert.deepEqual(
    [stock[small.id], stock[medium.id]],
    [
      { given: 1, left: 1, owed: 2 },
      { given: 3, left: -1, owed: 0 },
    ],
  );
  await turn(phone, 'good');
  assert.deepEqual(door.status().stock, stock);
  assert.deepEqual(
    (await stored()).filter(({ flag }) => flag),
    [],
  );
});

test('a guest with no size gets the rest, and staff are asked for the size', async t => {
  const { door, event, venue, until, pass } = await atFestival(t, 'Table');
  const [{ codeHash }] = await seedTickets(venue.services(), event.vip, [
    { name: 'Nan' },
  ]);
  await pass(1000);
  assert.deepEqual(await until(door.giveAll(codeHash)), {
    confirmed: false,
    reason: 'variant_needed',
    partly: true,
  });
  assert.deepEqual(
    door.card(codeHash).items.map(({ given }) => given),
    [0, 2],
  );
});

test('"check in all" names who was refused, and lets the others in', async t => {
  const { door, other, refs, until } = await atFestival(t, 'Main');
  await until(other.door.checkIn(refs[1]));
  assert.deepEqual(await until(door.checkInAll(refs.slice(0, 2))), {
    ...{ confirmed: false, reason: 'duplicate', partly: true },
    refusals: [{ ref: refs[1], reason: 'duplicate' }],
  });
  assert.equal(door.card(refs[0]).checkin.here, true);
});

test('one payment settles the order offline, and its undo opens it again', async t => {
  const { door, phone, refs, turn, until } = await atFestival(t, 'Main');
  await turn(phone, 'offline');
  assert.deepEqual(door.card(refs[2]).due, { count: 2, price: '€20' });
  await until(door.pay(refs[2]));
  assert.equal(door.card(refs[3]).unpaid, false);
  assert.equal((await until(door.pay(refs[3]))).reason, 'duplicate');
  await until(door.undo(door.recent()[0]));
  assert.equal(door.card(refs[3]).canPay, true);
});

test('an order is not paid twice while the other door’s payment is on its way', async t => {
  const { other, refs, openDoor, uma, tickets, until, pass } = await atFestival(
    t,
    'Main',
  );
  const { door, phone } = await openDoor({ user: uma, hasSocket: false });
  phone.intercept = () =>
    phone.requests.at(-1).url.includes('/codes/')
      ? null
      : { status: 503, body: {} };
  await until(other.door.pay(refs[2]));
  door.scan(tickets[3].code);
  await pass(500);
  assert.deepEqual(door.card(refs[3]).orderMates[0].ticket.actions, []);
  assert.equal((await until(door.pay(refs[3]))).reason, 'duplicate');
});

test('a guest who was admitted unverified can leave and return offline', async t => {
  const { door, phone, venue, turn, until } = await atFestival(t, 'Garden');
  await turn(phone, 'offline');
  const ref = door.scan((await venue.sell(crypto.randomUUID())).code);
  await until(door.admitUnverified(ref));
  door.setDirection('out');
  assert.equal((await until(door.exit(ref))).confirmed, true);
  assert.equal(door.card(ref).canExitUnverified, false);
  door.setDirection('in');
  assert.equal(door.card(ref).canAdmitUnverified, true);
  await turn(phone, 'good');
  assert.equal(door.card(ref).hasEntered, true);
  assert.deepEqual([door.status().flagged, door.status().count.value], [0, 0]);
});

test('an old code lets its holder out, but not once the ticket is transferred', async t => {
  const { door, refs, tickets, venue, olga, until, pass } = await atFestival(
    t,
    'Garden',
  );
  await until(door.checkIn(refs[0]));
  await venue.request(olga, 'POST', `/tickets/${tickets[0].id}/new-code`, {});
  await venue.transfer(tickets[1]);
  await pass(4000);
  assert.equal(door.card(refs[0]).verdict, 'replaced');
  door.setDirection('out');
  assert.equal(door.card(refs[0]).verdict, 'valid');
  assert.equal((await until(door.exit(refs[0]))).confirmed, true);
  assert.deepEqual([door.status().flagged, door.status().count.value], [0, 0]);
  assert.equal((await until(door.exit(refs[1]))).reason, 'replaced');
});

test('what an order owes leaves out its cancelled tickets', async t => {
  const { door, refs, tickets, venue, pass } = await atFestival(t, 'Main');
  await venue.cancel(tickets[3]);
  await pass(4000);
  assert.deepEqual(door.card(refs[2]).due, { count: 1, price: '€20' });
});
