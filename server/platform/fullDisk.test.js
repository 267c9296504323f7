import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { action, seedDoor } from '../testing/door.js';
import { startServer } from '../testing/server.js';

test('a full SQLite file refuses writes with 503, reads on, and recovers', async t => {
  const server = await startServer({ DATABASE_URL: undefined });
  t.after(server.close);
  const { staff, sender, event, tickets, stored } = await seedDoor(server, 200);
  const actions = tickets.map(ticket => action('checkin', ticket));
  const send = () => staff.post('/checkins', { ...sender, actions });
  // SQLite raises a limit that is too low to the file's present size.
  const allowPages = pages =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.db);

  await allowPages(1);
  const { status, body } = await send();
  assert.deepEqual([status, body.error], [503, 'storage_full']);
  assert.deepEqual(await stored(), []);
  assert.equal((await staff.get(`/events/${event.id}/codes`)).status, 200);

  await allowPages(1_000_000);
  assert.equal((await send()).status, 200);
  assert.equal((await stored()).length, tickets.length);
});
