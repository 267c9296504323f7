// The real server on a real SQLite file, called in-process.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { buildApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { insertUser } from '../../server/features/accounts/users.js';
import { addOverviewRoutes } from '../../server/features/door/overview/routes.js';
import { addDoorRoutes } from '../../server/features/door/routes.js';
import { addTicketRoutes } from '../../server/features/tickets/routes.js';
import { sqliteFile } from '../../server/platform/database/open.js';
import {
  seedEvent,
  seedStaff,
  seedTickets,
} from '../../server/testing/seed.js';

// A disk in memory makes the syncs free.
const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

/** Every route that a history calls. A server with these alone starts sooner. */
export const DOOR_ROUTES = [addTicketRoutes, addDoorRoutes, addOverviewRoutes];

// By list of guests: what was seeded, and the database file that holds it.
const templates = new WeakMap();

async function seed(services, guests) {
  async function person(displayName) {
    const email = `${displayName.toLowerCase()}@example.com`;
    const user = await insertUser(services.db, { email, displayName });
    return { ...user, token: await services.sessions.start(user.id) };
  }
  const people = {};
  for (const name of ['Olga', 'Sam', 'Tia', 'Uma', 'Bea', 'Rex']) {
    people[name.toLowerCase()] = await person(name);
  }
  const { olga, sam, tia, uma, bea } = people;
  const event = await seedEvent(services, olga.id);
  const elsewhere = await seedEvent(services, olga.id);
  const roles = [];
  for (const one of [sam, tia, uma]) {
    roles.push(await seedStaff(services, event.id, one));
  }
  const attendees = guests.map(name => ({
    name,
    userId: bea.id,
    answers: { [event.size.id]: 'M', [event.diet.id]: 'vegan' },
  }));
  const order = { buyerId: bea.id, perOrder: 2 };
  const tickets = await seedTickets(services, event.vip, attendees, order);
  const [foreign] = await seedTickets(services, elsewhere.vip, [
    { name: 'Fay' },
  ]);
  return { people, event, roles, tickets, foreign };
}

export async function openVenue({ guests, only }) {
  const folder = mkdtempSync(path.join(SCRATCH, 'foyer-simulation-'));
  const config = readConfig({ DATA_DIR: folder, RATE_LIMITS: 'off' });
  const backupFile = path.join(folder, 'backup.sqlite');
  const sockets = new Set();
  let app = null;

  async function start() {
    if (app) return;
    app = await buildApp(config, { print() {}, only });
    // No other process opens the file, so it need not be locked for each query.
    await sql`pragma locking_mode = exclusive`.execute(app.services.db);
    await app.ready();
  }
  async function stop() {
    sockets.forEach(drop => drop());
    const stopping = app;
    app = null;
    await nextTurn();
    await stopping?.close();
  }

  /** Gives `{ status, body }`, or null while the server is down. */
  async function request({ token }, method, url, payload) {
    if (!app) return null;
    const headers = { authorization: `Bearer ${token}` };
    const answer = await app.inject({ method, url, payload, headers });
    assert.doesNotMatch(answer.body, /route does not exist/, url);
    await nextTurn();
    return { status: answer.statusCode, body: answer.body && answer.json() };
  }

  async function copyDatabase() {
    rmSync(backupFile, { force: true });
    await sql`vacuum into ${backupFile}`.execute(app.services.db);
    return readFileSync(backupFile);
  }
  async function startFrom(file) {
    await stop();
    writeFileSync(sqliteFile(config), file);
    await start();
  }

  if (!templates.has(guests)) {
    await start();
    const made = await seed(app.services, guests);
    templates.set(guests, { made, file: await copyDatabase() });
  }
  const template = templates.get(guests);
  let backup = template.file;
  await startFrom(backup);
  const seeded = structuredClone(template.made);
  const { people, event } = seeded;

  return {
    ...seeded,
    start,
    stop,
    request,
    services: () => app.services,
    async backUp() {
      if (app) backup = await copyDatabase();
    },
    /** Goes back to the last backup, or else to the seed. */
    restore: () => startFrom(backup),

    /** A real socket that watches the door. Gives its `drop`, or null. */
    async watch({ token }, hear) {
      if (!app) return null;
      const socket = await app.injectWS(`/ws?token=${token}`);
      function drop() {
        if (!sockets.delete(drop)) return;
        socket.terminate();
        hear({ type: 'close' });
      }
      sockets.add(drop);
      socket.on('message', data => {
        const message = JSON.parse(data);
        if (sockets.has(drop) && message.type.startsWith('door.'))
          hear(message);
      });
      socket.send(JSON.stringify({ type: 'door.watch', eventId: event.id }));
      await nextTurn();
      return drop;
    },

    async sell(id) {
      const answer = await request(people.bea, 'POST', '/registrations', {
        id,
        eventId: event.id,
        levelId: event.vip.id,
        attendees: [{ name: 'Late Buyer', email: people.bea.email }],
      });
      return answer?.body.tickets?.[0];
    },
    cancel: ({ id }) => request(people.olga, 'POST', `/tickets/${id}/cancel`),
    /** Passes a ticket between Bea and Rex, and gives it with its new code. */
    async transfer({ id }) {
      const { bea, rex } = people;
      for (const [from, to] of [
        [bea, rex],
        [rex, bea],
      ]) {
        const offer = await request(from, 'POST', `/tickets/${id}/transfer`, {
          toEmail: to.email,
        });
        if (offer?.status === 201) {
          await request(to, 'POST', `/transfers/${offer.body.id}/accept`, {});
          return (await request(to, 'GET', `/tickets/${id}`)).body;
        }
      }
      return null;
    },
    storedActions: () =>
      app.services.db.selectFrom('doorActions').selectAll().execute(),

    async close() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}
