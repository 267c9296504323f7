import { placesOf, sumOf } from '../../../rules/events.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage } from '../../platform/database/paging.js';
import { SUMMARY_COLUMNS } from './views.js';

/** A page of the events that a user organizes or manages, the latest start first. */
export async function listMyEvents(db, userId, { status, ...page }) {
  const managed = db
    .selectFrom('staffRoles')
    .select('eventId')
    .where('userId', '=', userId)
    .where('role', '=', 'manager')
    .where('status', '=', 'active');
  const organized = db
    .selectFrom('events')
    .select('id as eventId')
    .where('organizerId', '=', userId);
  const mine = db
    .selectFrom('events')
    .select([...SUMMARY_COLUMNS, 'capacity', 'unlisted'])
    .where('id', 'in', organized.unionAll(managed))
    .$if(Boolean(status), query => query.where('status', '=', status));
  const { rows, cursor } = await fetchPage(mine, {
    by: ['startAt', 'id'],
    order: 'desc',
    ...page,
  });
  const ids = rows.map(event => event.id);
  const levels = await db
    .selectFrom('levels')
    .select(['eventId', 'sold', 'quantity'])
    .where(isAnyOf(db, 'eventId', ids))
    .execute();
  const withCounts = event => {
    const own = levels.filter(level => level.eventId === event.id);
    return {
      ...event,
      sold: sumOf(own, 'sold'),
      places: placesOf({ ...event, levels: own }),
    };
  };
  return { events: rows.map(withCounts), cursor };
}
