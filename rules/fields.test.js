import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check, number, object, text, utcTime } from './fields.js';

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

test('a time whose year in UTC would not sort as text is no time', () => {
  assert.equal(utcTime('9999-12-31T23:00+01:00'), '9999-12-31T22:00:00.000Z');
  assert.equal(utcTime('9999-12-31T23:00-02:00'), null);
  assert.equal(utcTime('0000-01-01T00:00+02:00'), null);
});

test('a text that would show as nothing is empty', () => {
  const named = object({ name: text(10).required() });
  for (const name of ['\u200b', ' \u3164\u2060 ', '\u2800', '\u202e\u0301'])
    assert.deepEqual(check(named, { name }).fields, {
      name: { problem: 'required' },
    });
  for (const name of ['👩\u200d🚀', 'می\u200cرود', '❤\ufe0f'])
    assert.deepEqual(check(named, { name }).value, { name });
});
