// Whoever was mailed a QR code must learn that it is no longer good as it was:
// so a few notices pass the caps on mail. They are counted by the mail that was
// sent, or one mail to a large party would lift the caps for its address.
import { insertNew, isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';

const ofTickets = (db, tickets) =>
  isAnyOf(db, 'id', pluck(tickets, 'codeHash'));

export async function noteMailed(db, tickets, { mailId, isNewCode }) {
  // Otherwise each new code would let the next one pass.
  const passes = { endPass: mailId, newCodePass: isNewCode ? null : mailId };
  const fresh = await insertNew(
    db,
    'mailedCodes',
    tickets.map(({ codeHash }) => ({
      id: codeHash,
      moveTold: false,
      ...passes,
    })),
  );
  if (fresh.length === tickets.length) return;
  await db
    .updateTable('mailedCodes')
    .set(passes)
    .where(ofTickets(db, tickets))
    .execute();
}

function anyAmong(rows) {
  const hashes = new Set(pluck(rows, 'id'));
  return tickets => tickets.some(({ codeHash }) => hashes.has(codeHash));
}

/** Gives a function that says whether any of some of these tickets was mailed. */
export const findMailed = async (db, tickets) =>
  anyAmong(
    await db
      .selectFrom('mailedCodes')
      .select('id')
      .where(ofTickets(db, tickets))
      .execute(),
  );

/**
 * As `findMailed`, for those that still had their `endPass` or `newCodePass`. It
 * is spent for all the tickets of the same mail.
 */
export async function spendPasses(trx, tickets, pass) {
  const rows = await trx
    .selectFrom('mailedCodes')
    .select(['id', pass])
    .where(ofTickets(trx, tickets))
    .execute();
  const unspent = rows.filter(row => row[pass]);
  await trx
    .updateTable('mailedCodes')
    .set({ [pass]: null })
    .where(isAnyOf(trx, pass, pluck(unspent, pass)))
    .execute();
  return anyAmong(unspent);
}

export const spendPass = async (trx, ticket, pass) =>
  (await spendPasses(trx, [ticket], pass))([ticket]);

/** As `findMailed`, for those that have not had their notice of a move. */
export const findMovePasses = async (db, tickets) =>
  anyAmong(
    await db
      .selectFrom('mailedCodes')
      .select('id')
      .where(ofTickets(db, tickets))
      .where('moveTold', '=', false)
      .execute(),
  );

export const spendMovePasses = (trx, tickets) =>
  trx
    .updateTable('mailedCodes')
    .set({ moveTold: true })
    .where(ofTickets(trx, tickets))
    .execute();

/** A new code for the same address keeps the passes of the one that it was mailed. */
export const keepPasses = (trx, before, ticket) =>
  trx
    .updateTable('mailedCodes')
    .set({ id: ticket.codeHash })
    .where('id', '=', before.codeHash)
    .execute();
