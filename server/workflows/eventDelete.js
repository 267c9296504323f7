import { findEvent } from '../features/events/queries.js';
import { showChange } from '../features/notifications/changes.js';
import { eraseStaff } from '../features/staff/copy.js';
import { pluck } from '../platform/database/rows.js';
import { conflict, notFound } from '../platform/errors.js';

// The writer holds its lock on these, and they say nothing about the event.
const WRITERS_OWN = ['ticketCounters', 'ticketCommits'];

/** Found by their column, so that a new feature's table is not forgotten. */
async function tablesAboutEvents(db) {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ columns }) => pluck(columns, 'name').includes('eventId'))
    .map(table => table.name)
    .filter(name => !WRITERS_OWN.includes(name));
}

async function requireDeletable(trx, eventId) {
  const event = await findEvent(trx, eventId);
  if (!event) throw notFound('event');
  if (event.status !== 'draft') {
    throw conflict('not_draft', 'Only a draft can be deleted.');
  }
  const ticket = await trx
    .selectFrom('tickets')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(1)
    .executeTakeFirst();
  if (ticket) {
    const message =
      'This draft has guests with tickets. Publish it unlisted, then cancel it.';
    throw conflict('draft_has_guests', message);
  }
}

async function eraseInvitations(services, commit, eventId) {
  const { trx } = commit;
  const roles = await trx
    .selectFrom('staffRoles')
    .select(['id', 'email'])
    .where('eventId', '=', eventId)
    .execute();
  await services.mailQueue.withdraw(trx, await eraseStaff(trx, eventId));
  await showChange(services, commit, 'invitation', roles);
}

// An event that was published before it became a draft again may have some.
async function eraseChats(trx, eventId) {
  const groups = trx
    .selectFrom('groups')
    .select('id')
    .where('eventId', '=', eventId);
  for (const table of ['groupMembers', 'messages']) {
    await trx.deleteFrom(table).where('groupId', 'in', groups).execute();
  }
}

/** Deletes a draft, and every row that is about it. */
export async function deleteDraft(services, eventId) {
  const tables = await tablesAboutEvents(services.db);
  await services.writer.alone(eventId, async commit => {
    const { trx } = commit;
    await requireDeletable(trx, eventId);
    await eraseInvitations(services, commit, eventId);
    await eraseChats(trx, eventId);
    for (const table of tables) {
      await trx.deleteFrom(table).where('eventId', '=', eventId).execute();
    }
    await trx.deleteFrom('events').where('id', '=', eventId).execute();
  });
}
