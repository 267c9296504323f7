import { sql } from 'kysely';
import { newReference } from '../../../../rules/references.js';
import { createIndex, createTable } from '../columns.js';
import { textType, updateMany } from '../dialect.js';

const ORDERS_PER_STEP = 5000;

const addColumn = (db, table, name, type, fallback) =>
  db.schema
    .alterTable(table)
    .addColumn(name, type, column =>
      fallback === undefined ? column : column.notNull().defaultTo(fallback),
    )
    .execute();

async function giveReferences(db) {
  const orders = await db
    .selectFrom('registrations')
    .select(['id', 'eventId'])
    .execute();
  const taken = new Set();
  const rows = orders.map(({ id, eventId }) => {
    let reference = newReference();
    while (taken.has(reference + eventId)) reference = newReference();
    taken.add(reference + eventId);
    return { id, reference };
  });
  while (rows.length > 0) {
    await updateMany(db, 'registrations', rows.splice(-ORDERS_PER_STEP));
  }
}

export async function up(db) {
  await addColumn(db, 'registrations', 'reference', textType(db));
  await addColumn(db, 'registrations', 'priceText', textType(db), '');
  await giveReferences(db);
  await createIndex(db, 'registrations', 'eventId', 'reference')
    .unique()
    .execute();
  // The price that an earlier order confirmed is unknown: today's is nearest.
  await sql`update registrations set "priceText" = levels."priceText"
    from levels where levels.id = registrations."levelId"
    and not (levels.free and "paymentStatus" = 'waived')`.execute(db);

  // Search keys are now made when a ticket is read.
  await db.schema.alterTable('tickets').dropColumn('searchKey').execute();
  await addColumn(db, 'tickets', 'barcodeHash', textType(db));
  await addColumn(db, 'tickets', 'transferred', 'boolean', false);
  await addColumn(db, 'tickets', 'erased', 'boolean', false);
  // Until now only a transfer replaced a code, and only erasure left no address.
  await sql`update tickets set transferred = true
    where cast("formerCodeHashes" as text) != '[]'`.execute(db);
  await sql`update tickets set erased = true
    where "holderEmail" = ''`.execute(db);

  await createTable(db, 'blockedBuyers', {
    eventId: 'text events',
    userId: 'text users',
    createdAt: 'text',
  })
    .addPrimaryKeyConstraint('blockedBuyers_key', ['eventId', 'userId'])
    .execute();
  await createIndex(db, 'blockedBuyers', 'userId').execute();
}
