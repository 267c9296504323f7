import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields, eventBody, row } from '../../testing/events.js';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';

const server = await startServer();
after(server.close);
const olga = await server.newUser({ isOrganizer: true });
const { body: stored } = await olga.post('/events', eventBody());

const level = row({ name: 'General', quantity: 5 });
const item = row({ name: 'Shirt' });
const talk = row({ title: 'Talk', startsAt: inHours(2), endsAt: inHours(1) });

const CASES = [
  ['title', 'required', { title: null }],
  ['title', 'too_short', { title: ' ab ' }],
  ['title', 'wrong_type', { title: ['abc'] }],
  ['title', 'bad_character', { title: 'ab\0c' }],
  ['description', 'too_long', { description: 'x'.repeat(5001) }],
  ['coverUrl', 'unknown_picture', { coverUrl: 'https://example.com/a.jpg' }],
  ['startAt', 'not_time', { startAt: 'tomorrow' }],
  ['startAt', 'not_time', { startAt: '2020-02-30T10:00:00Z' }],
  ['endAt', 'ends_before_start', { endAt: inHours(47) }],
  ['timezone', 'not_timezone', { timezone: 'Mars/Olympus' }],
  ['status', 'not_option', { status: 'live' }],
  ['capacity', 'too_large', { capacity: 1e30 }],
  ['capacity', 'not_whole', { capacity: 1.5 }],
  ['capacity', 'not_number', { capacity: 'many' }],
  ['maxPerOrder', 'too_large', { maxPerOrder: 11 }],
  ['transferAllowed', 'wrong_type', { transferAllowed: 'maybe' }],
  ['lat', 'too_small', { lat: -90.1, lng: 0 }],
  ['lng', 'required', { lat: 1 }],
  ['tags', 'wrong_type', { tags: 'jazz' }],
  ['levels', 'too_many', { levels: Array(5000).fill(level) }],
  ['levels[0]', 'required', { levels: [null] }],
  ['levels[0].id', 'not_uuid', { levels: [{ ...level, id: 'one' }] }],
  ['levels[0].quantity', 'too_small', { levels: [{ ...level, quantity: -1 }] }],
  ['levels[1].id', 'id_taken', { levels: [level, level] }],
  [
    'levels[0].promoItemIds',
    'unknown_item',
    { levels: [{ ...level, promoItemIds: [item.id] }] },
  ],
  [
    'promoItems[0].perTicket',
    'too_small',
    { promoItems: [{ ...item, perTicket: 0 }] },
  ],
  ['questions[0].label', 'required', { questions: [row()] }],
  ['schedule[0].endsAt', 'ends_before_start', { schedule: [talk] }],
];

for (const [path, problem, fields] of CASES) {
  test(`${path} is named as ${problem}`, async () => {
    const expected = [400, 'malformed', { [path]: problem }];
    assertFields(await olga.post('/events', eventBody(fields)), ...expected);
    assertFields(await olga.put(`/events/${stored.id}`, fields), ...expected);
    const events = await server.db
      .selectFrom('events')
      .select('updatedAt')
      .execute();
    assert.deepEqual(events, [{ updatedAt: stored.updatedAt }]);
  });
}

test('no odd value in any field fails the server', async () => {
  const ODD = [null, '', '\0', '\ud800', -1, 1e308, true, [], [[]], [{}], {}];
  ODD.push({ toString: 1, valueOf: 1 }, { constructor: 1, length: 1e9 });
  const lists = () => ({
    levels: [
      row({
        name: 'A',
        quantity: 1,
        free: true,
        priceText: '',
        promoItemIds: [],
      }),
    ],
    promoItems: [row({ name: 'A', perTicket: 1 })],
    questions: [row({ label: 'A', options: [], required: true })],
    schedule: [{ ...talk, ...row(), endsAt: inHours(3), room: '' }],
  });
  const bodies = ODD.flatMap(odd => [
    odd,
    ...Object.keys(stored).map(key => eventBody({ [key]: odd })),
    ...Object.entries(lists()).flatMap(([list, [sample]]) =>
      Object.keys(sample).map(key =>
        eventBody({ [list]: [{ ...sample, ...row(), [key]: odd }] }),
      ),
    ),
  ]);
  const failed = [];
  for (const body of bodies) {
    const { status } = await olga.post('/events', body);
    if (status !== 201 && status !== 400) failed.push(JSON.stringify(body));
  }
  assert.deepEqual(failed, []);
});
