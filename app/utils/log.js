/* eslint-disable no-console -- a phone's and a browser's tools show the console */
const MAX_LINES = 200;

const lines = [];
const listeners = new Set();

function write(level, text) {
  const line = { at: new Date().toISOString(), level, text };
  lines.push(line);
  if (lines.length > MAX_LINES) lines.shift();
  listeners.forEach(listener => listener(line));
  console[level](text);
}

const describe = (what, error) =>
  error ? `${what}: ${error.message}\n${error.stack ?? ''}` : what;

/** The app's log. People share it, so keep names, addresses and codes out. */
export const log = {
  debug: what => write('debug', what),
  /** Something outside the app failed, and the app goes on. */
  warn: (what, error) => write('warn', describe(what, error)),
  /** A programming error. The user is told of it. */
  error: (what, error) => write('error', describe(what, error)),
};

/** Calls `listener({ at, level, text })` for each line, until the result is called. */
export function onLogLine(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const logText = () =>
  lines.map(({ at, level, text }) => `${at} ${level} ${text}`).join('\n');
