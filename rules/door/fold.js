// The fold turns a ticket's actions into its State (see shapes.js). Every rule
// that depends on what happened before is in `ruleBrokenBy`.
import { dayOf } from './days.js';
import { stationOf } from './setup.js';

const NO_LIMITS = {};
const NO_ACTIONS = [];

const isBefore = (a, b) => (a.at === b.at ? a.id < b.id : a.at < b.at);
const byTimeThenId = (a, b) => (isBefore(a, b) ? -1 : 1);
const earlier = (kept, action) =>
  kept && isBefore(kept, action) ? kept : action;

// Limits stay with the ticket, so an item given on a replaced code counts. So
// does money, which belongs to the order, also on a ticket that was cancelled.
const COUNTS_DESPITE = { replaced: ['handout', 'pay'], cancelled: ['pay'] };
const counts = ({ kind, void: fault }) =>
  !fault || Boolean(COUNTS_DESPITE[fault]?.includes(kind));

/** Whether an action, unless it is undone, pays for its order. */
export const isPayment = action =>
  (action.kind === 'pay' || action.paid === true) &&
  action.stamp !== 'not_allowed' &&
  counts(action);

/** A ticket's record at one station, on the day of `at`. */
export function presenceAt(rules, state, stationId, at) {
  const visit = state.visits.get(stationId ?? rules.event.id);
  const day = visit?.days.get(dayOf(rules, at));
  const first = visit?.first ?? null;
  const today = day?.first ?? null;
  const lastMove = day?.last ?? null;
  const isInside = lastMove?.kind === 'checkin';
  const entry = stationOf(rules, stationId)?.entry;
  let blocking = first;
  if (entry === 'daily') blocking = today;
  if (entry === 'in_out') blocking = isInside ? lastMove : null;
  return { first, today, lastMove, isInside, blocking };
}

export const owedInAll = (state, itemId) =>
  Math.max(0, (state.limits[itemId] ?? 0) - (state.given[itemId] ?? 0));

const dayKey = (rules, itemId, at) => `${itemId} ${dayOf(rules, at)}`;

/** How many of an item may be given at a time: both limits hold. */
export function owedAt(rules, state, itemId, at) {
  const owed = owedInAll(state, itemId);
  const perDay = rules.itemsById.get(itemId)?.perDay;
  if (!perDay) return owed;
  const today = state.givenByDay[dayKey(rules, itemId, at)] ?? 0;
  return Math.max(0, Math.min(owed, perDay - today));
}

/** The rule that one more action breaks, given what went before; or null. */
export function ruleBrokenBy(rules, state, action) {
  const { kind, at } = action;
  if (kind === 'checkin') {
    const { blocking } = presenceAt(rules, state, action.stationId, at);
    return blocking ? 'duplicate' : null;
  }
  if (kind === 'handout') {
    const owed = owedAt(rules, state, action.promoItemId, at);
    return action.count > owed ? 'over_limit' : null;
  }
  return kind === 'pay' && state.pay ? 'duplicate' : null;
}

/**
 * An entry or exit bears only on others at its station, and a handout on others
 * of its item. Gives a name for that group, or null for what may bear on any.
 */
export function scopeOf(eventId, { kind, stationId, promoItemId }) {
  if (kind === 'handout') return promoItemId;
  if (kind !== 'checkin' && kind !== 'exit') return null;
  return stationId && stationId !== eventId ? stationId : 'main';
}

function addMove(rules, state, action) {
  const stationId = action.stationId ?? rules.event.id;
  if (!state.visits.has(stationId)) {
    state.visits.set(stationId, { first: null, days: new Map() });
  }
  const visit = state.visits.get(stationId);
  const day = dayOf(rules, action.at);
  const moves = visit.days.get(day) ?? { first: null, last: action };
  visit.days.set(day, moves);
  if (isBefore(moves.last, action)) moves.last = action;
  if (action.kind === 'exit') return;
  moves.first = earlier(moves.first, action);
  visit.first = earlier(visit.first, action);
  state.checkin = earlier(state.checkin, action);
}

function addHandout(rules, state, { promoItemId, count, at }) {
  state.given[promoItemId] = (state.given[promoItemId] ?? 0) + count;
  if (!rules.itemsById.get(promoItemId)?.perDay) return;
  const key = dayKey(rules, promoItemId, at);
  state.givenByDay[key] = (state.givenByDay[key] ?? 0) + count;
}

/**
 * Adds an action that is no undo and is not undone. Only `flags` depends on
 * the order of the steps, so a live action may be judged after steps taken in
 * order of arrival.
 */
export function step(rules, state, action) {
  const { kind } = action;
  const flag =
    action.void ?? action.stamp ?? ruleBrokenBy(rules, state, action);
  if (flag) state.flags.set(action.id, flag);
  if (kind === 'handout' && action.void !== 'staff_removed') {
    state.handouts.push(action);
  }
  if (kind === 'checkin' && action.void === 'replaced') {
    state.formerCodeUse = earlier(state.formerCodeUse, action);
  }
  if (!counts(action)) return;
  if (kind === 'checkin' || kind === 'exit') addMove(rules, state, action);
  if (kind === 'handout') addHandout(rules, state, action);
  if (kind === 'register') state.walkUp = action;
  if (isPayment(action)) {
    state.pay = earlier(state.pay, action);
    if (state.paymentStatus === 'pending') state.paymentStatus = 'paid';
  }
}

function undoneIn(actions) {
  const undone = new Set();
  for (const { kind, undoes, void: fault } of actions) {
    if (kind === 'undo' && !fault) undone.add(undoes);
  }
  return undone;
}

function standingPayments(actions) {
  const payments = actions.filter(isPayment);
  if (payments.length === 0) return payments;
  const undone = undoneIn(actions);
  return payments.filter(({ id }) => !undone.has(id));
}

/** The organizer's own word on a ticket's order. */
export const paymentMarkOf = ticket =>
  ticket?.paymentMark ?? ticket?.paymentStatus;

/**
 * @param {?import('./shapes.js').Row} ticket null for a code that is none
 * @param actions the ticket's, in any order
 * @param mateActions those of its order's other tickets, for their payments
 * @returns {import('./shapes.js').State}
 */
export function foldTicket(rules, ticket, actions, mateActions = NO_ACTIONS) {
  const state = {
    checkin: null,
    visits: new Map(),
    limits: rules.limitsByLevel.get(ticket?.levelId) ?? NO_LIMITS,
    given: {},
    givenByDay: {},
    handouts: [],
    pay: null,
    paymentStatus: ticket?.paymentStatus,
    walkUp: null,
    isCancelled: ticket?.status === 'cancelled',
    formerCodeUse: null,
    flags: new Map(),
    undone: undoneIn(actions),
    size: actions.length,
  };
  // With no payment in sight, the row's word for the order is the best known.
  if (actions.some(isPayment) || mateActions.some(isPayment)) {
    state.paymentStatus = paymentMarkOf(ticket);
  }
  const matePayments = standingPayments(mateActions);
  const standing = [...matePayments];
  for (const action of actions) {
    if (state.undone.has(action.id)) {
      state.isCancelled ||= action.kind === 'register' && counts(action);
    } else if (action.kind !== 'undo') standing.push(action);
  }
  for (const action of standing.sort(byTimeThenId)) step(rules, state, action);
  for (const { id } of matePayments) state.flags.delete(id);
  return state;
}

export function statusOf({ isCancelled, checkin }) {
  if (isCancelled) return 'cancelled';
  return checkin ? 'checked_in' : 'valid';
}
