// Whose a ticket is: the one rule, for rows at hand and in SQL.
import { sql } from 'kysely';
import { selectTickets } from './queries.js';

/** A ticket is its holder's, and its buyer's until it is first transferred. */
export const belongsTo = (ticket, user) =>
  ticket.holderEmail === user.email ||
  (ticket.buyerId === user.id && !ticket.transferred);

const neverTransferred = sql`not tickets.transferred`;

/** Anyone can make a ticket out to an address; these the user bought or accepted. */
export const isChosenBy = (ticket, user) =>
  (ticket.transferred ? ticket.holderUserId : ticket.buyerId) === user.id;

/** The tickets that `belongsTo` this user. Each half has an index. */
export function selectTicketsOf(db, user, { chosen = false } = {}) {
  const held = db
    .selectFrom('tickets')
    .select('id')
    .where('holderEmail', '=', user.email)
    .$if(chosen, all =>
      all.where(sql`transferred`).where('holderUserId', '=', user.id),
    );
  const bought = db
    .selectFrom('registrations')
    .innerJoin('tickets', 'tickets.registrationId', 'registrations.id')
    .select('tickets.id')
    .where('buyerId', '=', user.id)
    .where(neverTransferred);
  return selectTickets(db).where('tickets.id', 'in', held.unionAll(bought));
}

// `limit 1` keeps each look-up on its index for one user, and `|| ''` keeps it
// off the index of all the event's tickets.
const holdsTicket = sql`(select 1 from tickets
  where tickets."holderEmail" = users.email
  and tickets."eventId" || '' = events.id
  and tickets.status != 'cancelled' limit 1) is not null`;
const boughtTicket = sql`(select 1 from registrations
  join tickets on tickets."registrationId" = registrations.id
  where registrations."buyerId" = users.id
  and registrations."eventId" = events.id
  and ${neverTransferred}
  and tickets.status != 'cancelled' limit 1) is not null`;

/** In a query of `users` and `events`: a standing ticket `belongsTo` the user. */
export const ownsTicket = sql`(${holdsTicket} or ${boughtTicket})`;
