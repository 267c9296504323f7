import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from './fields.js';
import { attendeesSchema, orderFault, placesLeft } from './registrations.js';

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

test('an event can be ordered while any of its levels can', () => {
  const [past, future] = ['2001', '2999'].map(year => `${year}-01-01T00:00Z`);
  const faultOf = (...levels) =>
    orderFault({ status: 'published', endAt: future, levels });
  const [open, full] = [{ remaining: 1 }, { remaining: 0 }];
  const [ended, coming] = [{ salesEndAt: past }, { salesStartAt: future }];
  assert.equal(faultOf(full, open), null);
  assert.equal(faultOf(full, coming), 'sales_not_started');
  assert.equal(faultOf(ended, full), 'sold_out');
  assert.equal(faultOf(ended), 'sales_ended');
  assert.equal(faultOf(), 'no_levels');
});
