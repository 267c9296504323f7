import { sql } from 'kysely';
import { foldTicket, presenceAt } from '../../../rules/door/fold.js';
import { fetchPage } from '../../platform/database/paging.js';
import { notFound } from '../../platform/errors.js';
import { giveWay } from '../../platform/giveWay.js';
import { leadingRecordsOf, stateOf } from '../door/records.js';
import { loadSetup } from '../door/setup.js';
import { findTicketsWithoutAnswers } from '../tickets/queries.js';
import { namedAction, selectActions } from './actions.js';

// After folding more actions than this, the doors have a turn.
const LONG_RECORD = 100;

export async function countOpenFlags(db, eventId) {
  const { flags } = await db
    .selectFrom('doorActions')
    .select(sql`count(*)`.as('flags'))
    .where('eventId', '=', eventId)
    .where('handled', '=', false)
    .where('flag', 'is not', null)
    .executeTakeFirst();
  return flags;
}

/** The entry that a check-in repeats, or else the ticket's first. */
function entryBehind(rules, record, { id, kind, flag, stationId, at }) {
  if (kind !== 'checkin' || flag !== 'duplicate') {
    return stateOf(rules, record).checkin;
  }
  const before = record.actions.filter(
    it => it.kind === 'undo' || it.at < at || (it.at === at && it.id < id),
  );
  const state = foldTicket(rules, record.ticket, before);
  return presenceAt(rules, state, stationId, at).blocking;
}

/** Newest first. `checkedIn…` tell of the entry that each is at odds with. */
export async function listFlags(db, eventId, { handled, ...page }) {
  const query = selectActions(db)
    .where('action.eventId', '=', eventId)
    .where('action.flag', 'is not', null)
    .where('action.handled', '=', handled);
  const { rows, cursor } = await fetchPage(query, {
    by: ['action.at', 'action.id'],
    order: 'desc',
    ...page,
  });
  const { rules } = await loadSetup(db, eventId);
  const entries = new Map();
  const ids = rows.flatMap(({ ticketId }) => ticketId ?? []);
  const tickets = await findTicketsWithoutAnswers(db, ids);
  while (tickets.length > 0) {
    const records = await leadingRecordsOf(db, tickets);
    for (const record of records) {
      for (const row of rows.filter(it => it.ticketId === record.ticket.id)) {
        entries.set(row, entryBehind(rules, record, row));
        if (record.actions.length > LONG_RECORD) await giveWay();
      }
    }
    tickets.splice(0, records.length);
    await giveWay();
  }
  const flags = rows.map(row => ({
    checkedInAt: entries.get(row)?.at ?? null,
    checkedInByName: entries.get(row)?.byName ?? null,
    ...namedAction(rules, row),
  }));
  return { flags, cursor };
}

export async function markFlag(db, eventId, actionId, handled) {
  const marked = await db
    .updateTable('doorActions')
    .set({ handled })
    .where('eventId', '=', eventId)
    .where('id', '=', actionId)
    .where('flag', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!marked) throw notFound('flag');
  return { id: actionId, handled };
}
