import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage } from '../../platform/database/paging.js';
import { selectMembers } from './access.js';
import { selectMessages } from './messages.js';

const MEMBER_IDS_SHOWN = 100;

const selectGroupsOf = (db, userId) =>
  selectMembers(db)
    .where('groupMembers.userId', '=', userId)
    .select(['groups.id', 'groups.eventId', 'guestId', 'lastSeq', 'activeAt'])
    .select(['readSeq', 'muted', 'organizerId', 'events.title as eventTitle']);

async function viewsOf(db, userId, groups) {
  const peerIdOf = ({ guestId, organizerId }) =>
    guestId === userId ? organizerId : guestId;
  const peers = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where(isAnyOf(db, 'id', groups.map(peerIdOf).filter(Boolean)))
    .execute();
  const lastIds = db
    .selectFrom('groups')
    .select(is =>
      is
        .selectFrom('messages')
        .select('messages.id')
        .whereRef('groupId', '=', 'groups.id')
        .whereRef('seq', '=', 'groups.lastSeq')
        .as('id'),
    )
    .where(
      isAnyOf(
        db,
        'groups.id',
        groups.map(group => group.id),
      ),
    );
  const lastMessages = await selectMessages(db)
    .where('messages.id', 'in', lastIds)
    .execute();
  return groups.map(({ guestId, ...group }) => ({
    ...group,
    conversationId: group.id,
    kind: guestId ? 'direct' : 'event',
    peer:
      peers.find(({ id }) => id === peerIdOf({ guestId, ...group })) ?? null,
    lastMessage: lastMessages.find(last => last.groupId === group.id) ?? null,
  }));
}

/** The user's groups and threads, the latest to be written in first. */
export async function listGroups(db, userId, page) {
  const { rows, cursor } = await fetchPage(selectGroupsOf(db, userId), {
    ...page,
    by: ['activeAt', 'groups.id'],
    order: 'desc',
  });
  return { groups: await viewsOf(db, userId, rows), cursor };
}

/** `muted: true` lists all who are muted, also those who have since left. */
export async function listMembers(db, groupId, { muted, ...page }) {
  const people = muted
    ? db
        .selectFrom('groupMembers')
        .innerJoin('users', 'users.id', 'groupMembers.userId')
    : selectMembers(db);
  const { rows, cursor } = await fetchPage(
    people
      .select(['groupMembers.userId', 'displayName'])
      .where('groupMembers.groupId', '=', groupId)
      .$if(muted !== undefined, query => query.where('muted', '=', muted)),
    { ...page, by: ['groupMembers.userId'] },
  );
  const members = rows.map(({ userId, ...rest }) => ({ id: userId, ...rest }));
  return { members, cursor };
}

export async function groupView(db, userId, groupId) {
  const rows = await selectGroupsOf(db, userId)
    .where('groupMembers.groupId', '=', groupId)
    .execute();
  const [group] = await viewsOf(db, userId, rows);
  const { members } = await listMembers(db, groupId, {
    limit: MEMBER_IDS_SHOWN,
  });
  return { ...group, memberIds: members.map(member => member.id) };
}
