import { sql } from 'kysely';
import { fetchPage } from '../../../platform/database/paging.js';
import { notFound } from '../../../platform/errors.js';
import { namedActions } from './actions.js';

const actionCount = sql`count(*)`.as('actions');

const unhandled = (db, eventId) =>
  db
    .selectFrom('doorActions')
    .select(actionCount)
    .where('eventId', '=', eventId)
    .where('handled', '=', false);

export async function countOpenFlags(db, eventId) {
  const { actions } = await unhandled(db, eventId)
    .where('flag', 'is not', null)
    .executeTakeFirst();
  return actions;
}

/** Those whose actions, sent after their removal, wait to be adopted. */
export const listRemovedStaff = (db, eventId) =>
  db
    .selectFrom(
      unhandled(db, eventId)
        .select('byUserId')
        // A literal lets both databases use the partial index.
        .where('void', '=', sql.lit('staff_removed'))
        .where('undone', '=', false)
        .groupBy('byUserId')
        .as('sent'),
    )
    .innerJoin('users', 'users.id', 'sent.byUserId')
    .select(['byUserId', 'users.displayName as byName', 'actions'])
    .orderBy('byUserId')
    .execute();

/** Newest first. `checkedIn…` tell of the ticket's check-in that stands. */
export async function listFlags(db, eventId, { handled, ...page }) {
  const query = namedActions(db)
    .leftJoin('users as admitter', 'admitter.id', 'tickets.checkedInBy')
    .select(['tickets.checkedInAt', 'admitter.displayName as checkedInByName'])
    .where('action.eventId', '=', eventId)
    .where('action.flag', 'is not', null)
    .where('action.handled', '=', handled);
  const { rows, cursor } = await fetchPage(query, {
    by: ['action.at', 'action.id'],
    order: 'desc',
    ...page,
  });
  return { flags: rows, cursor };
}

export async function markFlag(db, eventId, actionId, handled) {
  const marked = await db
    .updateTable('doorActions')
    .set({ handled })
    .where('eventId', '=', eventId)
    .where('id', '=', actionId)
    .where('flag', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!marked) throw notFound('flag');
  return { id: actionId, handled };
}
