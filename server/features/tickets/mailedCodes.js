// Whoever was mailed a QR code must learn that it is no longer good as it was:
// so one notice of a move, and that of its end, pass the caps on mail.
import { insertNew, isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';

export const noteMailed = (db, tickets) =>
  insertNew(
    db,
    'mailedCodes',
    tickets.map(({ codeHash }) => ({ id: codeHash, moveTold: false })),
  );

const ofTickets = (db, tickets) =>
  isAnyOf(db, 'id', pluck(tickets, 'codeHash'));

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
