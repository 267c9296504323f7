import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { postMessage } from '../../server/features/chat/messages.js';
import { updateMany } from '../../server/platform/database/dialect.js';
import { action, secondsAgo } from '../../server/testing/door.js';
import {
  seedEvent,
  seedStaff,
  seedTickets,
} from '../../server/testing/seed.js';

export const TITLE =
  'The International Festival of Lanterns, Brass Bands and Midnight Swimming';
export const ME = 'Maria Montserrat Fernández de Villavicencio';
export const HOST = 'Oluwadamilola Featherstonehaugh-Adeyemi';
export const GUEST = 'Wolfeschlegelsteinhausenbergerdorff Åkesson';
export const AREA = 'The terrace above the old rope-makers’ hall';
export const NEWS =
  'The gates open an hour earlier. Bring a towel and a torch.';
const ADDRESS = 'montserrat.fernandez.de.villavicencio@festivals.example.com';

async function post(client, route, body) {
  const answer = await client.post(route, body);
  assert.ok(answer.status < 300, `${route}: ${JSON.stringify(answer.body)}`);
  return answer.body;
}

async function seedLongEvent(server, { user }, fields) {
  const event = await seedEvent(server, user.id, {
    title: TITLE,
    description: 'Three stages on the water, and a parade of lanterns at dusk.',
    venueName: 'Reials Drassanes and the Maritime Museum of Barcelona',
    paymentInstructions: 'Transfer to ES9121000418450200051332000418450200.',
    capacity: 500,
    ...fields,
  });
  await updateMany(server.db, 'levels', [
    { id: event.vip.id, name: 'Backstage weekend pass with camping' },
  ]);
  return event;
}

/** `mine`'s door: a ticket in each state, and a flag. */
async function seedGate(server, mine, staff) {
  await seedStaff(server, mine.id, staff.user);
  const [valid, inside, ...others] = await seedTickets(
    server.services,
    mine.vip,
    [GUEST, HOST, 'Søren Müller', 'Ada Okafor'].map(name => ({
      name,
      answers: { [mine.size.id]: 'M' },
    })),
    { perOrder: 2, paymentStatus: 'pending' },
  );
  await post(staff, '/checkins', {
    eventId: mine.id,
    deviceId: randomUUID(),
    actions: [inside, ...others, others[0]]
      .map((it, at) => action('checkin', it, { at: secondsAgo(900 - at * 99) }))
      .concat(
        action('handout', inside, { promoItemId: mine.drink.id, count: 1 }),
      ),
  });
  return { valid, inside };
}

/**
 * Something for every screen, under long names. `me` organizes the event `mine`,
 * and attends `theirs`, with a ticket, an offer, an invitation and messages.
 */
export async function seedFestival(server) {
  const organizer = fields => server.newUser({ isOrganizer: true, ...fields });
  const me = await organizer({ displayName: ME, email: ADDRESS });
  const host = await organizer({ displayName: HOST });
  const guest = await server.newUser({ displayName: GUEST });
  const mine = await seedLongEvent(server, me, { lat: 41.5, lng: 2.4 });
  const theirs = await seedLongEvent(server, host, { featured: true });
  const at = `/events/${theirs.id}`;
  const [ticket, offered] = await seedTickets(
    server.services,
    theirs.vip,
    [me, guest].map(({ user: { id, email, displayName } }) => ({
      name: displayName,
      email,
      userId: id,
    })),
    { paymentStatus: 'pending' },
  );
  const offer = await post(guest, `/tickets/${offered.id}/transfer`, {
    toEmail: ADDRESS,
  });
  await post(host, `${at}/staff`, { email: ADDRESS });
  await post(me, `/events/${mine.id}/staff`, { email: `the.${ADDRESS}` });
  await post(host, `${at}/news`, { id: randomUUID(), body: NEWS });
  await me.put(`${at}/favorite`);
  const thread = await post(me, `${at}/thread`);
  for (const [person, body] of [
    [guest, 'Is anyone driving from Girona on Friday?'],
    [host, NEWS],
    [me, 'I have two seats free.'],
  ]) {
    await post(person, `${at}/group`);
    await postMessage(server.services, person.user.id, {
      groupId: theirs.id,
      body,
    });
  }
  // The cities take a while to load.
  await me.get('/places?query=valencia');
  const gate = await seedGate(server, mine, guest);
  const withStations = await seedLongEvent(server, me, { title: 'Club night' });
  await me.put(`/events/${withStations.id}`, {
    stations: [{ id: randomUUID(), name: AREA, entry: 'in_out', capacity: 80 }],
  });
  await updateMany(server.db, 'levels', [
    { id: withStations.plain.id, atDoor: true },
  ]);
  return { withStations, me, mine, theirs, ticket, offer, thread, ...gate };
}
