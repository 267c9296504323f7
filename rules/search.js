// Search for the server, with the transliteration table. The app imports from
// search/ instead, which keeps the table out of its first load.
import anyAscii from 'any-ascii';
import { guestKey as keyWith } from './search/keys.js';
import { createSearchIndex as indexWith } from './search/searchIndex.js';

export { isSearchable } from './search/patterns.js';

export const guestKey = parts => keyWith(parts, anyAscii);
export const createSearchIndex = () => indexWith(anyAscii);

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
