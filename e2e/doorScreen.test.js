// The modes, and the other ways to a ticket's card.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { qrPicture } from './support/camera.js';
import { AMBER, RED, doorTests, eventually } from './support/door.js';

const newDoor = await doorTests();

test('Express checks in by the scan, stops for unpaid tickets and items, and is remembered', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [ben] = await door.sell('plain', ['Ben'], { paymentStatus: 'pending' });
  const [cleo] = await door.sell('vip', ['Cleo']);
  const phone = await door.open();
  await phone.setMode('Express');
  await phone.page.waitForFunction(() =>
    localStorage.getItem('persist:foyer').includes('express'),
  );
  await phone.page.reload();

  await phone.camera.show(ada.code);
  await phone.reads('Checked in', ada);
  await phone.tap('Undo: Check-in');
  await phone.reads('Valid ticket', ada);
  await phone.tap('Scan next');
  await phone.camera.show(ben.code);
  await phone.reads('Valid ticket', ben);
  await phone.sees('Not paid yet');
  await phone.sees('€20');
  assert.equal(await phone.button('Paid here').count(), 0);
  await phone.tap('Check in');
  await phone.reads('Checked in', ben);
  await phone.camera.show(cleo.code);
  await phone.reads('Valid ticket', cleo);

  assert.deepEqual(await Promise.all([ada, ben, cleo].map(door.statusOf)), [
    'valid',
    'checked_in',
    'valid',
  ]);
});

test('the Items desk leads with what is owed, allows partial pickup and checks nobody in', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('vip', ['Ada']);
  const phone = await door.open();
  await phone.setMode('Items desk');

  await phone.camera.show(ada.code);
  await phone.reads('1 × T-shirt, 3 × Drink');
  await phone.sees('Has not checked in');
  await phone.tap('Give 1: Drink');
  await phone.reads('1 × T-shirt, 2 × Drink');
  await phone.sees('1 of 3 given');
  assert.equal(await phone.button('Check in').count(), 0);
  await phone.tap('Give all');
  await phone.reads('Handed out');
  await phone.takeAway();
  await phone.camera.show(ada.code);

  await phone.reads('Nothing left to give');
  assert.equal(await phone.colour(), AMBER);
  await door.counts({ checkedIn: 0, shirts: 1, drinks: 3 });
});

test('a family enters on one scan, and the organizer marks its order paid', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada', 'Ben', 'Cleo'], {
    perOrder: 3,
    paymentStatus: 'pending',
  });
  const phone = await door.open(door.organizer);
  await phone.checkIn(ada);

  await phone.sees('3 × €20');
  await phone.tap('Check in Ben');
  await phone.tap('Check in Cleo');
  await phone.tap('Paid here');

  await phone.card.getByText('Not paid yet').waitFor({ state: 'detached' });
  await door.counts({ checkedIn: 3, flagged: 0 });
  const order = await door.server.db
    .selectFrom('registrations')
    .select('paymentStatus')
    .where('id', '=', ada.registrationId)
    .executeTakeFirst();
  assert.equal(order.paymentStatus, 'paid');
});

test('search works offline without accents, and Recent undoes', async t => {
  const door = await newDoor(t);
  const [soren] = await door.sell('plain', ['Søren Müller', "Pat O'Brien"]);
  const phone = await door.open();
  await phone.goOffline();

  await phone.search('muller SOREN');
  await phone.page.getByRole('button', { name: /^Søren Müller/ }).tap();
  await phone.tap('Check in');
  await phone.reads('Checked in', soren);
  await phone.tap('Scan next');
  await phone.search('zz');
  await phone.sees('Nobody found');
  await phone.tap('Close');

  await phone.sees('1 of 2 in');
  await phone.tap('Recent');
  await phone.tap('Undo: Søren Müller · Check-in');
  await phone.sees('Undone');
  await phone.sees('0 of 2 in');
});

test('with the camera denied, staff are told how to allow it, and work by search and picture', async t => {
  const door = await newDoor(t);
  const [ada, ben] = await door.sell('plain', ['Ada Okafor', 'Ben']);
  const cameraArgs = [
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
  ];
  const phone = await door.open('Sam', { cameraArgs });
  await phone.sees('The camera is blocked');

  await phone.search('ok');
  await phone.page.getByRole('button', { name: /^Ada Okafor/ }).tap();
  await phone.reads('Valid ticket', ada);
  await phone.tap('Scan next');

  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Picture');
  const buffer = await qrPicture(ben.code);
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer });
  await phone.reads('Valid ticket', ben);
});

test('cancelled and transferred tickets are red, each in its own words, offline too', async t => {
  const door = await newDoor(t);
  const [buyer, friend] = [
    await door.server.newUser(),
    await door.server.newUser({ displayName: 'Fran' }),
  ];
  const { id: userId, email } = buyer.user;
  const [cancelled, passedOn] = await door.sell(
    'vip',
    ['Ada', 'Ben'].map(name => ({ name, userId, email })),
    { buyerId: userId },
  );
  await buyer.post(`/tickets/${cancelled.id}/cancel`);
  const offer = await buyer.post(`/tickets/${passedOn.id}/transfer`, {
    toEmail: friend.user.email,
  });
  await friend.post(`/transfers/${offer.body.id}/accept`);
  const phone = await door.open();
  await phone.goOffline();

  for (const [ticket, headline, sound] of [
    [cancelled, 'Cancelled', 'cancelled'],
    [passedOn, 'Transferred', 'replaced'],
  ]) {
    await phone.camera.show(ticket.code);
    await phone.reads(headline);
    await phone.hears(sound);
    assert.equal(await phone.colour(), RED);
    assert.doesNotMatch(await phone.card.innerText(), /Check in|T-shirt|Fran/);
  }
});

test("an invitation's link leads to the door with its list, until the person is removed", async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const sam = await door.server.newUser({ displayName: 'Sam' });
  const { body: role } = await door.organizer.post(
    `/events/${door.event.id}/staff`,
    { email: sam.user.email },
  );
  const follow = async user => {
    const phone = await door.phoneOf(user);
    await phone.page.goto(
      `${phone.link.url}${door.path}?invitation=${role.id}`,
    );
    return phone;
  };

  const stranger = await follow(await door.server.newUser());
  await stranger.sees('The invitation was not accepted');

  const phone = await follow(sam);
  await phone.hasList();
  await phone.checkIn(ada);
  assert.equal(new URL(phone.page.url()).search, '');

  await door.organizer.delete(`/staff/${role.id}`);
  await phone.sees('You are not on the staff of this event');
});

test('a finger that came down on one ticket’s button does not act on the next ticket', async t => {
  const door = await newDoor(t);
  const [ada] = await door.sell('plain', ['Ada']);
  const [ben] = await door.sell('plain', ['Ben']);
  const [cleo] = await door.sell('plain', ['Cleo']);
  const phone = await door.open();
  await phone.camera.show(ada.code);
  await phone.reads('Valid ticket', ada);
  await phone.button('Check in').hover();
  await phone.page.mouse.down();
  await phone.camera.show(ben.code);
  await phone.reads('Valid ticket', ben);
  await sleep(600);
  await phone.page.mouse.up();

  await phone.checkIn(cleo);
  assert.deepEqual(await Promise.all([ada, ben, cleo].map(door.statusOf)), [
    'valid',
    'valid',
    'checked_in',
  ]);
});

test('search draws more of its hits as they are scrolled to, and starts each query at the top', async t => {
  const door = await newDoor(t);
  const names = Array.from({ length: 40 }, (_, at) => `Guest ${10 + at}`);
  await door.sell('plain', names);
  const phone = await door.open();
  await phone.search('guest');
  const hits = phone.page.getByRole('button', { name: /^Guest/ });
  await eventually(async () => {
    await hits.last().scrollIntoViewIfNeeded();
    return hits.count();
  }, names.length);

  await phone.page.getByLabel('Name or e-mail').fill('gues');
  await eventually(async () => (await hits.first().boundingBox()).y > 0, true);
  assert.ok((await hits.count()) < names.length);
});
