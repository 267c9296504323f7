// What happens in front of the camera.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { newTicketCode } from '../rules/ticketCode.js';
import { AMBER, GREEN, RED, doorTests } from './support/door.js';

const newDoor = await doorTests();

test('a queue of valid, unknown, valid: all three are settled', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada', 'Ben']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  await phone.goOffline();

  await phone.checkIn(ada);
  const unknown = newTicketCode();
  await phone.camera.show(unknown);
  await phone.reads("Not on this event's list");
  await phone.tap('Admit and verify later');
  await phone.reads('Admitted, not verified');
  await phone.checkIn(ben);
  await phone.takeAway();
  await phone.camera.show(unknown);
  await phone.reads('Already admitted');
  assert.equal(await phone.button('Admit and verify later').count(), 0);
  await phone.tap('Scan next');
  await phone.sees('3 waiting');

  await phone.goOnline();
  await phone.sees('All sent');
  await other.sees('2 of 2 in');
  assert.deepEqual(
    (await door.storedActions()).map(action => action.flag),
    [null, 'unknown', null],
  );
  await phone.tap('Recent, 1 flagged');
  await phone.sees('Not a valid ticket');
});

test("a poster's QR between two tickets: the second ticket still scans", async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada', 'Ben']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);

  await phone.checkIn(ada);
  await phone.camera.show('https://example.com/tour-dates');
  await phone.reads('Not a valid ticket');
  assert.equal(await phone.colour(), RED);
  await phone.checkIn(ben);

  await other.sees('2 of 2 in');
});

test('the same ticket a second after it was taken away is amber, with its sound', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  await phone.checkIn(ada);

  await phone.takeAway();
  await phone.camera.show(ada.code);

  await phone.reads('Already checked in', ada);
  assert.equal(await phone.colour(), AMBER);
  await phone.hears('checked_in');
  assert.deepEqual(await phone.sounds(), ['valid', 'confirmed', 'checked_in']);
  await other.camera.show(ada.code);
  await other.reads('Already checked in', ada);
  assert.match(await other.card.innerText(), /Sam, on another phone/);
});

test('a keyboard-type scanner sends an empty line, lower case with CR LF, then a code ending in Tab', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada', 'Ben']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);

  await phone.type('');
  await phone.type(ada.code.toLowerCase());
  await phone.page.keyboard.press('Control+j');
  await phone.reads('Valid ticket', ada);
  await phone.tap('Check in');
  await phone.reads('Checked in', ada);
  await phone.type(` ${ben.code}`, 'Tab');
  await phone.reads('Valid ticket', ben);

  assert.equal((await phone.sounds()).includes('unknown'), false);
  await other.sees('1 of 2 in');
  assert.equal(await door.statusOf(ben), 'valid');
});

test('a green card with a shirt owed stays up while the next ticket drifts into view', async t => {
  const door = await newDoor(t);
  const answers = { [door.event.size.id]: 'M', [door.event.diet.id]: 'Vegan' };
  const [ada] = await door.sell('vip', [{ name: 'Ada', answers }]);
  const [ben] = await door.sell('plain', ['Ben']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  await phone.checkIn(ada);

  // The second phone shows that a camera has had time to read the code.
  await Promise.all([phone.camera.show(ben.code), other.camera.show(ben.code)]);
  await other.reads('Valid ticket', ben);
  await sleep(500);

  await phone.reads('Checked in', ada);
  assert.equal(await phone.colour(), GREEN);
  assert.match(await phone.card.innerText(), /Shirt size\s+M\b/);
  assert.doesNotMatch(await phone.card.innerText(), /Vegan/);
  await phone.tap('Scan next');
  await phone.reads('Valid ticket', ben);
});

test('codes typed while a card stays wait their turn, and none passes unseen', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', ['Ada']);
  const [ben] = await door.sell('plain', ['Ben']);
  const phone = await door.open();

  for (const text of [ada.code, newTicketCode(), ben.code]) {
    await phone.type(text);
  }
  await phone.reads('Valid ticket', ada);
  await phone.tap('Next (2 scanned)');
  await phone.reads('Not a valid ticket');
  await phone.tap('Next (1 scanned)');
  await phone.reads('Valid ticket', ben);
});
