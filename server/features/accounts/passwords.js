import { Refusal } from '../../platform/errors.js';
import { countAttempt, forgetAttempts } from './attempts.js';
import { hashPassword, matchesHash } from './passwordHash.js';
import { proveAddress } from './signInCodes.js';
import { findOrInsertUser, USER_COLUMNS } from './users.js';

const tooMany = {
  word: 'too_many_passwords',
  message: 'Too many wrong passwords. Use a code instead, or try again later.',
};
// Apart from the limits on codes, so that nobody can lock an owner out.
export const PASSWORD_LIMITS = [
  { name: 'passwords', max: 5, minutes: 15, ...tooMany },
  { name: 'daily passwords', max: 20, minutes: 24 * 60, ...tooMany },
];

export async function storedHash(db, email) {
  const row = await db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select('hash')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.hash;
}

/** The address's user. An address with no account is refused in the same way. */
export async function checkPassword(db, email, password) {
  for (const limit of PASSWORD_LIMITS) await countAttempt(db, limit, email);
  const hash = await storedHash(db, email);
  // By the hash, since the password may have changed while it was checked.
  const user =
    (await matchesHash(password, hash)) &&
    (await db
      .selectFrom('users')
      .innerJoin('passwords', 'passwords.userId', 'users.id')
      .select(USER_COLUMNS)
      .where('email', '=', email)
      .where('hash', '=', hash)
      .executeTakeFirst());
  if (!user) {
    throw new Refusal(400, 'wrong_password', 'Wrong address or password.');
  }
  await forgetAttempts(db, PASSWORD_LIMITS, email);
  return user;
}

async function store({ db, sessions }, user, hash, keptSessionId) {
  await db
    .insertInto('passwords')
    .values({ userId: user.id, hash })
    .onConflict(taken => taken.column('userId').doUpdateSet({ hash }))
    .execute();
  await sessions.endOthers(user.id, keptSessionId);
  await forgetAttempts(db, PASSWORD_LIMITS, user.email);
}

/** Sets or changes a signed-in user's password, and ends their other sessions. */
export async function changePassword(services, { user, sessionId, body }) {
  const { db } = services;
  if (await storedHash(db, user.email)) {
    await checkPassword(db, user.email, body.password ?? '');
  }
  await store(services, user, await hashPassword(body.newPassword), sessionId);
}

/** Sets the password of whoever has the address's code, and gives that user. */
export async function resetPassword(services, body) {
  // Hashed first, so that a busy server does not use the code up.
  const hash = await hashPassword(body.newPassword);
  await proveAddress(services, body.email, body.code);
  const user = await findOrInsertUser(services.db, body);
  await store(services, user, hash);
  return user;
}
