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
import { addOverviewRoutes } from '../../server/features/overview/routes.js';
import { addDoorRoutes } from '../../server/features/door/routes.js';
import { addStaffRoutes } from '../../server/features/staff/routes.js';
import { addTicketRoutes } from '../../server/features/tickets/routes.js';
import { sqliteFile } from '../../server/platform/database/open.js';
import {
  seedEvent,
  seedStaff,
  seedTickets,
} from '../../server/testing/seed.js';
import { noteArrival, startModel } from './model.js';
import { createOffice, saveSetup } from './office.js';
import { festivalSetup, plainSetup } from './setups.js';

// A disk in memory makes the syncs free.
const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

/** Every route that a history calls. A server with these alone starts sooner. */
export const DOOR_ROUTES = [
  addTicketRoutes,
  addStaffRoutes,
  addDoorRoutes,
  addOverviewRoutes,
];

// For each kind of venue: what was seeded, and the database file that holds it.
const templates = new Map();

async function seed(services, guests, isFestival) {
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
  const tickets = [];
  // At a festival the second order is unpaid, and the third is of the plain level.
  const orders = isFestival
    ? [
        [event.vip, 'paid', attendees.slice(0, 2)],
        [event.vip, 'pending', attendees.slice(2, 4)],
        [event.plain, 'pending', attendees.slice(4)],
      ]
    : [[event.vip, 'paid', attendees]];
  for (const [level, paymentStatus, holders] of orders) {
    const order = { buyerId: bea.id, perOrder: 2, paymentStatus };
    for (const ticket of await seedTickets(services, level, holders, order)) {
      tickets.push({ ...ticket, isPaid: paymentStatus === 'paid' });
    }
  }
  const setup = (isFestival ? festivalSetup : plainSetup)(event);
  if (isFestival) await saveSetup(services, olga, event, setup);
  const [foreign] = await seedTickets(services, elsewhere.vip, [
    { name: 'Fay' },
  ]);
  return { people, event, setup, roles, tickets, foreign };
}

export async function openVenue({ guests, only, isFestival }) {
  const folder = mkdtempSync(path.join(SCRATCH, 'foyer-simulation-'));
  const config = readConfig({ DATA_DIR: folder, RATE_LIMITS: 'off' });
  const backupFile = path.join(folder, 'backup.sqlite');
  const sockets = new Set();
  let app = null;
  let model;
  // Most requests are polls that find nothing new. Until the next write, one
  // that was asked before gets the same page.
  const pages = new Map();

  async function start() {
    if (app) return;
    pages.clear();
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

  async function ask({ token }, method, url, payload) {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await app.inject({ method, url, payload, headers });
    assert.doesNotMatch(answer.body, /route does not exist/, url);
    assert.ok(answer.statusCode < 500, `${url} failed.`);
    await nextTurn();
    return { status: answer.statusCode, body: answer.body && answer.json() };
  }

  async function poll(user, url) {
    const key = user.id + url;
    if (!pages.has(key)) pages.set(key, await ask(user, 'GET', url));
    const { status, body } = structuredClone(pages.get(key));
    return { status, body: { ...body, serverTime: new Date().toISOString() } };
  }

  /** Gives `{ status, body }`, or null while the server is down. */
  async function request(user, method, url, payload) {
    if (!app) return null;
    if (only && url.includes('/codes?')) return poll(user, url);
    if (method !== 'GET' && !url.includes('/devices/')) pages.clear();
    const answer = await ask(user, method, url, payload);
    if (url === '/checkins') {
      answer.body.results?.forEach(({ outcome }, at) => {
        if (outcome !== 'refused')
          noteArrival(model, user, payload.actions[at]);
      });
    }
    return answer;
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

  const key = JSON.stringify([guests, isFestival]);
  if (!templates.has(key)) {
    await start();
    const made = await seed(app.services, guests, isFestival);
    templates.set(key, { made, file: await copyDatabase() });
  }
  const template = templates.get(key);
  await startFrom(template.file);
  const seeded = structuredClone(template.made);
  const { event } = seeded;
  model = startModel(seeded);
  let backup = { file: template.file, model: structuredClone(model) };
  const rowsOf = table =>
    app.services.db.selectFrom(table).selectAll().execute();
  const shared = {
    ...seeded,
    request,
    model: () => model,
    rowsOf,
    storedActions: () => rowsOf('doorActions'),
    /** Calls `work` with the server's own parts, unless it is down. */
    async withServices(work) {
      pages.clear();
      return app && work(app.services);
    },
  };

  return {
    ...shared,
    ...createOffice(shared),
    start,
    stop,
    services: () => app.services,
    async backUp() {
      if (app)
        backup = { file: await copyDatabase(), model: structuredClone(model) };
    },
    /** Goes back to the last backup, or else to the seed. */
    restore() {
      model = structuredClone(backup.model);
      return startFrom(backup.file);
    },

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
      socket.send(
        JSON.stringify({ type: 'door.watch', eventId: event.id, form: 'slim' }),
      );
      await nextTurn();
      return drop;
    },

    async close() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}
