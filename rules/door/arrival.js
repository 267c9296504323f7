// How one new action is judged. Its stamps are stored with it, so no later edit
// of the event can flag what was right when it was done.
import { may } from '../roles.js';
import { admits, gives } from '../stations.js';
import { paymentMarkOf, presenceAt, ruleBrokenBy } from './fold.js';
import { stationOf } from './setup.js';

export const MAX_ACTIONS_PER_TICKET = 1000;

const isFormerCode = (ticket, codeHash) =>
  codeHash !== ticket.codeHash && codeHash !== ticket.barcodeHash;

/** Why a code lets nobody in, or null. `ticket` is the one that has or had it. */
function codeFault(rules, ticket, codeHash, isExit) {
  if (!ticket) return 'unknown';
  // An old code lets its holder out, unless the ticket is now someone else's.
  const takesAnyCode = isExit && ticket.transferred === false;
  if (isFormerCode(ticket, codeHash) && !takesAnyCode) return 'replaced';
  const isCancelled =
    ticket.status === 'cancelled' || rules.event.status === 'cancelled';
  return isCancelled ? 'cancelled' : null;
}

/** The same for a Scene, which also knows of strays and undone walk-ups. */
export const sceneFault = ({ rules, ticket, state, stray }, codeHash, isExit) =>
  stray ??
  codeFault(rules, ticket, codeHash, isExit) ??
  (state.isCancelled ? 'cancelled' : null);

/** Whether an action may have been about someone other than today's holder. */
export const isByFormerHolder = (ticket, action) =>
  isFormerCode(ticket, action.codeHash) &&
  Boolean(ticket.transferred || action.void === 'replaced');

export const mayTakePayment = ({ event }, role) =>
  may(role, event.staffTakePayment ? 'workDoor' : 'manage');

export const isOpen = ({ opensAt, closesAt }, at) =>
  !(opensAt && at < opensAt) && !(closesAt && at >= closesAt);

/** Why a station turns a level away at a time, or null. */
export function stationFault(station, levelId, at) {
  if (!station || !admits(station, levelId)) return 'wrong_station';
  return isOpen(station, at) ? null : 'closed';
}

function offers(rules, station, { kind, promoItemId, variantId, levelId }) {
  if (kind === 'checkin') return station.entry !== 'none';
  if (kind === 'exit') return station.entry === 'in_out';
  if (kind === 'register') return rules.levelsById.get(levelId)?.atDoor;
  const variants = rules.itemsById.get(promoItemId)?.variants ?? [];
  return (
    gives(station, promoItemId) &&
    (!variantId || variants.some(({ id }) => id === variantId))
  );
}

function stampOf({ rules, ticket, placesLeft }, action) {
  const { kind } = action;
  if (kind === 'pay') {
    return paymentMarkOf(ticket) === 'pending' ? null : 'duplicate';
  }
  const station = stationOf(rules, action.stationId);
  if (!station || !offers(rules, station, action)) return 'wrong_station';
  if (kind === 'exit') return null;
  if (kind !== 'register') {
    return stationFault(station, ticket.levelId, action.at);
  }
  // A draft is its managers' secret, and a ticket would keep it from deletion.
  if (rules.event.status === 'draft') return 'closed';
  return (
    stationFault(station, action.levelId, action.at) ??
    (placesLeft < 1 ? 'sold_out' : null)
  );
}

function voidOf(scene, { kind, codeHash }) {
  if (kind !== 'register') return sceneFault(scene, codeHash, kind === 'exit');
  return scene.rules.event.status === 'cancelled' ? 'cancelled' : null;
}

/** The `void` and `stamp` (see Action) of an action that arrives now. */
export function stampsOf(scene, action) {
  // A mistake can be taken back whatever became of the ticket since.
  if (action.kind === 'undo') return {};
  const fault = voidOf(scene, action) ?? undefined;
  const takesMoney = action.kind === 'pay' || action.paid;
  if (takesMoney && !mayTakePayment(scene.rules, scene.role)) {
    return { void: fault, stamp: 'not_allowed' };
  }
  if (fault) return { void: fault };
  return { stamp: stampOf(scene, action) ?? undefined };
}

/** A ticket with too many actions takes only undos, live or done. */
export const isFull = (state, { kind }) =>
  state.size >= MAX_ACTIONS_PER_TICKET && kind !== 'undo';

/** Why a live action is refused, or null. */
export function refusalOf(scene, action) {
  const { rules, state } = scene;
  if (isFull(state, action)) return 'too_many_actions';
  const { void: fault, stamp } = stampsOf(scene, action);
  return fault ?? stamp ?? ruleBrokenBy(rules, state, action);
}

/**
 * The time to record. Clocks differ, and where people go in and out, an entry
 * that sorted before the exit that it followed would leave the guest outside.
 */
export function orderedTime({ rules, state }, { kind, stationId, at }) {
  const isMove = kind === 'checkin' || kind === 'exit';
  if (!isMove || stationOf(rules, stationId)?.entry !== 'in_out') return at;
  const { lastMove } = presenceAt(rules, state, stationId, at);
  if (!lastMove || lastMove.at < at) return at;
  return new Date(Date.parse(lastMove.at) + 1).toJSON();
}
