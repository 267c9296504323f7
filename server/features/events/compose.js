import { clashesIn } from '../../../rules/eventClashes.js';
import { EVENT_DEFAULTS, sumOf } from '../../../rules/events.js';
import { conflict, malformed } from '../../platform/errors.js';
import { composeLists, withoutUndefined } from './composeLists.js';
import { locate, outdatedBy } from './locate.js';

// A client that sends back what it read also sends a `featured` once granted.
const asksToBeFeatured = ({ featured, featuredRequested }, before) =>
  (featured && !before.featured) ||
  (featuredRequested ?? featured ?? before.featuredRequested);

function capacityOf(changes, before, levels) {
  const { capacity = before.hasOwnCapacity && before.capacity } = changes;
  // A client that sends back what it read also sends the levels' sum.
  const isEcho =
    changes.hasOwnCapacity === false && capacity === before.capacity;
  return capacity && !isEcho
    ? { capacity, hasOwnCapacity: true }
    : { capacity: sumOf(levels, 'quantity'), hasOwnCapacity: false };
}

/**
 * The whole event that a request's body makes of the stored one, or of nothing.
 * It may wait for the gazetteer, so call it outside a commit.
 */
export async function composeEvent(body, stored) {
  const before = stored ?? EVENT_DEFAULTS;
  const changes = withoutUndefined(body);
  const event = {
    ...before,
    ...changes,
    ...composeLists(changes, before),
    ...(stored && outdatedBy(changes, stored)),
  };
  // Anyone may read a cancelled event, and a draft was shown to nobody.
  if (event.status === 'cancelled' && before.status === 'draft') {
    throw conflict('not_published', 'A draft can be deleted, not cancelled.');
  }
  const clashes = clashesIn(event, stored);
  if (Object.keys(clashes).length > 0) throw malformed(clashes);

  const { problem, ...place } = await locate(event);
  const namesPlace = event.city || event.address;
  const isPublished = event.status === 'published';
  if (isPublished && namesPlace && problem) {
    const field = event.city ? 'city' : 'address';
    throw malformed({ [field]: { problem } });
  }
  return {
    ...event,
    ...place,
    coverUrl: event.coverUrl || null,
    ...capacityOf(changes, before, event.levels),
    saveId: changes.saveId ?? null,
    featuredRequested: asksToBeFeatured(changes, before),
  };
}
