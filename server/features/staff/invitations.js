import { v7 as newId } from 'uuid';
import { invitationPath } from '../../../rules/staff.js';
import { findRow } from '../../platform/database/rows.js';
import { conflict, forbidden, notFound } from '../../platform/errors.js';
import { translate } from '../../platform/texts.js';
import { findOwnEvent } from '../events/queries.js';
import { announce, notify, wordedBy } from '../notifications/notify.js';
import { STAFF_CHANGED } from './roles.js';

async function findRole(db, id) {
  const role = await findRow(db, 'staffRoles', id);
  if (!role) throw notFound('invitation');
  return role;
}

/** Gives nothing if the address is invited or on the staff already. */
const openRole = (trx, eventId, email) =>
  trx
    .insertInto('staffRoles')
    .values({ id: newId(), eventId, email, status: 'invited' })
    .onConflict(taken =>
      taken
        .columns(['eventId', 'email'])
        .doUpdateSet({ status: 'invited' })
        .where('staffRoles.status', '=', 'removed'),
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
export async function invite(services, organizer, eventId, email) {
  const { config, db, bus, log, mailQueue } = services;
  const event = await findOwnEvent(db, eventId, organizer.id);
  if (event.status === 'cancelled') {
    throw conflict('event_cancelled', 'This event is cancelled.');
  }
  if (email === organizer.email) {
    throw conflict('own_event', 'As its organizer you already run this door.');
  }
  const user = await findRow(db, 'users', email, 'email');
  const values = {
    event: event.title,
    organizer: organizer.displayName || organizer.email,
  };
  const wording = wordedBy('staff:invitation', values);
  const { locale } = user ?? organizer;

  const opened = await db.transaction().execute(async trx => {
    const role = await openRole(trx, eventId, email);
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

export async function acceptInvitation({ db, bus }, user, roleId) {
  const { email, eventId } = await findRole(db, roleId);
  if (email !== user.email) {
    throw forbidden('This invitation was sent to another address.');
  }
  const role = await db
    .updateTable('staffRoles')
    .set({ status: 'active', userId: user.id })
    .where('id', '=', roleId)
    .where('status', '!=', 'removed')
    .returningAll()
    .executeTakeFirst();
  if (!role) {
    throw conflict('staff_removed', 'The organizer withdrew this invitation.');
  }
  bus.publish(STAFF_CHANGED, { eventId });
  return role;
}

export async function removeFromStaff({ db, bus, mailQueue }, user, roleId) {
  const { eventId } = await findRole(db, roleId);
  await findOwnEvent(db, eventId, user.id);
  const role = await db
    .updateTable('staffRoles')
    .set({ status: 'removed' })
    .where('id', '=', roleId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await mailQueue.withdraw(db, [roleId]);
  bus.publish(STAFF_CHANGED, { eventId });
  return role;
}
