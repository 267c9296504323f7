// Two taps 200 ms apart have one tap's effect, on every control of the door.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { action, secondsAgo } from '../server/testing/door.js';
import { doorTests, eventually } from './support/door.js';
import {
  itemsWithSizes,
  levelsAtDoor,
  station,
  wearing,
} from './support/doorSetUp.js';
import { doubleTap } from './support/taps.js';

const newDoor = await doorTests();

/** Gives `twice(control, ...kinds)`: a double tap that must record just those. */
function doubleTapsAt(door, phone) {
  const expected = [];
  const stored = async () =>
    (await door.storedActions()).map(({ kind }) => kind).sort();
  return async (control, ...kinds) => {
    await doubleTap(
      typeof control === 'string' ? phone.button(control) : control,
    );
    // Time for what the second tap would have done.
    await sleep(300);
    await phone.sees('All sent');
    expected.push(...kinds);
    await eventually(stored, expected.toSorted());
  };
}

test("the card's buttons, ticks and undo", async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [ben, cleo] = await door.sell('vip', ['Ben', 'Cleo']);
  const phone = await door.open();
  const twice = doubleTapsAt(door, phone);

  await phone.camera.show(ada.code);
  await twice('Check in', 'checkin');
  await phone.reads('Checked in', ada);
  await twice('Undo: Check-in', 'undo');
  await phone.reads('Valid ticket', ada);

  await phone.camera.show(ben.code);
  await twice('Give 1: Drink', 'handout');
  await twice(phone.item('T-shirt'), 'handout');
  await phone.reads('Valid ticket', ben);
  await twice('Check in', 'checkin');

  // The next QR is in view, and its big button comes under the finger.
  await phone.camera.show(cleo.code);
  await twice(phone.card.getByRole('button', { name: 'Scan next' }));
  await phone.reads('Valid ticket', cleo);
  await twice('Check in and give all', 'checkin', 'handout', 'handout');
  await phone.reads('Checked in', cleo);
  await twice('Show all 3');
  await phone.button('Undo: Check-in').waitFor();
  await twice('Scan next');
  await phone.button('Search by name').waitFor();
});

test('Check in, when another door wins, leaves the amber card up', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const phone = await door.open();
  await phone.camera.show(ada.code);
  await phone.reads('Valid ticket', ada);
  // The other door's check-in lands while this phone's request is on its way.
  await phone.page.route(
    '**/checkins',
    async route => {
      await door.record(action('checkin', ada, { at: secondsAgo(5) }));
      await route.continue();
    },
    { times: 1 },
  );

  await doubleTap(phone.button('Check in'));
  await phone.reads('Already checked in', ada);
  await sleep(500);
  await phone.reads('Already checked in', ada);
});

test('search, Recent, the modes and the tools', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', [
    'Ada Okafor',
    'Ada Ruiz',
    'Ada Sol',
    'Ada Tan',
  ]);
  const phone = await door.open(door.organizer);
  const twice = doubleTapsAt(door, phone);
  const { page } = phone;

  await twice(page.getByRole('switch', { name: 'Torch' }));
  await page.getByRole('switch', { name: 'Torch', checked: true }).waitFor();
  let pickers = 0;
  page.on('filechooser', () => {
    pickers += 1;
  });
  await twice('Picture');
  assert.equal(pickers, 1);
  await twice(page.getByRole('radio', { name: 'Items desk' }));

  await twice('Search by name');
  // Each row lies over another part of the card that it opens.
  for (const name of ['Ada Tan', 'Ada Sol', 'Ada Ruiz']) {
    await page.getByLabel('Name or e-mail').fill('ada');
    await twice(phone.row(name));
    await phone.reads('1 × T-shirt, 3 × Drink', { holderName: name });
    await phone.tap('Scan next');
    await phone.tap('Search by name');
  }
  await twice('Close');

  await phone.camera.show(ada.code);
  await twice('Give all', 'handout', 'handout');
  await phone.tap('Scan next');
  await twice('Recent');
  await twice('Undo: Ada Okafor · 3 × Drink', 'undo');
  await twice(phone.row('Ada Okafor').first());
  await phone.reads('3 × Drink', ada);

  await doubleTap(phone.button('Door overview'));
  await page.waitForURL(/overview/);
  await page.goBack();
  await phone.reads('3 × Drink', ada);
});

test('a party, sizes and payment', async t => {
  const door = await newDoor(t);
  const { event } = door;
  await door.edit({ promoItems: itemsWithSizes(event, { S: 9, M: 9, L: 9 }) });
  const party = ['Ada', 'Ben', 'Cleo'].map(name => wearing(event, name, 'M'));
  const [ada, ben] = await door.sell('vip', party, {
    perOrder: 3,
    paymentStatus: 'pending',
  });
  const phone = await door.open(door.organizer);
  const twice = doubleTapsAt(door, phone);

  await phone.camera.show(ada.code);
  await twice('Paid here', 'pay');
  await twice('T-shirt M: swap');
  await twice(phone.row('Give T-shirt L'), 'handout');
  await twice('Check in Cleo', 'checkin');
  await twice(phone.row('Ben'));
  await phone.reads('Valid ticket', ben);
  await twice('Check in all (2)', 'checkin', 'checkin');
  await twice('Give for all (3)', ...Array(5).fill('handout'));
  await phone.reads('Checked in', ben);
});

test('stations, In and Out, and a walk-up', async t => {
  const door = await newDoor(t);
  await door.edit({
    stations: [station('Terrace', 'in_out')],
    levels: levelsAtDoor(door.event),
    staffTakePayment: true,
  });
  const [ada] = await door.sell('plain', ['Ada']);
  const phone = await door.open();
  const twice = doubleTapsAt(door, phone);
  const side = name => phone.page.getByRole('radio', { name, exact: true });

  await twice(phone.row('Terrace'));
  await twice(phone.row('Terrace.*: change station'));
  await twice('Close');
  await phone.checkIn(ada);
  await phone.takeAway();
  await phone.camera.show(ada.code);
  await twice('Let in again', 'checkin', 'checkin');
  await twice(side('Out'));
  await phone.sees('Going OUT');
  await phone.takeAway();
  await phone.camera.show(ada.code);
  await twice('Check out', 'exit');
  await phone.reads('Checked out', ada);
  await twice(side('In'));
  await phone.sees('Coming IN');

  await twice('Walk-up');
  await phone.page.getByLabel('Name', { exact: true }).fill('Zoe');
  await twice('Paid: check in', 'register', 'checkin');
  await twice('Show their QR');
  await twice('Done');
  await phone.reads('Checked in', { holderName: 'Zoe' });
});

test('Admit and verify later, and the answers to an interruption', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada', 'Ben']);
  const phone = await door.open();
  await phone.goOffline();
  const [late] = await door.sell('plain', ['Late Buyer']);
  await phone.camera.show(late.code);
  await doubleTap(phone.button('Admit and verify later'));
  await phone.reads('Admitted, not verified');
  await phone.sees('1 waiting');
  await phone.goOnline();
  await phone.sees('All sent');

  // Two refusals that come after this phone has confirmed.
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  await phone.page.route('**/checkins', route =>
    released.then(() => route.continue()),
  );
  for (const ticket of [ada, ben]) {
    await phone.checkIn(ticket);
    await door.record(action('checkin', ticket, { at: secondsAgo(60) }));
  }
  release();
  const dialog = phone.page.getByRole('dialog');
  await dialog.waitFor();
  const first = await dialog.innerText();
  await doubleTap(phone.button('I stopped them: undo'));
  await dialog.getByText(first.includes('Ada') ? 'Ben' : 'Ada').waitFor();
  await doubleTap(phone.button('Too late: keep it'));
  await dialog.waitFor({ state: 'detached' });
  await phone.sees('All sent');
  const undos = (await door.storedActions()).filter(
    ({ kind }) => kind === 'undo',
  );
  assert.equal(undos.length, 1);
});

test("a companion's Check out, a one-item desk, and Back", async t => {
  const door = await newDoor(t);
  const { event } = door;
  const terrace = station('Terrace', 'in_out', { promoItemIds: [] });
  const bar = station('Bar', 'none', { promoItemIds: [event.drink.id] });
  await door.edit({ stations: [terrace, bar] });
  const [ada] = await door.sell('vip', ['Ada', 'Ben'], { perOrder: 2 });
  const [cleo] = await door.sell('vip', ['Cleo']);
  const phone = await door.open();
  const twice = doubleTapsAt(door, phone);

  await phone.pickStation('Terrace');
  await phone.camera.show(ada.code);
  await twice('Check in all (2)', 'checkin', 'checkin');
  await phone.page.getByRole('radio', { name: 'Out', exact: true }).tap();
  await phone.takeAway();
  await phone.camera.show(ada.code);
  await twice('Check out Ben', 'exit');

  await phone.takeAway();
  await phone.row('Terrace.*: change station').tap();
  await phone.pickStation('Bar');
  await phone.camera.show(cleo.code);
  await twice(
    phone.card.getByRole('button', { name: /^Give/ }).last(),
    'handout',
  );

  await doubleTap(phone.button('Back'));
  await phone.sees('Your doors');
  assert.equal(new URL(phone.page.url()).pathname, '/app/');
});

test('asking for the camera, and switching it', async t => {
  const door = await newDoor(t);
  const cameraArgs = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream=device-count=3',
  ];
  const phone = await door.phoneOf(await door.hire('Sam'), { cameraArgs });
  const { page } = phone;
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    window.refusals = 0;
    mediaDevices.getUserMedia = async () => {
      window.refusals += 1;
      throw new DOMException('Not now.', 'NotAllowedError');
    };
  });
  const refusals = () => page.evaluate(() => window.refusals);
  await page.goto(phone.link.url + door.path);
  await phone.button('Use the camera').waitFor();
  await phone.hasList();
  const before = await refusals();
  await doubleTap(phone.button('Use the camera'));
  assert.equal(await refusals(), before + 1);

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await phone.tap('Use the camera');
  await doubleTap(phone.button('Camera 1 of 3: switch'));
  await sleep(500);
  await phone.button('Camera 2 of 3: switch').waitFor();
});
