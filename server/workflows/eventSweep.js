// Carries an edit to each of an event's tickets or flags, a short commit at a
// time so that the doors take turns with it. Progress is stored with each step.
import { effectsOf } from '../features/door/edits.js';
import { refoldFlagged } from '../features/door/flags.js';
import { findEvent } from '../features/events/queries.js';
import { ticketsPerSlice } from '../features/events/sliceSize.js';
import { findRow } from '../platform/database/rows.js';
import { cancelTicketsOf } from './eventCancel.js';

export const SWEEP_JOB = 'event-sweeps';
export const TICKETS_PER_STEP = 100;
const RESUME_EVERY_MS = 15_000;
// Actions stored by 0.1.0 have versions below zero.
const BEFORE_ALL = -(2 ** 31);

async function sweepTickets(services, commit, { doneUpTo, lastVersion }) {
  const { trx, eventId } = commit;
  const event = await findEvent(trx, eventId);
  const isCancelled = event.status === 'cancelled';
  const most = Math.min(TICKETS_PER_STEP, await ticketsPerSlice(trx, eventId));
  // A ticket written since the edit has reached the doors afresh, so only a
  // cancellation has to follow it to its later version.
  const tickets = await trx
    .selectFrom('tickets')
    .select(['id', 'version', 'status', 'registrationId', 'levelId'])
    .select('holderEmail')
    .where('eventId', '=', eventId)
    .where('version', '>', doneUpTo)
    .$if(!isCancelled, query => query.where('version', '<', lastVersion))
    .orderBy('version')
    .limit(most)
    .execute();
  if (isCancelled) {
    const standing = tickets.filter(ticket => ticket.status !== 'cancelled');
    await cancelTicketsOf(services, commit, event, standing);
  } else {
    await commit.updateTickets(tickets.map(({ id }) => ({ id })));
  }
  return tickets.length === most ? tickets.at(-1).version : null;
}

// By the table of its progress. Each gives how far it came, or null at the end.
const SWEEPS = {
  eventSweeps: sweepTickets,
  flagSweeps: (services, commit, { doneUpTo, lastVersion }) =>
    refoldFlagged(commit, doneUpTo, lastVersion),
};

/** Gives whether there is more to do. */
async function step(services, commit, table) {
  const { trx, eventId } = commit;
  const sweep = await findRow(trx, table, eventId, 'eventId');
  if (!sweep) return false;
  const doneUpTo = await SWEEPS[table](services, commit, sweep);
  const hasMore = doneUpTo !== null;
  const progress = hasMore
    ? trx.updateTable(table).set({ doneUpTo })
    : trx.deleteFrom(table);
  await progress.where('eventId', '=', eventId).execute();
  return hasMore;
}

async function finish(services, eventId, table) {
  const { jobs, writer } = services;
  let hasMore = true;
  while (hasMore && !jobs.isStopped()) {
    hasMore = await writer.alone(eventId, commit =>
      step(services, commit, table),
    );
  }
}

async function startSweep(services, commit, table, lastVersion) {
  const { trx, eventId } = commit;
  const start = { doneUpTo: BEFORE_ALL, lastVersion };
  await trx
    .insertInto(table)
    .values({ eventId, ...start })
    .onConflict(taken => taken.column('eventId').doUpdateSet(start))
    .execute();
  if (await step(services, commit, table)) {
    commit.afterCommit(() => finish(services, eventId, table));
  }
}

/**
 * Tells the doors of a saved edit, and starts the sweeps that it needs. Call it
 * in the edit's commit, which is enough for a small event.
 */
export async function afterEdit(services, commit, stored, event) {
  const version = commit.touch();
  const { changesFlags, changesRows } = effectsOf(stored, event);
  if (changesFlags) await startSweep(services, commit, 'flagSweeps', version);
  if (changesRows || event.status === 'cancelled') {
    await startSweep(services, commit, 'eventSweeps', version);
  }
}

/** Takes up the sweeps that a crash or a shutdown broke off. */
export function resumeSweeps(services) {
  const { db, jobs } = services;
  jobs.every(SWEEP_JOB, RESUME_EVERY_MS, async () => {
    for (const table of Object.keys(SWEEPS)) {
      const left = await db.selectFrom(table).select('eventId').execute();
      for (const { eventId } of left) await finish(services, eventId, table);
    }
  });
}
