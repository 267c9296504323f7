// An account that is being erased has `deletionRequestedAt` and still its
// `email`. Its row stays afterwards, nameless, for what points at it.
import { sql } from 'kysely';
import { eraseAttempts } from './attempts.js';
import { USER_CHANGED, endSessions } from './sessions.js';
import { USER_COLUMNS } from './users.js';

export const setUser = (db, id, fields) =>
  db.updateTable('users').set(fields).where('id', '=', id).execute();

async function eraseWaysIn(trx, userId) {
  await endSessions(trx, 'erased', ['userId', '=', userId]);
  for (const table of ['passwords', 'providerLinks']) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

export async function disableAccount({ bus, db }, userId) {
  await db.transaction().execute(async trx => {
    await setUser(trx, userId, {
      deletionRequestedAt: new Date().toISOString(),
      // Someone who joined by QR has none, and is given one until the last step.
      email: sql`coalesce(email, ${`${userId}@erased.invalid`})`,
      isOrganizer: false,
      trusted: false,
      pushToken: null,
    });
    await eraseWaysIn(trx, userId);
  });
  bus.publish(USER_CHANGED, { userId });
}

export const selectHalfErased = db =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('deletionRequestedAt', 'is not', null)
    .where('email', 'is not', null);

/** The last step: from here on the address can start a new account. */
export async function eraseAddress(trx, { id, email }) {
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await eraseAttempts(trx, email);
  await setUser(trx, id, { email: null });
}
