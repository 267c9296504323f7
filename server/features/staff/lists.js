import { sql } from 'kysely';
import { subDays } from 'date-fns/subDays';
import { fetchPage } from '../../platform/database/paging.js';
import { SUMMARY_COLUMNS } from '../events/views.js';

const DAYS_LISTED_AFTER_END = 7;
const MAX_INVITATIONS_SHOWN = 100;

const summary = SUMMARY_COLUMNS.map(column => `events.${column}`);

/** Those invited and those at work, by address. */
export async function listStaff(db, eventId, page) {
  const query = db
    .selectFrom('staffRoles')
    .leftJoin('users', 'users.id', 'staffRoles.userId')
    .selectAll('staffRoles')
    .select('users.displayName')
    .where('eventId', '=', eventId)
    .where('status', '!=', 'removed');
  const { rows, cursor } = await fetchPage(query, {
    ...page,
    by: ['staffRoles.email'],
  });
  return { staff: rows, cursor };
}

/** Running events first, then those to come, then those just over. */
export async function listDoors(db, user, page) {
  const now = new Date();
  const organized = db
    .selectFrom('events')
    .select('id')
    .where('organizerId', '=', user.id);
  const staffed = db
    .selectFrom('staffRoles')
    .innerJoin('events', 'events.id', 'staffRoles.eventId')
    .select('events.id')
    .where('userId', '=', user.id)
    .where('staffRoles.status', '=', 'active')
    .where('events.status', '!=', 'draft');
  const phase = sql`case when "endAt" > ${now.toISOString()} and status != 'cancelled' then 'open' else 'over' end`;
  const doors = db
    .selectFrom('events')
    .select([...summary, phase.as('phase')])
    .where('id', 'in', organized.unionAll(staffed))
    .where('endAt', '>', subDays(now, DAYS_LISTED_AFTER_END).toISOString());
  const { rows, cursor } = await fetchPage(
    db.selectFrom(doors.as('doors')).selectAll(),
    { ...page, by: ['phase', 'startAt', 'id'] },
  );
  const events = rows.map(({ phase: _, ...event }) => ({
    ...event,
    role: event.organizerId === user.id ? 'organizer' : 'staff',
  }));
  return { events, cursor };
}

export async function listInvitations(db, user) {
  const rows = await db
    .selectFrom('staffRoles')
    .innerJoin('events', 'events.id', 'staffRoles.eventId')
    .select([...summary, 'staffRoles.id as roleId'])
    .where('email', '=', user.email)
    .where('staffRoles.status', '=', 'invited')
    .where('events.status', '=', 'published')
    .where('endAt', '>', new Date().toISOString())
    .orderBy('startAt')
    .limit(MAX_INVITATIONS_SHOWN)
    .execute();
  return rows.map(({ roleId, ...event }) => ({ id: roleId, event }));
}
