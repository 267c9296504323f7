// What an edit of an event may not do to what has happened at its doors. Each
// "cut" is something that the edit takes away: `{ path, problem, limit, hits }`,
// where `hits(record)` says whether a ticket's past stands in its way.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { foldTicket } from '../../../rules/door/fold.js';
import { readHead } from '../tickets/marks.js';
import { readChanges } from './changes.js';
import { stateOf, versionOf } from './records.js';
import { setupOf } from './setup.js';

const RELAXATIONS = { once: ['daily', 'in_out'] };

export const newlyFlagged = (actions, before, after) =>
  actions.filter(({ id }) => after.flags.has(id) && !before.flags.has(id));

const standing = matches => record =>
  record.actions.some(
    action => action.kind !== 'undo' && !action.undone && matches(action),
  );

const pathIn = (event, list, id, field) => {
  const at = event[list].findIndex(row => row.id === id);
  return at < 0 ? list : `${list}[${at}].${field}`;
};

function itemCuts(item, { before, after, event, flaggedBy }) {
  const { id } = item;
  const kept = after.itemsById.get(id);
  const cut = (path, hits, limit = item.name) => ({
    path,
    problem: 'item_handed_out',
    limit,
    hits,
  });
  const path = field => pathIn(event, 'promoItems', id, field);
  const isGiven = standing(action => action.promoItemId === id);
  if (!kept || kept.perTicket < item.perTicket) {
    return [cut(path('perTicket'), isGiven)];
  }
  const levels = event.levels.filter(
    level =>
      before.limitsByLevel.get(level.id)?.[id] &&
      !level.promoItemIds.includes(id),
  );
  const sizes = item.variants.filter(
    variant => !kept.variants.some(it => it.id === variant.id),
  );
  const isDailyLower = (kept.perDay ?? Infinity) < (item.perDay ?? Infinity);
  return [
    ...levels.map(level =>
      cut(pathIn(event, 'levels', level.id, 'promoItemIds'), isGiven),
    ),
    ...sizes.map(size =>
      cut(
        path('variants'),
        standing(action => action.variantId === size.id),
        `${item.name} ${size.name}`,
      ),
    ),
    ...(isDailyLower
      ? [
          cut(
            path('perDay'),
            flaggedBy(it => it.promoItemId === id),
          ),
        ]
      : []),
  ];
}

function stationCuts({ id, name, entry }, { after, event }) {
  const next = after.stationsById.get(id)?.entry;
  if (next === entry || RELAXATIONS[entry]?.includes(next)) return [];
  return {
    path: pathIn(event, 'stations', id, 'entry'),
    problem: 'station_in_use',
    limit: name || event.title,
    hits: standing(action => (action.stationId ?? event.id) === id),
  };
}

function cutsOf(stored, event) {
  const [before, after] = [stored, event].map(it => setupOf(it).rules);
  const flaggedBy = matches => record =>
    newlyFlagged(
      record.actions,
      stateOf(before, record),
      foldTicket(after, record.ticket, record.actions),
    ).some(matches);
  const edit = { before, after, event, flaggedBy };
  const cuts = [
    ...before.promoItems.flatMap(item => itemCuts(item, edit)),
    ...before.stations.flatMap(station => stationCuts(station, edit)),
  ];
  const goesByDays =
    after.stations.some(({ entry }) => RELAXATIONS.once.includes(entry)) ||
    after.promoItems.some(({ perDay }) => perDay);
  if (goesByDays && !isDeepStrictEqual(before.days, after.days)) {
    const path = ['dayStartsAt', 'timezone', 'startAt'].find(
      field => stored[field] !== event[field],
    );
    cuts.push({ path, problem: 'would_raise_flags', hits: flaggedBy(Boolean) });
  }
  return cuts;
}

/**
 * Reads the event's past in slices, with the doors at work. Gives
 * `clashes(trx)`, for the edit's commit: it reads what has happened since, and
 * gives the fields at fault. Both events are as `readEvent` gives them.
 */
export async function reviewEdit(db, stored, event) {
  const open = new Set(cutsOf(stored, event));
  const fields = {};
  const seen = new Map();
  const isNews = ({ ticketId, version }) => !(seen.get(ticketId) >= version);
  let from = { position: 0 };

  async function clashes(reader, pause = () => {}) {
    const upTo = (await readHead(reader, event.id)).version;
    while (open.size > 0 && from.position < upTo) {
      const read = await readChanges(reader, event.id, from, upTo, isNews);
      const used = read.records.filter(({ actions }) => actions.length > 0);
      for (const record of used) seen.set(record.ticket.id, versionOf(record));
      for (const cut of [...open].filter(({ hits }) => used.some(hits))) {
        fields[cut.path] ??= { problem: cut.problem, limit: cut.limit };
        open.delete(cut);
      }
      from = read.next;
      await pause();
    }
    return fields;
  }

  await clashes(db, nextTurn);
  return trx => clashes(trx);
}

/** Whether an edit may clear flags, or changes the answers in doors' rows. */
export function effectsOf(stored, event) {
  const [before, after] = [stored, event].map(setupOf);
  const differs = read => !isDeepStrictEqual(read(before), read(after));
  return {
    changesFlags: differs(({ rules }) => [
      rules.days,
      rules.limitsByLevel,
      rules.stations.map(({ id, entry }) => [id, entry]),
      rules.promoItems.map(({ id, perDay }) => [id, perDay]),
    ]),
    changesRows: differs(({ questions, shown }) =>
      [questions, shown.questions].map(all => new Set(all.map(it => it.id))),
    ),
  };
}
