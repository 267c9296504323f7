// A queued mail's `stage` is `asked` or `unasked` until the caps let it go
// (mailCaps.js), then `new`, and `retry` after a failure (mailSender.js).
import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';
import { mailboxOf } from '../../rules/addresses.js';
import {
  insertMany,
  insertNew,
  isAnyOf,
  updateMany,
} from './database/dialect.js';
import { inCommit } from './database/inCommit.js';
import { pluck } from './database/rows.js';
import { breathe } from './jobs.js';
import {
  CAPPED_STAGES,
  CAP_MS,
  LOOK_AGAIN_MS,
  admitSome,
  firstStage,
  startForecast,
  timeIn,
} from './mailCaps.js';
import { RETRIES, createMailSender } from './mailSender.js';

const EVERY_MS = 15_000;
// Longer than any one source goes on telling people.
const REMEMBER_MS = 7 * CAP_MS;
const ROWS_PER_STEP = 1000;
const FEW_MAILS = 10;

/** Leaves out the mails whose `sourceId` has mailed that address before. */
async function withoutRepeats(trx, mails) {
  const ids = mails.map(
    ({ sourceId, to }) =>
      sourceId && hash('sha256', `${sourceId} ${to}`, 'base64url'),
  );
  const expiresAt = timeIn(REMEMBER_MS);
  const rows = ids.filter(Boolean).map(id => ({ id, expiresAt }));
  const fresh = new Set(await insertNew(trx, 'mailedOnce', rows));
  return mails.filter((mail, at) => !ids[at] || fresh.delete(ids[at]));
}

async function tidy({ db, jobs }) {
  for (const table of ['queuedMails', 'countedMails', 'mailedOnce']) {
    const expired = db
      .selectFrom(table)
      .select('id')
      .where('expiresAt', '<=', timeIn(0))
      .limit(ROWS_PER_STEP);
    const step = db.deleteFrom(table).where('id', 'in', expired);
    while (
      (await step.executeTakeFirst()).numDeletedRows > 0 &&
      !jobs.isStopped()
    ) {
      await breathe();
    }
  }
  // Only a clock that ran fast writes times further ahead than these.
  await db
    .updateTable('queuedMails')
    .set({ dueAt: timeIn(0) })
    .where('dueAt', '>', timeIn(LOOK_AGAIN_MS + EVERY_MS))
    .execute();
  await db
    .updateTable('countedMails')
    .set({ expiresAt: timeIn(CAP_MS) })
    .where('expiresAt', '>', timeIn(CAP_MS + EVERY_MS))
    .execute();
}

async function sendersAt(db, stage) {
  const rows = await db
    .selectFrom('queuedMails')
    .select('causedBy')
    .distinct()
    .where('stage', '=', stage)
    .where('dueAt', '<=', timeIn(0))
    .execute();
  return pluck(rows, 'causedBy');
}

/** Drops all unsent mail that an account caused. */
export const dropMailCausedBy = (trx, userId) =>
  trx
    .deleteFrom('queuedMails')
    .where('stage', 'in', [...CAPPED_STAGES, 'new', 'retry'])
    .where('causedBy', '=', userId)
    .execute();

/**
 * Mail that outlives a restart and an SMTP outage. Without SMTP it is idle.
 * `compose(row)` words a mail as it leaves, and `onHeld(commit, user, cap)`
 * tells an account that its new mail waits.
 */
export function createMailQueue(services, { compose, onHeld }) {
  const { db, mail, jobs } = services;
  const sender = createMailSender(services, compose);
  const admissions = pLimit(1);
  const toAdmit = new Map();
  let isClosed = false;

  // A step at a time, so that accounts take turns here too.
  function admit(userId, hasNewMail) {
    const isScheduled = toAdmit.has(userId);
    toAdmit.set(userId, hasNewMail || toAdmit.get(userId));
    if (isScheduled) return;
    async function step() {
      await breathe();
      const mustTell = toAdmit.get(userId);
      toAdmit.delete(userId);
      if (isClosed) return;
      const hasMore = await inCommit(services, async commit => {
        const done = await admitSome(commit.trx, userId);
        if (mustTell && done.heldBy) {
          await onHeld(commit, done.sender, done.heldBy);
        }
        return done.hasMore;
      });
      sender.wake(userId);
      if (hasMore) admit(userId, mustTell);
    }
    sender.track(admissions(step));
  }

  async function resume() {
    await tidy(services);
    for (const stage of CAPPED_STAGES) {
      (await sendersAt(db, stage)).forEach(userId => admit(userId, false));
    }
    [...(await sendersAt(db, 'new')), RETRIES].forEach(sender.wake);
  }
  if (mail.enabled) jobs.every('mail', EVERY_MS, resume);

  return {
    /**
     * Stores mails in the caller's commit, and sends them after it. Each is
     * `{ to, by, subject, text, isAsked?, passesCaps?, aboutId?, sourceId?,
     * expiresAt?, details? }`, where `by` is the account that causes it.
     */
    async add({ trx, afterCommit }, mails) {
      if (!mail.enabled) return;
      const now = timeIn(0);
      // A few mails go ahead of their sender's own large mailings.
      const dueAt = mails.length <= FEW_MAILS ? timeIn(-CAP_MS) : now;
      const rows = (await withoutRepeats(trx, mails)).map(each => ({
        id: newId(),
        to: each.to,
        causedBy: each.by.id,
        stage: firstStage(each, each.by),
        aboutId: each.aboutId ?? null,
        subject: each.subject,
        text: each.text,
        details: each.details ?? null,
        attempts: 0,
        dueAt,
        expiresAt: each.expiresAt ?? null,
        createdAt: now,
      }));
      await insertMany(trx, 'queuedMails', rows);
      const sendersOf = stages =>
        new Set(
          rows.filter(it => stages.includes(it.stage)).map(it => it.causedBy),
        );
      const [free, capped] = [['new'], CAPPED_STAGES].map(sendersOf);
      afterCommit(() => {
        free.forEach(userId => sender.wake(userId));
        capped.forEach(userId => admit(userId, true));
      });
    },

    /** How many mails an account's guests would get, and how many would wait. */
    async forecast(by, emails) {
      const addresses = mail.enabled
        ? [...new Set(emails)].filter(Boolean)
        : [];
      const waitingOf = await startForecast(db, by);
      let waiting = 0;
      for (let at = 0; at < addresses.length; at += ROWS_PER_STEP) {
        const some = addresses.slice(at, at + ROWS_PER_STEP);
        waiting += await waitingOf(some.map(to => ({ to })));
        await breathe();
      }
      return { mails: addresses.length, waiting };
    },

    /** Sends all that is due, and resolves once that is done. */
    async flush() {
      if (mail.enabled) await resume();
      await sender.idle();
    },

    /** Drops unsent mails about things that no longer hold. */
    withdraw: (trx, aboutIds) =>
      trx
        .deleteFrom('queuedMails')
        .where(isAnyOf(trx, 'aboutId', aboutIds))
        .execute(),

    unsentTo: (trx, addresses) =>
      trx
        .selectFrom('queuedMails')
        .select(['id', 'to', 'stage', 'aboutId', 'details'])
        .where(isAnyOf(trx, 'to', addresses))
        .execute(),

    setDetails: (trx, id, details) =>
      updateMany(trx, 'queuedMails', [{ id, details }]),

    drop: (trx, ids) =>
      trx
        .deleteFrom('queuedMails')
        .where(isAnyOf(trx, 'id', ids))
        .execute(),

    async eraseAddress(trx, address) {
      await trx.deleteFrom('queuedMails').where('to', '=', address).execute();
      for (const table of ['countedMails', 'subscriptions']) {
        await trx
          .deleteFrom(table)
          .where('mailbox', '=', mailboxOf(address))
          .execute();
      }
    },

    close() {
      isClosed = true;
      return sender.close();
    },
  };
}
