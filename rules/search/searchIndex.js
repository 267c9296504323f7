import { hasTable, lacksLatin, withLatin } from './keys.js';
import { attemptsFor } from './patterns.js';

const KEYS_PER_BLOCK = 256;
const DEFAULT_LIMIT = 50;
// More hits than anyone reads stay in the list's order, which costs nothing.
const MAX_SORTED = 1000;

/** Where the first match from `from` on ends, or -1. */
function endOfMatch(pattern, text, from) {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

const matches = (key, rank) =>
  rank.every(pattern => endOfMatch(pattern, key, 0) >= 0);

/**
 * Finds guests by their `guestKey`, for the door and for the organizer. A
 * `place` is the caller's number for a guest: 0, 1, 2 and so on.
 */
export function createSearchIndex(toAscii) {
  const keys = [];
  // Keys joined into long texts: one search of such a text is many times
  // quicker than one for each key.
  const blocks = [];

  const awaitingTable = new Set();

  function set(place, key) {
    keys[place] = key;
    blocks[Math.floor(place / KEYS_PER_BLOCK)] = null;
    if (key && lacksLatin(key)) awaitingTable.add(place);
    else awaitingTable.delete(place);
  }

  function addLatinNames() {
    if (!hasTable(toAscii)) return;
    for (const place of awaitingTable)
      set(place, withLatin(keys[place], toAscii));
  }

  function blockOf(place) {
    const number = Math.floor(place / KEYS_PER_BLOCK);
    if (!blocks[number]) {
      const first = number * KEYS_PER_BLOCK;
      const lines = keys.slice(first, first + KEYS_PER_BLOCK);
      const starts = [0];
      for (const line of lines) {
        starts.push(starts.at(-1) + (line?.length ?? 0) + 1);
      }
      blocks[number] = { first, starts, text: lines.join('\n') };
    }
    return blocks[number];
  }

  /** The first place from `from` on whose key matches the rank, or -1. */
  function nextMatch(rank, from) {
    let place = from;
    let agreed = 0;
    // Each pattern in turn skips to its next key, until all stay on one.
    for (let turn = 0; place < keys.length;) {
      const { first, starts, text } = blockOf(place);
      const end = endOfMatch(rank[turn], text, starts[place - first]);
      if (end < 0) {
        place = first + KEYS_PER_BLOCK;
        agreed = 0;
      } else {
        for (; starts[place - first + 1] < end; place += 1) agreed = 0;
        agreed += 1;
        if (agreed === rank.length) return place;
        turn = (turn + 1) % rank.length;
      }
    }
    return -1;
  }

  const byKey = (a, b) => (keys[a] < keys[b] ? -1 : 1);

  /** One pass, which gives up on a rank once it and those above have enough. */
  function bestMatches(ranks, wanted, accepts) {
    const hits = ranks.map(() => []);
    let lowest = ranks.length - 1;
    let count = 0;
    let place = nextMatch(ranks[lowest], 0);
    while (place >= 0) {
      if (accepts(place)) {
        let rank = 0;
        while (rank < lowest && !matches(keys[place], ranks[rank])) rank += 1;
        hits[rank].push(place);
        count += 1;
        for (; count >= wanted; lowest -= 1) count -= hits[lowest].length;
      }
      place = lowest < 0 ? -1 : nextMatch(ranks[lowest], place + 1);
    }
    return hits.flatMap(one =>
      one.length > MAX_SORTED ? one : one.sort(byKey),
    );
  }

  return {
    /** A null key takes the guest out. */
    set,

    /**
     * The best `places` first. `isCut` says that more match, and `isSimilar`
     * that none does, so these are names one typing slip away.
     */
    search(text, { limit = DEFAULT_LIMIT, accepts = () => true } = {}) {
      addLatinNames();
      for (const attempt of attemptsFor(text, toAscii)) {
        const found = new Set();
        for (const ranks of attempt.searches) {
          if (found.size > limit) break;
          bestMatches(ranks, limit + 1, accepts).forEach(one => found.add(one));
        }
        if (found.size > 0) {
          return {
            places: [...found].slice(0, limit),
            isCut: found.size > limit,
            isSimilar: Boolean(attempt.isSimilar),
          };
        }
      }
      return { places: [], isCut: false, isSimilar: false };
    },
  };
}
