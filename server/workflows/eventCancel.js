import {
  announce,
  notify,
  wordedBy,
} from '../features/notifications/notify.js';
import { isAnyOf } from '../platform/database/dialect.js';

/** The holders and buyers of these tickets who have not heard yet. */
function whoToTell(trx, event, tickets, orders) {
  const ids = [
    ...tickets.map(ticket => ticket.holderUserId),
    ...orders.map(order => order.buyerId),
  ].filter(Boolean);
  const emails = tickets.map(ticket => ticket.holderEmail);
  // A cancelled event is never saved again, so `updatedAt` is when it happened.
  const told = trx
    .selectFrom('notifications')
    .select('notifications.id')
    .whereRef('userId', '=', 'users.id')
    .where('notifications.createdAt', '>=', event.updatedAt)
    .where('kind', '=', 'registration')
    .where('targetId', '=', event.id);
  return trx
    .selectFrom('users')
    .select(['id', 'locale'])
    .where('deletionRequestedAt', 'is', null)
    .where(({ or }) =>
      or([isAnyOf(trx, 'id', ids), isAnyOf(trx, 'email', emails)]),
    )
    .where(({ not, exists }) => not(exists(told)))
    .execute();
}

/** Cancels some of a cancelled event's tickets, and tells each person once. */
export async function cancelTicketsOf({ bus }, commit, event, tickets) {
  if (tickets.length === 0) return;
  const { trx } = commit;
  const ids = tickets.map(ticket => ticket.id);
  const orderIds = tickets.map(ticket => ticket.registrationId);
  await commit.updateTickets(ids.map(id => ({ id, status: 'cancelled' })));
  const orders = await trx
    .updateTable('registrations')
    .set({ status: 'cancelled' })
    .where(isAnyOf(trx, 'id', orderIds))
    .returning('buyerId')
    .execute();
  await trx
    .updateTable('transfers')
    .set({ status: 'cancelled' })
    .where(isAnyOf(trx, 'ticketId', ids))
    .where('status', '=', 'pending')
    .execute();
  for (const levelId of new Set(tickets.map(ticket => ticket.levelId))) {
    const freed = tickets.filter(ticket => ticket.levelId === levelId).length;
    await trx
      .updateTable('levels')
      .set(is => ({ sold: is('sold', '-', freed) }))
      .where('id', '=', levelId)
      .execute();
  }

  const wording = wordedBy('events:cancelled', { event: event.title });
  const users = await whoToTell(trx, event, tickets, orders);
  const noticeIds = await notify(
    trx,
    users.map(user => ({
      user,
      kind: 'registration',
      targetId: event.id,
      wording,
    })),
  );
  commit.afterCommit(() => announce(bus, noticeIds));
}
