export { default as toAscii } from 'any-ascii';

/** A phone's bundle already holds the table. */
export const loadTransliteration = async () => {};
