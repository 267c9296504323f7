import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadGazetteer } from '../server/platform/places/gazetteer.js';
import { startServer } from '../server/testing/server.js';
import { printedCode } from '../server/testing/signIn.js';
import { attachCamera } from './support/camera.js';
import { GREEN, staffAt } from './support/door.js';
import { launchBrowser, newPhone } from './support/phone.js';

const server = await startServer();
const browser = await launchBrowser(['--disable-gpu']);
// On a busy machine its first load outlasts the app's patience.
before(() => loadGazetteer());
after(() => Promise.all([browser.close(), server.close()]));

const TITLE = 'Rooftop Sessions';

/** Someone new, who opens the site's front page and signs in with a code. */
async function arrive(t, name, email) {
  const page = await newPhone(t, browser);
  const phone = staffAt(page, { camera: await attachCamera(page.context()) });
  const person = {
    ...phone,
    pick: (role, label) => page.getByRole(role, { name: label }).tap(),
    async fill(fields) {
      for (const [label, text] of Object.entries(fields)) {
        await page.getByLabel(label, { exact: true }).fill(text);
      }
    },
  };
  await page.goto(server.url);
  await person.fill({ 'E-mail': email });
  await person.tap('Send me a code');
  await person.sees('Enter your code');
  await person.fill({ Code: printedCode(server.printed, email) });
  await person.fill({ Name: name });
  await person.tap('Continue');
  await person.sees('Upcoming events');
  return person;
}

async function publishAndInvite(olga, staffEmail) {
  await olga.sees('No events yet');
  await olga.pick('tab', 'Profile');
  await olga.pick('switch', 'I organize events');
  await olga.pick('button', 'My events');
  await olga.tap('New event');
  await olga.fill({
    Title: TITLE,
    City: 'Lisbon',
    Starts: `${new Date().getFullYear() + 1}-05-17T20:00`,
    Places: '40',
    Price: '€15',
    'Payment instructions': 'Cash at the door.',
  });
  await olga.tap('Add an item');
  await olga.fill({ 'Item name': 'Tote bag' });
  await olga.tap('Add a question');
  await olga.fill({ 'What to ask': 'Bag colour', Options: 'Sand\nOlive' });
  await olga.pick('switch', 'Show at the door');
  await olga.tap('Publish');

  await olga.pick('button', /^Staff/);
  await olga.tap('Invite by e-mail');
  await olga.fill({ 'Addresses to invite': staffEmail });
  await olga.tap('Invite');
  await olga.sees('Invited');
  await olga.tap('Back');
}

/** Gives a screenshot of the ticket's QR. */
async function findAndRegister(ada) {
  await ada.pick('tab', 'Discover');
  await ada.fill({ 'Search events': 'rooftop' });
  await ada.pick('link', TITLE);
  await ada.tap('Register');
  await ada.tap('Continue');
  await ada.pick('radio', 'Olive');
  await ada.tap('Continue');
  await ada.tap('Confirm');
  await ada.pick('button', /Ada Okafor · General admission/);
  return ada.page.getByRole('img', { name: 'Ticket QR code' }).screenshot();
}

test("from a new organizer's empty account to a scanned ticket, through the screens alone", async t => {
  const olga = await arrive(t, 'Olga Petrova', 'olga@example.com');
  await publishAndInvite(olga, 'sam@example.com');

  const ada = await arrive(t, 'Ada Okafor', 'ada@example.com');
  const qr = await findAndRegister(ada);

  const sam = await arrive(t, 'Sam Reyes', 'sam@example.com');
  await sam.pick('button', /Invited: tap to accept/);
  await sam.hasList();
  await sam.camera.showPicture(qr);
  await sam.reads('Valid ticket', { holderName: 'Ada Okafor' });
  assert.equal(await sam.colour(), GREEN);
  assert.match(await sam.card.innerText(), /Olive/);
  await sam.tap('Check in and give all');
  await sam.item('Tote bag, 1 of 1 given').waitFor();

  await olga.pick('button', /^Attendees/);
  await olga.pick('button', /^Ada Okafor.*Checked in/);
  await ada.page.reload();
  await ada.sees('Checked in');
  assert.equal(await ada.button('Cancel ticket').count(), 0);
});
