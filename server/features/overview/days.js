import { counter } from '../../../rules/door/counts.js';
import {
  dateOfDay,
  dayOf,
  daysOfEvent,
  startOfDay,
} from '../../../rules/door/days.js';
import { sumOf } from '../../../rules/events.js';
import { admits } from '../../../rules/stations.js';

/** Whether any entry is open to a level at some time of a day. */
function isExpected(rules, levelId, day) {
  const [start, end] = [day, day + 1].map(it => startOfDay(rules, it));
  return rules.stations.some(
    station =>
      station.entry !== 'none' &&
      admits(station, levelId) &&
      !(Date.parse(station.opensAt) >= end) &&
      !(Date.parse(station.closesAt) <= start),
  );
}

/** For each of the event's days that has begun, who came and who did not. */
export function attendanceByDay(rules, totals, now) {
  const count = counter(totals);
  const today = dayOf(rules, now);
  return daysOfEvent(rules)
    .filter(day => day <= today)
    .map(day => {
      const levels = rules.levels.map(({ id }) => {
        const arrived = count('arrived', id, day);
        const expected = isExpected(rules, id, day) ? count('tickets', id) : 0;
        return { arrived, expected, noShows: Math.max(0, expected - arrived) };
      });
      return {
        date: dateOfDay(day),
        expected: sumOf(levels, 'expected'),
        arrived: sumOf(levels, 'arrived'),
        noShows: sumOf(levels, 'noShows'),
      };
    });
}
