import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { startServer } from '../server/testing/server.js';
import { openSale } from '../server/testing/tickets.js';
import { launchBrowser, newPhone } from './support/phone.js';

const server = await startServer();
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const RATE_LIMITED = { error: 'rate_limited', message: 'Too many.' };

const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name }).click();

async function openFromHub(t, { organizer, event }, destination) {
  const page = await newPhone(t, browser, {
    as: organizer,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(`${server.url}/app/organize/${event.id}`);
  await tap(page, destination);
  return page;
}

test('the organizer marks an order paid, and exports who still owes', async t => {
  const sale = await openSale(server);
  await sale.buy([{ name: 'Jörg Müller' }, { name: 'Ida Müller' }]);
  await sale.buy([{ name: 'Zoë Late' }]);
  const page = await openFromHub(t, sale, /^Attendees/);

  await page.getByLabel('Search name, e-mail or reference').fill('MULLER jorg');
  await page.getByText('1 ticket', { exact: true }).waitFor();
  await tap(page, /Jörg Müller/, 'checkbox');
  await tap(page, 'Mark paid');
  await page.getByText('1 order marked paid').waitFor();

  await page.getByLabel('Search name, e-mail or reference').clear();
  await page.getByText('3 tickets').waitFor();
  await tap(page, 'Filters');
  await tap(page, 'Unpaid', 'radio');
  await tap(page, 'Show attendees');
  await tap(page, 'Export');
  const download = page.waitForEvent('download');
  await tap(page, /^CSV/);
  const csv = await readFile(await (await download).path());
  assert.deepEqual(
    parse(csv, { columns: true, bom: true }).map(line => line.name),
    ['Zoë Late'],
  );

  await page.route('**/attendees.txt*', route =>
    route.fulfill({ status: 429, json: RATE_LIMITED }),
  );
  await tap(page, 'Export');
  await tap(page, /numbered list/);
  await page.getByText(/Too many tries/).waitFor();
});

test('a failure is shown above an open sheet', async t => {
  const sale = await openSale(server);
  await sale.buy();
  const page = await openFromHub(t, sale, /^Attendees/);
  const held = new Promise(resolve => {
    page.route('**/attendees.txt*', resolve);
  });
  await tap(page, 'Export');
  await tap(page, /numbered list/);
  await tap(page, 'Filters');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Unpaid' }).waitFor();
  await (await held).fulfill({ status: 429, json: RATE_LIMITED });
  await sheet.getByText(/Too many tries/).waitFor();
});

test('a broadcast whose answer was lost is sent once by the retry', async t => {
  const sale = await openSale(server);
  await sale.buy();
  const page = await openFromHub(t, sale, /^Broadcast/);
  await page.route(
    '**/broadcasts',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByLabel('Title').fill('Gate B');
  await page.getByRole('textbox', { name: 'Message' }).fill('Use gate B.');
  await tap(page, 'Send');
  await tap(page, 'Try again');
  await page.getByText('Sent to 1 person').waitFor();

  await server.services.fanOuts.idle();
  const { notifications } = (await sale.buyer.get('/me/notifications')).body;
  assert.equal(notifications.filter(it => it.kind === 'broadcast').length, 1);
});
