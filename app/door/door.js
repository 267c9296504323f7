import { hashTicketCode, readTicketCode } from '../../rules/ticketCode.js';
import { NOT_A_TICKET, createCards } from './cards.js';
import { createCore } from './core.js';
import { createDesk } from './desk.js';
import { readValue } from './reading.js';

export const CLOSED_STATUS = {
  ...{ role: null, event: null, levels: [], promoItems: [], questions: [] },
  ...{
    ready: false,
    counting: false,
    online: true,
    removed: false,
    storeFailed: false,
  },
  ...{ listComplete: false, loaded: 0, total: 0, syncedAt: null },
  ...{ waiting: 0, flagged: 0, unsettled: [] },
  headcount: { checkedIn: 0, tickets: 0 },
};

function createSignal() {
  const listeners = new Set();
  return {
    emit: news => listeners.forEach(listener => listener(news)),
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** One event's door: `door` is what a screen uses, `core` what keeps it. */
export function createDoor(ports, eventId) {
  const changes = createSignal();
  const interrupts = createSignal();
  let status = null;
  let seenFlags = new Set();
  let isAnnouncing = false;

  // Many changes in one turn make one announcement.
  function onChange() {
    status = null;
    if (isAnnouncing) return;
    isAnnouncing = true;
    Promise.resolve().then(() => {
      isAnnouncing = false;
      status = null;
      changes.emit();
    });
  }

  const core = createCore(ports, eventId, onChange);
  const { outbox, saver, keys } = core;
  const view = () => core.shelf() ?? core.blank;
  const busy = new Set();
  const cards = createCards(ports, { ...core, view, busy });
  const desk = createDesk(ports, {
    ...core,
    ...{ view, busy, cards },
    onInterrupt: interrupts.emit,
  });
  const flagIds = () => [...view().ledger.flagged.values()].flat();

  readValue(ports.store, keys.seenFlags).then(
    ids => {
      seenFlags = new Set(ids);
      onChange();
    },
    () => saver.noteFailure(true),
  );

  function readStatus() {
    const { head, records, headcount } = view().list;
    const { role, event, levels, promoItems, questions, syncedAt } = head;
    return {
      ...{ role, event, levels, promoItems, questions, syncedAt },
      ready: Boolean(core.shelf()),
      counting: view().isCounting(),
      online: core.link.isOnline,
      removed: core.isRemoved(),
      listComplete: head.isComplete,
      loaded: records.length,
      total: Math.max(head.total, records.length),
      waiting: outbox.countWaiting(),
      headcount: { ...headcount },
      flagged: flagIds().filter(id => !seenFlags.has(id)).length,
      unsettled: outbox
        .asking()
        .filter(({ action }) => !busy.has(action.id))
        .map(({ action, byName }) => cards.entryOf({ ...action, byName })),
      storeFailed: saver.hasFailed,
    };
  }

  const door = {
    ...desk,
    card: cards.card,
    search: cards.search,
    recent: cards.recent,
    now: core.serverClock.now,
    sync: core.sync,
    onInterrupt: interrupts.on,
    subscribe: changes.on,
    /** The same object until something changes. */
    status() {
      status ??= readStatus();
      return status;
    },
    scan(text) {
      const code = readTicketCode(text);
      if (!code) return NOT_A_TICKET;
      const codeHash = hashTicketCode(code);
      core.lookups.start(codeHash);
      return codeHash;
    },
    markFlagsSeen() {
      if (door.status().flagged === 0) return;
      seenFlags = new Set([...seenFlags, ...flagIds()]);
      saver.defer(keys.seenFlags, [...seenFlags]);
      saver.write();
      onChange();
    },
  };
  return { door, core };
}
