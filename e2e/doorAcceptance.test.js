import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInTimeZone } from 'date-fns-tz';
import { qrVideoArgs } from './support/camera.js';
import { AMBER, GREEN, RED, doorTests } from './support/door.js';

const newDoor = await doorTests();

test('acceptance check 5: a valid QR is green, is checked in, and is amber with its time when scanned again', async t => {
  const door = await newDoor(t, { timezone: 'Asia/Tokyo' });
  const [ada] = await door.sell('plain', ['Ada Okafor']);
  // A real video file: the ticket, three seconds of nothing, and round again.
  const cameraArgs = qrVideoArgs([ada.code, null, null, null]);
  const phone = await door.open('Sam', { cameraArgs });

  await phone.reads('Valid ticket', ada);
  assert.equal(await phone.colour(), GREEN);
  await phone.tap('Check in');
  await phone.reads('Already checked in', ada);

  assert.equal(await phone.colour(), AMBER);
  assert.equal(await door.statusOf(ada), 'checked_in');
  const { checkedInAt } = await door.rowOf(ada);
  const time = formatInTimeZone(checkedInAt, 'Asia/Tokyo', 'p');
  assert.match(
    await phone.card.getByRole('alert').innerText(),
    new RegExp(`${time} · .+\nSam, on this phone`),
  );
});

test('acceptance check 6: a ticket of another event is red, "Not for this event"', async t => {
  const [door, elsewhere] = [await newDoor(t), await newDoor(t)];
  const [stranger] = await elsewhere.sell('vip', ['Ben Stranger']);
  const phone = await door.open();

  await phone.camera.show(stranger.code);
  await phone.reads('Not for this event');

  assert.equal(await phone.colour(), RED);
  assert.doesNotMatch(await phone.card.innerText(), /Ben|VIP|Check in|Admit/);
  await phone.hears('other_event');
});

test('acceptance check 9: an item with a limit of one is refused the second time', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', ['Ada Okafor']);
  const phone = await door.open();
  await phone.camera.show(ada.code);

  await phone.item('T-shirt, 0 of 1 given').tap();
  await phone.item('T-shirt, 1 of 1 given').tap();

  await phone.reads('Refused');
  await phone.sees('T-shirt: The limit for this ticket was already reached.');
  await phone.hears('refused');
  await door.counts({ shirts: 1, flagged: 0 });
});

test('acceptance check 10: three check-ins made offline reach the server on reconnecting', async t => {
  const door = await newDoor(t);
  const tickets = await door.sell('plain', ['Ada', 'Ben', 'Cleo']);
  const phone = await door.open();
  await phone.goOffline();

  for (const ticket of tickets) await phone.checkIn(ticket);
  await phone.sees('3 waiting');
  await phone.sees('3 of 3 in');
  await door.counts({ checkedIn: 0 });

  await phone.goOnline();
  await door.counts({ checkedIn: 3, flagged: 0 });
  await phone.sees('All sent');
});
