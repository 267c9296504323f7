import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { publishInParts } from '../notifications/changes.js';

/** Published with a list of group ids. */
export const MESSAGES_ERASED = 'chat.erased';

async function eraseThreads(trx, guestId) {
  const threadIds = trx
    .selectFrom('groups')
    .select('id')
    .where('guestId', '=', guestId);
  for (const table of ['groupMembers', 'messages']) {
    await trx.deleteFrom(table).where('groupId', 'in', threadIds).execute();
  }
  const threads = await trx
    .deleteFrom('groups')
    .where('guestId', '=', guestId)
    .returning('id')
    .execute();
  return pluck(threads, 'id');
}

/** Gives the ids of the groups that open apps must read again. */
async function eraseMessagesOf(trx, userId) {
  // First, so that a message being sent is either erased below or refused.
  await trx.deleteFrom('groupMembers').where('userId', '=', userId).execute();
  const threadIds = await eraseThreads(trx, userId);
  const written = await trx
    .selectFrom('messages')
    .select('groupId')
    .distinct()
    .where('senderId', '=', userId)
    .execute();
  const groupIds = pluck(written, 'groupId');
  await trx
    .updateTable('groups')
    .set(is => ({ erasures: is('erasures', '+', 1) }))
    .where(isAnyOf(trx, 'id', groupIds))
    .execute();
  await trx
    .updateTable('messages')
    .set({ senderId: null, body: '' })
    .where('senderId', '=', userId)
    .execute();
  return [...threadIds, ...groupIds];
}

/**
 * Erases what a user wrote, also from the apps that show it. Their threads with
 * organizers go whole; elsewhere a blank keeps each place.
 */
export async function eraseFromChat({ db, bus }, userId) {
  const groupIds = await db
    .transaction()
    .execute(trx => eraseMessagesOf(trx, userId));
  publishInParts(bus, MESSAGES_ERASED, groupIds);
}
