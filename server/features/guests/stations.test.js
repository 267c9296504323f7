// What the door recorded, as Attendees and the exports show it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { formatInTimeZone } from 'date-fns-tz';
import { readSheet } from 'read-excel-file/node';
import { newTicketCode } from '../../../rules/ticketCode.js';
import { openDesk } from '../../testing/guests.js';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { assertRefused } from '../../testing/tickets.js';

const server = await startServer();
after(server.close);

// A zone that has no summer time, with its days starting half a day from now.
const timezone = 'Asia/Kolkata';
const desk = await openDesk(server, {
  title: 'Fête "d’été" / 夏祭り',
  timezone,
  startAt: inHours(-30),
  endAt: inHours(30),
});
const { event, exported, list, names } = desk;
const [now, dayBefore] = [inHours(0), inHours(-24)];
const dateOf = at =>
  formatInTimeZone(Date.parse(at) - 12 * 3_600_000, timezone, 'yyyy-MM-dd');
const [today, yesterday] = [now, dayBefore].map(dateOf);
const lounge = { id: randomUUID(), name: 'Lounge', entry: 'in_out' };
const [small, medium] = ['S', 'M'].map(name => ({ id: randomUUID(), name }));
await desk.editEvent(edited => {
  edited.dayStartsAt = formatInTimeZone(inHours(12), timezone, 'HH:mm');
  edited.stations = [
    { id: event.id, name: 'Gate', entry: 'daily' },
    { ...lounge, levelIds: [event.vip.id] },
  ];
  edited.levels[0].atDoor = true;
  Object.assign(edited.promoItems[0], {
    variants: [small, medium],
    questionId: event.size.id,
  });
});

const [both, left] = await desk.buy(
  [{ name: 'Both', answers: { [event.size.id]: 'M' } }, { name: 'Left' }],
  event.vip,
);
const [first] = await desk.buy([{ name: 'First' }]);
await desk.buy([{ name: 'Never' }]);
const [gone] = await desk.buy([{ name: 'Gone' }]);
await desk.buyer.post(`/tickets/${gone.id}/cancel`);
const walkUp = { code: newTicketCode() };
const enters = (at, stationId) => ({ kind: 'checkin', at, stationId });
await desk.atDoor(
  [both, enters(dayBefore)],
  [first, enters(dayBefore)],
  [both, enters(now)],
  [both, enters(now, lounge.id)],
  [left, enters(inHours(-0.1), lounge.id)],
  [left, { kind: 'exit', stationId: lounge.id }],
  [left, { kind: 'pay', at: now }],
  [
    both,
    {
      kind: 'handout',
      promoItemId: event.shirt.id,
      variantId: small.id,
      count: 1,
    },
  ],
  [
    walkUp,
    {
      kind: 'register',
      ...walkUp,
      levelId: event.plain.id,
      name: 'Walker',
      paid: true,
    },
  ],
);

test('filters tell who is inside, and who did not come where and when', async () => {
  const [gate, inLounge] = [event, lounge].map(({ id }) => `stationId=${id}`);
  for (const [query, expected] of [
    ['inside', ['Both']],
    [`entered&${inLounge}`, ['Both', 'Left']],
    [`entered&day=${yesterday}`, ['Both', 'First']],
    ['not_entered', ['Never', 'Walker']],
    [`not_entered&day=${today}`, ['First', 'Never', 'Walker']],
    [`not_entered&${gate}&day=${today}`, ['First', 'Left', 'Never', 'Walker']],
    // Only those whom the station admits are missed there.
    [`not_entered&${inLounge}&day=${yesterday}`, ['Both', 'Left']],
  ]) {
    assert.deepEqual(await names(`presence=${query}`), expected, query);
  }
  const unknown = `presence=entered&stationId=${randomUUID()}`;
  const answer = await desk.organizer.get(`${desk.route}/attendees?${unknown}`);
  assertRefused(answer, 400, 'malformed');
});

test("each day's no-shows are as many as the overview counts", async () => {
  const { days } = (await desk.organizer.get(`${desk.route}/door`)).body;
  assert.equal(days.length, 2);
  for (const { date, noShows } of days) {
    assert.equal(
      (await list(`presence=not_entered&day=${date}`)).total,
      noShows,
    );
  }
});

test('a walk-up and a payment at the door show on every ticket of the order', async () => {
  const { attendees } = await list('paymentStatus=paid');
  assert.deepEqual(
    attendees
      .map(it => [it.holderName, it.isWalkUp, it.paidAtDoor.byName])
      .sort(),
    [
      ['Both', false, 'Olga'],
      ['Left', false, 'Olga'],
      ['Walker', true, 'Olga'],
    ],
  );
});

test('the export has each station, and the size asked for and given', async () => {
  const [line] = await exported('query=both');
  assert.deepEqual(Object.entries(line).slice(-10, -1), [
    ['paidAtDoorAt', now],
    ['paidAtDoorTo', 'Olga'],
    ['size: T-shirt', 'M'],
    ['given size: T-shirt', 'S'],
    ['entered: Gate', dayBefore],
    ['days: Gate', `${yesterday} ${today}`],
    ['entered: Lounge', now],
    ['days: Lounge', today],
    ['inside: Lounge', 'yes'],
  ]);
});

test("the workbook is named after the event, with its zone's times, and text as text", async () => {
  await desk.add([{ name: '=1+1 <b>&\u0007' }]);
  const answer = await fetch(`${server.url}${desk.route}/attendees.xlsx`, {
    headers: { authorization: `Bearer ${desk.organizer.token}` },
  });
  const [, name] = answer.headers.get('content-disposition').split("UTF-8''");
  assert.equal(decodeURIComponent(name), 'Fête d été 夏祭り - attendees.xlsx');

  const [header, ...rows] = await readSheet(
    Buffer.from(await answer.arrayBuffer()),
  );
  assert.deepEqual(header, Object.keys((await exported())[0]));
  const rowOf = start => rows.find(row => row[2].startsWith(start));
  const shown = rowOf('Both')[header.indexOf('checkedInAt')];
  assert.ok(Math.abs(shown - Date.parse(dayBefore) - 5.5 * 3_600_000) < 10);
  assert.match(rowOf('=')[2], /^=1\+1 <b>&/);
});
