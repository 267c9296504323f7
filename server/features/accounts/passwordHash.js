import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { createFairQueue } from '../../platform/fairQueue.js';

// 32 MiB and about a quarter of a second. Each hash names its own cost.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 2 ** 27;
const KEY_BYTES = 32;
export const MAX_WAITING_HASHES = 40;

// One at a time: files and pictures need Node's few worker threads too.
const inTurn = createFairQueue(MAX_WAITING_HASHES);

const derive = (caller, password, salt, cost) =>
  inTurn(caller, () =>
    // Keyboards differ in how they compose the same accented letter.
    promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
      ...cost,
      maxmem: MAX_MEMORY_BYTES,
    }),
  );

const format = (salt, key) =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('hex')].join('$');

const NO_HASH = format('', randomBytes(KEY_BYTES));

export async function hashPassword(caller, password) {
  const salt = randomBytes(16).toString('hex');
  return format(salt, await derive(caller, password, salt, COST));
}

/** With no `hash` it is false, and takes just as long. */
export async function matchesHash(caller, password, hash = NO_HASH) {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(caller, password, salt, cost);
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
