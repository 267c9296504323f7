import { nextTurn } from './reading.js';

export const PATIENCE_MS = 1000;
const MAX_REMEMBERED = 100;
const LULL_MS = 5000;

/** The server's word on recently scanned codes: `{ verdict?, isSilent? }`. */
export function createLookups({ network, clock }, parts) {
  const { eventId, link, shelf, onChange } = parts;
  const recent = new Map();
  let scannedAt = -Infinity;

  async function start(codeHash) {
    const lookup = {};
    scannedAt = clock.now();
    recent.delete(codeHash);
    recent.set(codeHash, lookup);
    if (recent.size > MAX_REMEMBERED) recent.delete(recent.keys().next().value);
    const giveUp = () => {
      lookup.isSilent = true;
      onChange();
    };
    const cancel = clock.after(PATIENCE_MS, giveUp);
    // The phone's own verdict is drawn first.
    await nextTurn(clock);
    try {
      await link.call(
        () => network.lookup(eventId, codeHash, []),
        async ({ verdict, ticket }) => {
          if (ticket) await shelf()?.takeRows([ticket]);
          lookup.verdict = verdict;
          parts.onDelivered();
        },
      );
    } catch {
      giveUp();
    }
    cancel();
  }

  return {
    start,
    of: codeHash => recent.get(codeHash) ?? {},
    isScanning: () => Math.abs(clock.now() - scannedAt) < LULL_MS,
    forget: () => recent.clear(),
  };
}
