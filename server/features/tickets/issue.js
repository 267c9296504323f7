// The one place where tickets are made: for orders, guests and walk-ups.
import { v7 as newId } from 'uuid';
import { newReference } from '../../../rules/references.js';
import { placesLeft, priceOf } from '../../../rules/registrations.js';
import {
  insertMany,
  isAnyOf,
  updateMany,
} from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';
import { pluck } from '../../platform/database/rows.js';
import { Refusal, notFound } from '../../platform/errors.js';
import { findEvent, partsOf } from '../events/queries.js';
import { newTicket } from './newTicket.js';
import { findBarcodes } from './queries.js';
import { refusal, soldOut } from './refusals.js';

/** The commit's event with its `levels`, whose `sold` the commit's lock holds. */
export async function loadPlaces({ trx, eventId }) {
  const event = await findEvent(trx, eventId);
  // Thrown, so that the commit leaves no counter behind for a made-up id.
  if (!event) throw notFound('event');
  return { ...event, levels: await partsOf(trx, 'levels', eventId) };
}

const given = (rows, key) => pluck(rows, key).filter(Boolean);

/** Gives a function from a commit and some values to those that this column holds. */
function usedIn(table, column, { perEvent = false } = {}) {
  const find = prepared((trx, eventId, values) =>
    trx
      .selectFrom(table)
      .select(column)
      .$if(perEvent, all => all.where('eventId', '=', eventId))
      .where(isAnyOf(trx, column, values)),
  );
  return async ({ trx, eventId }, values) => {
    if (values.length === 0) return new Set();
    return new Set(pluck(await find(trx, eventId, values), column));
  };
}

export const usedOrderIds = usedIn('registrations', 'id');
const usedReferences = usedIn('registrations', 'reference', { perEvent: true });
const usedTicketIds = usedIn('tickets', 'id');
const usedCodeHashes = usedIn('ticketCodes', 'codeHash');

// Those of one commit start alike, so that it writes few pages of their index.
function drawReferences(count) {
  const start = newReference().slice(0, 2);
  return Array.from({ length: count }, () => start + newReference().slice(2));
}

async function unusedReferences(commit, count) {
  const references = new Set();
  while (references.size < count) {
    const drawn = drawReferences(count - references.size);
    const used = await usedReferences(commit, drawn);
    for (const each of drawn) if (!used.has(each)) references.add(each);
  }
  return [...references];
}

/** Of the keys that the caller chose, those that are in use already. */
async function takenKeys(commit, drafts) {
  const { trx, eventId } = commit;
  const attendees = drafts.flatMap(({ order }) => order.attendees);
  const chosenHashes = drafts.flatMap(({ order, rows }) =>
    rows
      .filter(
        (_, at) => order.attendees[at].code || order.attendees[at].codeHash,
      )
      .map(row => row.codeHash),
  );
  const orderIds = given(pluck(drafts, 'order'), 'id');
  const barcodes = given(attendees, 'barcodeHash');
  return {
    orderIds: await usedOrderIds(commit, orderIds),
    id: await usedTicketIds(commit, given(attendees, 'id')),
    codeHash: await usedCodeHashes(commit, chosenHashes),
    barcodeHash: new Set((await findBarcodes(trx, eventId, barcodes)).keys()),
  };
}

function clashes(rows, column, taken) {
  const keys = given(rows, column);
  return (
    keys.some(key => taken[column].has(key)) || new Set(keys).size < keys.length
  );
}

function draft(event, order, reference) {
  const level = event.levels.find(each => each.id === order.levelId);
  const registration = {
    id: order.id ?? newId(),
    eventId: event.id,
    buyerId: order.buyerId ?? null,
    levelId: order.levelId,
    quantity: order.attendees.length,
    paymentStatus: level?.free ? 'waived' : (order.paymentStatus ?? 'pending'),
    status: 'active',
    createdAt: new Date().toISOString(),
    reference,
    priceText: level && priceOf(level).priceText,
  };
  const rows = order.attendees.map(each => newTicket(registration, each));
  return { order, level, registration, rows };
}

/** Takes a draft's places and keys, or gives a Refusal and takes nothing. */
function take(event, taken, { order, level, registration, rows }) {
  if (!level) return notFound('level');
  if (
    taken.orderIds.has(registration.id) ||
    clashes(rows, 'id', taken) ||
    clashes(rows, 'codeHash', taken)
  ) {
    return refusal('id_taken');
  }
  if (clashes(rows, 'barcodeHash', taken)) return refusal('barcode_taken');
  const left = placesLeft(event, level);
  const oversold = rows.length > left;
  if (oversold && !order.evenIfFull) return soldOut(left);

  level.sold += rows.length;
  taken.orderIds.add(registration.id);
  for (const column of ['id', 'codeHash', 'barcodeHash']) {
    for (const key of given(rows, column)) taken[column].add(key);
  }
  return { order, level, registration, rows, oversold };
}

const importedRowsOf = ({ order, rows }) =>
  order.attendees
    .map(({ rowHash, partyHash, barcodeHash }, at) => ({
      eventId: rows[at].eventId,
      rowHash: barcodeHash ?? rowHash,
      ticketId: rows[at].id,
      partyHash: partyHash ?? null,
      byHand: !rowHash,
    }))
    .filter(({ rowHash }) => rowHash);

async function store(commit, accepted) {
  const { trx } = commit;
  const rows = pluck(accepted, 'rows').flat();
  await insertMany(trx, 'registrations', pluck(accepted, 'registration'));
  await commit.insertTickets(rows);
  await insertMany(trx, 'importedRows', accepted.flatMap(importedRowsOf));
  const levels = [...new Set(pluck(accepted, 'level'))];
  const counts = levels.map(({ id, sold }) => ({ id, sold }));
  await updateMany(trx, 'levels', counts);
}

function issued(event, { level, registration, rows, oversold }) {
  const { buyerId, paymentStatus, reference, priceText, quantity } =
    registration;
  const ofOrder = { buyerId, paymentStatus, reference, priceText, quantity };
  const tickets = rows.map(row => Object.assign(row, ofOrder));
  return { event, level, registration, tickets, oversold };
}

/**
 * Issues each order whole or not at all, and tells nobody. It checks places
 * and keys; who may order what is the caller's to check.
 * @param orders `{ id?, levelId, buyerId?, paymentStatus?, evenIfFull?, attendees }`,
 *   each attendee `{ name, email?, answers?, barcodeHash?, id?, code?, codeHash? }`
 *   and, from an import, `{ rowHash, partyHash, drawnCode }`
 * @returns for each, `{ event, level, registration, tickets, oversold }` or a Refusal
 */
export async function issueTickets(commit, orders) {
  if (orders.length === 0) return [];
  const event = await loadPlaces(commit);
  const references = await unusedReferences(commit, orders.length);
  const drafts = orders.map((order, at) => draft(event, order, references[at]));
  const taken = await takenKeys(commit, drafts);
  const outcomes = drafts.map(each => take(event, taken, each));
  const isRefused = outcome => outcome instanceof Refusal;
  await store(
    commit,
    outcomes.filter(outcome => !isRefused(outcome)),
  );
  return outcomes.map(each => (isRefused(each) ? each : issued(event, each)));
}
