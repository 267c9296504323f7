/**
 * What a scan means on this phone now.
 * @typedef {object} Setting
 * @property {string} stationId
 * @property {'in' | 'out' | 'items'} job
 * @property {boolean} isExpress a scan acts by itself where it can
 * @property {boolean} isOneItemDesk
 */

/** The modes that make sense at this phone's station. */
export function modesAt({ station, stations, stationItems }) {
  if (station.entry === 'none') {
    return stationItems.length === 1 ? ['confirm', 'express'] : ['confirm'];
  }
  const hasItems = stations.length <= 1 || stationItems.length > 0;
  return ['confirm', 'express', ...(hasItems ? ['items'] : [])];
}

/** The remembered mode, if this station has it. */
export const modeAt = (status, remembered) =>
  modesAt(status).includes(remembered) ? remembered : 'confirm';

/** @returns {Setting} */
export function settingOf(status, remembered) {
  const { station, stationItems, direction } = status;
  const mode = modeAt(status, remembered);
  const isDesk = station.entry === 'none';
  const job = isDesk || mode === 'items' ? 'items' : 'in';
  return {
    stationId: station.id,
    job: direction === 'out' ? 'out' : job,
    isExpress: mode === 'express',
    isOneItemDesk: isDesk && stationItems.length === 1,
  };
}

export const offersWalkUps = ({ walkUpLevels, event }, { job }) =>
  walkUpLevels.length > 0 &&
  job !== 'out' &&
  !['draft', 'cancelled'].includes(event.status);
