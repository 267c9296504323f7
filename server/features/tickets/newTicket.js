import { v7 as newId } from 'uuid';
import { searchKey } from '../../../rules/search.js';
import { hashTicketCode, newTicketCode } from '../../../rules/ticketCode.js';

export function freshCode() {
  const code = newTicketCode();
  return { code, codeHash: hashTicketCode(code) };
}

export const heldBy = ({ name, email, userId = null }) => ({
  holderUserId: userId,
  holderName: name,
  holderEmail: email,
  searchKey: searchKey(name, email),
});

export const newTicket = (registration, attendee) => ({
  id: newId(),
  registrationId: registration.id,
  eventId: registration.eventId,
  levelId: registration.levelId,
  ...heldBy(attendee),
  ...freshCode(),
  formerCodeHashes: [],
  answers: attendee.answers ?? {},
  status: 'valid',
});
