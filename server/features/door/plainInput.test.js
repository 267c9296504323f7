import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkinsSchema } from '../../../rules/door/actions.js';
import { check } from '../../../rules/fields.js';
import { PLAIN_CHECKINS } from './plainInput.js';

const id = randomUUID();
const usually = good =>
  fc.oneof({ arbitrary: good, weight: 12 }, fc.jsonValue(), fc.string());
const word = usually(fc.stringMatching(/^[\w.-]{0,42}$/));

test('a body that skips the schema is one that the schema leaves as it is', () => {
  const bodies = fc.record({
    eventId: usually(fc.constant(id)),
    deviceId: word,
    actions: usually(fc.array(usually(fc.constant({ id })), { maxLength: 2 })),
    marks: usually(fc.array(word, { maxLength: 2 })),
    form: usually(fc.constant('slim')),
  });
  const plain = fc
    .sample(bodies, { seed: 1, numRuns: 2000 })
    .filter(PLAIN_CHECKINS.body);
  assert.ok(plain.length > 100);
  for (const body of plain) {
    assert.deepEqual(
      { ...check(checkinsSchema, { ...body }).value },
      { ...body },
    );
  }
});
