import { v7 as newId } from 'uuid';
import { hashTicketCode, newTicketCode } from '../../../rules/ticketCode.js';
import { MAX_FORMER_CODES } from './refusals.js';

export function freshCode() {
  const code = newTicketCode();
  return { code, codeHash: hashTicketCode(code) };
}

/** The columns that end a ticket's code and barcode, and give it a new code. */
export const replacedCode = ({ formerCodeHashes, codeHash, barcodeHash }) => ({
  ...freshCode(),
  barcodeHash: null,
  formerCodeHashes: [...formerCodeHashes, codeHash, barcodeHash].filter(
    Boolean,
  ),
});

export const codesFault = ({ formerCodeHashes }) =>
  formerCodeHashes.length >= MAX_FORMER_CODES ? 'code_limit' : null;

/**
 * No address is stored as '', which no account has. `userId` is that of an
 * account that accepted the ticket; all else goes by the address.
 */
export const heldBy = ({ name, email, userId = null }) => ({
  holderUserId: userId,
  holderName: name,
  holderEmail: email ?? '',
});

// A door makes a walk-up's code. After a restore it may have only the hash.
function codeOf({ code, codeHash, drawnCode }) {
  if (!code && !codeHash) return drawnCode ?? freshCode();
  return { code: code ?? '', codeHash: codeHash ?? hashTicketCode(code) };
}

export const newTicket = (registration, attendee) => ({
  id: attendee.id ?? newId(),
  registrationId: registration.id,
  eventId: registration.eventId,
  levelId: registration.levelId,
  ...heldBy({ name: attendee.name, email: attendee.email }),
  ...codeOf(attendee),
  barcodeHash: attendee.barcodeHash ?? null,
  formerCodeHashes: [],
  answers: attendee.answers ?? {},
  status: 'valid',
  transferred: false,
});
