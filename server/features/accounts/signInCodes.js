import { hash, randomBytes, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  LINK_MINUTES,
  LINK_SECRET_BYTES,
  isLinkSecret,
  isWholeCode,
  readSignInCode,
  signInLink,
} from '../../../rules/accounts.js';
import { mailboxOf } from '../../../rules/addresses.js';
import { findRow } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { translate } from '../../platform/texts.js';
import {
  countAttempt,
  forgetAttempts,
  inMinutes,
  isWithinLimit,
  uncountAttempt,
} from './attempts.js';
import { ASSURED_SEND, GUESSES, SENDS, ofCaller } from './signInLimits.js';

const hashOf = (email, secret) => hash('sha256', `${email} ${secret}`);
const wrongCode = () =>
  new Refusal(400, 'wrong_code', 'This code is wrong, used or expired.');

const liveCodes = (db, email) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', inMinutes(0))
    .orderBy('id', 'desc')
    .execute();

// Made-up tags share one count, or each would buy more mail to the same inbox.
async function inboxOf(db, email) {
  const mailbox = mailboxOf(email);
  const standsAlone =
    mailbox === email || (await findRow(db, 'users', email, 'email'));
  return standsAlone ? email : `tags of ${mailbox}`;
}

/** Counts a send, or refuses it. Gives a function that takes the count back. */
async function countSend(db, email, caller) {
  const inbox = await inboxOf(db, email);
  const isAssured = await isWithinLimit(db, ASSURED_SEND, inbox);
  let counted = SENDS;
  try {
    await countAttempt(db, SENDS, inbox, caller);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    counted = [];
    if (!isAssured) {
      // The refusal tells people to look in their mail, so there must be one.
      const hasMail = (await liveCodes(db, email)).some(row => row.isSent);
      const message = 'No code can be sent to this address just now.';
      throw hasMail ? error : new Refusal(429, 'busy', message);
    }
  }
  return async () => {
    if (counted.length > 0) await uncountAttempt(db, counted, inbox, caller);
    if (isAssured) await forgetAttempts(db, [ASSURED_SEND], inbox);
  };
}

async function deliver({ mail, log, print }, { email, locale }, values) {
  if (!mail.enabled) {
    print(`Sign-in link for ${email}: ${values.link}`);
    print(`Sign-in code for ${email}: ${values.code}`);
    return;
  }
  try {
    await mail.send({
      to: { address: email },
      subject: translate(locale, 'accounts:codeMail.subject', values),
      text: translate(locale, 'accounts:codeMail.text', values),
    });
  } catch ({ code, command, responseCode }) {
    // The error's own text would put the address in the log.
    log.error({ code, command, responseCode }, 'A sign-in code was not mailed');
    const message = 'The code could not be mailed to this address.';
    throw new Refusal(503, 'mail_failed', message);
  }
}

/** Mails or prints a new code and link. One that was not sent counts for nothing. */
export async function sendCode(services, { email, locale }, caller) {
  const { config, db } = services;
  if (config.demo) return;
  const uncount = config.rateLimits && (await countSend(db, email, caller));
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const secret = randomBytes(LINK_SECRET_BYTES).toString('hex');
  const id = newId();
  try {
    await db
      .insertInto('signInCodes')
      .values({
        id,
        email,
        askedBy: hashOf(email, caller),
        codeHash: hashOf(email, code),
        linkHash: hashOf(email, secret),
        isSent: false,
        codeExpiresAt: inMinutes(CODE_MINUTES),
        expiresAt: inMinutes(LINK_MINUTES),
      })
      .execute();
    await deliver(
      services,
      { email, locale },
      {
        code,
        link: signInLink(config.publicUrl, email, secret),
        minutes: CODE_MINUTES,
        linkMinutes: LINK_MINUTES,
      },
    );
  } catch (error) {
    await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    if (uncount) await uncount();
    throw error;
  }
  await db
    .updateTable('signInCodes')
    .set({ isSent: true })
    .where('id', '=', id)
    .execute();
}

// The newest code counts, and the newest that this caller asked for: so a
// stranger who asks for another does not spoil the one being typed.
async function guess(db, rows, { email, code }, caller) {
  const fresh = rows.filter(row => row.codeExpiresAt > inMinutes(0));
  // What could not have been right costs no guess.
  if (!isWholeCode(code) || fresh.length === 0) return undefined;
  await countAttempt(db, GUESSES, email, caller);
  const own = fresh.find(row => row.askedBy === hashOf(email, caller));
  const right = [fresh[0], own].find(
    row => row?.codeHash === hashOf(email, code),
  );
  if (right) await uncountAttempt(db, GUESSES, email, caller);
  return right;
}

/** Takes a code or a link's secret, and uses up all of the address's; or refuses. */
export async function proveAddress({ config, db }, body, caller) {
  if (config.demo) return;
  const { email } = body;
  const code = readSignInCode(body.code);
  const rows = await liveCodes(db, email);
  const proof = isLinkSecret(code)
    ? rows.find(row => row.linkHash === hashOf(email, code))
    : await guess(db, rows, { email, code }, caller);
  if (!proof) throw wrongCode();
  const used = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .returning('id')
    .execute();
  if (!used.some(({ id }) => id === proof.id)) throw wrongCode();
  const own = ofCaller([...SENDS, ...GUESSES]);
  await forgetAttempts(db, [ASSURED_SEND, ...own], email, caller);
}

export async function eraseExpiredCodes(db) {
  for (const table of ['signInCodes', 'attempts']) {
    await db.deleteFrom(table).where('expiresAt', '<=', inMinutes(0)).execute();
  }
}
