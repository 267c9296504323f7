import { may } from '../../../rules/roles.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage } from '../../platform/database/paging.js';
import { lookUp, pluck } from '../../platform/database/rows.js';
import { managersOf, roleOfUser, selectMembers } from './access.js';
import { selectMessages } from './messages.js';

const MEMBER_IDS_SHOWN = 100;

const selectGroupsOf = (db, userId) =>
  selectMembers(db)
    .where('groupMembers.userId', '=', userId)
    .select(['groups.id', 'groups.eventId', 'guestId', 'lastSeq', 'activeAt'])
    .select(['readSeq', 'muted', 'organizerId', 'events.title as eventTitle'])
    .select(['erasures', roleOfUser.as('role')]);

async function viewsOf(db, userId, groups) {
  const peerIdOf = ({ guestId, organizerId }) =>
    guestId === userId ? organizerId : guestId;
  const threads = groups.filter(group => group.guestId);
  const users = await lookUp(db, 'users', [
    ...pluck(threads, 'guestId'),
    ...pluck(threads, 'organizerId'),
  ]);
  const peerOf = group => {
    const { id, displayName } = users.get(peerIdOf(group));
    return { id, displayName };
  };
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
    .where(isAnyOf(db, 'groups.id', pluck(groups, 'id')));
  const lastMessages = await selectMessages(db)
    .where('messages.id', 'in', lastIds)
    .execute();
  return groups.map(({ guestId, role, ...group }) => ({
    ...group,
    conversationId: group.id,
    kind: guestId ? 'direct' : 'event',
    peer: guestId && peerOf({ guestId, ...group }),
    mayMute: may(role, 'manage'),
    isClosed: Boolean(
      guestId && users.get(group.organizerId).deletionRequestedAt,
    ),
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
  const managers = await managersOf(db, [group.eventId]);
  return {
    ...group,
    memberIds: pluck(members, 'id'),
    managerIds: pluck(managers, 'userId'),
  };
}
