import { v7 as newId } from 'uuid';
import { conflict, forbidden, notFound } from '../../platform/errors.js';
import { translate } from '../../platform/texts.js';
import { findOwnEvent } from '../events/queries.js';
import { announce, notify, wordedBy } from '../notifications/notify.js';
import { STAFF_CHANGED } from './roles.js';

async function findRole(db, id) {
  const role = await db
    .selectFrom('staffRoles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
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

function mailInvitation({ config, log, mail }, role, locale, values) {
  if (!mail.enabled) return;
  const link = `${config.publicUrl}/app/doors/${role.eventId}?invitation=${role.id}`;
  // Not awaited: the invitation stands, and shows in the app, without its mail.
  mail
    .send({
      to: role.email,
      subject: translate(locale, 'staff:invitation.title', values),
      text: [
        translate(locale, 'staff:invitation.body', values),
        translate(locale, 'staff:invitation.howToAccept'),
        link,
      ].join('\n\n'),
    })
    .catch(err => log.warn({ err }, 'A staff invitation was not mailed'));
}

/** Gives `{ role, isNew }`. Inviting someone twice tells them once. */
export async function invite(services, organizer, eventId, email) {
  const { db, bus } = services;
  const event = await findOwnEvent(db, eventId, organizer.id);
  if (event.status === 'cancelled') {
    throw conflict('event_cancelled', 'This event is cancelled.');
  }
  if (email === organizer.email) {
    throw conflict('own_event', 'As its organizer you already run this door.');
  }
  const user = await db
    .selectFrom('users')
    .select(['id', 'locale'])
    .where('email', '=', email)
    .executeTakeFirst();
  const values = {
    event: event.title,
    organizer: organizer.displayName || organizer.email,
  };
  const wording = wordedBy('staff:invitation', values);

  const { role, noticeIds } = await db.transaction().execute(async trx => {
    const opened = await openRole(trx, eventId, email);
    const notices =
      opened && user
        ? [{ user, kind: 'staff_invite', targetId: opened.id, wording }]
        : [];
    return { role: opened, noticeIds: await notify(trx, notices) };
  });
  if (role) {
    announce(bus, noticeIds);
    mailInvitation(services, role, (user ?? organizer).locale, values);
    return { role, isNew: true };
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

export async function removeFromStaff({ db, bus }, user, roleId) {
  const { eventId } = await findRole(db, roleId);
  await findOwnEvent(db, eventId, user.id);
  const role = await db
    .updateTable('staffRoles')
    .set({ status: 'removed' })
    .where('id', '=', roleId)
    .returningAll()
    .executeTakeFirstOrThrow();
  bus.publish(STAFF_CHANGED, { eventId });
  return role;
}
