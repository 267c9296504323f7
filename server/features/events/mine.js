import { sumOf } from '../../../rules/events.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage } from '../../platform/database/paging.js';
import { SUMMARY_COLUMNS } from './views.js';

/** A page of the events that a user organizes, the latest start first. */
export async function listMyEvents(db, userId, { status, ...page }) {
  const mine = db
    .selectFrom('events')
    .select([...SUMMARY_COLUMNS, 'capacity'])
    .where('organizerId', '=', userId)
    .$if(Boolean(status), query => query.where('status', '=', status));
  const { rows, cursor } = await fetchPage(mine, {
    by: ['startAt', 'id'],
    order: 'desc',
    ...page,
  });
  const ids = rows.map(event => event.id);
  const levels = await db
    .selectFrom('levels')
    .select(['eventId', 'sold'])
    .where(isAnyOf(db, 'eventId', ids))
    .execute();
  const soldOf = ({ id }) =>
    sumOf(
      levels.filter(level => level.eventId === id),
      'sold',
    );
  return {
    events: rows.map(event => ({ ...event, sold: soldOf(event) })),
    cursor,
  };
}
