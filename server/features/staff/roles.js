import { isAnyOf } from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';
import { forbidden, notFound } from '../../platform/errors.js';

/** Publish `{ eventId }` after someone joins or leaves an event's staff. */
export const STAFF_CHANGED = 'staff.changed';

export const runsDoor = role => role === 'organizer' || role === 'staff';

const staffAmong = prepared((db, eventId, userIds) =>
  db
    .selectFrom('staffRoles')
    .select(['userId', 'status'])
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'userId', userIds)),
);

/**
 * A Map from user id to `organizer`, `staff` or `removed`. A role's `userId` is
 * set on accepting, so someone who never accepted is not in it.
 */
export async function rolesAt(db, event, userIds) {
  const roles = new Map([[event.organizerId, 'organizer']]);
  const others = userIds.filter(userId => !roles.has(userId));
  if (others.length === 0) return roles;
  for (const { userId, status } of await staffAmong(db, event.id, others)) {
    roles.set(userId, status === 'active' ? 'staff' : 'removed');
  }
  return roles;
}

export const notStaff = () =>
  forbidden('Only the organizer and staff of this event may do that.');

/** The user's role at the event, which must be `organizer` or `staff`. */
export async function requireStaff(db, event, userId) {
  if (!event) throw notFound('event');
  const role = (await rolesAt(db, event, [userId])).get(userId);
  if (!runsDoor(role)) throw notStaff();
  return role;
}
