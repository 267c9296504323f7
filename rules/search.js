import anyAscii from 'any-ascii';

const BEYOND_ASCII = /[\u0080-\uffff]+/g;

/** The words of a text in lower-case ASCII, whatever its script or accents. */
export const searchWords = text =>
  text
    .normalize('NFC')
    .replace(BEYOND_ASCII, anyAscii)
    .toLowerCase()
    .replace(/['`]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

export const searchKey = (...texts) => searchWords(texts.join(' ')).join(' ');

/** A key matches when it holds every word of the query, in any order. */
export const keyMatches = (key, words) =>
  words.every(word => key.includes(word));
