// The server has one thread. One caller's many costly requests would keep it,
// and its memory, from every door. So each caller has a few under way at once,
// which start one by one, and after any scans (see giveWay.js).
import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import { callerOf } from './callers.js';
import { Refusal } from './errors.js';
import { beginScan, scansFirst } from './giveWay.js';

// Many phones may share an account, so its scans have a wide line of their own.
export const TURNS = { atOnce: 4, scansAtOnce: 64, waiting: 500 };
const SCAN_BYTES = 8 * 1024;
const HEAD_START_MS = 100;
// Frees the place of a request whose client left, should it never be answered.
const ABANDONED_MS = 30_000;

const isSmall = headers =>
  !headers['transfer-encoding'] && !(headers['content-length'] > SCAN_BYTES);

function goesStraightIn({ method, headers }, { config, schema }) {
  const isPageOrPicture = !schema?.summary || config.rateLimit === false;
  if (isPageOrPicture) return true;
  // Uploads and signing in have queues of their own.
  const isUpload = headers['content-type']?.startsWith('multipart/');
  return method === 'POST' && (isUpload || (config.public && isSmall(headers)));
}

// Besides their own account, scans are all that is open to volunteers.
const isScan = ({ headers }, { config, url }) =>
  config.volunteers && !url.startsWith('/me') && isSmall(headers);

/** A line for each caller, of which the first `places` requests are under way. */
function createLines(places) {
  const lines = new Map();
  return {
    /** Calls `enter(line)` once it has a place, or gives false if the line is full. */
    join(caller, enter) {
      const line = lines.get(caller) ?? {
        caller,
        size: 0,
        waiting: [],
        latest: [],
      };
      if (line.size >= TURNS.waiting) return false;
      lines.set(caller, line);
      line.size += 1;
      if (line.size > places) line.waiting.push(enter);
      else enter(line);
      return true;
    },
    leave(line) {
      line.size -= 1;
      if (line.size === 0) lines.delete(line.caller);
      line.waiting.shift()?.(line);
    },
  };
}

/**
 * Each start has a turn of the event loop to itself. It also waits a little for
 * the answer to the last request but one: on PostgreSQL the work comes with a
 * query's rows, and those of four requests would come together.
 */
function startInOrder(turn, start) {
  const { line } = turn;
  const [last, lastButOne] = line.latest;
  async function startWhenDue() {
    if (last) await last.started.then(nextTurn);
    if (lastButOne)
      await Promise.race([lastButOne.answered, pause(HEAD_START_MS)]);
    await scansFirst();
    start();
  }
  const answered = new Promise(resolve => {
    turn.onAnswer = resolve;
  });
  line.latest = [{ started: startWhenDue(), answered }, last];
}

export function takeTurns(app) {
  const scanLines = createLines(TURNS.scansAtOnce);
  const otherLines = createLines(TURNS.atOnce);
  app.decorateRequest('turn', null);

  // Before the body is read, so that a request that waits holds no memory.
  app.addHook('preParsing', (request, reply, payload, done) => {
    const { routeOptions } = request;
    if (goesStraightIn(request, routeOptions)) return done();
    const lines = isScan(request, routeOptions) ? scanLines : otherLines;
    function enter(line) {
      let leaving;
      // Not at once: on SQLite a request is often answered before the next is
      // read, and a whole flood would find its line empty.
      const leave = () => {
        leaving ??= setImmediate(lines.leave, line);
      };
      if (request.raw.socket.destroyed) return leave();
      request.turn = { line, leave, isScan: lines === scanLines };
      reply.raw.on('close', () => {
        if (request.turn) setTimeout(leave, ABANDONED_MS).unref();
      });
      return done();
    }
    if (lines.join(callerOf(request), enter)) return undefined;
    return done(
      new Refusal(429, 'busy', 'Too many requests at once. Try again.'),
    );
  });

  app.addHook('preValidation', ({ turn }, reply, done) => {
    if (!turn) done();
    else if (turn.isScan) {
      turn.onAnswer = beginScan();
      done();
    } else startInOrder(turn, done);
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const { turn, raw } = request;
    request.turn = null;
    turn?.onAnswer?.();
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
