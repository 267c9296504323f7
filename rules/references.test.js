import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findReferences, newReference } from './references.js';

test('a reference is found however a bank has spaced it', () => {
  const reference = newReference();
  for (const typed of [
    reference,
    reference.toLowerCase(),
    `${reference.slice(0, 4)}-${reference.slice(4)}`,
    [...reference].join(' '),
  ]) {
    const line = `06.01.2027 SCHMIDT ${typed} 40,00 EUR`;
    assert.deepEqual(findReferences(line), [reference]);
  }
});

test('names, dates and account numbers hold none', () => {
  const line = 'SCHMIDT 2027-01-06 ES91 2100 0418 4502 GB29 NWBK 6016 1331';
  assert.deepEqual(findReferences(line), []);
});
