// Writes straight to the database: quick enough for 100,000 tickets.
import { randomUUID } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { searchKey } from '../../rules/search.js';
import { issueTickets } from '../features/tickets/issue.js';
import { insertMany, insertNew } from '../platform/database/dialect.js';

const HOUR_MS = 3_600_000;
const TICKETS_PER_COMMIT = 5000;

export const inHours = hours =>
  new Date(Date.now() + hours * HOUR_MS).toISOString();

export const eventRow = (organizerId, fields) => ({
  id: newId(),
  organizerId,
  title: 'Harbour Lights',
  description: '',
  venueName: 'Pier 4',
  address: 'Moll de la Fusta 4',
  city: 'Barcelona',
  lat: 41.38,
  lng: 2.18,
  startAt: inHours(48),
  endAt: inHours(54),
  timezone: 'Europe/Madrid',
  capacity: 1_000_000,
  status: 'published',
  featured: false,
  featuredRequested: false,
  transferAllowed: true,
  paymentInstructions: '',
  maxPerOrder: 10,
  maxPerAccount: null,
  tags: [],
  searchKey: searchKey(
    fields?.title ?? 'Harbour Lights',
    fields?.city ?? 'Barcelona',
  ),
  updatedAt: inHours(0),
  ...fields,
});

/**
 * A published event. The level `plain` has no items; `vip` has one `shirt` and
 * three `drink`s. The question `size` shows at the door, and `diet` does not.
 */
export async function seedEvent({ db }, organizerId, fields) {
  const event = eventRow(organizerId, fields);
  const part = (position, rest) => ({
    id: newId(),
    eventId: event.id,
    position,
    ...rest,
  });
  const shirt = part(0, { name: 'T-shirt', perTicket: 1 });
  const drink = part(1, { name: 'Drink', perTicket: 3 });
  const level = {
    quantity: event.capacity,
    sold: 0,
    priceText: '€20',
    free: false,
  };
  const plain = part(0, { name: 'General', ...level, promoItemIds: [] });
  const vip = part(1, {
    name: 'VIP',
    ...level,
    promoItemIds: [shirt.id, drink.id],
  });
  const size = part(0, {
    label: 'Shirt size',
    required: false,
    options: ['S', 'M', 'L'],
    showAtDoor: true,
  });
  const diet = part(1, {
    label: 'Diet',
    required: false,
    options: [],
    showAtDoor: false,
  });
  await insertMany(db, 'events', [event]);
  await insertMany(db, 'promoItems', [shirt, drink]);
  await insertMany(db, 'levels', [plain, vip]);
  await insertMany(db, 'questions', [size, diet]);
  return { ...event, shirt, drink, plain, vip, size, diet };
}

/**
 * Tickets, with their `code`s, for `{ name, email?, answers?, userId? }`
 * attendees, `perOrder` of them to a registration.
 */
export async function seedTickets(
  { writer },
  level,
  attendees,
  { perOrder = 1, paymentStatus = 'paid', buyerId = null } = {},
) {
  const orders = [];
  attendees.forEach((attendee, at) => {
    if (at % perOrder === 0) {
      const order = { levelId: level.id, buyerId, paymentStatus };
      orders.push({ attendees: [], evenIfFull: true, ...order });
    }
    orders
      .at(-1)
      .attendees.push({ email: `guest${at}@example.com`, ...attendee });
  });
  const tickets = [];
  while (orders.length > 0) {
    const slice = orders.splice(0, Math.ceil(TICKETS_PER_COMMIT / perOrder));
    const issued = await writer.alone(level.eventId, commit =>
      issueTickets(commit, slice),
    );
    tickets.push(...issued.flatMap(order => order.tickets));
  }
  return tickets;
}

export const seedStaff = ({ db }, eventId, { id: userId, email }) =>
  db
    .insertInto('staffRoles')
    .values({ id: newId(), eventId, userId, email, status: 'active' })
    .returningAll()
    .executeTakeFirst();

/** Gives each holder of an event's tickets an account. */
export async function seedAudience({ db }, eventId) {
  const holders = await db
    .selectFrom('tickets')
    .select(['holderEmail as email', 'holderName as displayName'])
    .where('eventId', '=', eventId)
    .execute();
  const rest = { isOrganizer: false, locale: 'en', createdAt: inHours(0) };
  // People sign up in no relation to the order in which they buy.
  const users = holders.map(it => ({ id: randomUUID(), ...it, ...rest }));
  await insertNew(db, 'users', users);
}

/** Sends an event's reminder now, however far off it is. */
export async function seedReminder({ db, fanOuts }, { id: eventId, startAt }) {
  const id = newId();
  await fanOuts.add(db, [{ id, eventId, startAt, kind: 'reminder' }]);
  fanOuts.start(id);
  await fanOuts.idle();
}
