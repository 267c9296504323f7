import { isByFormerHolder } from '../../../rules/door/arrival.js';
import { stationOf } from '../../../rules/door/setup.js';

/** Door actions, each with its `ticket`'s columns and who did it. */
export const selectActions = db =>
  db
    .selectFrom('doorActions as action')
    .leftJoin('users as actor', 'actor.id', 'action.byUserId')
    .leftJoin('tickets', 'tickets.id', 'action.ticketId')
    .selectAll('action')
    .select(['actor.displayName as byName', 'holderName', 'holderEmail'])
    .select(['tickets.codeHash as presentHash', 'barcodeHash', 'transferred'])
    .select('tickets.levelId as presentLevelId');

/** A row of `selectActions`, with the names of what it refers to. */
export function namedAction(rules, row) {
  const { presentHash, barcodeHash, transferred } = row;
  const isFormerHolder =
    Boolean(presentHash) &&
    isByFormerHolder({ codeHash: presentHash, barcodeHash, transferred }, row);
  const item = rules.itemsById.get(row.promoItemId);
  const variant = item?.variants.find(({ id }) => id === row.variantId);
  return {
    id: row.id,
    kind: row.kind,
    at: row.at,
    count: row.count ?? null,
    reason: row.flag,
    handled: row.handled,
    deviceId: row.deviceId,
    ticketId: row.ticketId ?? null,
    byName: row.byName,
    // The old code's holder is no longer known, and today's was not there.
    isFormerHolder,
    holderName: isFormerHolder ? null : (row.holderName ?? null),
    holderEmail: isFormerHolder ? null : (row.holderEmail ?? null),
    levelName: rules.levelsById.get(row.presentLevelId)?.name ?? null,
    itemName: item?.name ?? null,
    variantName: variant?.name ?? null,
    stationId: row.stationId ?? rules.event.id,
    stationName: stationOf(rules, row.stationId)?.name ?? null,
  };
}
