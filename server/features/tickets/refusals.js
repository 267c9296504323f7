import { Refusal, conflict } from '../../platform/errors.js';

const SENTENCES = {
  sold_out: 'Sold out, choose another level',
  id_taken: 'This id belongs to another registration. Use a new one.',
  barcode_taken: 'Another ticket of this event has or had this barcode.',
  not_published: 'This event is not published yet.',
  event_cancelled: 'This event was cancelled.',
  event_started: 'This event has already started.',
  event_over: 'This event is over.',
  ticket_cancelled: 'This ticket was cancelled.',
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

/** Says how many places are left, if some are. */
export const soldOut = left =>
  left === 0
    ? refusal('sold_out')
    : new Refusal(
        409,
        'sold_out',
        `Too few places: this level has ${left} left.`,
        {
          attendees: { problem: 'too_many', limit: left },
        },
      );

/** Throws the refusal for a rule's fault, if there is one. */
export function refuseOn(fault) {
  if (fault) throw refusal(fault);
}
