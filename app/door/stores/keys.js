// Where things live in the store. docs/sync.md describes each value.
export const STORE_NAME = 'foyer-door';
export const DEVICE_KEY = 'device';
export const ALL_HEADS = 'lists/';
export const outboxesOf = userId => `outboxes/${userId}/`;

/** Keys are ASCII, so this sorts after every key with the prefix. */
export const endOf = prefix => `${prefix}\x7f`;

const prefixes = (kinds, owner) => kinds.map(kind => `${kind}/${owner}`);

/** `heads` and `chunks` hold a list of format 1 until it is migrated. */
export const listPrefixes = (userId, eventId = '') =>
  prefixes(['lists', 'blocks', 'heads', 'chunks'], `${userId}/${eventId}`);

/** All else that a user has, but for entries, which go by event first. */
export const recordPrefixes = (userId, eventId = '') =>
  prefixes(
    ['outboxes', 'marks', 'era', 'seen', 'station', 'removed'],
    `${userId}/${eventId}`,
  );

export const doorKeys = (userId, eventId) => ({
  head: `${ALL_HEADS}${userId}/${eventId}`,
  tickets: `blocks/${userId}/${eventId}/tickets/`,
  actions: `blocks/${userId}/${eventId}/actions/`,
  list: listPrefixes(userId, eventId),
  hasOutbox: outboxesOf(userId) + eventId,
  everyonesEntries: `entries/${eventId}/`,
  entries: `entries/${eventId}/${userId}/`,
  marks: `marks/${userId}/${eventId}/`,
  era: `era/${userId}/${eventId}`,
  seenFlags: `seen/${userId}/${eventId}`,
  station: `station/${userId}/${eventId}`,
  isRemoved: `removed/${userId}/${eventId}`,
});
