// Anyone can organize, so what one account stores in a day has a bound.
import { DAY_MINUTES, countAttempt } from '../accounts/attempts.js';

const daily = (name, max) => ({
  name,
  max,
  minutes: DAY_MINUTES,
  word: 'too_many_guests',
  message: `One account may make ${max} ${name} a day. Whoever runs this server can lift the limit.`,
});

export const ADDED_ORDERS = daily('orders of guests', 2000);
export const IMPORTS = daily('imports', 200);
export const LARGE_IMPORTS = daily('large imports', 10);

/** Counts one use, and throws past the limit. A trusted account has none. */
export async function spend({ config, db }, user, limit) {
  if (config.rateLimits && !user.trusted)
    await countAttempt(db, limit, user.id);
}
