// A mark names one commit of an event. A server restored from a backup lacks
// the later ones, which is how a phone learns that it must start again.
import { isAnyOf } from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';

export const NO_COMMIT = { version: 0, token: '0', total: 0 };
export const versionOf = mark => Number(/^\d{1,9}(?=\.)/.exec(mark)?.[0] ?? 0);

export const markOf = ({ version, token }) => `${version}.${token}`;

const heads = prepared((db, eventId) =>
  db
    .selectFrom('ticketCounters as counter')
    .innerJoin('ticketCommits as newest', join =>
      join
        .onRef('newest.eventId', '=', 'counter.eventId')
        .onRef('newest.version', '=', 'counter.version'),
    )
    .select(['counter.version', 'counter.total', 'newest.token'])
    .where('counter.eventId', '=', eventId),
);

const commitsAt = prepared((db, eventId, versions) =>
  db
    .selectFrom('ticketCommits')
    .select(['version', 'token'])
    .where('eventId', '=', eventId)
    .where(isAnyOf(db, 'version', versions, 'integer')),
);

/** The event's newest commit, and how many tickets it has. */
export const readHead = async (db, eventId) =>
  (await heads(db, eventId))[0] ?? NO_COMMIT;

/** Those of the marks that are in this server's history, as a Set. */
export async function knownMarks(db, eventId, marks) {
  const commits = marks.length
    ? await commitsAt(db, eventId, marks.map(versionOf))
    : [];
  return new Set([NO_COMMIT, ...commits].map(markOf));
}
