// Whether a mailbox wants an event's broadcasts, news and reminders.
import { nanoid } from 'nanoid';
import { mailboxOf } from '../../../rules/addresses.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';

export const unsubscribePath = ({ id }) => `/unsubscribe/${id}`;

/** Made on the first call. Its `id` is the secret of its link. */
export const subscriptionOf = (db, eventId, address) =>
  db
    .insertInto('subscriptions')
    .values({ id: nanoid(), mailbox: mailboxOf(address), eventId, isOn: true })
    .onConflict(taken =>
      taken.columns(['mailbox', 'eventId']).doUpdateSet({ eventId }),
    )
    .returningAll()
    .executeTakeFirst();

/** Gives `hasLeft(address)` for these addresses. */
export async function findUnsubscribed(db, eventId, addresses) {
  const rows = await db
    .selectFrom('subscriptions')
    .select('mailbox')
    .where(isAnyOf(db, 'mailbox', addresses.map(mailboxOf)))
    .where('eventId', '=', eventId)
    .where('isOn', '=', false)
    .execute();
  const left = new Set(pluck(rows, 'mailbox'));
  return address => left.has(mailboxOf(address));
}
