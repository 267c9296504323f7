import { admits, gives } from '../../../rules/stations';
import { DAY_MS, isWallTime, wallAsUtc } from '../../../rules/wallTime';
import i18next from '../../locales';
import { readClockTime } from './typed';

const BLANK = {
  name: '',
  entry: 'once',
  levelIds: null,
  promoItemIds: null,
  opensAt: '',
  closesAt: '',
  capacity: '',
};

/** What a station starts as, by what it is for. */
export const PURPOSES = {
  entrance: { ...BLANK, promoItemIds: [] },
  area: { ...BLANK, entry: 'in_out', promoItemIds: [] },
  desk: { ...BLANK, entry: 'none' },
};

export const isDesk = station => station.entry === 'none';

export const stationName = ({ name, isMain }) =>
  name.trim() || (isMain ? i18next.t('mainStation') : '');

/** Whether there is only the main entrance, as every event starts with it. */
export const isPlainDoor = ([main, ...others]) =>
  others.length === 0 &&
  Object.entries(BLANK).every(([key, blank]) => main[key] === blank);

/** The first item desk takes the items over from the main entrance. */
export function withStation([main, ...others], added) {
  const takesOver =
    isDesk(added) &&
    !others.some(isDesk) &&
    !isDesk(main) &&
    !main.promoItemIds;
  return [takesOver ? { ...main, promoItemIds: [] } : main, ...others, added];
}

/** The `levels` that may enter nowhere, and the `items` given nowhere. */
export function uncovered({ stations, levels, promoItems }) {
  const entrances = stations.filter(station => !isDesk(station));
  return {
    levels: levels.filter(
      ({ id }) => entrances.length > 0 && !entrances.some(it => admits(it, id)),
    ),
    items: promoItems.filter(({ id }) => !stations.some(it => gives(it, id))),
  };
}

export const countsDays = ({ stations, promoItems }) =>
  stations.some(({ entry }) => entry === 'daily' || entry === 'in_out') ||
  promoItems.some(item => item.perDay);

/** Whether a new day would start in the middle of an event of under 24 hours. */
export function splitsNight({ startAt, endAt, dayStartsAt }) {
  if (!isWallTime(startAt) || !isWallTime(endAt)) return false;
  const clock = readClockTime(dayStartsAt);
  return (
    wallAsUtc(endAt) - wallAsUtc(startAt) < DAY_MS &&
    [startAt, endAt]
      .map(wall => `${wall.slice(0, 10)}T${clock}`)
      .some(turn => isWallTime(turn) && startAt < turn && turn < endAt)
  );
}
