import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { action } from '../server/testing/door.js';
import { inHours } from '../server/testing/seed.js';
import { edit, newHolder, open, qrOn } from './support/attendee.js';
import { GREEN, RED, doorTests, eventually, staffAt } from './support/door.js';
import { FIXTURES } from './support/fixtures.js';
import { openLink } from './support/link.js';
import {
  BROWSER,
  PHONE,
  signInAs,
  launchWithProfile,
} from './support/phone.js';
import { qrTextsIn } from './support/qrPicture.js';

const newDoor = await doorTests();

const stubsOn = ({ page }) =>
  page.getByRole('button', { name: /^Harbour Lights/ });

test('acceptance check 3: a blank required question blocks; filled, the ticket is under Upcoming with its QR', async t => {
  const door = await newDoor(t, { paymentInstructions: 'Cash at the bar.' });
  await edit(door, 'questions', door.event.diet, { required: true });
  const ada = await door.server.newUser({ displayName: 'Ada Okafor' });
  const phone = await open(door, ada, `events/${door.event.id}/register`);
  const { page } = phone;

  await page.getByRole('radio', { name: /General/ }).tap();
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.sees('Fill this in.');
  const diet = page.getByLabel('Diet');
  assert.equal(await diet.getAttribute('aria-invalid'), 'true');

  await diet.fill('Vegan');
  await phone.tap('Back');
  await phone.sees('Choose your tickets');
  await phone.tap('Back');
  await phone.sees('Leave without finishing?');
  await phone.tap('Go back');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.sees('Cash at the bar.');
  await phone.tap('Confirm');
  await page.getByRole('radio', { name: 'Upcoming', checked: true }).waitFor();
  await stubsOn(phone).tap();
  await qrOn(phone).waitFor();

  const { tickets } = (await ada.get('/me/tickets')).body;
  assert.deepEqual(
    tickets.map(({ holderName, answers }) => [holderName, answers]),
    [['Ada Okafor', { [door.event.diet.id]: 'Vegan' }]],
  );
});

test('acceptance check 4: a level with no places is shown sold out and leads nowhere', async t => {
  const door = await newDoor(t);
  await edit(door, 'levels', door.event.vip, { quantity: 1 });
  await door.sell('vip', ['First Comer']);
  const ada = await door.server.newUser();
  const phone = await open(door, ada, `events/${door.event.id}/register`);

  const vip = phone.page.getByRole('radio', { name: /VIP.*Sold out/ });
  await vip.tap({ force: true });

  assert.equal(await vip.isChecked(), false);
  assert.equal(await phone.button('Continue').isDisabled(), true);
});

test("acceptance check 7: an accepted transfer is on the recipient's list, and the old QR scans red", async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door);
  const ben = await door.server.newUser({ displayName: 'Ben Ito' });
  const [sender, recipient, staff] = await Promise.all([
    open(door, ada, `tickets/${ada.ticket.id}`),
    open(door, ben, 'tickets', { colorScheme: 'dark' }),
    door.open(),
  ]);
  const oldQr = await qrOn(sender).screenshot();

  await sender.tap('Transfer');
  await sender.page.getByLabel("Recipient's e-mail").fill(ben.user.email);
  await sender.tap('Send offer');
  await sender.button('Cancel offer').waitFor();
  const offer = recipient.page.getByText('Ada Okafor offers you a ticket', {
    exact: true,
  });
  await offer.waitFor();
  // The offer's push is sliding in over it, and could spoil a tap.
  await recipient.page.reload({ waitUntil: 'networkidle' });
  await offer.tap();
  await recipient.page.getByRole('radio', { name: 'M', exact: true }).tap();
  await recipient.tap('Accept ticket');
  const newQr = await qrOn(recipient).screenshot();
  await recipient.tap('Back');
  await stubsOn(recipient).filter({ hasText: 'Ben Ito' }).waitFor();
  await sender.page
    .getByText('This ticket is not in your account')
    .last()
    .waitFor();

  await staff.camera.showPicture(oldQr);
  await staff.card.getByText(/Transferred/).waitFor();
  assert.equal(await staff.colour(), RED);
  await staff.camera.showPicture(newQr);
  await staff.reads('Valid ticket', { holderName: 'Ben Ito' });
  assert.equal(await staff.colour(), GREEN);
});

test('acceptance check 8: an event without transfers shows no Transfer button', async t => {
  const door = await newDoor(t, { transferAllowed: false });
  const ada = await newHolder(door);
  const phone = await open(door, ada, `tickets/${ada.ticket.id}`);

  await phone.button('Cancel ticket').waitFor();

  assert.equal(await phone.button('Transfer').count(), 0);
});

test('an open ticket shows its check-in by itself', async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door);
  const phone = await open(door, ada, `tickets/${ada.ticket.id}`);
  await phone.sees('Valid');

  await door.organizer.post('/checkins', {
    eventId: door.event.id,
    deviceId: randomUUID(),
    actions: [action('checkin', ada.ticket)],
  });

  await phone.sees('Checked in');
});

test('the bell counts an offer made before its recipient signed up', async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door);
  const email = 'newcomer@example.com';
  await ada.post(`/tickets/${ada.ticket.id}/transfer`, { toEmail: email });

  const phone = await open(door, await door.server.newUser({ email }), '');

  await phone.button('Notifications, 1 unread').waitFor();
});

test('an offer that is over 72 hours old says that it expired', async t => {
  const door = await newDoor(t);
  const [ada, ben] = [await newHolder(door), await door.server.newUser()];
  const { body: offer } = await ada.post(`/tickets/${ada.ticket.id}/transfer`, {
    toEmail: ben.user.email,
  });
  await edit(door, 'transfers', offer, { createdAt: inHours(-73) });
  const phone = await open(door, ben, `transfers/${offer.id}`);

  await phone.sees('Offer expired');

  assert.equal(await phone.button('Accept ticket').count(), 0);
});

test('a ticket that was never opened scans after a restart with no network', async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door);
  const link = await openLink(t, door.server.url);
  const profile = await mkdtemp(path.join(tmpdir(), 'foyer-profile-'));
  let context;
  t.after(async () => {
    await context?.close();
    await rm(profile, { recursive: true });
  });
  async function restart(address) {
    await context?.close();
    context = await launchWithProfile(profile, {
      ...BROWSER,
      ...PHONE,
    });
    await signInAs(context, ada);
    const phone = staffAt(await context.newPage(), { link });
    await phone.page.goto(`${link.url}/app/${address}`);
    return phone;
  }

  const atHome = await restart('profile');
  await atHome.hasApp();
  await atHome.page.waitForFunction(
    code => localStorage.getItem('persist:foyer').includes(code),
    ada.ticket.code,
  );
  link.cut();
  const inQueue = await restart('tickets');
  await inQueue.page.getByText(/saved on this phone/).waitFor();
  await stubsOn(inQueue).tap();

  const staff = await door.open();
  await staff.camera.showPicture(await qrOn(inQueue).screenshot());
  await staff.reads('Valid ticket', ada.ticket);
});

test('on a small phone, the quantity and the first wrong field are in view', async t => {
  const door = await newDoor(t);
  const levels = ['Student', 'Senior', 'Family', 'Press'].map(name => ({
    id: randomUUID(),
    name,
    quantity: 5,
  }));
  await door.edit({ levels: [door.event.plain, door.event.vip, ...levels] });
  const ada = await door.server.newUser();
  const phone = await open(door, ada, `events/${door.event.id}/register`, {
    viewport: { width: 360, height: 640 },
  });
  const { page } = phone;
  const isUncovered = control =>
    control.evaluate(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    });

  await page.getByRole('radio', { name: /General/ }).tap();
  assert.equal(await isUncovered(phone.button('One ticket more')), true);
  await phone.tap('One ticket more');
  await phone.tap('Continue');
  const secondName = page.getByLabel('Full name').nth(1);
  assert.equal(await isUncovered(secondName), false);
  await phone.tap('Continue');
  await eventually(() => isUncovered(secondName), true);
});

test("the browser's own Back goes a step back", async t => {
  const door = await newDoor(t);
  const phone = await open(
    door,
    await door.server.newUser(),
    `events/${door.event.id}`,
  );
  await phone.tap('Register');
  await phone.page.getByRole('radio', { name: /General/ }).tap();
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.sees('Check and confirm');

  for (const step of ['Who is coming?', 'Choose your tickets']) {
    await phone.page.evaluate(() => window.history.back());
    await phone.sees(step);
  }
});

test('a printed ticket scans, and the calendar entry downloads', async t => {
  const door = await newDoor(t);
  const ada = await newHolder(door, '<b>Ada</b>');
  const phone = await open(door, ada, `tickets/${ada.ticket.id}`);
  const { page } = phone;

  const downloaded = page.waitForEvent('download');
  await phone.tap('Add to calendar');
  const entry = await readFile(await (await downloaded).path(), 'utf8');
  assert.match(entry, /^SUMMARY:Harbour Lights/m);

  await phone.tap('Save or print');
  await page.emulateMedia({ media: 'print' });
  const paper = page.locator('#paper');
  await paper.getByRole('heading', { name: '<b>Ada</b>' }).waitFor();
  await paper.getByText(ada.ticket.reference).waitFor();
  assert.deepEqual(await qrTextsIn(await page.screenshot()), [ada.ticket.code]);
});

test('a ticket that 0.1.0 saved opens with no network', async t => {
  const door = await newDoor(t);
  const file = path.join(FIXTURES, '0.1.0', 'browser.json');
  const { localStorage: saved } = JSON.parse(await readFile(file));
  const state = JSON.parse(
    saved.find(({ name }) => name === 'persist:foyer').value,
  );
  const [ticket] = JSON.parse(state.tickets).tickets;
  const phone = await door.phoneOf();
  await phone.page.addInitScript(
    items =>
      items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    saved,
  );
  phone.link.stopPushes();
  phone.link.meddle(({ url }) => !url.startsWith('/app/') && 'lose request');
  await phone.page.goto(`${phone.link.url}/app/tickets/${ticket.id}`);

  assert.deepEqual(await qrTextsIn(await qrOn(phone).screenshot()), [
    ticket.code,
  ]);
  await phone.sees('To pay');
});
