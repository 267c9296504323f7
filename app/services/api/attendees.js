import { api } from './client';
import { shareDownload } from '../device/shareFile';

export const fetchAttendees = (eventId, params) =>
  api.get(`/events/${eventId}/attendees`, { params });

export const markPayments = (eventId, payments) =>
  api.post(`/events/${eventId}/payments`, payments);

/** `format` is `csv` or `txt`. */
export const shareAttendees = (eventId, format, filters) =>
  shareDownload(
    `/events/${eventId}/attendees.${format}`,
    `attendees.${format}`,
    filters,
  );
