import { Refusal } from '../../platform/errors.js';
import { countAttempt, forgetAttempts, uncountAttempt } from './attempts.js';
import { hashPassword, matchesHash } from './passwordHash.js';
import { proveAddress } from './signInCodes.js';
import { PASSWORDS, ofCaller } from './signInLimits.js';
import { findOrInsertUser, requireLiveUser, USER_COLUMNS } from './users.js';

const wrongPassword = () =>
  new Refusal(400, 'wrong_password', 'Wrong address or password.');

const selectWithPassword = (db, email) =>
  db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .where('email', '=', email);

export async function storedHash(db, email) {
  const row = await selectWithPassword(db, email)
    .select('hash')
    .executeTakeFirst();
  return row?.hash;
}

/** The address's user. An address with no account is refused in the same way. */
export async function checkPassword(db, body, caller, limits = PASSWORDS) {
  const { email, password = '' } = body;
  await countAttempt(db, limits, email, caller);
  const uncount = () => uncountAttempt(db, limits, email, caller);
  const hash = await storedHash(db, email);
  const isRight = await matchesHash(caller, password, hash).catch(
    async error => {
      await uncount();
      throw error;
    },
  );
  // By the hash, since the password may have changed while it was checked.
  const user =
    isRight &&
    (await selectWithPassword(db, email)
      .select(USER_COLUMNS)
      .where('hash', '=', hash)
      .executeTakeFirst());
  if (!user) throw wrongPassword();
  await uncount();
  await forgetAttempts(db, ofCaller(limits), email, caller);
  return user;
}

async function store({ db, sessions }, user, hash, keptSessionId) {
  await db.transaction().execute(async trx => {
    await requireLiveUser(trx, user.id);
    await trx
      .insertInto('passwords')
      .values({ userId: user.id, hash })
      .onConflict(taken => taken.column('userId').doUpdateSet({ hash }))
      .execute();
  });
  await sessions.endOthers(user.id, keptSessionId, 'password_changed');
}

/** Sets or changes a signed-in user's password, and ends their other sessions. */
export async function changePassword(services, { user, sessionId, body }) {
  const { db } = services;
  const { email } = user;
  // Counted for this session alone: no stranger's guesses stop a change.
  if (await storedHash(db, email)) {
    await checkPassword(db, { ...body, email }, sessionId, ofCaller(PASSWORDS));
  }
  const hash = await hashPassword(user.id, body.newPassword);
  await store(services, user, hash, sessionId);
}

/** Sets the password of whoever has the address's code, and gives that user. */
export async function resetPassword(services, body, caller) {
  // Hashed first, so that a busy server does not use the code up.
  const hash = await hashPassword(caller, body.newPassword);
  await proveAddress(services, body, caller);
  const user = await findOrInsertUser(services.db, body);
  await store(services, user, hash);
  await forgetAttempts(services.db, PASSWORDS, user.email, caller);
  return user;
}
