import { useEffect, useState } from 'react';
import { signal } from '../../services/device/signals';

/**
 * What staff must answer before they go on: a refusal that came after the phone
 * had confirmed (it has a `reason`), or an action that a crash left open.
 */
export function useInterruptions(door, unsettled = []) {
  const [refusals, setRefusals] = useState([]);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const [postponed, setPostponed] = useState(false);
  useEffect(
    () =>
      door?.onInterrupt(refusal => {
        signal('refused');
        setRefusals(all => [...all, refusal]);
      }),
    [door],
  );

  const [refusal] = refusals;
  const entry = refusal?.entry ?? (postponed ? null : unsettled[0]);
  if (!entry) return null;

  function next() {
    setFailure(null);
    setRefusals(all => all.filter(other => other !== refusal));
  }
  const answerWith = action => async () => {
    setBusy(true);
    const { confirmed, reason } = await action(entry);
    setBusy(false);
    signal(confirmed ? 'confirmed' : 'refused');
    if (confirmed) next();
    else setFailure({ id: entry.action.id, reason });
  };
  return {
    entry,
    reason: refusal?.reason,
    failure: failure?.id === entry.action.id ? failure.reason : null,
    busy,
    // An open action that is put off is asked about again at the next opening.
    close: refusal ? next : () => setPostponed(true),
    keep: refusal ? next : answerWith(open => door.confirmUnsettled(open)),
    undo: answerWith(done => door.undo(done)),
  };
}
