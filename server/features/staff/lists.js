import { sql } from 'kysely';
import { subDays } from 'date-fns/subDays';
import { fetchPage } from '../../platform/database/paging.js';
import { SUMMARY_COLUMNS } from '../events/views.js';
import { roleView } from './views.js';

const DAYS_OPEN_AFTER_END = 7;
const MAX_OPEN_SHOWN = 100;

const summary = SUMMARY_COLUMNS.map(column => `events.${column}`);

/** The doors of events that ended before this time are closed. */
export const doorsCloseBefore = () =>
  subDays(new Date(), DAYS_OPEN_AFTER_END).toISOString();

/** Those who wait to be accepted first, as they came; then the rest by name. */
export async function listStaff(db, eventId, page) {
  const place = sql`case when status = 'waiting' then '0'
    else '1' || lower(coalesce(nullif("displayName", ''), "staffRoles".email, '')) end`;
  const members = db
    .selectFrom('staffRoles')
    .leftJoin('users', 'users.id', 'staffRoles.userId')
    .selectAll('staffRoles')
    .select(['users.displayName', place.as('place')])
    .where('eventId', '=', eventId)
    .where('status', '!=', 'removed');
  const { rows, cursor } = await fetchPage(
    db.selectFrom(members.as('members')).selectAll(),
    { ...page, by: ['place', 'id'] },
  );
  return { staff: rows.map(({ place: _, ...row }) => roleView(row)), cursor };
}

/** Running events first, then those to come, then those just over. */
export async function listDoors(db, user, page) {
  const now = new Date().toISOString();
  const organized = db
    .selectFrom('events')
    .select(['id', sql`'organizer'`.as('role'), sql`null`.as('stationId')])
    .where('organizerId', '=', user.id);
  const staffed = db
    .selectFrom('staffRoles')
    .select(['eventId as id', 'role', 'stationId'])
    .where('userId', '=', user.id)
    .where('status', '=', 'active');
  // Drafts whose dates have come must not push the running event off the page.
  const phase = sql`case when "endAt" <= ${now} or status = 'cancelled' then '2'
    when status = 'draft' then '1' else '0' end`;
  const doors = db
    .selectFrom(organized.unionAll(staffed).as('mine'))
    .innerJoin('events', 'events.id', 'mine.id')
    .select([...summary, 'role', 'stationId', phase.as('phase')])
    .where('endAt', '>', doorsCloseBefore());
  const { rows, cursor } = await fetchPage(
    db.selectFrom(doors.as('doors')).selectAll(),
    { ...page, by: ['phase', 'startAt', 'id'] },
  );
  return { events: rows.map(({ phase: _, ...event }) => event), cursor };
}

const openRoles = (db, status) =>
  db
    .selectFrom('staffRoles')
    .innerJoin('events', 'events.id', 'staffRoles.eventId')
    .select([...summary, 'staffRoles.id as roleId', 'number'])
    .where('staffRoles.status', '=', status)
    .where('events.status', '!=', 'cancelled')
    .orderBy('startAt')
    .limit(MAX_OPEN_SHOWN);

export async function listInvitations(db, user) {
  const rows = await openRoles(db, 'invited')
    .where('email', '=', user.email)
    .where('endAt', '>', new Date().toISOString())
    .execute();
  return rows.map(({ roleId, number, ...event }) => ({ id: roleId, event }));
}

/** The user's requests to join that wait for an organizer. */
export async function listRequests(db, user) {
  const rows = await openRoles(db, 'waiting')
    .where('userId', '=', user.id)
    .execute();
  return rows.map(({ roleId, number, ...event }) => ({
    id: roleId,
    number,
    event,
  }));
}
