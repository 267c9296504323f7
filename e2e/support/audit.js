import path from 'node:path';
import axe from 'axe-core';

// A thumb needs 44 points. For a laptop's pointer, WCAG asks for 24.
const minTargetOn = page => (page.viewportSize().width < 1000 ? 44 : 24);
const MAX_PICTURE_HEIGHT = 2400;

// These three run in the page.
async function seriousFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function layoutFaults(minTarget) {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      it => it.checkVisibility() && !it.closest('[aria-hidden=true], [inert]'),
    );
  const nameOf = it => it.ariaLabel ?? it.textContent.slice(0, 60);
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const small = shown(
    `a, button, input, textarea, ${roles.map(role => `[role=${role}]`)}`,
  ).filter(it => Math.min(it.offsetWidth, it.offsetHeight) < minTarget);
  // A ScrollView hides what sticks out sideways, so that counts as well.
  const wide = shown('html, div').filter(
    it =>
      it.scrollWidth > it.clientWidth + 1 &&
      (it.tagName === 'HTML' || getComputedStyle(it).overflowY === 'auto'),
  );
  // What the icon font shows for a name that its subset lacks.
  const missing = [...document.querySelectorAll('[aria-hidden=true]')].filter(
    it => it.textContent === '?',
  );
  return [
    ...missing.map(it => `missing icon: ${nameOf(it.parentElement)}`),
    ...small.map(it => `small target: ${nameOf(it)}`),
    ...wide.map(it => `scrolls sideways: ${nameOf(it)}`),
  ];
}

const heightOutOfView = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter(it => getComputedStyle(it).overflowY === 'auto')
      .map(it => it.scrollHeight - it.clientHeight),
  );

/** Lets `faultsOn` work in this page, from its next load. */
export const prepareAudit = page => page.addInitScript(axe.source);

/** What axe-core calls serious or critical, small targets, and sideways scroll. */
export const faultsOn = async page => [
  ...(await page.evaluate(seriousFaults)),
  ...(await page.evaluate(layoutFaults, minTargetOn(page))),
];

/** Saves a screenshot. With `whole`, the window grows to show what scrolls. */
export async function savePicture(page, folder, name, { whole }) {
  const size = page.viewportSize();
  const more = whole ? await page.evaluate(heightOutOfView) : 0;
  const height = Math.min(size.height + more, MAX_PICTURE_HEIGHT);
  await page.setViewportSize({ ...size, height });
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
  await page.setViewportSize(size);
}
