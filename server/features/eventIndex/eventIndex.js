// Attendees, exports and the overview would each take a pass over all of an
// event's tickets and actions. They share one index in memory instead. Like a
// phone it follows the event's versions, so it is right in each of several
// server processes.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { countedBy } from '../../../rules/door/counts.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy } from '../../platform/database/rows.js';
import { giveWay } from '../../platform/giveWay.js';
import { readChanges } from '../door/changes.js';
import { loadSetup } from '../door/setup.js';
import { knownMarks, markOf, readHead } from '../tickets/marks.js';
import { createEntries } from './entries.js';

const MAX_KEPT_EVENTS = 50;
// About 300 MB. An event that is larger still is kept alone.
const MAX_KEPT_TICKETS = 600_000;
const KEEP_MS = 30 * 60_000;

async function buyersOf(db, tickets) {
  const ids = [...new Set(tickets.flatMap(({ buyerId }) => buyerId ?? []))];
  if (ids.length === 0) return new Map();
  const buyers = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where(isAnyOf(db, 'id', ids))
    .execute();
  return keyedBy('id', buyers);
}

export function createEventIndex({ db, writer }) {
  const events = new LRUCache({
    max: MAX_KEPT_EVENTS,
    maxSize: MAX_KEPT_TICKETS,
    sizeCalculation: ({ tickets }) => Math.min(tickets + 1, MAX_KEPT_TICKETS),
    ttl: KEEP_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: () => ({ tickets: 0, kept: { inTurn: pLimit(1) } }),
  });

  async function absorb(eventId, kept, setup, upTo) {
    const { index } = kept;
    const isNews = ({ ticketId, version }) =>
      !(index.get(ticketId)?.version >= version);
    const read = await readChanges(db, eventId, kept.from, upTo, isNews);
    const tickets = read.records.map(({ ticket }) => ticket);
    const buyers = await buyersOf(db, tickets.filter(index.isOutdated));
    for (const record of read.records) {
      index.put(record, setup, buyers.get(record.ticket.buyerId));
    }
    kept.from = read.next;
    kept.mark = markOf(await readHead(db, eventId));
  }

  async function catchUp(eventId, kept) {
    const head = await readHead(db, eventId);
    const setup = await loadSetup(db, eventId);
    events.set(eventId, { tickets: head.total, kept });
    const signature =
      countedBy(setup.rules) + JSON.stringify(setup.shown.questions);
    // A database restored from a backup lacks commits that were absorbed here.
    const stands =
      kept.signature === signature &&
      (await knownMarks(db, eventId, [kept.mark])).has(kept.mark);
    if (!stands) {
      const index = createEntries(setup);
      const mark = markOf(head);
      Object.assign(kept, { signature, index, mark, from: { position: 0 } });
    }
    while (kept.from.position < head.version) {
      await absorb(eventId, kept, setup, head.version);
      // Between slices, the doors have their turn.
      await giveWay();
    }
    return { ...kept.index, rules: setup.rules, event: setup.event };
  }

  return {
    /** The index (see entries.js), with every write answered before the call. */
    of(eventId) {
      const { kept } = events.memo(eventId);
      return kept.inTurn(() =>
        writer.aheadOfBacklogs(eventId, () => catchUp(eventId, kept)),
      );
    },
  };
}
