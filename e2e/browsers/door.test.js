// The door's main path in the two engines that are not Chromium's.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seedEvent, seedTickets } from '../../server/testing/seed.js';
import { startServer } from '../../server/testing/server.js';
import { qrPicture } from '../support/camera.js';
import { eventually } from '../support/door.js';
import { COMMANDS, launch } from './launch.js';
import { openRemote } from './remote.js';

const server = await startServer();
after(server.close);

const pictureOf = async ({ code }) =>
  `data:image/png;base64,${(await qrPicture(code)).toString('base64')}`;

async function openDoor(t, browser) {
  const organizer = await server.newUser({ isOrganizer: true });
  const event = await seedEvent(server, organizer.user.id);
  const guests = ['Ada', 'Ben', 'Cai'].map(name => ({ name }));
  const tickets = await seedTickets(server.services, event.plain, guests);
  const remote = await openRemote(t, server.url, organizer);
  const profile = mkdtempSync(path.join(tmpdir(), 'foyer-browser-'));
  const start = () =>
    launch(browser, profile, `${remote.url}/app/doors/${event.id}`);
  let quit = start();
  t.after(async () => {
    await quit();
    rmSync(profile, { recursive: true, maxRetries: 10 });
    assert.deepEqual(remote.crashes, []);
  });

  const sees = words =>
    eventually(async () => {
      const text = (await remote.ask('text')) ?? 'No page is open.';
      return text.split('\n').includes(words) ? words : text;
    }, words);
  return {
    ...remote,
    tickets,
    sees,
    async tap(name) {
      // As long as a person looks at a new button; the app ignores a quicker tap.
      await sleep(600);
      await eventually(() => remote.ask('tap', name), true);
    },
    async restart() {
      await quit();
      quit = start();
    },
    checkedIn: async () =>
      (await organizer.get(`/events/${event.id}/door`)).body.checkedIn,
  };
}

for (const browser of Object.keys(COMMANDS)) {
  test(`in ${browser} a door scans, and keeps its list and outbox through a reload and a restart`, async t => {
    const door = await openDoor(t, browser);
    const [ada, ben, cai] = door.tickets;
    async function admit(count) {
      await door.sees('Valid ticket');
      await door.tap('Check in');
      await door.sees(`${count} of 3 in`);
    }
    await door.sees('0 of 3 in');
    await door.ask('choosePicture', await pictureOf(ada));
    await door.tap('Picture');
    await admit(1);
    await eventually(door.checkedIn, 1);
    await eventually(() => door.ask('hasOfflineCopy'), true);

    door.setOnline(false);
    await door.ask('reload');
    await door.sees('Search by name');
    await door.sees('1 of 3 in');
    await door.ask('holdUp', await pictureOf(ben));
    await admit(2);
    await door.sees('1 waiting');

    await door.restart();
    await door.sees('Search by name');
    await door.sees('1 waiting');
    await door.ask('choosePicture', await pictureOf(cai));
    await door.tap('Picture');
    await admit(3);
    assert.equal(await door.checkedIn(), 1);
    door.setOnline(true);
    await eventually(door.checkedIn, 3);
  });
}
