import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { updateMany } from '../platform/database/dialect.js';
import { inHours, seedEvent } from './seed.js';

/** Asserts an answer's status and error word. */
export const assertRefused = ({ status, body }, ...expected) =>
  assert.deepEqual([status, body.error], expected);

/** The body of `POST /registrations`. Attendees default to one made-up guest. */
export const orderOf = (level, attendees = [{}]) => ({
  id: randomUUID(),
  eventId: level.eventId,
  levelId: level.id,
  attendees: attendees.map(attendee => ({
    name: 'Ada Guest',
    email: `${randomUUID()}@example.com`,
    ...attendee,
  })),
});

/** A seeded event with its organizer and a buyer, and short ways to use them. */
export async function openSale(server, eventFields) {
  const { db } = server;
  const organizer = await server.newUser({ displayName: 'Olga' });
  const buyer = await server.newUser({ displayName: 'Bea' });
  const event = await seedEvent(server, organizer.user.id, eventFields);
  const rows = (table, match) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(is => is.and(match))
      .orderBy('id')
      .execute();
  return {
    organizer,
    buyer,
    event,
    rows,
    stored: async (table, { id }) => (await rows(table, { id }))[0],
    edit: (table, { id }, fields) => updateMany(db, table, [{ id, ...fields }]),
    /** Registers as the buyer, and gives the tickets. */
    async buy(attendees, level = event.plain) {
      const order = orderOf(level, attendees);
      const { status, body } = await buyer.post('/registrations', order);
      assert.equal(status, 201, body.message);
      return body.tickets;
    },
    /** Stores a handout as the door leaves it. */
    giveItem: (ticket, item, fields) =>
      db
        .insertInto('doorActions')
        .values({
          id: randomUUID(),
          eventId: event.id,
          ticketId: ticket.id,
          kind: 'handout',
          codeHash: '',
          at: inHours(0),
          promoItemId: item.id,
          count: 1,
          byUserId: organizer.user.id,
          deviceId: randomUUID(),
          receivedAt: inHours(0),
          undone: false,
          handled: false,
          ...fields,
        })
        .execute(),
  };
}
