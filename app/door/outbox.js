import { readEach, readValue } from './reading.js';

const ENTRIES_PER_READ = 500;

/**
 * Every action taken on this phone for one event, by any user. An entry is
 * `{ action, userId, byName, asking?, storedIn?, reason? }`. It counts as stored
 * only while `storedIn` is the present era, so one write un-stores them all.
 */
export function createOutbox(ports, { eventId, keys, saver, marks, onEntry }) {
  const { user, store, tabs, newId } = ports;
  const byId = new Map();
  const byHash = new Map();
  const waiting = new Set();
  const asking = new Set();
  const inOrder = [];
  let era = 'first';

  const isMine = entry => entry.userId === user.id;
  const isStored = entry =>
    isMine(entry) ? entry.storedIn === era : Boolean(entry.storedIn);
  const keyOf = ({ userId, action }) =>
    `${keys.everyonesEntries}${userId}/${action.id}`;

  function file(entry) {
    const { id, codeHash } = entry.action;
    if (!byId.has(id)) inOrder.push(id);
    byId.set(id, entry);
    const others = byHash.get(codeHash) ?? [];
    byHash.set(codeHash, [...others.filter(other => other !== id), id]);
    if (!isMine(entry)) return;
    if (entry.asking) asking.add(id);
    else asking.delete(id);
    if (entry.asking || isStored(entry)) waiting.delete(id);
    else waiting.add(id);
  }

  function unfile({ id, codeHash }) {
    if (!byId.delete(id)) return;
    asking.delete(id);
    const rest = byHash.get(codeHash).filter(other => other !== id);
    if (rest.length > 0) byHash.set(codeHash, rest);
    else byHash.delete(codeHash);
  }

  const tell = news => tabs.tell({ eventId, marks: marks.all(), ...news });

  const outbox = {
    isMine,
    isStored,
    get: id => byId.get(id),
    all: () => [...byId.values()],
    latest: count => inOrder.slice(-count).map(outbox.get).filter(Boolean),
    hashes: () => byHash.keys(),
    has: codeHash => byHash.has(codeHash),
    onCode: codeHash => (byHash.get(codeHash) ?? []).map(outbox.get),
    asking: () => [...asking].map(outbox.get),
    isWaiting: id => waiting.has(id),
    countWaiting: () => waiting.size,

    async load() {
      era = (await readValue(store, keys.era)) ?? era;
      const found = [];
      await readEach(ports, keys.everyonesEntries, ENTRIES_PER_READ, entry => {
        if (!byId.has(entry.action.id)) found.push(entry);
      });
      found.sort((a, b) => (a.action.at < b.action.at ? -1 : 1)).forEach(file);
    },

    nextWaiting(count) {
      const next = [];
      for (const id of waiting) {
        if (next.push(byId.get(id)) === count) break;
      }
      return next;
    },
    sendLast(entries) {
      for (const { action } of entries) {
        if (waiting.delete(action.id)) waiting.add(action.id);
      }
    },

    /** Writes this user's entries, and takes them only once that held. */
    async keep(entries) {
      const outcome = await saver.write(() => ({
        values: [
          [keys.hasOutbox, true],
          ...entries.map(entry => [keyOf(entry), entry]),
        ],
      }));
      if (outcome !== 'written') return false;
      entries.forEach(file);
      entries.forEach(onEntry);
      tell({ entries: entries.filter(entry => !entry.asking) });
      return true;
    },

    /** Notes that the server holds these: `[{ id, reason? }]`. */
    noteStored(results) {
      const entries = results
        .filter(({ id }) => byId.has(id))
        .map(({ id, reason }) => {
          const { action, userId, byName } = byId.get(id);
          return { action, userId, byName, storedIn: era, reason };
        });
      for (const entry of entries) {
        file(entry);
        saver.defer(keyOf(entry), entry);
        onEntry(entry);
      }
      if (entries.length > 0) tell({ entries });
    },

    /** Forgets an entry that was never confirmed. */
    drop(entry) {
      unfile(entry.action);
      saver.defer(keyOf(entry), null);
      onEntry(entry);
      tell({ dropped: [entry.action] });
    },

    /** Takes what another browser tab has written. */
    hear({ entries = [], dropped = [], marks: theirs }) {
      if (entries.some(isMine)) theirs.forEach(mark => marks.take(mark));
      dropped.filter(({ id }) => byId.get(id)?.asking).forEach(unfile);
      for (const entry of entries) {
        const known = byId.get(entry.action.id);
        if (!known || !isStored(known)) file(entry);
        onEntry(entry);
      }
    },

    /** The server lost part of its history: everything waits again. */
    beginEra() {
      era = newId();
      saver.defer(keys.era, era);
      for (const entry of byId.values()) {
        if (isMine(entry) && !entry.asking) waiting.add(entry.action.id);
      }
    },
  };
  return outbox;
}
