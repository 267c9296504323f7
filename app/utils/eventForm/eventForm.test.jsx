import { newId } from '../ids';
import { blankValues, errorsOf, mergeValues, readValues, valuesOf } from '.';

const level = (name, quantity = '5') => ({ id: newId(), name, quantity });
const valuesWith = fields => ({
  ...blankValues({ timezone: 'Europe/Madrid' }),
  title: 'Harbour Lights',
  startAt: '2031-10-26T02:30',
  endAt: '2031-10-26T05:00',
  levels: [level('General')],
  ...fields,
});

test('tags, counts and the zone are read as people type them', () => {
  const { body } = readValues(
    valuesWith({
      tags: ' Jazz,,OPEN air; jazz #Música, C#, ',
      timezone: ' europe/madrid ',
      levels: ['1.000', '1,000', ' 1 000 '].map(typed => level('Any', typed)),
    }),
  );
  expect(body.tags).toEqual(['jazz', 'open air', 'música', 'c#']);
  expect(body.timezone).toBe('Europe/Madrid');
  expect(body.levels.map(it => it.quantity)).toEqual([1000, 1000, 1000]);
});

test('an untouched time in a repeated hour stays the second one', () => {
  const stored = { startAt: '2031-10-26T01:30:00.000Z', schedule: [] };
  expect(readValues(valuesWith(), stored).body.startAt).toBe(stored.startAt);
});

test('an event in a zone that the phone lacks is edited in UTC, and keeps its zone', () => {
  const timezone = 'Europe/Atlantis';
  const stored = { ...readValues(valuesWith()).body, capacity: 5, timezone };
  const values = valuesOf(stored);
  expect(values.startAt).toBe('2031-10-26T00:30');
  expect(
    readValues({ ...values, endAt: '2031-10-26T06:00' }, stored).body,
  ).toMatchObject({
    timezone,
    startAt: stored.startAt,
    endAt: '2031-10-26T06:00:00.000Z',
  });
  const typed = readValues({ ...values, timezone: 'Europe/Lemuria' }, stored);
  expect(typed.fields).toEqual({ timezone: { problem: 'not_timezone' } });
});

test('every fault is found at once, and listed from the top of the form', () => {
  const { fields } = readValues(
    valuesWith({
      levels: [level('General', '2.5'), level('', 'ten')],
      startAt: '2031-03-30T02:30',
      tags: 'x'.repeat(41),
      title: '',
    }),
  );
  expect(Object.keys(errorsOf(fields))).toEqual([
    ...['title', 'tags', 'startAt'],
    ...['levels[0].quantity', 'levels[1].name', 'levels[1].quantity'],
  ]);
  expect(fields.startAt).toEqual({ problem: 'skipped_time' });
});

test('only a draft may have no level', () => {
  const read = status => readValues(valuesWith({ levels: [], status })).fields;
  expect(read('draft')).toBeUndefined();
  expect(read('published').levels.problem).toBe('too_few');
});

test("a merge keeps both sides' edits, additions and removals", () => {
  const [both, iRemove, theyRemove, mine, theirs] = [...'abcde'].map(name =>
    level(name),
  );
  const base = valuesWith({ levels: [both, iRemove, theyRemove] });
  const merged = mergeValues(
    base,
    {
      ...base,
      title: 'Mine',
      city: 'Vigo',
      levels: [{ ...both, name: 'z' }, theyRemove, mine],
    },
    {
      ...base,
      title: 'Theirs',
      description: 'Theirs',
      timezone: 'Asia/Tokyo',
      levels: [{ ...both, quantity: '9' }, iRemove, theirs],
    },
  );
  expect(merged).toEqual({
    ...base,
    title: 'Mine',
    description: 'Theirs',
    city: 'Vigo',
    levels: [{ ...both, name: 'z', quantity: '9' }, mine, theirs],
  });
});
