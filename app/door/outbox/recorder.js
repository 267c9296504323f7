import { logIfBug } from '../failures.js';
import { PATIENCE_MS } from '../sync/lookups.js';

export const CONFIRMED = { confirmed: true };
export const refused = reason => ({ confirmed: false, reason });

/**
 * Takes actions from a tap to the outbox. Online it asks the server first, for
 * a second at most. It says `confirmed` only once they cannot be lost.
 */
export function createRecorder(
  { clock, log },
  { outbox, writes, upload, onLateRefusal, onRemoved, onChange },
) {
  const busy = new Set();

  async function keepAsDone(entries) {
    if (!(await outbox.keep(entries))) return refused('store_failed');
    upload.nudge();
    return CONFIRMED;
  }

  const withPatience = answer =>
    new Promise(resolve => {
      const cancel = clock.after(PATIENCE_MS, () => resolve(null));
      answer.then(resolve).finally(cancel);
    });

  async function settle(entries, results) {
    const refusals = results.filter(result => result.outcome === 'refused');
    if (refusals.length === 0) return CONFIRMED;
    const [{ reason, fields }] = refusals;
    // Its target waits in another user's outbox, or a restore lost it.
    if (entries[0].action.kind === 'undo' && reason === 'unknown') {
      return keepAsDone(entries);
    }
    for (const { id } of refusals) {
      outbox.drop(entries.find(({ action }) => action.id === id));
    }
    await writes.write();
    if (reason === 'staff_removed') onRemoved();
    const partly = refusals.length < results.length;
    return {
      ...refused(reason),
      ...(partly && { partly }),
      ...(fields && { fields }),
    };
  }

  function reportLateRefusals(entries, results = []) {
    results.forEach(({ outcome, reason }, at) => {
      const { action } = entries[at];
      if (outcome === 'accepted' || action.kind === 'undo') return;
      // After the confirmation has been shown.
      clock.after(0, () => onLateRefusal(action, reason));
    });
  }

  async function ask(entries, earlier) {
    const asking = entries.map(entry => ({ ...entry, asking: true }));
    if (!(await outbox.keep(asking))) return refused('store_failed');
    const answer = upload.ask(entries, earlier).catch(logIfBug(log));
    const results = await withPatience(answer);
    if (results) return settle(entries, results);
    const outcome = await keepAsDone(entries);
    if (outcome.confirmed)
      answer.then(late => reportLateRefusals(entries, late));
    return outcome;
  }

  return {
    isBusy: ({ action }) => busy.has(action.id),
    keepAsDone,
    /** `earlier` are the entries that the same ticket already has. */
    async record(entries, { isLive, earlier }) {
      entries.forEach(({ action }) => busy.add(action.id));
      try {
        return await (isLive ? ask(entries, earlier) : keepAsDone(entries));
      } finally {
        entries.forEach(({ action }) => busy.delete(action.id));
        onChange();
      }
    },
  };
}
