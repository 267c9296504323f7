// Access is read from tickets and roles each time it is used. So it ends the
// moment they do, and no ticket's commit has to tell the chat.
import { sql } from 'kysely';
import { may } from '../../../rules/roles.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { findRow } from '../../platform/database/rows.js';
import { Refusal, conflict, notFound } from '../../platform/errors.js';
import { ownsTicket } from '../tickets/owners.js';

// `limit 1` keeps the look-up on its index for one user.
export const roleOfUser = sql`case
  when users.id = events."organizerId" then 'organizer'
  else (select staff.role from "staffRoles" as staff
    where staff."userId" = users.id and staff."eventId" = events.id
    and staff.status = 'active' limit 1) end`;

const MANAGING = ['organizer', 'manager', 'staff'].filter(role =>
  may(role, 'manage'),
);

const isEntitled = sql`case
  when "groups"."guestId" is not null then "groups"."guestId" = users.id
    or coalesce(${roleOfUser}, '') in (${sql.join(MANAGING.map(role => sql.lit(role)))})
  when ${roleOfUser} is not null then true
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
    .select(['groups.id', 'groups.eventId', 'guestId', 'lastSeq'])
    .select(['organizerId', 'isIn', 'muted'])
    .select([isEntitled.as('isEntitled'), roleOfUser.as('role')])
    .where('groups.id', '=', groupId)
    .executeTakeFirst();

/** The managers of these events, as `{ eventId, userId }`. */
export const managersOf = (db, eventIds) =>
  db
    .selectFrom('staffRoles')
    .select(['eventId', 'userId'])
    .where(isAnyOf(db, 'eventId', eventIds))
    .where('status', '=', 'active')
    .where('role', 'in', MANAGING)
    .execute();

/** A thread takes no message that its organizer could never read. */
export async function requireOrganizerStands(db, { organizerId }) {
  const organizer = await findRow(db, 'users', organizerId);
  if (!organizer.deletionRequestedAt) return;
  throw conflict('organizer_gone', 'The organizer has deleted their account.');
}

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
