// Keeps one account from filling other people's inboxes. A mail is "asked" when
// its recipient registered themselves, or accepted the ticket or invitation.
import { mailboxOf } from '../../rules/addresses.js';
import {
  MAILS_PER_ADDRESS,
  MAX_WAITING_MAILS,
  UNASKED_MAILS,
} from '../../rules/notices.js';
import { insertMany, isAnyOf } from './database/dialect.js';
import { pluck } from './database/rows.js';
import { conflict } from './errors.js';

const HOUR_MS = 3_600_000;
const MAILS_PER_STEP = 250;
/** How long a mail to a full address waits before it is looked at again. */
export const LOOK_AGAIN_MS = HOUR_MS;
export const CAP_MS = 24 * HOUR_MS;

export const CAPPED_STAGES = ['asked', 'unasked'];

export const timeIn = ms => new Date(Date.now() + ms).toISOString();

const countOf = async query =>
  (await query.select(is => is.fn.countAll().as('n')).executeTakeFirst()).n;

/**
 * What is left of an account's day. `faults(mails)` takes `{ to, isAsked }`s
 * from it in turn, and gives for each null, or the cap that makes it wait:
 * `account` or `address`. It writes nothing.
 */
async function openAllowance(db, sender, alreadyWaiting = 0) {
  const counted = db
    .selectFrom('countedMails')
    .where('causedBy', '=', sender.id)
    .where('expiresAt', '>', timeIn(0));
  let unaskedLeft = sender.trusted
    ? Infinity
    : UNASKED_MAILS -
      alreadyWaiting -
      (await countOf(counted.where('isAsked', '=', false)));
  const sentTo = new Map();

  async function faults(mails) {
    const mailboxes = mails.map(({ to }) => mailboxOf(to));
    const unknown = mailboxes.filter(mailbox => !sentTo.has(mailbox));
    const counts = await counted
      .select(['mailbox', is => is.fn.countAll().as('n')])
      .where(isAnyOf(db, 'mailbox', unknown))
      .groupBy('mailbox')
      .execute();
    counts.forEach(({ mailbox, n }) => sentTo.set(mailbox, n));
    return mails.map(({ isAsked }, at) => {
      const sent = sentTo.get(mailboxes[at]) ?? 0;
      if (!isAsked && unaskedLeft <= 0) return 'account';
      if (sent >= MAILS_PER_ADDRESS) return 'address';
      sentTo.set(mailboxes[at], sent + 1);
      if (!isAsked) unaskedLeft -= 1;
      return null;
    });
  }
  return { faults, isSpent: () => unaskedLeft <= 0 };
}

const dueAt = (db, stage, senderId) =>
  db
    .selectFrom('queuedMails')
    .where('stage', '=', stage)
    .where('causedBy', '=', senderId)
    .where('dueAt', '<=', timeIn(0));

/** Waiting mail never expires, so an account must not pile it up without end. */
export async function requireRoomForMail(db, sender) {
  const last = await db
    .selectFrom('queuedMails')
    .select('stage')
    .where('stage', 'in', CAPPED_STAGES)
    .where('causedBy', '=', sender.id)
    .limit(1)
    .offset(MAX_WAITING_MAILS - 1)
    .executeTakeFirst();
  if (!last) return;
  throw conflict(
    'too_much_mail',
    'Too much of your mail is waiting. Ask whoever runs this server to trust your account.',
  );
}

/** The stage at which a `{ to, isAsked, passesCaps }` mail is queued. */
export function firstStage({ to, isAsked, passesCaps }, sender) {
  if (passesCaps || to === sender.email) return 'new';
  return isAsked ? 'asked' : 'unasked';
}

/**
 * Gives a function that says how many of some mails would wait, if the account
 * caused them now, after those that the function was given before.
 */
export async function startForecast(db, sender) {
  const ahead = await countOf(dueAt(db, 'unasked', sender.id));
  const allowance = await openAllowance(db, sender, ahead);
  return async mails => {
    const capped = mails.filter(mail => firstStage(mail, sender) !== 'new');
    return (await allowance.faults(capped)).filter(Boolean).length;
  };
}

/**
 * Lets the next few of an account's mails go, as far as the caps allow. Gives
 * `hasMore`, and in `heldBy` a cap that keeps some waiting.
 */
export async function admitSome(trx, senderId) {
  // The write makes two processes take turns.
  const sender = await trx
    .updateTable('users')
    .set({ trusted: is => is.ref('trusted') })
    .where('id', '=', senderId)
    .returning(['id', 'locale', 'trusted'])
    .executeTakeFirstOrThrow();
  const allowance = await openAllowance(trx, sender);
  const next = async (stage, limit) => {
    const rows = await dueAt(trx, stage, senderId)
      .select(['id', 'to'])
      .orderBy('dueAt')
      .limit(limit)
      .execute();
    return rows.map(row => ({ ...row, isAsked: stage === 'asked' }));
  };
  const mails = [
    ...(await next('asked', MAILS_PER_STEP)),
    // One is enough to learn that some wait.
    ...(await next('unasked', allowance.isSpent() ? 1 : MAILS_PER_STEP)),
  ];
  const faults = await allowance.faults(mails);
  const having = fault => mails.filter((mail, at) => faults[at] === fault);
  const update = (rows, changes) =>
    trx
      .updateTable('queuedMails')
      .set(changes)
      .where(isAnyOf(trx, 'id', pluck(rows, 'id')))
      .execute();

  const admitted = having(null);
  // Its days of retries count from here, however long it waited.
  await update(admitted, { stage: 'new', createdAt: timeIn(0) });
  await update(having('address'), { dueAt: timeIn(LOOK_AGAIN_MS) });
  await insertMany(
    trx,
    'countedMails',
    admitted.map(({ id, to, isAsked }) => ({
      id,
      causedBy: senderId,
      mailbox: mailboxOf(to),
      isAsked,
      expiresAt: timeIn(CAP_MS),
    })),
  );
  return {
    sender,
    heldBy: faults.find(Boolean),
    hasMore: mails.length >= MAILS_PER_STEP,
  };
}
