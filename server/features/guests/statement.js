// Finds an event's order references in a pasted bank statement.
import { findReferences } from '../../../rules/references.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy, pluck } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { giveWay } from '../../platform/giveWay.js';
import { countStanding } from '../tickets/queries.js';

const MAX_MATCHES = 5000;
const PER_TURN = 500;
const SHOWN_LENGTH = 300;
// Longer than a reference with a space after each character.
const SEAM = 20;

async function candidatesIn(text) {
  const lines = text.split(/\r\n|\r|\n/);
  const candidates = [];
  for (const [at, line] of lines.entries()) {
    const next = lines[at + 1] ?? '';
    // A statement copied from a PDF may break a reference at the line's end.
    const broken = findReferences(
      line.slice(-SEAM) + next.slice(0, SEAM),
    ).filter(
      reference => !findReferences(next.slice(0, SEAM)).includes(reference),
    );
    for (const reference of new Set([...findReferences(line), ...broken])) {
      const shown = line.trim().slice(0, SHOWN_LENGTH);
      candidates.push({ reference, line: at + 1, text: shown });
    }
    if (at % PER_TURN === 0) await giveWay();
  }
  return candidates;
}

const selectOrders = (db, eventId) =>
  db
    .selectFrom('registrations')
    .leftJoin('users', 'users.id', 'buyerId')
    .select(['registrations.id as registrationId', 'registrations.status'])
    .select(['reference', 'paymentStatus', 'priceText', 'quantity'])
    .select('users.displayName as buyerName')
    .select(
      db
        .selectFrom('tickets')
        .select('holderName')
        .whereRef('registrationId', '=', 'registrations.id')
        .orderBy('tickets.id')
        .limit(1)
        .as('holderName'),
    )
    .where('registrations.eventId', '=', eventId);

/** A match for each line and order. An order that was paid twice has two. */
export async function matchStatement(db, eventId, text) {
  const candidates = await candidatesIn(text);
  const matches = [];
  for (let at = 0; at < candidates.length; at += PER_TURN) {
    const some = candidates.slice(at, at + PER_TURN);
    const orders = keyedBy(
      'reference',
      await selectOrders(db, eventId)
        .where(isAnyOf(db, 'reference', pluck(some, 'reference')))
        .execute(),
    );
    const ids = pluck([...orders.values()], 'registrationId');
    const standing = await countStanding(db, ids);
    for (const candidate of some) {
      const order = orders.get(candidate.reference);
      if (order) {
        const quantity = standing.get(order.registrationId) ?? order.quantity;
        matches.push({ ...order, ...candidate, quantity });
      }
    }
    if (matches.length > MAX_MATCHES) {
      const message = `This holds over ${MAX_MATCHES} payments. Paste it in parts.`;
      throw new Refusal(413, 'too_many_payments', message);
    }
    await giveWay();
  }
  return matches;
}
