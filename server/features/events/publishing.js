import { findRow } from '../../platform/database/rows.js';
import { countAttempt } from '../accounts/attempts.js';
import { requireOrganizer } from '../accounts/organizers.js';

export const EVENTS_PER_DAY = 20;

const PUBLISHING = {
  name: 'publishing',
  max: EVENTS_PER_DAY,
  minutes: 24 * 60,
  word: 'too_many_events',
  message: `An account publishes ${EVENTS_PER_DAY} events a day. Save this one as a draft, or ask whoever runs this server to trust your account.`,
};

/**
 * Throws unless this organizer may publish one more event. Call it in the
 * transaction that publishes, so that a failed save is not counted.
 */
export async function allowPublishing(trx, config, organizerId) {
  const organizer = await findRow(trx, 'users', organizerId);
  // The switch in Profile is needed to create an event, not to look after one.
  requireOrganizer(config, { ...organizer, isOrganizer: true });
  if (!organizer.trusted) await countAttempt(trx, PUBLISHING, organizerId);
}
