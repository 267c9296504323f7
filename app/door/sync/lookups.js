import { logIfBug } from '../failures.js';
import { nextTurn } from '../stores/reading.js';

/** How long staff wait for the server before the phone's own word stands. */
export const PATIENCE_MS = 1000;
const MAX_REMEMBERED = 100;
const LULL_MS = 5000;

/** Recently scanned codes: `{ isFoyerCode, verdict?, isSilent? }` for each. */
export function createLookups(
  { network, clock, log },
  { eventId, connection, onChanges, onChange },
) {
  const recent = new Map();
  let scannedAt = -Infinity;

  async function start(codeHash, { isFoyerCode }) {
    const lookup = { isFoyerCode };
    scannedAt = clock.now();
    recent.delete(codeHash);
    recent.set(codeHash, lookup);
    if (recent.size > MAX_REMEMBERED) recent.delete(recent.keys().next().value);
    const giveUp = () => {
      lookup.isSilent = true;
      onChange();
    };
    async function take({ verdict, ticket }) {
      await onChanges({ tickets: ticket ? [ticket] : [] });
      lookup.verdict = verdict;
    }
    const cancel = clock.after(PATIENCE_MS, giveUp);
    onChange();
    // The phone's own verdict is drawn first.
    await nextTurn(clock);
    await connection
      .call(() => network.lookup(eventId, codeHash, []), take)
      .catch(logIfBug(log));
    cancel();
    giveUp();
  }

  return {
    start,
    of: codeHash => recent.get(codeHash) ?? { isFoyerCode: true },
    isScanning: () => Math.abs(clock.now() - scannedAt) < LULL_MS,
    forget: () => recent.clear(),
  };
}
