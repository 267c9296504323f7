import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { limitsByLevel, stillOwed } from '../../../rules/fold.js';
import { searchWords } from '../../../rules/search.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage } from '../../platform/database/paging.js';
import { partsOf } from '../events/queries.js';
import {
  itemsGivenOn,
  keyedBy,
  pluck,
  selectTickets,
  standingHandouts,
} from './queries.js';
import { attendeeView } from './views.js';

const TICKETS_PER_STRETCH = 5000;

/** An event with its `levels`, `promoItems` and `questions`. */
export const withParts = async (db, event) => ({
  ...event,
  levels: await partsOf(db, 'levels', event.id),
  promoItems: await partsOf(db, 'promoItems', event.id),
  questions: await partsOf(db, 'questions', event.id),
});

function owes(db, { levels }, item) {
  const entitled = levels.filter(level => level.promoItemIds.includes(item.id));
  const given = standingHandouts(db)
    .select(({ fn }) => fn.sum('count').as('given'))
    .whereRef('ticketId', '=', 'tickets.id')
    .where('promoItemId', '=', item.id);
  return sql`(${isAnyOf(db, 'tickets.levelId', pluck(entitled, 'id'))}
    and coalesce(${given}, 0) < ${item.perTicket})`;
}

function conditionsOf(db, event, filters, is) {
  const { query = '', status, levelId, paymentStatus } = filters;
  const statusIs = (...statuses) =>
    event.status === 'cancelled'
      ? is.lit(statuses.includes('cancelled'))
      : is('tickets.status', 'in', statuses);
  return [
    is('tickets.eventId', '=', event.id),
    // A search word holds only letters and digits, so no wildcard.
    ...searchWords(query).map(word => is('searchKey', 'like', `%${word}%`)),
    status && statusIs(status),
    levelId && is('tickets.levelId', '=', levelId),
    paymentStatus && is('paymentStatus', '=', paymentStatus),
    filters.notArrived && statusIs('valid'),
    filters.itemsOwed &&
      statusIs('valid', 'checked_in').and(
        is.or(event.promoItems.map(item => owes(db, event, item))),
      ),
  ].filter(Boolean);
}

/**
 * Like `fetchPage`, a stretch of the event at a time: a filter that few tickets
 * pass reads them all, and scans at the door must get their turns meanwhile.
 */
async function fetchGently(db, eventId, query, { cursor, limit, order }) {
  const paging = { by: ['tickets.id'], order, cursor };
  const lastOfStretch = db
    .selectFrom('tickets')
    .select('id')
    .where('eventId', '=', eventId)
    .offset(TICKETS_PER_STRETCH - 1);
  const upTo = order === 'desc' ? '>=' : '<=';
  const rows = [];
  do {
    const edge = await fetchPage(lastOfStretch, { ...paging, limit: 1 });
    const page = await fetchPage(
      edge.cursor ? query.where('tickets.id', upTo, edge.rows[0].id) : query,
      { ...paging, limit: limit - rows.length },
    );
    rows.push(...page.rows);
    paging.cursor = page.cursor ?? edge.cursor;
    await nextTurn();
  } while (paging.cursor && rows.length < limit);
  return { rows, cursor: paging.cursor };
}

/** A page of an event's tickets in order of issue, for its organizer. */
export async function pageOfAttendees(db, event, filters, page) {
  const { rows, cursor } = await fetchGently(
    db,
    event.id,
    selectTickets(db)
      .select('registrations.createdAt')
      .where(is => is.and(conditionsOf(db, event, filters, is))),
    page,
  );
  const levels = keyedBy('id', event.levels);
  const limitsOf = limitsByLevel(event);
  const givenOn = await itemsGivenOn(db, pluck(rows, 'id'));
  const attendees = rows.map(row => {
    const view = attendeeView(row, { event, level: levels.get(row.levelId) });
    const given = givenOn.get(row.id) ?? {};
    const limits = view.status === 'cancelled' ? {} : limitsOf.get(row.levelId);
    const items = event.promoItems
      .filter(({ id }) => given[id] || limits[id])
      .map(({ id, name }) => ({
        id,
        name,
        given: given[id] ?? 0,
        owed: stillOwed({ given }, limits, id),
      }));
    return { ...view, registeredAt: row.createdAt, items };
  });
  return { attendees, cursor };
}
