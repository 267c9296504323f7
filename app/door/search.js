import { keyMatches, searchWords } from '../../rules/search.js';

const MIN_LETTERS = 2;
const MAX_HITS = 50;
const BEYOND_ASCII = /[\u0080-\uffff]/;

// Keys begin and end with a space. Whole words rank first, then beginnings.
const RANKS = [word => ` ${word} `, word => ` ${word}`, word => word];

const inLowerCase = text => text.normalize('NFC').toLowerCase();
const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/** One pass, which gives up on a rank once it and those above fill the page. */
function bestMatches(records, words) {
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

export function searchRecords(records, text) {
  const words = searchWords(text).sort((a, b) => b.length - a.length);
  if (words.join('').length < MIN_LETTERS) return [];
  const hits = bestMatches(records, words);
  const typed = inLowerCase(text)
    .split(/[\s,]+/)
    .filter(word => BEYOND_ASCII.test(word));
  if (typed.length === 0) return hits;

  // Keys are ASCII, where 李 is "li": names that hold 李 itself come first.
  const asTyped = records.filter(
    ({ key, row }) =>
      key.includes(words[0]) && keyMatches(inLowerCase(row.holderName), typed),
  );
  const first = bestMatches(asTyped, words);
  return [...new Set([...first, ...hits])].slice(0, MAX_HITS);
}
