import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';

test('the OpenAPI description follows the routes and their schemas', async t => {
  const server = await startServer();
  t.after(server.close);
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  const { schema } =
    paths['/checkins'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required.sort(), ['actions', 'deviceId', 'eventId']);
  assert.equal(schema.properties.actions.maxItems, 1000);
  assert.deepEqual(
    paths['/events/{id}/codes'].get.parameters.map(({ name }) => name).sort(),
    ['cursor', 'form', 'id', 'marks'],
  );
  assert.deepEqual(paths['/auth/email/request'].post.security, []);
  assert.equal(paths['/app/{*}'], undefined);
});
