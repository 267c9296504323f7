// Holds a file's entries against the event's tickets, and says what importing
// would do. It stores nothing.
import { MAX_PARTY } from '../../../../rules/guests.js';
import { placesLeft } from '../../../../rules/registrations.js';
import { isAnyOf } from '../../../platform/database/dialect.js';
import { keyedBy, pluck } from '../../../platform/database/rows.js';
import { findNewCells } from './cells.js';
import { createRowHasher, findImported } from './rows.js';

export async function findOwnTickets(db, eventId, ids) {
  const rows = await db
    .selectFrom('tickets')
    .select(['id', 'eventId', 'holderName', 'holderEmail', 'answers'])
    .select(['levelId', 'status', 'transferred', 'erased'])
    .where(isAnyOf(db, 'id', ids))
    .execute();
  return keyedBy(
    'id',
    rows.filter(row => row.eventId === eventId),
  );
}

/** Why an exported row must leave its ticket alone, or undefined. */
export function whyNotUpdated({ name, email }, ticket) {
  if (ticket.erased) return 'erased';
  if (ticket.status === 'cancelled') return 'cancelled';
  // A file that names the present holder was exported after the transfer.
  const namesHolder = email
    ? email === ticket.holderEmail
    : name === ticket.holderName;
  return ticket.transferred && !namesHolder ? 'transferred' : undefined;
}

export const changesAnswers = ({ answers }, ticket) =>
  Object.entries(answers).some(([id, answer]) => ticket.answers[id] !== answer);

const given = (entries, key) => pluck(entries, key).flat().filter(Boolean);

async function lookUpEntries(db, eventId, entries) {
  const rowHashes = given(entries, 'rowHashes');
  const { imported, byHand } = await findImported(db, eventId, rowHashes);
  const ended = entries.filter(({ ending }) => ending);
  const updates = entries.filter(it => it.ticketId && !it.problem);
  const ticketIds = [
    ...pluck(updates, 'ticketId'),
    ...given(ended, 'rowHashes').flatMap(hash => imported.get(hash) ?? []),
  ];
  return {
    imported,
    byHand,
    withNewCells: await findNewCells(db, updates),
    tickets: await findOwnTickets(db, eventId, ticketIds),
  };
}

/** Gives the `plan`, and `add(entries)`, to call with the file's entries in order. */
export function createPlanner(db, event, { cancelRefunded }) {
  const plan = {
    orders: [],
    updates: [],
    // Rows whose new cells say what the ticket says: they are only remembered.
    agreeing: [],
    // By the hash of each refunded row, the ticket that it once gave.
    refunded: new Map(),
    skipped: [],
    problems: [],
    unchanged: 0,
  };
  const places = { ...event, levels: event.levels.map(it => ({ ...it })) };
  const levels = keyedBy('id', places.levels);
  const addRowHashes = createRowHasher(db, event.id);
  const sellersOrders = new Map();
  // A seller may list a barcode twice: as refunded, and as sold again.
  const standingBarcodes = new Set();
  // By the same hash, the level in which cancelling that ticket frees a place.
  const freed = new Map();

  const skip = ({ line, name }, reason) =>
    plan.skipped.push({ line, reason, name });
  const refuse = ({ line, name }, problem) =>
    plan.problems.push({ line, name, ...problem });

  function addToOrder({ order, levelId, paymentStatus }, attendees) {
    const key = order && `${order} ${levelId} ${paymentStatus}`;
    const known = sellersOrders.get(key);
    if (known && known.attendees.length + attendees.length <= MAX_PARTY) {
      // `push` would set memory aside for 16 more in every order.
      known.attendees = known.attendees.concat(attendees);
    } else {
      plan.orders.push({ levelId, paymentStatus, attendees });
      if (key) sellersOrders.set(key, plan.orders.at(-1));
    }
  }

  function planAnswers(entry, fresh, ticket) {
    if (changesAnswers(fresh, ticket)) {
      plan.updates.push(fresh);
      return;
    }
    if (Object.keys(fresh.answers).length > 0) plan.agreeing.push(fresh);
    if (changesAnswers(entry, ticket)) skip(entry, 'already_imported');
    else plan.unchanged += 1;
  }

  function planUpdate(entry, { tickets, withNewCells }) {
    const ticket = tickets.get(entry.ticketId);
    const reason = ticket && whyNotUpdated(entry, ticket);
    if (entry.problem) refuse(entry, entry.problem);
    else if (!ticket) refuse(entry, { error: 'unknown_ticket' });
    else if (reason) skip(entry, reason);
    else planAnswers(entry, withNewCells(entry), ticket);
  }

  function planEnded(entry, { imported, tickets }) {
    skip(entry, entry.ending);
    for (const hash of entry.rowHashes) {
      const ticket = tickets.get(imported.get(hash));
      const stands = ticket && ticket.status !== 'cancelled';
      if (stands && !standingBarcodes.has(hash)) {
        plan.refunded.set(hash, ticket.id);
        if (cancelRefunded && !freed.has(hash)) {
          freed.set(hash, levels.get(ticket.levelId));
          freed.get(hash).sold -= 1;
        }
      }
    }
  }

  function planGuest(entry, { imported, byHand }) {
    const { line, name, email, answers, rowHashes } = entry;
    const fresh = rowHashes.filter(hash => !imported.has(hash));
    for (const hash of entry.barcodeHash ? rowHashes : []) {
      if (imported.has(hash)) standingBarcodes.add(hash);
      if (plan.refunded.delete(hash) && freed.has(hash))
        freed.get(hash).sold += 1;
    }
    const isRepeat = entry.problem?.error === 'repeated_barcode';
    if (fresh.length === 0 && !isRepeat) return skip(entry, 'already_imported');
    if (entry.problem) return refuse(entry, entry.problem);
    // A barcode admits one. The rest of its row are that ticket's companions.
    const barcodeHash = fresh[0] === rowHashes[0] ? entry.barcodeHash : null;
    if (byHand.has(barcodeHash)) {
      return refuse(entry, { error: 'barcode_taken' });
    }
    const level = levels.get(entry.levelId);
    if (fresh.length > placesLeft(places, level)) {
      return refuse(entry, { error: 'sold_out', value: level.name });
    }
    level.sold += fresh.length;
    return addToOrder(
      entry,
      fresh.map((rowHash, at) => ({
        line,
        name,
        email,
        answers,
        rowHash,
        partyHash: rowHash === rowHashes[0] ? null : rowHashes[0],
        barcodeHash: at === 0 ? barcodeHash : null,
      })),
    );
  }

  return {
    plan,
    async add(entries) {
      await addRowHashes(entries);
      const known = await lookUpEntries(db, event.id, entries);
      for (const entry of entries) {
        if (entry.ticketId) planUpdate(entry, known);
        else if (entry.ending) planEnded(entry, known);
        else if (entry.rowHashes) planGuest(entry, known);
        else refuse(entry, entry.problem);
      }
    },
  };
}
