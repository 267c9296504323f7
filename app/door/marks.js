import { readEach } from './reading.js';

const MAX_MARKS_PER_REQUEST = 50;

/** The server's commits that this phone relies on. A restore loses some. */
export function createMarks(ports, keys, saver) {
  const held = new Set();
  return {
    load: () => readEach(ports, keys.marks, 500, mark => held.add(mark)),
    all: () => [...held],
    toCheck: () => [...held].slice(0, MAX_MARKS_PER_REQUEST),
    areMany: () => held.size > MAX_MARKS_PER_REQUEST / 2,
    /** Holds `mark` in place of the ones that it stands for. */
    take(mark, standsFor = []) {
      if (!mark) return;
      for (const old of standsFor) {
        if (old !== mark && held.delete(old)) {
          saver.defer(keys.marks + old, null);
        }
      }
      if (!held.has(mark)) saver.defer(keys.marks + mark, mark);
      held.add(mark);
    },
    forget() {
      held.clear();
      saver.deferClear(keys.marks);
    },
  };
}
