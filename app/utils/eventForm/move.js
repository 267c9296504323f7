// What follows a start that moves. All of these are wall times.
import {
  DAY_MS,
  isWallTime,
  shiftWall,
  wallAsUtc,
} from '../../../rules/wallTime';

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
