// What the server should hold, kept from the history's own steps. It uses
// nothing in rules/door, and reads no stamp or flag from the server.
import { hashTicketCode } from '../../rules/ticketCode.js';

export const byTime = (a, b) => (a.at + a.id < b.at + b.id ? -1 : 1);

/** A ticket was sold, or has a new code that replaces its others. */
export function noteTicket(
  model,
  { id, code, codeHash, levelId, registrationId },
) {
  const ticket = model.tickets.get(id) ?? { id, levelId, registrationId };
  ticket.codeHash = codeHash ?? hashTicketCode(code);
  model.tickets.set(id, ticket);
  model.codes.set(ticket.codeHash, ticket);
}

/** Plain data, so that a backup can copy it and a restore put it back. */
export function startModel({ event, setup, tickets, foreign }) {
  const model = {
    eventId: event.id,
    setup,
    tickets: new Map(),
    codes: new Map(),
    foreignCode: foreign.codeHash,
    /** The orders that the organizer has marked paid. */
    markedPaid: new Set(
      tickets.filter(it => it.isPaid).map(it => it.registrationId),
    ),
    removedStaff: new Set(),
    /** By id: what the server said it stored, and what it holds for removed staff. */
    actions: new Map(),
    held: new Map(),
  };
  tickets.forEach(ticket => noteTicket(model, ticket));
  return model;
}

export const withId = (rows, id) => rows.find(row => row.id === id);

export const ticketsOf = (model, levelId) =>
  [...model.tickets.values()].filter(
    ticket => ticket.levelId === levelId && !ticket.isCancelled,
  );

function voidOf(model, { kind, codeHash }) {
  if (kind === 'undo' || kind === 'register') return null;
  if (codeHash === model.foreignCode) return 'other_event';
  const ticket = model.codes.get(codeHash);
  if (!ticket) return 'unknown';
  // Here only a transfer changes a code, so an exit on the old one is void too.
  if (ticket.codeHash !== codeHash) return 'replaced';
  return ticket.isCancelled ? 'cancelled' : null;
}

function isWrongStation({ setup }, station, action, levelId) {
  const { kind, promoItemId, variantId } = action;
  if (!station) return true;
  if (kind === 'exit') return station.entry !== 'in_out';
  if (station.levelIds && !station.levelIds.includes(levelId)) return true;
  if (kind === 'checkin') return station.entry === 'none';
  if (kind === 'register') return !withId(setup.levels, levelId).atDoor;
  if (station.promoItemIds && !station.promoItemIds.includes(promoItemId))
    return true;
  return (
    Boolean(variantId) &&
    !withId(withId(setup.promoItems, promoItemId).variants, variantId)
  );
}

/**
 * What is true of an action as it arrives. `hours` are kept to be judged later,
 * since the server may move the action's time.
 */
function judge(model, action) {
  const { kind } = action;
  const ticket = model.codes.get(action.codeHash);
  const verdict = { void: voidOf(model, action), ticketId: ticket?.id ?? null };
  if (action.isForbidden) return { ...verdict, stamp: 'not_allowed' };
  if (verdict.void || kind === 'undo') return verdict;
  if (kind === 'pay') {
    return {
      ...verdict,
      stamp: model.markedPaid.has(ticket.registrationId) ? 'duplicate' : null,
    };
  }
  const station = withId(
    model.setup.stations,
    action.stationId ?? model.eventId,
  );
  const { levelId } = ticket;
  if (isWrongStation(model, station, action, levelId))
    return { ...verdict, stamp: 'wrong_station' };
  if (kind === 'exit') return verdict;
  const isOversold =
    kind === 'register' &&
    ticketsOf(model, levelId).length >
      withId(model.setup.levels, levelId).quantity;
  return { ...verdict, hours: station, stamp: isOversold ? 'sold_out' : null };
}

function store(model, sent) {
  if (model.actions.has(sent.id)) return;
  const takesMoney = sent.kind === 'pay' || sent.paid;
  const action = {
    ...sent,
    isForbidden: takesMoney && !model.setup.staffTakePayment,
  };
  model.actions.set(action.id, action);
  const onCode = [...model.actions.values()].filter(
    ({ codeHash }) => codeHash === action.codeHash,
  );
  const isWalkUp = action.kind === 'register';
  if (isWalkUp) noteTicket(model, { ...action, registrationId: action.id });
  // What came ahead of its walk-up is judged once that is there.
  for (const one of isWalkUp ? onCode : [action])
    Object.assign(one, judge(model, one));
  for (const { undoes } of onCode) {
    if (model.tickets.has(undoes)) model.tickets.get(undoes).isCancelled = true;
  }
}

export function noteArrival(model, user, action) {
  if (!model.removedStaff.has(user.id)) store(model, action);
  else if (!model.actions.has(action.id) && !model.held.has(action.id)) {
    model.held.set(action.id, { ...action, byUserId: user.id });
    model.hasHeld = true;
  }
}

export function noteAdoption(model, user) {
  for (const action of [...model.held.values()].sort(byTime)) {
    if (action.byUserId === user.id) {
      store(model, action);
      model.held.delete(action.id);
    }
  }
}
