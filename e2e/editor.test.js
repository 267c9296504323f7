import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadGazetteer } from '../server/platform/places/gazetteer.js';
import { seedEvent } from '../server/testing/seed.js';
import { startServer } from '../server/testing/server.js';
import { plainPicture } from '../server/testing/uploads.js';
import { createEvent, fill, named, tap, wallTimeIn } from './support/editor.js';
import { launchBrowser, newPhone } from './support/phone.js';

const server = await startServer();
const browser = await launchBrowser();
// On a busy machine its first load outlasts the app's patience.
before(() => loadGazetteer());
after(() => Promise.all([browser.close(), server.close()]));

async function openNewEvent(t) {
  const olga = await server.newUser({ isOrganizer: true });
  // A zone whose clocks change on other days than the events' do.
  const timezoneId = 'America/New_York';
  const page = await newPhone(t, browser, { as: olga, timezoneId });
  await page.goto(`${server.url}/app/organize`);
  await page.getByText('No published events').waitFor();
  await tap(page, 'New event');
  async function stored() {
    const { events } = (await olga.get('/me/events')).body;
    assert.equal(events.length, 1);
    return (await olga.get(`/events/${events[0].id}`)).body;
  }
  return { page, stored };
}

async function loseSaveAnswer(route) {
  if (route.request().method() === 'GET') return route.continue();
  await route.fetch();
  return route.abort();
}

const assertHas = (actual, expected) =>
  assert.deepEqual(actual, { ...actual, ...expected });

test("acceptance check 2: a published event of two places is in another user's Feed", async t => {
  const { page, stored } = await openNewEvent(t);
  await fill(page, {
    Title: 'Rooftop Duet',
    Address: 'Carrer de Colón 1, Valencia, Spain',
    City: 'Valencia',
    Starts: '2031-05-17T20:00',
    Places: '2',
  });
  await tap(page, 'Publish');
  await page.getByText('Event published').waitFor();
  const { levels, timezone } = await stored();
  assert.deepEqual(
    [levels.map(level => level.remaining), timezone],
    [[2], 'Europe/Madrid'],
  );

  const other = await newPhone(t, browser, { as: await server.newUser() });
  await other.goto(`${server.url}/app/`);
  await other.getByText('Rooftop Duet').waitFor();
  await other.getByText(/May 17, 2031 · 8:00 PM/).waitFor();
});

test('every field is stored as typed, and survives being opened and saved again', async t => {
  const { page, stored } = await openNewEvent(t);
  const addRow = async (button, name, fields, ...switches) => {
    if (button) await tap(page, button);
    const row = named(page, 'group', name);
    await fill(row, fields);
    for (const label of switches) await tap(row, label, 'switch');
  };
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add a cover');
  const buffer = await plainPicture().png().toBuffer();
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer });
  await named(page, 'button', 'Change cover').waitFor();
  await fill(page, {
    Title: 'Fallas <b>Night</b>',
    Description: 'Fire.\nAnd music.',
    Tags: 'Fire, LIVE music,fire',
    Venue: 'La Marina',
    Address: 'Moll de Ponent 1',
    City: 'valencia',
    // Clocks skip this hour in the browser's zone, but not in the event's.
    Starts: '2031-03-09T02:30',
    Ends: '2031-03-30T04:00',
    'Payment instructions': 'Cash at the door',
    Capacity: '1.200',
    'Limit per order': '4',
  });
  await page
    .getByRole('radio', { name: /^Valencia.* Spain$/ })
    .first()
    .click();
  await addRow(null, 'Level 1', { Places: '1,000' }, 'Free');
  await addRow('Add a level', 'Level 2', {
    'Level name': 'VIP',
    Places: '300',
    Price: '€45',
  });
  await addRow(
    'Add an item',
    'Item 1',
    { 'Item name': 'Drink', 'Per ticket': '3' },
    'General admission',
  );
  await addRow('Add a session', 'Session 1', {
    'Session title': 'Opening',
    From: '2031-03-10T18:00',
    Room: 'Dock',
  });
  await addRow(
    'Add a question',
    'Question 1',
    { 'What to ask': 'Size', Options: 'S\n M, tall \n\n' },
    'Required',
    'Show at the door',
  );
  await tap(page, 'Allow transfers', 'switch');
  await tap(page, 'Ask to be featured', 'switch');
  await tap(page, 'Save draft');
  await page.getByText('Draft saved').waitFor();

  const draft = await stored();
  assertHas(draft, {
    status: 'draft',
    title: 'Fallas <b>Night</b>',
    description: 'Fire.\nAnd music.',
    tags: ['fire', 'live music'],
    venueName: 'La Marina',
    address: 'Moll de Ponent 1',
    city: 'Valencia',
    timezone: 'Europe/Madrid',
    startAt: '2031-03-09T01:30:00.000Z',
    endAt: '2031-03-30T02:00:00.000Z',
    paymentInstructions: 'Cash at the door',
    capacity: 1200,
    maxPerOrder: 4,
    transferAllowed: true,
    featuredRequested: true,
    featured: false,
  });
  assert.equal(Math.round(draft.lat), 39);
  assert.equal((await server.stranger.get(draft.coverUrl)).status, 200);
  const [drink] = draft.promoItems;
  assertHas(drink, { name: 'Drink', perTicket: 3 });
  assertHas(draft.levels[0], { quantity: 1000, free: true, promoItemIds: [] });
  assertHas(draft.levels[1], {
    name: 'VIP',
    priceText: '€45',
    promoItemIds: [drink.id],
  });
  assertHas(draft.schedule[0], {
    title: 'Opening',
    room: 'Dock',
    startsAt: '2031-03-10T17:00:00.000Z',
    endsAt: '2031-03-10T18:00:00.000Z',
  });
  assertHas(draft.questions[0], {
    label: 'Size',
    options: ['S', 'M, tall'],
    required: true,
    showAtDoor: true,
  });

  await page.goto(`${server.url}/app/editor/${draft.id}`);
  assert.equal(
    await page.getByLabel('Starts', { exact: true }).inputValue(),
    '2031-03-09T02:30',
  );
  await tap(page, 'Publish');
  await page.getByText('Event published').waitFor();
  const { updatedAt, ...published } = await stored();
  assertHas(draft, { ...published, status: 'draft' });
  assert.equal(published.status, 'published');
});

test('a door with days, an area and sizes is set up, and opens again unchanged', async t => {
  const olga = await server.newUser({ isOrganizer: true });
  const page = await newPhone(t, browser, { as: olga });
  const id = await createEvent(page, server.url, {
    title: 'Three Days of Type',
    days: 3,
    levels: [
      { name: 'Full', places: 300, price: '€90', atDoor: true },
      { name: 'Speaker', places: 9, hidden: true, salesEnd: wallTimeIn(5) },
    ],
    items: [
      { name: 'Lunch', perTicket: 3, perDay: 1, stock: 900 },
      { name: 'Shirt', sizes: ['S', 'L'], stock: { S: 4, L: 6 } },
    ],
    main: { entry: 'daily' },
    stations: [
      { purpose: 'desk', name: 'Pickup', opens: wallTimeIn(2) },
      { purpose: 'area', name: 'Green room', levels: ['Speaker'], capacity: 8 },
    ],
    dayStartsAt: '5 am',
    staffTakePayment: true,
    questions: [
      { label: 'I accept the rules', tickBox: true, required: true },
      { label: 'Table', staffOnly: true, showAtDoor: true },
    ],
  });
  const read = async () => (await olga.get(`/events/${id}`)).body;
  const event = await read();
  const { levels, promoItems, stations, questions } = event;
  assertHas(event, { dayStartsAt: '05:00', staffTakePayment: true });
  assertHas(levels[0], { atDoor: true, hidden: false, salesEndAt: null });
  assertHas(levels[1], { atDoor: false, hidden: true, free: true });
  assertHas(promoItems[0], { perTicket: 3, perDay: 1, stock: 900 });
  assertHas(promoItems[1], { questionId: questions[2].id });
  assert.deepEqual(
    promoItems[1].variants.map(({ name, stock }) => `${name} ${stock}`),
    ['S 4', 'L 6'],
  );
  assertHas(stations[0], { id, entry: 'daily', promoItemIds: [] });
  assertHas(stations[1], { entry: 'none', promoItemIds: null });
  assertHas(stations[2], {
    entry: 'in_out',
    levelIds: [levels[1].id],
    capacity: 8,
  });
  assert.ok(levels[1].salesEndAt > stations[1].opensAt);
  assertHas(questions[0], { kind: 'tickBox', required: true });
  assertHas(questions[1], { staffOnly: true });
  assertHas(questions[2], { label: 'Shirt size', options: ['S', 'L'] });

  await page.getByRole('button', { name: /^Edit event/ }).click();
  await tap(page, 'Save');
  await page.getByText('Changes saved').waitFor();
  const saved = await read();
  assert.deepEqual(saved, { ...event, updatedAt: saved.updatedAt });
});

test('a save whose answer was lost is not taken for a change made elsewhere', async t => {
  const olga = await server.newUser({ isOrganizer: true });
  const { id } = await seedEvent(server.services, olga.user.id);
  const page = await newPhone(t, browser, { as: olga });
  await page.goto(`${server.url}/app/editor/${id}`);
  await fill(page, { Title: 'First try' });
  await page.route(`${server.url}/events/${id}`, loseSaveAnswer);
  await tap(page, 'Save');
  await page.getByText(/No connection/).waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  await fill(page, { Title: 'Second try' });
  await tap(page, 'Save');
  await page.getByText('Changes saved').waitFor();
  assert.equal((await olga.get(`/events/${id}`)).body.title, 'Second try');
});

test('a wrong field comes into view, leaving asks, and a retry makes one event', async t => {
  const { page, stored } = await openNewEvent(t);
  await fill(page, { Title: 'No', Starts: '2031-05-17T20:00', Places: '2' });
  await tap(page, 'Ask to be featured', 'switch');
  await tap(page, 'Save draft');
  await page.getByText('Not saved. Check: Title.').waitFor();
  await page.waitForFunction(
    input => input.getBoundingClientRect().top > 0,
    await named(page, 'textbox', 'Title').elementHandle(),
  );

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => {
    setTimeout(() => window.location.reload());
  });
  await (await asked).dismiss();

  await page.goBack();
  await tap(page, 'Go back');

  await page.route(`${server.url}/events`, loseSaveAnswer, { times: 1 });
  await fill(page, { Title: 'First try' });
  await tap(page, 'Save draft');
  await page.getByText(/No connection/).waitFor();
  await fill(page, { Title: 'Second try' });
  await tap(page, 'Save draft');
  await page.getByText('Draft saved').waitFor();
  assert.equal((await stored()).title, 'Second try');
});
