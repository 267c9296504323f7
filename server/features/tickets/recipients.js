import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy, pluck } from '../../platform/database/rows.js';
import { belongsTo, isChosenBy } from './owners.js';

/** A Map from each of these ids or addresses to its account. */
export async function usersBy(db, column, values) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'email', 'locale', 'deletionRequestedAt'])
    .where(isAnyOf(db, column, values.filter(Boolean)))
    .execute();
  return keyedBy(column, users);
}

/**
 * The holders and buyers of these tickets, each once, as `{ to, tickets,
 * isAsked }`. An address with no account reads `locale`. A buyer whose ticket
 * was transferred counts only `withFormerBuyers`, such as for a refund.
 */
export async function recipientsOf(db, tickets, { locale, withFormerBuyers }) {
  const holders = await usersBy(db, 'email', pluck(tickets, 'holderEmail'));
  const buyers = await usersBy(db, 'id', pluck(tickets, 'buyerId'));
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
