import { isAnyOf } from '../../platform/database/dialect.js';
import { lookUp, pluck } from '../../platform/database/rows.js';
import { belongsTo } from './owners.js';

/** The ids of those tickets whose present holder accepted them in a transfer. */
async function acceptedByHolder(db, tickets) {
  const moved = tickets.filter(ticket => ticket.transferred);
  if (moved.length === 0) return new Set();
  const transfers = await db
    .selectFrom('transfers')
    .select(['ticketId', 'toEmail'])
    .where(isAnyOf(db, 'ticketId', pluck(moved, 'id')))
    .where('status', '=', 'accepted')
    .execute();
  const pairs = new Set(transfers.map(it => it.ticketId + it.toEmail));
  const accepted = moved.filter(it => pairs.has(it.id + it.holderEmail));
  return new Set(pluck(accepted, 'id'));
}

/**
 * The holders and buyers of these tickets, each once, as `{ to, tickets,
 * isAsked }`. An address with no account reads `locale`. A buyer whose ticket
 * was transferred counts only `withFormerBuyers`, such as for a refund.
 */
export async function recipientsOf(db, tickets, { locale, withFormerBuyers }) {
  const listed = column => pluck(tickets, column).filter(Boolean);
  const holders = await lookUp(db, 'users', listed('holderEmail'), 'email');
  const buyers = await lookUp(db, 'users', listed('buyerId'));
  const accepted = await acceptedByHolder(db, tickets);
  const byAddress = new Map();

  function include(to, ticket, isAsked) {
    if (!to.email || to.deletionRequestedAt) return;
    const entry = byAddress.get(to.email) ?? { to, tickets: [] };
    if (entry.tickets.at(-1) !== ticket) entry.tickets.push(ticket);
    entry.isAsked ||= isAsked;
    byAddress.set(to.email, entry);
  }
  for (const ticket of tickets) {
    const email = ticket.holderEmail;
    const holder = holders.get(email) ?? { email, locale };
    include(holder, ticket, accepted.has(ticket.id));
    const buyer = buyers.get(ticket.buyerId);
    if (buyer && (withFormerBuyers || belongsTo(ticket, buyer))) {
      include(buyer, ticket, true);
    }
  }
  return [...byAddress.values()];
}
