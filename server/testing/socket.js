import { on, once } from 'node:events';
import WebSocket from 'ws';

/** A connected socket. `next(type)` waits for a message, skipping other types. */
export async function openSocket(t, url, { token }) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/ws?token=${token}`,
  );
  const messages = on(socket, 'message', {
    signal: AbortSignal.timeout(60_000),
  });
  t.after(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    send: message => socket.send(JSON.stringify(message)),
    async next(type) {
      for (;;) {
        const message = JSON.parse((await messages.next()).value[0]);
        if (!type || message.type === type) return message;
      }
    },
  };
}
