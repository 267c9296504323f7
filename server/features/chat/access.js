// Access is read from tickets and roles each time it is used. So it ends the
// moment they do, and no ticket's commit has to tell the chat.
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/dialect.js';
import { Refusal, notFound } from '../../platform/errors.js';
import { ownsTicket } from '../tickets/owners.js';

// `limit 1` keeps the look-up on its index for one user.
const isStaff = sql`(select 1 from "staffRoles" as role
  where role."userId" = users.id and role."eventId" = events.id
  and role.status = 'active' limit 1) is not null`;

const isEntitled = sql`case
  when users.id = events."organizerId" then true
  when "groups"."guestId" is not null then "groups"."guestId" = users.id
  when ${isStaff} then true
  when events.status = 'cancelled' then false
  else ${ownsTicket} end`;

const selectMemberships = db =>
  db
    .selectFrom('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .innerJoin('events', 'events.id', 'groups.eventId')
    .innerJoin('users', 'users.id', 'groupMembers.userId');

/** The memberships that stand, each with its group, event and user. */
export const selectMembers = db =>
  selectMemberships(db).where('groupMembers.isIn', '=', true).where(isEntitled);

/** Those of `userIds` who may read the group now. */
export async function membersAmong(db, groupId, userIds) {
  const rows = await selectMembers(db)
    .select('groupMembers.userId')
    .where('groupMembers.groupId', '=', groupId)
    .where(isAnyOf(db, 'groupMembers.userId', userIds))
    .execute();
  return rows.map(row => row.userId);
}

/** The group as it stands to this user, whether or not they have joined it. */
export const findStanding = (db, groupId, userId) =>
  db
    .selectFrom('groups')
    .innerJoin('events', 'events.id', 'groups.eventId')
    .innerJoin('users', join => join.on('users.id', '=', userId))
    .leftJoin('groupMembers', join =>
      join
        .onRef('groupMembers.groupId', '=', 'groups.id')
        .onRef('groupMembers.userId', '=', 'users.id'),
    )
    .select(['groups.id', 'guestId', 'lastSeq', 'organizerId', 'isIn', 'muted'])
    .select(isEntitled.as('isEntitled'))
    .where('groups.id', '=', groupId)
    .executeTakeFirst();

export const notRegistered = () =>
  new Refusal(
    403,
    'not_registered',
    'This group is for people with a ticket, and for the staff.',
  );

export function requireEntitled(standing) {
  if (standing?.isEntitled) return standing;
  // A stranger does not learn that a direct thread exists.
  throw standing && !standing.guestId ? notRegistered() : notFound('group');
}

export async function requireMember(db, groupId, userId) {
  const standing = requireEntitled(await findStanding(db, groupId, userId));
  if (standing.isIn) return standing;
  throw new Refusal(403, 'not_member', 'Join this group first.');
}
