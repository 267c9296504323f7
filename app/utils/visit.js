// A visit is one ticket's time on the screen, from its scan to its dismissal.
// These rules read it beside the door's `card` for that ticket and the mode.

/**
 * @typedef {object} Visit
 * @property {number} id
 * @property {object} ref the door's handle on the ticket
 * @property {string | null} [code] the ticket code that was scanned
 * @property {boolean} automatic Express may still check it in unasked
 * @property {boolean} [crowded] other scans were already waiting behind it
 * @property {boolean} [acted] staff, or Express, did something on this card
 * @property {boolean} [owed] items were owed when they did
 * @property {boolean} [admitted] its check-in was confirmed during this visit
 * @property {object} [frozen] the card as it was, while an action has no answer
 * @property {{ reason: string, subject?: string, partly?: boolean }} [refusal]
 *   the last action's; `partly` if the check-in stands and only items failed
 */

export const isGood = card => ['valid', 'checked_in'].includes(card.verdict);

export const itemsOwed = card =>
  isGood(card) ? card.items.filter(item => item.owed > 0) : [];

export const owesItems = card => itemsOwed(card).length > 0;

/** Whether a code that is not on the list was let in on trust. */
const isAdmittedOnTrust = card =>
  !card.ticket &&
  card.history.some(
    ({ action, undone, flag }) => action.kind === 'checkin' && !undone && !flag,
  );

export const isExpressEntry = (visit, card) =>
  visit.automatic &&
  card.verdict === 'valid' &&
  !card.unpaid &&
  !owesItems(card);

function deskHeadline(visit, card) {
  if (owesItems(card)) return 'owed';
  if (card.items.length === 0) return 'no_items';
  return visit.owed ? 'handed_out' : 'all_given';
}

/** The name of what the top of the card says. */
export function headlineOf(visit, card, mode) {
  const { refusal } = visit;
  // Amber explains a lost race better: it says who was first.
  const lostRace =
    refusal?.reason === 'duplicate' &&
    !refusal.subject &&
    card.verdict === 'checked_in';
  if (refusal && !lostRace) {
    return refusal.reason === 'store_failed' ? 'not_saved' : 'refused';
  }
  if (isGood(card) && mode === 'items') return deskHeadline(visit, card);
  if (visit.admitted && card.verdict === 'checked_in' && card.checkin.here) {
    return 'admitted';
  }
  if (isAdmittedOnTrust(card)) {
    return visit.admitted ? 'trusted' : 'trusted_before';
  }
  if (card.verdict !== 'unknown') return card.verdict;
  if (card.notATicket) return 'no_ticket';
  return card.serverConfirmed ? 'unknown' : 'not_listed';
}

/** Whether the card stays until it is dismissed, whatever is scanned. */
export function staysUp(visit, card, mode) {
  if (visit.frozen || visit.refusal || visit.owed || owesItems(card)) {
    return true;
  }
  if (visit.admitted) return false;
  return Boolean(
    visit.crowded || (mode === 'express' && card.verdict === 'valid'),
  );
}

/** The names of the card's main action and of its second choice. */
export function choicesFor(card, mode) {
  const owes = owesItems(card);
  if (mode !== 'items' && card.verdict === 'valid') {
    return owes ? ['checkInAndGiveAll', 'checkIn'] : ['checkIn'];
  }
  if (owes) return ['giveAll', 'next'];
  return mode !== 'items' && card.canAdmitUnverified
    ? ['next', 'admitUnverified']
    : ['next'];
}
