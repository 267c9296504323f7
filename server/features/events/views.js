import { placesLeft } from '../../../rules/registrations.js';

/** The columns of `events` that a list shows. */
export const SUMMARY_COLUMNS = [
  ...['id', 'organizerId', 'title', 'coverUrl', 'status'],
  ...['venueName', 'city', 'startAt', 'endAt', 'timezone'],
];

/** What a client gets of `readEvent`; `role` is `organizer`, `staff` or null. */
export function eventView({ searchKey, ...event }, role) {
  return {
    ...event,
    levels: event.levels.map(level => ({
      ...level,
      remaining: event.status === 'cancelled' ? 0 : placesLeft(event, level),
    })),
    role,
  };
}
