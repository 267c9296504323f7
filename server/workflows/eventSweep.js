// Carries an edit to each of an event's tickets, a short commit at a time so
// that the doors take turns with it. Its progress is stored with each step.
import { findEvent } from '../features/events/queries.js';
import { findRow } from '../platform/database/rows.js';
import { cancelTicketsOf } from './eventCancel.js';

export const SWEEP_JOB = 'event-sweeps';
export const TICKETS_PER_STEP = 100;
const RESUME_EVERY_MS = 15_000;

/** Gives whether there is more to do. */
async function step(services, commit) {
  const { trx, eventId } = commit;
  const ofEvent = ['eventId', '=', eventId];
  const sweep = await findRow(trx, 'eventSweeps', eventId, 'eventId');
  if (!sweep) return false;
  const event = await findEvent(trx, eventId);
  const isCancelled = event.status === 'cancelled';
  // A ticket written since the edit has reached the doors afresh, so only a
  // cancellation has to follow it to its later version.
  const tickets = await trx
    .selectFrom('tickets')
    .select(['id', 'version', 'status', 'registrationId', 'levelId'])
    .select('holderEmail')
    .where(...ofEvent)
    .where('version', '>', sweep.doneUpTo)
    .$if(!isCancelled, query => query.where('version', '<', sweep.lastVersion))
    .orderBy('version')
    .limit(TICKETS_PER_STEP)
    .execute();
  if (isCancelled) {
    const standing = tickets.filter(ticket => ticket.status !== 'cancelled');
    await cancelTicketsOf(services, commit, event, standing);
  } else {
    await commit.updateTickets(tickets.map(({ id }) => ({ id })));
  }

  const hasMore = tickets.length === TICKETS_PER_STEP;
  const progress = hasMore
    ? trx.updateTable('eventSweeps').set({ doneUpTo: tickets.at(-1).version })
    : trx.deleteFrom('eventSweeps');
  await progress.where(...ofEvent).execute();
  return hasMore;
}

async function finish(services, eventId) {
  const { jobs, writer } = services;
  let hasMore = true;
  while (hasMore && !jobs.isStopped()) {
    hasMore = await writer.alone(eventId, commit => step(services, commit));
  }
}

/** Call in the edit's commit, which is enough for a small event. */
export async function startSweep(services, commit, lastVersion) {
  const { trx, eventId } = commit;
  const start = { doneUpTo: 0, lastVersion };
  await trx
    .insertInto('eventSweeps')
    .values({ eventId, ...start })
    .onConflict(taken => taken.column('eventId').doUpdateSet(start))
    .execute();
  if (await step(services, commit)) {
    commit.afterCommit(() => finish(services, eventId));
  }
}

/** Takes up the sweeps that a crash or a shutdown broke off. */
export function resumeSweeps(services) {
  const { db, jobs } = services;
  jobs.every(SWEEP_JOB, RESUME_EVERY_MS, async () => {
    const left = await db.selectFrom('eventSweeps').select('eventId').execute();
    for (const { eventId } of left) await finish(services, eventId);
  });
}
