// The phone runs this too, so the large transliteration table is passed in as
// `toAscii` and never imported.
const BEYOND_ASCII = /[\u0080-\uffff]/;
// Accents, Hebrew and Arabic vowel points, and characters with no width.
const MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u200b-\u200f\u00ad]/g;
const APOSTROPHES = /['`´’ʼ]/g;
const WORD = /[a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3005\u3040-\ufdff]+/g;
const PLAIN_WORDS = /^[a-zA-Z0-9]+(?: [a-zA-Z0-9]+)*$/;
const TWO_LETTER_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

// Ends a key that was made before the table had loaded.
const LACKS_LATIN = '?';

const unchanged = text => text;

export const hasTable = toAscii => toAscii?.('я') === 'ya';

/** Lower case without accents, in the text's own script. */
export const simplify = text =>
  BEYOND_ASCII.test(text)
    ? text.normalize('NFKD').toLowerCase().replace(MARKS, '').replace(/ς/g, 'σ')
    : text.toLowerCase();

const wordsOf = text =>
  PLAIN_WORDS.test(text)
    ? text.toLowerCase()
    : (simplify(text.replace(APOSTROPHES, '')).match(WORD)?.join(' ') ?? '');

/**
 * The ways to type a text, each as words between spaces: in its own script, in
 * Latin letters, and with "ue" for "ü".
 */
export function spellingsOf(text, toAscii = unchanged) {
  if (!BEYOND_ASCII.test(text)) return [wordsOf(text)];
  const lower = text.normalize('NFC').toLowerCase();
  const long = lower.replace(/[äöüøå]/g, one => TWO_LETTER_SPELLINGS[one]);
  const spellings = [lower, toAscii(lower)];
  if (long !== lower) spellings.push(toAscii(long));
  return spellings
    .map(wordsOf)
    .filter((one, at, all) => all.indexOf(one) === at);
}

/**
 * What a guest is found by, as one line:
 * ` jo muller / jo mueller | 1042 / k7m2pq <jo@example.com>`.
 * `terms` are other texts, such as door answers and an order's reference.
 * `oldKey` is a key that 0.1.0 stored, which holds the name in Latin letters.
 */
export function guestKey(
  { name, emails = [], terms = [], oldKey },
  toAscii = unchanged,
) {
  const names = spellingsOf(name ?? '', toAscii);
  if (oldKey && BEYOND_ASCII.test(names[0])) names.push(oldKey.trim());
  let key = ` ${names.join(' / ')} |`;
  for (const term of terms) {
    if (term) key += ` ${spellingsOf(String(term), toAscii).join(' / ')} /`;
  }
  for (const email of emails) {
    if (email) key += ` <${simplify(email)}>`;
  }
  const needsTable = !oldKey && BEYOND_ASCII.test(names[0]);
  return needsTable && !hasTable(toAscii) ? key + LACKS_LATIN : key;
}

export const lacksLatin = key => key.endsWith(LACKS_LATIN);

/** Such a key with its name in Latin letters too. */
export function withLatin(key, toAscii) {
  const [name] = key.split(/[/|]/, 1);
  return ` ${wordsOf(toAscii(name))} /${key.slice(0, -1)}`;
}
