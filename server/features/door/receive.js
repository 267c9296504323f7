// The one way in for door actions.
import { LRUCache } from 'lru-cache';
import { checkAction } from '../../../rules/door/actions.js';
import { pluck } from '../../platform/database/rows.js';
import { notStaff, roleAt, rolesAt } from '../staff/roles.js';
import { knownMarks, markOf, readHead } from '../tickets/marks.js';
import { MAX_COMMIT_WEIGHT } from '../tickets/writer.js';
import { openBatch } from './batch.js';
import { cursorGone } from './cursors.js';
import { noteContact } from './devices.js';
import { holdActions, isStopped, liftStop } from './held.js';
import { ACTIONS_PER_READ, TooHeavy } from './records.js';
import { looseAction, wireRow } from './rows.js';
import { completeRecords } from './scannedRecords.js';
import { loadSetup } from './setup.js';

// A request with more live actions than this is a backlog, not a waiting guest.
const MAX_URGENT_ACTIONS = 50;
// Repeating a long row in each of its results would grow with the square.
const MAX_ACTIONS_IN_REPEATED_ROW = 20;
// Long answers fill a row too: this much of them counts as one action.
const ANSWER_LENGTH_PER_ACTION = 200;
const STAFF_KNOWN_MS = 5000;

const isSlimResult = (form, { record, action, refusal }) =>
  form === 'slim' &&
  record &&
  !refusal &&
  !action.flag &&
  action.kind !== 'register';

const recordsForRows = ({ request, entries }) =>
  entries
    .filter(entry => entry.record && !isSlimResult(request.form, entry))
    .map(entry => entry.record);

function resultsOf({ actions: sent, form, budget }, entries, setup) {
  const rows = new Map();
  let { actionsInRows } = budget;
  function rowOf(record) {
    if (!record?.ticket || actionsInRows > ACTIONS_PER_READ) return undefined;
    const size = record.actions.length;
    if (!rows.has(record)) rows.set(record, wireRow(record, setup, form));
    else if (size > MAX_ACTIONS_IN_REPEATED_ROW) return undefined;
    const row = rows.get(record);
    const { length } = Object.values(row.answers).join('');
    actionsInRows += size + Math.floor(length / ANSWER_LENGTH_PER_ACTION);
    return row;
  }
  const results = entries.map((entry, at) => {
    const { record, action, refusal, fields } = entry;
    const reason = refusal ?? action.flag ?? undefined;
    const flagged = reason ? 'flagged' : 'accepted';
    const isSlim = isSlimResult(form, entry);
    return {
      id: sent[at]?.id ?? null,
      outcome: refusal ? 'refused' : flagged,
      reason,
      fields,
      action: isSlim ? looseAction(action) : undefined,
      ticket: isSlim ? undefined : rowOf(record),
    };
  });
  return { results, actionsInRows };
}

const wellFormed = checked => checked.flatMap(({ value }) => value ?? []);

const enterAll = (checked, enter) =>
  checked.map(({ value, fields }) =>
    value ? enter(value) : { refusal: 'malformed', fields },
  );

/** Decides every request that waits on one event, in one commit. */
async function applyRequests(services, commit, requests) {
  const { trx, eventId } = commit;
  const setup = await loadSetup(trx, eventId);
  const userIds = requests.map(({ user }) => user.id);
  const roles = await rolesAt(trx, setup.event, userIds);
  const known = await knownMarks(trx, eventId, pluck(requests, 'marks').flat());

  const turns = requests.map(request => {
    const role = roles.get(request.user.id);
    if (!role) return { error: notStaff() };
    const isRemoved = role === 'removed';
    if (!isRemoved && !request.marks.every(mark => known.has(mark))) {
      return { error: cursorGone() };
    }
    // Checked here, not on arrival, so that a burst of backlogs delays no scan.
    const checked = request.actions.map(checkAction);
    return { request, role, isRemoved, checked };
  });
  const admitted = turns.filter(turn => !turn.error);
  const ofStaff = admitted.filter(turn => !turn.isRemoved);
  const sent = wellFormed(pluck(ofStaff, 'checked').flat());
  const batch = await openBatch(services, commit, setup, sent);
  for (const turn of admitted) {
    const { request, role, isRemoved, checked } = turn;
    const enter = isRemoved
      ? await holdActions(commit, request, wellFormed(checked))
      : action => batch.enter(action, request, role);
    turn.entries = enterAll(checked, enter);
    const done = request.actions.filter(action => !action?.live);
    await noteContact(commit, request, done.length);
  }
  await batch.store();
  await completeRecords(trx, ofStaff.flatMap(recordsForRows));

  const mark = markOf(commit.mark() ?? (await readHead(trx, eventId)));
  return turns.map(({ error, request, entries, isRemoved }) => {
    if (error) return error;
    const { results, actionsInRows } = resultsOf(request, entries, setup);
    return { results, actionsInRows, mark: isRemoved ? undefined : mark };
  });
}

/** Gives `receive(user, body)`, which answers `{ results, mark, serverTime }`. */
export function createReceiver(services) {
  const { db, writer } = services;
  const apply = (commit, requests) => applyRequests(services, commit, requests);
  const knownStaff = new LRUCache({ max: 10_000, ttl: STAFF_KNOWN_MS });

  /** Keeps strangers out of the writer's queue. The commit checks roles again. */
  async function standingOf(eventId, userId) {
    const { event } = await loadSetup(db, eventId);
    const role = await roleAt(db, event, userId);
    if (!role) throw notStaff();
    if (role === 'removed') {
      return (await isStopped(db, eventId, userId)) ? 'stopped' : 'removed';
    }
    await liftStop(db, eventId, userId);
    knownStaff.set(`${eventId} ${userId}`, 'staff');
    return 'staff';
  }

  /** Halves a request that is too much work for one commit. */
  async function submit(request, urgent) {
    const { eventId, actions } = request;
    const weight = Math.max(1, actions.length);
    try {
      if (weight <= MAX_COMMIT_WEIGHT) {
        return await writer.share(eventId, apply, request, { urgent, weight });
      }
    } catch (error) {
      if (!(error instanceof TooHeavy)) throw error;
    }
    const half = Math.ceil(actions.length / 2);
    const first = await submit({ ...request, actions: actions.slice(0, half) });
    const rest = { ...request, actions: actions.slice(half), budget: first };
    const second = await submit(rest);
    return { ...second, results: [...first.results, ...second.results] };
  }

  return async (user, { eventId, deviceId, actions, marks = [], form }) => {
    const receivedAt = new Date().toISOString();
    const standing =
      knownStaff.get(`${eventId} ${user.id}`) ??
      (await standingOf(eventId, user.id));
    if (standing === 'stopped') {
      const refused = { outcome: 'refused', reason: 'staff_removed' };
      const results = actions.map(it => ({ id: it?.id ?? null, ...refused }));
      return { results, serverTime: receivedAt };
    }
    const urgent =
      standing === 'staff' &&
      actions.length <= MAX_URGENT_ACTIONS &&
      actions.some(action => action?.live);
    const budget = { actionsInRows: 0 };
    const { results, mark } = await submit(
      { eventId, user, deviceId, receivedAt, marks, actions, form, budget },
      urgent,
    );
    return { results, mark, serverTime: new Date().toISOString() };
  };
}
