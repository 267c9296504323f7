// A wall time is what a clock on the wall shows, as `2030-05-17T20:00`. None of
// this goes through the device's own zone, whose clock changes on other days.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

export const DAY_MS = 86_400_000;

export const isWallTime = text => /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(text);

/** The moment at which UTC's clocks show this, for pickers and arithmetic. */
export const wallAsUtc = wall => Date.parse(`${wall}:00Z`);
export const utcAsWall = time => new Date(time).toISOString().slice(0, 16);

const offsetAt = (ms, zone) =>
  -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(ms, zone, 'xxx')}`);

export function toWallTime(time, zone) {
  const ms = new Date(time).getTime();
  return utcAsWall(ms + offsetAt(ms, zone));
}

/** An ISO time: the first if clocks show `wall` twice, null if they skip it. */
export function fromWallTime(wall, zone) {
  const shown = wallAsUtc(wall);
  const moment = [shown - DAY_MS, shown + DAY_MS]
    .map(near => shown - offsetAt(near, zone))
    .find(ms => ms + offsetAt(ms, zone) === shown);
  return moment === undefined ? null : new Date(moment).toISOString();
}

/** The wall time `ms` later, whatever the clocks do meanwhile. */
export const shiftWall = (wall, ms) => utcAsWall(wallAsUtc(wall) + ms);
