// An event's entry in a calendar (RFC 5545). It is the same entry for all of a
// person's tickets, so that one later notice moves or cancels it.
import { createEvent } from 'ics';
import { placeOf } from '../../rules/notices.js';
import { ticketStatus } from '../../rules/tickets.js';
import { findEvent } from '../features/events/queries.js';
import { belongsTo } from '../features/tickets/owners.js';
import { findTicket, selectTickets } from '../features/tickets/queries.js';
import { findRow } from '../platform/database/rows.js';
import { notFound } from '../platform/errors.js';
import { aboutOne } from '../platform/http.js';

const oneLine = text => text.replace(/\p{Cc}+/gu, ' ');

export const noteMove = (trx, eventId) =>
  trx
    .insertInto('eventMoves')
    .values({ eventId, count: 1, switches: 0 })
    .onConflict(taken =>
      taken
        .column('eventId')
        .doUpdateSet(is => ({ count: is('eventMoves.count', '+', 1) })),
    )
    .execute();

/** Whether an address still holds a ticket that is good for the event. */
export async function stillAttends(db, event, email) {
  if (event.status === 'cancelled') return false;
  // Filtered here: asked for the event too, a database may read all its tickets.
  const events = await selectTickets(db)
    .clearSelect()
    .select('tickets.eventId')
    .distinct()
    .where('holderEmail', '=', email)
    .where('tickets.status', '!=', 'cancelled')
    .execute();
  return events.some(({ eventId }) => eventId === event.id);
}

/**
 * A calendar ignores an entry whose number is below the one that it has. So the
 * number rises with each move, and with each switch between standing and
 * cancelled among the event's entries. `switches` is odd after a cancelled one.
 */
async function sequenceOf(db, eventId, isCancelled) {
  const parity = isCancelled ? 1 : 0;
  const row = await findRow(db, 'eventMoves', eventId, 'eventId');
  const { count, switches } = row ?? { count: 0, switches: 0 };
  if (switches % 2 === parity) return count + switches;
  const next = switches + 1;
  await db
    .insertInto('eventMoves')
    .values({ eventId, count, switches: next })
    .onConflict(taken =>
      taken
        .column('eventId')
        .doUpdateSet({ switches: next })
        .where('eventMoves.switches', '<', next),
    )
    .execute();
  return count + next;
}

/** Gives `{ method, content }`, with times in UTC, which no zone misreads. */
export async function calendarEntry({ config, db }, event, isCancelled) {
  const method = isCancelled ? 'CANCEL' : 'PUBLISH';
  const { error, value: content } = createEvent({
    productId: '-//Foyer//Tickets//EN',
    method,
    uid: `${event.id}@foyer`,
    sequence: await sequenceOf(db, event.id, isCancelled),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    // RFC 5546 asks for one, and calendars take changes only from the same.
    organizer: { name: 'Foyer', email: 'no-reply@foyer.invalid' },
    title: oneLine(event.title),
    location: oneLine(placeOf(event)),
    description: new URL(`/app/events/${event.id}`, config.publicUrl).href,
    start: Date.parse(event.startAt),
    end: Date.parse(event.endAt),
  });
  if (error) throw error;
  return { method, content };
}

export function addCalendarRoutes(app, services) {
  const { db } = services;
  app.get(
    '/tickets/:id/calendar.ics',
    aboutOne("A ticket's entry for a calendar"),
    async ({ user, params }, reply) => {
      const ticket = await findTicket(db, params.id);
      if (!ticket || !belongsTo(ticket, user)) throw notFound('ticket');
      const event = await findEvent(db, ticket.eventId);
      const isCancelled =
        ticketStatus({ event, ticket }) === 'cancelled' &&
        !(await stillAttends(db, event, user.email));
      const { content } = await calendarEntry(services, event, isCancelled);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="event.ics"')
        .send(content);
    },
  );
}
