import { readTicketCode } from '../../rules/ticketCode';

const CODE_LENGTH = 32;
// Anything shorter may be the end of a name or a number, by chance.
const SHORTEST_BARCODE = 6;

/** The ticket's code, or listed barcode, that a text ends with, or null. */
export function codeAtEnd(typed, isListed) {
  const text = typed.trimEnd();
  for (let from = 0; from <= text.length - SHORTEST_BARCODE; from += 1) {
    if (isListed(text.slice(from))) return text.slice(from);
  }
  return readTicketCode(text.slice(-CODE_LENGTH));
}
