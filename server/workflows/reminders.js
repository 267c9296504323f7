import { v7 as newId } from 'uuid';
import { REMINDER_MS } from '../../rules/reminders.js';

/** A fan-out for each event that starts within the day and has none for it. */
export async function dueReminders(db) {
  const now = Date.now();
  const opened = db
    .selectFrom('fanOuts')
    .select('fanOuts.id')
    .whereRef('fanOuts.eventId', '=', 'events.id')
    .whereRef('fanOuts.startAt', '=', 'events.startAt');
  const events = await db
    .selectFrom('events')
    .select(['id as eventId', 'startAt'])
    .where('status', '=', 'published')
    // The index by start time has this column ahead of it.
    .where('featured', 'in', [true, false])
    .where('startAt', '>', new Date(now).toISOString())
    .where('startAt', '<=', new Date(now + REMINDER_MS).toISOString())
    .where(({ not, exists }) => not(exists(opened)))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return events.map(event => ({ id: newId(), kind: 'reminder', ...event }));
}

/** A withdrawn reminder has no start, and is erased from everyone's list. */
export const withdrawReminders = (trx, eventId) =>
  trx
    .updateTable('fanOuts')
    .set({ startAt: null, isOpen: true })
    .where('eventId', '=', eventId)
    .where('kind', '=', 'reminder')
    .returning('id')
    .execute();

export const isStale = (fanOut, event) =>
  fanOut.kind === 'reminder' && fanOut.startAt !== event.startAt;

/** Whether it is too late for a reminder, or for the notice of a move. */
export function isOverdue(fanOut, event) {
  if (fanOut.kind === 'move') return event.status === 'cancelled';
  return (
    fanOut.kind === 'reminder' &&
    (isStale(fanOut, event) ||
      event.status !== 'published' ||
      Date.parse(event.startAt) <= Date.now())
  );
}
