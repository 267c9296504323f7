import { ruleBrokenBy } from '../../../rules/verdict.js';
import { actionsById } from './queries.js';
import { storeFolds } from './refold.js';
import { limitsOf, stateOf, subjectsOfCodes, voidOf } from './subjects.js';

const newAction = (action, subject, sender, voidReason) => ({
  id: action.id,
  eventId: sender.eventId,
  ticketId: subject.ticket?.id ?? null,
  kind: action.kind,
  codeHash: action.codeHash,
  at: action.at < sender.receivedAt ? action.at : sender.receivedAt,
  promoItemId: action.promoItemId ?? null,
  count: action.count ?? null,
  undoes: action.undoes ?? null,
  byUserId: sender.user.id,
  byName: sender.user.displayName,
  deviceId: sender.deviceId,
  receivedAt: sender.receivedAt,
  void: voidReason,
  flag: null,
  undone: false,
  handled: false,
});

/** Loads all that these actions touch, to decide them in memory one by one. */
export async function openLedger(commit, setup, actions) {
  const { trx, eventId } = commit;
  const ids = actions.flatMap(({ id, undoes }) => (undoes ? [id, undoes] : id));
  const earlier = await actionsById(trx, eventId, ids);
  const codeHashes = [...actions, ...earlier].map(action => action.codeHash);
  const subjects = await subjectsOfCodes(trx, eventId, codeHashes);

  const stored = new Map();
  for (const subject of new Set(subjects.values())) {
    for (const action of subject.actions)
      stored.set(action.id, { action, subject });
  }
  const added = new Set();
  const changed = new Set();

  function undoFault({ undoes, live }, subject) {
    const target = stored.get(undoes);
    // A queued undo may arrive ahead of the action that it names.
    if (!target) return live ? 'unknown' : null;
    const fits = target.subject === subject && target.action.kind !== 'undo';
    return fits ? null : 'malformed';
  }

  function refusalOf(action, subject, voidReason) {
    if (action.live && voidReason) return voidReason;
    if (action.kind === 'undo') return undoFault(action, subject);
    if (!action.live) return null;
    return ruleBrokenBy(
      action,
      stateOf(subject, setup),
      limitsOf(subject, setup),
    );
  }

  return {
    /** Gives `{ subject, action }` if it is stored, else `{ subject, refusal }`. */
    enter(action, sender, role) {
      if (stored.has(action.id)) return stored.get(action.id);
      const subject = subjects.get(action.codeHash);
      const voidReason =
        role === 'removed' ? 'staff_removed' : voidOf(action, subject, setup);
      const refusal = refusalOf(action, subject, voidReason);
      if (refusal) return { subject, refusal };

      const entry = {
        subject,
        action: newAction(action, subject, sender, voidReason),
      };
      subject.actions.push(entry.action);
      stored.set(action.id, entry);
      added.add(entry.action);
      changed.add(subject);
      return entry;
    },
    store: () => storeFolds(commit, setup, changed, added),
  };
}
