import { hash, randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  readSignInCode,
} from '../../../rules/accounts.js';
import { Refusal } from '../../platform/errors.js';
import { translate } from '../../platform/texts.js';
import { countAttempt, forgetAttempts, inMinutes } from './attempts.js';

const SENDS = {
  name: 'sends',
  max: 5,
  minutes: 15,
  word: 'too_many_codes',
  message:
    'Too many codes were sent to this address. Use the last one, or wait 15 minutes.',
};
// Counted per address, not per code: asking again buys no more guesses.
const GUESSES = [
  {
    name: 'guesses',
    max: 5,
    minutes: 15,
    word: 'too_many_guesses',
    message: 'Too many wrong codes. Wait 15 minutes, then ask for a new one.',
  },
  {
    name: 'daily guesses',
    max: 20,
    minutes: 24 * 60,
    word: 'too_many_guesses_today',
    message: 'Too many wrong codes. Try again in a day.',
  },
];
export const CODE_LIMITS = [SENDS, ...GUESSES];
const WELL_FORMED = new RegExp(`^\\d{${CODE_DIGITS}}$`);

const hashOf = (email, code) => hash('sha256', `${email} ${code}`);
const wrongCode = () =>
  new Refusal(400, 'wrong_code', 'This code is wrong, used or expired.');

async function mailCode({ mail, log }, { email, locale }, code) {
  const values = { code, minutes: CODE_MINUTES };
  try {
    await mail.send({
      to: { address: email },
      subject: translate(locale, 'accounts:codeMail.subject', values),
      text: translate(locale, 'accounts:codeMail.text', values),
    });
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be mailed');
    const message = 'The code could not be mailed to this address.';
    throw new Refusal(503, 'mail_failed', message);
  }
}

/** Replaces the address's code with a new one, and mails or prints that. */
export async function sendCode(services, { email, locale }) {
  const { config, db, mail, print } = services;
  if (config.demo) return;
  if (config.rateLimits) await countAttempt(db, SENDS, email);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashOf(email, code),
    expiresAt: inMinutes(CODE_MINUTES),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict(taken => taken.column('email').doUpdateSet(fresh))
    .execute();
  if (mail.enabled) await mailCode(services, { email, locale }, code);
  else print(`Sign-in code for ${email}: ${code}`);
}

/** Uses up the address's code, or refuses. */
export async function proveAddress({ config, db }, email, typed) {
  if (config.demo) return;
  const code = readSignInCode(typed);
  const isLive = is =>
    is('email', '=', email).and('expiresAt', '>', inMinutes(0));
  const live = db.selectFrom('signInCodes').select('email').where(isLive);
  // What could not have been right costs no guess.
  if (!WELL_FORMED.test(code) || !(await live.executeTakeFirst())) {
    throw wrongCode();
  }
  for (const limit of GUESSES) await countAttempt(db, limit, email);
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where(isLive)
    .where('codeHash', '=', hashOf(email, code))
    .executeTakeFirst();
  if (!numDeletedRows) throw wrongCode();
  await forgetAttempts(db, CODE_LIMITS, email);
}

export async function eraseExpiredCodes(db) {
  for (const table of ['signInCodes', 'attempts']) {
    await db.deleteFrom(table).where('expiresAt', '<=', inMinutes(0)).execute();
  }
}
