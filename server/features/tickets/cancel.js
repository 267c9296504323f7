import { cancelFault, ticketStatus } from '../../../rules/tickets.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { cancelOffers, changeTicket } from './change.js';
import { belongsTo, ownersOf } from './owners.js';
import { itemsGivenOn } from './queries.js';
import { refuseOn } from './refusals.js';
import { attendeeView, loadOwnViews, loadSettings } from './views.js';

/**
 * Cancels standing tickets with their offers and unsent mail, and frees their
 * places. Gives the `{ buyerId }` of each order that has no ticket left.
 */
export async function cancelTickets({ mailQueue }, commit, tickets) {
  const { trx } = commit;
  const ids = pluck(tickets, 'id');
  await commit.updateTickets(ids.map(id => ({ id, status: 'cancelled' })));
  await mailQueue.withdraw(trx, [...ids, ...(await cancelOffers(trx, ids))]);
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

/** Cancelling again changes nothing. The organizer may cancel any ticket. */
export async function cancelTicket(services, notices, { user, ticketId }) {
  async function cancel(commit, { ticket, event }) {
    const { trx } = commit;
    const isOwner = belongsTo(ticket, user);
    const isOrganizer = event.organizerId === user.id;
    if (!isOwner && !isOrganizer) throw notFound('ticket');
    if (ticketStatus({ event, ticket }) === 'cancelled') return ticket;
    if (!isOrganizer) {
      const itemsGiven = (await itemsGivenOn(trx, [ticketId])).size > 0;
      refuseOn(cancelFault({ event, ticket, itemsGiven }));
    }

    await cancelTickets(services, commit, [ticket]);
    if (!isOwner) {
      const users = await ownersOf(trx, [ticket]);
      await notices.cancelledByOrganizer(commit, { event, ticket, users });
    }
    return { ...ticket, status: 'cancelled' };
  }

  const { db } = services;
  const ticket = await changeTicket(services, ticketId, cancel);
  if (belongsTo(ticket, user)) return (await loadOwnViews(db, [ticket]))[0];
  const settingOf = await loadSettings(db, [ticket]);
  return attendeeView(ticket, settingOf(ticket));
}
