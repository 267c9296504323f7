import { randomBytes, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { Refusal } from '../../platform/errors.js';
import { requireLiveUser } from '../accounts/users.js';
import { ownEvent } from './invitations.js';
import { findJoinCode } from './joinCodes.js';
import { wasRemoved } from './members.js';
import { STAFF_CHANGED } from './roles.js';
import { roleView } from './views.js';
import { volunteerOf } from './volunteers.js';

export const MAX_WAITING = 300;

const rolesOf = (db, eventId) =>
  db.selectFrom('staffRoles').selectAll().where('eventId', '=', eventId);

/** Four digits that nobody else who waits here has. */
async function freeNumber(trx, eventId) {
  const waiting = await rolesOf(trx, eventId)
    .where('status', '=', 'waiting')
    .execute();
  if (waiting.length >= MAX_WAITING) {
    const message = `${MAX_WAITING} people are waiting already. Ask the organizer for a new QR.`;
    throw new Refusal(429, 'too_many_waiting', message);
  }
  const taken = new Set(waiting.map(role => role.number));
  let number;
  do number = String(randomInt(1000, 10_000));
  while (taken.has(number));
  return number;
}

async function askToJoin(trx, joinCode, user) {
  const { eventId, stationId } = joinCode;
  const earlier = await rolesOf(trx, eventId)
    .where(is =>
      user.email ? is('email', '=', user.email) : is('userId', '=', user.id),
    )
    .executeTakeFirst();
  if (['waiting', 'active'].includes(earlier?.status)) return earlier;
  const isInvited = earlier?.status === 'invited';
  if (earlier?.userId && !isInvited) throw wasRemoved();

  // The organizer has said yes already to someone whom they invited.
  const changes = isInvited
    ? { status: 'active', stationId: earlier.stationId ?? stationId }
    : {
        status: 'waiting',
        role: 'staff',
        stationId,
        joinCodeId: joinCode.id,
        number: await freeNumber(trx, eventId),
      };
  const row = { ...changes, userId: user.id };
  return trx
    .insertInto('staffRoles')
    .values({ ...row, id: earlier?.id ?? newId(), eventId, email: user.email })
    .onConflict(taken => taken.column('id').doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Someone who is signed in joins as themselves. Anyone else gets the account of
 * their `secret`, so a repeated request makes no second one.
 */
export async function join({ bus, db, sessions }, signedIn, body) {
  const secret = body.secret ?? randomBytes(32).toString('base64url');
  const { joinCode, event } = await findJoinCode(db, body.code);
  if (signedIn?.id === event.organizerId) throw ownEvent();

  const { user, role } = await db.transaction().execute(async trx => {
    // On PostgreSQL this makes the requests of one code, and its withdrawal, take turns.
    await trx
      .updateTable('joinCodes')
      .set({ code: joinCode.code })
      .where('id', '=', joinCode.id)
      .execute();
    await findJoinCode(trx, body.code);
    if (signedIn) await requireLiveUser(trx, signedIn.id);
    const asker = signedIn ?? (await volunteerOf(trx, secret, body.name));
    return { user: asker, role: await askToJoin(trx, joinCode, asker) };
  });
  if (role.status === 'active')
    bus.publish(STAFF_CHANGED, { eventId: event.id });
  return {
    token: await sessions.start(user.id),
    user,
    staffRole: roleView(role),
    ...(!signedIn && { secret }),
  };
}
