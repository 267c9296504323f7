import { codeFault, ruleBrokenBy } from '../../rules/verdict.js';
import { PATIENCE_MS } from './lookups.js';

const CONFIRMED = { confirmed: true };
const refused = reason => ({ confirmed: false, reason });

/** What staff do. Each act says `confirmed` only once it cannot be lost. */
export function createDesk({ user, clock, newId }, parts) {
  const { outbox, courier, link, saver, serverClock, cards, busy } = parts;
  const fold = codeHash => parts.view().ledger.fold(codeHash);
  const turns = new Map();

  const entryFor = fields => ({
    action: { id: newId(), at: serverClock.stamp(), ...fields },
    userId: user.id,
    byName: user.displayName,
  });

  async function keepAsDone(entries) {
    if (!(await outbox.keep(entries))) return refused('store_failed');
    courier.nudge();
    return CONFIRMED;
  }

  const withPatience = answer =>
    new Promise(resolve => {
      const cancel = clock.after(PATIENCE_MS, () => resolve(null));
      answer.then(resolve).finally(cancel);
    });

  function interruptIfRefused(entries, results) {
    results?.forEach(({ outcome, reason }, at) => {
      const { action } = entries[at];
      if (outcome === 'accepted' || action.kind === 'undo') return;
      clock.after(0, () =>
        parts.onInterrupt({ entry: cards.entryOf(action), reason }),
      );
    });
  }

  async function settle(entries, results) {
    const refusals = results.filter(result => result.outcome === 'refused');
    if (refusals.length === 0) return CONFIRMED;
    const [{ reason }] = refusals;
    // Its target waits in another user's outbox, or a restore lost it.
    if (entries[0].action.kind === 'undo' && reason === 'unknown') {
      return keepAsDone(entries);
    }
    for (const { id } of refusals) {
      outbox.drop(entries.find(({ action }) => action.id === id));
    }
    await saver.write();
    if (reason === 'staff_removed') parts.onRemoved();
    const partly = refusals.length < results.length;
    return { ...refused(reason), ...(partly && { partly }) };
  }

  async function ask(entries) {
    const asking = entries.map(entry => ({ ...entry, asking: true }));
    if (!(await outbox.keep(asking))) return refused('store_failed');
    const answer = courier
      .ask(entries, fold(entries[0].action.codeHash).entries)
      .catch(() => null);
    const results = await withPatience(answer);
    if (results) return settle(entries, results);
    const outcome = await keepAsDone(entries);
    if (!outcome.confirmed) return outcome;
    answer.then(late => interruptIfRefused(entries, late));
    return outcome;
  }

  /** Takes actions on one ticket: live, or done at once if `isLive` is off. */
  async function take(actions, isLive = link.isOnline) {
    if (parts.isRemoved()) return refused('staff_removed');
    const entries = actions.map(entryFor);
    entries.forEach(({ action }) => busy.add(action.id));
    try {
      return await (isLive ? ask(entries) : keepAsDone(entries));
    } finally {
      entries.forEach(({ action }) => busy.delete(action.id));
      parts.onChange();
    }
  }

  function takeIfAllowed(codeHash, actions, isLive) {
    const { row, state, limits } = fold(codeHash);
    const event = parts.view().list.head.event ?? {};
    const reason =
      (parts.isRemoved() ? 'staff_removed' : null) ??
      codeFault({ event, ticket: row, codeHash }) ??
      actions.map(action => ruleBrokenBy(action, state, limits)).find(Boolean);
    if (reason) return refused(reason);
    return take(
      actions.map(action => ({ ...action, codeHash })),
      isLive,
    );
  }

  // Acts on one ticket take turns, so a double tap meets the first tap's result.
  function inTurn(codeHash, act) {
    const key = fold(codeHash).row?.id ?? codeHash;
    const turn = (turns.get(key) ?? Promise.resolve()).then(act, act);
    turns.set(key, turn);
    return turn.finally(() => turns.get(key) === turn && turns.delete(key));
  }

  const checkIn = ref => takeIfAllowed(ref, [{ kind: 'checkin' }]);
  const handout = (promoItemId, count) => ({
    kind: 'handout',
    promoItemId,
    count,
  });

  // The items follow the check-in: a refused entry must not use them up.
  async function checkInAndGiveAll(ref) {
    const admitted = await checkIn(ref);
    if (!admitted.confirmed) return admitted;
    const { ticket, items } = cards.card(ref);
    // A restore or a removal erased the list meanwhile.
    if (!ticket) return { ...refused('unknown'), partly: true };
    const owed = items.filter(item => item.owed > 0);
    if (owed.length === 0) return admitted;
    const { checkin } = fold(ref).state;
    const isSlow = Boolean(checkin) && outbox.isWaiting(checkin.id);
    const given = await takeIfAllowed(
      ref,
      owed.map(item => handout(item.id, item.owed)),
      link.isOnline && !isSlow,
    );
    return given.confirmed ? given : { ...given, partly: true };
  }

  function confirmUnsettled({ id }) {
    const { asking, ...entry } = outbox.get(id) ?? {};
    if (asking) return keepAsDone([entry]);
    return entry.action ? CONFIRMED : refused('unknown');
  }

  async function undo({ id, kind, codeHash }) {
    const kept = outbox.get(id);
    const undoing = [{ kind: 'undo', codeHash, undoes: id }];
    if (kind === 'undo') return refused('malformed');
    if (!kept?.asking) {
      return fold(codeHash).state.undone.has(id) ? CONFIRMED : take(undoing);
    }
    // The server may have taken it, so it stays in the log beside its undo.
    const outcome = await take(undoing, false);
    return outcome.confirmed ? confirmUnsettled({ id }) : outcome;
  }

  function admitUnverified(ref) {
    const { ticket, canAdmitUnverified, checkin, verdict } = cards.card(ref);
    if (ticket) return checkIn(ref);
    if (canAdmitUnverified) return take([{ kind: 'checkin', codeHash: ref }]);
    if (checkin) return refused('duplicate');
    return refused(verdict === 'other_event' ? verdict : 'unknown');
  }

  const onRef = act => ref => inTurn(ref, () => act(ref));
  const onEntry =
    act =>
    ({ action }) =>
      inTurn(action.codeHash, () => act(action));
  return {
    checkIn: onRef(checkIn),
    checkInAndGiveAll: onRef(checkInAndGiveAll),
    admitUnverified: onRef(admitUnverified),
    handOut: (ref, promoItemId, count = 1) =>
      inTurn(ref, () =>
        Number.isInteger(count) && count > 0
          ? takeIfAllowed(ref, [handout(promoItemId, count)])
          : refused('malformed'),
      ),
    undo: onEntry(undo),
    confirmUnsettled: onEntry(confirmUnsettled),
  };
}
