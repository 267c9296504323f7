import { randomUUID } from 'node:crypto';
import { freshCode } from '../features/tickets/newTicket.js';
import { seedEvent, seedStaff, seedTickets } from './seed.js';

export const secondsAgo = seconds =>
  new Date(Date.now() - seconds * 1000).toISOString();

/** An action on a ticket's present code. It is done unless `live` is given. */
export const action = (kind, { codeHash }, fields) => ({
  id: randomUUID(),
  kind,
  codeHash,
  at: secondsAgo(60),
  ...fields,
});

/** A `register` action with a new code. */
export function walkUp(level, fields) {
  const { code, codeHash } = freshCode();
  const person = { code, levelId: level.id, name: 'Wanda Walk', paid: false };
  return action('register', { codeHash }, { ...person, ...fields });
}

export const outcomes = results =>
  results.map(({ outcome, reason }) =>
    reason ? `${outcome} ${reason}` : outcome,
  );

/** An event with its organizer, one of the staff, and `count` VIP tickets. */
export async function seedDoor(server, count = 1) {
  const organizer = await server.newUser({
    displayName: 'Olga',
    isOrganizer: true,
  });
  const staff = await server.newUser({ displayName: 'Sam' });
  const event = await seedEvent(server.services, organizer.user.id);
  const role = await seedStaff(server.services, event.id, staff.user);
  const tickets = await seedTickets(
    server.services,
    event.vip,
    Array.from({ length: count }, (_, at) => ({
      name: `Guest ${at}`,
      answers: { [event.size.id]: 'M', [event.diet.id]: 'vegan' },
    })),
  );
  const sender = { eventId: event.id, deviceId: randomUUID() };
  const route = `/events/${event.id}`;
  const post =
    user =>
    async (...actions) =>
      (await user.post('/checkins', { ...sender, actions })).body.results;
  return {
    route,
    organizer,
    staff,
    event,
    role,
    tickets,
    sender,
    ticket: tickets[0],
    /** Sends actions as the staff member, and gives their results. */
    send: post(staff),
    sendAsOrganizer: post(organizer),
    overview: async () => (await organizer.get(`${route}/door`)).body,
    flags: async () => (await organizer.get(`${route}/door/flags`)).body.flags,
    lookUp: async ({ codeHash }) =>
      (await organizer.get(`${route}/codes/${codeHash}`)).body,
    /** Saves the event as `change(event)` leaves it, and gives the answer. */
    async edit(change) {
      const { body } = await organizer.get(route);
      change(body);
      return organizer.put(route, body);
    },
    setStaffStatus: status =>
      server.db
        .updateTable('staffRoles')
        .set({ status })
        .where('id', '=', role.id)
        .execute(),
    stored: () =>
      server.db
        .selectFrom('doorActions')
        .selectAll()
        .where('eventId', '=', event.id)
        .orderBy('at')
        .execute(),
  };
}
