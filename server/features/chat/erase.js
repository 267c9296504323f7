/**
 * Erases what a user wrote, in the transaction that deletes their account.
 * Their threads with organizers go whole; elsewhere a blank keeps each place.
 */
export async function eraseMessagesOf(trx, userId) {
  // First, so that a message being sent is either erased below or refused.
  await trx.deleteFrom('groupMembers').where('userId', '=', userId).execute();

  const theirs = ['guestId', '=', userId];
  const threadIds = trx
    .selectFrom('groups')
    .select('id')
    .where(...theirs);
  for (const table of ['groupMembers', 'messages']) {
    await trx.deleteFrom(table).where('groupId', 'in', threadIds).execute();
  }
  await trx
    .deleteFrom('groups')
    .where(...theirs)
    .execute();

  await trx
    .updateTable('messages')
    .set({ senderId: null, body: '' })
    .where('senderId', '=', userId)
    .execute();
}
