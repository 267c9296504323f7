import { sql } from 'kysely';
import { PROTOCOL } from '../../../rules/door/actions.js';
import { addTally, readCounts, tallyOf } from '../../../rules/door/counts.js';
import { sumOf } from '../../../rules/events.js';
import { may } from '../../../rules/roles.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { lookUp, pluck } from '../../platform/database/rows.js';
import { giveWay } from '../../platform/giveWay.js';
import { MAX_DEVICES } from '../door/devices.js';
import { listHeld } from '../door/held.js';
import { WHOLE_EVENT } from '../eventIndex/tally.js';
import { rolesAt } from '../staff/roles.js';
import { chartArrivals } from './arrivals.js';
import { attendanceByDay } from './days.js';
import { countOpenFlags } from './flags.js';

async function listDevices(db, event) {
  const devices = await db
    .selectFrom('doorDevices')
    .innerJoin('users', 'users.id', 'doorDevices.userId')
    .select(['deviceId', 'userId', 'users.displayName as byName'])
    .select(['listComplete', 'waiting', 'lastContactAt'])
    .select(['stationId', 'protocol'])
    .where('eventId', '=', event.id)
    .orderBy('lastContactAt', 'desc')
    .limit(MAX_DEVICES)
    .execute();
  const roles = await rolesAt(db, event, pluck(devices, 'userId'));
  return devices.map(({ protocol, ...device }) => ({
    ...device,
    role: roles.get(device.userId) ?? 'removed',
    // One that has made no report yet may be of any age.
    outdated: protocol !== null && protocol < PROTOCOL,
  }));
}

// An item given on a code that is none of this event's still left the table.
async function tallyStrays(db, rules) {
  const kinds = ['promoItemId', 'variantId', 'stationId'];
  const handouts = await db
    .selectFrom('doorActions')
    .select([...kinds, sql`sum("count")`.as('count')])
    .where('eventId', '=', rules.event.id)
    .where('ticketId', 'is', null)
    .where('undone', '=', false)
    .where(isAnyOf(db, 'promoItemId', pluck(rules.promoItems, 'id')))
    .groupBy(kinds)
    .execute();
  return tallyOf(rules, null, { handouts });
}

/** The totals whose keys read `name first second`, as `{ first: { second } }`. */
function grouped(totals, name) {
  const groups = {};
  for (const [key, amount] of Object.entries(totals)) {
    const [word, first, second] = key.split(' ');
    if (word === name && amount !== 0) (groups[first] ??= {})[second] = amount;
  }
  return groups;
}

const itemByAnswer = (itemId, { questions, countUnder }) =>
  questions.map(({ id, label, all }) => ({
    id,
    label,
    answers: all()
      .map(row => ({
        answer: row.answer,
        isOther: row.isOther,
        given: countUnder(row, 'given', itemId),
        owed: countUnder(row, 'owed', itemId),
      }))
      .filter(({ given, owed }) => given + owed > 0),
  }));

async function listTakings(db, rules, totals, isShown) {
  const byPerson = grouped(totals, 'takings');
  const ids = Object.keys(byPerson).filter(isShown);
  const people = await lookUp(db, 'users', ids);
  return ids.sort().map(byUserId => {
    const levels = Object.entries(byPerson[byUserId]).map(([id, tickets]) => {
      const { name = '', priceText = '' } = rules.levelsById.get(id) ?? {};
      return { id, name, priceText, tickets };
    });
    const byName = people.get(byUserId).displayName;
    return { byUserId, byName, tickets: sumOf(levels, 'tickets'), levels };
  });
}

/** The whole overview but the flags' list, as `user` with `role` may see it. */
export async function summarize({ db, eventIndex }, eventId, user, role) {
  const index = await eventIndex.of(eventId);
  const { rules, event } = index;
  const totals = index.totals();
  // Each of these grows with the flags, so the doors have a turn before it.
  const inTurn = read => giveWay().then(read);
  const flagged = await inTurn(() => countOpenFlags(db, eventId));
  const removedStaff = await inTurn(() => listHeld(db, eventId));
  addTally(totals, await inTurn(() => tallyStrays(db, rules)));

  const now = Date.now();
  const counts = readCounts(rules, totals, now);
  const arrivals = grouped(totals, 'arrivals');
  const chartOf = id => chartArrivals(arrivals[id] ?? {}, event);
  const isShown = byUserId => may(role, 'manage') || byUserId === user.id;
  return {
    ...counts,
    event,
    role,
    flagged,
    arrivals: chartOf(WHOLE_EVENT),
    stations: counts.stations.map(it => ({ ...it, arrivals: chartOf(it.id) })),
    days: attendanceByDay(rules, totals, now),
    promoItems: counts.promoItems.map(item => ({
      ...item,
      questions: itemByAnswer(item.id, index),
    })),
    takings: await listTakings(db, rules, totals, isShown),
    walkUps: totals.walkUps ?? 0,
    devices: await listDevices(db, event),
    removedStaff,
    serverTime: new Date(now).toISOString(),
  };
}
