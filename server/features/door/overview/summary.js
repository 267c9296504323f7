import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { sumOf } from '../../../../rules/events.js';
import { partsOf } from '../../events/queries.js';
import { rolesAt } from '../../staff/roles.js';
import { chartArrivals } from './arrivals.js';
import { countOpenFlags, listRemovedStaff } from './flags.js';

const MAX_DEVICES = 200;

async function listDevices(db, event) {
  const devices = await db
    .selectFrom('doorDevices')
    .innerJoin('users', 'users.id', 'doorDevices.userId')
    .select(['deviceId', 'userId', 'users.displayName as byName'])
    .select(['listComplete', 'waiting', 'lastContactAt'])
    .where('eventId', '=', event.id)
    .orderBy('lastContactAt', 'desc')
    .limit(MAX_DEVICES)
    .execute();
  const roles = await rolesAt(
    db,
    event,
    devices.map(device => device.userId),
  );
  return devices.map(device => ({
    ...device,
    role: roles.get(device.userId) ?? 'removed',
  }));
}

// An item given on a code that is none of this event's still left the table.
async function givenWithoutTicket(db, eventId) {
  const rows = await db
    .selectFrom('doorActions')
    .select(['promoItemId', sql`sum("count")`.as('given')])
    .where('eventId', '=', eventId)
    .where('ticketId', 'is', null)
    .where('promoItemId', 'is not', null)
    .where('undone', '=', false)
    .groupBy('promoItemId')
    .execute();
  return new Map(rows.map(row => [row.promoItemId, row.given]));
}

const itemCounts = ({ given, owed }, id) => ({
  given: given[id] ?? 0,
  owed: owed[id] ?? 0,
});

const itemByAnswer = (id, questions, rowsByQuestion) =>
  questions.map((question, at) => ({
    id: question.id,
    label: question.label,
    answers: rowsByQuestion[at]
      .map(row => ({
        answer: row.answer,
        isOther: row.isOther,
        ...itemCounts(row, id),
      }))
      .filter(({ given, owed }) => given + owed > 0),
  }));

async function withOptions(db, { event, questions }) {
  const stored = await partsOf(db, 'questions', event.id);
  return questions.map(question => ({
    ...question,
    options: stored.find(({ id }) => id === question.id)?.options ?? [],
  }));
}

/** The whole overview but the flags' list. `tallyOf` is from `createTallies`. */
export async function summarize(db, tallyOf, setup) {
  const { event, levels, promoItems, limits } = setup;
  const questions = await withOptions(db, setup);
  const devices = await listDevices(db, event);
  // Each of these grows with the flags, so the doors have a turn before it.
  const inTurn = read => nextTurn().then(() => read(db, event.id));
  const flagged = await inTurn(countOpenFlags);
  const removedStaff = await inTurn(listRemovedStaff);
  const strays = await inTurn(givenWithoutTicket);

  // Nothing waits after this, so no later reader is halfway through the tally.
  const tally = await tallyOf(event.id, { limits, questions });
  const { totals } = tally;
  const byAnswer = tally.byAnswer();
  const headcounts = levels.map(({ id, name }) => ({
    id,
    name,
    tickets: totals.tickets[id] ?? 0,
    checkedIn: totals.checkedIn[id] ?? 0,
  }));
  return {
    event,
    tickets: sumOf(headcounts, 'tickets'),
    checkedIn: sumOf(headcounts, 'checkedIn'),
    flagged,
    levels: headcounts,
    arrivals: chartArrivals(totals.arrivals, event),
    promoItems: promoItems.map(({ id, name }) => {
      const { given, owed } = itemCounts(totals, id);
      return {
        id,
        name,
        given: given + (strays.get(id) ?? 0),
        owed,
        questions: itemByAnswer(id, questions, byAnswer),
      };
    }),
    devices,
    removedStaff,
    serverTime: new Date().toISOString(),
  };
}
