import { changeFault, ticketStatus } from '../../../rules/tickets.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { cancelOffers, changeAsParty, viewInCommit } from './change.js';
import { createNotices } from './notices.js';
import { refuseOn } from './refusals.js';

export const standingOf = (event, tickets) =>
  tickets.filter(ticket => ticketStatus({ event, ticket }) !== 'cancelled');

/**
 * Cancels standing tickets with their offers and unsent mail, and frees their
 * places. Gives the `{ buyerId }` of each order that has no ticket left.
 */
export async function cancelTickets(services, commit, tickets) {
  const { trx } = commit;
  const ids = pluck(tickets, 'id');
  await commit.updateTickets(ids.map(id => ({ id, status: 'cancelled' })));
  await services.mailQueue.withdraw(trx, ids);
  await createNotices(services).offersEnded(
    commit,
    await cancelOffers(trx, ids),
  );
  for (const levelId of new Set(pluck(tickets, 'levelId'))) {
    const freed = tickets.filter(ticket => ticket.levelId === levelId).length;
    await trx
      .updateTable('levels')
      .set(is => ({ sold: is('sold', '-', freed) }))
      .where('id', '=', levelId)
      .execute();
  }
  // As a value, so that it is looked up for each order and never joined.
  const standing = trx
    .selectFrom('tickets')
    .select('tickets.id')
    .whereRef('registrationId', '=', 'registrations.id')
    .where('tickets.status', '!=', 'cancelled')
    .limit(1);
  return trx
    .updateTable('registrations')
    .set({ status: 'cancelled' })
    .where(isAnyOf(trx, 'id', pluck(tickets, 'registrationId')))
    .where(standing, 'is', null)
    .returning('buyerId')
    .execute();
}

/**
 * Cancels those of the tickets that stand, and tells their holders and buyers,
 * except for the user `by` whom it was done. Gives how many it cancelled.
 */
export async function cancelAndTell(services, commit, { event, tickets, by }) {
  const standing = standingOf(event, tickets);
  if (standing.length === 0) return 0;
  await cancelTickets(services, commit, standing);
  await createNotices(services).cancelled(commit, {
    event,
    tickets: standing,
    by,
  });
  return standing.length;
}

/** Cancelling again changes nothing. A manager may cancel any ticket. */
export const cancelTicket = (services, user, ticketId) =>
  changeAsParty(services, user, ticketId, async (commit, subject) => {
    const { event, ticket, manages } = subject;
    const tickets = standingOf(event, [ticket]);
    if (tickets.length > 0 && !manages) refuseOn(changeFault(subject));
    await cancelAndTell(services, commit, { event, tickets, by: user });
    return viewInCommit(services, commit, user, ticket);
  });
