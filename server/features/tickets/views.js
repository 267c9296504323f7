// What a ticket and a transfer look like to each person who may see them.
import {
  cancelFault,
  offerExpiry,
  ticketStatus,
  transferFault,
  transferStatus,
} from '../../../rules/tickets.js';
import { keyedBy, lookUp, pluck } from '../../platform/database/rows.js';
import { itemsGivenOn, offersOn } from './queries.js';

export const eventSummary = event => ({
  id: event.id,
  title: event.title,
  coverUrl: event.coverUrl,
  venueName: event.venueName,
  address: event.address,
  city: event.city,
  startAt: event.startAt,
  endAt: event.endAt,
  timezone: event.timezone,
  status: event.status,
  transferAllowed: event.transferAllowed,
  paymentInstructions: event.paymentInstructions,
});

export const transferView = transfer => ({
  ...transfer,
  status: transferStatus(transfer),
  expiresAt: offerExpiry(transfer),
});

const ticketIds = ({ id, registrationId, eventId, levelId }) => ({
  id,
  registrationId,
  eventId,
  levelId,
});

/** All that a buyer learns of a ticket that has gone to someone else. */
export const transferredView = ticket => ({
  ...ticketIds(ticket),
  transferred: true,
});

/** The organizer's view, which holds no code. */
export const attendeeView = (ticket, { event, level }) => ({
  // Node 20 is many times slower to build an object that starts with a spread.
  levelName: level.name,
  ...ticketIds(ticket),
  holderName: ticket.holderName,
  holderEmail: ticket.holderEmail,
  answers: ticket.answers,
  status: ticketStatus({ event, ticket }),
  paymentStatus: ticket.paymentStatus,
  reference: ticket.reference,
  priceText: ticket.priceText,
  quantity: ticket.quantity,
  transferred: ticket.transferred,
  checkedInAt: ticket.checkedInAt ?? null,
  checkedInBy: ticket.checkedInBy ?? null,
});

/** The view of someone whom the ticket `belongsTo`. */
export const ownView = (ticket, { event, level, offer, itemsGiven }) => ({
  code: ticket.code,
  ...attendeeView(ticket, { event, level }),
  event: eventSummary(event),
  transfer: offer ? transferView(offer) : null,
  canTransfer: !offer && !transferFault({ event, ticket }),
  canCancel: !cancelFault({ event, ticket, itemsGiven }),
});

/** Gives a function from one of these tickets to its `{ event, level }`. */
export async function loadSettings(db, tickets) {
  const events = await lookUp(db, 'events', pluck(tickets, 'eventId'));
  const levels = await lookUp(db, 'levels', pluck(tickets, 'levelId'));
  return ticket => ({
    event: events.get(ticket.eventId),
    level: levels.get(ticket.levelId),
  });
}

export async function loadOwnViews(db, tickets) {
  const ids = pluck(tickets, 'id');
  const settingOf = await loadSettings(db, tickets);
  const offers = keyedBy('ticketId', await offersOn(db, ids));
  const given = await itemsGivenOn(db, ids);
  return tickets.map(ticket =>
    ownView(ticket, {
      ...settingOf(ticket),
      offer: offers.get(ticket.id),
      itemsGiven: given.has(ticket.id),
    }),
  );
}
