import { v7 as newId } from 'uuid';
import { insertMany } from '../../platform/database/dialect.js';

/**
 * Gives the event `to` the staff who work at `from`, but for those who joined
 * by QR: their accounts end with that event. `newIds` maps its stations' ids.
 */
export async function copyStaff(trx, { from, to, newIds }) {
  const staff = await trx
    .selectFrom('staffRoles')
    .select(['userId', 'email', 'status', 'role', 'stationId'])
    .where('eventId', '=', from)
    .where('status', '=', 'active')
    .where('email', 'is not', null)
    .where('userId', '!=', to.organizerId)
    .execute();
  const stationIds = new Map([...newIds, [from, to.id]]);
  await insertMany(
    trx,
    'staffRoles',
    staff.map(member => ({
      ...member,
      id: newId(),
      eventId: to.id,
      stationId: stationIds.get(member.stationId) ?? null,
    })),
  );
}

/** For an event that is being deleted. Gives the ids of the roles. */
export async function eraseStaff(trx, eventId) {
  await trx.deleteFrom('joinCodes').where('eventId', '=', eventId).execute();
  const roles = await trx
    .deleteFrom('staffRoles')
    .where('eventId', '=', eventId)
    .returning('id')
    .execute();
  return roles.map(role => role.id);
}
