// Tells all of an event's people something: a broadcast, news, a reminder or a
// move. Each slice is stored together with the progress that says so.
import { findEvent } from '../features/events/queries.js';
import { showChange } from '../features/notifications/changes.js';
import { tell } from '../features/notifications/tell.js';
import { spendMovePasses } from '../features/tickets/mailedCodes.js';
import { insertNew } from '../platform/database/dialect.js';
import { inCommit } from '../platform/database/inCommit.js';
import { findRow } from '../platform/database/rows.js';
import { breathe } from '../platform/jobs.js';
import { nextSlice, peopleOf } from './audience.js';
import { replacingNoticesOf } from './moveNotices.js';
import { dueReminders, isOverdue, isStale } from './reminders.js';

export const FAN_OUT_JOB = 'fan-outs';
const EVERY_MS = 15_000;
const WITHDRAWN_PER_STEP = 250;

/** Takes some of a stale reminder back, and gives whether more is left. */
async function withdrawSome(services, commit, { id, eventId }) {
  const { trx } = commit;
  const some = (table, column) =>
    trx
      .deleteFrom(table)
      .where(
        'id',
        'in',
        trx
          .selectFrom(table)
          .select('id')
          .where(column, '=', id)
          .limit(WITHDRAWN_PER_STEP),
      );
  const mails = await some('queuedMails', 'aboutId').returning('id').execute();
  const told = await some('notifications', 'sourceId')
    .returning('userId')
    .execute();
  const changes = told.map(({ userId }) => ({ id: eventId, userId }));
  await showChange(services, commit, 'event', changes);
  if (mails.length + told.length > 0) return true;
  await trx.deleteFrom('fanOuts').where('id', '=', id).execute();
  return false;
}

/** Does one slice, and gives whether there is another. */
async function step(services, commit, id) {
  const { trx } = commit;
  const progress = trx.updateTable('fanOuts').where('id', '=', id);
  // The write makes two processes take turns.
  const fanOut = await progress
    .set({ isOpen: true })
    .where('isOpen', '=', true)
    .returningAll()
    .executeTakeFirst();
  if (!fanOut) return false;
  const { kind } = fanOut;
  const event = await findEvent(trx, fanOut.eventId);
  if (event && isStale(fanOut, event)) {
    return withdrawSome(services, commit, fanOut);
  }
  if (!event || isOverdue(fanOut, event)) {
    await progress.set({ isOpen: false }).execute();
    return false;
  }

  const sender = await findRow(
    trx,
    'users',
    fanOut.sentBy ?? event.organizerId,
  );
  const slice = await nextSlice(services, trx, event, fanOut);
  const { tickets, doneUpTo, hasMore } = slice;
  const people = await peopleOf(services, trx, {
    event,
    tickets,
    kind,
    sender,
  });
  const about = { fanOut, event, sender };
  const notices = await replacingNoticesOf(services, trx, people, about);
  await tell(services, commit, notices);
  if (kind === 'move') {
    await spendMovePasses(trx, tickets);
    const changes = people.map(({ to }) => ({ id: event.id, userId: to.id }));
    await showChange(services, commit, 'event', changes);
  }
  // A reminder stays open for those who get their ticket later.
  const isOpen = hasMore || kind === 'reminder';
  await progress.set({ doneUpTo, isOpen }).execute();
  return hasMore;
}

/** The open fan-outs, but for reminders that have nothing new to look at. */
const findUnfinished = db =>
  db
    .selectFrom('fanOuts')
    .leftJoin('ticketCounters', 'ticketCounters.eventId', 'fanOuts.eventId')
    .select('id')
    .where('isOpen', '=', true)
    .where(is =>
      is('startAt', 'is', null)
        .or('version', '>', is.ref('doneUpTo'))
        .or('startAt', '<=', new Date().toISOString()),
    )
    .execute();

export function createFanOuts(services) {
  const { db, jobs, log } = services;
  const queue = new Set();
  let draining = null;

  // Each takes a slice in turn, so a small one never waits for a large one.
  async function drain() {
    for (const id of queue) {
      await breathe();
      if (jobs.isStopped()) break;
      queue.delete(id);
      try {
        const work = commit => step(services, commit, id);
        if (await inCommit(services, work)) queue.add(id);
      } catch (err) {
        log.error({ err }, 'A fan-out broke off, and will be taken up again');
      }
    }
    draining = null;
  }

  /** Call after the commit. It never fails, and no request waits for it. */
  function start(id) {
    queue.add(id);
    draining ??= drain();
  }

  /** Stores those that are new: `{ id, eventId, kind }` and that kind's columns. */
  const add = (trx, fanOuts) =>
    insertNew(
      trx,
      'fanOuts',
      fanOuts.map(fanOut => ({ ...fanOut, doneUpTo: 0, isOpen: true })),
    );

  jobs.every(FAN_OUT_JOB, EVERY_MS, async () => {
    await add(db, await dueReminders(db));
    for (const { id } of await findUnfinished(db)) start(id);
  });

  return { add, start, idle: async () => draining };
}
