// An account made by a join QR has no address. Its phone keeps a secret, from
// which the account's id is made, so the server stores no more than the user.
// After a restore that lost the account, joining again gives the same id, and
// the phone's outbox is still its own.
import { hash } from 'node:crypto';
import { v4 as uuidOf } from 'uuid';
import { isAnyOf } from '../../platform/database/dialect.js';
import { findRow, pluck } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { USER_COLUMNS, insertUser } from '../accounts/users.js';
import { doorsCloseBefore } from './lists.js';
import { roleView } from './views.js';

const idOf = secret =>
  uuidOf({ random: hash('sha256', secret, 'buffer').subarray(0, 16) });

const accountEnded = () =>
  new Refusal(
    404,
    'account_ended',
    'This account has ended. Scan the organizer’s QR again.',
  );

const volunteers = db =>
  db
    .selectFrom('users')
    .where('users.email', 'is', null)
    .where('users.deletionRequestedAt', 'is', null);

const findVolunteer = (db, secret) =>
  volunteers(db)
    .select(USER_COLUMNS)
    .where('id', '=', idOf(secret))
    .executeTakeFirst();

const currentRoles = db =>
  db
    .selectFrom('staffRoles')
    .innerJoin('events', 'events.id', 'staffRoles.eventId')
    .selectAll('staffRoles')
    .where('events.endAt', '>', doorsCloseBefore());

export async function volunteerOf(trx, secret, displayName) {
  const known = await findVolunteer(trx, secret);
  if (known?.displayName) return known;
  if (!known) {
    if (await findRow(trx, 'users', idOf(secret))) throw accountEnded();
    return insertUser(trx, { id: idOf(secret), email: null, displayName });
  }
  await trx
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', known.id)
    .execute();
  return { ...known, displayName };
}

/** Also for someone who was removed: their phone still has actions to send. */
export async function resume({ db, sessions }, secret) {
  const user = await findVolunteer(db, secret);
  const role =
    user &&
    (await currentRoles(db).where('userId', '=', user.id).executeTakeFirst());
  if (!role) throw accountEnded();
  return {
    token: await sessions.start(user.id),
    user,
    staffRole: roleView(role),
  };
}

/** Signs out those with no door left. Only a name that a log may show stays. */
export async function endVolunteers({ db, sessions }) {
  const hasNo = roles => is =>
    is.not(is.exists(roles.whereRef('staffRoles.userId', '=', 'users.id')));
  const ended = await volunteers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('users.id')
    .distinct()
    .where(hasNo(currentRoles(db)))
    .limit(2000)
    .execute();
  const ids = pluck(ended, 'id');
  await db
    .updateTable('users')
    .set({ displayName: '' })
    .where(isAnyOf(db, 'id', ids))
    .where(hasNo(db.selectFrom('staffRoles').select('staffRoles.id')))
    .execute();
  for (const id of ids) await sessions.endOthers(id);
}
