// An order's reference is read aloud and typed at a bank, so its letters
// resemble no digit and, with no vowel among them, spell no word or name.
import { customAlphabet } from 'nanoid';

const LETTERS = 'CDFGHJKMPRTWXY';
const letters = customAlphabet(LETTERS, 4);
const digits = customAlphabet('0123456789', 4);
const REFERENCE = new RegExp(`[${LETTERS}]{4}\\d{4}`, 'g');

export const newReference = () => letters() + digits();

/** What could be references in a text, in any case and split anywhere. */
export const findReferences = text =>
  text
    .toUpperCase()
    .replace(/[\s.\p{Pd}]/gu, '')
    .match(REFERENCE) ?? [];
