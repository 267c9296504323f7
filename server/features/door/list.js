import { verdictOf } from '../../../rules/verdict.js';
import { markOf, readHead } from '../tickets/marks.js';
import { cursorAt, readCursor, requireMarks } from './cursors.js';
import { ticketsChangedAfter } from './queries.js';
import { wireRow } from './rows.js';
import { loadSetup } from './setup.js';
import { stateOf, subjectsOfCodes, subjectsOfTickets } from './subjects.js';

// Building a page holds the thread, and so every scan, for about 15 ms.
export const ROWS_PER_PAGE = 2000;

/** The rows that changed after a cursor, oldest change first. */
export async function listPage(
  db,
  eventId,
  { cursor, marks = [], limit = ROWS_PER_PAGE },
) {
  const from = readCursor(cursor);
  await requireMarks(db, eventId, [from.mark, ...marks]);

  const changed = await ticketsChangedAfter(
    db,
    eventId,
    from.position,
    limit + 1,
  );
  const subjects = await subjectsOfTickets(db, changed.slice(0, limit));
  // Read after the rows, so that neither is older than what the rows hold.
  const setup = await loadSetup(db, eventId);
  const head = await readHead(db, eventId);
  const { limits, ...shown } = setup;
  const position = subjects.at(-1)?.ticket.version ?? from.position;
  return {
    ...shown,
    tickets: subjects.map(subject => wireRow(subject, setup)),
    cursor: cursorAt(position, markOf(head)),
    position,
    mark: markOf(head),
    more: changed.length > limit,
    total: head.total,
    serverTime: new Date().toISOString(),
  };
}

export async function lookUpCode(db, eventId, { codeHash, marks = [] }) {
  await requireMarks(db, eventId, marks);
  const subject = (await subjectsOfCodes(db, eventId, [codeHash])).get(
    codeHash,
  );
  const { ticket, stray } = subject;
  const setup = await loadSetup(db, eventId);
  const { event } = setup;
  return {
    verdict:
      stray ??
      verdictOf({ event, ticket, codeHash, state: stateOf(subject, setup) }),
    ticket: ticket ? wireRow(subject, setup) : undefined,
    mark: markOf(await readHead(db, eventId)),
    serverTime: new Date().toISOString(),
  };
}
