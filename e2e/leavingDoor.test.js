import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { seedEvent, seedStaff, seedTickets } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { printedCode } from '../server/testing/signIn.js';
import { eventually } from './support/door.js';
import { launchBrowser, newPhone } from './support/phone.js';

let browser;
let server;
before(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startServer()]);
});
after(() => Promise.all([browser.close(), server.close()]));

const button = (page, name) => page.getByRole('button', { name });

/** A phone at a door whose list is down, and which then lost its network. */
async function cutOffAtDoor(t) {
  const staff = await server.newUser();
  const event = await seedEvent(server.services, staff.user.id);
  const [ticket] = await seedTickets(server.services, event.plain, [
    { name: 'Ada' },
  ]);
  const page = await newPhone(t, browser, { as: staff });
  await page.goto(server.url);
  await button(page, event.title).click();
  await page.getByText('0 of 1 in').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  return { page, staff, event, ticket };
}

async function restart(closed) {
  const context = closed.context();
  await closed.close();
  const page = await context.newPage();
  await page.goto(`${server.url}/app/`);
  return page;
}

test('offline, the app reopens on the door it was closed at, until that is left', async t => {
  let page = await restart((await cutOffAtDoor(t)).page);
  await page.getByText('0 of 1 in').waitFor();
  await button(page, 'Back').click();
  await page.getByText('On this phone', { exact: true }).waitFor();
  await page.waitForFunction(
    () => !localStorage.getItem('persist:foyer').includes('lastDoor'),
  );
  page = await restart(page);
  await button(page, 'Harbour Lights').click();
  await page.getByText('0 of 1 in').waitFor();
});

test('signing out warns of waiting actions, erases the list and keeps the outbox', async t => {
  const { page, staff, event, ticket } = await cutOffAtDoor(t);
  await button(page, 'Search by name').click();
  await page.getByLabel('Name or e-mail').fill(ticket.code);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByText('1 waiting').waitFor();
  await page.goto(`${server.url}/app/profile`);
  await button(page, 'Sign out').click();
  await page.getByText('1 door action is not sent yet').waitFor();
  await button(page, 'Sign out anyway').click();
  await page.getByLabel('E-mail').fill(staff.user.email);
  const checkedIn = async () =>
    (await staff.get(`/events/${event.id}/door`)).body.checkedIn;
  assert.equal(await checkedIn(), 0);

  await page.context().setOffline(false);
  await button(page, 'Send me a code').click();
  await page.getByText('Enter your code').waitFor();
  await Promise.all([
    page.waitForResponse('**/checkins'),
    page.getByLabel('Code').fill(printedCode(server.printed, staff.user.email)),
  ]);
  assert.equal(await checkedIn(), 1);
  await button(page, event.title).waitFor();
  assert.equal(
    await page.getByText('On this phone', { exact: true }).count(),
    0,
  );
});

const storedNames = page =>
  page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => {
        request.addEventListener('success', () => resolve(request.result));
      });
    const db = await done(window.indexedDB.open('foyer-door'));
    const values = await done(
      db.transaction('pairs').objectStore('pairs').getAll(),
    );
    db.close();
    return values.join().match(/Ada Lovelace/g) ?? [];
  });

test('a volunteer who is removed while on the Feed loses the list, and has no door offline', async t => {
  const [organizer, staff] = [await server.newUser(), await server.newUser()];
  const event = await seedEvent(server.services, organizer.user.id);
  const role = await seedStaff(server.services, event.id, staff.user);
  await seedTickets(server.services, event.plain, [{ name: 'Ada Lovelace' }]);
  const page = await newPhone(t, browser, { as: staff });
  await page.goto(server.url);
  await button(page, event.title).first().click();
  await page.getByText('0 of 1 in').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await button(page, 'Back').click();
  await eventually(() => storedNames(page), ['Ada Lovelace']);

  await organizer.delete(`/staff/${role.id}`);
  await eventually(() => storedNames(page), []);
  await page.context().setOffline(true);
  await page.goto(`${server.url}/app/doors/${event.id}`);
  await page.getByText(/not on the staff/).waitFor();
});
