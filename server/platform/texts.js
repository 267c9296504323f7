import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { timeSpan } from './timeSpan.js';

const FOLDER = new URL('../locales/', import.meta.url);

const namespacesOf = language =>
  Object.fromEntries(
    readdirSync(new URL(language, FOLDER)).map(file => [
      path.parse(file).name,
      JSON.parse(readFileSync(new URL(`${language}/${file}`, FOLDER))),
    ]),
  );

const texts = i18next.createInstance();
await texts.init({
  resources: { en: namespacesOf('en'), es: namespacesOf('es') },
  fallbackLng: 'en',
  // These are plain text; whoever puts them in HTML escapes them.
  interpolation: { escapeValue: false },
});
texts.services.formatter.add('span', timeSpan);

/**
 * The text under `namespace:key` in server/locales, in a user's language. In a
 * text, `{{when, span}}` words a value that `whenOf` made.
 */
export const translate = (locale, key, values) =>
  texts.t(key, { lng: locale, replace: values, count: values?.count });
