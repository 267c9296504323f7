// What an edit may not do once tickets are out. These run inside the edit's
// commit, so no sale or handout can slip in between the check and the save.
import { sumOf } from '../../rules/events.js';
import { isAnyOf } from '../platform/database/dialect.js';
import { keyedBy } from '../platform/database/rows.js';
import { fieldConflict } from '../platform/errors.js';

const anyTicket = (trx, eventId) =>
  trx
    .selectFrom('tickets')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(1);

async function ticketClashes(trx, stored, event) {
  const fields = {};
  for (const { id, name, sold } of stored.levels) {
    const at = event.levels.findIndex(level => level.id === id);
    if (at >= 0 && event.levels[at].quantity < sold) {
      fields[`levels[${at}].quantity`] = { problem: 'below_sold', limit: sold };
    }
    // Cancelled tickets count too: the door and the lists still name their level.
    const ofLevel = anyTicket(trx, stored.id).where('levelId', '=', id);
    if (at < 0 && (await ofLevel.executeTakeFirst())) {
      fields.levels = { problem: 'level_has_tickets', limit: name };
    }
  }
  const sold = sumOf(stored.levels, 'sold');
  if (event.capacity < sold) {
    fields.capacity = { problem: 'below_sold', limit: sold };
  }
  const isUnpublished = stored.status !== 'draft' && event.status === 'draft';
  if (isUnpublished && (await anyTicket(trx, stored.id).executeTakeFirst())) {
    fields.status = { problem: 'event_has_tickets' };
  }
  return fields;
}

/** The path of the field that takes something away from this item, if any. */
function cutTo(item, stored, event) {
  const at = event.promoItems.findIndex(({ id }) => id === item.id);
  if (at < 0) return 'promoItems';
  if (event.promoItems[at].perTicket < item.perTicket) {
    return `promoItems[${at}].perTicket`;
  }
  const before = keyedBy('id', stored.levels);
  const levelAt = event.levels.findIndex(
    ({ id, promoItemIds }) =>
      before.get(id)?.promoItemIds.includes(item.id) &&
      !promoItemIds.includes(item.id),
  );
  return levelAt < 0 ? null : `levels[${levelAt}].promoItemIds`;
}

async function handoutClashes(trx, stored, event) {
  const items = keyedBy(
    'id',
    stored.promoItems.filter(it => cutTo(it, stored, event)),
  );
  if (items.size === 0) return {};
  const handedOut = await trx
    .selectFrom('doorActions')
    .select('promoItemId')
    .distinct()
    .where('eventId', '=', stored.id)
    .where('kind', '=', 'handout')
    .where('undone', '=', false)
    .where(isAnyOf(trx, 'promoItemId', [...items.keys()]))
    .execute();
  return Object.fromEntries(
    handedOut
      .map(({ promoItemId }) => items.get(promoItemId))
      .map(item => [
        cutTo(item, stored, event),
        { problem: 'item_handed_out', limit: item.name },
      ]),
  );
}

export async function guardLiveEvent(trx, stored, event) {
  const fields = {
    ...(await ticketClashes(trx, stored, event)),
    ...(await handoutClashes(trx, stored, event)),
  };
  if (Object.keys(fields).length > 0) throw fieldConflict(fields);
}
