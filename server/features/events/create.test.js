import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertFields, eventBody, row } from '../../testing/events.js';
import { inHours, seedStaff, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';
import { listFeatureRequests, setFeatured } from './store.js';

const server = await startServer();
after(server.close);
const olga = await server.newUser({ displayName: 'Olga', isOrganizer: true });
const rival = await server.newUser({ isOrganizer: true });
const guest = await server.newUser();

const post = (fields, as = olga) => as.post('/events', eventBody(fields));
const create = async fields => (await post(fields)).body;
const read = async ({ id }, as = olga) => (await as.get(`/events/${id}`)).body;
const level = fields => row({ name: 'General', quantity: 5, ...fields });

test('a title, a start and an end make a draft that only its owner sees', async () => {
  const { status, body } = await post({ levels: [level(), level()] });
  assert.deepEqual(
    [status, body.status, body.capacity, body.maxPerOrder, body.role],
    [201, 'draft', 10, 10, 'organizer'],
  );
  assert.deepEqual(await read(body), body);
  assertRefused(await guest.get(`/events/${body.id}`), 404, 'not_found');
});

test('every field is stored as given, and PUT takes what GET gave', async () => {
  const size = row({
    label: 'Size',
    kind: 'text',
    required: true,
    options: ['S'],
    showAtDoor: true,
    staffOnly: true,
  });
  const shirt = row({
    name: 'Shirt',
    perTicket: 2,
    perDay: 1,
    stock: 0,
    variants: [row({ name: 'S', stock: 40 })],
    questionId: size.id,
  });
  const sale = {
    atDoor: true,
    hidden: false,
    salesStartAt: inHours(1),
    salesEndAt: inHours(2),
  };
  const given = eventBody({
    id: randomUUID(),
    description: 'Two lines\n<b>and</b> 🎉',
    coverUrl: null,
    venueName: 'Pier 4',
    address: 'Moll de la Fusta 4',
    city: 'Barcelona',
    lat: 0,
    lng: 2.123456789,
    timezone: 'Asia/Kolkata',
    capacity: 4,
    status: 'published',
    featuredRequested: true,
    transferAllowed: true,
    paymentInstructions: 'Cash',
    maxPerOrder: 3,
    maxPerAccount: null,
    unlisted: true,
    dayStartsAt: '06:30',
    staffTakePayment: true,
    tags: ['jazz', 'night'],
    stations: [
      row({
        name: 'Pickup',
        entry: 'none',
        levelIds: null,
        promoItemIds: [shirt.id],
        opensAt: inHours(3),
        closesAt: inHours(4),
        capacity: 7,
      }),
    ],
    levels: [
      level({
        ...sale,
        priceText: '€5',
        free: false,
        promoItemIds: [shirt.id],
      }),
      level({ ...sale, priceText: '', free: true, promoItemIds: [] }),
    ],
    promoItems: [shirt],
    questions: [size],
    schedule: [
      row({
        title: 'Set',
        startsAt: inHours(49),
        endsAt: inHours(50),
        room: 'A',
      }),
    ],
  });
  const event = await read(await create(given));
  const expected = { ...event, ...given };
  const eventId = given.id;
  const added = {
    promoItems: {},
    questions: { removed: false },
    schedule: {},
    levels: { sold: 0, remaining: 4, secret: null },
  };
  for (const [list, fields] of Object.entries(added)) {
    expected[list] = given[list].map(it => ({ ...it, eventId, ...fields }));
  }
  assert.deepEqual(event, expected);

  const { body: saved } = await olga.put(`/events/${eventId}`, event);
  assert.ok(saved.updatedAt > event.updatedAt);
  assert.deepEqual(saved, { ...event, updatedAt: saved.updatedAt });
});

test('only an organizer creates events', async () => {
  assertRefused(await post({}, guest), 403, 'forbidden');
});

test('a viewer gets the organizer, the places left and their own role', async () => {
  const event = await create({
    status: 'published',
    capacity: 6,
    levels: [level({ sold: 4 }), level()],
  });
  await seedTickets(server.services, event.levels[0], [
    { name: 'A' },
    { name: 'B' },
  ]);
  const seen = await read(event, guest);
  assert.deepEqual([seen.organizerName, seen.role], ['Olga', null]);
  assert.deepEqual(
    seen.levels.map(it => it.remaining),
    [3, 4],
  );
  await seedStaff(server, event.id, guest.user);
  assert.equal((await read(event, guest)).role, 'staff');
});

test('a POST sent again, even at once, makes one event', async () => {
  const fields = { id: randomUUID(), levels: [level()] };
  const answers = await Promise.all([1, 2, 3].map(() => post(fields)));
  const stored = await read(fields);
  for (const { status, body } of answers) {
    assert.deepEqual([status, body], [201, stored]);
  }
});

test("the id of someone else's event or level is refused, not taken over", async () => {
  const event = await create({ levels: [level()] });
  assertFields(await post({ id: event.id }, rival), 409, 'id_taken', {
    id: 'id_taken',
  });
  const id = randomUUID();
  const levels = [level(), { ...event.levels[0], name: 'Mine' }];
  assertFields(await post({ id, levels }, rival), 409, 'id_taken', {
    'levels[1].id': 'id_taken',
  });
  assert.deepEqual(await read(event), event);
  assertRefused(await rival.get(`/events/${id}`), 404, 'not_found');
});

test('of events that claim the same levels at once, one gets them', async () => {
  const levels = [level(), level()];
  const answers = await Promise.all(
    [levels, levels.toReversed(), levels].map(it => post({ levels: it })),
  );
  assert.deepEqual(answers.map(it => it.status).sort(), [201, 409, 409]);
});

test('`featured` is a request until the operator grants it', async () => {
  const event = await create({ featured: true, status: 'published' });
  assert.deepEqual([event.featured, event.featuredRequested], [false, true]);
  const isWaiting = async () =>
    (await listFeatureRequests(server.db)).some(({ id }) => id === event.id);
  assert.equal(await isWaiting(), true);

  await setFeatured(server.db, event.id);
  const { body } = await olga.put(`/events/${event.id}`, event);
  assert.deepEqual([body.featured, await isWaiting()], [true, false]);
  assert.equal(await setFeatured(server.db, randomUUID()), undefined);
});
