// Turns typed text into regular expressions over the keys of keys.js. A
// "rank" is a list of them, all of which a key must match.
import { simplify, spellingsOf } from './keys.js';

const MAX_TYPED = 254;
const MAX_WORDS = 8;
const SLIP_LETTERS = { min: 4, max: 24 };
const MAX_INITIALS = 3;
const LETTER = '[^ \\n]';
const IN_A_NAME = '(?=[^|\\n]*\\|)';

const compile = sources => sources.map(source => new RegExp(source, 'g'));
const longestFirst = (a, b) => b.length - a.length;

// The optional spaces let "delavega" find "de la Vega", and "jr" find "J. R.".
const beginning = word => ` ${[...word].join(' ?')}`;
// Most searches read every key for this one. A letter is rarer than a space, so
// to find the word's last letter and look back from there is twice as quick.
const wholeWord = word => `${[...word].at(-1)}(?= )(?<=${beginning(word)})`;
const initials = word => ` ${[...word].join(`${LETTER}* `)}${IN_A_NAME}`;

// Bib 7 is not bib 70, but 70 may be the start of 701.
const wordStart = word => (/^\d$/.test(word) ? wholeWord : beginning)(word);

function anyPart(word, place, words) {
  if (/^[a-z\d]$/.test(word)) return wordStart(word);
  const mayBeInitials = words.length > 1 && word.length <= MAX_INITIALS;
  const forms = [word, beginning(word)];
  return [...forms, ...(mayBeInitials ? [initials(word)] : [])].join('|');
}

/** `word` with at most one letter wrong, missing, extra or swapped. */
function withOneSlip(word) {
  if (word.length === 1) return `${LETTER}?`;
  const [first, second] = word;
  const rest = word.slice(1);
  const forms = [
    `${first}${withOneSlip(rest)}`,
    `${LETTER}?${rest}`,
    `${LETTER}${word}`,
    `${second}${first}${word.slice(2)}`,
  ];
  return `(?:${forms.join('|')})`;
}

const maySlip = word =>
  word.length >= SLIP_LETTERS.min &&
  word.length <= SLIP_LETTERS.max &&
  !/\d/.test(word);

/** Each spelling of the text as its words. "j r smith" has "smith" and "jr". */
const readingsOf = (text, toAscii) =>
  spellingsOf(text.slice(0, MAX_TYPED), toAscii)
    .filter(spelling => /..|[^a-z]/.test(spelling))
    .map(spelling =>
      spelling
        .replace(/(^| )((?:[a-z] )+[a-z])(?= |$)/g, (_, space, letters) =>
          space.concat(letters.replaceAll(' ', '')),
        )
        .split(' ')
        .slice(0, MAX_WORDS)
        .sort(longestFirst),
    );

/** One Latin letter is too little to search for. A digit or 李 is enough. */
export const isSearchable = text => readingsOf(text).length > 0;

function addressAttempts(text) {
  const typed = text.slice(0, MAX_TYPED).match(/[^\s<>,;:]*@[^\s<>,;]*/)[0];
  const address = simplify(typed).replace(/[^\w@\u0080-\uffff]/g, '\\$&');
  return [`<${address}>`, address].map(source => ({
    searches: [[compile([source])]],
  }));
}

/**
 * What to try in turn, until one finds somebody. An attempt's `searches` each
 * have their ranks, best first, and the last rank matches all that the others do.
 * @returns {{ searches: RegExp[][][], isSimilar?: boolean }[]}
 */
export function attemptsFor(text, toAscii) {
  if (!isSearchable(text)) return [];
  if (text.includes('@')) return addressAttempts(text);
  const readings = readingsOf(text, toAscii);
  const ranksOf = words =>
    [wholeWord, wordStart, anyPart].map(shape => compile(words.map(shape)));
  const slipsIn = words =>
    words.filter(maySlip).map(slipped => {
      const sources = words.map((word, place) =>
        word === slipped
          ? ` ${withOneSlip(word)}(?= )${IN_A_NAME}`
          : anyPart(word, place, words),
      );
      return [compile(sources)];
    });
  return [
    { searches: readings.map(ranksOf) },
    { searches: readings.flatMap(slipsIn), isSimilar: true },
  ];
}
