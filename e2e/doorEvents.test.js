// Three kinds of event, each from the editor through its doors to the overview.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { action, secondsAgo } from '../server/testing/door.js';
import { qrVideoArgs } from './support/camera.js';
import { AMBER, RED, doorTests, overviewOf } from './support/door.js';
import { createEvent, wallTimeIn } from './support/editor.js';

const newDoor = await doorTests();
const DAY_SECONDS = 86_400;

const publish = (t, event) =>
  newDoor.madeBy(t, (page, url) => createEvent(page, url, event));
// So that no day ends during a test.
const dayStartsAt = wallTimeIn(-3).slice(-5);

/** Holds each ticket up in turn, until its card has the headline. */
async function scanEach(phone, tickets, headline) {
  for (const ticket of tickets) {
    await phone.camera.show(ticket.code);
    await phone.reads(headline, ticket);
  }
}

async function phoneAt(door, name, station, mode = 'Express') {
  const phone = await door.open(name);
  await phone.pickStation(station);
  await phone.setMode(mode);
  return phone;
}

test('a conference on its second day: one entry and one lunch a day, and a workshop for some', async t => {
  const door = await publish(t, {
    title: 'Three Days of Type',
    starts: wallTimeIn(-26),
    days: 3,
    dayStartsAt,
    levels: [
      { name: 'Full pass', places: 50 },
      { name: 'Talks only', places: 50 },
    ],
    items: [
      {
        name: 'Lunch',
        perTicket: 3,
        perDay: 1,
        levels: ['Full pass', 'Talks only'],
      },
    ],
    main: { entry: 'daily', items: [] },
    stations: [
      {
        purpose: 'area',
        name: 'Workshop',
        entry: 'once',
        levels: ['Full pass'],
      },
      { purpose: 'desk', name: 'Lunch table', items: ['Lunch'] },
    ],
  });
  const [ada, ben, absent] = await door.sell('Full pass', [
    'Ada',
    'Ben',
    'Dan',
  ]);
  const [cleo] = await door.sell('Talks only', ['Cleo']);
  const yesterday = { at: secondsAgo(DAY_SECONDS) };
  const lunch = {
    ...yesterday,
    stationId: door.event.stations.find(({ entry }) => entry === 'none').id,
    promoItemId: door.event.promoItems[0].id,
    count: 1,
  };
  await door.record(
    ...[ada, ben, absent]
      .map(guest => action('checkin', guest, yesterday))
      .concat(action('handout', ada, lunch)),
  );

  // The entrance's camera plays a video of the queue.
  const cameraArgs = qrVideoArgs([
    ada.code,
    null,
    ben.code,
    null,
    cleo.code,
    null,
  ]);
  const entrance = await door.phoneOf(await door.hire('Sam'), { cameraArgs });
  await entrance.page.addInitScript(() => {
    const stored = JSON.parse(localStorage.getItem('persist:foyer'));
    stored.preferences = JSON.stringify({ doorMode: 'express' });
    localStorage.setItem('persist:foyer', JSON.stringify(stored));
  });
  await entrance.page.goto(entrance.link.url + door.path);
  await entrance.pickStation('Main entrance');
  assert.equal(
    await entrance.tapsDuring(() => entrance.sees('3 entered today')),
    0,
  );
  await entrance.reads('Already checked in');
  await entrance.sees('All sent');
  await entrance.page.close();

  const phone = await phoneAt(door, 'Lena', 'Workshop');
  await scanEach(phone, [ada], 'Checked in');
  await scanEach(phone, [cleo], 'Not valid here');
  assert.equal(await phone.colour(), RED);
  await phone.sees('Send them to: Main entrance');
  await phone.takeAway();

  await phone.row('Workshop.*: change station').tap();
  await phone.pickStation('Lunch table');
  await phone.goOffline();
  const taps = await phone.tapsDuring(async () => {
    await scanEach(phone, [ada, ben, cleo], 'Give 1 × Lunch');
    await phone.takeAway();
    await scanEach(phone, [ada], 'Nothing more today');
  });
  assert.deepEqual([taps, await phone.colour()], [0, AMBER]);
  await phone.goOnline();
  await phone.sees('All sent');

  await overviewOf(door, [
    '3 entered today',
    '1 entered',
    '4 given',
    '3 of 4 came',
  ]);
  assert.equal((await door.summary()).flagged, 0);
});

test("a 10K: Friday's pickup serves a party in two taps and records a swap, and keeps Saturday's medal", async t => {
  const door = await publish(t, {
    title: 'River 10K',
    days: 2,
    levels: [{ name: 'Runner', places: 100 }],
    items: [
      { name: 'Shirt', sizes: ['S', 'M', 'L'], stock: 5, levels: ['Runner'] },
      { name: 'Medal', levels: ['Runner'] },
    ],
    main: { name: 'Pickup', items: ['Shirt'] },
    stations: [{ purpose: 'desk', name: 'Finish', items: ['Medal'] }],
  });
  const { questionId } = door.event.promoItems[0];
  const runner = ([name, size]) => ({ name, answers: { [questionId]: size } });
  const sizes = { Ada: 'S', Ben: 'M', Cleo: 'M', Dan: 'L', Eve: 'S' };
  const runners = await door.sell('Runner', Object.entries(sizes).map(runner), {
    perOrder: 4,
  });
  const [ada, , , , eve] = runners;
  const pickup = await phoneAt(door, 'Sam', 'Pickup', 'Confirm');
  const finish = await phoneAt(door, 'Lena', 'Finish');

  await pickup.goOffline();
  const partyTaps = await pickup.tapsDuring(async () => {
    await scanEach(pickup, [ada], 'Valid ticket');
    await pickup.row('Dan').getByText('1 × Shirt L').waitFor();
    assert.doesNotMatch(await pickup.card.innerText(), /Medal/);
    await pickup.tap('Check in all (4)');
    await pickup.tap('Give for all (4)');
    await pickup.item('Shirt, 1 of 1 given').waitFor();
    await pickup.row('Dan').getByText('1 × Shirt L').waitFor();
    await scanEach(pickup, [eve], 'Valid ticket');
  });
  assert.equal(partyTaps, 2);
  const swapTaps = await pickup.tapsDuring(async () => {
    await pickup.tap('Shirt S: swap');
    await pickup.tap('Give Shirt M, 3 left');
  });
  assert.equal(swapTaps, 2);
  await pickup.tap('Check in');
  await pickup.reads('Checked in', eve);
  await pickup.goOnline();
  await pickup.sees('All sent');

  const finishers = runners.slice(0, 3);
  assert.equal(
    await finish.tapsDuring(() =>
      scanEach(finish, finishers, 'Give 1 × Medal'),
    ),
    0,
  );
  await finish.sees('All sent');

  await overviewOf(door, [
    '5 entered',
    '3 given · 0 owed · 2 left',
    '1 given · 0 owed · 4 left',
    '3 given · 2 owed',
  ]);
  assert.equal((await door.summary()).flagged, 0);
});

test('a club night: in and out with no taps, a return before the exit has synced, and a drink a scan', async t => {
  const door = await publish(t, {
    title: 'Basement Night',
    dayStartsAt,
    levels: [{ name: 'Entry', places: 100 }],
    items: [{ name: 'Drink', perTicket: 2, levels: ['Entry'] }],
    main: { name: 'Front door', entry: 'in_out', items: [], capacity: 80 },
    stations: [{ purpose: 'desk', name: 'Bar', items: ['Drink'] }],
  });
  const guests = await door.sell('Entry', ['Ada', 'Ben', 'Cleo']);
  const [ada, ben, cleo] = guests;
  const front = await phoneAt(door, 'Sam', 'Front door');
  const side = await phoneAt(door, 'Lena', 'Front door');

  assert.equal(
    await front.tapsDuring(() => scanEach(front, guests, 'Checked in')),
    0,
  );
  await side.sees('3 of 80 inside now');
  await side.setMode('Out');
  await side.sees('Going OUT');
  await side.goOffline();
  assert.equal(
    await side.tapsDuring(() => scanEach(side, [ada, ben], 'Checked out')),
    0,
  );
  await side.sees('1 of 80 inside now');

  await scanEach(front, [ada], 'Already checked in');
  await front.tap('Let in again');
  await front.reads('Checked in', ada);
  await side.takeAway();
  await side.goOnline();
  await side.sees('All sent');
  await front.sees('2 of 80 inside now');

  await side.row('Front door.*: change station').tap();
  await side.pickStation('Bar');
  const taps = await side.tapsDuring(async () => {
    await scanEach(side, [ada, cleo], 'Give 1 × Drink');
    await side.takeAway();
    await scanEach(side, [ada], 'Give 1 × Drink');
    await side.takeAway();
    await scanEach(side, [ada], 'Nothing left to give');
  });
  assert.equal(taps, 0);
  await side.sees('All sent');

  await overviewOf(door, ['2 inside now', '3 given · 3 owed']);
  assert.equal((await door.summary()).flagged, 0);
});
