import { findUsers } from '../features/accounts/users.js';
import {
  announce,
  notify,
  wordedBy,
} from '../features/notifications/notify.js';
import { cancelTickets } from '../features/tickets/cancel.js';
import { isAnyOf } from '../platform/database/dialect.js';
import { findRow, pluck } from '../platform/database/rows.js';

// Not a UUID, so that no broadcast can be sent under it.
export const cancellationOf = eventId => `${eventId} cancelled`;

/** Those of the addresses that have no standing ticket of the event left. */
async function withoutTickets(trx, eventId, emails) {
  // Filtered here: asked for the event too, a database may read all its tickets.
  const standing = await trx
    .selectFrom('tickets')
    .select(['holderEmail', 'eventId'])
    .distinct()
    .where(isAnyOf(trx, 'holderEmail', emails))
    .where('status', '!=', 'cancelled')
    .execute();
  const holding = new Set(
    standing.filter(it => it.eventId === eventId).map(it => it.holderEmail),
  );
  return emails.filter(email => !holding.has(email));
}

/** Notifies each holder and buyer once, and mails holders with no account. */
async function tell({ bus, mailQueue }, commit, event, tickets, orders) {
  const { trx } = commit;
  const emails = new Set(tickets.map(it => it.holderEmail).filter(Boolean));
  const users = await findUsers(trx, {
    ids: pluck(orders, 'buyerId'),
    emails: [...emails],
  });
  const wording = wordedBy('events:cancelled', { event: event.title });
  const notice = {
    kind: 'registration',
    targetType: 'event',
    targetId: event.id,
    sourceId: cancellationOf(event.id),
    wording,
  };
  const told = await notify(
    trx,
    users.map(user => ({ user, ...notice })),
  );

  users.forEach(user => emails.delete(user.email));
  const { locale } = await findRow(trx, 'users', event.organizerId);
  const { title: subject, body: text } = wording(locale);
  // An address is mailed in the step that cancels the last of its tickets.
  const addresses = await withoutTickets(trx, event.id, [...emails]);
  await mailQueue.add(
    trx,
    addresses.map(to => ({ to, subject, text })),
  );
  commit.afterCommit(() => announce(bus, told));
  commit.afterCommit(mailQueue.flush);
}

/** Cancels some of a cancelled event's tickets, with all that hangs on them. */
export async function cancelTicketsOf(services, commit, event, tickets) {
  if (tickets.length === 0) return;
  const orders = await cancelTickets(services, commit, tickets);
  await tell(services, commit, event, tickets, orders);
}
