// The server has one thread. One caller's many costly requests would keep it,
// and its memory, from every door. So each caller has a few under way at once,
// and between two of them the thread is free for as long as the first took it.
import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import pLimit from 'p-limit';
import { callerOf } from './callers.js';
import { Refusal } from './errors.js';

export const TURNS = { atOnce: 4, waiting: 500 };
const SCAN_BYTES = 8 * 1024;
const MAX_REST_MS = 1000;
// Frees the place of a request whose client left, should it never be answered.
const ABANDONED_MS = 30_000;

function goesStraightIn({ method, headers, routeOptions: { config, schema } }) {
  const isPageOrPicture = !schema?.summary || config.rateLimit === false;
  const isSmall =
    !headers['transfer-encoding'] && !(headers['content-length'] > SCAN_BYTES);
  // Scans and their like. Many phones may share an account.
  if (isPageOrPicture || (config.volunteers && isSmall)) return true;
  // Uploads and signing in have queues of their own.
  const isUpload = headers['content-type']?.startsWith('multipart/');
  return method === 'POST' && (isUpload || (config.public && isSmall));
}

async function rest() {
  const start = performance.now();
  await nextTurn();
  await nextTurn();
  const ms = performance.now() - start;
  if (ms > 1) await pause(Math.min(ms, MAX_REST_MS));
}

export function takeTurns(app) {
  const lines = new Map();
  app.decorateRequest('turn', null);

  function lineOf(caller) {
    if (!lines.has(caller))
      lines.set(caller, {
        places: pLimit(TURNS.atOnce),
        starts: pLimit(1),
        size: 0,
      });
    return lines.get(caller);
  }

  // Before the body is read, so that a request that waits holds no memory.
  app.addHook('preParsing', (request, reply, payload, done) => {
    if (goesStraightIn(request)) return done();
    const caller = callerOf(request);
    const line = lineOf(caller);
    if (line.size >= TURNS.waiting)
      return done(
        new Refusal(429, 'busy', 'Too many requests at once. Try again.'),
      );
    line.size += 1;
    const occupy = leave => {
      if (request.raw.socket.destroyed) return leave();
      request.turn = { line, leave };
      reply.raw.once('close', () => {
        if (request.turn) setTimeout(leave, ABANDONED_MS).unref();
      });
      return done();
    };
    line
      .places(() => new Promise(occupy))
      .then(() => {
        line.size -= 1;
        if (line.size === 0) lines.delete(caller);
      });
    return undefined;
  });

  app.addHook('preValidation', ({ turn }, reply, done) => {
    if (!turn) done();
    else
      turn.line.starts(() => {
        const rested = rest();
        done();
        return rested;
      });
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const { turn, raw } = request;
    request.turn = null;
    // An export does its work as it is read.
    if (turn && payload?.pipe && !raw.socket.destroyed) {
      const leave = () => {
        raw.socket.off('close', leave);
        turn.leave();
      };
      raw.socket.once('close', leave);
      reply.raw.once('finish', leave);
    } else turn?.leave();
    done();
  });
}
