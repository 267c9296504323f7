import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from './fields.js';
import { attendeesSchema, placesLeft } from './registrations.js';

const form = attendeesSchema({
  maxPerOrder: 2,
  questions: [{ id: 'size', required: true, options: ['s', 'S', 'XL'] }],
});
const filled = size => ({
  attendees: [{ name: 'Ada', email: 'ada@example.com', answers: { size } }],
});

test('the form names a blank required answer as the server does', () => {
  assert.deepEqual(check(form, filled('')).fields, {
    'attendees[0].answers.size': { problem: 'required' },
  });
});

test('an option is taken in any case, an exact match first', () => {
  assert.deepEqual(check(form, filled(' xl')).value, filled('XL'));
  assert.deepEqual(check(form, filled('S')).value, filled('S'));
});

test('the places left are the fewer of the level and the event', () => {
  const levels = [
    { quantity: 10, sold: 9 },
    { quantity: 10, sold: 0 },
  ];
  const left = levels.map(level => placesLeft({ capacity: 12, levels }, level));
  assert.deepEqual(left, [1, 3]);
});
