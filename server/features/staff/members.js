// What the organizer and managers do to someone who is on the staff list.
import { stationsOf } from '../../../rules/stations.js';
import { inCommit } from '../../platform/database/inCommit.js';
import { findRow } from '../../platform/database/rows.js';
import { conflict, malformed, notFound } from '../../platform/errors.js';
import { requireLiveUser } from '../accounts/users.js';
import { showChange } from '../notifications/changes.js';
import { checkAccess, requireVerb } from './access.js';
import { STAFF_CHANGED } from './roles.js';

export async function findRole(db, id) {
  const role = await findRow(db, 'staffRoles', id);
  if (!role) throw notFound('invitation');
  return role;
}

export function requireStation(event, stationId) {
  if (!stationId || stationsOf(event).some(({ id }) => id === stationId))
    return;
  throw malformed({ stationId: { problem: 'invalid' } });
}

async function findManaged(db, user, roleId, changes = {}) {
  const member = await findRole(db, roleId);
  const { event, role } = await checkAccess(db, member.eventId, user, 'manage');
  if ([member.role, changes.role].includes('manager')) {
    requireVerb(role, 'appointManagers');
  }
  requireStation(event, changes.stationId);
  return member;
}

/** Gives the changed row, or nothing if its status is no longer one of `from`. */
export async function updateRole(services, id, from, changes) {
  const changed = await inCommit(services, async commit => {
    if (changes.userId) await requireLiveUser(commit.trx, changes.userId);
    const role = await commit.trx
      .updateTable('staffRoles')
      .set(changes)
      .where('id', '=', id)
      .where('status', 'in', from)
      .returningAll()
      .executeTakeFirst();
    // Also the cue for a removed person's phone to erase its list.
    if (role) await showChange(services, commit, 'invitation', [role]);
    return role;
  });
  if (changed)
    services.bus.publish(STAFF_CHANGED, { eventId: changed.eventId });
  return changed;
}

export const wasRemoved = () =>
  conflict('staff_removed', 'The organizer took this place on the staff back.');

export async function changeMember(services, user, roleId, changes) {
  const member = await findManaged(services.db, user, roleId, changes);
  if (Object.keys(changes).length === 0) return member;
  if (changes.role === 'manager' && !member.email) {
    throw conflict(
      'needs_address',
      'A manager needs an account with an address.',
    );
  }
  const role = await updateRole(
    services,
    roleId,
    ['invited', 'active'],
    changes,
  );
  if (!role) throw conflict('not_on_staff', 'This person is not on the staff.');
  return role;
}

export async function approveMember(services, user, roleId) {
  await findManaged(services.db, user, roleId);
  const role = await updateRole(services, roleId, ['waiting', 'active'], {
    status: 'active',
  });
  if (!role)
    throw conflict('not_waiting', 'This person is not waiting to join.');
  return role;
}

export async function removeMember(services, user, roleId) {
  const { db, mailQueue } = services;
  const member = await findManaged(db, user, roleId);
  // A removed row would let its phone send actions, so a request leaves none.
  const request = await db
    .deleteFrom('staffRoles')
    .where('id', '=', roleId)
    .where('status', '=', 'waiting')
    .returning('id')
    .executeTakeFirst();
  if (!request) {
    const from = ['invited', 'declined', 'active'];
    await updateRole(services, roleId, from, { status: 'removed' });
    await mailQueue.withdraw(db, [roleId]);
  }
  return { ...member, status: 'removed' };
}
