import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MAX_ACTIONS_PER_REQUEST } from '../../rules/door/actions.js';
import { ROWS_PER_PAGE } from '../features/door/list.js';
import { MAX_WAITING_WEIGHT } from '../features/tickets/writer.js';
import { action, seedDoor } from '../testing/door.js';
import { apiClient, startServer } from '../testing/server.js';
import {
  MAX_BODY_BYTES,
  MAX_PARAM_LENGTH,
  MAX_REQUEST_MS,
  REQUESTS_PER_MINUTE,
  WRONG_TOKENS_PER_MINUTE,
} from './http.js';
import { MAX_JSON_DEPTH } from './input.js';

const server = await startServer({ RATE_LIMITS: 'on' });
after(server.close);
const door = await seedDoor(server);

function assertRefusal({ status, body }, ...expected) {
  assert.deepEqual([status, body.error], expected);
  assert.match(body.message, /\w+ \w+/);
  assert.equal(body.statusCode, undefined);
}

async function post(
  route,
  body,
  { type = 'application/json', as = door.staff } = {},
) {
  const response = await fetch(server.url + route, {
    method: 'POST',
    headers: { authorization: `Bearer ${as.token}`, 'content-type': type },
    body,
  });
  return {
    status: response.status,
    body: await response.json().catch(() => null),
  };
}

/** Writes these bytes and no more, and gives the answer on which the server hangs up. */
async function sendBytes(bytes) {
  const socket = connect(server.env.PORT, '127.0.0.1');
  socket.write(bytes);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}

const postHead = length =>
  `POST /checkins HTTP/1.1\r\nhost: foyer\r\nauthorization: Bearer ${door.staff.token}\r\ncontent-type: application/json\r\ncontent-length: ${length}\r\n\r\n`;
const noActions = JSON.stringify({ ...door.sender, actions: [] });

test('a body may fill the limit, and a longer one is refused unread', async () => {
  const full = await post('/checkins', noActions.padEnd(MAX_BODY_BYTES));
  assert.equal(full.status, 200);
  assertRefusal(
    await sendBytes(postHead(MAX_BODY_BYTES + 1)),
    413,
    'too_large',
  );
});

test('JSON may nest to the limit and no deeper', async () => {
  // The body, its list and the action are three levels. A result repeats the id.
  const nested = depth =>
    post(
      '/checkins',
      noActions.replace(
        '[]',
        `[{"id":${'['.repeat(depth - 3)}${']'.repeat(depth - 3)}}]`,
      ),
    );
  assert.equal((await nested(MAX_JSON_DEPTH)).status, 200);
  assertRefusal(await nested(MAX_JSON_DEPTH + 1), 400, 'malformed');
  assertRefusal(await nested(400_000), 400, 'malformed');
});

test('a batch may hold the limit, and a larger one stores nothing', async () => {
  const { staff, sender, ticket, stored } = await seedDoor(server);
  const send = length =>
    staff.post('/checkins', {
      ...sender,
      actions: Array.from({ length }, () => action('checkin', ticket)),
    });
  const refused = await send(MAX_ACTIONS_PER_REQUEST + 1);
  assertRefusal(refused, 400, 'malformed');
  assert.equal(refused.body.fields.actions.limit, MAX_ACTIONS_PER_REQUEST);
  assert.deepEqual(await stored(), []);
  await send(MAX_ACTIONS_PER_REQUEST);
  assert.equal((await stored()).length, MAX_ACTIONS_PER_REQUEST);
});

test('a body that is no JSON object is refused', async () => {
  for (const body of ['{"a":', '', 'null', '7', '[]', '{"__proto__":{"a":1}}'])
    assertRefusal(await post('/checkins', body), 400, 'malformed');
  for (const type of ['text/plain', 'application/xml', 'nonsense'])
    assertRefusal(
      await post('/checkins', noActions, { type }),
      415,
      'unsupported_type',
    );
});

test('an empty body suits a route that takes none, whatever its type', async () => {
  for (const type of [
    'application/json',
    'application/x-www-form-urlencoded',
  ]) {
    const as = await server.newUser();
    assert.equal((await post('/auth/sign-out', '', { type, as })).status, 204);
    assertRefusal(await as.get('/me'), 401, 'signed_out');
  }
});

test('a bad or overlong address is refused', async () => {
  const { get } = door.staff;
  const codes = `/events/${door.event.id}/codes`;
  assertRefusal(await get('/events/%E0%A4%A/codes'), 400, 'malformed');
  assertRefusal(await get('/events/%00/codes'), 400, 'malformed');
  assertRefusal(
    await get(`${codes}/${'a'.repeat(MAX_PARAM_LENGTH + 1)}`),
    414,
    'too_large',
  );
  assertRefusal(
    await get(`${codes}?cursor=${'a'.repeat(201)}`),
    400,
    'malformed',
  );
  assertRefusal(
    await sendBytes(`GET /?${'a'.repeat(16 * 1024)} HTTP/1.1\r\n\r\n`),
    431,
    'too_large',
  );
  assertRefusal(await sendBytes('hello\r\n\r\n'), 400, 'malformed');
});

test('a request whose headers or body stall is timed out', async t => {
  const http = server.app.server;
  const { requestTimeout, headersTimeout } = http;
  assert.deepEqual(
    [requestTimeout, headersTimeout],
    [MAX_REQUEST_MS, MAX_REQUEST_MS],
  );
  Object.assign(http, { requestTimeout: 50, headersTimeout: 50 });
  t.after(() => Object.assign(http, { requestTimeout, headersTimeout }));
  const stalled = ['GET /health HTTP/1.1\r\n', `${postHead(100)}{`];
  for (const answer of await Promise.all(stalled.map(sendBytes)))
    assertRefusal(answer, 408, 'timeout');
});

test('a full queue refuses a backlog, and still takes a live scan', async () => {
  const { event, send, sender, staff, ticket, stored } = await seedDoor(server);
  const { writer } = server.services;
  // The held commit takes SQLite's one connection: have their rights cached.
  await send();
  let release;
  await new Promise(started => {
    writer.alone(
      event.id,
      () =>
        new Promise(resolve => {
          release = resolve;
          started();
        }),
    );
  });
  writer.share(event.id, () => [true], null, { weight: MAX_WAITING_WEIGHT });
  const live = send(action('checkin', ticket, { live: true }));
  const refused = await staff.post('/checkins', {
    ...sender,
    actions: [action('checkin', ticket)],
  });
  release();
  assertRefusal(refused, 429, 'busy');
  assert.equal((await live)[0].outcome, 'accepted');
  assert.equal((await stored()).length, 1);
});

function stopTheClock(t) {
  const now = Date.now();
  return t.mock.method(Date, 'now', () => now).mock;
}

/** Counts requests against an account, as its routes do, without sending them. */
async function spend({ user }, requests) {
  const count = server.app.createRateLimit();
  for (let made = 0; made < requests; made += 1)
    await count({ user, routeOptions: {} });
}

test('an account past its rate waits out the minute, and its neighbours do not', async t => {
  const clock = stopTheClock(t);
  const eager = await server.newUser();
  await spend(eager, REQUESTS_PER_MINUTE - 1);
  assert.equal((await eager.get('/me')).status, 200);
  const refused = await eager.get('/me');
  assertRefusal(refused, 429, 'rate_limited');
  assert.equal(refused.headers.get('retry-after'), '60');
  assert.equal((await door.staff.get('/me')).status, 200);
  const later = Date.now() + 60_000;
  clock.mockImplementation(() => later);
  assert.equal((await eager.get('/me')).status, 200);
});

test('the busiest minute of 50 phones on one account is within the rate', async t => {
  stopTheClock(t);
  const { staff, event } = await seedDoor(server);
  const pages = 1_000_000 / ROWS_PER_PAGE;
  const batches = 5000 / 200;
  // A scan a second, each with a lookup, a check-in and a handout.
  const scans = 60 * 3;
  const pollsAndReports = 20 + 30;
  await spend(staff, 50 * (pages + batches + scans + pollsAndReports));
  assert.equal((await staff.get(`/events/${event.id}/codes`)).status, 200);
});

test('a flood of wrong tokens is refused, and locks no one at that address out', async t => {
  const newcomer = await server.newUser();
  const nextMinute = Date.now() + 61_000;
  stopTheClock(t).mockImplementation(() => nextMinute);
  const guess = number => apiClient(server.url, `guess${number}`).get('/me');
  for (let number = 0; number < WRONG_TOKENS_PER_MINUTE; number += 1)
    assertRefusal(await guess(number), 401, 'signed_out');
  assertRefusal(await guess('again'), 429, 'rate_limited');
  assert.equal((await newcomer.get('/me')).status, 200);
});

test('a minute counted while the clock ran a day fast locks nobody out', async t => {
  const ada = await server.newUser();
  const tomorrow = Date.now() + 24 * 3_600_000;
  const clock = stopTheClock(t);
  clock.mockImplementation(() => tomorrow);
  await spend(ada, REQUESTS_PER_MINUTE);
  clock.restore();
  assert.equal((await ada.get('/me')).status, 200);
});

test('no answer of the API may be cached', async () => {
  for (const route of ['/me', `/events/${door.event.id}/codes`, '/nowhere']) {
    const { headers } = await door.staff.get(route);
    assert.equal(headers.get('cache-control'), 'no-store', route);
  }
});
