import { v7 as newId } from 'uuid';
import { insertNew } from '../../../platform/database/dialect.js';
import { fetchPage } from '../../../platform/database/paging.js';
import { conflict } from '../../../platform/errors.js';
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

/** The post and the duty to tell its event's holders are stored together. */
export async function postNews({ db, fanOuts }, userId, eventId, given) {
  await findOwnEvent(db, eventId, userId);
  const { id = newId(), body } = given;
  const post = await db.transaction().execute(async trx => {
    const createdAt = new Date().toISOString();
    await insertNew(trx, 'newsPosts', [{ id, eventId, body, createdAt }]);
    const stored = await postsOf(trx, eventId)
      .where('id', '=', id)
      .executeTakeFirst();
    // Another text under a used id was not posted, and must not look posted.
    if (stored?.body !== body) {
      throw conflict('id_taken', 'This id was used for another post.');
    }
    await fanOuts.add(trx, [{ id, eventId, kind: 'news', body }]);
    return stored;
  });
  fanOuts.start(id);
  return post;
}
