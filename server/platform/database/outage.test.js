import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outageOf } from './outage.js';

test('of PostgreSQL’s internal errors, only a full disk’s is an outage', () => {
  const internal = message => outageOf({ code: 'XX000', message });
  assert.equal(internal('could not write init file'), 'storage_full');
  assert.equal(internal('cache lookup failed for type 0'), null);
});
