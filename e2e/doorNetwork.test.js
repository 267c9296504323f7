// Several doors on a network that comes and goes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { AMBER, GREY, doorTests } from './support/door.js';

const newDoor = await doorTests();
const ONE_CLEAN_ENTRY = [{ kind: 'checkin', flag: null }];
const isAction = request => request.url === '/checkins';

test('the server stores a check-in and the reply is lost: one check-in, no flag', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  phone.link.stopPushes();
  phone.link.meddle(request =>
    isAction(request) ? 'lose reply' : 'lose request',
  );

  await phone.checkIn(ada);
  await other.sees('1 of 1 in');
  await phone.sees('1 waiting');
  phone.link.meddle(() => {});

  await phone.sees('All sent');
  assert.deepEqual(await door.storedActions(), ONE_CLEAN_ENTRY);
  await phone.reads('Checked in', ada);
});

test('the download breaks off halfway and the network stays down: grey for the missing half', async t => {
  const door = await newDoor(t);
  const names = Array.from({ length: 4000 }, (_, n) => `Guest ${n}`);
  const tickets = await door.sell('plain', names);
  const phone = await door.phoneOf(await door.hire('Sam'));
  const isLaterPage = ({ url }) => /\/codes\?.*cursor=[^&]/.test(url);
  phone.link.meddle(request => isLaterPage(request) && 'lose request');
  await phone.page.goto(phone.link.url + door.path);
  await phone.sees('List: 2000 of 4000');
  await phone.goOffline();

  await phone.camera.show(tickets.at(-1).code);
  await phone.reads("Can't check yet");
  assert.equal(await phone.colour(), GREY);
  await phone.checkIn(tickets[0]);

  const other = await door.open('Tess');
  await other.checkIn(tickets.at(-1));
  phone.link.meddle(() => {});
  await phone.goOnline();
  await phone.sees('2 of 4000 in');
  await phone.hasList();
});

test('the server takes 10 s to answer: card and checklist come at once, and the queue moves', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', ['Ada']);
  const [ben] = await door.sell('plain', ['Ben']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  // No answer comes before both are inside, however slow this machine is.
  let letThrough;
  const queueHasMoved = new Promise(resolve => {
    letThrough = resolve;
  });
  phone.link.meddle(() => Promise.all([queueHasMoved, sleep(10_000)]));

  await phone.camera.show(ada.code);
  await phone.item('Drink, 0 of 3 given').waitFor();
  await phone.tap('Check in and give all');
  await phone.reads('Checked in', ada);
  await phone.tap('Scan next');
  await phone.checkIn(ben);
  await door.counts({ checkedIn: 0 });

  phone.link.meddle(() => {});
  letThrough();
  await other.sees('2 of 2 in');
  await door.counts({ checkedIn: 2, shirts: 1, drinks: 3, flagged: 0 });
});

test('the wrong person is checked in and undone offline; the right one enters at another door', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  await phone.goOffline();
  await phone.checkIn(ada);
  await phone.tap('Undo: Check-in');
  await phone.reads('Valid ticket', ada);

  await other.checkIn(ada);
  await phone.goOnline();

  await phone.sees('All sent');
  await phone.reads('Already checked in', ada);
  assert.match(await phone.card.innerText(), /Tess, on another phone/);
  await door.counts({ checkedIn: 1, flagged: 0 });
});

test('two offline phones admit one ticket and give its one shirt: both show the flags, and so does the organizer', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', ['Ada']);
  const phones = await Promise.all([door.open(), door.open('Tess')]);
  for (const phone of phones) {
    await phone.goOffline();
    await phone.checkIn(ada);
    await phone.item('T-shirt, 0 of 1 given').tap();
    await phone.item('T-shirt, 1 of 1 given').waitFor();
    await phone.tap('Scan next');
  }

  await Promise.all(phones.map(phone => phone.goOnline()));

  for (const phone of phones) {
    await phone.tap('Recent, 2 flagged');
    await phone.sees('Entered twice');
    await phone.sees('Over the limit');
    await phone.tap('Close');
    await phone.button('Recent').waitFor();
  }
  await door.counts({ checkedIn: 1, shirts: 2, flagged: 2 });
  const { page, tap } = await door.open(door.organizer);
  await tap('Door overview');
  await page.getByRole('radio', { name: 'Flags' }).tap();
  await page.getByText('Entered twice').waitFor();
  await page.getByText('Over the limit').waitFor();
});

test('a ticket still in the outbox is scanned again just as the network returns: amber', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  await phone.goOffline();
  await phone.checkIn(ada);
  await phone.takeAway();

  // The server's lookup says "valid" while the check-in is still on its way.
  phone.link.meddle(request => isAction(request) && new Promise(() => {}));
  await phone.goOnline();
  await phone.sees('Online');
  const lookup = phone.page.waitForResponse(/\/codes\/\w+/);
  await phone.camera.show(ada.code);
  assert.equal((await (await lookup).json()).verdict, 'valid');

  await phone.reads('Already checked in', ada);
  assert.equal(await phone.colour(), AMBER);
  phone.link.meddle(() => {});
  phone.link.cut();
  phone.link.mend();
  await other.sees('1 of 1 in');
  assert.deepEqual(await door.storedActions(), ONE_CLEAN_ENTRY);
  assert.deepEqual(await phone.sounds(), ['valid', 'confirmed', 'checked_in']);
});

test('a refusal that comes after the phone confirmed interrupts staff, who can undo', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [phone, other] = await Promise.all([door.open(), door.open('Tess')]);
  let letThrough;
  const otherIsDone = new Promise(resolve => {
    letThrough = resolve;
  });
  phone.link.stopPushes();
  phone.link.meddle(() => otherIsDone);

  await other.checkIn(ada);
  await phone.checkIn(ada);
  letThrough();

  await phone.sees('Stop: the server said no');
  await phone.sees('This ticket was already checked in.');
  await phone.hears('refused');
  await phone.tap('I stopped them: undo');
  await phone.reads('Already checked in', ada);
  await phone.sees('All sent');
  await door.counts({ checkedIn: 1, flagged: 0 });
});
