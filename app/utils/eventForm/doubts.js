import { sumOf } from '../../../rules/events';

const hasNoPlaces = ({ levels }) => sumOf(levels, 'quantity') === 0;

/**
 * The likely slips in a save that puts an event before the public: `past` and
 * `noPlaces`. What the published event already had is not asked about again.
 */
export function doubtsAbout(body, stored, now = new Date().toISOString()) {
  if (body.status !== 'published') return [];
  const live = stored?.status === 'published' ? stored : null;
  const movesBack = key => body[key] <= now && body[key] < live[key];
  const isPast = live
    ? ['startAt', 'endAt'].some(movesBack)
    : body.endAt <= now;
  return [
    isPast && 'past',
    hasNoPlaces(body) && !(live && hasNoPlaces(live)) && 'noPlaces',
  ].filter(Boolean);
}
