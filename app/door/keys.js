// Where things live in the store. docs/sync.md describes each value.
export const DEVICE_KEY = 'device';
export const ALL_HEADS = 'heads/';
export const headsOf = userId => `${ALL_HEADS}${userId}/`;
export const outboxesOf = userId => `outboxes/${userId}/`;

/** All that a user has, but for their entries, which go by event first. */
export const prefixesOf = userId =>
  ['heads', 'chunks', 'outboxes', 'marks', 'era', 'seen'].map(
    kind => `${kind}/${userId}/`,
  );

export const doorKeys = (userId, eventId) => ({
  head: headsOf(userId) + eventId,
  chunks: `chunks/${userId}/${eventId}/`,
  hasOutbox: outboxesOf(userId) + eventId,
  everyonesEntries: `entries/${eventId}/`,
  entries: `entries/${eventId}/${userId}/`,
  marks: `marks/${userId}/${eventId}/`,
  era: `era/${userId}/${eventId}`,
  seenFlags: `seen/${userId}/${eventId}`,
});
