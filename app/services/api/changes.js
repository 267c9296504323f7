import { onSocketTypes, sendOnSocket } from './socket';

/**
 * `listener` gets `{ id }` when a `ticket`, `transfer`, `invitation` or `event`
 * of the user's changes, and `{}` when any may have: after a gap in the socket.
 */
export function onChanged(what, listener) {
  const mayHaveMissed = () => listener({});
  return onSocketTypes({
    changed: change => change.what === what && listener({ id: change.id }),
    open: mayHaveMissed,
    'notifications.missed': mayHaveMissed,
  });
}

const watchers = new Map();

/** Asks for every edit of an event, until the result is called. */
export function watchEvent(eventId) {
  const watch = () => sendOnSocket({ type: 'watch', eventId });
  watchers.set(eventId, (watchers.get(eventId) ?? 0) + 1);
  watch();
  const stop = onSocketTypes({ open: watch });
  return () => {
    stop();
    watchers.set(eventId, watchers.get(eventId) - 1);
    if (watchers.get(eventId) > 0) return;
    watchers.delete(eventId);
    sendOnSocket({ type: 'unwatch', eventId });
  };
}
