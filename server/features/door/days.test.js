import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  dateOfDay,
  dayOf,
  readDays,
  startOfDay,
} from '../../../rules/door/days.js';
import { wallClock } from '../overview/wallClock.js';
import { listDays } from './days.js';

const startAt = '2030-06-01T10:00:00.000Z';
const HALF_HOUR_MS = 1_800_000;
const ZONES = [
  'Europe/Madrid',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

for (const timezone of ZONES) {
  test(`in ${timezone} a time’s day is its date four hours earlier on the clock`, () => {
    const rules = {
      days: readDays(listDays({ startAt, timezone, dayStartsAt: '04:00' })),
    };
    const clock = wallClock(timezone);
    const near = fc.constantFrom(...rules.days.map(({ start }) => start));
    const steps = fc.oneof(fc.integer({ min: -60, max: 60 }), fc.nat(8000));
    const check = (start, count) => {
      const time = start + count * HALF_HOUR_MS;
      const earlier = new Date(
        Date.parse(`${clock(time)}Z`) - 8 * HALF_HOUR_MS,
      );
      const day = dayOf(rules, time);
      assert.equal(dateOfDay(day), earlier.toJSON().slice(0, 10));
      assert.ok(
        startOfDay(rules, day) <= time && time < startOfDay(rules, day + 1),
      );
    };
    const isListed = (start, count) =>
      start + count * HALF_HOUR_MS < Date.parse('2033-01-01');
    const property = fc.property(near, steps, (start, count) => {
      fc.pre(isListed(start, count));
      check(start, count);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
}
