import { sumOf } from '../../../rules/events.js';

/** The columns of `events` that a list shows. */
export const SUMMARY_COLUMNS = [
  ...['id', 'organizerId', 'title', 'coverUrl', 'status'],
  ...['venueName', 'city', 'startAt', 'endAt', 'timezone'],
];

/** What a client gets of `readEvent`; `role` is `organizer`, `staff` or null. */
export function eventView({ searchKey, ...event }, role) {
  const room = event.capacity - sumOf(event.levels, 'sold');
  const remainingIn = ({ quantity, sold }) =>
    event.status === 'cancelled'
      ? 0
      : Math.max(0, Math.min(quantity - sold, room));
  return {
    ...event,
    levels: event.levels.map(level => ({
      ...level,
      remaining: remainingIn(level),
    })),
    role,
  };
}
