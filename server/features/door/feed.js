import { setTimeout as pause } from 'node:timers/promises';
import { id, object } from '../../../rules/fields.js';
import { BUS_GAP } from '../../platform/database/bus.js';
import { findEvent } from '../events/queries.js';
import {
  STAFF_CHANGED,
  requireStaff,
  rolesAt,
  runsDoor,
} from '../staff/roles.js';
import { TICKETS_CHANGED } from '../tickets/writer.js';
import { markOf, readHead } from '../tickets/marks.js';
import { cursorAt, readCursor } from './cursors.js';
import { listPage } from './list.js';

// Changes that come faster than this share a push.
const PUSH_GAP_MS = 50;
const ROWS_PER_PUSH = 500;

const aboutEvent = object({ eventId: id().required() });

/** Pushes each event's changed rows to the doors that watch it. */
export function feedDoors({ db, bus, sockets, log }) {
  const feeds = new Map();

  async function headCursor(eventId) {
    const head = await readHead(db, eventId);
    return cursorAt(head.version, markOf(head));
  }

  function leave(client, eventId) {
    const feed = feeds.get(eventId);
    feed?.clients.delete(client);
    if (feed?.clients.size === 0) feeds.delete(eventId);
  }

  function dismiss(client, eventId) {
    leave(client, eventId);
    client.send({ type: 'door.stale', eventId });
  }

  async function push(feed) {
    const { eventId, cursor } = feed;
    const page = await listPage(db, eventId, { cursor, limit: ROWS_PER_PUSH });
    // After a flood the phones fetch the rest, each at its own pace.
    feed.cursor = page.more ? await headCursor(eventId) : page.cursor;

    const clients = [...feed.clients];
    const roles = await rolesAt(
      db,
      page.event,
      clients.map(({ user }) => user.id),
    );
    const from = readCursor(cursor).position;
    const json = JSON.stringify({
      type: 'door.changes',
      eventId,
      from,
      ...page,
    });
    for (const client of clients) {
      if (runsDoor(roles.get(client.user.id))) client.send(json);
      else dismiss(client, eventId);
    }
  }

  async function wake({ eventId }) {
    const feed = feeds.get(eventId);
    if (!feed) return;
    feed.isBehind = true;
    if (feed.isPushing) return;
    feed.isPushing = true;
    try {
      while (feed.isBehind && feed.clients.size > 0) {
        feed.isBehind = false;
        await push(feed);
        await pause(PUSH_GAP_MS);
      }
    } catch (err) {
      if (!err.word) log.warn({ err }, 'A push to the doors failed');
      for (const client of feed.clients) dismiss(client, eventId);
    }
    feed.isPushing = false;
  }

  sockets.on('door.watch', aboutEvent, async (client, { eventId }) => {
    await requireStaff(db, await findEvent(db, eventId), client.user.id);
    const cursor = await headCursor(eventId);
    if (!feeds.has(eventId))
      feeds.set(eventId, { eventId, cursor, clients: new Set() });
    const { clients } = feeds.get(eventId);
    const isNew = !clients.has(client);
    clients.add(client);
    client.send({ type: 'door.watching', eventId });
    if (isNew) client.onClose(() => leave(client, eventId));
  });
  sockets.on('door.leave', aboutEvent, (client, { eventId }) =>
    leave(client, eventId),
  );

  bus.subscribe(TICKETS_CHANGED, wake);
  bus.subscribe(STAFF_CHANGED, wake);
  bus.subscribe(BUS_GAP, () => feeds.forEach(wake));
}
