let anyAscii = null;

/** Text in Latin letters. It stays as it is until the table has loaded. */
export const toAscii = text => anyAscii?.(text) ?? text;

/** The table is larger than the door's whole code, so it comes after the list. */
export async function loadTransliteration() {
  anyAscii ??= (await import('any-ascii')).default;
}
