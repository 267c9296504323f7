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
import { editEvent } from '../../server/workflows/eventEdit.js';
import { noteAdoption, noteArrival, noteCode, startModel } from './model.js';

// A disk in memory makes the syncs free.
const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

/** Every route that a history calls. A server with these alone starts sooner. */
export const DOOR_ROUTES = [
  addTicketRoutes,
  addStaffRoutes,
  addDoorRoutes,
  addOverviewRoutes,
];

// By list of guests: what was seeded, and the database file that holds it.
const templates = new WeakMap();

// The servers of one process share a cache that is keyed by `updatedAt`, and
// every history starts at the same time. So each edit gets a stamp of its own.
let lastEdit = Date.parse('2100-01-01');
function makeNextEditUnique({ db }) {
  lastEdit += 10;
  const updatedAt = new Date(lastEdit).toISOString();
  return db.updateTable('events').set({ updatedAt }).execute();
}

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

  if (!templates.has(guests)) {
    await start();
    const made = await seed(app.services, guests);
    templates.set(guests, { made, file: await copyDatabase() });
  }
  const template = templates.get(guests);
  await startFrom(template.file);
  const seeded = structuredClone(template.made);
  const { people, event, roles } = seeded;
  model = startModel(seeded);
  let backup = { file: template.file, model: structuredClone(model) };
  const roleOf = user => roles.find(({ userId }) => userId === user.id);

  return {
    ...seeded,
    start,
    stop,
    request,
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
    model: () => model,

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

    async sell(id) {
      const answer = await request(people.bea, 'POST', '/registrations', {
        id,
        eventId: event.id,
        levelId: event.vip.id,
        attendees: [{ name: 'Late Buyer', email: people.bea.email }],
      });
      const ticket = answer?.body.tickets?.[0];
      if (ticket) noteCode(model, ticket);
      return ticket;
    },
    async cancel({ id }) {
      const answer = await request(
        people.olga,
        'POST',
        `/tickets/${id}/cancel`,
      );
      if (answer?.status === 200) model.cancelledTickets.add(id);
    },
    async removeFromStaff(user) {
      const answer = await request(
        people.olga,
        'DELETE',
        `/staff/${roleOf(user).id}`,
      );
      if (answer) model.removedStaff.add(user.id);
    },
    async takeBack(user) {
      if (!app || !model.removedStaff.delete(user.id)) return;
      pages.clear();
      await app.services.db
        .updateTable('staffRoles')
        .set({ status: 'active' })
        .where('id', '=', roleOf(user).id)
        .execute();
    },
    async adopt(user) {
      const url = `/events/${event.id}/door/adopt`;
      const answer = await request(people.olga, 'POST', url, {
        byUserId: user.id,
      });
      if (answer?.status === 200) noteAdoption(model, user);
    },
    /** The server may refuse a limit that would raise a flag. */
    async setLimit(item, perTicket) {
      if (!app) return;
      pages.clear();
      await makeNextEditUnique(app.services);
      const limits = { ...model.limits, [item.id]: perTicket };
      const promoItems = [event.shirt, event.drink].map(({ id, name }) => ({
        id,
        name,
        perTicket: limits[id],
      }));
      try {
        await editEvent(app.services, people.olga.id, event.id, { promoItems });
        model.limits = limits;
      } catch (error) {
        if (!error.word) throw error;
      }
    },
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
          const { body: ticket } = await request(to, 'GET', `/tickets/${id}`);
          if (ticket.code) noteCode(model, ticket);
          return ticket;
        }
      }
      return null;
    },
    storedActions: () =>
      app.services.db.selectFrom('doorActions').selectAll().execute(),

    heldActions: () =>
      app.services.db.selectFrom('heldActions').selectAll().execute(),

    async close() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}
