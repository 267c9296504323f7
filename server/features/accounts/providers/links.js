import { normalAddress } from '../../../../rules/addresses.js';
import { proveAddress } from '../signInCodes.js';
import { findOrInsertUser, requireLiveUser, USER_COLUMNS } from '../users.js';

const linkedUser = (db, { provider, subject }) =>
  db
    .selectFrom('providerLinks')
    .innerJoin('users', 'users.id', 'providerLinks.userId')
    .select(USER_COLUMNS)
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();

async function provenAddress(services, identity, body, caller) {
  if (identity.isProven) return normalAddress(identity.email);
  if (!body.code) return null;
  await proveAddress(services, body, caller);
  return body.email;
}

/**
 * The user behind a `{ provider, subject, email, isProven }` identity. A new
 * one joins the account of a proven address; without one it gives null.
 */
export async function userOfIdentity(services, identity, body, caller) {
  const { db } = services;
  const known = await linkedUser(db, identity);
  if (known) return known;
  const email = await provenAddress(services, identity, body, caller);
  if (!email) return null;
  const user = await findOrInsertUser(db, { email, locale: body.locale });
  const { provider, subject } = identity;
  await db.transaction().execute(async trx => {
    await requireLiveUser(trx, user.id);
    await trx
      .insertInto('providerLinks')
      .values({ provider, subject, userId: user.id })
      .onConflict(taken => taken.doNothing())
      .execute();
  });
  return linkedUser(db, identity);
}
