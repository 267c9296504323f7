// A subject is what actions are about: `{ ticket, actions }`. For a code that
// is no ticket of this event, `ticket` is null and `stray` says why.
import { foldActions } from '../../../rules/fold.js';
import { codeFault } from '../../../rules/verdict.js';
import {
  actionsOfTickets,
  actionsOnStrayCodes,
  ticketsByCodeHash,
} from './queries.js';

export async function subjectsOfTickets(db, tickets) {
  const subjects = new Map(
    tickets.map(ticket => [ticket.id, { ticket, actions: [] }]),
  );
  for (const action of await actionsOfTickets(db, [...subjects.keys()])) {
    subjects.get(action.ticketId).actions.push(action);
  }
  return [...subjects.values()];
}

/** A Map from each of the code hashes to its subject. */
export async function subjectsOfCodes(db, eventId, codeHashes) {
  const wanted = [...new Set(codeHashes)];
  const tickets = await ticketsByCodeHash(db, wanted);
  const hashesOf = ticket => [ticket.codeHash, ...ticket.formerCodeHashes];

  const subjects = new Map();
  const own = tickets.filter(ticket => ticket.eventId === eventId);
  for (const subject of await subjectsOfTickets(db, own)) {
    for (const hash of hashesOf(subject.ticket)) subjects.set(hash, subject);
  }

  const strays = wanted.filter(hash => !subjects.has(hash));
  const foreign = new Set(
    tickets.filter(ticket => ticket.eventId !== eventId).flatMap(hashesOf),
  );
  for (const hash of strays) {
    const stray = foreign.has(hash) ? 'other_event' : 'unknown';
    subjects.set(hash, { ticket: null, actions: [], stray });
  }
  for (const action of await actionsOnStrayCodes(db, eventId, strays)) {
    subjects.get(action.codeHash).actions.push(action);
  }
  return subjects;
}

export const limitsOf = ({ ticket }, setup) =>
  setup.limits.get(ticket?.levelId);

export const stateOf = (subject, setup) =>
  foldActions(subject.actions, limitsOf(subject, setup));

/** Why this action, arriving now, would change no ticket; or null. */
export function voidOf({ kind, codeHash }, { ticket, stray }, { event }) {
  // A mistake can be taken back whatever became of the ticket since.
  if (kind === 'undo') return null;
  return stray ?? codeFault({ event, ticket, codeHash });
}
