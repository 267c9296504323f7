import { v7 as newId } from 'uuid';
import { fieldConflict } from '../../platform/errors.js';
import { requireOrganizer } from '../accounts/organizers.js';
import { requireLiveUser } from '../accounts/users.js';
import { composeEvent } from './compose.js';
import { allowPublishing } from './publishing.js';
import { insertEvent, readEvent } from './store.js';

/** The `rateLimit` of the routes that make an event: drafts fill the disk too. */
export const CREATION_RATE = { max: 200, timeWindow: '1 hour' };

/**
 * Stores `body` (newEventSchema) and gives the event as `readEvent` does. The
 * same id again stores nothing. `onStored(trx, event)` joins the transaction.
 */
export async function createEvent({ config, db }, user, body, onStored) {
  requireOrganizer(config, user);
  const id = body.id ?? newId();
  const event = { ...(await composeEvent(body)), id, organizerId: user.id };
  const stored = await db.transaction().execute(async trx => {
    await requireLiveUser(trx, user.id);
    if (await insertEvent(trx, event)) {
      if (event.status === 'published') {
        await allowPublishing(trx, config, user.id);
      }
      await onStored?.(trx, event);
    }
    return readEvent(trx, id);
  });
  if (stored.organizerId !== user.id) {
    throw fieldConflict({ id: { problem: 'id_taken' } });
  }
  return stored;
}
