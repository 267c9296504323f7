import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { freePort } from '../server/testing/postgres.js';
import { spawnServer } from '../server/testing/process.js';
import { attachCamera } from './support/camera.js';
import { launchBrowser, newPhone } from './support/phone.js';

let browser;
before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

const button = (page, name) => page.getByRole('button', { name });

async function openDemo(t, options) {
  const page = await newPhone(t, browser, options);
  const demo = await spawnServer({ PORT: String(await freePort()) }, 'demo');
  t.after(() => demo.kill('SIGTERM'));
  return { page, url: demo.url };
}

async function openValidTicket(page) {
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Open the sample tickets').click(),
  ]);
  return tab.getByRole('article', { name: 'Valid, with items' });
}

async function admitWithItems(page) {
  await page.getByText('Valid ticket').waitFor();
  await button(page, 'Check in and give all').click();
  await page.getByText('1 of 1 given').waitFor();
  await page.getByText('2 of 2 given').waitFor();
  await page.getByText(/^1 of \d+ in$/).waitFor();
}

test("the README's walk works on one laptop, by copy and paste", async t => {
  const laptop = {
    viewport: { width: 1280, height: 720 },
    isMobile: false,
    hasTouch: false,
  };
  const { page, url } = await openDemo(t, laptop);
  await page.goto(url);
  await page.getByText('This is a demo').waitFor();
  await button(page, 'Enter as the sample organizer').click();
  const ticket = await openValidTicket(page);
  await button(ticket, 'Copy code').click();
  await button(ticket, 'Copied').waitFor();

  await page.bringToFront();
  await button(page, 'Harbour Lights Festival').click();
  await button(page, 'Search by name').click();
  await page.getByLabel('Name or e-mail').press('ControlOrMeta+V');
  await admitWithItems(page);
});

test('anyone signs in with any code, and scans a sample with the camera', async t => {
  const { page, url } = await openDemo(t);
  const camera = await attachCamera(page.context());
  await page.goto(url);
  await page.getByLabel('E-mail').fill('newcomer@example.com');
  await button(page, 'Send me a code').click();
  await page.getByLabel('Code').fill('1');
  await button(page, 'Sign in').click();
  await page.getByLabel('Name').fill('Noor');
  await button(page, 'Continue').click();
  const ticket = await openValidTicket(page);
  const code = await ticket.getByRole('code').textContent();
  await ticket.page().close();

  await button(page, 'Harbour Lights Festival').click();
  await camera.show(code);
  await admitWithItems(page);
});

test("a sample's saved picture can be opened at the door", async t => {
  const { page, url } = await openDemo(t);
  await page.goto(url);
  await button(page, 'Enter as the sample organizer').click();
  const ticket = await openValidTicket(page);
  const [download] = await Promise.all([
    ticket.page().waitForEvent('download'),
    ticket.getByRole('link', { name: 'Save picture' }).click(),
  ]);
  const picture = {
    name: download.suggestedFilename(),
    mimeType: 'image/png',
    buffer: await buffer(await download.createReadStream()),
  };

  await page.bringToFront();
  await button(page, 'Harbour Lights Festival').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Picture').click(),
  ]);
  await chooser.setFiles(picture);
  await admitWithItems(page);
});
