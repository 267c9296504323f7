/** React Native's own handler ends the app, and with it a working door. */
export function onUncaughtError(listener) {
  const showInDevelopment = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    if (process.env.NODE_ENV !== 'production')
      showInDevelopment(error, isFatal);
  });
}
