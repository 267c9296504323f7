import { createLedger } from './ledger.js';
import { createList } from './list.js';
import { createListStore } from './listStore.js';
import { inSlices } from './reading.js';

const rulesOf = ({ event, levels, promoItems }) =>
  JSON.stringify([event?.status, levels, promoItems]);

/** One copy of an event's list, with its ledger and its place in the store. */
export function createShelf(ports, parts) {
  const list = createList();
  const ledger = createLedger(ports, parts.outbox, list);
  const stored = createListStore(ports, parts, list);
  let isClosed = false;

  function takeRow(row) {
    if (isClosed) return;
    const rowBefore = list.withId(row.id)?.row;
    const record = list.put(row);
    if (!record) return;
    stored.noteChange(record, rowBefore);
    ledger.noteRow(record);
  }

  async function takeRows(rows) {
    await inSlices(ports.clock, rows, takeRow);
    stored.saveSoon();
    parts.onChange();
  }

  return {
    list,
    ledger,
    takeRows,
    save: stored.save,
    async load() {
      await stored.load(ledger.noteRow);
      await ledger.recountOutbox();
    },
    /**
     * Takes a page of the rows above version `from`.
     * @returns {Promise<boolean>} false when it leaves a gap before it
     */
    async takePage(page, from, { isPolled = false } = {}) {
      await takeRows(page.tickets);
      const before = list.head;
      if (from > before.position) return false;
      // A late push says nothing of the rows that have changed since, which a
      // download under way has yet to reach. Only its own last page ends it.
      if (isPolled && !page.more && !before.isComplete) {
        list.updateHead({ isComplete: true, syncedAt: page.serverTime });
        parts.onChange();
      }
      if (page.position < before.position) return true;
      const { cursor, position, total, event, levels, promoItems } = page;
      list.updateHead({
        ...{ cursor, position, total, event, levels, promoItems },
        questions: page.questions,
        role: page.role ?? before.role,
        ...(!page.more && before.isComplete && { syncedAt: page.serverTime }),
      });
      if (rulesOf(before) !== rulesOf(list.head)) await ledger.recountOutbox();
      parts.onChange();
      return true;
    },
    close() {
      isClosed = true;
      stored.close();
    },
  };
}
