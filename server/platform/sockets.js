import { EventEmitter } from 'node:events';
import websocket from '@fastify/websocket';
import { check } from '../../rules/fields.js';
import { Refusal, malformed } from './errors.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
const MAX_MESSAGES_PER_BEAT = 600;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const BEAT_MS = 30_000;

/**
 * The one WebSocket, at /ws?token=. Messages are JSON with a `type`. A client
 * is `{ user, sessionId, send(message), close(), onClose(listener) }`.
 */
export function createSockets({ config, log }) {
  const handlers = new Map();
  const lifecycle = new EventEmitter();

  async function dispatch(client, data) {
    let message;
    try {
      message = JSON.parse(data);
    } catch {
      throw new Refusal(400, 'malformed', 'A message must be JSON.');
    }
    const handler = handlers.get(message?.type);
    if (!handler) throw malformed({ type: { problem: 'invalid' } });
    const { value, fields } = check(handler.schema, message);
    if (fields) throw malformed(fields);
    await handler.handle(client, value);
  }

  function report(client, err) {
    if (!(err instanceof Refusal)) log.error({ err }, 'A message failed');
    const { word, message, fields } =
      err instanceof Refusal
        ? err
        : { word: 'server_error', message: 'The server could not do that.' };
    client.send({ type: 'error', error: word, message, fields });
  }

  function accept(socket, request) {
    const client = {
      user: request.user,
      sessionId: request.sessionId,
      /** Takes a message, or its JSON when many clients get the same one. */
      send(message) {
        // A client this far behind catches up over HTTP when it reconnects.
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else if (typeof message === 'string') socket.send(message);
        else socket.send(JSON.stringify(message));
      },
      close: () => socket.close(),
      onClose(listener) {
        if (socket.readyState === socket.CLOSED) listener();
        else socket.once('close', listener);
      },
    };
    socket.setMaxListeners(0);

    let isAlive = true;
    let messagesThisBeat = 0;
    const beat = setInterval(() => {
      if (!isAlive) socket.terminate();
      isAlive = false;
      messagesThisBeat = 0;
      socket.ping();
    }, BEAT_MS);
    socket.on('pong', () => {
      isAlive = true;
    });
    client.onClose(() => clearInterval(beat));

    // One message at a time, so that a `join` is done before what follows it.
    let turn = Promise.resolve();
    socket.on('message', data => {
      messagesThisBeat += 1;
      if (config.rateLimits && messagesThisBeat > MAX_MESSAGES_PER_BEAT) {
        report(client, new Refusal(429, 'rate_limited', 'Too many messages.'));
        return;
      }
      turn = turn
        .then(() => dispatch(client, data))
        .catch(error => report(client, error));
    });
    lifecycle.emit('connect', client);
  }

  return {
    on: (type, schema, handle) => handlers.set(type, { schema, handle }),
    onConnect: listener => lifecycle.on('connect', listener),
    async serve(app) {
      await app.register(websocket, {
        options: { maxPayload: MAX_MESSAGE_BYTES },
      });
      app.get(
        '/ws',
        { websocket: true, config: { tokenInQuery: true } },
        accept,
      );
    },
  };
}
