import { maybeCompleteAuthSession } from 'expo-web-browser';

// A service worker keeps the app on the phone. A new version is fetched in the
// background and takes over only here, before anything is on screen.
const PAGE_LOCK = 'foyer.page';
const TAKEOVER_MS = 3000;

const { serviceWorker, locks, storage } = navigator;
// Offline, or in a private window. The app runs all the same.
const ignore = () => {};

async function switchToNewVersion() {
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (!waiting) return false;
  // Another tab still needs the files of the version that it runs.
  const { held } = await locks.query();
  if (held.some(lock => lock.name === PAGE_LOCK)) return false;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  return new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(resolve, TAKEOVER_MS, false);
  });
}

function keepOnPhone() {
  const forever = () => new Promise(ignore);
  locks.request(PAGE_LOCK, { mode: 'shared' }, forever).catch(ignore);
  // Otherwise a browser that is short of space may drop the outbox. Some
  // WebKit browsers cannot be asked.
  storage?.persist?.().catch(ignore);
  const fetchLatest = () =>
    serviceWorker
      .register('/app/sw.js', { scope: '/' })
      .then(registration => registration.update())
      .catch(ignore);
  fetchLatest();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) fetchLatest();
  });
}

export async function launch(start) {
  // A sign-in pop-up only hands its answer to the page that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;
  // Plain http has no service worker, and the development server builds none.
  if (!serviceWorker || process.env.NODE_ENV !== 'production') {
    start();
  } else if (await switchToNewVersion().catch(ignore)) {
    window.location.reload();
  } else {
    start();
    keepOnPhone();
  }
}
