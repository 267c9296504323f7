import { createLineFormat } from '../../../rules/door/lines.js';
import { giveWay } from '../../platform/giveWay.js';
import { markOf, readHead } from '../tickets/marks.js';
import { readChanges } from './changes.js';
import { cursorAt, readCursor, requireMarks } from './cursors.js';
import { versionOf } from './records.js';
import { looseAction, unfoldedRow, wireRow } from './rows.js';
import { loadSetup } from './setup.js';

export const ROWS_PER_PAGE = 2000;
const PAGE_BYTES = 4 * 1024 * 1024;
const ACTION_BYTES = 350;

const bytesOf = ({ ticket, actions }) =>
  Object.values(ticket.answers).reduce(
    (bytes, answer) => bytes + Buffer.byteLength(answer),
    actions.length * ACTION_BYTES,
  );

function wireChanges({ records, actions }, setup, form) {
  if (form !== 'slim')
    return { tickets: records.map(record => wireRow(record, setup)) };
  const parts = {};
  const { write } = createLineFormat(parts);
  const lines = records.map(record => write(unfoldedRow(record, setup, form)));
  return { tickets: [], lines, parts, actions: actions.map(looseAction) };
}

/**
 * What changed after a cursor: whole rows, or in the form `slim` the lines of
 * the tickets that changed themselves and, apart, the new actions of the others.
 */
export async function listPage(
  db,
  eventId,
  { cursor, marks = [], form, limit = ROWS_PER_PAGE },
) {
  let from = readCursor(cursor);
  await requireMarks(db, eventId, [from.mark, ...marks]);
  const upTo = (await readHead(db, eventId)).version;

  const records = new Map();
  const actions = [];
  const isWanted =
    form === 'slim' ? undefined : ({ ticketId }) => !records.has(ticketId);
  let bytes = 0;
  let more;
  do {
    // Between reads, scans have their turn.
    if (more) await giveWay();
    const read = await readChanges(db, eventId, from, upTo, isWanted);
    for (const record of read.records) {
      records.set(record.ticket.id, record);
      bytes += bytesOf(record);
    }
    actions.push(...read.actions);
    ({ next: from, more } = read);
  } while (more && records.size + actions.length < limit && bytes < PAGE_BYTES);

  // Read after the rows, so that neither is older than what the rows hold.
  const setup = await loadSetup(db, eventId);
  const head = await readHead(db, eventId);
  const changed = {
    records: [...records.values()].sort((a, b) => versionOf(a) - versionOf(b)),
    actions: actions.filter(({ ticketId }) => !records.has(ticketId)),
  };
  return {
    shown: setup.shown,
    changes: {
      ...wireChanges(changed, setup, form),
      cursor: cursorAt(from, markOf(head)),
      position: from.position,
      mark: markOf(head),
      more,
      total: head.total,
      serverTime: new Date().toISOString(),
    },
  };
}
