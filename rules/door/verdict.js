// What a card says. `place` is `{ stationId, at, direction? }`: where and when
// staff scan, and `'out'` when their switch is set so.
import { admits, gives } from '../stations.js';
import { isOpen, sceneFault, stationFault } from './arrival.js';
import { owedAt, owedInAll, presenceAt } from './fold.js';
import { chosenVariant, stationOf } from './setup.js';

/** Whether a station has anything for a level: an entry, or one of its items. */
export const serves = (rules, station, levelId) =>
  admits(station, levelId) &&
  (station.entry !== 'none' ||
    (rules.levelsById.get(levelId)?.promoItemIds ?? []).some(itemId =>
      gives(station, itemId),
    ));

/** Actions are only added, so two copies of a row with one tag are the same. */
export const rowTag = (ticketVersion, actionCount) =>
  `${ticketVersion}.${actionCount}`;

export function verdictAt(scene, codeHash, { stationId, at, direction }) {
  const { rules, ticket, state } = scene;
  const station = stationOf(rules, stationId);
  const isExit = direction === 'out' && station?.entry === 'in_out';
  const fault = sceneFault(scene, codeHash, isExit);
  if (fault) return fault;
  if (isExit) return 'valid';
  if (!station || !serves(rules, station, ticket.levelId)) {
    return 'wrong_station';
  }
  const isRepeat =
    station.entry !== 'none' &&
    presenceAt(rules, state, stationId, at).blocking;
  return (
    stationFault(station, ticket.levelId, at) ??
    (isRepeat ? 'checked_in' : 'valid')
  );
}

/** The ticket's items at a place. With no place, all of them, on any day. */
export function checklist({ rules, ticket, state }, place) {
  const station = place && stationOf(rules, place.stationId);
  if (!ticket || (place && !station)) return [];
  return rules.promoItems
    .filter(({ id }) => state.limits[id] || state.given[id])
    .filter(({ id }) => !station || gives(station, id))
    .map(item => {
      const { id, name } = item;
      const total = owedInAll(state, id);
      return {
        id,
        name,
        limit: state.limits[id] ?? 0,
        perDay: item.perDay ?? null,
        given: state.given[id] ?? 0,
        owed: place ? owedAt(rules, state, id, place.at) : total,
        owedInAll: total,
        variantId: chosenVariant(item, ticket)?.id ?? null,
      };
    });
}

/** Where to send a level instead: stations of the same sort, open if any is. */
export function stationsFor(rules, levelId, { stationId, at }) {
  const here = stationOf(rules, stationId);
  const narrowed = (stations, fits) =>
    stations.some(fits) ? stations.filter(fits) : stations;
  const others = rules.stations.filter(
    station => station !== here && serves(rules, station, levelId),
  );
  const alike = narrowed(
    others,
    ({ entry }) => (entry === 'none') === (here?.entry === 'none'),
  );
  return narrowed(alike, station => isOpen(station, at));
}

export function walkUpLevels(rules, stationId) {
  const station = stationOf(rules, stationId);
  return rules.levels.filter(
    level => level.atDoor && station && admits(station, level.id),
  );
}
