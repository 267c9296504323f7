import { isAnyOf } from '../../../platform/database/dialect.js';
import { fetchPage } from '../../../platform/database/paging.js';
import { SUMMARY_COLUMNS } from '../views.js';
import { listableEvents } from './matching.js';

// Starts the cursors that lie past the featured events. It is not base64url.
const PAST_FEATURED = '~';

/** What a card shows of these events, in the order of `ids`. */
export async function cardsOf(db, userId, ids) {
  const rows = await db
    .selectFrom('events')
    .leftJoin('favorites', join =>
      join.onRef('eventId', '=', 'id').on('userId', '=', userId),
    )
    .select([...SUMMARY_COLUMNS, 'featured', 'lat', 'lng', 'userId'])
    .where(isAnyOf(db, 'id', ids))
    .execute();
  const cards = new Map(
    rows.map(({ userId: fan, ...event }) => [
      event.id,
      { ...event, favorite: fan !== null },
    ]),
  );
  return ids.map(id => cards.get(id));
}

async function findPage(db, { cursor, limit, ...filters }) {
  const events = await listableEvents(db, filters);
  const pageOf = (featured, page) =>
    fetchPage(
      events.select(['startAt', 'id']).where('featured', '=', featured),
      { ...page, by: ['startAt', 'id'] },
    );
  const isPast = cursor?.startsWith(PAST_FEATURED);
  const first = isPast ? { rows: [] } : await pageOf(true, { cursor, limit });
  if (first.rows.length === limit) {
    return { rows: first.rows, cursor: first.cursor ?? PAST_FEATURED };
  }
  const rest = await pageOf(false, {
    cursor: isPast && cursor.slice(PAST_FEATURED.length),
    limit: limit - first.rows.length,
  });
  return {
    rows: [...first.rows, ...rest.rows],
    cursor: rest.cursor && PAST_FEATURED + rest.cursor,
  };
}

/** Featured events first, and each group by its start. */
export async function listEvents(db, userId, query) {
  const { rows, cursor } = await findPage(db, query);
  const ids = rows.map(row => row.id);
  return { events: await cardsOf(db, userId, ids), cursor };
}
