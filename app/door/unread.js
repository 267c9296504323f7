import { handlesIn, unpackChunk } from './chunk.js';
import { inSlices, nextTurn } from './reading.js';

/**
 * Stored chunks that are not in the list yet. Unpacking them all takes seconds
 * on a slow phone, so the door opens first, and a scan unpacks those it needs.
 */
export function createUnread(clock) {
  const chunks = new Set();
  const sought = new Set();
  let takingAll = null;
  let isDamaged = false;

  function unpack(chunk) {
    chunk.take(unpackChunk(chunk.text));
    chunks.delete(chunk);
  }

  return {
    add: (text, take) => chunks.add({ text, take, handles: handlesIn(text) }),
    isEmpty: () => chunks.size === 0,
    isDamaged: () => isDamaged,
    forget: () => chunks.clear(),
    /** Unpacks each chunk that names this code hash or registration id. */
    takeAbout(handle) {
      if (chunks.size === 0 || !handle || sought.has(handle)) return;
      sought.add(handle);
      for (const chunk of chunks) {
        try {
          if (chunk.handles.includes(handle)) unpack(chunk);
        } catch {
          // The chunk stays, and `takeAll` fails on it.
          isDamaged = true;
        }
      }
    },
    async takeAll() {
      if (chunks.size === 0) return;
      takingAll ??= nextTurn(clock).then(() => inSlices(clock, chunks, unpack));
      await takingAll;
    },
  };
}
