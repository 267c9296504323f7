import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { LRUCache } from 'lru-cache';
import { DAY_MS, dateOfDay, dayOfDate } from '../../../rules/door/days.js';

const WEEK = 7;

function findDays(year, timezone, dayStartsAt) {
  const startOf = day =>
    fromZonedTime(`${dateOfDay(day)}T${dayStartsAt}`, timezone).getTime();
  const shiftOf = day => startOf(day) - day * DAY_MS;

  const first = dayOfDate(`${year - 1}-01-01`);
  const last = dayOfDate(`${year + 3}-01-01`);
  const days = [first];
  let shift = shiftOf(first);
  for (let week = first; week < last; week += WEEK) {
    if (shiftOf(week + WEEK) !== shift) {
      for (let day = week + 1; day <= week + WEEK; day += 1) {
        if (shiftOf(day) !== shift) days.push(day);
        shift = shiftOf(day);
      }
    }
  }
  return days.map(day => ({
    date: dateOfDay(day),
    startsAt: new Date(startOf(day)).toJSON(),
  }));
}

// Finding them takes hundreds of zone conversions, and an edit asks many times.
const known = new LRUCache({
  max: 1000,
  memoMethod: key => findDays(...JSON.parse(key)),
});

/**
 * An event's `days`, as rules/door/days.js reads them: from the year before its
 * start to the second after, each day on which the clocks have moved.
 */
export function listDays({ startAt, timezone, dayStartsAt }) {
  const year = Math.min(Math.max(parseInt(startAt, 10), 2000), 9000);
  return known.memo(JSON.stringify([year, timezone, dayStartsAt]));
}
