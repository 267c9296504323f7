import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadGazetteer } from '../server/platform/places/gazetteer.js';
import { inHours, seedEvent } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { launchBrowser, newPhone } from './support/phone.js';

const EVENTS = [
  { title: 'Night Run', lat: 41.39, lng: 2.16 },
  { title: 'Cava Day', city: 'Vilafranca', lat: 41.35, lng: 1.7 },
  { title: 'Fado Week', city: 'Lisbon', lat: 38.72, lng: -9.14 },
];

let browser;
let server;
before(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startServer()]);
  const { user } = await server.newUser();
  for (const event of EVENTS) await seedEvent(server.services, user.id, event);
});
// On a busy machine its first load outlasts the app's patience.
before(() => loadGazetteer());
after(() => Promise.all([browser.close(), server.close()]));

const button = (page, name) => page.getByRole('button', { name, exact: true });
const card = (page, name) => page.getByRole('link', { name });

async function openDiscover(t, options, at = server) {
  const page = await newPhone(t, browser, {
    as: await at.newUser(),
    serviceWorkers: 'block',
    ...options,
  });
  await page.goto(`${at.url}/app/discover`);
  return page;
}

test('acceptance check 12: with location denied, Near me asks for a city', async t => {
  const page = await openDiscover(t, { permissions: [] });
  await card(page, 'Night Run').waitFor();
  await button(page, 'Near me').click();
  await page.getByLabel('City', { exact: true }).fill(' LISBOA');
  await page.getByRole('button', { name: 'Lisbon Portugal' }).click();
  await card(page, /Fado Week.*km away/).waitFor();
  assert.equal(await page.getByRole('article').count(), 1);
});

test('with a position, a wider radius finds more', async t => {
  const page = await openDiscover(t, {
    permissions: ['geolocation'],
    geolocation: { latitude: 41.38, longitude: 2.16 },
  });
  await button(page, 'Near me').click();
  await card(page, /Night Run.*1\.1 km away/).waitFor();
  assert.equal(await page.getByRole('article').count(), 1);
  await page.getByRole('radio', { name: '100 km' }).click();
  await card(page, 'Cava Day').waitFor();
  assert.equal(await page.getByRole('article').count(), 2);
});

test('the map loads when asked for; a cluster splits; a pin leads to a link to share', async t => {
  const page = await openDiscover(t, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await card(page, 'Night Run').waitFor();
  assert.equal(await page.evaluate(() => 'L' in window), false);
  await page.getByRole('radio', { name: 'Map' }).click();
  await button(page, '2 events').click();
  assert.equal(await page.evaluate(() => 'L' in window), true);
  const pins = button(page, '1 event');
  await pins.nth(1).waitFor();
  await pins.last().click();
  await page.getByRole('dialog').getByRole('link').click();
  await button(page, 'Share').click();
  await page.getByText('The link is copied.').waitFor();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await page.getByRole('heading', { name: /Night Run|Cava Day/ }).waitFor();
});

test('with no tiles, the map names towns, and shows a scale and where I am', async t => {
  const page = await openDiscover(t, {
    permissions: ['geolocation'],
    geolocation: { latitude: 41.45, longitude: 2.1 },
  });
  await button(page, 'Near me').click();
  await page.getByRole('radio', { name: 'Map' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  await map.getByText('Barcelona', { exact: true }).waitFor();
  await map.getByRole('img', { name: 'You are here' }).waitFor();
  await page.getByText('20 km', { exact: true }).waitFor();
});

test('the map frames every match, not only the first page', async t => {
  const crowded = await startServer();
  t.after(crowded.close);
  const { user } = await crowded.newUser();
  const soon = Array.from({ length: 35 }, () => ({ startAt: inHours(1) }));
  for (const event of [...soon, EVENTS[2]]) {
    await seedEvent(crowded.services, user.id, event);
  }
  const page = await openDiscover(t, {}, crowded);
  await page.getByRole('radio', { name: 'Map' }).click();
  await page.getByText('Madrid', { exact: true }).waitFor();
  for (const pin of ['35 events', '1 event']) {
    const { x } = await button(page, pin).boundingBox();
    assert.ok(x > 0 && x < 390 - 44, pin);
  }
});

test('an empty server says so, on its MAP_TILES_URL and on the Feed', async t => {
  const tiled = await startServer({
    MAP_TILES_URL: 'http://tiles.test/{z}/{x}/{y}.svg',
    MAP_TILES_CREDIT: '© OpenStreetMap contributors',
  });
  t.after(tiled.close);
  const page = await openDiscover(t, {}, tiled);
  await page.route('http://tiles.test/**', route =>
    route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
    }),
  );
  await page.getByRole('radio', { name: 'Map' }).click();
  await page.locator('.leaflet-tile-loaded[src$="/1/1/0.svg"]').waitFor();
  await page.getByText('© OpenStreetMap contributors').waitFor();
  await page.getByText('No events in this area').waitFor();
  await page.goto(tiled.url);
  await page.getByText('No events yet').waitFor();
});
