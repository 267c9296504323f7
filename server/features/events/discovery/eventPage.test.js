import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { assertFields } from '../../../testing/events.js';
import { seedEvent, seedTickets } from '../../../testing/seed.js';
import { startServer } from '../../../testing/server.js';

let server;
let olga;
before(async () => {
  server = await startServer();
  olga = await server.newUser({ isOrganizer: true });
});
after(() => server.close());

const newEvent = fields => seedEvent(server.services, olga.user.id, fields);

test('a heart is mine alone, counts once, and can be taken back', async () => {
  const [ada, event] = [await server.newUser(), await newEvent()];
  const route = `/events/${event.id}/favorite`;
  const hearts = async user => [
    (await user.get(route)).body.favorite,
    (await user.get('/events')).body.events[0].favorite,
    (await user.get('/me/favorites')).body.events.map(({ id }) => id),
  ];
  await Promise.all([ada.put(route), ada.put(route)]);
  assert.deepEqual(await hearts(ada), [true, true, [event.id]]);
  assert.deepEqual(await hearts(olga), [false, false, []]);
  await ada.delete(route);
  assert.deepEqual(await hearts(ada), [false, false, []]);
});

test('favorites keep a cancelled event, and hide one that is a draft again', async () => {
  const ada = await server.newUser();
  for (const status of ['cancelled', 'draft']) {
    const { id } = await newEvent();
    await ada.put(`/events/${id}/favorite`);
    await server.db
      .updateTable('events')
      .set({ status })
      .where('id', '=', id)
      .execute();
  }
  const { events } = (await ada.get('/me/favorites')).body;
  assert.deepEqual(
    events.map(event => event.status),
    ['cancelled'],
  );
});

test("a draft's heart, news and directions are hidden from others", async () => {
  const ada = await server.newUser();
  const { id } = await newEvent({ status: 'draft' });
  for (const [verb, part] of [
    ['put', 'favorite'],
    ['get', 'news'],
    ['get', 'directions'],
  ]) {
    const route = `/events/${id}/${part}`;
    assert.equal((await ada[verb](route)).body.error, 'not_found');
    assert.equal((await olga[verb](route)).status, 200);
  }
});

test('only the organizer posts news; a retry posts once; the newest is first', async () => {
  const ada = await server.newUser();
  const route = `/events/${(await newEvent()).id}/news`;
  const first = { id: randomUUID(), body: 'Doors at six' };
  assert.equal((await ada.post(route, first)).body.error, 'forbidden');
  assertFields(await olga.post(route, { body: ' ' }), 400, 'malformed', {
    body: 'required',
  });
  for (const post of [first, first, { body: 'Bring a coat' }]) {
    assert.equal((await olga.post(route, post)).status, 201);
  }
  const { news } = (await ada.get(route)).body;
  assert.deepEqual(
    news.map(post => post.body),
    ['Bring a coat', 'Doors at six'],
  );
  const elsewhere = `/events/${(await newEvent()).id}/news`;
  assert.equal((await olga.post(elsewhere, first)).status, 409);
});

test('news reaches a ticket holder once, even when it is sent twice', async () => {
  const [{ user }, event] = [await server.newUser(), await newEvent()];
  await seedTickets(server.services, event.plain, [
    { name: 'Ada', email: user.email, userId: user.id },
  ]);
  const post = { id: randomUUID(), body: 'Doors at six' };
  await olga.post(`/events/${event.id}/news`, post);
  await olga.post(`/events/${event.id}/news`, post);
  await server.services.fanOuts.idle();
  const told = await server.db
    .selectFrom('notifications')
    .select(['userId', 'kind'])
    .where('targetId', '=', event.id)
    .execute();
  assert.deepEqual(told, [{ userId: user.id, kind: 'news' }]);
});

test('directions lead to the street address, else to the pin', async () => {
  const linksOf = async fields =>
    (await olga.get(`/events/${(await newEvent(fields)).id}/directions`)).body
      .links;
  const street = await linksOf({ address: 'Smith & Sons #4' });
  assert.equal(
    new URL(street.ios).searchParams.get('daddr'),
    'Smith & Sons #4, Barcelona',
  );
  const unnamed = { address: '', venueName: '', city: '' };
  assert.equal((await linksOf(unnamed)).android, 'geo:0,0?q=41.38%2C2.18');
  assert.equal(await linksOf({ ...unnamed, lat: null, lng: null }), null);
});
