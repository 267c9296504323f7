import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromWallTime, toWallTime } from './wallTime.js';

const CASES = [
  ['Europe/Madrid', '2031-03-30T01:59', '2031-03-30T00:59'],
  ['Europe/Madrid', '2031-03-30T03:00', '2031-03-30T01:00'],
  ['Europe/Madrid', '2031-10-26T02:30', '2031-10-26T00:30'],
  ['Europe/Madrid', '2031-10-26T03:00', '2031-10-26T02:00'],
  ['America/New_York', '2031-03-09T03:30', '2031-03-09T07:30'],
  ['America/New_York', '2031-11-02T01:30', '2031-11-02T05:30'],
  ['Asia/Kathmandu', '2031-01-01T00:00', '2030-12-31T18:15'],
  ['Pacific/Auckland', '2031-09-28T03:00', '2031-09-27T14:00'],
  ['UTC', '2031-03-30T02:30', '2031-03-30T02:30'],
];

for (const [zone, wall, utc] of CASES) {
  test(`in ${zone}, ${wall} is ${utc} UTC`, () => {
    assert.equal(fromWallTime(wall, zone), `${utc}:00.000Z`);
    assert.equal(toWallTime(`${utc}:00.000Z`, zone), wall);
  });
}

test('a time that the clocks skip is no time', () => {
  assert.equal(fromWallTime('2031-03-30T02:30', 'Europe/Madrid'), null);
});
