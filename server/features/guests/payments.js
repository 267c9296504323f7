import { isAnyOf } from '../../platform/database/dialect.js';
import { lookUp, pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { markPayments } from '../door/payments.js';
import { findEvent } from '../events/queries.js';
import { createNotices } from '../tickets/notices.js';
import { selectTicketsWithoutAnswers } from '../tickets/queries.js';
import { sliced } from './slices.js';

async function markSome(services, commit, ids, paymentStatus) {
  const { trx, eventId } = commit;
  const event = await findEvent(trx, eventId);
  const orders = [...(await lookUp(trx, 'registrations', ids)).values()].filter(
    ({ status }) =>
      paymentStatus === 'pending' ||
      ![status, event.status].includes('cancelled'),
  );
  const marked = await markPayments(commit, orders, paymentStatus);
  const tickets = await selectTicketsWithoutAnswers(trx)
    .where(isAnyOf(trx, 'registrationId', pluck(orders, 'id')))
    .execute();
  await createNotices(services).changed(commit, tickets);
  return marked;
}

/**
 * Sets the organizer's mark on these orders of the event, and gives them as they
 * then are. A cancelled order is left out, unless it is being marked unpaid,
 * as after a refund.
 */
export async function setPayments(services, eventId, ids, paymentStatus) {
  const { db, writer } = services;
  const found = await lookUp(db, 'registrations', ids);
  if (ids.some(id => found.get(id)?.eventId !== eventId)) {
    throw notFound('registration');
  }
  const registrations = [];
  const sizeOf = id => found.get(id).quantity;
  for (const some of await sliced(db, eventId, found.keys(), sizeOf)) {
    const mark = commit => markSome(services, commit, some, paymentStatus);
    registrations.push(...(await writer.alone(eventId, mark)));
  }
  return { registrations };
}
