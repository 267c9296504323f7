import { failure, logIfBug } from '../failures.js';
import { createRepeater } from '../repeater.js';
import { createList } from './list.js';
import { createListWriter, readList } from './listStore.js';
import { createOverlay } from './overlay.js';

/**
 * Reads a door's list when it opens, and stores it until it closes. `current()`
 * gives the copy in use: `{ list, overlay, take, save }`. An erasure starts a
 * new copy, so work that was under way on the old one can do no harm.
 */
export function createOpenList(
  ports,
  { keys, writes, outbox, marks, serverClock, onReady, onChange },
) {
  const { tabs, log } = ports;
  const blank = createList(ports);
  const closed = {
    list: blank,
    overlay: createOverlay(ports, { list: blank, outbox }),
    take() {},
  };
  let copy = closed;
  let reading = null;
  let lastSave = null;
  let isUnread = false;
  let isLeading = false;
  let resign = null;

  function show(read) {
    const { list } = read;
    const overlay = createOverlay(ports, { list, outbox, onChange });
    const writer = createListWriter(ports, {
      keys,
      writes,
      read,
      isLeading: () => isLeading,
      // With its marks, a list can tell of a restore whichever tab stored it.
      describe: () => ({ clock: serverClock.save(), marks: marks.all() }),
      // eslint-disable-next-line no-use-before-define -- each calls the other
      onErased: () => erase(),
    });
    const next = {
      ...writer,
      list,
      overlay,
      async take(changes) {
        await overlay.take(changes, () => copy === next);
        writer.saveSoon();
      },
    };
    copy.stop?.();
    copy = next;
    isUnread = read.headText === undefined;
    serverClock.restore(list.head.clock);
    list.head.marks?.forEach(mark => marks.take(mark));
    overlay.refreshAll().catch(logIfBug(log));
    onReady();
    onChange();
  }
  const showEmpty = headText =>
    show({ list: createList(ports), headText, isExact: false });

  function erase() {
    copy.stop?.();
    lastSave?.stop();
    keys.list.forEach(writes.deferClear);
    if (reading) {
      reading.stop();
      showEmpty(null);
    }
    return writes.write();
  }

  function startReading(after) {
    const attempts = createRepeater(ports, async () => {
      await Promise.all([after, lastSave?.done]);
      // An erasure that is still deferred must not be read past.
      await writes.write();
      const isWanted = () =>
        !attempts.isStopped() && !copy.list.head.isComplete;
      if (!isWanted()) return;
      if (writes.isClearing(keys.head)) {
        showEmpty(null);
        return;
      }
      const read = await readList(ports, keys).catch(logIfBug(log));
      if (!isWanted()) return;
      if (read) show(read);
      else {
        // The stored list is kept and tried again. A download serves meanwhile.
        if (copy === closed) showEmpty(undefined);
        throw failure('store_failed');
      }
    });
    attempts.run();
    return attempts;
  }

  return {
    current: () => copy,
    isReady: () => copy !== closed,
    isUnread: () => isUnread && !copy.list.head.isComplete,
    erase,
    open(after) {
      resign ??= tabs.lead(keys.head, leads => {
        isLeading = leads;
        copy.saveSoon?.();
      });
      reading = startReading(after);
    },
    async close() {
      reading?.stop();
      reading = null;
      if (copy !== closed) {
        lastSave = { stop: copy.stop, done: copy.save().then(copy.stop) };
        copy = closed;
        onChange();
      }
      await lastSave?.done;
      if (reading) return;
      resign?.();
      resign = null;
      isLeading = false;
    },
  };
}
