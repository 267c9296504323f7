import { v7 as newId } from 'uuid';
import { may } from '../../../rules/roles.js';
import { conflict, notFound } from '../../platform/errors.js';
import { requireLiveUser } from '../accounts/users.js';
import { findEvent } from '../events/queries.js';
import { requireVerb } from '../staff/access.js';
import { roleAt } from '../staff/roles.js';
import {
  findStanding,
  requireEntitled,
  requireMember,
  requireOrganizerStands,
} from './access.js';

/** Both carry `{ groupId, userId }`. */
export const MEMBER_CHANGED = 'chat.member';
export const MUTE_CHANGED = 'chat.mute';

export const updateMember = (db, groupId, userId) =>
  db
    .updateTable('groupMembers')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId);

const insertMember = (trx, member) =>
  trx.insertInto('groupMembers').values({ muted: false, ...member });

async function findPublicEvent(db, id, what) {
  const event = await findEvent(db, id);
  if (!event || event.status === 'draft') throw notFound(what);
  return event;
}

/**
 * Makes the group unless it exists. The organizer is in an event's group from
 * the start, and in a thread from its first message.
 */
async function ensureGroup(trx, event, { id, guestId = null }) {
  const activeAt = new Date().toISOString();
  const made = await trx
    .insertInto('groups')
    .values({ id, eventId: event.id, guestId, lastSeq: 0, activeAt })
    .onConflict(taken => taken.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!made) return;
  await insertMember(trx, {
    groupId: id,
    userId: event.organizerId,
    isIn: !guestId,
    readSeq: 0,
  }).execute();
}

/** Joining again changes nothing. An event's group is made by its first join. */
export async function joinGroup({ db, bus }, userId, groupId) {
  const known = await findStanding(db, groupId, userId);
  if (known && requireEntitled(known).isIn) return known;

  const event = known ? null : await findPublicEvent(db, groupId, 'group');
  const standing = await db.transaction().execute(async trx => {
    await requireLiveUser(trx, userId);
    if (event) await ensureGroup(trx, event, { id: groupId });
    const found = requireEntitled(await findStanding(trx, groupId, userId));
    // What was said before joining can be read, but is not marked unread.
    const entry = { isIn: true, readSeq: found.lastSeq };
    await insertMember(trx, { groupId, userId, ...entry })
      .onConflict(taken =>
        taken.columns(['groupId', 'userId']).doUpdateSet(entry),
      )
      .execute();
    return found;
  });
  bus.publish(MEMBER_CHANGED, { groupId, userId });
  if (event)
    bus.publish(MEMBER_CHANGED, { groupId, userId: event.organizerId });
  return standing;
}

/** The user's one thread with this event's organizer. It needs no ticket. */
export async function openThread(services, userId, eventId) {
  const { db } = services;
  const event = await findPublicEvent(db, eventId, 'event');
  if (may(await roleAt(db, event, userId), 'manage')) {
    throw conflict('own_thread', 'You organize this event.');
  }
  await requireOrganizerStands(db, event);
  const { id } = await db.transaction().execute(async trx => {
    await requireLiveUser(trx, userId);
    await ensureGroup(trx, event, { id: newId(), guestId: userId });
    return trx
      .selectFrom('groups')
      .select('id')
      .where('guestId', '=', userId)
      .where('eventId', '=', eventId)
      .executeTakeFirstOrThrow();
  });
  return joinGroup(services, userId, id);
}

export async function leaveGroup({ db, bus }, userId, groupId) {
  await updateMember(db, groupId, userId).set({ isIn: false }).execute();
  bus.publish(MEMBER_CHANGED, { groupId, userId });
}

export async function markRead(db, userId, groupId, seq) {
  const { lastSeq } = await requireMember(db, groupId, userId);
  const readSeq = Math.min(seq, lastSeq);
  await updateMember(db, groupId, userId)
    .set({ readSeq })
    .where('readSeq', '<', readSeq)
    .execute();
}

export async function setMuted({ db, bus }, user, { groupId, userId, muted }) {
  const group = requireEntitled(await findStanding(db, groupId, user.id));
  requireVerb(group.role, 'manage');
  const target = await findStanding(db, groupId, userId);
  if (muted && may(target?.role, 'manage')) {
    throw conflict('own_mute', 'The organizer and managers cannot be muted.');
  }
  const member = await updateMember(db, groupId, userId)
    .set({ muted })
    .returning(['groupId', 'userId', 'muted'])
    .executeTakeFirst();
  if (!member) throw notFound('member');
  bus.publish(MUTE_CHANGED, { groupId, userId });
  return member;
}
