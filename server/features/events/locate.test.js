import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields, eventBody } from '../../testing/events.js';
import { startServer } from '../../testing/server.js';

const server = await startServer();
after(server.close);
const olga = await server.newUser({ isOrganizer: true });

const post = fields => olga.post('/events', eventBody(fields));
const put = ({ body }, fields) => olga.put(`/events/${body.id}`, fields);
const placeOf = ({ body: { city, lat, timezone } }) => [
  city,
  lat && Math.round(lat),
  timezone,
];

const FOUND = [
  [{ city: 'wien' }, ['wien', 48, 'Europe/Vienna']],
  [{ address: 'Via del Corso 1, 00186 Roma' }, ['Rome', 42, 'Europe/Rome']],
  [{ city: 'Nowhere', address: 'Oslo' }, ['Nowhere', 60, 'Europe/Oslo']],
  [{ lat: 35.68, lng: 139.69 }, ['Tokyo', 36, 'Asia/Tokyo']],
  [{ city: 'Oslo', lat: 40.4, lng: -3.7 }, ['Oslo', 40, 'Europe/Madrid']],
  [{ city: 'Oslo', timezone: 'asia/tokyo' }, ['Oslo', 60, 'Asia/Tokyo']],
  [
    { city: 'Valencia', timezone: 'Europe/Madrid' },
    ['Valencia', 39, 'Europe/Madrid'],
  ],
  [
    { city: 'Valencia', address: 'Calle Colón 1, Valencia, España' },
    ['Valencia', 39, 'Europe/Madrid'],
  ],
  [
    { city: 'Paris, US', address: '1 Plaza, Paris' },
    ['Paris, US', 34, 'America/Chicago'],
  ],
  [{ city: 'Barcelona' }, ['Barcelona', 41, 'Europe/Madrid']],
  [{ status: 'published' }, ['', null, 'UTC']],
];

for (const [given, expected] of FOUND) {
  test(`${JSON.stringify(given)} is placed`, async () => {
    assert.deepEqual(placeOf(await post(given)), expected);
  });
}

test('an unknown place may be saved, and published only with a point', async () => {
  const draft = await post({ city: 'Xanadu Heights' });
  assert.deepEqual(placeOf(draft), ['Xanadu Heights', null, 'UTC']);
  const published = { ...draft.body, status: 'published' };
  assertFields(await put(draft, published), 400, 'malformed', {
    city: 'unknown_place',
  });
  const pinned = await put(draft, { ...published, lat: 40.4, lng: -3.7 });
  assert.deepEqual(placeOf(pinned), ['Xanadu Heights', 40, 'Europe/Madrid']);
});

test('a name that two like cities share is not guessed at', async () => {
  const draft = await post({ city: 'Valencia' });
  assert.deepEqual(placeOf(draft), ['Valencia', null, 'UTC']);
  assertFields(await put(draft, { status: 'published' }), 400, 'malformed', {
    city: 'ambiguous_place',
  });
  const address = 'Calle Colón 1, Valencia';
  assertFields(await post({ address, status: 'published' }), 400, 'malformed', {
    address: 'ambiguous_place',
  });
  const named = await put(draft, { city: 'Valencia, ES', status: 'published' });
  assert.deepEqual(placeOf(named), ['Valencia, ES', 39, 'Europe/Madrid']);
});

test('a new city moves the point and the zone, unless they are sent too', async () => {
  const event = await post({ city: 'Oslo' });
  const renamed = await put(event, { ...event.body, city: 'Frogner' });
  assert.deepEqual(placeOf(renamed), ['Frogner', 60, 'Europe/Oslo']);
  const moved = await put(event, { city: 'Tokyo' });
  assert.deepEqual(placeOf(moved), ['Tokyo', 36, 'Asia/Tokyo']);
});

test('GET /places answers a name or a point, and needs one of them', async () => {
  const vienna = {
    name: 'Vienna',
    country: 'AT',
    countryName: 'Austria',
    region: null,
    lat: 48.20849,
    lng: 16.37208,
    timezone: 'Europe/Vienna',
  };
  for (const query of ['query=Viena', 'lat=48.2&lng=16.4']) {
    assert.deepEqual(
      (await olga.get(`/places?${query}`)).body.places[0],
      vienna,
    );
  }
  assert.deepEqual((await olga.get('/places?query=')).body, { places: [] });
  assertFields(await olga.get('/places?lat=91'), 400, 'malformed', {
    lat: 'too_large',
    lng: 'required',
  });
});
