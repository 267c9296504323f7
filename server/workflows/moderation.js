// What the operator does about an account that abuses the server.
import { setUser } from '../features/accounts/erase.js';
import { USER_CHANGED, endSessions } from '../features/accounts/sessions.js';
import { dropMailCausedBy } from '../platform/mailQueue.js';
import { editEvent } from './eventEdit.js';

/** An organizer's published events that are not over. */
export const upcomingEventsOf = (db, userId) =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'organizerId'])
    .where('organizerId', '=', userId)
    .where('status', '=', 'published')
    .where('endAt', '>', new Date().toISOString())
    .orderBy('startAt')
    .execute();

/** Makes it a draft; with tickets it is cancelled, and its guests are told. */
export async function unpublishEvent(services, { id, organizerId }) {
  const set = status => editEvent(services, organizerId, id, { status });
  return set('draft').catch(error => {
    if (error.word !== 'event_has_tickets') throw error;
    return set('cancelled');
  });
}

/** Signs the account out for good, and stops what it had yet to send. */
export async function banAccount({ bus, db }, userId) {
  await db.transaction().execute(async trx => {
    await setUser(trx, userId, {
      bannedAt: new Date().toISOString(),
      trusted: false,
    });
    await endSessions(trx, 'banned', ['userId', '=', userId]);
    await trx
      .updateTable('fanOuts')
      .set({ isOpen: false })
      .where('isOpen', '=', true)
      .where('sentBy', '=', userId)
      .where('kind', 'in', ['broadcast', 'news'])
      .execute();
    await dropMailCausedBy(trx, userId);
  });
  bus.publish(USER_CHANGED, { userId });
}
