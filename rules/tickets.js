import {
  boolean,
  email,
  id,
  object,
  pageQuery,
  problem,
  text,
  wholeNumber,
} from './fields.js';
import { MAX_NAME_LENGTH, uncheckedAnswers } from './registrations.js';

export const OFFER_HOURS = 72;
export const OFFER_MS = OFFER_HOURS * 3_600_000;
const TICKETS_PER_PAGE = 1000;

export const myTicketsQuery = pageQuery.shape({
  limit: wholeNumber(1, TICKETS_PER_PAGE).default(TICKETS_PER_PAGE),
  chosen: boolean(),
});

export const transferSchema = object({ toEmail: email().required() });

export const acceptanceSchema = object({ answers: uncheckedAnswers() });

/** What is left out stays. An empty address or answer removes it. */
export const ticketEditSchema = object({
  holderName: text(MAX_NAME_LENGTH).min(1, problem('required')),
  holderEmail: email().nullable(),
  levelId: id().min(1, problem('required')),
  answers: uncheckedAnswers(),
});

export const buyerParams = object({
  id: id().required(),
  buyerId: id().required(),
});

/** A cancelled event cancels its tickets, even before their rows say so. */
export const ticketStatus = ({ event, ticket }) =>
  event.status === 'cancelled' ? 'cancelled' : ticket.status;

function statusFault(subject) {
  const status = ticketStatus(subject);
  if (status === 'cancelled') return 'ticket_cancelled';
  return status === 'checked_in' ? 'checked_in' : null;
}

/** Why this ticket cannot be offered or accepted, or null. */
export function transferFault({ event, ticket }, now = Date.now()) {
  if (!event.transferAllowed) return 'transfer_not_allowed';
  return (
    statusFault({ event, ticket }) ??
    (Date.parse(event.startAt) <= now ? 'event_started' : null)
  );
}

/** Why its attendee can no longer cancel it or mend its answers, or null. */
export function changeFault({ event, ticket }, now = Date.now()) {
  return (
    statusFault({ event, ticket }) ??
    (ticket.itemsGiven ? 'items_given' : null) ??
    (Date.parse(event.endAt) <= now ? 'event_over' : null)
  );
}

export const offerExpiry = transfer =>
  new Date(Date.parse(transfer.createdAt) + OFFER_MS).toISOString();

/** The last moment to accept: when the offer expires or the event starts. */
export const offerDeadline = (transfer, event) =>
  Math.min(Date.parse(offerExpiry(transfer)), Date.parse(event.startAt));

/** An offer expires by the clock: nothing has to write that down. */
export const transferStatus = (transfer, now = Date.now()) =>
  transfer.status === 'pending' && Date.parse(offerExpiry(transfer)) <= now
    ? 'expired'
    : transfer.status;
