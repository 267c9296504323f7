import { randomUUID } from 'node:crypto';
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
  return {
    organizer,
    staff,
    event,
    role,
    tickets,
    sender,
    ticket: tickets[0],
    /** Sends actions as the staff member, and gives their results. */
    send: async (...actions) =>
      (await staff.post('/checkins', { ...sender, actions })).body.results,
    stored: () =>
      server.db
        .selectFrom('doorActions')
        .selectAll()
        .where('eventId', '=', event.id)
        .orderBy('at')
        .execute(),
  };
}
