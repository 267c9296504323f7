import { EventEmitter } from 'node:events';
import websocket from '@fastify/websocket';
import pLimit from 'p-limit';
import { isUuid } from '../../rules/fields.js';
import { Refusal, bodyOf, forbidden, malformed, refusalFor } from './errors.js';
import { readInput } from './input.js';

export const MAX_MESSAGE_BYTES = 16 * 1024;
export const MAX_MESSAGES_PER_BEAT = 600;
export const MAX_SOCKETS_PER_ACCOUNT = 200;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
export const MAX_UNSENT_BYTES_PER_ACCOUNT = 32 * 1024 * 1024;
const BEAT_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return undefined;
  }
}

// An account that joined by QR has no address.
const mayUse = (user, type) => user.email !== null || type.startsWith('door.');

/** A message encoded once, for many clients. */
export const frameOf = message => Buffer.from(JSON.stringify(message));

/**
 * The one WebSocket, at /ws?token=. Messages are JSON with a `type`. A client
 * is `{ user, sessionId, send(message), close(), onClose(listener) }`.
 */
export function createSockets({ config, log }) {
  const handlers = new Map();
  const clientsByUser = new Map();
  const lifecycle = new EventEmitter();

  async function dispatch(client, message) {
    if (message === undefined) {
      throw new Refusal(400, 'malformed', 'A message must be JSON.');
    }
    const handler = handlers.get(message?.type);
    if (!handler) throw malformed({ type: { problem: 'invalid' } });
    if (!mayUse(client.user, message.type)) {
      throw forbidden('This account may only work its door.');
    }
    const { value, error } = readInput(handler.schema, message);
    if (error) throw error;
    await handler.handle(client, value);
  }

  /** Lists a client while it is open, and gives how many its user has. */
  function enrol(client) {
    const userId = client.user.id;
    const clients = clientsByUser.get(userId) ?? new Set();
    clientsByUser.set(userId, clients.add(client));
    client.onClose(() => {
      clients.delete(client);
      if (clients.size === 0) clientsByUser.delete(userId);
    });
    return clients.size;
  }

  function isTooFarBehind(client) {
    const unsent = client.unsentBytes();
    if (unsent === 0) return false;
    const ofAccount = [...(clientsByUser.get(client.user.id) ?? [])].reduce(
      (sum, each) => sum + each.unsentBytes(),
      0,
    );
    return (
      unsent > MAX_UNSENT_BYTES || ofAccount > MAX_UNSENT_BYTES_PER_ACCOUNT
    );
  }

  function accept(socket, request) {
    const client = {
      user: request.user,
      sessionId: request.sessionId,
      /** Takes a message, or its `frameOf`. */
      send(message) {
        // A client this far behind catches up over HTTP when it reconnects.
        if (isTooFarBehind(client)) socket.terminate();
        else if (!Buffer.isBuffer(message))
          socket.send(JSON.stringify(message));
        else socket.send(message, { binary: false });
      },
      unsentBytes: () =>
        socket.readyState === socket.OPEN ? socket.bufferedAmount : 0,
      close: () => socket.close(),
      onClose(listener) {
        if (socket.readyState === socket.CLOSED) listener();
        else socket.once('close', listener);
      },
    };
    socket.setMaxListeners(0);

    function report(error, message) {
      const refusal = refusalFor(error, log);
      // So that the client can tell which of its messages it was.
      const about = isUuid(message?.id) && { id: message.id };
      client.send({ type: 'error', ...about, ...bodyOf(refusal) });
      return refusal;
    }
    function turnAway(word, message) {
      report(new Refusal(429, word, message));
      socket.close(TRY_AGAIN_LATER);
    }

    if (enrol(client) > MAX_SOCKETS_PER_ACCOUNT) {
      turnAway(
        'too_many_sockets',
        `An account may hold ${MAX_SOCKETS_PER_ACCOUNT} sockets at most.`,
      );
      return;
    }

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
    const inTurn = pLimit(1);
    socket.on('message', data => {
      if (socket.readyState !== socket.OPEN) return;
      messagesThisBeat += 1;
      if (config.rateLimits && messagesThisBeat > MAX_MESSAGES_PER_BEAT) {
        turnAway('rate_limited', 'Too many messages.');
        return;
      }
      const message = parse(data);
      // Out of turn: a slow database must not look like a dead network.
      if (message?.type === 'ping') {
        client.send({ type: 'pong' });
        return;
      }
      inTurn(dispatch, client, message).catch(error => {
        // A client asks for everything again on a new socket, and only then.
        const { statusCode } = report(error, message);
        if (statusCode === 503) socket.close(TRY_AGAIN_LATER);
      });
    });
    lifecycle.emit('connect', client);
  }

  return {
    on: (type, schema, handle) => handlers.set(type, { schema, handle }),
    onConnect: listener => lifecycle.on('connect', listener),
    clientsOf: userId => [...(clientsByUser.get(userId) ?? [])],
    clients: () => [...clientsByUser.values()].flatMap(clients => [...clients]),
    enable: app =>
      app.register(websocket, {
        options: { maxPayload: MAX_MESSAGE_BYTES },
        // A bad frame is the client's fault, and ws has told it which.
        errorHandler(err, socket) {
          if (err.code?.startsWith('WS_ERR_')) return;
          log.error({ err }, 'A socket failed');
          socket.terminate();
        },
      }),
    serve(app) {
      app.get(
        '/ws',
        { websocket: true, config: { tokenInQuery: true, volunteers: true } },
        accept,
      );
    },
  };
}
