import { maybeCompleteAuthSession } from 'expo-web-browser';
import { fetchOfflineCopy, hasOfflineCopy } from './offlineCopy.web';

// A service worker keeps the app on the phone. A new version is fetched in the
// background and takes over only here, before anything is on screen.
const PAGE_LOCK = 'foyer.page';
const TAKEOVER_MS = 3000;
const LIST_FIRST_MS = 20_000;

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

// The browser fetches the page's icons once it has loaded. Such a request wakes
// the old worker just as it stops, and Chromium may then hang on the next reload.
async function withoutIconRequests(work) {
  const links = [...document.querySelectorAll('[rel*=icon], [rel=manifest]')];
  const blank = document.createElement('link');
  Object.assign(blank, { rel: 'icon', href: 'data:,' });
  links.forEach(link => link.remove());
  document.head.append(blank);
  const isLeaving = await work().catch(ignore);
  if (!isLeaving) blank.replaceWith(...links);
  return isLeaving;
}

function keepOnPhone() {
  const forever = () => new Promise(ignore);
  locks.request(PAGE_LOCK, { mode: 'shared' }, forever).catch(ignore);
  // Otherwise a browser that is short of space may drop the outbox. Some
  // WebKit browsers cannot be asked.
  storage?.persist?.().catch(ignore);
  // At a door the list comes first, and the door says when it has it.
  const isAtDoor = window.location.pathname.startsWith('/app/doors/');
  setTimeout(fetchOfflineCopy, isAtDoor ? LIST_FIRST_MS : 0);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) fetchOfflineCopy();
  });
}

export async function launch(start) {
  // A sign-in pop-up only hands its answer to the page that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;
  if (!hasOfflineCopy) {
    start();
  } else if (
    serviceWorker.controller &&
    (await withoutIconRequests(switchToNewVersion))
  ) {
    window.location.reload();
  } else {
    start();
    keepOnPhone();
  }
}
