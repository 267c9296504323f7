// Limits that live in the database, so that they hold across processes and
// restarts. A limit is `{ name, max, minutes, word, message, perCaller? }`.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';

export const DAY_MINUTES = 24 * 60;

export const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

// All counts about one key start alike, so that they can be erased together.
const prefixOf = key => hash('sha256', key);
const idOf = ({ name, perCaller }, key, caller) =>
  prefixOf(key) + hash('sha256', perCaller ? `${name} ${caller}` : name);

/**
 * Counts an attempt on `key`, such as an address, and says whether it is within
 * the limit. One statement counts and reads, so racing attempts share no turn.
 */
export async function isWithinLimit(db, limit, key, caller) {
  const expiresAt = inMinutes(limit.minutes);
  // An end that is too far off was written while the clock was wrong.
  const isOver = sql`attempts."expiresAt" not between ${inMinutes(0)} and ${inMinutes(limit.minutes + 1)}`;
  const { made } = await db
    .insertInto('attempts')
    .values({ id: idOf(limit, key, caller), made: 1, expiresAt })
    .onConflict(taken =>
      taken.column('id').doUpdateSet({
        made: sql`case when ${isOver} then 1 else attempts.made + 1 end`,
        expiresAt: sql`case when ${isOver} then ${expiresAt} else attempts."expiresAt" end`,
      }),
    )
    .returning('made')
    .executeTakeFirstOrThrow();
  return made <= limit.max;
}

/** Takes back one attempt that turned out not to count. */
export function uncountAttempt(db, limits, key, caller) {
  const ids = limits.map(limit => idOf(limit, key, caller));
  return db
    .updateTable('attempts')
    .set(is => ({ made: is('made', '-', 1) }))
    .where('id', 'in', ids)
    .where('made', '>', 0)
    .execute();
}

/** Counts against one limit or several, and throws past any. A refused attempt is free. */
export async function countAttempt(db, limits, key, caller) {
  const counted = [];
  for (const limit of [limits].flat()) {
    counted.push(limit);
    if (!(await isWithinLimit(db, limit, key, caller))) {
      await uncountAttempt(db, counted, key, caller);
      throw new Refusal(429, limit.word, limit.message);
    }
  }
}

export function forgetAttempts(db, limits, key, caller) {
  const ids = limits.map(limit => idOf(limit, key, caller));
  return db.deleteFrom('attempts').where('id', 'in', ids).execute();
}

export const eraseAttempts = (db, key) =>
  db
    .deleteFrom('attempts')
    .where('id', '>', prefixOf(key))
    .where('id', '<', `${prefixOf(key)}~`)
    .execute();
