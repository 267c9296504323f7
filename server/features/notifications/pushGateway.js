import { nanoid } from 'nanoid';
import { v7 as newId } from 'uuid';
import { insertNew } from '../../platform/database/dialect.js';
import { USER_CHANGED } from '../accounts/sessions.js';
import { publishInParts } from './changes.js';

const NOTIFIED = 'notified';

const BLANKS = {
  sourceId: null,
  namedUserId: null,
  namedEmail: null,
  wording: null,
  read: false,
};

/** Push with no vendor: it stores Notifications and raises an in-app event. */
export function createPushGateway({ db, bus }) {
  return {
    /** Gives the user's `pushToken`, which is made on the first call. */
    async register(userId) {
      const made = await db
        .updateTable('users')
        .set({ pushToken: nanoid() })
        .where('id', '=', userId)
        .where('pushToken', 'is', null)
        .where('deletionRequestedAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (made) bus.publish(USER_CHANGED, { userId });
      const { pushToken } = await db
        .selectFrom('users')
        .select('pushToken')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      return pushToken;
    },

    /** In every process, `handler` hears of each batch of `{ id, userId }`. */
    onReceive: handler => bus.subscribe(NOTIFIED, handler),

    /**
     * `about` has, for each user, the Notification's other columns. A user who
     * has one from the same `sourceId` gets no second.
     */
    async send(userIds, title, body, { commit, about }) {
      const createdAt = new Date().toISOString();
      const rows = userIds.map((userId, at) => ({
        id: newId(),
        userId,
        title,
        body,
        createdAt,
        ...BLANKS,
        ...about[at],
      }));
      const isNew = new Set(await insertNew(commit.trx, 'notifications', rows));
      const stored = rows
        .filter(row => isNew.has(row.id))
        .map(({ id, userId }) => ({ id, userId }));
      commit.afterCommit(() => publishInParts(bus, NOTIFIED, stored));
    },
  };
}
