import { v7 as newId } from 'uuid';
import { insertNew } from '../../platform/database/dialect.js';
import { translate } from '../../platform/texts.js';

/** Published with a list of `{ id, userId }` once they are committed. */
export const NOTIFIED = 'notified';

// As many as fit in a bus message.
const PER_MESSAGE = 75;

/** The `title` and `body` under a key of server/locales, for `notify`. */
export const wordedBy = (key, values) => locale => ({
  title: translate(locale, `${key}.title`, values),
  body: translate(locale, `${key}.body`, values),
});

/**
 * Stores a Notification for each `{ user: { id, locale }, kind, targetType,
 * targetId, wording(locale), sourceId?, namedUserId?, read? }`, unless the user
 * has one from that source. Pass what it gives to `announce` after the commit.
 */
export async function notify(trx, notices) {
  const createdAt = new Date().toISOString();
  const rows = notices.map(({ user, wording, ...about }) => ({
    id: newId(),
    userId: user.id,
    sourceId: null,
    namedUserId: null,
    read: false,
    ...about,
    ...wording(user.locale),
    createdAt,
  }));
  const stored = new Set(await insertNew(trx, 'notifications', rows));
  return rows
    .filter(row => stored.has(row.id))
    .map(({ id, userId }) => ({ id, userId }));
}

export function announce(bus, stored) {
  for (let at = 0; at < stored.length; at += PER_MESSAGE) {
    bus.publish(NOTIFIED, stored.slice(at, at + PER_MESSAGE));
  }
}
