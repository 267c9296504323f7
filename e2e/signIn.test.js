import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { seedEvent } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { startSmtp } from '../server/testing/smtp.js';
import { launchBrowser, newPhone } from './support/phone.js';

let browser;
let server;
let smtp;
before(async () => {
  smtp = await startSmtp();
  server = await startServer({ SMTP_URL: smtp.url });
  browser = await launchBrowser();
});
after(() => Promise.all([browser.close(), server.close(), smtp.close()]));

const button = (page, name) => page.getByRole('button', { name });

async function signIn(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send me a code').click();
  const [code] = /\d{6}/.exec((await smtp.mailTo(email)).text);
  await page.getByLabel('Code').fill(code);
}

async function giveName(page, name) {
  await page.getByLabel('Name').fill(name);
  await button(page, 'Continue').click();
}

test('a new user signs in by mail, gives a name, and stays signed in', async t => {
  const page = await newPhone(t, browser);
  await page.goto(server.url);
  await signIn(page, 'ada@example.com');
  await giveName(page, 'Ada Okafor');
  await page.getByText('Upcoming events').waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Ada Okafor' }).waitFor();
});

test("a reload keeps the code's step, and the mail's link signs in", async t => {
  const { email } = (await server.newUser()).user;
  const page = await newPhone(t, browser);
  await page.goto(server.url);
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await page.getByText('Enter your code').waitFor();
  await page.waitForFunction(() =>
    localStorage['persist:foyer'].includes('sentCode'),
  );
  await page.reload();
  await page.getByText(`a link to ${email}`).waitFor();

  const [link] = /http\S+/.exec((await smtp.mailTo(email)).text);
  await page.goto(link);
  await button(page, 'Sign in').click();
  await page.getByText('Upcoming events').waitFor();
  assert.ok(!page.url().includes('secret'));
});

test("an invitation's link survives signing in and naming", async t => {
  const organizer = await server.newUser();
  const event = await seedEvent(server.services, organizer.user.id);
  const email = 'volunteer@example.com';
  const route = `/events/${event.id}/staff`;
  const { body: role } = await organizer.post(route, { email });
  await smtp.mailTo(email);
  smtp.messages.length = 0;

  const page = await newPhone(t, browser);
  await page.goto(`${server.url}/app/doors/${event.id}?invitation=${role.id}`);
  await signIn(page, email);
  await giveName(page, 'Sam');
  await page.getByText('0 of 0 in').waitFor();
  assert.equal((await organizer.get(route)).body.staff[0].status, 'active');
});

test('a 401 returns to Sign-in, and signing in again works', async t => {
  const ada = await server.newUser();
  await ada.post('/auth/sign-out');
  const page = await newPhone(t, browser, { as: ada });
  const refused = page.waitForResponse(response => response.status() === 401);
  await page.goto(server.url);
  await refused;
  await page.getByLabel('E-mail').waitFor();
  assert.equal(
    await page.evaluate(() => localStorage.getItem('foyer.token')),
    null,
  );
  await signIn(page, ada.user.email);
  await page.getByText('Upcoming events').waitFor();
});

// The browser times a request out by itself, on a clock that cannot be faked.
test('a silent server shows a spinner, then a retry prompt after 15 s', async t => {
  const page = await newPhone(t, browser, {
    as: await server.newUser(),
    serviceWorkers: 'block',
  });
  let isSilent = true;
  await page.route('**/events', route => isSilent || route.continue());
  const openedAt = Date.now();
  await page.goto(server.url);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await page.getByText('The server is taking too long').waitFor();
  assert.ok(Date.now() - openedAt >= 15_000);
  isSilent = false;
  await button(page, 'Try again').click();
  await page.getByText(/No events yet|Harbour Lights/).waitFor();
});

test("the page's language follows the device, then the choice", async t => {
  const page = await newPhone(t, browser, {
    as: await server.newUser(),
    locale: 'es-MX',
  });
  await page.goto(`${server.url}/app/profile`);
  await page.getByRole('switch', { name: 'Organizo eventos' }).press('Space');
  await page.getByRole('switch', { checked: true }).waitFor();
  assert.equal(await page.getAttribute('html', 'lang'), 'es');
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Sign out').waitFor();
  assert.equal(await page.getAttribute('html', 'lang'), 'en');
});

test('signing out in one tab signs out the others', async t => {
  const page = await newPhone(t, browser, { as: await server.newUser() });
  await page.goto(server.url);
  await page.getByText('Upcoming events').waitFor();
  const other = await page.context().newPage();
  await other.route('**/auth/sign-out', route => route.abort());
  await other.goto(`${server.url}/app/profile`);
  await button(other, 'Sign out').click();
  await page.getByLabel('E-mail').waitFor();
});
