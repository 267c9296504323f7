import { limitsByLevel } from '../../rules/fold.js';
import { searchKey } from '../../rules/search.js';
import { createKeyIndex } from './keyIndex.js';

export const NO_HEAD = {
  cursor: null,
  position: 0,
  isComplete: false,
  syncedAt: null,
  total: 0,
  role: null,
  event: null,
  levels: [],
  promoItems: [],
  questions: [],
};

export const hasSameHolder = (a, b) =>
  a.holderName === b.holderName && a.holderEmail === b.holderEmail;

/**
 * An event's tickets in memory. A record is a `row` with its search `key`, its
 * `place` in `records`, the stored `chunk` that holds it, the chunks with older
 * `traces` of it, and its `tally` in the headcount. `fetch(handle)` puts the
 * stored rows that are not here yet and have that code hash or registration id.
 */
export function createList(fetch = () => {}) {
  const records = [];
  const byHash = new Map();
  const byOrder = new Map();
  let limits = new Map();

  const list = {
    head: NO_HEAD,
    records,
    keyIndex: createKeyIndex(records),
    headcount: { checkedIn: 0, tickets: 0 },
    /** The record of this row's ticket. An order has only a few to look through. */
    recordOf({ id, registrationId }) {
      let record = byOrder.get(registrationId);
      while (record && record.row.id !== id) record = record.previousInOrder;
      return record;
    },
    withHash(codeHash) {
      if (!byHash.has(codeHash)) fetch(codeHash);
      // Every copy of a row has the same registration, whatever its code.
      fetch(byHash.get(codeHash)?.row.registrationId);
      return byHash.get(codeHash);
    },
    limitsOf: row => limits.get(row?.levelId) ?? {},

    inOrder(registrationId) {
      fetch(registrationId);
      const mates = [];
      let mate = byOrder.get(registrationId);
      for (; mate; mate = mate.previousInOrder) mates.unshift(mate);
      return mates;
    },

    updateHead(changes) {
      list.head = { ...list.head, ...changes };
      limits = limitsByLevel(list.head);
    },

    /** Gives the row's record, or null when the copy held is as new. */
    put(row, storedKey) {
      let record = list.recordOf(row);
      if (record && record.row.version >= row.version) return null;
      const key =
        storedKey ??
        (record && hasSameHolder(record.row, row)
          ? record.key
          : ` ${searchKey(row.holderName, row.holderEmail)} `);
      if (record) {
        // A restored server may send a row that lacks a code it once had.
        if (record.row.codeHash !== row.codeHash) {
          byHash.delete(record.row.codeHash);
        }
        record.row.formerCodeHashes.forEach(former => byHash.delete(former));
        record.row = row;
        if (key !== record.key) {
          record.key = key;
          list.keyIndex.noteKey(record.place);
        }
      } else {
        const previousInOrder = byOrder.get(row.registrationId);
        record = {
          row,
          key,
          place: records.length,
          previousInOrder,
          chunk: null,
          traces: null,
          tally: null,
        };
        records.push(record);
        list.keyIndex.noteKey(record.place);
        byOrder.set(row.registrationId, record);
      }
      byHash.set(row.codeHash, record);
      for (const former of row.formerCodeHashes) byHash.set(former, record);
      return record;
    },

    /** Counts a record as `in`, `out` or, with null, not at all. */
    tally(record, tally) {
      const { headcount } = list;
      headcount.tickets += (tally !== null) - (record.tally !== null);
      headcount.checkedIn += (tally === 'in') - (record.tally === 'in');
      record.tally = tally;
    },
  };
  return list;
}
