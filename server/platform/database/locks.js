import { isPostgres } from './dialect.js';

/**
 * Makes other writers of the selected rows wait for this transaction. SQLite
 * runs one transaction at a time anyway.
 */
export const keptUnchanged = (trx, query) =>
  isPostgres(trx) ? query.forShare() : query;
