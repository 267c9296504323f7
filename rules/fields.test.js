import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check, number, object, text } from './fields.js';

const schema = object({ name: text(10), count: number() });

test('a key that every object inherits is dropped like any unknown one', () => {
  assert.deepEqual(check(schema, { name: 'Ada', constructor: 1 }), {
    value: { name: 'Ada' },
  });
  assert.deepEqual(check(schema, { name: { toString: 1 } }).fields, {
    name: { problem: 'wrong_type', limit: 'string' },
  });
});

test('endless nesting is a problem of its field', () => {
  const count = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));
  assert.deepEqual(check(schema, { count }).fields, {
    count: { problem: 'not_number' },
  });
});
