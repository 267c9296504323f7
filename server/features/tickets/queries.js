import { OFFER_MS } from '../../../rules/tickets.js';
import { isAnyOf } from '../../platform/database/dialect.js';

/** Tickets, each with its registration's `buyerId` and `paymentStatus`. */
export const selectTickets = db =>
  db
    .selectFrom('tickets')
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .selectAll('tickets')
    .select(['registrations.buyerId', 'registrations.paymentStatus']);

export const findTicket = (db, id) =>
  selectTickets(db).where('tickets.id', '=', id).executeTakeFirst();

/** The handouts that count towards a ticket's limits, as in rules/fold.js. */
const standingHandouts = db =>
  db
    .selectFrom('doorActions')
    .where('kind', '=', 'handout')
    .where('undone', '=', false)
    .where(is => is('void', 'is', null).or('void', '=', 'replaced'));

/** For each ticket that was given anything, `{ [promoItemId]: count }`. */
export async function itemsGivenOn(db, ticketIds) {
  const handouts = await standingHandouts(db)
    .select(['ticketId', 'promoItemId', 'count'])
    .where(isAnyOf(db, 'ticketId', ticketIds))
    .execute();
  const byTicket = new Map();
  for (const { ticketId, promoItemId, count } of handouts) {
    const given = byTicket.get(ticketId) ?? {};
    given[promoItemId] = (given[promoItemId] ?? 0) + count;
    byTicket.set(ticketId, given);
  }
  return byTicket;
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
