import { nanoid } from 'nanoid';
import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';

// On PostgreSQL this holds the event's other writers until the commit.
const lockCounter = prepared((trx, eventId) =>
  trx
    .insertInto('ticketCounters')
    .values({ eventId, version: 0, total: 0 })
    .onConflict(taken => taken.column('eventId').doUpdateSet({ eventId }))
    .returning(['version', 'total']),
);

const setCounter = prepared((trx, eventId, version, total) =>
  trx
    .updateTable('ticketCounters')
    .set({ version, total })
    .where('eventId', '=', eventId),
);

const noteCommit = prepared((trx, eventId, version, token) =>
  trx.insertInto('ticketCommits').values({ eventId, version, token }),
);

/**
 * Opens the only way to write an event's tickets. Each row written takes the
 * event's next version, so a reader who follows versions misses no change.
 */
export async function openCommit(trx, eventId) {
  const [start] = await lockCounter(trx, eventId);
  let { version, total } = start;
  // Tells this commit from one that takes the same version after a restore.
  const token = nanoid(10);
  const nextVersion = () => {
    version += 1;
    return version;
  };
  const stamp = rows =>
    rows.map(row => Object.assign(row, { version: nextVersion() }));
  const indexCodes = rows =>
    insertMany(
      trx,
      'ticketCodes',
      rows
        .filter(row => row.codeHash)
        .map(row => ({ codeHash: row.codeHash, ticketId: row.id })),
    );

  const commit = {
    trx,
    eventId,
    followUps: [],
    /** `{ version, token }`, or null while the commit has changed nothing. */
    mark: () => (version === start.version ? null : { version, token }),
    /** Tells the doors of a change that is in no ticket, such as a new item. */
    touch: nextVersion,
    afterCommit: followUp => commit.followUps.push(followUp),
    async insertTickets(rows) {
      total += rows.length;
      await insertMany(trx, 'tickets', stamp(rows));
      await indexCodes(rows);
    },
    /** Rows hold `id` and the columns to set; a `codeHash` must be a new one. */
    async updateTickets(rows) {
      await updateMany(trx, 'tickets', stamp(rows));
      await indexCodes(rows);
    },
    async end() {
      if (!commit.mark()) return;
      await setCounter(trx, eventId, version, total);
      await noteCommit(trx, eventId, version, token);
    },
  };
  return commit;
}
