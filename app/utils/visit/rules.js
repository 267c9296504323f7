// What a visit's card says and offers, under the phone's setting.
import { isGood, itemsOwed, itemsToGive, standing } from './card';

const owesItems = (card, { job }) =>
  job !== 'out' && itemsOwed(card).length > 0;

/** The command that Express runs on this card with no tap, or null. */
export function expressCommand(card, setting) {
  if (!setting.isExpress || card.verdict !== 'valid') return null;
  if (setting.job === 'out') return 'exit';
  if (card.unpaid || card.formerCodeUse) return null;
  if (setting.job === 'in') return owesItems(card, setting) ? null : 'checkIn';
  return itemsToGive(card).length > 0 ? 'giveOne' : null;
}

/** At a one-item desk a guest is served once, though more may be owed. */
const isServed = (visit, setting) => setting.isOneItemDesk && visit.gave;

/** Whether staff still have items to give on this card. */
export const hasItemsToGive = (visit, setting) =>
  owesItems(visit.card, setting) && !isServed(visit, setting);

function deskHeadline(visit, setting) {
  const { card } = visit;
  if (hasItemsToGive(visit, setting)) return 'owed';
  if (visit.gave) return visit.isExpress ? 'give_now' : 'handed_out';
  if (card.items.length === 0) return 'no_items';
  const isAllGiven = card.items.every(item => item.given >= item.limit);
  return isAllGiven ? 'all_given' : 'given_today';
}

function unlistedHeadline({ card, admitted, left }) {
  if (left) return 'left';
  if (standing(card, 'checkin').length > 0) {
    return admitted ? 'trusted' : 'trusted_before';
  }
  if (card.verdict !== 'unknown') return card.verdict;
  if (card.notATicket) return 'no_ticket';
  return card.serverConfirmed ? 'unknown' : 'not_listed';
}

/** The name of what the top of the card says. */
export function headlineOf(visit, setting) {
  const { card, refusal } = visit;
  // Amber explains a lost race better: it says who was first.
  const lostRace =
    refusal?.reason === 'duplicate' &&
    !refusal.subject &&
    card.verdict === 'checked_in';
  if (refusal && !lostRace) {
    return refusal.reason === 'store_failed' ? 'not_saved' : 'refused';
  }
  if (!card.ticket) return unlistedHeadline(visit);
  if (card.verdict === 'replaced' && card.ticket.transferred === false) {
    return 'new_code';
  }
  if (!isGood(card)) return card.verdict;
  if (setting.job === 'out') return visit.left ? 'left' : 'leaving';
  if (setting.job === 'items') return deskHeadline(visit, setting);
  return visit.admitted && card.checkin?.here ? 'admitted' : card.verdict;
}

/** Whether the card stays until it is dismissed, whatever is scanned. */
export function staysUp(visit, setting) {
  if (visit.isBusy || visit.refusal || hasItemsToGive(visit, setting)) {
    return true;
  }
  if (visit.admitted || visit.left || visit.gave) return false;
  // In Express nobody expects to tap, so a card that needs one must be seen.
  const needsTap =
    setting.isExpress &&
    setting.job !== 'items' &&
    visit.card.verdict === 'valid';
  return Boolean(visit.isCrowded) || needsTap;
}

function mainChoices(visit, setting) {
  const { card } = visit;
  const { job, isOneItemDesk } = setting;
  const toGive = hasItemsToGive(visit, setting) ? itemsToGive(card) : [];
  if (job === 'out') {
    if (card.canExitUnverified) return ['exit', 'next'];
    return card.verdict === 'valid' && !visit.left ? ['exit'] : ['next'];
  }
  if (job === 'in' && card.verdict === 'valid') {
    return toGive.length > 0 ? ['checkInAndGiveAll', 'checkIn'] : ['checkIn'];
  }
  const mayReturn = job === 'in' && card.canLetInAgain && !visit.admitted;
  if (isOneItemDesk && toGive.length > 0) return ['giveOne', 'next'];
  if (toGive.length > 0) return ['giveAll', mayReturn ? 'letInAgain' : 'next'];
  if (mayReturn) return ['next', 'letInAgain'];
  return job === 'in' && card.canAdmitUnverified
    ? ['next', 'admitUnverified']
    : ['next'];
}

/** The names of the card's main action and of its second choice. */
export function choicesFor(visit, setting) {
  const [main, second] = mainChoices(visit, setting);
  return visit.code && isGood(visit.card) ? [main, 'showQr'] : [main, second];
}

// Each sound stands for a colour, or for a reason to turn someone away.
const SOUNDS_LIKE = {
  owed: 'valid',
  leaving: 'left',
  all_given: 'checked_in',
  given_today: 'checked_in',
  no_items: 'checked_in',
  trusted_before: 'checked_in',
  wrong_station: 'other_event',
  closed: 'other_event',
};

/** The card's own sound. Once a command has run, only commands are heard. */
export const soundOf = (visit, setting) =>
  visit.hasActed
    ? null
    : (SOUNDS_LIKE[headlineOf(visit, setting)] ?? visit.card.verdict);
