// Plain http has no service worker, and the development server builds none.
export const hasOfflineCopy =
  Boolean(navigator.serviceWorker) && process.env.NODE_ENV === 'production';

/** Has the service worker fetch the whole app, or its newest version. */
export function fetchOfflineCopy() {
  if (!hasOfflineCopy) return;
  navigator.serviceWorker
    .register('/app/sw.js', { scope: '/' })
    .then(registration => registration.update())
    // Offline, or in a private window. The app runs all the same.
    .catch(() => {});
}
