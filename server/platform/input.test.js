import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_LIMITS, newEventSchema } from '../../rules/events.js';
import { eventBody, row } from '../testing/events.js';
import { readInput, readLongInput } from './input.js';

const level = row({ name: ' Day ', quantity: '5', extra: true });
const BODIES = {
  'rows to cast': eventBody({ levels: [level], tags: ['a', 'a'] }),
  'wrong fields at every depth': eventBody({
    title: '',
    levels: [level, { ...level, quantity: -1, promoItemIds: ['x'] }],
    promoItems: [row({ name: 'Cap', variants: [{}] })],
  }),
  'rows that are no objects': eventBody({ levels: [null, 7, []] }),
  'a list that is none': eventBody({ levels: {} }),
  'too many rows': eventBody({
    levels: Array(EVENT_LIMITS.levels + 9).fill({}),
  }),
  'no body': null,
  'a number': 7,
};

for (const [name, body] of Object.entries(BODIES)) {
  test(`checking by rows agrees with checking at once: ${name}`, async () => {
    const { value, error } = readInput(newEventSchema, body);
    assert.deepEqual(
      await readLongInput(newEventSchema, body).catch(({ fields }) => fields),
      value ?? error.fields,
    );
  });
}
