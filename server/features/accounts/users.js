import { v7 as newId } from 'uuid';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keptUnchanged } from '../../platform/database/locks.js';
import { pluck } from '../../platform/database/rows.js';
import { beingErased, signedOut } from './refusals.js';

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.email',
  'users.photoUrl',
  'users.isOrganizer',
  'users.trusted',
  'users.locale',
  'users.localeChosen',
  'users.pushToken',
  'users.createdAt',
  'users.deletionRequestedAt',
];

const inserting = (db, fields) =>
  db
    .insertInto('users')
    .values({
      id: newId(),
      displayName: '',
      isOrganizer: false,
      locale: 'en',
      createdAt: new Date().toISOString(),
      ...fields,
    })
    .returning(USER_COLUMNS);

export const insertUser = (db, fields) =>
  inserting(db, fields).executeTakeFirstOrThrow();

/** The account of a proven address, made with these fields if it is new. */
export const findOrInsertUser = (db, { email, locale = 'en' }) =>
  inserting(db, { email, locale })
    .onConflict(taken =>
      taken
        .column('email')
        .doUpdateSet({ email })
        .where('users.deletionRequestedAt', 'is', null),
    )
    .executeTakeFirstOrThrow(beingErased);

/** The accounts, not deleted, that have one of these ids or addresses. */
export const findUsers = (db, { ids, emails }) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'locale'])
    .where('deletionRequestedAt', 'is', null)
    .where(({ or }) =>
      or([
        isAnyOf(db, 'id', ids.filter(Boolean)),
        isAnyOf(db, 'email', emails),
      ]),
    )
    .execute();

/**
 * Which of these accounts are not deleted. Their deletion then waits for this
 * transaction, so it finds and erases whatever the transaction stores.
 */
export async function liveUserIds(trx, ids) {
  const live = trx
    .selectFrom('users')
    .select('id')
    .where(isAnyOf(trx, 'id', ids))
    .where('deletionRequestedAt', 'is', null);
  return new Set(pluck(await keptUnchanged(trx, live).execute(), 'id'));
}

/** For a write of someone's name or words: they may have just been deleted. */
export async function requireLiveUser(trx, userId) {
  if ((await liveUserIds(trx, [userId])).size === 0) throw signedOut('erased');
}

export const updateUser = (db, id, fields) =>
  db
    .updateTable('users')
    .set(fields)
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(beingErased);
