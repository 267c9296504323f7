import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServer } from '../server/testing/server.js';
import { launchBrowser, newPhone } from './support/phone.js';

let browser;
let server;
before(async () => {
  server = await startServer();
  browser = await launchBrowser();
});
after(() => Promise.all([browser.close(), server.close()]));

const button = (page, name) => page.getByRole('button', { name });

test("a photo is added, is nobody else's to use, and is removed", async t => {
  const [ada, ben] = [await server.newUser(), await server.newUser()];
  const page = await newPhone(t, browser, { as: ada });
  await page.goto(`${server.url}/app/profile`);
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles('app/public/icon-192.png');
  await button(page, 'Change photo').locator('img').waitFor();

  const { photoUrl } = (await ada.get('/me')).body;
  const { body } = await ben.patch('/me', { photoUrl });
  assert.equal(body.fields.photoUrl.problem, 'unknown_picture');

  await button(page, 'Change photo').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Add a photo').waitFor();
  assert.equal((await ada.get('/me')).body.photoUrl, null);
});
