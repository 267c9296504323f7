import { v7 as newId } from 'uuid';
import { MESSAGES_PER_MINUTE } from '../../../rules/chat.js';
import { Refusal, conflict } from '../../platform/errors.js';
import { managersOf, requireMember, requireOrganizerStands } from './access.js';
import { MEMBER_CHANGED, updateMember } from './membership.js';

/** Published with `{ groupId }`. */
export const MESSAGE_POSTED = 'chat.message';

/** Messages as clients get them. A sender is a name, never an address. */
export const selectMessages = db =>
  db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.displayName as senderName');

/**
 * Up to `limit` messages, oldest first: those next `after` a seq, or else the
 * last ones. `more` says that others lie beyond, in that direction.
 */
export async function pageOfMessages(db, groupId, { after, before, limit }) {
  const isForward = after !== undefined;
  const rows = await selectMessages(db)
    .where('groupId', '=', groupId)
    .$if(isForward, query => query.where('seq', '>', after))
    .$if(before !== undefined, query => query.where('seq', '<', before))
    .orderBy('seq', isForward ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  return {
    messages: isForward ? page : page.reverse(),
    more: rows.length > limit,
  };
}

async function refuseFlood(trx, senderId) {
  const oneTooMany = await trx
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', senderId)
    .where('createdAt', '>', new Date(Date.now() - 60_000).toISOString())
    .limit(1)
    .offset(MESSAGES_PER_MINUTE - 1)
    .executeTakeFirst();
  if (!oneTooMany) return;
  throw new Refusal(
    429,
    'rate_limited',
    `Send at most ${MESSAGES_PER_MINUTE} messages a minute.`,
  );
}

async function append(trx, message) {
  const createdAt = new Date().toISOString();
  // The group's row stays locked until the commit, so messages become visible
  // in the order of their numbers, and `after` never skips one.
  const { lastSeq: seq } = await trx
    .updateTable('groups')
    .set(is => ({ lastSeq: is('lastSeq', '+', 1), activeAt: createdAt }))
    .where('id', '=', message.groupId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const stored = await trx
    .insertInto('messages')
    .values({ ...message, seq, createdAt })
    .onConflict(taken => taken.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw conflict('id_taken', 'This id is already in use.');
  await updateMember(trx, message.groupId, message.senderId)
    .set({ readSeq: seq })
    .execute();
}

/** Puts a thread in the list of all who may read it, and gives the newcomers. */
async function gather(trx, { id: groupId, eventId, lastSeq }) {
  for (const { userId } of await managersOf(trx, [eventId])) {
    await trx
      .insertInto('groupMembers')
      .values({ groupId, userId, isIn: false, muted: false, readSeq: lastSeq })
      .onConflict(taken => taken.doNothing())
      .execute();
  }
  return trx
    .updateTable('groupMembers')
    .set({ isIn: true })
    .where('groupId', '=', groupId)
    .where('isIn', '=', false)
    .returning(['groupId', 'userId'])
    .execute();
}

/** Stores a message. Gives the stored one instead if this is a resend. */
export async function postMessage({ config, db, bus }, senderId, sent) {
  const { groupId, body } = sent;
  const id = sent.id || newId();
  const outcome = await db.transaction().execute(async trx => {
    // Holding the member's row makes a resend, a mute or an erasure wait.
    await updateMember(trx, groupId, senderId).set({ groupId }).execute();
    const group = await requireMember(trx, groupId, senderId);
    const { guestId, muted } = group;
    const earlier = await selectMessages(trx)
      .where('messages.id', '=', id)
      .executeTakeFirst();
    if (earlier?.senderId === senderId && earlier.groupId === groupId) {
      return { earlier };
    }
    if (muted) throw new Refusal(403, 'muted', 'The organizer has muted you.');
    if (guestId) await requireOrganizerStands(trx, group);
    if (config.rateLimits) await refuseFlood(trx, senderId);
    await append(trx, { id, groupId, senderId, body });
    return { returned: guestId ? await gather(trx, group) : [] };
  });
  if (outcome.earlier) return outcome.earlier;
  outcome.returned.forEach(member => bus.publish(MEMBER_CHANGED, member));
  bus.publish(MESSAGE_POSTED, { groupId });
  return null;
}
