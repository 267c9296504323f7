import { keyMatches } from '../../rules/search.js';

const KEYS_PER_BLOCK = 256;

/**
 * The records' search keys, joined into long texts. A few native searches of
 * those are many times quicker than one for each record.
 */
export function createKeyIndex(records) {
  const blocks = [];

  function blockAt(first) {
    const number = first / KEYS_PER_BLOCK;
    if (!blocks[number]) {
      const keys = records
        .slice(first, first + KEYS_PER_BLOCK)
        .map(record => record.key);
      let length = 0;
      const ends = keys.map(key => {
        length += key.length;
        return length;
      });
      blocks[number] = { text: keys.join(''), ends };
    }
    return blocks[number];
  }

  /** No key before the last of the words' next places can hold them all. */
  function leap(text, words, from) {
    let furthest = from;
    for (const word of words) {
      const found = text.indexOf(word, from);
      if (found < 0) return text.length;
      furthest = Math.max(furthest, found);
    }
    return furthest;
  }

  return {
    /** Call it when the record at `place` is new, or its key is. */
    noteKey(place) {
      blocks[Math.floor(place / KEYS_PER_BLOCK)] = null;
      if ((place + 1) % KEYS_PER_BLOCK === 0) {
        blockAt(place + 1 - KEYS_PER_BLOCK);
      }
    },

    /** The first record, from `place` on, whose key holds every word. */
    find(words, place) {
      let at = place;
      while (at < records.length) {
        const first = at - (at % KEYS_PER_BLOCK);
        const { text, ends } = blockAt(first);
        const found = leap(text, words, ends[at - first - 1] ?? 0);
        if (found === text.length) at = first + KEYS_PER_BLOCK;
        else {
          while (ends[at - first] <= found) at += 1;
          if (keyMatches(records[at].key, words)) return records[at];
          at += 1;
        }
      }
      return null;
    },
  };
}
