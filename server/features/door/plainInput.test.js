import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkinsSchema, handoutSchema } from '../../../rules/door/actions.js';
import { check } from '../../../rules/fields.js';
import { PLAIN_CHECKINS, PLAIN_HANDOUT } from './plainInput.js';

const id = randomUUID();
const usually = good =>
  fc.oneof({ arbitrary: good, weight: 12 }, fc.jsonValue(), fc.string());
const word = usually(fc.stringMatching(/^[\w.-]{0,42}$/));

function assertUnchanged(schema, isPlain, fields) {
  const bodies = fc.record({
    eventId: usually(fc.constant(id)),
    deviceId: word,
    ...fields,
  });
  const plain = fc.sample(bodies, { seed: 1, numRuns: 2000 }).filter(isPlain);
  assert.ok(plain.length > 100);
  for (const body of plain) {
    assert.deepEqual({ ...check(schema, { ...body }).value }, { ...body });
  }
}

test('actions that skip the schema are those that the schema leaves as they are', () => {
  assertUnchanged(checkinsSchema, PLAIN_CHECKINS.body, {
    actions: usually(fc.array(usually(fc.constant({ id })), { maxLength: 2 })),
    marks: usually(fc.array(word, { maxLength: 2 })),
    form: usually(fc.constant('slim')),
  });
});

test('a handout that skips the schema is one that the schema leaves as it is', () => {
  assertUnchanged(handoutSchema, PLAIN_HANDOUT.body, {
    id: usually(fc.constant(id)),
    codeHash: usually(fc.stringMatching(/^[\da-f]{32}$/)),
    promoItemId: usually(fc.constant(id)),
    variantId: usually(fc.constant(id)),
    at: usually(fc.constant('2027-01-06T20:00:00Z')),
  });
});
