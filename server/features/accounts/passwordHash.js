import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Refusal } from '../../platform/errors.js';

// 32 MiB and about a quarter of a second. Each hash names its own cost.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 2 ** 27;
const KEY_BYTES = 32;
export const MAX_WAITING_HASHES = 40;

let lastTurn = Promise.resolve();
let waiting = 0;

// One at a time: files and pictures need Node's few worker threads too.
async function derive(password, salt, cost) {
  if (waiting >= MAX_WAITING_HASHES) {
    throw new Refusal(429, 'busy', 'The server is busy. Try again.');
  }
  waiting += 1;
  // Keyboards differ in how they compose the same accented letter.
  const turn = lastTurn.then(() =>
    promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
      ...cost,
      maxmem: MAX_MEMORY_BYTES,
    }),
  );
  lastTurn = Promise.allSettled([turn]).then(() => {
    waiting -= 1;
  });
  return turn;
}

const format = (salt, key) =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('hex')].join('$');

const NO_HASH = format('', randomBytes(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return format(salt, await derive(password, salt, COST));
}

/** With no `hash` it is false, and takes just as long. */
export async function matchesHash(password, hash = NO_HASH) {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(password, salt, cost);
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
