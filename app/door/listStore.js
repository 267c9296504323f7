import { packChunk } from './chunk.js';
import { NO_HEAD, hasSameHolder } from './list.js';
import { readTexts, readValue } from './reading.js';
import { createRepeater } from './repeater.js';

// Chromium moves a value of over 64 KB to a file, which is slower to read.
const ROWS_PER_CHUNK = 250;
const CHUNKS_PER_WRITE = 4;
const CHUNKS_PER_READ = 32;
const SMALL_CHUNK_ROWS = ROWS_PER_CHUNK / 4;
const MAX_SMALL_CHUNKS = 16;
const SAVE_DELAY_MS = 500;
// A tab that stores the list does so at every poll; one this quiet is gone.
const RIVAL_SILENCE_MS = 60_000;

const PROGRESS = ['cursor', 'position', 'isComplete', 'syncedAt'];
const progressOf = head =>
  Object.fromEntries(PROGRESS.map(name => [name, head[name]]));

/**
 * Keeps a list in the store as chunks of rows. Changes are appended as new
 * chunks, and a chunk that is mostly out of date has its rest moved on.
 * Of two browser tabs, the one that finds the head changed stops writing,
 * until the other has gone.
 */
export function createListStore(ports, parts, list, unread) {
  const { store, clock, newId } = ports;
  const { keys, saver, serverClock } = parts;
  const chunks = new Set();
  const unsaved = new Set();
  let headText = null;
  let savedProgress = progressOf(list.head);
  let rival = null;
  let isReplacing = false;
  let isClosed = false;
  let cancelDelay = null;

  function addChunk(id, size) {
    const chunk = { id, size, records: new Set() };
    chunks.add(chunk);
    return chunk;
  }
  function leaveTrace(record, chunk) {
    record.traces = [...(record.traces ?? []), chunk].filter(one =>
      chunks.has(one),
    );
  }
  function move(record, chunk) {
    if (record.chunk) {
      record.chunk.records.delete(record);
      leaveTrace(record, record.chunk);
    }
    record.chunk = chunk;
    chunk.records.add(record);
  }
  const evict = chunk => chunk.records.forEach(record => unsaved.add(record));

  function compact() {
    const inUse = [...chunks].filter(chunk => chunk.records.size > 0);
    const small = inUse.filter(chunk => chunk.size < SMALL_CHUNK_ROWS);
    if (small.length > MAX_SMALL_CHUNKS) small.forEach(evict);
    inUse.filter(chunk => chunk.records.size * 2 < chunk.size).forEach(evict);
  }

  function nextChunk() {
    const records = [];
    for (const record of unsaved) {
      unsaved.delete(record);
      if (records.push(record) === ROWS_PER_CHUNK) break;
    }
    return { id: newId(), records, rows: records.map(({ row }) => row) };
  }

  function nextWrite() {
    const added = [];
    while (unsaved.size > 0 && added.length < CHUNKS_PER_WRITE) {
      added.push(nextChunk());
    }
    // The stored cursor never runs ahead of the stored rows.
    const progress = unsaved.size === 0 ? progressOf(list.head) : savedProgress;
    const id = newId();
    const head = { ...list.head, ...progress, clock: serverClock.save(), id };
    const emptied = [...chunks].filter(chunk => chunk.records.size === 0);
    const values = emptied.map(chunk => [keys.chunks + chunk.id, null]);
    values.push([keys.head, head]);
    for (const chunk of added) {
      values.push([keys.chunks + chunk.id, packChunk(chunk.records)]);
    }
    const clear = isReplacing ? [keys.chunks] : [];
    const guard = [keys.head, headText];
    return { values, clear, guard, added, head, emptied };
  }

  // What the rival left is older than the list in memory, which replaces it.
  function takeOver() {
    headText = rival.text;
    rival = null;
    isReplacing = true;
    savedProgress = progressOf(NO_HEAD);
    chunks.clear();
    for (const record of list.records) {
      unsaved.add(Object.assign(record, { chunk: null, traces: null }));
    }
  }

  async function watchRival() {
    unsaved.clear();
    const text = await store.get(keys.head);
    if (text !== rival.text) rival = { text, since: clock.now() };
    else if (clock.now() - rival.since > RIVAL_SILENCE_MS) takeOver();
  }

  async function saveSome() {
    // Until then a row may have a newer copy, which must not be compacted away.
    await unread.takeAll();
    if (rival) await watchRival();
    if (rival || !list.head.event) return undefined;
    let write;
    const outcome = await saver.write(() => {
      write = isClosed ? undefined : nextWrite();
      return write;
    });
    if (!write) return undefined;
    if (outcome === 'guarded') {
      rival = {};
      return 0;
    }
    if (outcome === 'failed') {
      write.added.forEach(evict);
      throw new Error('The list could not be stored.');
    }
    isReplacing = false;
    headText = JSON.stringify(write.head);
    savedProgress = progressOf(write.head);
    write.emptied.forEach(chunk => chunks.delete(chunk));
    for (const { id, records, rows } of write.added) {
      const chunk = addChunk(id, records.length);
      records.forEach(record => move(record, chunk));
      // A holder may have left while their row was being written.
      const hasLeft = (row, at) => !hasSameHolder(row, records[at].row);
      if (rows.some(hasLeft)) evict(chunk);
    }
    compact();
    const hasEmpty = [...chunks].some(chunk => chunk.records.size === 0);
    return unsaved.size > 0 || hasEmpty ? 0 : undefined;
  }
  const saving = createRepeater(ports, saveSome);

  function takeChunk(id, pairs, onRecord) {
    const chunk = addChunk(id, pairs.length);
    for (const pair of pairs) {
      const record = list.put(pair[0], pair[1]);
      if (record) {
        move(record, chunk);
        onRecord(record);
      } else leaveTrace(list.recordOf(pair[0]), chunk);
    }
  }

  return {
    /** Reads the chunks, and leaves them in `unread`. */
    async load(onRecord) {
      headText = await store.get(keys.head);
      if (!headText) return;
      const { clock: savedClock, id, ...head } = JSON.parse(headText);
      serverClock.restore(savedClock);
      list.updateHead(head);
      savedProgress = progressOf(head);
      await readTexts(ports, keys.chunks, CHUNKS_PER_READ, (text, chunkId) =>
        unread.add(text, pairs => takeChunk(chunkId, pairs, onRecord)),
      );
      // Another tab moved rows meanwhile. Ids rise with time, so its new chunks
      // were read too, unless it began the list afresh.
      const latest = await readValue(store, keys.head);
      if (latest?.id === id) return;
      await unread.takeAll();
      if (list.records.length < head.total) {
        list.updateHead({ cursor: null, position: 0, isComplete: false });
      }
    },
    noteChange(record, rowBefore) {
      unsaved.add(record);
      // A holder who left, or erased their account, leaves no old copy.
      if (record.chunk && !hasSameHolder(rowBefore, record.row)) {
        [record.chunk, ...(record.traces ?? [])].forEach(evict);
      }
    },
    save: saving.run,
    saveSoon() {
      cancelDelay ??= clock.after(SAVE_DELAY_MS, () => {
        cancelDelay = null;
        saving.nudge();
      });
    },
    close() {
      isClosed = true;
      cancelDelay?.();
      saving.stop();
    },
  };
}
