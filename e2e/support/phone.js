import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { repeatIgnoredTaps } from './taps.js';

export const BROWSER = {
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  // Every host but this machine is blocked.
  args: [
    '--host-resolver-rules=MAP foyer.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
  ],
};

/** A local server's address under a name that the browser does not trust. */
export const overPlainHttp = url => url.replace('127.0.0.1', 'foyer.test');

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
};

export const LAPTOP = {
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
};

/** How long a test waits for anything: a machine may be slow and busy. */
export const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 60_000);

export const launchBrowser = (args = []) =>
  chromium.launch({ ...BROWSER, args: [...BROWSER.args, ...args] });

/** A browser that keeps its storage in `folder`, so that it can be restarted. */
export async function launchWithProfile(folder, options) {
  const context = await chromium.launchPersistentContext(folder, options);
  repeatIgnoredTaps(context);
  return context;
}

/** What localStorage holds for a `server.newUser()` who is signed in. */
export const storedSession = ({ token, user }) => ({
  'foyer.token': token,
  'persist:foyer': JSON.stringify({ session: JSON.stringify({ user }) }),
});

/** Starts a context signed in as a `server.newUser()`, skipping Sign-in. */
export const signInAs = (context, as) =>
  context.addInitScript(stored => {
    // A new tab's blank page has no storage.
    if (window.location.protocol === 'about:') return;
    if (localStorage.getItem('persist:foyer')) return;
    Object.entries(stored).forEach(entry => localStorage.setItem(...entry));
  }, storedSession(as));

/**
 * A page in a phone-sized context of its own, closed when the test `t` ends.
 * An uncaught error in the app fails the test.
 */
export async function newPhone(t, browser, { as, ...options } = {}) {
  const context = await browser.newContext({ ...PHONE, ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  repeatIgnoredTaps(context);
  if (as) await signInAs(context, as);
  const crashes = [];
  context.on('weberror', crash => crashes.push(crash.error().stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(crashes, []);
  });
  return context.newPage();
}
