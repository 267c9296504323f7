import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { ticketsById } from './queries.js';
import { readSetup } from './setup.js';
import { stateOf, subjectsOfTickets } from './subjects.js';

function doorColumns(ticket, { checkin }) {
  const doorStatus = checkin ? 'checked_in' : 'valid';
  return {
    id: ticket.id,
    status: ticket.status === 'cancelled' ? 'cancelled' : doorStatus,
    checkedInAt: checkin?.at ?? null,
    checkedInBy: checkin?.byUserId ?? null,
  };
}

/**
 * Stores the subjects' new actions (the Set `added`) and what the fold now says
 * of each action and ticket. Nothing else writes a ticket's `checked_in`.
 */
export async function storeFolds(commit, setup, subjects, added = new Set()) {
  const reflagged = [];
  const tickets = new Map();
  for (const subject of subjects) {
    const state = stateOf(subject, setup);
    for (const action of subject.actions) {
      const flag = state.flags.get(action.id) ?? null;
      const undone = action.kind !== 'undo' && state.undone.has(action.id);
      if (action.flag !== flag || action.undone !== undone) {
        Object.assign(action, { flag, undone });
        const { eventId, id } = action;
        if (!added.has(action)) reflagged.push({ eventId, id, flag, undone });
      }
    }
    if (subject.ticket)
      tickets.set(subject.ticket, doorColumns(subject.ticket, state));
    else commit.touch();
  }

  const rows = Array.from(added, ({ byName, ...stored }) => stored);
  await insertMany(commit.trx, 'doorActions', rows);
  await updateMany(commit.trx, 'doorActions', reflagged, ['eventId', 'id']);
  await commit.updateTickets([...tickets.values()]);
  tickets.forEach((stamped, ticket) => Object.assign(ticket, stamped));
}

/** Folds these tickets again and sends them to the doors, as after an edit. */
export async function refoldTickets(commit, ticketIds) {
  const { trx, eventId } = commit;
  const subjects = await subjectsOfTickets(
    trx,
    await ticketsById(trx, ticketIds),
  );
  await storeFolds(commit, await readSetup(trx, eventId), subjects);
}
