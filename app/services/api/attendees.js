import { MAX_TICKETS_AT_ONCE } from '../../../rules/guests';
import { shareDownload } from '../device/shareFile';
import { api } from './client';

const attendeesOf = eventId => `/events/${eventId}/attendees`;

export const fetchAttendees = (eventId, params) =>
  api.get(attendeesOf(eventId), { params });

export const fetchAttendee = (eventId, ticketId) =>
  api.get(`${attendeesOf(eventId)}/${encodeURIComponent(ticketId)}`);

export const fetchAttendeeIds = async (eventId, params) =>
  (await api.get(`${attendeesOf(eventId)}/ids`, { params })).ids;

/** Gives each part's answer. `onPart` hears of the ids that are done. */
export async function inParts(ids, send, onPart) {
  const answers = [];
  for (let at = 0; at < ids.length; at += MAX_TICKETS_AT_ONCE) {
    const part = ids.slice(at, at + MAX_TICKETS_AT_ONCE);
    answers.push(await send(part));
    onPart?.(part);
  }
  return answers;
}

/** `verb` is `pay`, `cancel` or `resend`. */
export const actOnTickets = (eventId, verb, body) =>
  api.post(`${attendeesOf(eventId)}/${verb}`, body);

export async function fetchPrintable(eventId, ids) {
  const answers = await inParts(ids, ticketIds =>
    api.post(`${attendeesOf(eventId)}/printable`, { ticketIds }),
  );
  return answers.flatMap(answer => answer.tickets);
}

export const markPayments = (eventId, payments) =>
  api.post(`/events/${eventId}/payments`, payments);

export const matchStatement = (eventId, text) =>
  api.post(`/events/${eventId}/payments/match`, { text });

export const addGuests = (eventId, order) =>
  api.post(`/events/${eventId}/guests`, order);

export const changeGuest = (ticketId, changes) =>
  api.patch(`/tickets/${ticketId}`, changes);

export const replaceCode = ticketId =>
  api.post(`/tickets/${ticketId}/new-code`);

export const fetchBlockedBuyers = async eventId =>
  (await api.get(`/events/${eventId}/blocked-buyers`)).buyers;

export const setBlocked = (eventId, buyerId, isBlocked) =>
  api[isBlocked ? 'put' : 'delete'](
    `/events/${eventId}/blocked-buyers/${buyerId}`,
  );

export const cancelTicketsOf = (eventId, buyerId) =>
  api.post(`/events/${eventId}/buyers/${buyerId}/cancel`);

/** `format` is `xlsx`, `csv` or `txt`. */
export const shareAttendees = (eventId, format, fileName, filters) =>
  shareDownload(`${attendeesOf(eventId)}.${format}`, fileName, filters);
