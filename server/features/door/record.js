import { checkAction } from '../../../rules/doorActions.js';
import { notStaff, rolesAt } from '../staff/roles.js';
import { knownMarks, markOf, readHead } from '../tickets/marks.js';
import { cursorGone } from './cursors.js';
import { noteContacts } from './devices.js';
import { openLedger } from './ledger.js';
import { loadSetup } from './setup.js';
import { wireRow } from './rows.js';

// A request with more live actions than this is a backlog, not a waiting guest.
const MAX_URGENT_ACTIONS = 50;
// Repeating a long row in each of its results would grow with the square.
const MAX_ACTIONS_IN_REPEATED_ROW = 20;

function resultsOf(request, entries, setup, role) {
  const rows = new Map();
  function rowOf(subject) {
    if (!subject?.ticket || role === 'removed') return undefined;
    if (!rows.has(subject)) rows.set(subject, wireRow(subject, setup));
    else if (subject.actions.length > MAX_ACTIONS_IN_REPEATED_ROW)
      return undefined;
    return rows.get(subject);
  }
  return entries.map(({ subject, action, refusal, fields }, at) => {
    const flagged = action?.flag ? 'flagged' : 'accepted';
    return {
      id: request.actions[at]?.id ?? null,
      outcome: refusal ? 'refused' : flagged,
      reason: refusal ?? action.flag ?? undefined,
      fields,
      ticket: rowOf(subject),
    };
  });
}

/** Decides every request that waits on one event, in one commit. */
async function applyRequests(commit, requests) {
  const { trx, eventId } = commit;
  const setup = await loadSetup(trx, eventId);
  const roles = await rolesAt(
    trx,
    setup.event,
    requests.map(({ user }) => user.id),
  );
  const known = await knownMarks(
    trx,
    eventId,
    requests.flatMap(({ marks }) => marks),
  );
  function faultOf({ user, marks }) {
    if (!roles.has(user.id)) return notStaff();
    const isStale =
      roles.get(user.id) !== 'removed' && !marks.every(mark => known.has(mark));
    return isStale ? cursorGone() : null;
  }
  const admitted = requests.filter(request => !faultOf(request));

  // Checked here, not on arrival, so that a burst of backlogs delays no scan.
  const checked = admitted.map(({ actions }) => actions.map(checkAction));
  const wellFormed = checked.flat().flatMap(({ value }) => value ?? []);
  const ledger = await openLedger(commit, setup, wellFormed);
  const entries = new Map(
    admitted.map((request, at) => [
      request,
      checked[at].map(({ value, fields }) =>
        value
          ? ledger.enter(value, request, roles.get(request.user.id))
          : { refusal: 'malformed', fields },
      ),
    ]),
  );
  await ledger.store();
  await noteContacts(commit, admitted);

  const mark = markOf(commit.mark() ?? (await readHead(trx, eventId)));
  return requests.map(request => {
    if (!entries.has(request)) return faultOf(request);
    const role = roles.get(request.user.id);
    return {
      results: resultsOf(request, entries.get(request), setup, role),
      mark: role === 'removed' ? undefined : mark,
    };
  });
}

/** The one way in for door actions. Gives `{ results, mark, serverTime }`. */
export async function recordActions(
  { writer },
  user,
  { eventId, deviceId, actions, marks = [] },
) {
  const receivedAt = new Date().toISOString();
  const request = {
    eventId,
    user,
    deviceId,
    receivedAt,
    marks,
    actions,
  };
  const answer = await writer.share(eventId, applyRequests, request, {
    urgent:
      actions.length <= MAX_URGENT_ACTIONS &&
      actions.some(action => action?.live),
    weight: Math.max(1, actions.length),
  });
  return { serverTime: new Date().toISOString(), ...answer };
}
