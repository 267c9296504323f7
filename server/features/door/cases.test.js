import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, mock, test } from 'node:test';
import {
  ANSWERS,
  CASES,
  SETUP,
  SIZE_QUESTION,
} from '../../../rules/door/cases.js';
import { foldTicket } from '../../../rules/door/fold.js';
import { prepare } from '../../../rules/door/setup.js';
import { checklist, rowTag } from '../../../rules/door/verdict.js';
import { insertMany } from '../../platform/database/dialect.js';
import { eventRow, seedStaff, seedTickets } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';

mock.timers.enable({ apis: ['Date'], now: Date.parse(SETUP.event.startAt) });
const server = await startServer();
after(server.close);

const organizer = await server.newUser();
const staff = await server.newUser();
const eventId = SETUP.event.id;
const store = (table, rows, rest) =>
  insertMany(
    server.db,
    table,
    rows.map((row, position) => ({ eventId, position, ...rest, ...row })),
  );
await insertMany(server.db, 'events', [
  eventRow(organizer.user.id, { ...SETUP.event, stations: SETUP.stations }),
]);
await store('promoItems', SETUP.promoItems);
await store('levels', SETUP.levels, { sold: 0 });
await store('questions', [SIZE_QUESTION], {
  required: false,
  showAtDoor: false,
});
await seedStaff(server.services, eventId, staff.user);
const { body: page } = await staff.get(`/events/${eventId}/codes`);

test('the list describes the event as the cases do', () => {
  for (const part of [
    'features',
    'stations',
    'levels',
    'promoItems',
    'questions',
  ]) {
    assert.deepEqual(page[part], SETUP[part]);
  }
  const ofTheYear = page.days.filter(({ date }) => date.startsWith('2030'));
  assert.deepEqual(ofTheYear, SETUP.days);
});

async function scan({ codeHash }, { at, stationId = '', ...expected }) {
  const route = `/events/${eventId}/codes/${codeHash}?stationId=${stationId}`;
  const { verdict, ticket } = (await staff.get(route)).body;
  assert.equal(verdict, expected.verdict);
  const has = rowTag(ticket.ticketVersion, ticket.actions.length);
  const { body: short } = await staff.get(`${route}&has=${has}`);
  assert.deepEqual([short.verdict, short.ticket], [verdict, undefined]);
  if (expected.paymentStatus) {
    assert.equal(ticket.paymentStatus, expected.paymentStatus);
  }
  if (!expected.owed) return;
  const rules = prepare(page);
  const state = foldTicket(rules, ticket, ticket.actions);
  const items = checklist({ rules, ticket, state }, { stationId, at });
  assert.deepEqual(
    Object.fromEntries(items.map(({ id, owed }) => [id, owed])),
    expected.owed,
  );
}

async function act(action, { isDone, reason, byOrganizer }) {
  const { body } = await (byOrganizer ? organizer : staff).post('/checkins', {
    eventId,
    deviceId: 'gate',
    actions: [{ ...action, live: !isDone }],
  });
  const broken = isDone ? 'flagged' : 'refused';
  assert.deepEqual(
    [body.results[0].outcome, body.results[0].reason],
    [reason ? broken : 'accepted', reason],
    JSON.stringify(action),
  );
}

for (const { name, level, size, isUnpaid, steps, flags } of CASES) {
  test(name, async () => {
    const tickets = await seedTickets(
      server.services,
      { id: level.id, eventId },
      Array(size).fill({ name: 'Ada', answers: ANSWERS }),
      { perOrder: size, paymentStatus: isUnpaid ? 'pending' : 'paid' },
    );
    const ids = steps.map(() => randomUUID());
    let now = 0;
    for (const [place, step] of steps.entries()) {
      now = Math.max(now, Date.parse(step.at));
      mock.timers.setTime(now);
      const { codeHash } = tickets[step.on ?? 0];
      const action = {
        ...step,
        id: ids[place],
        codeHash,
        undoes: ids[step.undoes],
      };
      await (step.kind ? act(action, step) : scan({ codeHash }, step));
    }
    const { body } = await organizer.get(`/events/${eventId}/door/flags`);
    const raised = body.flags.filter(({ id }) => ids.includes(id));
    assert.deepEqual(
      Object.fromEntries(raised.map(it => [ids.indexOf(it.id), it.reason])),
      flags,
    );
  });
}
