import { may } from '../../../rules/roles.js';
import { updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { requireLiveUser } from '../accounts/users.js';
import { findEvent } from '../events/queries.js';
import { roleAt } from '../staff/roles.js';
import { belongsTo } from './owners.js';
import { findTicket, offersOn } from './queries.js';
import { loadViews } from './views.js';

/**
 * Runs `work(commit, { ticket, event })` in the turn of the ticket's event, on
 * rows read in that turn: no scan, transfer or cancellation comes in between.
 * The ticket comes with what the door has recorded on it.
 */
export async function changeTicket(services, user, ticketId, work) {
  const { db, doorRecord, writer } = services;
  const found = await findTicket(db, ticketId);
  if (!found) throw notFound('ticket');
  return writer.alone(found.eventId, async commit => {
    const { trx } = commit;
    await requireLiveUser(trx, user.id);
    const [ticket] = await doorRecord.of(trx, [
      await findTicket(trx, ticketId),
    ]);
    return work(commit, { ticket, event: await findEvent(trx, found.eventId) });
  });
}

/**
 * A `changeTicket` for the ticket's owners and the event's managers, whose
 * `work` also gets `manages`. Nobody else learns that the ticket exists.
 */
export async function changeAsParty(services, user, ticketId, work) {
  const { db } = services;
  const found = await findTicket(db, ticketId);
  const role =
    found && (await roleAt(db, await findEvent(db, found.eventId), user.id));
  const manages = may(role, 'manage');
  const requireParty = ticket => {
    if (!manages && !(ticket && belongsTo(ticket, user)))
      throw notFound('ticket');
  };
  // Strangers are refused before they take the event's turn.
  requireParty(found);
  return changeTicket(services, user, ticketId, (commit, subject) => {
    requireParty(subject.ticket);
    return work(commit, { manages, ...subject });
  });
}

/** The ticket as it is now, as its owner or else a manager sees it. */
export async function viewInCommit(services, { trx }, user, { id }) {
  const ticket = await findTicket(trx, id);
  const viewOf = await loadViews(services, trx, [ticket]);
  return belongsTo(ticket, user)
    ? viewOf.owner(ticket, user)
    : viewOf.manager(ticket);
}

/** Cancels these tickets' open offers, and gives the offers' ids. */
export async function cancelOffers(trx, ticketIds) {
  const ids = pluck(await offersOn(trx, ticketIds), 'id');
  const rows = ids.map(id => ({ id, status: 'cancelled' }));
  await updateMany(trx, 'transfers', rows);
  return ids;
}
