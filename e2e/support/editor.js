// Sets an event up through the editor, as its organizer would.
import { shiftWall, toWallTime } from '../../rules/wallTime.js';
import { loadGazetteer } from '../../server/platform/places/gazetteer.js';

const HOUR_MS = 3_600_000;
const PURPOSES = {
  entrance: /^An entrance/,
  area: /^An area/,
  desk: /^An item desk/,
};
const ENTRIES = { once: 'Once', daily: 'Once a day', in_out: 'In and out' };

export const named = (within, role, name) =>
  within.getByRole(role, { name, exact: true });

export const tap = (within, name, role = 'button') =>
  named(within, role, name).click();

/** Takes `{ [label]: text }`, and skips what is undefined. */
export async function fill(within, fields) {
  for (const [label, text] of Object.entries(fields)) {
    if (text !== undefined) {
      await within.getByLabel(label, { exact: true }).fill(String(text));
    }
  }
}

async function setSwitch(within, name, isOn) {
  const toggle = named(within, 'switch', name);
  const wasOn = (await toggle.getAttribute('aria-checked')) === 'true';
  if (wasOn !== isOn) await toggle.click();
}

/** Leaves only the switches of these names on, in one list of levels or items. */
async function pickOnly(row, label, names) {
  const group = named(row, 'group', label);
  const all = group.getByRole('switch', { name: /^All (levels|items)$/ });
  if ((await all.count()) > 0) {
    await setSwitch(group, await all.getAttribute('aria-label'), false);
  }
  for (const toggle of await group.getByRole('switch').all()) {
    const name = await toggle.getAttribute('aria-label');
    await setSwitch(group, name, names.includes(name));
  }
}

async function fillMore(row, button, fields, switches = {}) {
  const given = Object.values({ ...fields, ...switches });
  if (given.every(value => value === undefined)) return;
  await row.getByRole('button', { name: button }).click();
  await fill(row, fields);
  for (const [name, isOn] of Object.entries(switches)) {
    if (isOn) await tap(row, name, 'switch');
  }
}

async function addLevel(page, level, at) {
  if (at > 0) await tap(page, 'Add a level');
  const row = named(page, 'group', `Level ${at + 1}`);
  const { name, places, price } = level;
  await fill(row, { 'Level name': name, Places: places, Price: price });
  if (!price) await tap(row, 'Free', 'switch');
  await fillMore(
    row,
    /^Door sales/,
    { 'Sales start': level.salesStart, 'Sales end': level.salesEnd },
    { 'Sold at the door': level.atDoor, Hidden: level.hidden },
  );
}

async function addItem(page, item, at) {
  await tap(page, 'Add an item');
  const row = named(page, 'group', `Item ${at + 1}`);
  await fill(row, {
    'Item name': item.name,
    'Per ticket': item.perTicket,
    Sizes: item.sizes?.join(', '),
  });
  if (item.levels) await pickOnly(row, 'Comes with these levels', item.levels);
  const stocks = item.sizes
    ? item.sizes.map(size => [
        `${size} in stock`,
        item.stock?.[size] ?? item.stock,
      ])
    : [['In stock', item.stock]];
  await fillMore(row, /^Daily limit/, {
    'Per day': item.perDay,
    ...Object.fromEntries(stocks),
  });
}

async function fillStation(row, station) {
  const { name, entry, levels, items, opens, closes, capacity } = station;
  await fill(row, { 'Station name': name });
  if (entry) await tap(row, ENTRIES[entry], 'radio');
  if (levels) await pickOnly(row, 'Open to', levels);
  if (items) await pickOnly(row, 'Items given here', items);
  await fillMore(row, /^Hours/, {
    Opens: opens,
    Closes: closes,
    'Room for': capacity,
  });
}

async function addStation(page, station, at) {
  await tap(page, 'Add an entrance, area or item desk');
  await page.getByRole('button', { name: PURPOSES[station.purpose] }).click();
  await fillStation(named(page, 'group', `Station ${at + 2}`), station);
}

async function addQuestion(page, question, at) {
  await tap(page, 'Add a question');
  const row = named(page, 'group', `Question ${at + 1}`);
  const { label, options, tickBox, required, showAtDoor, staffOnly } = question;
  await fill(row, { 'What to ask': label, Options: options?.join('\n') });
  if (tickBox) await tap(row, 'A tick box', 'radio');
  if (required) await tap(row, 'Required', 'switch');
  if (showAtDoor) await tap(row, 'Show at the door', 'switch');
  if (staffOnly) await tap(row, 'Not asked: you fill it in', 'switch');
}

async function addAll(page, add, rows = []) {
  for (const [at, row] of rows.entries()) await add(page, row, at);
}

/** What clocks in Madrid show `hours` from now, as a time field takes it. */
export const wallTimeIn = hours =>
  toWallTime(Date.now() + hours * HOUR_MS, 'Europe/Madrid');

/**
 * Publishes an event in Madrid from an organizer's page, and gives its id. It
 * began an hour ago and lasts `days`, unless `starts` and `ends` say otherwise.
 * Levels and items are named by their names, and a level with no price is free.
 *
 *     levels: [{ name, places, price, atDoor, hidden, salesStart, salesEnd }]
 *     items: [{ name, perTicket, perDay, sizes, stock: n | { [size]: n }, levels }]
 *     stations: [{ purpose, name, entry, levels, items, opens, closes, capacity }]
 *     main: as a station, with no purpose
 *     questions: [{ label, options, tickBox, required, showAtDoor, staffOnly }]
 */
export async function createEvent(page, url, event) {
  const { days = 1, starts = wallTimeIn(-1) } = event;
  // On a busy machine its first load outlasts the app's patience.
  await loadGazetteer();
  await page.goto(`${url}/app/editor`);
  await fill(page, {
    Title: event.title,
    City: 'Madrid',
    Starts: starts,
    Ends: event.ends ?? shiftWall(starts, (days * 24 - 14) * HOUR_MS),
  });
  await addAll(page, addLevel, event.levels);
  await addAll(page, addItem, event.items);
  await addAll(page, addStation, event.stations);
  if (event.main) {
    const row = named(page, 'group', 'Main entrance');
    await row.getByRole('button').first().click();
    await fillStation(row, event.main);
  }
  await fill(page, { 'A new day starts at': event.dayStartsAt });
  if (event.staffTakePayment) {
    await tap(page, 'Staff may take payment', 'switch');
  }
  await addAll(page, addQuestion, event.questions);
  await tap(page, 'Publish');
  await page.waitForURL(/\/organize\/[\da-f-]+$/);
  return page.url().split('/').at(-1);
}
