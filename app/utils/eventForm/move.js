// What follows a start that moves. All of these are wall times.
import {
  DAY_MS,
  fromWallTime,
  isWallTime,
  shiftWall,
  toWallTime,
  wallAsUtc,
} from '../../../rules/wallTime';
import { zoneToShow } from './values';

// Before this hour it is still the night before.
const NIGHT_MS = 4 * 3_600_000;

const FOLLOWERS = {
  schedule: ['startsAt', 'endsAt'],
  stations: ['opensAt', 'closesAt'],
};

const dayOf = wall => Math.floor((wallAsUtc(wall) - NIGHT_MS) / DAY_MS);

/** The end that goes with a start that moved: the length stays the same. */
export function endAfterMove({ start, end }, newStart, defaultMs) {
  if (!isWallTime(newStart)) return end;
  if (!end) return shiftWall(newStart, defaultMs);
  if (!isWallTime(start) || !isWallTime(end)) return end;
  return shiftWall(end, wallAsUtc(newStart) - wallAsUtc(start));
}

/**
 * The schedule and the stations once the event starts at `to`, by path. They
 * go to its new day and keep their hours: doors that open earlier move no talk.
 */
export function rowsAfterMove(values, from, to) {
  if (!isWallTime(from) || !isWallTime(to)) return {};
  const ms = (dayOf(to) - dayOf(from)) * DAY_MS;
  const shifted = (row, keys) =>
    keys
      .filter(key => isWallTime(row[key]))
      .reduce(
        (next, key) => ({ ...next, [key]: shiftWall(row[key], ms) }),
        row,
      );
  return Object.fromEntries(
    Object.entries(ms === 0 ? {} : FOLLOWERS).map(([list, keys]) => [
      list,
      values[list].map(row => shifted(row, keys)),
    ]),
  );
}

const WEEK_MS = 7 * DAY_MS;

/** The event's weekday and hour, in the first week after it that is yet to come. */
export function nextWeekly(event, now = Date.now()) {
  const weeks = Math.floor((now - Date.parse(event.startAt)) / WEEK_MS);
  return shiftWall(
    toWallTime(event.startAt, zoneToShow(event)),
    (Math.max(weeks, 0) + 1) * WEEK_MS,
  );
}

/** A wall time at this event as `{ startAt }`, or the `{ problem }` with it. */
export function readStart(wall, event) {
  if (!isWallTime(wall)) return { problem: 'required' };
  const startAt = fromWallTime(wall, zoneToShow(event));
  return startAt ? { startAt } : { problem: 'skipped_time' };
}
