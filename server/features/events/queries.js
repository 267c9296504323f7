import { forbidden, notFound } from '../../platform/errors.js';

export const findEvent = (db, id) =>
  db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();

/** An event's `levels`, `promoItems`, `questions` or `scheduleItems`. */
export const partsOf = (db, table, eventId) =>
  db
    .selectFrom(table)
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('position')
    .execute();

/** The event, if this user organizes it. */
export async function findOwnEvent(db, id, userId) {
  const event = await findEvent(db, id);
  if (event?.organizerId === userId) return event;
  if (!event || event.status === 'draft') throw notFound('event');
  throw forbidden('Only the organizer of this event may do that.');
}

/** The event, unless it is someone else's draft. */
export async function findVisibleEvent(db, id, userId) {
  const event = await findEvent(db, id);
  if (!event || (event.status === 'draft' && event.organizerId !== userId)) {
    throw notFound('event');
  }
  return event;
}
