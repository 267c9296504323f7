import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { knownMarks, markOf, readHead } from './marks.js';

/** More than a shared commit of the door writes, so that a reader catches up. */
export const SLICE_TICKETS = 600;
const MAX_KEPT_EVENTS = 50;
const KEEP_MS = 30 * 60_000;

/**
 * Keeps in memory what would take a pass over all of an event's tickets. Gives
 * `digestOf(eventId, rules)`, which holds every write answered before the call.
 * Like a phone, it follows the tickets' versions, so it is right in each of
 * several server processes. Other `rules` start it afresh.
 * @param tickets a query that selects `version` and what `absorb` needs
 * @param start makes an empty digest from `rules`, whose `limits` is a Map
 * @param absorb puts new and changed tickets into a digest
 */
export function createDigests(db, { tickets, start, absorb }) {
  const events = new LRUCache({
    max: MAX_KEPT_EVENTS,
    ttl: KEEP_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: () => ({ turn: Promise.resolve() }),
  });

  async function catchUp(eventId, kept, rules) {
    const signature = JSON.stringify({ ...rules, limits: [...rules.limits] });
    // A database restored from a backup lacks commits that were absorbed here.
    const stands =
      kept.signature === signature &&
      (await knownMarks(db, eventId, [kept.mark])).has(kept.mark);
    if (!stands) {
      Object.assign(kept, { signature, digest: start(rules), version: 0 });
    }
    let slice;
    do {
      // Between slices, the doors have their turn.
      if (slice) await nextTurn();
      slice = await tickets
        .where('tickets.eventId', '=', eventId)
        .where('version', '>', kept.version)
        .orderBy('version')
        .limit(SLICE_TICKETS)
        .execute();
      await absorb(kept.digest, slice);
      kept.mark = markOf(await readHead(db, eventId));
      kept.version = slice.at(-1)?.version ?? kept.version;
    } while (slice.length === SLICE_TICKETS);
    return kept.digest;
  }

  return (eventId, rules) => {
    const kept = events.memo(eventId);
    const next = () => catchUp(eventId, kept, rules);
    kept.turn = kept.turn.then(next, next);
    return kept.turn;
  };
}
