import { keyMatches, searchWords } from '../../rules/search.js';

const MIN_LETTERS = 2;
const MAX_HITS = 50;

// Keys begin and end with a space. Whole words rank first, then beginnings.
const RANKS = [word => ` ${word} `, word => ` ${word}`, word => word];

function matching(records, words, limit) {
  const found = [];
  const [longest] = words;
  for (let at = 0; at < records.length && found.length < limit; at += 1) {
    const { key } = records[at];
    if (key.includes(longest) && (words.length < 2 || keyMatches(key, words))) {
      found.push(records[at]);
    }
  }
  return found;
}

export function searchRecords(records, text) {
  const words = searchWords(text).sort((a, b) => b.length - a.length);
  if (words.join('').length < MIN_LETTERS) return [];
  const candidates = matching(records, words, Infinity);
  const hits = new Set();
  for (const shape of RANKS) {
    if (hits.size >= MAX_HITS) break;
    matching(candidates, words.map(shape), MAX_HITS)
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .forEach(record => hits.add(record));
  }
  return [...hits].slice(0, MAX_HITS);
}
