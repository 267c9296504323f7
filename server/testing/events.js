import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { inHours } from './seed.js';

/** A level, item, question or schedule row with an id of the client's making. */
export const row = fields => ({ id: randomUUID(), ...fields });

/** The least that `POST /events` takes, and these fields. */
export const eventBody = fields => ({
  title: 'Harbour Lights',
  startAt: inHours(48),
  endAt: inHours(54),
  ...fields,
});

/** Asserts an answer's status and word, and the problem of each field it names. */
export function assertFields({ status, body }, expected, word, problems) {
  const named = Object.entries(body.fields ?? {});
  assert.deepEqual(
    [
      status,
      body.error,
      Object.fromEntries(named.map(([path, it]) => [path, it.problem])),
    ],
    [expected, word, problems],
  );
}
