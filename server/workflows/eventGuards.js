// What an edit may not do once tickets are out. These run inside the edit's
// commit, so no sale or handout can slip in between the check and the save.
import { sumOf } from '../../rules/events.js';
import { fieldConflict } from '../platform/errors.js';

const anyTicket = (trx, eventId) =>
  trx
    .selectFrom('tickets')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(1);

async function ticketClashes(trx, stored, event) {
  const fields = {};
  for (const { id, name, sold, quantity } of stored.levels) {
    const at = event.levels.findIndex(level => level.id === id);
    // Walk-ups can oversell a level. That blocks only an edit that lowers it.
    if (at >= 0 && event.levels[at].quantity < Math.min(sold, quantity)) {
      fields[`levels[${at}].quantity`] = { problem: 'below_sold', limit: sold };
    }
    // Cancelled tickets count too: the door and the lists still name their level.
    const ofLevel = anyTicket(trx, stored.id).where('levelId', '=', id);
    if (at < 0 && (await ofLevel.executeTakeFirst())) {
      fields.levels = { problem: 'level_has_tickets', limit: name };
    }
  }
  const sold = sumOf(stored.levels, 'sold');
  if (event.capacity < Math.min(sold, stored.capacity)) {
    fields.capacity = { problem: 'below_sold', limit: sold };
  }
  const isUnpublished = stored.status !== 'draft' && event.status === 'draft';
  if (isUnpublished && (await anyTicket(trx, stored.id).executeTakeFirst())) {
    fields.status = { problem: 'event_has_tickets' };
  }
  return fields;
}

/** `doorClashes` is from the door's `reviewEdit`. */
export async function guardLiveEvent(trx, stored, event, doorClashes) {
  const fields = {
    ...(await ticketClashes(trx, stored, event)),
    ...(await doorClashes(trx)),
  };
  if (Object.keys(fields).length > 0) throw fieldConflict(fields);
}
