import { askedOf, placesOf } from '../../../rules/events.js';
import { placesLeft } from '../../../rules/registrations.js';
import { may } from '../../../rules/roles.js';
import { isOffered } from '../../../rules/sales.js';

/** The columns of `events` that a list shows. */
export const SUMMARY_COLUMNS = [
  ...['id', 'organizerId', 'title', 'coverUrl', 'status'],
  ...['venueName', 'city', 'startAt', 'endAt', 'timezone'],
];

/** What is left of an event for those who do not manage it. */
const publicPart = ({ removedQuestions, ...event }, secret) => ({
  ...event,
  levels: event.levels.filter(level => isOffered(level, secret)),
  questions: askedOf(event.questions),
});

/**
 * What a client with this role gets of `readEvent`. `secret` is that of a
 * hidden level's link.
 */
export function eventView(
  { searchKey, saveId, mayBeDraft, ...event },
  role,
  secret,
) {
  const view = {
    ...event,
    levels: event.levels.map(level => ({
      ...level,
      remaining: event.status === 'cancelled' ? 0 : placesLeft(event, level),
    })),
    places: placesOf(event),
    role: may(role, 'workDoor') ? role : null,
  };
  return may(role, 'manage') ? view : publicPart(view, secret);
}
