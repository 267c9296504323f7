import { v7 as newId } from 'uuid';
import { fetchPage } from '../../../platform/database/paging.js';
import { fieldConflict } from '../parts.js';
import { findOwnEvent, findVisibleEvent } from '../queries.js';

const postsOf = (db, eventId) =>
  db.selectFrom('newsPosts').selectAll().where('eventId', '=', eventId);

export async function listNews(db, userId, eventId, page) {
  await findVisibleEvent(db, eventId, userId);
  const { rows, cursor } = await fetchPage(postsOf(db, eventId), {
    ...page,
    by: ['createdAt', 'id'],
    order: 'desc',
  });
  return { news: rows, cursor };
}

export async function postNews({ db }, userId, eventId, given) {
  await findOwnEvent(db, eventId, userId);
  const { id = newId(), body } = given;
  await db
    .insertInto('newsPosts')
    .values({ id, eventId, body, createdAt: new Date().toISOString() })
    .onConflict(taken => taken.column('id').doNothing())
    .execute();
  const post = await postsOf(db, eventId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!post) throw fieldConflict({ id: { problem: 'id_taken' } });
  return post;
}
