export function onUncaughtError(listener) {
  // Without an `error` it is the browser's own notice, or an extension's.
  window.addEventListener('error', ({ error }) => error && listener(error));
  window.addEventListener('unhandledrejection', ({ reason }) =>
    listener(reason),
  );
}
