// Android cannot read back a stored value of over 2 MB, and the tickets share
// theirs with the rest of the app's state.
export const MAX_STORED_BYTES = 1_400_000;

// The store quotes each part of the state once more.
const bytesOf = value =>
  new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;

function compareLists(a, b) {
  const at = a.findIndex((value, index) => value !== b[index]);
  return at === -1 ? 0 : a[at] - b[at];
}

/**
 * Anyone can make tickets out to an address, so those that the user opened,
 * bought or accepted come first. Then what can still be used; then each event's
 * first ticket before any event's second; then the nearest date.
 */
function byWorth(tickets, openedIds, now) {
  const opened = new Set(openedIds);
  const counts = new Map();
  return tickets
    .map(ticket => {
      const { id, chosen, status, event } = ticket;
      const nth = counts.get(event.id) ?? 0;
      counts.set(event.id, nth + 1);
      const isSpent = status === 'cancelled' || Date.parse(event.endAt) <= now;
      const distance = Math.abs(Date.parse(event.startAt) - now);
      const rank = [
        !opened.has(id) && !chosen,
        isSpent,
        !opened.has(id),
        nth,
        distance,
      ];
      return { ticket, rank };
    })
    .sort((a, b) => compareLists(a.rank, b.rank))
    .map(({ ticket }) => ticket);
}

/** The tickets that outlive a restart: all, unless they are too many. */
export function ticketsToStore(tickets, openedIds, now = Date.now()) {
  const sorted = byWorth(tickets, openedIds, now);
  const counted = new Set();
  let bytes = 0;
  const over = sorted.findIndex(({ event, ...ticket }) => {
    bytes += bytesOf(
      counted.has(event.id) ? ticket : [ticket, event.id, event],
    );
    counted.add(event.id);
    return bytes > MAX_STORED_BYTES;
  });
  return over === -1 ? sorted : sorted.slice(0, over);
}
