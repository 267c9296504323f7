// Limits by address. They live in the database, so that they hold across
// processes and restarts, whichever network the attempts come from.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';

export const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

const idOf = (limit, email) => hash('sha256', `${limit.name} ${email}`);

/**
 * Counts an attempt, and refuses it if it is past the limit: a `{ name, max,
 * minutes, word, message }`. One statement counts and reads, so attempts that
 * race cannot share a turn.
 */
export async function countAttempt(db, limit, email) {
  const expiresAt = inMinutes(limit.minutes);
  const isOver = sql`attempts."expiresAt" <= ${inMinutes(0)}`;
  const { made } = await db
    .insertInto('attempts')
    .values({ id: idOf(limit, email), made: 1, expiresAt })
    .onConflict(taken =>
      taken.column('id').doUpdateSet({
        made: sql`case when ${isOver} then 1 else attempts.made + 1 end`,
        expiresAt: sql`case when ${isOver} then ${expiresAt} else attempts."expiresAt" end`,
      }),
    )
    .returning('made')
    .executeTakeFirstOrThrow();
  if (made > limit.max) throw new Refusal(429, limit.word, limit.message);
}

export function forgetAttempts(db, limits, email) {
  const ids = limits.map(limit => idOf(limit, email));
  return db.deleteFrom('attempts').where('id', 'in', ids).execute();
}
