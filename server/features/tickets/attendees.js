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

/** A page of an event's tickets in order of issue, for its organizer. */
export async function pageOfAttendees(db, event, filters, page) {
  const { rows, cursor } = await fetchPage(
    selectTickets(db)
      .select('registrations.createdAt')
      .where(is => is.and(conditionsOf(db, event, filters, is))),
    { ...page, by: ['tickets.id'] },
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
