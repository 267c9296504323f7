import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFile, readFile, rm } from 'node:fs/promises';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { action, outcomes } from '../../testing/door.js';
import { apiClient, freshEnv, openServer } from '../../testing/server.js';

const fixture = name =>
  new URL(`../../../e2e/fixtures/0.1.0/${name}`, import.meta.url);

/** 0.1.0's database, not yet migrated: `{ known, run(sql) -> rows, close }`. */
async function openReleased(env) {
  const facts = env.DATABASE_URL ? 'postgres.json' : 'sqlite.json';
  const known = JSON.parse(await readFile(fixture(facts)));
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(await readFile(fixture('foyer.sql'), 'utf8'));
    await client.query('set search_path = public');
    const run = async sql => (await client.query(sql)).rows;
    return { known, run, close: () => client.end() };
  }
  const file = `${env.DATA_DIR}/foyer.sqlite`;
  await copyFile(fixture('foyer.sqlite'), file);
  const database = new Database(file);
  return {
    known,
    run: sql => database.prepare(sql).all(),
    close: () => database.close(),
  };
}

test('0.1.0’s cursors stay good, and its removed staff’s actions can be adopted', async t => {
  const env = await freshEnv();
  const { known, run, close } = await openReleased(env);
  const { eventId, staff } = known;
  const [{ version, token }] = await run(`select * from "ticketCommits"
    where "eventId" = '${eventId}' order by version desc limit 1`);
  const [late] = await run(`insert into "doorActions"
      (id, "eventId", "ticketId", kind, "codeHash", at, "byUserId", "deviceId",
       "receivedAt", void, flag, undone, handled)
    select '${randomUUID()}', "eventId", id, 'checkin', "codeHash", '${known.madeAt}',
      '${staff.user.id}', 'gate', '${known.madeAt}', 'staff_removed', 'staff_removed',
      false, true
    from tickets where "eventId" = '${eventId}' and status = 'valid' limit 1
    returning "ticketId"`);
  const [inside] = await run(
    `select * from tickets where status = 'checked_in'`,
  );
  await close();

  t.mock.timers.enable({ apis: ['Date'], now: new Date(known.madeAt) });
  const server = await openServer(env);
  t.after(async () => {
    await server.close();
    await rm(env.DATA_DIR, { recursive: true });
  });
  const organizer = apiClient(server.url, known.organizer.token);
  const route = `/events/${eventId}`;
  const mark = `${version}.${token}`;
  const changed = async () =>
    (await organizer.get(`${route}/codes?cursor=${version}.${mark}`)).body
      .tickets;

  const { ticket } = (await organizer.get(`${route}/codes/${inside.codeHash}`))
    .body;
  assert.deepEqual(
    [ticket.status, ticket.checkedInAt, ticket.version],
    ['checked_in', inside.checkedInAt, inside.version],
  );
  const { body } = await organizer.post('/checkins', {
    ...{ eventId, deviceId: 'gate', marks: [mark] },
    actions: [action('checkin', inside, { live: true })],
  });
  assert.deepEqual(outcomes(body.results), ['refused duplicate']);
  assert.deepEqual(await changed(), []);

  const { removedStaff, flagged } = (await organizer.get(`${route}/door`)).body;
  assert.deepEqual([removedStaff[0].actions, flagged], [1, 0]);
  await organizer.post(`${route}/door/adopt`, { byUserId: staff.user.id });
  assert.deepEqual(
    (await changed()).map(({ id, status }) => [id, status]),
    [[late.ticketId, 'checked_in']],
  );
});
