import { v7 as newId } from 'uuid';
import { insertMany } from '../../platform/database/dialect.js';
import { translate } from '../../platform/texts.js';

/** Published with `{ ids }` of Notifications once they are committed. */
export const NOTIFIED = 'notified';

const IDS_PER_MESSAGE = 150;

/** The `title` and `body` under a key of server/locales, for `notify`. */
export const wordedBy = (key, values) => locale => ({
  title: translate(locale, `${key}.title`, values),
  body: translate(locale, `${key}.body`, values),
});

/**
 * Stores a Notification for each `{ user: { id, locale }, kind, targetId,
 * wording(locale) }`. Pass the ids it gives to `announce` after the commit.
 */
export async function notify(trx, notices) {
  const createdAt = new Date().toISOString();
  const rows = notices.map(({ user, kind, targetId, wording }) => ({
    id: newId(),
    userId: user.id,
    kind,
    targetId,
    ...wording(user.locale),
    read: false,
    createdAt,
  }));
  await insertMany(trx, 'notifications', rows);
  return rows.map(row => row.id);
}

export function announce(bus, ids) {
  for (let at = 0; at < ids.length; at += IDS_PER_MESSAGE) {
    bus.publish(NOTIFIED, { ids: ids.slice(at, at + IDS_PER_MESSAGE) });
  }
}
