import { EVENT_DEFAULTS, clashesIn, sumOf } from '../../../rules/events.js';
import { malformed } from '../../platform/errors.js';
import { locate, outdatedBy } from './locate.js';

// A client that sends back what it read also sends a `featured` once granted.
const asksToBeFeatured = ({ featured, featuredRequested }, before) =>
  (featured && !before.featured) ||
  (featuredRequested ?? featured ?? before.featuredRequested);

function capacityOf({ capacity }, levels, stored) {
  const isOwnLimit =
    stored && stored.capacity !== sumOf(stored.levels, 'quantity');
  const kept =
    capacity === undefined && isOwnLimit ? stored.capacity : capacity;
  return kept || sumOf(levels, 'quantity');
}

/**
 * The whole event that a request's body makes of the stored one, or of nothing.
 * It may wait for the gazetteer, so call it outside a commit.
 */
export async function composeEvent(body, stored) {
  const before = stored ?? EVENT_DEFAULTS;
  const changes = Object.fromEntries(
    Object.entries(body).filter(([, value]) => value !== undefined),
  );
  const event = {
    ...before,
    ...changes,
    ...(stored && outdatedBy(changes, stored)),
  };
  const clashes = clashesIn(event);
  if (Object.keys(clashes).length > 0) throw malformed(clashes);

  const { problem, ...place } = await locate(event);
  const namesPlace = event.city || event.address;
  if (event.status === 'published' && namesPlace && problem) {
    const field = event.city ? 'city' : 'address';
    throw malformed({ [field]: { problem } });
  }
  return {
    ...event,
    ...place,
    coverUrl: event.coverUrl || null,
    capacity: capacityOf(changes, event.levels, stored),
    featuredRequested: asksToBeFeatured(changes, before),
  };
}
