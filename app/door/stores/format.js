/** The layout of keys and values in app/door/keys.js. Raise it to migrate. */
export const FORMAT_VERSION = 1;
export const STORE_NAME = 'foyer-door';

/** Keys are ASCII, so this sorts after every key with the prefix. */
export const endOf = prefix => `${prefix}\x7f`;
