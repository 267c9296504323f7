import assert from 'node:assert/strict';
import { test } from 'node:test';
import anyAscii from 'any-ascii';
import { createSearchIndex, guestKey, searchKey } from './search.js';
import { guestKey as keyWithoutTable } from './search/keys.js';
import { createSearchIndex as indexWithoutTable } from './search/searchIndex.js';

function listOf(guests, { index = createSearchIndex(), key = guestKey } = {}) {
  const all = guests.map(one => (one.name ? one : { name: one }));
  all.forEach((guest, place) => index.set(place, key(guest)));
  return (text, options) => {
    const { places, ...rest } = index.search(text, options);
    return { names: places.map(place => all[place].name), ...rest };
  };
}

const exactly = (...names) => ({ names, isCut: false, isSimilar: false });

for (const [text, name] of [
  ['muller', 'Anna Müller'],
  ['müller'.normalize('NFD'), 'Anna Müller'],
  ['mueller', 'Anna Müller'],
  ['mueller', 'Anna Müller'.normalize('NFD')],
  ['MÜLLER', 'Anna Mueller'],
  ['annalena', 'Anna-Lena Berg'],
  ['anna lena', 'Annalena Berg'],
  ['delavega', 'Inés de la Vega'],
  ['jr smith', 'J. R. Smith'],
  ['smith, j.r.', 'JR Smith'],
  ['jr smith', 'John Robert Smith'],
  ['j smith', 'John Smith'],
  ['soren', 'Søren Dahl'],
  ['obrien', 'Pat O’Brien'],
  ["o'brien", 'Pat OBrien'],
  ['  DAHL   søren ', 'Søren Dahl'],
  ['strauss', 'Jo Strauß'],
  ['иван', 'Иван Петров'],
  ['ivan', 'Иван Петров'],
  ['иван', 'Ivan Petrov'],
  ['nikos', 'Νίκος Παππάς'],
  ['ΝΙΚΟΣ', 'Νίκος Παππάς'],
  ['小明', '王小明'],
  ['محمد', 'محمد علي'],
]) {
  test(`"${text}" finds ${name}`, () =>
    assert.deepEqual(listOf(['Tom Wu', name])(text), exactly(name)));
}

test('every word must match, in one guest', () => {
  const find = listOf(['Anna Müller', 'Jo Dahl', 'Paul Smith']);
  for (const text of ['anna dahl', 'p dahl', 'mullerjo', 'a', '', '(*', '@']) {
    assert.deepEqual(find(text), exactly());
  }
});

test('whole words come first, then beginnings, then parts', () => {
  const find = listOf(['Joanna Lee', 'Annabel Ng', 'Zoe Anna', 'Anna Berg']);
  assert.deepEqual(
    find('anna'),
    exactly('Anna Berg', 'Zoe Anna', 'Annabel Ng', 'Joanna Lee'),
  );
});

test('a name in the typed script comes before its sound-alikes', () =>
  assert.deepEqual(listOf(['Li Wei', '黎明', '李娜'])('李').names.slice(0, 2), [
    '李娜',
    'Li Wei',
  ]));

test('a door answer or a reference finds its guest', () => {
  const find = listOf([
    { name: 'Ana', terms: ['70', null, 'K7M-2PQ'] },
    { name: 'Bo', terms: ['7', 'Club Atlético'] },
  ]);
  assert.deepEqual(find('7'), exactly('Bo'));
  assert.deepEqual(find('atletico'), exactly('Bo'));
  for (const text of ['70', 'k7m2pq', 'K7M 2PQ']) {
    assert.deepEqual(find(text), exactly('Ana'));
  }
});

test('a full address finds its tickets and no others', () => {
  const find = listOf([
    { name: 'Ana', emails: ['ana+run@example.com'] },
    { name: 'Mariana', emails: ['mariana+run@example.com'] },
    { name: 'Her child', emails: [null, 'Ana+run@example.com'] },
  ]);
  for (const text of [' ANA+run@example.com', 'A <ana+run@example.com>']) {
    assert.deepEqual(find(text), exactly('Ana', 'Her child'));
  }
  assert.deepEqual(find('riana+run@exa'), exactly('Mariana'));
  assert.deepEqual(find('ana@example.org'), exactly());
});

test('with no hit, names one slip away are offered as similar', () => {
  const find = listOf([
    'Marta Schmidt',
    { name: 'Bo', terms: ['Schmidt', '12345'] },
  ]);
  for (const text of ['schmitt', 'shcmidt', 'scmidt', 'mart schmiddt']) {
    assert.deepEqual(find(text), {
      ...exactly('Marta Schmidt'),
      isSimilar: true,
    });
  }
  for (const text of ['shmitt', 'marte schmitt', '12346']) {
    assert.deepEqual(find(text), exactly());
  }
});

test('a cut list says so, and still has the best hit of a long list', () => {
  const many = Array.from({ length: 700 }, (_, n) => `Joanna ${n}`);
  const find = listOf([...many, 'Anna Last']);
  const { names, isCut } = find('anna');
  assert.deepEqual([names.length, names[0], isCut], [50, 'Anna Last', true]);
  assert.equal(find('anna', { limit: 701 }).isCut, false);
  assert.equal(find('anna', { limit: Infinity }).names.length, 701);
  assert.deepEqual(
    find('anna', { accepts: place => place === 300 }),
    exactly('Joanna 300'),
  );
});

test('a changed or removed key is searched as it now is', () => {
  const index = createSearchIndex();
  const placesOf = text => index.search(text).places;
  index.set(0, guestKey({ name: 'Ana Ruiz' }));
  index.set(600, guestKey({ name: 'Ana Sol' }));
  assert.deepEqual(placesOf('ana'), [0, 600]);
  index.set(0, guestKey({ name: 'Bo Lind' }));
  index.set(600, null);
  assert.deepEqual([placesOf('ana'), placesOf('lind')], [[], [0]]);
});

test("without the table, the server's keys are found in both scripts", () => {
  const find = listOf(['Иван Петров', 'Søren Müller'], {
    index: indexWithoutTable(),
  });
  for (const text of ['иван', 'petrov']) {
    assert.deepEqual(find(text), exactly('Иван Петров'));
  }
  for (const text of ['søren', 'soren', 'müller']) {
    assert.deepEqual(find(text), exactly('Søren Müller'));
  }
});

test('a key of 0.1.0 gives the Latin spelling when there is no table', () => {
  const name = 'Иван Петров';
  const find = listOf([{ name, oldKey: ` ${searchKey(name)} ` }], {
    index: indexWithoutTable(),
    key: keyWithoutTable,
  });
  assert.deepEqual(
    [find('иван'), find('ivan')],
    [name, name].map(one => exactly(one)),
  );
});

test('a key made before the table loaded gains its Latin spelling afterwards', () => {
  let table = text => text;
  const toAscii = text => table(text);
  const find = listOf(['Иван Петров', 'Søren Dahl'], {
    index: indexWithoutTable(toAscii),
    key: guest => keyWithoutTable(guest, toAscii),
  });
  assert.deepEqual(
    [find('иван'), find('ivan')],
    [exactly('Иван Петров'), exactly()],
  );
  table = anyAscii;
  assert.deepEqual(find('ivan петр'), exactly('Иван Петров'));
  assert.deepEqual(find('soren'), exactly('Søren Dahl'));
});
