import { showChange } from '../features/notifications/changes.js';
import { tell } from '../features/notifications/tell.js';
import { cancelTickets } from '../features/tickets/cancel.js';
import { findTicketsWithoutAnswers } from '../features/tickets/queries.js';
import { insertNew } from '../platform/database/dialect.js';
import { findRow, pluck } from '../platform/database/rows.js';
import { peopleOf } from './audience.js';
import { noticesOf } from './fanOutNotices.js';

// Not a UUID, so that no broadcast can be sent under it.
export const cancellationOf = eventId => `${eventId} cancelled`;

export const cancellationFanOut = event => ({
  id: cancellationOf(event.id),
  kind: 'cancellation',
});

/** Cancels some of a cancelled event's tickets, and tells their people once. */
export async function cancelTicketsOf(services, commit, event, some) {
  if (some.length === 0) return;
  const { trx } = commit;
  const ids = pluck(some, 'id');
  const tickets = await findTicketsWithoutAnswers(trx, ids);
  await cancelTickets(services, commit, tickets);
  await insertNew(
    trx,
    'formerTickets',
    ids.map(id => ({ id })),
  );

  const sender = await findRow(trx, 'users', event.organizerId);
  const fanOut = cancellationFanOut(event);
  const { kind } = fanOut;
  const people = await peopleOf(services, trx, {
    event,
    tickets,
    kind,
    sender,
  });
  await tell(services, commit, noticesOf(people, { fanOut, event, sender }));
  const changes = people.map(({ to }) => ({ id: event.id, userId: to.id }));
  await showChange(services, commit, 'event', changes);
}
