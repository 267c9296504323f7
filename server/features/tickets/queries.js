import { OFFER_MS } from '../../../rules/tickets.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { lookUp } from '../../platform/database/rows.js';

const ORDER_COLUMNS = [
  'registrations.buyerId',
  'registrations.paymentStatus',
  'registrations.reference',
  'registrations.priceText',
  'registrations.quantity',
];

/** Tickets, each with its order's buyer, payment, reference, price and size. */
export const selectTickets = db =>
  db
    .selectFrom('tickets')
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .selectAll('tickets')
    .select(ORDER_COLUMNS);

/** The same without `answers`, which can be 99% of a ticket's bytes. */
export const selectTicketsWithoutAnswers = db =>
  selectTickets(db)
    .clearSelect()
    .select(['tickets.id', 'tickets.eventId', 'tickets.levelId', 'version'])
    .select(['registrationId', 'tickets.status', 'transferred', 'erased'])
    .select(['holderUserId', 'holderName', 'holderEmail'])
    .select(['code', 'codeHash', 'barcodeHash', 'formerCodeHashes'])
    .select(ORDER_COLUMNS);

export const findTicketsWithoutAnswers = (db, ids) =>
  selectTicketsWithoutAnswers(db)
    .where(isAnyOf(db, 'tickets.id', ids))
    .execute();

export const findTicket = (db, id) =>
  selectTickets(db).where('tickets.id', '=', id).executeTakeFirst();

export const findTickets = (db, ids) =>
  selectTickets(db)
    .where(isAnyOf(db, 'tickets.id', ids))
    .execute();

/** A Map from the ids that are orders to their `{ registration, tickets }`. */
export async function findOrders(db, ids) {
  const orders = new Map();
  for (const [id, registration] of await lookUp(db, 'registrations', ids)) {
    orders.set(id, { registration, tickets: [] });
  }
  if (orders.size === 0) return orders;
  const tickets = await selectTickets(db)
    .where(isAnyOf(db, 'registrationId', [...orders.keys()]))
    .orderBy('tickets.id')
    .execute();
  for (const each of tickets)
    orders.get(each.registrationId).tickets.push(each);
  return orders;
}

/** A Map from each of these orders to its tickets that are not cancelled. */
export async function countStanding(db, registrationIds) {
  const rows = await db
    .selectFrom('tickets')
    .select(({ fn }) => ['registrationId', fn.countAll().as('count')])
    .where(isAnyOf(db, 'registrationId', [...new Set(registrationIds)]))
    .where('status', '!=', 'cancelled')
    .groupBy('registrationId')
    .execute();
  return new Map(rows.map(row => [row.registrationId, row.count]));
}

/** A Map from each hash that is or was a barcode at the event to its ticket's id. */
export async function findBarcodes(db, eventId, codeHashes) {
  if (codeHashes.length === 0) return new Map();
  const rows = await db
    .selectFrom('importedRows')
    .select(['rowHash', 'ticketId'])
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'rowHash', codeHashes))
    .execute();
  return new Map(rows.map(row => [row.rowHash, row.ticketId]));
}

/** The transfers that are pending and have not expired. */
export const selectOffers = db =>
  db
    .selectFrom('transfers')
    .selectAll('transfers')
    .where('transfers.status', '=', 'pending')
    .where(
      'transfers.createdAt',
      '>',
      new Date(Date.now() - OFFER_MS).toISOString(),
    );

export const offersOn = (db, ticketIds) =>
  selectOffers(db)
    .where(isAnyOf(db, 'ticketId', ticketIds))
    .execute();
