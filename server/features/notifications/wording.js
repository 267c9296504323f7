import { translate } from '../../platform/texts.js';

/**
 * The `title` and `body` under the key `text` of server/locales. With
 * `hasOwnBody` the body is null: it is a fan-out's, stored once for everyone.
 */
export const worded = (locale, { text, values, hasOwnBody }) => ({
  title: translate(locale, `${text}.title`, values),
  body: hasOwnBody ? null : translate(locale, `${text}.body`, values),
});

/** As `worded`, but each text is worked out once. */
export function wordedOnce() {
  const known = new Map();
  return (locale, wording) => {
    const key = locale + JSON.stringify(wording);
    if (!known.has(key)) known.set(key, worded(locale, wording));
    return known.get(key);
  };
}
