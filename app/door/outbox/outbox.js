import { withoutPerson } from '../../../rules/door/walkUp.js';
import { parse, readAll } from '../stores/reading.js';

const FIRST_ERA = 'first';

/**
 * Every action taken on this phone for one event, by any user. An entry is
 * `{ action, userId, byName, role, asking?, storedIn?, reason? }`. Each restore
 * of the server begins an era, and an entry counts as stored only while
 * `storedIn` is the present one. So one write makes them all wait again.
 */
export function createOutbox(ports, { eventId, keys, writes, marks, onEntry }) {
  const { user, store, tabs, newId } = ports;
  const byId = new Map();
  const byHash = new Map();
  const waiting = new Set();
  const asking = new Set();
  const inOrder = [];
  let era = FIRST_ERA;

  const isMine = entry => entry.userId === user.id;
  const isStored = entry =>
    isMine(entry) ? entry.storedIn === era : Boolean(entry.storedIn);
  const keyOf = ({ userId, action }) =>
    `${keys.everyonesEntries}${userId}/${action.id}`;

  function file(entry) {
    const { id, codeHash } = entry.action;
    if (!byId.has(id)) {
      inOrder.push(id);
      byHash.set(codeHash, [...(byHash.get(codeHash) ?? []), id]);
    }
    byId.set(id, entry);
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
    isEmpty: () => byId.size === 0,
    hashes: () => byHash.keys(),
    has: codeHash => byHash.has(codeHash),
    onCode: codeHash => (byHash.get(codeHash) ?? []).map(outbox.get),
    asking: () => [...asking].map(outbox.get),
    isWaiting: id => waiting.has(id),
    countWaiting: () => waiting.size,

    async load() {
      const storedEra = parse(await store.get(keys.era));
      const found = await readAll(ports, keys.everyonesEntries);
      if (era === FIRST_ERA) era = storedEra ?? era;
      // After a read that failed, staff may have gone on: theirs are newer.
      const newer = outbox.all();
      const entries = found.map(({ value }) => value);
      entries.sort((a, b) => (a.action.at < b.action.at ? -1 : 1));
      [...entries, ...newer].forEach(file);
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
      const outcome = await writes.write(() => ({
        changes: [
          [keys.hasOutbox, 'true'],
          ...entries.map(entry => [keyOf(entry), JSON.stringify(entry)]),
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
          const { action, asking: was, ...entry } = byId.get(id);
          return {
            ...entry,
            action: withoutPerson(action),
            storedIn: era,
            reason,
          };
        });
      for (const entry of entries) {
        file(entry);
        writes.defer(keyOf(entry), entry);
        onEntry(entry);
      }
      if (entries.length === 0) return;
      writes.write();
      tell({ entries });
    },

    /** Forgets an entry that was never confirmed. */
    drop(entry) {
      unfile(entry.action);
      writes.defer(keyOf(entry), null);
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

    /**
     * The server lost part of its history: everything waits again. Walk-ups
     * get their names back from `list`, until they are delivered once more.
     */
    beginEra(list) {
      era = newId();
      writes.defer(keys.era, era);
      for (const entry of outbox.all().filter(isMine)) {
        const { kind, codeHash } = entry.action;
        const name =
          kind === 'register' && list?.withHash(codeHash)?.holderName;
        const action = name ? { ...entry.action, name } : entry.action;
        file({ ...entry, action });
        if (name) writes.defer(keyOf(entry), { ...entry, action });
      }
    },
  };
  return outbox;
}
