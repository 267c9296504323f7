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

export const insertUser = (db, fields) =>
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
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
