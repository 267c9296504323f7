import { findRow } from '../../platform/database/rows.js';

export const findEvent = (db, id) => findRow(db, 'events', id);

/** An event's `levels`, `promoItems`, `questions` or `scheduleItems`. */
export const partsOf = (db, table, eventId) =>
  db
    .selectFrom(table)
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('position')
    .execute();

/** Whether only its own people may learn that the event exists. */
export const isUnpublished = event =>
  event.status === 'draft' || event.mayBeDraft;
