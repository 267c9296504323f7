// What the commands that change a server's data have in common.
import { normalAddress } from '../../rules/addresses.js';
import { readConfig } from '../config.js';
import { requireDatabase } from '../platform/database/open.js';
import { findRow } from '../platform/database/rows.js';
import { openServices } from '../services.js';

// An organizer's title must not send control codes to the operator's terminal.
export const print = line =>
  process.stdout.write(`${line.replace(/\p{Cc}/gu, ' ')}\n`);

/** Runs `work(services)` on the server's database, also while it is serving. */
export async function withServices(work) {
  const config = readConfig(process.env);
  requireDatabase(config);
  const services = await openServices(config, { log: console, print });
  try {
    await work(services);
  } finally {
    await services.close();
  }
}

export async function accountAt(db, address) {
  const user = await findRow(db, 'users', normalAddress(address), 'email');
  if (!user) throw new Error(`No account has the address ${address}.`);
  return user;
}
