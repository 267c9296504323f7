import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { findReferences } from '../../../rules/references.js';
import { insertMany } from './dialect.js';
import { up as createUsers } from './migrations/01-accounts.js';
import { up as createEvents } from './migrations/03-events.js';
import { up as createTickets } from './migrations/05-tickets.js';
import { up } from './migrations/35-orders.js';
import { pluck } from './rows.js';
import { sqliteDialect } from './sqlite.js';
import { createDatabase } from '../../testing/postgres.js';
import { eventRow } from '../../testing/seed.js';
import { selectTickets } from '../../features/tickets/queries.js';

async function openEmptyDatabase() {
  const url = process.env.TEST_POSTGRES_URL;
  if (!url) return new Kysely({ dialect: sqliteDialect(':memory:') });
  const pool = new pg.Pool({ connectionString: await createDatabase(url) });
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Stores rows without the columns that later releases added. */
async function insertAsReleased(db, table, rows) {
  const { columns } = (await db.introspection.getTables()).find(
    ({ name }) => name === table,
  );
  const released = row =>
    Object.fromEntries(columns.map(({ name }) => [name, row[name]]));
  await insertMany(db, table, rows.map(released));
}

test("0.1.0's orders get a reference and a price, and its tickets their history", async t => {
  const db = await openEmptyDatabase();
  t.after(() => db.destroy());
  for (const create of [createUsers, createEvents, createTickets])
    await create(db);
  const event = eventRow('olga');
  const common = {
    ...{
      eventId: event.id,
      createdAt: event.updatedAt,
      position: 0,
      version: 0,
    },
    ...{
      name: '',
      displayName: '',
      holderName: '',
      searchKey: '',
      code: '',
      codeHash: '',
    },
    ...{ quantity: 1, sold: 1, promoItemIds: [], answers: {}, locale: 'en' },
  };
  const store = (table, ...rows) =>
    insertAsReleased(
      db,
      table,
      rows.map(row => ({ ...common, ...row })),
    );
  await store('users', { id: 'olga', isOrganizer: true });
  await store('events', event);
  await store(
    'levels',
    { id: 'paid', priceText: '€20', free: false },
    { id: 'free', priceText: '€5', free: true },
  );
  for (const [id, levelId, paymentStatus, holderEmail, formerCodeHashes] of [
    ['1', 'paid', 'pending', 'ada@example.com', []],
    ['2', 'free', 'waived', 'ben@example.com', ['old']],
    ['3', 'free', 'pending', '', []],
  ]) {
    await store('registrations', {
      id,
      levelId,
      paymentStatus,
      status: 'active',
    });
    const ticket = { id, levelId, holderEmail, formerCodeHashes };
    await store('tickets', { ...ticket, registrationId: id, status: 'valid' });
  }

  await db.transaction().execute(up);
  const tickets = await selectTickets(db).orderBy('tickets.id').execute();
  assert.deepEqual(
    tickets.map(each => [each.priceText, each.transferred, each.erased]),
    [
      ['€20', false, false],
      ['', true, false],
      ['€5', false, true],
    ],
  );
  const references = findReferences(pluck(tickets, 'reference').join());
  assert.equal(new Set(references).size, 3);
});
