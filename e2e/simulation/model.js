// What the server should hold, kept from the history's own steps. It uses
// nothing in rules/door and reads no stamp from the server.
import { hashTicketCode } from '../../rules/ticketCode.js';

/** Plain data, so that a backup can copy it and a restore put it back. */
export function startModel({ event, tickets, foreign }) {
  return {
    codes: new Map(tickets.map(({ id, codeHash }) => [codeHash, id])),
    foreignCode: foreign.codeHash,
    replacedCodes: new Set(),
    cancelledTickets: new Set(),
    removedStaff: new Set(),
    limits: { [event.shirt.id]: 1, [event.drink.id]: 3 },
    /** By id, each action that the server said it stored, with its `void`. */
    actions: new Map(),
  };
}

/** A ticket was sold, or has a new code that replaces its others. */
export function noteCode(model, { id, code }) {
  for (const [codeHash, ticketId] of model.codes) {
    if (ticketId === id) model.replacedCodes.add(codeHash);
  }
  model.codes.set(hashTicketCode(code), id);
}

function faultOf(model, { kind, codeHash }) {
  if (kind === 'undo') return null;
  if (codeHash === model.foreignCode) return 'other_event';
  if (!model.codes.has(codeHash)) return 'unknown';
  if (model.replacedCodes.has(codeHash)) return 'replaced';
  return model.cancelledTickets.has(model.codes.get(codeHash))
    ? 'cancelled'
    : null;
}

export function noteArrival(model, user, action) {
  if (model.actions.has(action.id)) return;
  model.actions.set(action.id, {
    ...action,
    byUserId: user.id,
    isFromRemoved: model.removedStaff.has(user.id),
    void: model.removedStaff.has(user.id)
      ? 'staff_removed'
      : faultOf(model, action),
  });
}

export function noteAdoption(model, user) {
  for (const action of model.actions.values()) {
    if (action.byUserId === user.id && action.void === 'staff_removed') {
      action.void = faultOf(model, action);
    }
  }
}
