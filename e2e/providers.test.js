import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { APP_RETURN_URL, RETURN_PAGE_PATH } from '../rules/accounts.js';
import { startProviders } from '../server/testing/providers.js';
import { startServer } from '../server/testing/server.js';
import { printedCode } from '../server/testing/signIn.js';
import { launchBrowser, newPhone } from './support/phone.js';

let browser;
let providers;
let server;
before(async () => {
  providers = await startProviders();
  server = await startServer(providers.env);
  browser = await launchBrowser();
});
after(() => Promise.all([browser.close(), server.close(), providers.close()]));

const button = (page, name) => page.getByRole('button', { name });

async function answerDialog(page, provider, person) {
  providers.person = person;
  const opened = page.waitForEvent('popup');
  await button(page, `Sign in with ${provider}`).click();
  const popup = await opened;
  const closed = popup.waitForEvent('close');
  await popup.getByRole('link', { name: 'Answer' }).click();
  await closed;
}

test('acceptance check 1: a fresh install signs in with Google to an empty Feed', async t => {
  const page = await newPhone(t, browser);
  await page.goto(server.url);
  await answerDialog(page, 'Google', null);
  const email = 'ada.okafor@gmail.com';
  await answerDialog(page, 'Google', { email, email_verified: true });
  await page.getByText(`You are signed in as ${email}.`).waitFor();
  await page.getByLabel('Name').fill('Ada Okafor');
  await button(page, 'Continue').click();
  await page.getByText('No events yet').waitFor();
});

test('Facebook joins an account after one code, and needs none again', async t => {
  const { user } = await server.newUser({ displayName: 'Ben Ruiz' });
  const person = { user_id: '1001', email: user.email };
  const page = await newPhone(t, browser);
  await page.goto(`${server.url}/app/profile`);
  await answerDialog(page, 'Facebook', person);
  await page.getByText('Confirm your e-mail').waitFor();
  await button(page, 'Send me a code').click();
  await page.getByText('Enter your code').waitFor();
  await page.getByLabel('Code').fill(printedCode(server.printed, user.email));
  await button(page, 'Sign out').click();

  await answerDialog(page, 'Facebook', person);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText(user.email).waitFor();
});

test("the page that phones return to hands the answer on, with its server's name", async t => {
  const page = await newPhone(t, browser);
  const handedOn = page.waitForRequest(/^foyer:/);
  await page.goto(`${server.url}${RETURN_PAGE_PATH}?#id_token=abc`, {
    waitUntil: 'commit',
  });
  await handedOn;
  assert.equal(
    await page
      .getByRole('link', { name: 'Back to Foyer' })
      .getAttribute('href'),
    `${APP_RETURN_URL}${encodeURIComponent(server.url)}/#id_token=abc`,
  );
});
