import { lookUp, pluck } from '../../platform/database/rows.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { notFound } from '../../platform/errors.js';
import { markPayments } from '../door/payments.js';
import { createNotices } from '../tickets/notices.js';
import { findEvent } from '../events/queries.js';
import { selectTickets } from '../tickets/queries.js';

/**
 * Sets the organizer's mark on these orders of the event, and gives them as they
 * then are. A cancelled order is left out, unless it is being marked unpaid,
 * as after a refund.
 */
export async function setPayments(services, commit, ids, paymentStatus) {
  const { trx, eventId } = commit;
  const found = await lookUp(trx, 'registrations', ids);
  if (ids.some(id => found.get(id)?.eventId !== eventId)) {
    throw notFound('registration');
  }
  const event = await findEvent(trx, eventId);
  const orders = [...found.values()].filter(
    ({ status }) =>
      paymentStatus === 'pending' ||
      ![status, event.status].includes('cancelled'),
  );
  const marked = await markPayments(commit, orders, paymentStatus);
  const tickets = await selectTickets(trx)
    .where(isAnyOf(trx, 'registrationId', pluck(orders, 'id')))
    .execute();
  await createNotices(services).changed(commit, tickets);
  return marked;
}
