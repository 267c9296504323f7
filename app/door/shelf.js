import { createLedger } from './ledger.js';
import { createList } from './list.js';
import { createListStore } from './listStore.js';
import { inSlices } from './reading.js';
import { createUnread } from './unread.js';

const rulesOf = ({ event, levels, promoItems }) =>
  JSON.stringify([event?.status, levels, promoItems]);

/** One copy of an event's list, with its ledger and its place in the store. */
export function createShelf(ports, parts) {
  const unread = createUnread(ports.clock);
  const list = createList(unread.takeAbout);
  const ledger = createLedger(ports, parts.outbox, list, unread);
  const stored = createListStore(ports, parts, list, unread);
  let isClosed = false;
  let isCounting = false;

  function takeRow(row) {
    if (isClosed) return;
    unread.takeAbout(row.registrationId);
    const rowBefore = list.recordOf(row)?.row;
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
    isDamaged: unread.isDamaged,
    takeRows,
    save: stored.save,
    /** While it is, cards are right, but nothing about the whole list is. */
    isCounting: () => isCounting,
    /** After this a code can be checked. `count` must follow. */
    async load() {
      isCounting = true;
      await stored.load(ledger.noteRow);
    },
    async count() {
      await unread.takeAll();
      await ledger.recountOutbox();
      isCounting = false;
      parts.onChange();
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
      unread.forget();
      stored.close();
    },
  };
}
