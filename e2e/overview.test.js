import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { exportName } from '../rules/guests.js';
import { action, secondsAgo, seedDoor } from '../server/testing/door.js';
import { startServer } from '../server/testing/server.js';
import { launchBrowser, newPhone } from './support/phone.js';

const server = await startServer();
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

async function openOverview(t, door, as = door.organizer) {
  const page = await newPhone(t, browser, { as });
  await page.goto(`${server.url}/app/doors/${door.event.id}/overview`);
  return page;
}

const seen = (page, role, name) => page.getByRole(role, { name }).waitFor();
const tap = (page, role, name) => page.getByRole(role, { name }).click();

test('the numbers follow the door by themselves, and say when they are old', async t => {
  const door = await seedDoor(server, 3);
  const page = await openOverview(t, door);
  await seen(page, 'heading', '0 of 3 in');

  const shirt = { promoItemId: door.event.shirt.id, count: 1 };
  await door.send(
    action('checkin', door.ticket),
    action('handout', door.ticket, shirt),
  );
  await seen(page, 'heading', '1 of 3 in');
  await seen(page, 'group', 'VIP: 1 of 3');
  await seen(page, 'img', /Chart of arrivals/);
  await tap(page, 'button', 'T-shirt by Shirt size');
  await seen(page, 'group', 'M: 1 given · 2 owed');

  await page.context().setOffline(true);
  await page.getByText(/These numbers are from .+ No connection/).waitFor();
  await seen(page, 'heading', '1 of 3 in');
});

test('the organizer reads a flag and marks it handled', async t => {
  const door = await seedDoor(server);
  await door.organizer.post('/checkins', {
    ...door.sender,
    actions: [action('checkin', door.ticket, { at: secondsAgo(600) })],
  });
  await door.send(action('checkin', door.ticket));
  const page = await openOverview(t, door);

  await tap(page, 'button', /1 flag to handle/);
  await page.getByText(/^Let in by Sam/).waitFor();
  await page.getByText(/^Already let in by Olga/).waitFor();
  await tap(page, 'button', 'Mark handled: Guest 0');
  await page.getByText('Nothing to handle').waitFor();
  await tap(page, 'radio', 'Handled');
  await seen(page, 'button', 'Open again: Guest 0');
  assert.deepEqual(
    (await door.stored()).map(({ handled }) => handled),
    [false, true],
  );
});

test('one tap adopts the actions of removed staff', async t => {
  const door = await seedDoor(server, 2);
  await door.organizer.delete(`/staff/${door.role.id}`);
  await door.send(...door.tickets.map(ticket => action('checkin', ticket)));
  const page = await openOverview(t, door);
  await seen(page, 'heading', '0 of 2 in');

  await tap(page, 'radio', 'Flags');
  await tap(page, 'button', 'Adopt 2 actions');
  await page.getByText('Nothing to handle').waitFor();
  await tap(page, 'radio', 'Summary');
  await seen(page, 'heading', '2 of 2 in');
});

test('the organizer discards what removed staff sent, and no more is taken', async t => {
  const door = await seedDoor(server, 2);
  await door.organizer.delete(`/staff/${door.role.id}`);
  await door.send(action('checkin', door.ticket));
  const page = await openOverview(t, door);

  await tap(page, 'button', /1 flag to handle/);
  await tap(page, 'button', 'Discard, and take no more');
  await tap(page, 'button', /^Discard$/);
  await page.getByText('Nothing to handle').waitFor();
  const [later] = await door.send(action('checkin', door.tickets[1]));
  assert.equal(later.outcome, 'refused');
});

test('the log downloads as a CSV that Excel reads', async t => {
  const door = await seedDoor(server);
  await door.send(action('checkin', door.ticket));
  const page = await openOverview(t, door);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'button', 'Export the log (CSV)'),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.equal(
    download.suggestedFilename(),
    exportName(door.event, 'door-log', 'csv'),
  );
  assert.equal(csv[0], '\uFEFF');
  const [{ holderName, by }] = parse(csv, { bom: true, columns: true });
  assert.deepEqual([holderName, by], ['Guest 0', 'Sam']);
});

test('staff see which phone is behind, but neither flags nor the log', async t => {
  const door = await seedDoor(server);
  const { eventId, deviceId } = door.sender;
  await door.staff.put(`/events/${eventId}/devices/${deviceId}`, {
    listComplete: false,
    waiting: 12,
  });
  const page = await openOverview(t, door, door.staff);
  await seen(page, 'heading', '0 of 1 in');
  assert.equal(await page.getByText(/Flags|Export/).count(), 0);

  await tap(page, 'button', /1 phone is behind/);
  await page.getByText('List incomplete').waitFor();
  await page.getByText('12 actions were waiting').waitFor();
});
