import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { searchKey } from '../../../../rules/search.js';
import { insertMany } from '../../../platform/database/dialect.js';
import { assertFields, eventBody } from '../../../testing/events.js';
import { eventRow, inHours } from '../../../testing/seed.js';
import { startServer } from '../../../testing/server.js';
import { FEW_EVENTS } from './matching.js';

let server;
let ada;
beforeEach(async () => {
  server = await startServer();
  ada = await server.newUser({ isOrganizer: true });
});
afterEach(() => server.close());

const seed = (...events) =>
  insertMany(
    server.db,
    'events',
    events.map(fields => eventRow(ada.user.id, fields)),
  );
const ask = (route, query) => ada.get(`${route}?${new URLSearchParams(query)}`);
const titles = async query =>
  (await ask('/events', query)).body.events.map(event => event.title);

test('featured come first, then by start, on pages of any size', async () => {
  await seed(
    { title: 'later', startAt: inHours(20) },
    { title: 'star 2', startAt: inHours(40), featured: true },
    { title: 'running', startAt: inHours(-1) },
    { title: 'star 1', startAt: inHours(30), featured: true },
    { title: 'sooner', startAt: inHours(10) },
    { title: 'draft', status: 'draft', featured: true },
    { title: 'cancelled', status: 'cancelled' },
    { title: 'over', startAt: inHours(-3), endAt: inHours(-1) },
  );
  for (const limit of [1, 2, 3, 30]) {
    const seen = [];
    let cursor = '';
    while (cursor !== null) {
      const { body } = await ask('/events', { limit, cursor });
      assert.ok(body.events.length <= limit);
      seen.push(...body.events.map(event => event.title));
      cursor = body.cursor;
    }
    assert.deepEqual(seen, ['star 1', 'star 2', 'running', 'sooner', 'later']);
  }
});

test('search reads title, city and tags, whatever their case and accents', async () => {
  const published = { status: 'published', lat: 0, lng: 0 };
  for (const fields of [
    { title: 'Fête du Jazz', city: 'Łódź', tags: ['Música'] },
    { title: 'Chess', city: 'Oslo', description: 'jazz' },
  ]) {
    await ada.post('/events', eventBody({ ...published, ...fields }));
  }
  for (const query of ['FETE', ' jázz ', 'lodz', 'musica, fêt']) {
    assert.deepEqual(await titles({ query }), ['Fête du Jazz'], query);
  }
  for (const query of ['jazz oslo', '%', '_']) {
    assert.deepEqual(await titles({ query }), [], query);
  }
  assert.equal((await titles({ query: '  ' })).length, 2);
});

test('the longest title and tags can be stored and found', async () => {
  const ideographs = (from, length) =>
    String.fromCodePoint(
      ...Array.from({ length }, (_, at) => 0x4e00 + (from + at) * 17),
    );
  const title = ideographs(0, 120);
  const tags = Array.from({ length: 20 }, (_, at) =>
    ideographs(120 + at * 40, 40),
  );
  assert.ok(searchKey(title, ...tags).length > 2700);
  await ada.post('/events', eventBody({ title, tags, status: 'published' }));
  assert.deepEqual(await titles({ query: title.slice(-3) }), [title]);
});

test('near me agrees with the haversine, at the date line and the poles too', async () => {
  const rad = degrees => (degrees * Math.PI) / 180;
  const km = (a, b) =>
    2 *
    6371 *
    Math.asin(
      Math.sqrt(
        Math.sin(rad(a.lat - b.lat) / 2) ** 2 +
          Math.cos(rad(a.lat)) *
            Math.cos(rad(b.lat)) *
            Math.sin(rad(a.lng - b.lng) / 2) ** 2,
      ),
    );
  const origins = [
    { lat: 0, lng: 0 },
    { lat: -16.8, lng: 179.99 },
    { lat: 65, lng: -179.95 },
    { lat: 89.9, lng: 10 },
  ];
  const nudge = fc.integer({ min: -1000, max: 1000 }).map(n => (n / 950) ** 3);
  const nudges = fc.sample(fc.tuple(nudge, nudge), { seed: 4, numRuns: 150 });
  const points = origins.flatMap(({ lat, lng }, origin) =>
    nudges.map(([up, right], at) => ({
      title: `${origin} ${at}`,
      lat: Math.min(90, lat + up),
      lng: ((lng + right / Math.cos(rad(lat)) + 3 * 540) % 360) - 180,
    })),
  );
  await seed(...points, { title: 'online', lat: null, lng: null });
  for (const origin of origins) {
    for (const radius of [5, 25, 100]) {
      const within = points.filter(point => km(origin, point) <= radius);
      assert.ok(within.length > 0 && within.length < nudges.length);
      assert.deepEqual(
        (await titles({ ...origin, radius, limit: 200 })).sort(),
        within.map(point => point.title).sort(),
      );
    }
  }
});

test('a crowded place lists its soonest events, like a quiet one', async () => {
  // The soonest lie furthest north, where a search by place looks last.
  const crowd = Array.from({ length: FEW_EVENTS + 2 }, (_, at) => ({
    title: String(at),
    lat: 10 - at / 1e5,
    lng: 10,
    startAt: inHours(1 + at / 100),
  }));
  await seed(...crowd, { title: 'far', lat: 10, lng: 20 });
  assert.deepEqual(await titles({ lat: 10, lng: 10, limit: 2 }), ['0', '1']);
  assert.deepEqual(await titles({ lat: 10, lng: 20 }), ['far']);
});

test('half a point, a bad radius and a foreign cursor are refused by name', async () => {
  for (const [query, problems] of [
    [{ lat: 41 }, { lng: 'required' }],
    [{ radius: 5 }, { lat: 'required', lng: 'required' }],
    [{ lat: 91, lng: 0 }, { lat: 'too_large' }],
    [{ lat: 0, lng: 0, radius: 'far' }, { radius: 'not_number' }],
    [{ west: 0, south: 0, east: 1 }, { north: 'required' }],
    [{ cursor: '~nonsense' }, { cursor: 'invalid' }],
  ]) {
    assertFields(await ask('/events', query), 400, 'malformed', problems);
  }
});

test('pins count every match in view, and each leads to its events', async () => {
  const crowd = Array.from({ length: 40 }, (_, at) => ({
    title: 'Kava night',
    lat: -17 + at / 1e4,
    lng: 179.5,
  }));
  await seed(
    ...crowd,
    { title: 'Kava east', lat: -16, lng: -179.5 },
    { title: 'Rugby', lat: -16, lng: -179.5 },
    { title: 'Kava draft', lat: -16, lng: -179.5, status: 'draft' },
    { title: 'Kava abroad', lat: -16, lng: 0 },
  );
  const view = { west: 170, south: -20, east: -170, north: -10, query: 'kava' };
  const { pins } = (await ask('/events/pins', view)).body;
  assert.deepEqual(
    pins.map(pin => pin.count),
    [40, 1],
  );
  for (const { box, count } of pins) {
    const found = await titles({ ...box, query: 'kava', limit: 200 });
    assert.equal(found.length, count);
  }
});

test('a letter with a sign finds that name, not every word with the letter', async () => {
  const published = { status: 'published', lat: 0, lng: 0, city: 'Cork' };
  for (const fields of [
    { title: 'Modern C++20' },
    { title: 'Compilers', tags: ['c++', 'f#'] },
    { title: 'C# for all' },
    { title: 'R&B night' },
    { title: 'Craft beer' },
  ]) {
    await ada.post('/events', eventBody({ ...published, ...fields }));
  }
  for (const [query, expected] of [
    ['C++', ['Compilers', 'Modern C++20']],
    ['c#', ['C# for all']],
    ['r&b', ['R&B night']],
    ['craft b', ['Craft beer']],
  ]) {
    assert.deepEqual((await titles({ query })).sort(), expected, query);
  }
});

test("a map's towns are spread over its box, the largest first, for anyone", async () => {
  const names = async box => {
    const route = `/places/towns?${new URLSearchParams(box)}`;
    return (await server.stranger.get(route)).body.towns.map(it => it.name);
  };
  const coast = await names({ west: 1.5, south: 41, east: 3, north: 42.1 });
  assert.equal(coast[0], 'Barcelona');
  assert.ok(coast.includes('Girona') && coast.length <= 64);
  const pacific = await names({
    west: 177,
    south: -22,
    east: -171,
    north: -13,
  });
  assert.ok(pacific.includes('Suva') && pacific.includes('Apia'));
  assert.deepEqual(await names({ west: 2, south: 41, east: 2, north: 41 }), []);
});
