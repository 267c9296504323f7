import { eraseHeldWalkUps } from '../../features/door/held.js';
import { STAFF_CHANGED } from '../../features/staff/roles.js';
import { pluck } from '../../platform/database/rows.js';
import { deleteInSteps, inSteps } from './steps.js';

// Phones hold a copy of the name in each row that this user acted on. A new
// version makes them fetch the row again.
function restampTickets(services, eventId, userId) {
  const { db, writer } = services;
  const actionsAfter = last =>
    db
      .selectFrom('doorActions')
      .select(['version', 'ticketId', 'byUserId'])
      .where('eventId', '=', eventId)
      .$if(Boolean(last), query => query.where('version', '>', last.version))
      .orderBy('version');
  return inSteps(services, actionsAfter, async actions => {
    const theirs = actions.filter(it => it.byUserId === userId && it.ticketId);
    const ids = [...new Set(theirs.map(action => action.ticketId))];
    if (ids.length === 0) return;
    await writer.alone(eventId, commit =>
      commit.updateTickets(ids.map(id => ({ id }))),
    );
  });
}

// Each names who sent it, also when that was a manager of someone else's event.
async function withdrawInvitationMails({ db, mailQueue }, userId) {
  const unsent = await db
    .selectFrom('queuedMails')
    .innerJoin('staffRoles', 'staffRoles.id', 'queuedMails.aboutId')
    .select('aboutId')
    .where('causedBy', '=', userId)
    .execute();
  await mailQueue.withdraw(db, pluck(unsent, 'aboutId'));
}

/** Call it once the user's row has lost its name. */
export async function eraseFromDoors(services, user) {
  const { bus, db } = services;
  const doors = await db
    .selectFrom('staffRoles')
    .select('eventId')
    .where('email', '=', user.email)
    .union(
      db
        .selectFrom('staffRoles')
        .select('eventId')
        .where('userId', '=', user.id),
    )
    .union(
      db
        .selectFrom('events')
        .select('id as eventId')
        .where('organizerId', '=', user.id),
    )
    .execute();
  for (const { eventId } of doors) {
    await restampTickets(services, eventId, user.id);
    await db
      .deleteFrom('doorDevices')
      .where('eventId', '=', eventId)
      .where('userId', '=', user.id)
      .execute();
  }
  await withdrawInvitationMails(services, user.id);
  await eraseHeldWalkUps(db, user.email);
  await deleteInSteps(services, 'staffRoles', 'email', '=', user.email);
  await deleteInSteps(services, 'staffRoles', 'userId', '=', user.id);
  doors.forEach(({ eventId }) => bus.publish(STAFF_CHANGED, { eventId }));
}
