import { cancelFault, ticketStatus } from '../../../rules/tickets.js';
import { notFound } from '../../platform/errors.js';
import { cancelOffers, changeTicket } from './change.js';
import { belongsTo, itemsGivenOn } from './queries.js';
import { refuseOn } from './refusals.js';
import { attendeeView, loadOwnViews, loadSettings } from './views.js';

async function freePlace(commit, { id, levelId, registrationId }) {
  const { trx } = commit;
  await commit.updateTickets([{ id, status: 'cancelled' }]);
  await trx
    .updateTable('levels')
    .set(is => ({ sold: is('sold', '-', 1) }))
    .where('id', '=', levelId)
    .execute();
  const standing = trx
    .selectFrom('tickets')
    .select('id')
    .where('registrationId', '=', registrationId)
    .where('status', '!=', 'cancelled');
  await trx
    .updateTable('registrations')
    .set({ status: 'cancelled' })
    .where('id', '=', registrationId)
    .where(({ not, exists }) => not(exists(standing)))
    .execute();
}

async function ownersOf(trx, ticket) {
  const users = await trx
    .selectFrom('users')
    .select(['id', 'email', 'locale'])
    .where(is =>
      is('email', '=', ticket.holderEmail).or('id', '=', ticket.buyerId),
    )
    .execute();
  return users.filter(user => belongsTo(ticket, user));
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

    await freePlace(commit, ticket);
    const offerIds = await cancelOffers(trx, [ticketId]);
    await notices.withdraw(commit, [ticketId, ...offerIds]);
    if (!isOwner) {
      const users = await ownersOf(trx, ticket);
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
