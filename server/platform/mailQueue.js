import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import { v7 as newId } from 'uuid';
import { insertMany, isAnyOf } from './database/dialect.js';

const MINUTE_MS = 60_000;
const MAILS_AT_ONCE = 5;
const FIRST_RETRY_MS = MINUTE_MS / 2;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;
// How long a mail stays with the process that took it, which may have died.
const CLAIM_MS = 15 * MINUTE_MS;
const GIVE_UP_MS = 5 * 24 * 60 * MINUTE_MS;

const timeIn = ms => new Date(Date.now() + ms).toISOString();

async function compose({ to, subject, text, qr }) {
  if (!qr) return { to, subject, text };
  const content = await QRCode.toBuffer(qr, { scale: 8 });
  const words = escapeHtml(text).replaceAll('\n', '<br>');
  return {
    to,
    subject,
    text,
    html: `<p><img src="cid:qr@foyer" alt="QR"></p><p>${words}</p>`,
    attachments: [{ filename: 'qr.png', cid: 'qr@foyer', content }],
  };
}

// Any other failure may be the mail server's or its settings', and may pass.
const isUndeliverable = error =>
  error.command === 'RCPT TO' && error.responseCode >= 500;

/** Mail that outlives a restart and an SMTP outage. Without SMTP it is idle. */
export function createMailQueue({ db, mail, jobs, log }) {
  let sending = null;
  let mayHaveMore = false;
  let isClosed = false;

  function claimDue() {
    const isDue = ['dueAt', '<=', timeIn(0)];
    const oldest = db
      .selectFrom('queuedMails')
      .select('id')
      .where(...isDue)
      .orderBy('dueAt')
      .limit(MAILS_AT_ONCE);
    // Asking twice makes the loser of a race between processes skip the row.
    return db
      .updateTable('queuedMails')
      .set({ dueAt: timeIn(CLAIM_MS) })
      .where('id', 'in', oldest)
      .where(...isDue)
      .returningAll()
      .execute();
  }

  const postpone = ({ id, attempts }) =>
    db
      .updateTable('queuedMails')
      .set({
        attempts: attempts + 1,
        dueAt: timeIn(
          Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS),
        ),
      })
      .where('id', '=', id)
      .execute();

  /** True if the mail has left the queue, sent or given up. */
  async function deliver(row) {
    try {
      await mail.send(await compose(row));
    } catch (error) {
      const givenUp =
        isUndeliverable(error) || row.createdAt < timeIn(-GIVE_UP_MS);
      // The error's own text would put the address in the log.
      const { code, command, responseCode } = error;
      log.warn({ code, command, responseCode, givenUp }, 'A mail was not sent');
      if (!givenUp) {
        await postpone(row);
        return false;
      }
    }
    await db.deleteFrom('queuedMails').where('id', '=', row.id).execute();
    return true;
  }

  async function sendDue() {
    try {
      while (mayHaveMore && !isClosed) {
        mayHaveMore = false;
        const left = await Promise.all((await claimDue()).map(deliver));
        // In an outage the rest wait for the next turn.
        if (left.includes(true)) mayHaveMore = true;
      }
    } finally {
      sending = null;
    }
  }

  async function flush() {
    if (!mail.enabled || isClosed) return;
    mayHaveMore = true;
    sending ??= sendDue();
    await sending;
  }
  if (mail.enabled) jobs.every('mail', FIRST_RETRY_MS, flush);

  return {
    /**
     * Stores `{ to, subject, text, qr?, aboutId? }` mails in the caller's
     * transaction; `qr` is text to show as a QR code. `flush` after the commit.
     */
    async add(trx, mails) {
      if (!mail.enabled) return;
      const now = timeIn(0);
      const rows = mails.map(({ to, subject, text, qr, aboutId }) => ({
        id: newId(),
        to,
        aboutId: aboutId ?? null,
        subject,
        text,
        qr: qr ?? null,
        attempts: 0,
        dueAt: now,
        createdAt: now,
      }));
      await insertMany(trx, 'queuedMails', rows);
    },
    /** Sends what is due. A request does not wait for it. */
    flush,
    /** Drops unsent mails about things that no longer hold. */
    withdraw: (trx, aboutIds) =>
      trx
        .deleteFrom('queuedMails')
        .where(isAnyOf(trx, 'aboutId', aboutIds))
        .execute(),
    eraseAddress: (trx, address) =>
      trx.deleteFrom('queuedMails').where('to', '=', address).execute(),
    async close() {
      isClosed = true;
      await Promise.allSettled([sending]);
    },
  };
}
