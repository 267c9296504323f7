// What each release stored must open whole with today's code.
import assert from 'node:assert/strict';
import { copyFile, readFile, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import pg from 'pg';
import { startPostgres } from '../server/testing/postgres.js';
import { apiClient, freshEnv, openServer } from '../server/testing/server.js';
import { eventually, staffAt } from './support/door.js';
import { FIXTURES, countRows } from './support/fixtures.js';
import { openLink } from './support/link.js';
import { openNativeDoor } from './support/nativeDoor.js';
import { launchBrowser, newPhone } from './support/phone.js';

const readJson = async (...parts) =>
  JSON.parse(await readFile(path.join(...parts)));

/** Serves on the day of the fixture, as sessions and lists expire. */
async function serve(t, env, known) {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(known.madeAt) });
  const server = await openServer(env);
  t.after(async () => {
    await server.close();
    await rm(env.DATA_DIR, { recursive: true });
  });
  const organizer = apiClient(server.url, known.organizer.token);
  return {
    ...known,
    server,
    api: apiClient(server.url, known.staff.token),
    counts: expected =>
      eventually(async () => {
        const { body } = await organizer.get(`/events/${known.eventId}/door`);
        const { checkedIn, flagged, promoItems } = body;
        return { checkedIn, flagged, given: promoItems[0].given };
      }, expected),
  };
}

async function serveSqlite(t, folder) {
  const env = await freshEnv(null);
  for (const file of ['foyer.sqlite', 'phone.sqlite']) {
    await copyFile(path.join(folder, file), path.join(env.DATA_DIR, file));
  }
  return serve(t, env, await readJson(folder, 'sqlite.json'));
}

async function servePostgres(t, folder) {
  const postgres = await startPostgres();
  process.once('exit', postgres.remove);
  const env = await freshEnv(postgres.url);
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query(await readFile(path.join(folder, 'foyer.sql'), 'utf8'));
  await client.end();
  return serve(t, env, await readJson(folder, 'postgres.json'));
}

const BEFORE_OUTBOX = { checkedIn: 1, flagged: 0, given: 1 };
const WITH_OUTBOX = { checkedIn: 2, flagged: 0, given: 3 };

async function assertServerIsWhole({ server, api, rows, tickets, counts }) {
  const found = await countRows(server.db);
  const shrunk = Object.keys(rows).filter(name => !(found[name] >= rows[name]));
  assert.deepEqual(shrunk, []);
  const { body } = await api.get('/me/tickets');
  const named = list => new Set(list.map(it => it.holderName + it.code));
  assert.deepEqual(named(body.tickets), named(tickets));
  await counts(BEFORE_OUTBOX);
}

for (const version of await readdir(FIXTURES)) {
  const folder = path.join(FIXTURES, version);

  describe(`what ${version} stored`, () => {
    test('in SQLite keeps its rows, sessions, tickets and counts', async t =>
      assertServerIsWhole(await serveSqlite(t, folder)));

    test('in PostgreSQL keeps its rows, sessions, tickets and counts', async t =>
      assertServerIsWhole(await servePostgres(t, folder)));

    test('on a phone opens offline, and its outbox then arrives', async t => {
      const kept = await serveSqlite(t, folder);
      const phone = await openNativeDoor({
        file: path.join(kept.server.env.DATA_DIR, 'phone.sqlite'),
        user: kept.staff.user,
        eventId: kept.eventId,
      });
      const { door } = phone;
      try {
        await eventually(() => door.status().waiting, 2);
        assert.deepEqual(
          kept.tickets
            .map(({ code }) => door.card(door.scan(code)))
            .map(card => [card.ticket.holderName, Boolean(card.checkin)]),
          kept.tickets.map(({ holderName }, at) => [holderName, at < 2]),
        );
        await kept.counts(BEFORE_OUTBOX);

        phone.api = kept.api;
        door.sync();
        await kept.counts(WITH_OUTBOX);
      } finally {
        phone.close();
      }
    });

    test('in a browser shows its tickets and door offline, and its outbox then arrives', async t => {
      const kept = await serveSqlite(t, folder);
      const link = await openLink(t, kept.server.url);
      const stored = await readJson(folder, 'browser.json');
      const browser = await launchBrowser(['--disable-gpu']);
      const page = await newPhone(t, browser, {
        storageState: { origins: [{ origin: link.url, ...stored }] },
      });
      t.after(() => browser.close());
      await page.clock.setSystemTime(kept.madeAt);
      const phone = staffAt(page, { link });
      link.stopPushes();
      link.meddle(({ url }) => !url.startsWith('/app/') && 'lose request');

      await page.goto(`${link.url}/app/tickets`);
      for (const { holderName } of kept.tickets) {
        await page.getByRole('button', { name: holderName }).waitFor();
      }
      await page.goto(`${link.url}/app/doors/${kept.eventId}`);
      await phone.sees('2 waiting');
      await phone.sees('2 of 4 in');
      await phone.type(kept.tickets[3].code);
      await phone.reads('Valid ticket', kept.tickets[3]);
      await kept.counts(BEFORE_OUTBOX);

      link.meddle(() => {});
      await kept.counts(WITH_OUTBOX);
    });
  });
}
