import { v7 as newId } from 'uuid';
import { insertNew } from '../../../platform/database/dialect.js';
import { inCommit } from '../../../platform/database/inCommit.js';
import { fetchPage } from '../../../platform/database/paging.js';
import { conflict } from '../../../platform/errors.js';
import { requireRoomForMail } from '../../../platform/mailCaps.js';
import { requireLiveUser } from '../../accounts/users.js';
import { showEventEdit } from '../../notifications/changes.js';

const postsOf = (db, eventId) =>
  db.selectFrom('newsPosts').selectAll().where('eventId', '=', eventId);

export async function pageOfNews(db, eventId, page) {
  const { rows, cursor } = await fetchPage(postsOf(db, eventId), {
    ...page,
    by: ['createdAt', 'id'],
    order: 'desc',
  });
  return { news: rows, cursor };
}

/** The post and the duty to tell its event's holders are stored together. */
export async function postNews(services, userId, eventId, given) {
  const { fanOuts } = services;
  const { id = newId(), body } = given;
  return inCommit(services, async commit => {
    const { trx } = commit;
    await requireLiveUser(trx, userId);
    await requireRoomForMail(trx, { id: userId });
    const createdAt = new Date().toISOString();
    await insertNew(trx, 'newsPosts', [{ id, eventId, body, createdAt }]);
    const stored = await postsOf(trx, eventId)
      .where('id', '=', id)
      .executeTakeFirst();
    // Another text under a used id was not posted, and must not look posted.
    if (stored?.body !== body) {
      throw conflict('id_taken', 'This id was used for another post.');
    }
    await fanOuts.add(trx, [
      { id, eventId, kind: 'news', body, sentBy: userId },
    ]);
    commit.afterCommit(() => fanOuts.start(id));
    showEventEdit(services, commit, eventId);
    return stored;
  });
}
