import { rowTag } from '../../../rules/door/verdict.js';
import { logIfBug } from '../failures.js';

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

  async function start(codeHash, { isFoyerCode, row }) {
    const lookup = { isFoyerCode };
    scannedAt = clock.now();
    const isAgain = recent.delete(codeHash);
    recent.set(codeHash, lookup);
    if (recent.size > MAX_REMEMBERED) recent.delete(recent.keys().next().value);
    const giveUp = () => {
      lookup.isSilent = true;
      onChange();
    };
    function take({ verdict, ticket }) {
      lookup.verdict = verdict;
      return onChanges({ tickets: ticket ? [ticket] : [] });
    }
    const cancel = clock.after(PATIENCE_MS, giveUp);
    // Otherwise `of` says what it said before.
    if (isAgain || !isFoyerCode) onChange();
    const has = row ? rowTag(row.ticketVersion, row.actions.length) : undefined;
    await connection
      .call(() => network.lookup(eventId, codeHash, [], has), take)
      .catch(logIfBug(log));
    cancel();
    if (!lookup.verdict) giveUp();
  }

  return {
    start,
    of: codeHash => recent.get(codeHash) ?? { isFoyerCode: true },
    isScanning: () => Math.abs(clock.now() - scannedAt) < LULL_MS,
    forget: () => recent.clear(),
  };
}
