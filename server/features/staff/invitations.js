import { v7 as newId } from 'uuid';
import { invitationPath } from '../../../rules/staff.js';
import { findRow } from '../../platform/database/rows.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { translate } from '../../platform/texts.js';
import { findEvent } from '../events/queries.js';
import { announce, notify, wordedBy } from '../notifications/notify.js';
import { findRole, requireStation, updateRole, wasRemoved } from './members.js';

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

function invitationMail({ publicUrl }, role, locale, values) {
  const say = key => translate(locale, `staff:invitation.${key}`, values);
  const link = new URL(invitationPath(role), publicUrl).href;
  return {
    to: role.email,
    aboutId: role.id,
    subject: say('title'),
    text: [say('body'), say('howToAccept'), link].join('\n\n'),
  };
}

/** Gives `{ role, isNew }`. Inviting someone twice tells them once. */
export async function invite(services, organizer, event, invitation) {
  const { config, db, bus, log, mailQueue } = services;
  const { email, stationId } = invitation;
  const eventId = event.id;
  requireOpenEvent(event);
  await requireStation(db, eventId, stationId);
  const user = await findRow(db, 'users', email, 'email');
  if (user?.id === event.organizerId) throw ownEvent();
  const values = {
    event: event.title,
    organizer: organizer.displayName || organizer.email,
  };
  const wording = wordedBy('staff:invitation', values);
  const { locale } = user ?? organizer;

  const opened = await db.transaction().execute(async trx => {
    const role = await openRole(trx, eventId, invitation);
    if (!role) return null;
    await mailQueue.add(trx, [invitationMail(config, role, locale, values)]);
    const notice = {
      user,
      kind: 'staff_invite',
      targetType: 'staff_role',
      targetId: role.id,
      namedUserId: organizer.id,
      wording,
    };
    return { role, told: await notify(trx, user ? [notice] : []) };
  });
  if (opened) {
    announce(bus, opened.told);
    mailQueue.flush().catch(err => log.error({ err }, 'Sending mail failed'));
    return { role: opened.role, isNew: true };
  }
  const standing = await db
    .selectFrom('staffRoles')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return { role: standing, isNew: false };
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
