import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  seedEvent,
  seedStaff,
  seedTickets,
} from '../../server/testing/seed.js';
import { startServer } from '../../server/testing/server.js';
import { attachCamera, soundsPlayed } from './camera.js';
import { openLink } from './link.js';
import { LAPTOP, PATIENCE_MS, launchBrowser, newPhone } from './phone.js';

/** Waits until `read()` gives `expected`. */
export async function eventually(read, expected) {
  const end = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return assert.deepEqual(await read(), expected);
    } catch (error) {
      if (performance.now() > end) throw error;
      await sleep(50);
    }
  }
}

function countTaps() {
  if (window.tapsTaken === undefined) {
    const add = step => {
      window.tapsTaken += step;
    };
    window.addEventListener('pointerup', () => add(1), true);
    const { debug } = console;
    // eslint-disable-next-line no-console -- the app logs each tap that it ignores
    console.debug = line => {
      if (line.startsWith('A tap came too soon')) add(-1);
      debug(line);
    };
  }
  window.tapsTaken = 0;
}

/** What staff do on a page that shows the Check-in screen. */
export function staffAt(page, { link, camera }) {
  page.setDefaultTimeout(PATIENCE_MS);
  const card = page.getByRole('region', { name: 'Ticket' });
  const button = name => page.getByRole('button', { name, exact: true });
  const phone = {
    page,
    link,
    camera,
    card,
    button,
    tap: name => button(name).tap(),
    sees: text => page.getByText(text, { exact: true }).first().waitFor(),
    /** Waits for a card with this headline, and for this holder if given. */
    async reads(headline, holder) {
      // Only its top: the rest names the holder's companions too.
      await card
        .getByRole('alert')
        .filter({ hasText: holder?.holderName ?? '' })
        .getByRole('heading', { name: headline, exact: true })
        .waitFor();
    },
    /** The colour behind the headline, as `#RRGGBB`. */
    async colour() {
      const rgb = await card
        .getByRole('alert')
        .evaluate(top => getComputedStyle(top).backgroundColor);
      const bytes = Buffer.from(rgb.match(/\d+/g).map(Number));
      return `#${bytes.toString('hex').toUpperCase()}`;
    },
    item: name => card.getByRole('checkbox', { name }),
    sounds: () => soundsPlayed(page),
    hears: sound =>
      eventually(async () => (await phone.sounds()).at(-1), sound),
    takeAway: () => camera.takeAway(),
    /** As a keyboard-type scanner sends a code. */
    async type(text, end = 'Enter') {
      await page.keyboard.type(text);
      await page.keyboard.press(end);
    },
    async checkIn(ticket) {
      await camera.show(ticket.code);
      await phone.reads('Valid ticket', ticket);
      await phone.tap('Check in');
      await phone.reads('Checked in', ticket);
    },
    setMode: name => page.getByRole('radio', { name, exact: true }).tap(),
    /** A search hit, a companion or a station, by the start of its name. */
    row: name => page.getByRole('button', { name: new RegExp(`^${name}`) }),
    async search(text) {
      await phone.tap('Search by name');
      await page.getByLabel('Name or e-mail').fill(text);
    },
    /** Types into the open search until it finds this name: its table loads late. */
    finds: (text, name) =>
      eventually(async () => {
        const field = page.getByLabel('Name or e-mail');
        await field.clear();
        await field.fill(text);
        return phone.row(name).count();
      }, 1),
    async pickStation(name) {
      await phone.sees('Where are you working?');
      await phone.row(`${name}(?!: change)`).tap();
      await phone.row(`${name}.*: change station`).waitFor();
    },
    /** How many taps the app took while `work` ran. */
    async tapsDuring(work) {
      await page.evaluate(countTaps);
      await work();
      return page.evaluate(() => window.tapsTaken);
    },
    hasList: () => page.getByText(/^List: (just now|.* ago)$/).waitFor(),
    /** Waits until the app and its decoder are kept for use with no network. */
    hasApp: () =>
      page.waitForFunction(() => navigator.serviceWorker.controller),
    async goOffline() {
      await phone.hasApp();
      link.cut();
      await page.context().setOffline(true);
      await phone.sees('Offline');
    },
    async goOnline() {
      link.mend();
      await page.context().setOffline(false);
    },
  };
  return phone;
}

/**
 * Gives a test file one server and one browser. `newDoor(t)` then makes an event
 * with an organizer, and the means to sell its tickets and to staff its door.
 */
export async function doorTests() {
  const server = await startServer();
  const browsers = [];
  async function launch(args = []) {
    // An emulated GPU spends whole cores on drawing the camera.
    const browser = await launchBrowser(['--disable-gpu', ...args]);
    browsers.push(browser);
    return browser;
  }
  const sharedBrowser = await launch();
  after(() => Promise.all([server, ...browsers].map(part => part.close())));

  const newOrganizer = () =>
    server.newUser({ displayName: 'Olga', isOrganizer: true });

  function doorOf(t, organizer, event) {
    const door = {
      server,
      organizer,
      event,
      path: `/app/doors/${event.id}`,
      /** `level` is `plain`, `vip` or a level's name; an attendee may be just a name. */
      sell: (level, attendees, order) =>
        seedTickets(
          server.services,
          event[level] ?? event.levels.find(({ name }) => name === level),
          attendees.map(name => (name.name ? name : { name })),
          order,
        ),
      /** Edits the event as its organizer. */
      async edit(changes) {
        const { status, body } = await organizer.put(
          `/events/${event.id}`,
          changes,
        );
        assert.equal(status, 200, JSON.stringify(body));
      },
      /** Sends actions as done, from another phone. */
      record: (...actions) =>
        organizer.post('/checkins', {
          eventId: event.id,
          deviceId: randomUUID(),
          actions,
        }),
      summary: async () =>
        (await organizer.get(`/events/${event.id}/door`)).body,
      async hire(displayName) {
        const staff = await server.newUser({ displayName });
        const role = await seedStaff(server, event.id, staff.user);
        return { ...staff, role };
      },
      /** A signed-in phone that has opened nothing yet. `cameraArgs` are Chromium's. */
      async phoneOf(as, options = {}) {
        const { cameraArgs, ...context } = options;
        const browser = cameraArgs ? await launch(cameraArgs) : sharedBrowser;
        const page = await newPhone(t, browser, { as, ...context });
        const link = await openLink(t, server.url);
        const camera = cameraArgs ? null : await attachCamera(page.context());
        return staffAt(page, { link, camera });
      },
      /** A phone at the door with its list: a user's, or new staff's by name. */
      async open(who = 'Sam', options = {}) {
        const as = who.token ? who : await door.hire(who);
        const phone = await door.phoneOf(as, options);
        await phone.page.goto(phone.link.url + door.path);
        await Promise.all([phone.hasList(), phone.hasApp()]);
        return phone;
      },
      /** Waits for these counts in the organizer's summary. */
      counts: expected =>
        eventually(async () => {
          const body = await door.summary();
          const given = ({ id }) =>
            body.promoItems.find(item => item.id === id).given;
          const all = {
            ...body,
            shirts: given(event.shirt),
            drinks: given(event.drink),
          };
          return Object.fromEntries(
            Object.keys(expected).map(name => [name, all[name]]),
          );
        }, expected),
      /** The ticket as the server now has it for doors. */
      rowOf: async ({ codeHash }) =>
        (await organizer.get(`/events/${event.id}/codes/${codeHash}`)).body
          .ticket,
      statusOf: async ticket => (await door.rowOf(ticket)).status,
      storedActions: () =>
        server.db
          .selectFrom('doorActions')
          .select(['kind', 'flag'])
          .where('eventId', '=', event.id)
          .orderBy('at')
          .execute(),
    };
    return door;
  }

  async function newDoor(t, fields) {
    const organizer = await newOrganizer();
    return doorOf(
      t,
      organizer,
      await seedEvent(server, organizer.user.id, fields),
    );
  }

  /** A door whose event `create(page, url)` makes, on the organizer's `laptop`. */
  newDoor.madeBy = async (t, create) => {
    const organizer = await newOrganizer();
    const laptop = await newPhone(t, sharedBrowser, {
      as: organizer,
      ...LAPTOP,
    });
    const { body } = await organizer.get(
      `/events/${await create(laptop, server.url)}`,
    );
    return Object.assign(doorOf(t, organizer, body), { laptop });
  };
  return newDoor;
}

/** Opens the overview on the organizer's laptop, and waits for these texts. */
export async function overviewOf({ laptop, server, path }, texts) {
  await laptop.goto(`${server.url}${path}/overview`);
  for (const text of texts) await laptop.getByText(text).first().waitFor();
}

/** The theme's colours for verdicts. */
export const [GREEN, AMBER, RED, GREY] = [
  '#0B7A35',
  '#FFC42E',
  '#C01010',
  '#55546A',
];
