import anyAscii from 'any-ascii';

/** The words of a text in lower-case ASCII, whatever its script or accents. */
export const searchWords = text =>
  anyAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/['`]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

export const searchKey = (...texts) => searchWords(texts.join(' ')).join(' ');

/** A key matches when it holds every word of the query, in any order. */
export const keyMatches = (key, words) =>
  words.every(word => key.includes(word));
