import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { hashTicketCode } from '../../rules/ticketCode.js';
import { updateMany } from '../platform/database/dialect.js';
import { action } from './door.js';
import { seedEvent, seedStaff } from './seed.js';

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
    /** Does something at the door as the organizer, and gives its result. */
    async atDoor(kind, ticket, fields) {
      const codeHash = ticket.codeHash ?? hashTicketCode(ticket.code);
      const { body } = await organizer.post('/checkins', {
        eventId: event.id,
        deviceId: randomUUID(),
        actions: [action(kind, { codeHash }, fields)],
      });
      return body.results[0];
    },
    async verdictOf(codeHash) {
      const route = `/events/${event.id}/codes/${codeHash}`;
      return (await organizer.get(route)).body.verdict;
    },
    async newManager() {
      const manager = await server.newUser();
      const { id } = await seedStaff(server, event.id, manager.user);
      await updateMany(db, 'staffRoles', [{ id, role: 'manager' }]);
      return manager;
    },
  };
}
