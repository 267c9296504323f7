import { lookUp, pluck } from '../../platform/database/rows.js';
import { belongsTo, isChosenBy } from './owners.js';

/**
 * The holders and buyers of these tickets, each once, as `{ to, tickets,
 * isAsked }`. An address with no account reads `locale`. A buyer whose ticket
 * was transferred counts only `withFormerBuyers`, such as for a refund.
 */
export async function recipientsOf(db, tickets, { locale, withFormerBuyers }) {
  const listed = column => pluck(tickets, column).filter(Boolean);
  const holders = await lookUp(db, 'users', listed('holderEmail'), 'email');
  const buyers = await lookUp(db, 'users', listed('buyerId'));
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
    include(holder, ticket, Boolean(holder.id) && isChosenBy(ticket, holder));
    const buyer = buyers.get(ticket.buyerId);
    if (buyer && (withFormerBuyers || belongsTo(ticket, buyer))) {
      include(buyer, ticket, true);
    }
  }
  return [...byAddress.values()];
}
