import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OTHER_NAMES } from './otherNames.js';
import { findPlaces, nearestPlace, suggestPlaces } from './places.js';

const label = place =>
  place && `${place.name} ${place.region ?? place.country}`;

const TYPED = {
  '  bARCELONA ': 'Barcelona ES',
  malaga: 'Málaga ES',
  Muenchen: 'Munich DE',
  Koeln: 'Köln DE',
  Frankfurt: 'Frankfurt am Main DE',
  'San Sebastian': 'Donostia / San Sebastián ES',
  'saint louis': 'St. Louis Missouri',
  Paris: 'Paris FR',
  'Paris, US': 'Paris Texas',
  'Paris Tennessee': 'Paris Tennessee',
  'Portland, ME': 'Portland Maine',
  'Atlanta, Georgia': 'Atlanta Georgia',
  'London, Ontario': 'London Ontario',
  'Washington D.C.': 'Washington, D.C. District of Columbia',
  'Valencia (España)': 'Valencia ES',
  'Torino TO': 'Turin IT',
  'São Paulo - SP': 'São Paulo BR',
  '75001 Paris': 'Paris FR',
  'Amsterdam, 1012 AB': 'Amsterdam NL',
  '10 Downing Street London SW1A 2AA': 'London GB',
  'Calle de Toledo 5, 28005 Madrid': 'Madrid ES',
  'Alexanderplatz 1 10178 Berlin Germany': 'Berlin DE',
  '1 Castro St, Mountain View, CA 94041, U.S.A.': 'Mountain View California',
  'Main Street 5': undefined,
  '12 Rue de Lyon': undefined,
  'Lyon, US': undefined,
  'Nowhere, Jordan': undefined,
  Barc: undefined,
  constructor: undefined,
  '?!': undefined,
};

for (const [typed, expected] of Object.entries(TYPED)) {
  test(`"${typed}" is ${expected ?? 'no place'}`, async () => {
    assert.equal(label((await findPlaces(typed))[0]), expected);
  });
}

test('every other name of a city finds that city', async () => {
  const missed = [];
  for (const [country, cities] of Object.entries(OTHER_NAMES)) {
    for (const [name, others] of Object.entries(cities)) {
      for (const other of others.split('|')) {
        const [place] = await findPlaces(other);
        if (place?.name !== name || place.country !== country) {
          missed.push(`${other}: ${label(place)}`);
        }
      }
    }
  }
  assert.deepEqual(missed, []);
});

test('a name half typed suggests the largest cities, each once', async () => {
  const places = await suggestPlaces('barc');
  assert.equal(label(places[0]), 'Barcelona ES');
  assert.equal(new Set(places.map(place => place.lat)).size, 10);
});

test('a point in a large city is that city, and one in a town is the town', async () => {
  const near = async (lat, lng) => label(await nearestPlace({ lat, lng }));
  assert.equal(await near(52.5, 13.35), 'Berlin DE');
  assert.equal(await near(52.4, 13.06), 'Potsdam DE');
});

test('the nearest city may lie across the date line', async () => {
  const place = await nearestPlace({ lat: -16.5, lng: -179.95 });
  assert.equal(place.country, 'FJ');
});
