import { sql } from 'kysely';
import { fetchPage } from '../../platform/database/paging.js';
import { worded } from './wording.js';

/** The bell shows "99+" from here on, so counting stops. */
const MAX_UNREAD_COUNTED = 100;

// What has become of an offer or an invitation that was made to the reader.
const requestStatus = sql`case n."targetType"
  when 'transfer' then (select transfers.status from transfers
    join users on users.id = n."userId"
    where transfers.id = n."targetId" and transfers."toEmail" = users.email)
  when 'staff_role' then coalesce((select status from "staffRoles"
    where "staffRoles".id = n."targetId"), 'removed') end`;

export const selectNotifications = db =>
  db
    .selectFrom('notifications as n')
    .leftJoin('fanOuts', 'fanOuts.id', 'n.sourceId')
    .leftJoin('events', 'events.id', 'fanOuts.eventId')
    .select(['n.id', 'n.userId', 'n.kind', 'n.targetType', 'n.targetId'])
    .select(['n.title', 'n.read', 'n.createdAt', 'n.wording'])
    .select(({ fn }) => fn.coalesce('n.body', 'fanOuts.body').as('body'))
    .select(['events.title as eventTitle', 'fanOuts.startAt'])
    .select(requestStatus.as('requestStatus'));

/** In its reader's present language, if it was stored with its wording. */
export function notificationView({ wording, ...stored }, { locale }) {
  if (!wording) return stored;
  const { title, body } = worded(locale, wording);
  return { ...stored, title, body: body ?? stored.body };
}

export async function listNotifications(db, user, page) {
  const { rows, cursor } = await fetchPage(
    selectNotifications(db).where('n.userId', '=', user.id),
    { ...page, by: ['n.createdAt', 'n.id'], order: 'desc' },
  );
  return {
    notifications: rows.map(row => notificationView(row, user)),
    cursor,
  };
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
export async function eraseNotifications(trx, userId) {
  const email = trx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId);
  const traces = { userId, namedUserId: userId, namedEmail: email };
  for (const [column, value] of Object.entries(traces)) {
    await trx.deleteFrom('notifications').where(column, '=', value).execute();
  }
}
