// Counts are sums of each ticket's tally, `{ [key]: number }`. When a ticket
// changes, its old tally is taken away and its new one added, so a change costs
// the same however large the event is.
import { dayOf } from './days.js';
import { owedInAll } from './fold.js';
import { chosenVariant } from './setup.js';

export const KEYS = {
  tickets: levelId => `tickets ${levelId}`,
  checkedIn: levelId => `checkedIn ${levelId}`,
  arrived: (levelId, day) => `arrived ${levelId} ${day}`,
  entered: (stationId, day = '') => `entered ${stationId} ${day}`,
  inside: (stationId, day) => `inside ${stationId} ${day}`,
  givenAt: stationId => `givenAt ${stationId}`,
  given: (itemId, variantId = '') => `given ${itemId} ${variantId}`,
  owed: (itemId, variantId = '') => `owed ${itemId} ${variantId}`,
  owes: () => 'owes',
};

export function add(counts, key, amount) {
  counts[key] = (counts[key] ?? 0) + amount;
}

function tallyVisits(tally, levelId, visits) {
  for (const [stationId, { first, days }] of visits) {
    if (first) tally[KEYS.entered(stationId)] = 1;
    for (const [day, moves] of days) {
      if (moves.first) {
        tally[KEYS.entered(stationId, day)] = 1;
        tally[KEYS.arrived(levelId, day)] = 1;
      }
      if (moves.last.kind === 'checkin') tally[KEYS.inside(stationId, day)] = 1;
    }
  }
}

/** `ticket` is null for a code that is none: its items still left the table. */
export function tallyOf(rules, ticket, state) {
  const tally = {};
  for (const { promoItemId, variantId, stationId, count } of state.handouts) {
    add(tally, KEYS.given(promoItemId), count);
    add(tally, KEYS.givenAt(stationId ?? rules.event.id), count);
    if (variantId) add(tally, KEYS.given(promoItemId, variantId), count);
  }
  if (!ticket || state.isCancelled) return tally;

  tally[KEYS.tickets(ticket.levelId)] = 1;
  if (state.checkin) tally[KEYS.checkedIn(ticket.levelId)] = 1;
  tallyVisits(tally, ticket.levelId, state.visits);
  for (const itemId of Object.keys(state.limits)) {
    const owed = owedInAll(state, itemId);
    if (owed > 0) {
      tally[KEYS.owes()] = 1;
      tally[KEYS.owed(itemId)] = owed;
      const variant = chosenVariant(rules.itemsById.get(itemId), ticket);
      if (variant) tally[KEYS.owed(itemId, variant.id)] = owed;
    }
  }
  return tally;
}

export function addTally(totals, tally, sign = 1) {
  for (const key of Object.keys(tally)) add(totals, key, sign * tally[key]);
}

/** Changes whenever an edit of the event could change a ticket's tally. */
export const countedBy = ({ days, limitsByLevel, promoItems }) =>
  JSON.stringify([
    days,
    [...limitsByLevel],
    promoItems.map(({ id, questionId, variants = [] }) => [
      id,
      questionId,
      variants.map(variant => [variant.id, variant.name]),
    ]),
  ]);

/** Gives `count(name, ...ids)`, for a name of `KEYS`. */
export const counter =
  totals =>
  (name, ...ids) =>
    totals[KEYS[name](...ids)] ?? 0;

const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);

function itemCounts(count, { id, name, stock, variants = [] }) {
  const countsOf = (all, variantId) => {
    const given = count('given', id, variantId);
    const left = Number.isInteger(all) ? all - given : null;
    return { given, owed: count('owed', id, variantId), left };
  };
  const isBySize =
    variants.length > 0 && variants.every(it => Number.isInteger(it.stock));
  return {
    id,
    name,
    ...countsOf(stock ?? (isBySize ? sum(variants, it => it.stock) : null)),
    variants: variants.map(variant => ({
      id: variant.id,
      name: variant.name,
      ...countsOf(variant.stock, variant.id),
    })),
  };
}

/** The totals as screens show them at the time `now`. */
export function readCounts(rules, totals, now) {
  const count = counter(totals);
  const today = dayOf(rules, now);
  const tickets = sum(rules.levels, ({ id }) => count('tickets', id));
  const eventLeft = (rules.event.capacity ?? Infinity) - tickets;
  const levels = rules.levels.map(({ id, name, quantity }) => ({
    id,
    name,
    tickets: count('tickets', id),
    checkedIn: count('checkedIn', id),
    left: Number.isInteger(quantity)
      ? Math.min(quantity - count('tickets', id), eventLeft)
      : null,
  }));
  return {
    tickets,
    checkedIn: sum(levels, level => level.checkedIn),
    levels,
    stations: rules.stations.map(({ id, name, entry, capacity }) => ({
      id,
      name,
      entry,
      capacity,
      entered: count('entered', id),
      today: count('entered', id, today),
      inside: count('inside', id, today),
      given: count('givenAt', id),
    })),
    promoItems: rules.promoItems.map(item => itemCounts(count, item)),
  };
}
