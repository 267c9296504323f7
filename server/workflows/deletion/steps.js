import { isAnyOf } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { breathe } from '../../platform/jobs.js';

/** Few enough that a door waiting behind one step does not notice. */
export const ROWS_PER_STEP = 200;

/**
 * Hands `work` the rows of `query`, a few at a time, until none are left: so
 * `work` must take them out of the query. `query` may be a function of the last
 * row instead.
 */
export async function inSteps({ jobs }, query, work) {
  let rows = [];
  do {
    await breathe();
    if (jobs.isStopped()) throw new Error('The server is stopping.');
    const next = typeof query === 'function' ? query(rows.at(-1)) : query;
    rows = await next.limit(ROWS_PER_STEP).execute();
    if (rows.length > 0) await work(rows);
  } while (rows.length === ROWS_PER_STEP);
}

/** Deletes rows, and first the unsent mails about them, which name people. */
export function deleteInSteps(services, table, ...where) {
  const { db, mailQueue } = services;
  const query = db
    .selectFrom(table)
    .select('id')
    .where(...where);
  return inSteps(services, query, async rows => {
    await mailQueue.withdraw(db, pluck(rows, 'id'));
    await db
      .deleteFrom(table)
      .where(isAnyOf(db, 'id', pluck(rows, 'id')))
      .execute();
  });
}
