import { hash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { BUS_GAP } from '../../platform/database/bus.js';
import { inMinutes } from './attempts.js';
import { USER_COLUMNS } from './users.js';

/** Publish `{ userId }` after changing a user or ending a session of theirs. */
export const USER_CHANGED = 'user.changed';

// Bounds how long a change is overlooked if its bus message is lost.
const CACHE_MS = 30_000;
const IDLE_DAYS = 90;

const daysAgo = days => inMinutes(-days * 24 * 60);

export const sessionIdOf = token => hash('sha256', token);

export function createSessions({ db, bus }) {
  const users = new LRUCache({ max: 20_000, ttl: CACHE_MS });
  let changes = 0;
  function forgetAll() {
    changes += 1;
    users.clear();
  }
  bus.subscribe(USER_CHANGED, forgetAll);
  bus.subscribe(BUS_GAP, forgetAll);

  async function load(sessionId) {
    const changesBefore = changes;
    const found = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([...USER_COLUMNS, 'usedAt'])
      .where('sessions.id', '=', sessionId)
      .where('usedAt', '>', daysAgo(IDLE_DAYS))
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (!found) return undefined;
    const { usedAt, ...user } = found;
    // One write a day keeps a session alive.
    if (usedAt < daysAgo(1)) {
      await db
        .updateTable('sessions')
        .set({ usedAt: daysAgo(0) })
        .where('id', '=', sessionId)
        .execute();
    }
    // A change while the query ran may have made its answer stale.
    if (changes === changesBefore) users.set(sessionId, user);
    return user;
  }

  return {
    userOf: sessionId => users.get(sessionId) ?? load(sessionId),
    async start(userId) {
      const token = randomBytes(32).toString('base64url');
      const createdAt = new Date().toISOString();
      await db
        .insertInto('sessions')
        .values({
          id: sessionIdOf(token),
          userId,
          createdAt,
          usedAt: createdAt,
        })
        .execute();
      return token;
    },
    async end(sessionId, userId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      bus.publish(USER_CHANGED, { userId });
    },
    async endOthers(userId, keptSessionId = '') {
      await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', '!=', keptSessionId)
        .execute();
      bus.publish(USER_CHANGED, { userId });
    },
    eraseIdle: () =>
      db
        .deleteFrom('sessions')
        .where('usedAt', '<=', daysAgo(IDLE_DAYS))
        .execute(),
  };
}
