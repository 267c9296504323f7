// Tells open screens that something they may show has changed. A message names
// only the kind and the id: the app asks for the rest, with its own rights.
import { id as uuid, object } from '../../../rules/fields.js';
import { findUsers } from '../accounts/users.js';

const CHANGED = 'screens.changed';
const EVENT_EDITED = 'screens.eventEdited';
// As many as fit in a bus message.
const PER_MESSAGE = 60;
const MAX_WATCHED = 50;

export function publishInParts(bus, topic, items) {
  for (let at = 0; at < items.length; at += PER_MESSAGE) {
    bus.publish(topic, items.slice(at, at + PER_MESSAGE));
  }
}

/**
 * `what` is `ticket`, `transfer`, `invitation` or `event`. Each of `changes` is
 * the thing's `id` with the `userId` or the `email` of someone who may see it.
 */
export async function showChange({ bus }, commit, what, changes) {
  const emails = changes.map(it => it.email).filter(Boolean);
  const users =
    emails.length > 0 ? await findUsers(commit.trx, { ids: [], emails }) : [];
  const idOf = new Map(users.map(user => [user.email, user.id]));
  const addressed = changes
    .map(it => ({ what, id: it.id, userId: it.userId ?? idOf.get(it.email) }))
    .filter(it => it.userId);
  const distinct = new Map(addressed.map(it => [it.id + it.userId, it]));
  commit.afterCommit(() =>
    publishInParts(bus, CHANGED, [...distinct.values()]),
  );
}

/** For whoever has the event's page open, with a ticket or without. */
export const showEventEdit = ({ bus }, commit, eventId) =>
  commit.afterCommit(() => bus.publish(EVENT_EDITED, { eventId }));

export function deliverChanges({ bus, sockets }) {
  const watched = new WeakMap();
  sockets.onConnect(client => watched.set(client, new Set()));
  const aboutEvent = object({ eventId: uuid().required() });
  sockets.on('watch', aboutEvent, (client, { eventId }) => {
    const eventIds = watched.get(client).add(eventId);
    const [oldest] = eventIds;
    if (eventIds.size > MAX_WATCHED) eventIds.delete(oldest);
  });
  sockets.on('unwatch', aboutEvent, (client, { eventId }) =>
    watched.get(client).delete(eventId),
  );

  bus.subscribe(EVENT_EDITED, ({ eventId: id }) =>
    sockets
      .clients()
      .filter(client => watched.get(client)?.has(id))
      .forEach(client => client.send({ type: 'changed', what: 'event', id })),
  );
  bus.subscribe(CHANGED, changes => {
    for (const { userId, what, id } of changes) {
      for (const client of sockets.clientsOf(userId)) {
        client.send({ type: 'changed', what, id });
      }
    }
  });
}
