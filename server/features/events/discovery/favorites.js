import { fetchPage } from '../../../platform/database/paging.js';
import { cardsOf } from './list.js';

export async function addFavorite(db, userId, eventId) {
  await db
    .insertInto('favorites')
    .values({ userId, eventId, createdAt: new Date().toISOString() })
    .onConflict(taken => taken.doNothing())
    .execute();
}

export const removeFavorite = (db, userId, eventId) =>
  db
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();

const favoritesOf = (db, userId) =>
  db
    .selectFrom('favorites')
    .select(['createdAt', 'eventId'])
    .where('userId', '=', userId);

export const isFavorite = async (db, userId, eventId) =>
  Boolean(
    await favoritesOf(db, userId)
      .where('eventId', '=', eventId)
      .executeTakeFirst(),
  );

/** The last saved first. Past and cancelled events stay. */
export async function listFavorites(db, userId, page) {
  const visible = favoritesOf(db, userId)
    .innerJoin('events', 'events.id', 'eventId')
    .where('status', '!=', 'draft');
  const { rows, cursor } = await fetchPage(visible, {
    ...page,
    by: ['createdAt', 'eventId'],
    order: 'desc',
  });
  const ids = rows.map(row => row.eventId);
  return { events: await cardsOf(db, userId, ids), cursor };
}
