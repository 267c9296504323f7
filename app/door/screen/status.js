import { mayTakePayment } from '../../../rules/door/arrival.js';
import { readCounts } from '../../../rules/door/counts.js';
import { walkUpLevels } from '../../../rules/door/verdict.js';
import { gives } from '../../../rules/stations.js';
import { createList } from '../list/list.js';

const COUNTED = {
  once: 'entered',
  daily: 'today',
  in_out: 'inside',
  none: 'given',
};

const withId = (rows, id) => rows.find(row => row.id === id);

/** What the status says of the event and of this phone's station. */
export function eventStatus({ list, place, counts }) {
  const { role, setup, syncedAt, isComplete, total } = list.head;
  const rules = list.rules();
  const { station, direction } = place;
  const has = feature => Boolean(setup.features?.includes(feature));
  const kind = COUNTED[station.entry];
  const value = withId(counts.stations, station.id)[kind];
  const { capacity = null } = station;
  const stock = counts.promoItems.flatMap(item => [item, ...item.variants]);
  return {
    ...{ role, syncedAt, station, direction },
    event: setup.event ?? null,
    levels: rules.levels,
    promoItems: rules.promoItems,
    questions: setup.questions ?? [],
    listComplete: isComplete,
    loaded: list.size(),
    total: Math.max(total, list.size()),
    stations: has('stations') ? rules.stations : [],
    mustPickStation: rules.stations.length > 1 && !place.isPicked,
    stationItems: rules.promoItems.filter(({ id }) => gives(station, id)),
    count: {
      kind,
      value,
      capacity,
      isFull: capacity !== null && value >= capacity,
    },
    headcount: { checkedIn: counts.checkedIn, tickets: counts.tickets },
    stock: Object.fromEntries(
      stock.map(({ id, given, left, owed }) => [id, { given, left, owed }]),
    ),
    walkUpLevels: (has('walkUps') ? walkUpLevels(rules, station.id) : []).map(
      level => ({
        ...level,
        left: withId(counts.levels, level.id).left,
      }),
    ),
    mayTakePayment: has('payments') && mayTakePayment(rules, role),
  };
}

const blank = createList({});

/** The status of a door that is not open yet. */
export const CLOSED_STATUS = {
  ...eventStatus({
    list: blank,
    place: { station: blank.rules().stations[0], direction: 'in' },
    counts: readCounts(blank.rules(), {}, 0),
  }),
  ...{ ready: false, counting: false, online: true, removed: false },
  ...{ storeFailed: false, waiting: 0, flagged: 0, unsettled: [] },
};
