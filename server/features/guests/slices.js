// Work on many tickets goes in slices, so that a scan never waits long.
import { ticketsPerSlice } from '../events/sliceSize.js';

/** Splits `items` into lists of a slice's worth. `sizeOf` counts an item's tickets. */
export async function sliced(db, eventId, items, sizeOf = () => 1) {
  const limit = await ticketsPerSlice(db, eventId);
  const slices = [];
  let size = Infinity;
  for (const item of items) {
    if (size >= limit) {
      slices.push([]);
      size = 0;
    }
    slices.at(-1).push(item);
    size += sizeOf(item);
  }
  return slices;
}
