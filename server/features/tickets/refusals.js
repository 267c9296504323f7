import { Refusal, conflict } from '../../platform/errors.js';

/** Each former code stays on the ticket's row in every door's list. */
export const MAX_FORMER_CODES = 100;

const SENTENCES = {
  sold_out: 'Sold out, choose another level',
  id_taken: 'This id belongs to another registration. Use a new one.',
  barcode_taken: 'Another ticket of this event has or had this barcode.',
  not_published: 'This event is not published yet.',
  sales_not_started: 'This level is not on sale yet.',
  sales_ended: 'This level is no longer on sale.',
  price_changed: 'The price has changed. Check it and confirm again.',
  event_cancelled: 'This event was cancelled.',
  event_started: 'This event has already started.',
  event_over: 'This event is over.',
  ticket_cancelled: 'This ticket was cancelled.',
  ticket_erased: 'The holder of this ticket has deleted their data.',
  no_address: 'This ticket has no address to send it to.',
  code_limit: `This ticket has had ${MAX_FORMER_CODES} codes. Cancel it and issue another.`,
  checked_in: 'This ticket is already checked in.',
  items_given: 'Items were already handed out on this ticket.',
  transfer_not_allowed: 'This event does not allow transfers.',
  already_holder: 'This ticket is already made out to that address.',
  transfer_pending: 'This ticket is on offer. Cancel that offer first.',
  transfer_accepted: 'This offer was already accepted.',
  transfer_cancelled: 'This offer was cancelled.',
  transfer_expired: 'This offer has expired.',
};

export const refusal = word => conflict(word, SENTENCES[word]);

const tooMany = (word, message, left) =>
  new Refusal(409, word, message, {
    attendees: { problem: 'too_many', limit: left },
  });

export const soldOut = left =>
  left === 0
    ? refusal('sold_out')
    : tooMany('sold_out', `Too few places: this level has ${left} left.`, left);

export const accountLimit = (limit, left) =>
  tooMany(
    'account_limit',
    `One account may order ${limit} tickets for this event, and yours has ${left} left.`,
    left,
  );

export const blocked = () =>
  new Refusal(
    403,
    'blocked',
    'The organizer has stopped your account from getting tickets for this event.',
  );

/** Throws the refusal for a rule's fault, if there is one. */
export function refuseOn(fault) {
  if (fault) throw refusal(fault);
}
