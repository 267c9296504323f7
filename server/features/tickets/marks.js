// A mark names one commit of an event. A server restored from a backup lacks
// the later ones, which is how a phone learns that it must start again.
import { isAnyOf } from '../../platform/database/dialect.js';

export const NO_COMMIT = { version: 0, token: '0', total: 0 };
export const versionOf = mark => Number(/^\d{1,9}(?=\.)/.exec(mark)?.[0] ?? 0);

export const markOf = ({ version, token }) => `${version}.${token}`;

/** The event's newest commit, and how many tickets it has. */
export async function readHead(db, eventId) {
  const head = await db
    .selectFrom('ticketCounters as counter')
    .innerJoin('ticketCommits as newest', join =>
      join
        .onRef('newest.eventId', '=', 'counter.eventId')
        .onRef('newest.version', '=', 'counter.version'),
    )
    .select(['counter.version', 'counter.total', 'newest.token'])
    .where('counter.eventId', '=', eventId)
    .executeTakeFirst();
  return head ?? NO_COMMIT;
}

/** Those of the marks that are in this server's history, as a Set. */
export async function knownMarks(db, eventId, marks) {
  const commits = marks.length
    ? await db
        .selectFrom('ticketCommits')
        .select(['version', 'token'])
        .where('eventId', '=', eventId)
        .where(isAnyOf(db, 'version', marks.map(versionOf)))
        .execute()
    : [];
  return new Set([NO_COMMIT, ...commits].map(markOf));
}
