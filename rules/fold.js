const byTimeThenId = (a, b) => {
  if (a.at !== b.at) return a.at < b.at ? -1 : 1;
  return a.id < b.id ? -1 : 1;
};

// Limits stay with the ticket, so an item given on a replaced code counts.
const counts = action =>
  !action.void || (action.kind === 'handout' && action.void === 'replaced');

/** For each level's id, the limit of each of its items: `{ [itemId]: n }`. */
export function limitsByLevel({ levels, promoItems }) {
  const perTicket = new Map(promoItems.map(item => [item.id, item.perTicket]));
  return new Map(
    levels.map(level => [
      level.id,
      Object.fromEntries(level.promoItemIds.map(id => [id, perTicket.get(id)])),
    ]),
  );
}

/**
 * A ticket's door state, from its actions in any order. Each `at` is in UTC,
 * as `toISOString` writes it.
 * @returns {{ checkin: object | null, given: Record<string, number>,
 *   flags: Map<string, string>, undone: Set<string> }} the check-in that
 *   stands, the count given of each item, and by action id the flags' reasons
 *   and what is undone
 */
export function foldActions(actions, limits = {}) {
  const undone = new Set();
  for (const action of actions) {
    if (action.kind === 'undo' && counts(action)) undone.add(action.undoes);
  }
  const state = { checkin: null, given: {}, flags: new Map(), undone };
  const standing = actions.filter(
    action => action.kind === 'undo' || !undone.has(action.id),
  );
  for (const action of standing.sort(byTimeThenId)) {
    if (counts(action) && action.kind === 'checkin') {
      if (state.checkin) state.flags.set(action.id, 'duplicate');
      else state.checkin = action;
    }
    if (counts(action) && action.kind === 'handout') {
      const item = action.promoItemId;
      state.given[item] = (state.given[item] ?? 0) + action.count;
      if (state.given[item] > (limits[item] ?? 0)) {
        state.flags.set(action.id, 'over_limit');
      }
    }
    if (action.void) state.flags.set(action.id, action.void);
  }
  return state;
}

export const stillOwed = (state, limits, itemId) =>
  Math.max(0, (limits[itemId] ?? 0) - (state.given[itemId] ?? 0));
