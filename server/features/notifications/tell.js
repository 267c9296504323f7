import { findRow } from '../../platform/database/rows.js';
import { wordedOnce } from './wording.js';

/**
 * @typedef {object} Notice
 * @property {{ id?: string, email?: string, locale: string }} to An account, or
 *   an address that has none.
 * @property {string} text A key of server/locales with a `title` and a `body`.
 * @property {object} values For that text.
 * @property {string} [kind] With `targetType` and `targetId`, for an account's
 *   Notification. Without it there is only the mail.
 * @property {string} [sourceId] Nobody is told twice by one source.
 * @property {string} [namedUserId] Or `namedEmail`: whom the text names.
 * @property {object} [mail] `by`, `isAsked`, `passesCaps`, `aboutId` and
 *   `expiresAt` for the mail queue, and the rest for workflows/composeMail.js.
 */

/** The account at an address, or else the address with this language. */
export async function personAt(trx, email, locale) {
  const user = await findRow(trx, 'users', email, 'email');
  return user && !user.deletionRequestedAt ? user : { email, locale };
}

function mailOf({ to, sourceId, mail, title, body }) {
  const { by, isAsked, passesCaps, aboutId, expiresAt, ...details } = mail;
  return {
    ...{ by, isAsked, passesCaps, aboutId, expiresAt, sourceId },
    to: to.email,
    subject: title,
    text: body ?? '',
    details: { ...details, locale: to.locale },
  };
}

async function notifyAccounts(push, commit, notices) {
  const byWords = new Map();
  for (const notice of notices) {
    const key = `${notice.title}\n${notice.body}`;
    if (!byWords.has(key)) byWords.set(key, []);
    byWords.get(key).push(notice);
  }
  for (const alike of byWords.values()) {
    const [{ title, body }] = alike;
    const userIds = alike.map(notice => notice.to.id);
    const about = alike.map(({ to, mail, ...columns }) => columns);
    await push.send(userIds, title, body, { commit, about });
  }
}

/**
 * The one way to tell people: a Notification for each account and, with SMTP,
 * a mail to each address. Both are stored in the commit that causes them.
 * @param {Notice[]} notices
 */
export async function tell({ mail, mailQueue, push }, commit, notices) {
  const isPushed = notice => notice.kind && notice.to.id;
  const isMailed = notice => mail.enabled && notice.mail && notice.to.email;
  const word = wordedOnce();
  const ready = notices
    .filter(notice => isPushed(notice) || isMailed(notice))
    .map(({ text, values, hasOwnBody, ...notice }) => {
      const wording = { text, values, hasOwnBody };
      return { ...notice, wording, ...word(notice.to.locale, wording) };
    });
  await notifyAccounts(push, commit, ready.filter(isPushed));
  await mailQueue.add(commit, ready.filter(isMailed).map(mailOf));
}
