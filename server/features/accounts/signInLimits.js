// Each caller (a network, or a session) has limits of its own, so one stranger
// uses up nobody else's. Those for all callers together keep guessing hopeless.
// None of them binds the link in the code's mail, so an owner can always get in.
import { LINK_MINUTES } from '../../../rules/accounts.js';
import { DAY_MINUTES } from './attempts.js';

const limits = (word, message, list) =>
  list.map(limit => ({
    name: `${word} ${limit.max} ${limit.minutes}`,
    word,
    message,
    ...limit,
  }));
const byEachCaller = (max, minutes) => ({ max, minutes, perCaller: true });
const byAll = (max, minutes) => ({ max, minutes });

export const SENDS = limits(
  'too_many_codes',
  'Too many codes were sent to this address. Use the code or the link in the last mail.',
  [
    byEachCaller(5, 15),
    byEachCaller(20, DAY_MINUTES),
    byAll(15, 15),
    byAll(50, DAY_MINUTES),
  ],
);

/** This one is sent whatever SENDS says, so the inbox always has a live link. */
export const ASSURED_SEND = {
  name: 'assured send',
  ...byAll(1, LINK_MINUTES / 2),
};

export const GUESSES = [
  ...limits(
    'too_many_guesses',
    'Too many wrong codes. Open the link in the mail, or wait 15 minutes.',
    [byEachCaller(5, 15)],
  ),
  ...limits(
    'too_many_guesses_today',
    'Too many wrong codes. Open the link in the mail instead.',
    [
      byEachCaller(10, DAY_MINUTES),
      byAll(30, DAY_MINUTES),
      byAll(60, 30 * DAY_MINUTES),
    ],
  ),
];

export const PASSWORDS = limits(
  'too_many_passwords',
  'Too many wrong passwords. Use a code instead, or try again later.',
  [byEachCaller(5, 15), byEachCaller(20, DAY_MINUTES), byAll(100, DAY_MINUTES)],
);

export const ofCaller = list => list.filter(limit => limit.perCaller);
