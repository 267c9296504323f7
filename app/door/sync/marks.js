import { readAll } from '../stores/reading.js';

const MAX_MARKS_PER_REQUEST = 50;

/**
 * A mark names a commit on the server that this phone relies on. They are
 * sent back to be checked, since a server restored from a backup has lost some.
 */
export function createMarks(ports, { keys, writes }) {
  const held = new Set();
  const marks = {
    async load() {
      for (const { value } of await readAll(ports, keys.marks)) held.add(value);
    },
    all: () => [...held],
    toCheck: () => [...held].slice(0, MAX_MARKS_PER_REQUEST),
    areMany: () => held.size > MAX_MARKS_PER_REQUEST / 2,
    /** Holds `mark` in place of the ones that it stands for. */
    take(mark, standsFor = []) {
      if (!mark) return;
      for (const old of standsFor) {
        if (old !== mark && held.delete(old)) {
          writes.defer(keys.marks + old, null);
        }
      }
      if (!held.has(mark)) writes.defer(keys.marks + mark, mark);
      held.add(mark);
    },
    /** Holds a mark that no server knows, so that the next check sends all again. */
    doubt: () => marks.take('0.unknown'),
    forget() {
      held.clear();
      writes.deferClear(keys.marks);
    },
  };
  return marks;
}
