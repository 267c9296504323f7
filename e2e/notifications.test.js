import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { seedEvent, seedTickets } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { openSale } from '../server/testing/tickets.js';
import { until } from '../server/testing/until.js';
import { launchBrowser, newPhone } from './support/phone.js';

const server = await startServer();
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const button = (page, name) => page.getByRole('button', { name });

/** Opens the app, and waits until it listens for pushes. */
async function open(t, as, path = '') {
  const page = await newPhone(t, browser, { as });
  await page.goto(`${server.url}/app/${path}`);
  await until('it registers', async () => (await as.get('/me')).body.pushToken);
  return page;
}

test('acceptance check 11: a broadcast gives the attendee a push and an entry', async t => {
  const { organizer, buyer, event, buy } = await openSale(server);
  await buy();
  const attendee = await open(t, buyer);
  const desk = await open(t, organizer, `organize/${event.id}/broadcast`);
  const text = `${'The north gate is closed. '.repeat(20)}Use gate B.`;
  await desk.getByLabel('Title', { exact: true }).fill('Gate change');
  await desk.getByRole('textbox', { name: 'Message' }).fill(text);
  await Promise.all([
    attendee.getByRole('alert').getByText('Gate change').waitFor(),
    button(desk, 'Send').click(),
  ]);
  await desk.getByText('Sent to 1 person').waitFor();

  await attendee.getByRole('alert').waitFor({ state: 'hidden' });
  await button(attendee, 'Notifications, 1 unread').click();
  await button(attendee, /Gate change.*New/).click();
  const message = attendee.getByRole('dialog', { name: 'Gate change' });
  await message.getByText(text).waitFor();
  await attendee.getByText('New', { exact: true }).waitFor({ state: 'hidden' });
  await button(message, 'Open the event').click();
  await attendee.waitForURL(`**/events/${event.id}`);
});

test('a tapped push opens its target, and an offer with a required question is not accepted unseen', async t => {
  const { buyer, event, buy, edit } = await openSale(server);
  const [ticket] = await buy();
  await edit('questions', event.diet, { required: true });
  const heir = await server.newUser();
  const page = await open(t, heir, 'notifications');
  const { body: offer } = await buyer.post(`/tickets/${ticket.id}/transfer`, {
    toEmail: heir.user.email,
  });
  await page.getByRole('alert').getByRole('button').click();
  await page.waitForURL(`**/transfers/${offer.id}`);
  await button(page, 'Back').click();
  await page.waitForURL('**/notifications');
  await button(page.getByRole('group'), 'Accept').click();
  await page.waitForURL(`**/transfers/${offer.id}`);
  const { body } = await heir.get(`/transfers/${offer.id}`);
  assert.equal(body.status, 'pending');
});

test('no push shows over a door', async t => {
  const { organizer, buyer, event, buy } = await openSale(server);
  await buy();
  const door = await seedEvent(server, buyer.user.id);
  await seedTickets(server.services, door.plain, [{ name: 'Guest' }]);
  const page = await open(t, buyer);
  await button(page, door.title).click();
  await page.getByText('0 of 1 in').waitFor();
  await organizer.post(`/events/${event.id}/broadcasts`, {
    id: randomUUID(),
    title: 'Gate change',
    body: 'Use gate B.',
  });
  // The Feed lies under the door, and its bell shows that the push has come.
  await page
    .getByLabel('Notifications, 1 unread')
    .waitFor({ state: 'attached' });
  assert.equal(await page.getByText('Gate change').count(), 0);
});
