import { BUS_GAP } from '../../platform/database/bus.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { notificationView, selectNotifications } from './queries.js';

/** Passes each push to those of its user's sockets that this process holds. */
export function deliverOverSockets({ bus, db, push, sockets }) {
  push.onReceive(async stored => {
    const ids = stored
      .filter(({ userId }) => sockets.clientsOf(userId).length > 0)
      .map(({ id }) => id);
    if (ids.length === 0) return;
    const rows = await selectNotifications(db)
      .where(isAnyOf(db, 'n.id', ids))
      .execute();
    for (const row of rows) {
      for (const client of sockets.clientsOf(row.userId)) {
        const notification = notificationView(row, client.user);
        client.send({ type: 'notification', notification });
      }
    }
  });
  bus.subscribe(BUS_GAP, () => {
    for (const client of sockets.clients()) {
      client.send({ type: 'notifications.missed' });
    }
  });
}
