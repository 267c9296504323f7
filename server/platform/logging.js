import { outageOf } from './database/outage.js';

const OUTAGE_LINE_EVERY_MS = 10_000;
const quietUntil = new Map();

function logMethod(given, write) {
  // @fastify/compress logs this, with no code, when a client stops a download.
  if (given[0]?.message === 'premature close') return;
  // An outage fails every request and job alike: one line speaks for them all.
  const word = outageOf(given[0]?.err);
  if (word) {
    if (performance.now() < quietUntil.get(word)) return;
    quietUntil.set(word, performance.now() + OUTAGE_LINE_EVERY_MS);
  }
  write.apply(this, given);
}

// A log on a full disk loses lines, and must not end the server.
process.stdout.on('error', () => {});

export const loggerOptions = {
  level: 'warn',
  stream: process.stdout,
  hooks: { logMethod },
  serializers: {
    // A query may hold a session token, and a database error a row's values.
    req: request => ({
      method: request.method,
      path: request.url.split('?')[0],
    }),
    err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
  },
};
