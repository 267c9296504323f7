import { readFileSync } from 'node:fs';
import { faultsOn, savePicture } from './audit.js';

const readApp = file =>
  readFileSync(new URL(`../../app/${file}`, import.meta.url), 'utf8');

/** Each route's path, from the source: Node cannot import the screens. */
export const PATHS = Object.fromEntries(
  [
    ...readApp('navigation/routes.js').matchAll(
      /route\(\s*'(\w+)',\s*'(.*?)'/g,
    ),
  ].map(([, name, path]) => [name, path]),
);

/**
 * Leads a page through one route. Each `stop` adds to `faults`, and saves a
 * picture if there is a `folder`. Words are `namespace:key`s, or literal.
 */
export function guide(page, route, { locale, faults, folder, whole }) {
  function say(words) {
    const [, namespace, key] = words.match(/^(\w+):([\w.]+)$/) ?? [];
    if (!key) return words;
    const texts = readApp(`locales/${locale}/${namespace}.json`);
    return key.split('.').reduce((it, part) => it[part], JSON.parse(texts));
  }
  const named = (role, words) =>
    page.getByRole(role, { name: say(words), exact: true }).last();
  const control = (words, role = 'button') => named(role, words);
  const visible = found => found.filter({ visible: true }).first();
  return {
    page,
    control,
    tap: (words, role) => control(words, role).click(),
    fill: (words, text) =>
      visible(
        page
          .getByLabel(say(words), { exact: true })
          .and(page.locator('input, textarea')),
      ).fill(text),
    // As the browser's Back button would: much quicker than loading the app.
    go: ids =>
      page.evaluate(
        path => {
          window.history.replaceState(null, '', path);
          window.dispatchEvent(new PopStateEvent('popstate'));
        },
        `/app/${[ids].flat().reduce((path, id) => path.replace(/:\w+\??/, id), PATHS[route])}`,
      ),
    async stop(words, state) {
      await visible(page.getByText(say(words))).waitFor();
      await named('progressbar', 'common:loading').waitFor({ state: 'hidden' });
      const name = state ? `${route}-${state}` : route;
      faults.push(...(await faultsOn(page)).map(it => `${name}: ${it}`));
      if (folder) await savePicture(page, folder, name, { whole });
    },
  };
}
