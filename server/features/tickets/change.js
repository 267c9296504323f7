import { updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { findEvent } from '../events/queries.js';
import { findTicket, offersOn } from './queries.js';

/**
 * Runs `work(commit, { ticket, event })` in the turn of the ticket's event, on
 * rows read in that turn: no scan, transfer or cancellation comes in between.
 */
export async function changeTicket({ db, writer }, ticketId, work) {
  const found = await findTicket(db, ticketId);
  if (!found) throw notFound('ticket');
  return writer.alone(found.eventId, async commit =>
    work(commit, {
      ticket: await findTicket(commit.trx, ticketId),
      event: await findEvent(commit.trx, found.eventId),
    }),
  );
}

/** Cancels these tickets' open offers, and gives the offers' ids. */
export async function cancelOffers(trx, ticketIds) {
  const ids = pluck(await offersOn(trx, ticketIds), 'id');
  const rows = ids.map(id => ({ id, status: 'cancelled' }));
  await updateMany(trx, 'transfers', rows);
  return ids;
}
