import { keyMatches, searchWords } from '../../rules/search.js';

const MIN_LETTERS = 2;
const MAX_HITS = 50;

// Keys begin and end with a space. Whole words rank first, then beginnings.
const RANKS = [word => ` ${word} `, word => ` ${word}`, word => word];

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/** One pass, which gives up on a rank once it and those above fill the page. */
export function searchRecords(records, text) {
  const words = searchWords(text).sort((a, b) => b.length - a.length);
  if (words.join('').length < MIN_LETTERS) return [];
  const ranks = RANKS.map(shape => ({ words: words.map(shape), hits: [] }));
  const open = [...ranks];
  const rankOf = key => open.find(rank => keyMatches(key, rank.words));
  const isFull = () => open.flatMap(rank => rank.hits).length >= MAX_HITS;

  // With no JIT, a record that cannot match must cost one native call.
  let [needed] = open.at(-1).words;
  for (let at = 0; at < records.length && needed; at += 1) {
    const { key } = records[at];
    if (key.includes(needed) && keyMatches(key, open.at(-1).words)) {
      rankOf(key).hits.push(records[at]);
      while (isFull()) open.pop();
      needed = open.at(-1)?.words[0];
    }
  }
  return ranks.flatMap(rank => rank.hits.sort(byKey)).slice(0, MAX_HITS);
}
