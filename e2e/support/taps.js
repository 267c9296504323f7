// The app ignores a tap on a control that has only just appeared, and says so
// in its log. A test is quicker than any person, so it then taps again.
import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 120;
const MAX_TRIES = 40;
const DOUBLE_TAP_MS = 200;

const ignored = new WeakMap();
let isWrapped = false;

function wrap(locators, name) {
  const once = locators[name];
  locators[name] = async function untilTaken(...given) {
    const context = this.page().context();
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const before = ignored.get(context);
      await once.apply(this, given);
      if (ignored.get(context) === before) return;
      await sleep(PAUSE_MS);
    }
    throw new Error(`${this} ignored ${MAX_TRIES} taps.`);
  };
}

/** From now on `click`, `tap` and `press` go on until the app takes them. */
export function repeatIgnoredTaps(context) {
  ignored.set(context, 0);
  context.on('console', line => {
    if (!line.text().startsWith('A tap came too soon')) return;
    ignored.set(context, ignored.get(context) + 1);
  });
  function wrapOnce(page) {
    if (isWrapped) return;
    isWrapped = true;
    const locators = Object.getPrototypeOf(page.locator('body'));
    for (const name of ['click', 'tap', 'press']) wrap(locators, name);
  }
  context.pages().forEach(wrapOnce);
  context.on('page', wrapOnce);
}

/** Looks at a control for a moment, then taps its spot twice, 200 ms apart. */
export async function doubleTap(locator) {
  await locator.scrollIntoViewIfNeeded();
  await sleep(600);
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  const spot = { x: x + width / 2, y: y + height / 2 };
  for (const delay of [0, DOUBLE_TAP_MS]) {
    await sleep(start + delay - Date.now());
    // Each carries its own time, as a finger's does when the phone is busy.
    const timestamp = (start + delay) / 1000;
    for (const type of ['mousePressed', 'mouseReleased']) {
      const press = { type, button: 'left', clickCount: 1, timestamp };
      await session.send('Input.dispatchMouseEvent', { ...spot, ...press });
    }
  }
  await session.detach();
}
