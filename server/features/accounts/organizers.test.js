import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../config.js';
import { eventBody } from '../../testing/events.js';
import { startServer } from '../../testing/server.js';

test('ORGANIZERS names who may organize, also among those who did before', async t => {
  const server = await startServer({
    ORGANIZERS: 'Olga@example.com; club.example.org',
  });
  t.after(server.close);
  const outcomes = {};
  for (const email of [
    'olga@example.com',
    'al@club.example.org',
    'bo@example.com',
    'cy@myclub.example.org',
  ]) {
    const user = await server.newUser({ email, isOrganizer: true });
    const made = await user.post('/events', eventBody());
    const toggled = await user.patch('/me', { isOrganizer: true });
    outcomes[email] = [made.status, toggled.status];
  }
  assert.deepEqual(outcomes, {
    'olga@example.com': [201, 200],
    'al@club.example.org': [201, 200],
    'bo@example.com': [403, 403],
    'cy@myclub.example.org': [403, 403],
  });
  assert.throws(
    () => readConfig({ ORGANIZERS: 'everyone' }),
    /ORGANIZERS is wrong/,
  );
});
