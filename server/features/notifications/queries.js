import { fetchPage } from '../../platform/database/paging.js';

/** The bell shows "99+" from here on, so counting stops. */
const MAX_UNREAD_COUNTED = 100;

/** Notifications as their user sees them. */
export const selectNotifications = db =>
  db
    .selectFrom('notifications as n')
    .leftJoin('fanOuts', 'fanOuts.id', 'n.sourceId')
    .leftJoin('events', 'events.id', 'fanOuts.eventId')
    .select(['n.id', 'n.userId', 'n.kind', 'n.targetType', 'n.targetId'])
    .select(['n.title', 'n.read', 'n.createdAt'])
    .select(({ fn }) => fn.coalesce('n.body', 'fanOuts.body').as('body'))
    .select(['events.title as eventTitle', 'fanOuts.startAt']);

export async function listNotifications(db, userId, page) {
  const { rows, cursor } = await fetchPage(
    selectNotifications(db).where('n.userId', '=', userId),
    { ...page, by: ['n.createdAt', 'n.id'], order: 'desc' },
  );
  return { notifications: rows, cursor };
}

export async function countUnread(db, userId) {
  const unread = await db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('read', '=', false)
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return unread.length;
}

/** An update of this user's notifications, to be narrowed and run. */
export const markingRead = (db, userId) =>
  db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId);

/** Erases a user's own notifications, and other people's that name them. */
export const eraseNotifications = (trx, userId) =>
  trx
    .deleteFrom('notifications')
    .where(is => is('userId', '=', userId).or('namedUserId', '=', userId))
    .execute();
