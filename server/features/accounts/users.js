import { v7 as newId } from 'uuid';

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.email',
  'users.photoUrl',
  'users.isOrganizer',
  'users.locale',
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
    .onConflict(taken => taken.column('email').doUpdateSet({ email }))
    .executeTakeFirstOrThrow();

export const updateUser = (db, id, fields) =>
  db
    .updateTable('users')
    .set(fields)
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
