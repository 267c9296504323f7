import { BUS_GAP } from '../../platform/database/bus.js';
import { USER_CHANGED } from './sessions.js';

/** Keeps each socket's user current, and closes it when its session ends. */
export function followSessions({ bus, log, sessions, sockets }) {
  const clientsByUser = new Map();

  async function review(client) {
    try {
      const user = await sessions.userOf(client.sessionId);
      if (user) client.user = user;
      else client.close();
    } catch (err) {
      log.warn({ err }, "A socket's session could not be checked");
      client.close();
    }
  }

  sockets.onConnect(client => {
    const userId = client.user.id;
    const clients = clientsByUser.get(userId) ?? new Set();
    clientsByUser.set(userId, clients.add(client));
    client.onClose(() => {
      clients.delete(client);
      if (clients.size === 0) clientsByUser.delete(userId);
    });
    // The session may have ended during the handshake.
    review(client);
  });
  bus.subscribe(USER_CHANGED, ({ userId }) =>
    clientsByUser.get(userId)?.forEach(review),
  );
  bus.subscribe(BUS_GAP, () =>
    clientsByUser.forEach(clients => clients.forEach(review)),
  );
}
