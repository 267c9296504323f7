// The records of scanned codes. So that a scan costs the same late in a festival
// as at its start, only the actions in its scope (see `scopeOf`) are read. A record
// with some `unread` can judge the scan, and must be completed to make a row.
import { hashesOf } from '../../../rules/ticketCode.js';
import { pluck } from '../../platform/database/rows.js';
import { findBarcodes } from '../tickets/queries.js';
import {
  actionsInScope,
  actionsOnStrayCodes,
  countActions,
  ticketsByCodeHash,
  ticketsById,
} from './queries.js';
import { NO_LIMIT, TooHeavy, recordsOf, within } from './records.js';

/** Gives partial records all their actions. */
export async function completeRecords(db, records) {
  const partial = [...new Set(records)].filter(record => record.unread > 0);
  const whole = await recordsOf(db, pluck(partial, 'ticket'));
  partial.forEach((record, at) =>
    Object.assign(record, whole[at], { unread: 0 }),
  );
}

/** How many actions a record has, read or not. */
export const sizeOf = ({ actions, unread = 0 }) => actions.length + unread;

async function recordsInScopes(db, tickets, scopesOf, limit) {
  const records = new Map(
    tickets.map(ticket => [
      ticket.id,
      { ticket, actions: [], state: null, unread: 0 },
    ]),
  );
  const scoped = tickets.flatMap(ticket =>
    scopesOf(ticket).map(scope => ticket.id + scope),
  );
  const counts = await countActions(db, [...records.keys()], scoped);
  if (counts.reduce((sum, { size }) => sum + size, 0) > limit) {
    throw new TooHeavy();
  }
  const whole = [];
  const ids = [];
  for (const { ticketId, size, inScope } of counts) {
    const record = records.get(ticketId);
    record.unread = size;
    if (scopesOf(record.ticket).includes(null)) whole.push(record);
    else if (inScope > 0) ids.push(ticketId);
  }
  await completeRecords(db, whole);
  const actions = ids.length > 0 ? await actionsInScope(db, ids, scoped) : [];
  for (const action of actions) {
    const record = records.get(action.ticketId);
    record.actions.push(action);
    record.unread -= 1;
  }
  return records.values();
}

/**
 * A Map from the hash of each scanned code or barcode to its record.
 * @param {{codeHash: string, scope: ?string}[]} scans a null scope reads all
 */
export async function recordsOfScans(db, eventId, scans, limit = NO_LIMIT) {
  const scopes = new Map(scans.map(({ codeHash }) => [codeHash, []]));
  for (const { codeHash, scope } of scans) scopes.get(codeHash).push(scope);
  const scopesOf = ticket =>
    hashesOf(ticket).flatMap(hash => scopes.get(hash) ?? []);
  const wanted = new Set(scopes.keys());
  const own = new Map();
  const foreign = new Set();
  const noteOwn = ticket => {
    own.set(ticket.id, ticket);
    for (const hash of hashesOf(ticket)) wanted.delete(hash);
  };
  for (const ticket of await ticketsByCodeHash(db, [...wanted])) {
    if (ticket.eventId === eventId) noteOwn(ticket);
    else for (const hash of hashesOf(ticket)) foreign.add(hash);
  }
  const barcodes = await findBarcodes(db, eventId, [...wanted]);
  if (barcodes.size > 0) {
    (await ticketsById(db, [...barcodes.values()])).forEach(noteOwn);
  }

  const records = new Map();
  const tickets = [...own.values()];
  for (const record of await recordsInScopes(db, tickets, scopesOf, limit)) {
    for (const hash of hashesOf(record.ticket)) records.set(hash, record);
  }
  for (const hash of wanted) {
    const stray = foreign.has(hash) ? 'other_event' : 'unknown';
    records.set(hash, { ticket: null, actions: [], state: null, stray });
  }
  const strays = most => actionsOnStrayCodes(db, [...wanted], most);
  for (const action of await within(limit, strays)) {
    if (action.eventId === eventId) {
      records.get(action.codeHash).actions.push(action);
    }
  }
  return records;
}
