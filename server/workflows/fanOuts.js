// Tells all of an event's holders something: a broadcast, news or a reminder.
// Progress is stored after each slice. A slice that is done again, after a
// crash or by a second process, tells nobody twice.
import { findEvent } from '../features/events/queries.js';
import { startOf } from '../features/events/startOf.js';
import { wordedBy } from '../features/notifications/notify.js';
import { insertNew } from '../platform/database/dialect.js';
import { findRow } from '../platform/database/rows.js';
import { breathe } from '../platform/jobs.js';
import { translate } from '../platform/texts.js';
import { nextSlice } from './audience.js';
import { dueReminders } from './reminders.js';

export const FAN_OUT_JOB = 'fan-outs';
const EVERY_MS = 15_000;

// A null body stands for the fan-out's, which is stored once for everyone.
const WORDINGS = {
  broadcast: ({ title }) => ({ title, body: null }),
  news: (fanOut, event, locale) => ({
    title: translate(locale, 'notifications:news', { event: event.title }),
    body: null,
  }),
  reminder: (fanOut, event, locale) =>
    wordedBy('notifications:reminder', {
      event: event.title,
      start: startOf(event, locale),
    })(locale),
};

async function tell(push, fanOut, event, users) {
  const { id: sourceId, kind } = fanOut;
  const about = { kind, sourceId, targetType: 'event', targetId: event.id };
  for (const locale of new Set(users.map(user => user.locale))) {
    const { title, body } = WORDINGS[kind](fanOut, event, locale);
    const readers = users.filter(user => user.locale === locale);
    await push.send(
      readers.map(user => user.id),
      title,
      body,
      about,
    );
  }
}

/** Does one slice, and gives whether this process should do another. */
async function step({ db, push }, id) {
  const fanOut = await findRow(db, 'fanOuts', id);
  if (!fanOut?.isOpen) return false;
  const event = await findEvent(db, fanOut.eventId);
  const isReminder = fanOut.kind === 'reminder';
  if (isReminder && fanOut.startAt !== event.startAt) {
    await db.deleteFrom('fanOuts').where('id', '=', id).execute();
    return false;
  }
  const progress = db.updateTable('fanOuts').where('id', '=', id);
  if (
    isReminder &&
    (event.status === 'cancelled' || Date.parse(event.startAt) <= Date.now())
  ) {
    await progress.set({ isOpen: false }).execute();
    return false;
  }

  const { users, doneUpTo, hasMore } = await nextSlice(db, fanOut);
  await tell(push, fanOut, event, users);
  // A reminder stays open for those who get their ticket later.
  const { numUpdatedRows } = await progress
    .set({ doneUpTo, isOpen: hasMore || isReminder })
    .where('doneUpTo', '=', fanOut.doneUpTo)
    .executeTakeFirst();
  return hasMore && numUpdatedRows > 0;
}

/** The open fan-outs, but for reminders that have nothing new to look at. */
const findUnfinished = db =>
  db
    .selectFrom('fanOuts')
    .leftJoin('ticketCounters', 'ticketCounters.eventId', 'fanOuts.eventId')
    .select('id')
    .where('isOpen', '=', true)
    .where(is =>
      is('kind', '!=', 'reminder')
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
        if (await step(services, id)) queue.add(id);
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

  /** Stores `{ id, eventId, kind, body, title?, levelId? }`s that are new. */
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
