import { findRow } from '../../platform/database/rows.js';
import { forbidden, notFound } from '../../platform/errors.js';

export const findEvent = (db, id) => findRow(db, 'events', id);

/** An event's `levels`, `promoItems`, `questions` or `scheduleItems`. */
export const partsOf = (db, table, eventId) =>
  db
    .selectFrom(table)
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('position')
    .execute();

/** The event, unless it is missing or someone else's draft. */
export function requireVisible(event, userId) {
  if (!event || (event.status === 'draft' && event.organizerId !== userId)) {
    throw notFound('event');
  }
  return event;
}

export const findVisibleEvent = async (db, id, userId) =>
  requireVisible(await findEvent(db, id), userId);

/** The event, if this user organizes it. */
export async function findOwnEvent(db, id, userId) {
  const event = await findVisibleEvent(db, id, userId);
  if (event.organizerId === userId) return event;
  throw forbidden('Only the organizer of this event may do that.');
}
