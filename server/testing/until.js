import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 120_000;

/** Waits for `isSo()` to give something, and fails with `what` if it never does. */
export async function until(what, isSo) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const found = await isSo();
    if (found) return found;
    await pause(25);
  }
  throw new Error(`Gave up waiting until ${what}.`);
}
