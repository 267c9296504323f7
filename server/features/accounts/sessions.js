import { hash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { BUS_GAP } from '../../platform/database/bus.js';
import { insertMany } from '../../platform/database/dialect.js';
import { keptUnchanged } from '../../platform/database/locks.js';
import { findRow } from '../../platform/database/rows.js';
import { inMinutes } from './attempts.js';
import { banned, beingErased } from './refusals.js';
import { USER_COLUMNS } from './users.js';

/** Publish `{ userId }` after changing a user or ending a session of theirs. */
export const USER_CHANGED = 'user.changed';

// Bounds how long a change is overlooked if its bus message is lost.
const CACHE_MS = 30_000;
const IDLE_DAYS = 90;

const daysAgo = days => inMinutes(-days * 24 * 60);

export const sessionIdOf = token => hash('sha256', token);

async function insertSession(trx, userId, token) {
  const standing = trx
    .selectFrom('users')
    .select(['bannedAt', 'deletionRequestedAt'])
    .where('id', '=', userId);
  const user = await keptUnchanged(trx, standing).executeTakeFirstOrThrow();
  if (user.deletionRequestedAt) throw beingErased();
  if (user.bannedAt) throw banned();
  const now = daysAgo(0);
  await trx
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt: now, usedAt: now })
    .execute();
}

/** Ends the sessions that `which` picks, and notes why for their phones. */
export async function endSessions(trx, reason, ...which) {
  const ended = await which
    .reduce((query, test) => query.where(...test), trx.deleteFrom('sessions'))
    .returning(['id', 'usedAt'])
    .execute();
  await insertMany(
    trx,
    'endedSessions',
    ended.map(session => ({ ...session, reason })),
  );
}

export function createSessions({ db, bus }) {
  const users = new LRUCache({ max: 20_000, ttl: CACHE_MS });
  const writes = new Map();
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
    whyEnded: async sessionId =>
      (await findRow(db, 'endedSessions', sessionId))?.reason,
    /** Runs a user's write, for `writesDone` to wait on. */
    async whileWriting(userId, write) {
      const done = write();
      writes.set(done, userId);
      try {
        return await done;
      } finally {
        writes.delete(done);
      }
    },
    writesDone: userId =>
      Promise.allSettled(
        [...writes.keys()].filter(done => writes.get(done) === userId),
      ),
    async start(userId) {
      const token = randomBytes(32).toString('base64url');
      await db.transaction().execute(trx => insertSession(trx, userId, token));
      return token;
    },
    async end(sessionId, userId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      bus.publish(USER_CHANGED, { userId });
    },
    async endOthers(userId, keptSessionId = '', reason = 'expired') {
      const others = [
        ['userId', '=', userId],
        ['id', '!=', keptSessionId],
      ];
      await db
        .transaction()
        .execute(trx => endSessions(trx, reason, ...others));
      bus.publish(USER_CHANGED, { userId });
    },
    async eraseIdle() {
      for (const table of ['sessions', 'endedSessions']) {
        await db
          .deleteFrom(table)
          .where('usedAt', '<=', daysAgo(IDLE_DAYS))
          .execute();
      }
    },
  };
}
