import { v7 as newId } from 'uuid';
import { invitationPath } from '../../../rules/staff.js';
import { inCommit } from '../../platform/database/inCommit.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { requireLiveUser } from '../accounts/users.js';
import { findEvent } from '../events/queries.js';
import { showChange } from '../notifications/changes.js';
import { personAt, tell } from '../notifications/tell.js';
import {
  approveMember,
  changeMember,
  findRole,
  requireStation,
  updateRole,
  wasRemoved,
} from './members.js';

export const ownEvent = () =>
  conflict('own_event', 'Its organizer already runs this door.');

export function requireOpenEvent(event) {
  if (event.status !== 'cancelled') return;
  throw conflict('event_cancelled', 'This event is cancelled.');
}

/** Gives nothing if the address is invited or on the staff already. */
const openRole = (trx, eventId, { email, role = 'staff', stationId = null }) =>
  trx
    .insertInto('staffRoles')
    .values({ id: newId(), eventId, email, role, stationId, status: 'invited' })
    .onConflict(taken =>
      taken
        .columns(['eventId', 'email'])
        .doUpdateSet({ role, stationId, status: 'invited' })
        .where('staffRoles.status', 'in', ['removed', 'declined']),
    )
    .returningAll()
    .executeTakeFirst();

const noticeOf = (role, { event, sender, to }) => ({
  to,
  text: role.role === 'manager' ? 'staff:managing' : 'staff:invitation',
  values: { event: event.title, organizer: sender.displayName || sender.email },
  kind: 'staff_invite',
  targetType: 'staff_role',
  targetId: role.id,
  namedUserId: sender.id,
  mail: {
    by: sender,
    eventId: event.id,
    aboutId: role.id,
    path: invitationPath(role),
    action: 'staff:invitation.howToAccept',
  },
});

/**
 * Gives `{ role, isNew }`. Inviting someone again tells them nothing new, and sets
 * the role and station that it names.
 */
export async function invite(services, sender, event, invitation) {
  const { db } = services;
  const { email, stationId } = invitation;
  requireOpenEvent(event);
  requireStation(event, stationId);
  const opened = await inCommit(services, async commit => {
    await requireLiveUser(commit.trx, sender.id);
    const to = await personAt(commit.trx, email, sender.locale);
    if (to.id === event.organizerId) throw ownEvent();
    const role = await openRole(commit.trx, event.id, invitation);
    if (!role) return null;
    await tell(services, commit, [noticeOf(role, { event, sender, to })]);
    await showChange(services, commit, 'invitation', [role]);
    return role;
  });
  if (opened) return { role: opened, isNew: true };
  const standing = await db
    .selectFrom('staffRoles')
    .selectAll()
    .where('eventId', '=', event.id)
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  // Inviting someone who has asked to join accepts them.
  if (standing.status === 'waiting')
    await approveMember(services, sender, standing.id);
  const asked = Object.entries({ role: invitation.role, stationId });
  const changes = Object.fromEntries(asked.filter(([, value]) => value));
  const role =
    Object.keys(changes).length > 0
      ? await changeMember(services, sender, standing.id, changes)
      : await findRole(db, standing.id);
  return { role, isNew: false };
}

async function findInvitation(db, user, roleId) {
  const role = await findRole(db, roleId);
  if (role.email === user.email) return role;
  throw forbidden('This invitation was sent to another address.');
}

/** Someone who declined may change their mind. */
export async function acceptInvitation(services, user, roleId) {
  const { eventId, status } = await findInvitation(services.db, user, roleId);
  if (status === 'waiting') {
    throw forbidden('The organizer has not accepted you yet.');
  }
  if (status !== 'active')
    requireOpenEvent(await findEvent(services.db, eventId));
  const role = await updateRole(
    services,
    roleId,
    ['invited', 'declined', 'active'],
    { status: 'active', userId: user.id },
  );
  if (!role) throw wasRemoved();
  return role;
}

export async function declineInvitation(services, user, roleId) {
  await findInvitation(services.db, user, roleId);
  const role = await updateRole(services, roleId, ['invited', 'declined'], {
    status: 'declined',
  });
  if (!role)
    throw conflict('not_invited', 'This invitation is no longer open.');
  await services.mailQueue.withdraw(services.db, [roleId]);
  return role;
}

/** For an event that is cancelled. Gives the ids of the invitations. */
export async function endInvitations(trx, eventId) {
  await trx
    .deleteFrom('staffRoles')
    .where('eventId', '=', eventId)
    .where('status', '=', 'waiting')
    .execute();
  const ended = await trx
    .updateTable('staffRoles')
    .set({ status: 'removed' })
    .where('eventId', '=', eventId)
    .where('status', 'in', ['invited', 'declined'])
    .returning('id')
    .execute();
  return ended.map(role => role.id);
}
