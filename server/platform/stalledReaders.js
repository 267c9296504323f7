// An answer stays in memory until its client has read it.
import { callerOf } from './callers.js';

export const UNREAD_LIMITS = { stallMs: 30_000, bytes: 64 * 1024 * 1024 };
// The system's socket buffer takes an answer of this size at once.
const SMALL_BYTES = 8 * 1024;
// What a streamed answer holds while it waits: a page of rows, and its buffers.
const STREAM_BYTES = 1024 * 1024;

const sizeOf = payload =>
  payload?.pipe ? STREAM_BYTES : Buffer.byteLength(payload ?? '');

/**
 * Closes a connection that reads nothing for a while. When unread answers fill
 * their share of memory, the caller who has most loses their oldest.
 */
export function dropStalledReaders(app) {
  const callers = new Map();
  let total = 0;

  function hold(key, socket, bytes) {
    const caller = callers.get(key) ?? { bytes: 0, answers: new Set() };
    const answer = {
      socket,
      release() {
        if (!caller.answers.delete(answer)) return;
        caller.bytes -= bytes;
        total -= bytes;
        if (caller.answers.size === 0) callers.delete(key);
        socket.off('close', answer.release);
      },
    };
    callers.set(key, caller);
    caller.answers.add(answer);
    caller.bytes += bytes;
    total += bytes;
    // An answer that is queued behind another hears nothing of the close.
    socket.setMaxListeners(0).once('close', answer.release);
    return answer;
  }

  function makeRoom() {
    while (total > UNREAD_LIMITS.bytes) {
      const largest = [...callers.values()].reduce((a, b) =>
        b.bytes > a.bytes ? b : a,
      );
      const [oldest] = largest.answers;
      oldest.release();
      oldest.socket.destroy();
    }
  }

  app.addHook('onSend', (request, reply, payload, done) => {
    const { socket } = request.raw;
    // The web app's files are read from the disk as they are sent.
    const isFile = payload?.pipe && !request.routeOptions.schema?.summary;
    const bytes = isFile ? SMALL_BYTES : sizeOf(payload);
    if (bytes >= SMALL_BYTES && !socket.destroyed) {
      reply.raw.setTimeout(UNREAD_LIMITS.stallMs, () => socket.destroy());
      reply.raw.once('finish', hold(callerOf(request), socket, bytes).release);
      makeRoom();
    }
    done();
  });
}
