import { stillOwed } from './fold.js';

/** Why a code lets nobody in, or null. `ticket` is the one that has or had it. */
export function codeFault({ event, ticket, codeHash }) {
  if (!ticket) return 'unknown';
  if (ticket.codeHash !== codeHash) return 'replaced';
  if (ticket.status === 'cancelled' || event.status === 'cancelled') {
    return 'cancelled';
  }
  return null;
}

export const verdictOf = ({ event, ticket, codeHash, state }) =>
  codeFault({ event, ticket, codeHash }) ??
  (state.checkin ? 'checked_in' : 'valid');

/** The rule that one more action would break on a good ticket, or null. */
export function ruleBrokenBy(action, state, limits = {}) {
  if (action.kind === 'checkin' && state.checkin) return 'duplicate';
  if (
    action.kind === 'handout' &&
    action.count > stillOwed(state, limits, action.promoItemId)
  ) {
    return 'over_limit';
  }
  return null;
}
