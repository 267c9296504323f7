import { isAnyOf } from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';
import { forbidden } from '../../platform/errors.js';

/** Publish `{ eventId }` after someone joins or leaves an event's staff. */
export const STAFF_CHANGED = 'staff.changed';

const staffAmong = prepared((db, eventId, userIds) =>
  db
    .selectFrom('staffRoles')
    .select(['userId', 'status', 'role'])
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'userId', userIds)),
);

/**
 * A Map from user id to their role, as rules/roles.js names them. Someone who
 * never accepted, or was never accepted, is not in it.
 */
export async function rolesAt(db, event, userIds) {
  const roles = new Map([[event.organizerId, 'organizer']]);
  const others = userIds.filter(userId => !roles.has(userId));
  if (others.length === 0) return roles;
  const staff = await staffAmong(db, event.id, others);
  for (const { userId, status, role } of staff) {
    if (status === 'active') roles.set(userId, role);
    // Also someone who was removed, and is invited again.
    else if (status !== 'waiting') roles.set(userId, 'removed');
  }
  return roles;
}

export const roleAt = async (db, event, userId) =>
  (await rolesAt(db, event, [userId])).get(userId);

export const notStaff = () =>
  forbidden('Only the organizer and staff of this event may do that.');
