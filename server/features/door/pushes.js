import { setTimeout as pause } from 'node:timers/promises';
import { formField } from '../../../rules/door/actions.js';
import { id, object } from '../../../rules/fields.js';
import { may } from '../../../rules/roles.js';
import { BUS_GAP } from '../../platform/database/bus.js';
import { frameOf } from '../../platform/sockets.js';
import { checkAccess } from '../staff/access.js';
import { STAFF_CHANGED, rolesAt } from '../staff/roles.js';
import { markOf, readHead } from '../tickets/marks.js';
import { TICKETS_CHANGED } from '../tickets/writer.js';
import { cursorAt, readCursor } from './cursors.js';
import { listPage } from './list.js';
import { CHANGES_PER_READ } from './setup.js';

// Changes that come faster than this share a push.
const PUSH_GAP_MS = 50;
const FORMS = [undefined, 'slim'];

const aboutEvent = object({ eventId: id().required(), form: formField() });
const keyOf = (eventId, form) => `${eventId} ${form}`;

/** Pushes each event's changes to the doors that watch it, in their form. */
export function pushChanges({ db, bus, sockets, log }) {
  const feeds = new Map();
  const feedsOf = eventId =>
    FORMS.flatMap(form => feeds.get(keyOf(eventId, form)) ?? []);

  async function headCursor(eventId) {
    const head = await readHead(db, eventId);
    return cursorAt({ position: head.version }, markOf(head));
  }

  function leave(client, { eventId, form, clients }) {
    if (clients.delete(client) && clients.size === 0) {
      feeds.delete(keyOf(eventId, form));
    }
  }

  function dismiss(client, feed) {
    leave(client, feed);
    client.send({ type: 'door.stale', eventId: feed.eventId });
  }

  async function push(feed) {
    const { eventId, cursor, form } = feed;
    const asked = { cursor, form, limit: CHANGES_PER_READ };
    const { shown, changes } = await listPage(db, eventId, asked);
    // After a flood the phones fetch the rest, each at its own pace.
    feed.cursor = changes.more ? await headCursor(eventId) : changes.cursor;

    const clients = [...feed.clients];
    const userIds = clients.map(({ user }) => user.id);
    const roles = await rolesAt(db, shown.event, userIds);
    const frame = frameOf({
      type: 'door.changes',
      eventId,
      from: readCursor(cursor).position,
      ...((form !== 'slim' || shown !== feed.shown) && shown),
      ...changes,
    });
    feed.shown = shown;
    for (const client of clients) {
      if (may(roles.get(client.user.id), 'workDoor')) client.send(frame);
      else dismiss(client, feed);
    }
  }

  async function wake(feed) {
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
      for (const client of feed.clients) dismiss(client, feed);
    }
    feed.isPushing = false;
  }

  sockets.on('door.watch', aboutEvent, async (client, { eventId, form }) => {
    await checkAccess(db, eventId, client.user, 'workDoor');
    const cursor = await headCursor(eventId);
    const key = keyOf(eventId, form);
    const feed = feeds.get(key) ?? {
      eventId,
      form,
      cursor,
      clients: new Set(),
    };
    feeds.set(key, feed);
    const isNew = !feed.clients.has(client);
    feed.clients.add(client);
    client.send({ type: 'door.watching', eventId });
    if (isNew) client.onClose(() => leave(client, feed));
  });
  sockets.on('door.leave', aboutEvent, (client, { eventId }) =>
    feedsOf(eventId).forEach(feed => leave(client, feed)),
  );

  for (const topic of [TICKETS_CHANGED, STAFF_CHANGED]) {
    bus.subscribe(topic, ({ eventId }) => feedsOf(eventId).forEach(wake));
  }
  bus.subscribe(BUS_GAP, () => feeds.forEach(wake));
}
