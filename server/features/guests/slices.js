// Work on many tickets goes in slices, so that a scan never waits long.
import { MAX_TICKETS_AT_ONCE } from '../../../rules/guests.js';
import { partsOf } from '../events/queries.js';

// Each answer may be long, so tickets with more questions go fewer at a time.
const QUESTIONS_PER_TICKET = 5;

/** Splits `items` into lists of a slice's worth. `sizeOf` counts an item's tickets. */
export async function sliced(db, eventId, items, sizeOf = () => 1) {
  const { length } = await partsOf(db, 'questions', eventId);
  const limit =
    MAX_TICKETS_AT_ONCE / Math.ceil((length || 1) / QUESTIONS_PER_TICKET);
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
