import { nanoid } from 'nanoid';
import { USER_CHANGED } from '../accounts/sessions.js';
import { NOTIFIED, announce, notify } from './notify.js';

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

    /** `about` is the `{ kind, targetType, targetId, sourceId? }` of `notify`. */
    async send(userIds, title, body, about) {
      const wording = () => ({ title, body });
      // In one order, so that two processes on one fan-out cannot deadlock.
      const notices = userIds
        .toSorted()
        .map(id => ({ user: { id }, wording, ...about }));
      announce(bus, await notify(db, notices));
    },
  };
}
