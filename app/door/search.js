import { keyMatches, searchWords } from '../../rules/search.js';

const MIN_LETTERS = 2;
const MAX_HITS = 50;
const BEYOND_ASCII = /[\u0080-\uffff]/;

// Keys begin and end with a space. Whole words rank first, then beginnings.
const RANKS = [word => ` ${word} `, word => ` ${word}`, word => word];

const inLowerCase = text => text.normalize('NFC').toLowerCase();
const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/** One pass, which gives up on a rank once it and those above fill the page. */
function bestMatches(index, words, accepts = () => true) {
  const ranks = RANKS.map(shape => ({ words: words.map(shape), hits: [] }));
  const open = [...ranks];
  const rankOf = key => open.find(rank => keyMatches(key, rank.words));
  const isFull = () => open.flatMap(rank => rank.hits).length >= MAX_HITS;

  let record = index.find(words, 0);
  while (record) {
    if (accepts(record)) {
      rankOf(record.key).hits.push(record);
      while (isFull()) open.pop();
    }
    record = open.length > 0 && index.find(open.at(-1).words, record.place + 1);
  }
  return ranks.flatMap(rank => rank.hits.sort(byKey)).slice(0, MAX_HITS);
}

export function searchRecords(index, text) {
  const words = searchWords(text).sort((a, b) => b.length - a.length);
  if (words.join('').length < MIN_LETTERS) return [];
  const hits = bestMatches(index, words);
  const typed = inLowerCase(text)
    .split(/[\s,]+/)
    .filter(word => BEYOND_ASCII.test(word));
  if (typed.length === 0) return hits;

  // Keys are ASCII, where 李 is "li": names that hold 李 itself come first.
  const first = bestMatches(index, words, ({ row }) =>
    keyMatches(inLowerCase(row.holderName), typed),
  );
  return [...new Set([...first, ...hits])].slice(0, MAX_HITS);
}
