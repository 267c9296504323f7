import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyMatches, searchKey, searchWords } from './search.js';

const finds = (query, name) =>
  keyMatches(searchKey(name, 'box@example.com'), searchWords(query));

for (const [query, name] of [
  ['muller', 'Anna Müller'],
  ['müller'.normalize('NFD'), 'Anna Müller'],
  ['soren', 'Søren Dahl'],
  ['obrien', 'Pat O’Brien'],
  ["o'brien", 'Pat OBrien'],
  ['  DAHL   søren ', 'Søren Dahl'],
  ['strauss', 'Jo Strauß'],
  ['иван', 'Иван Петров'],
  ['小明', '王小明'],
  ['محمد', 'محمد علي'],
  ['box@exam', 'Anna'],
]) {
  test(`"${query}" finds ${name}`, () => assert.ok(finds(query, name)));
}

test('every word must match', () =>
  assert.ok(!finds('anna dahl', 'Anna Müller')));
