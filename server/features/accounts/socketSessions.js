import { BUS_GAP } from '../../platform/database/bus.js';
import { USER_CHANGED } from './sessions.js';

/** Keeps each socket's user current, and closes it when its session ends. */
export function followSessions({ bus, log, sessions, sockets }) {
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

  // The session may have ended during the handshake.
  sockets.onConnect(review);
  bus.subscribe(USER_CHANGED, ({ userId }) =>
    sockets.clientsOf(userId).forEach(review),
  );
  bus.subscribe(BUS_GAP, () => sockets.clients().forEach(review));
}
