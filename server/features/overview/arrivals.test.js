import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { slotOf } from '../eventIndex/tally.js';
import { chartArrivals } from './arrivals.js';
import { wallClock } from './wallClock.js';

function chart(timezone, times, startAt = times[0], endAt = times.at(-1)) {
  const bySlot = {};
  for (const slot of times.map(slotOf)) bySlot[slot] = (bySlot[slot] ?? 0) + 1;
  const drawn = chartArrivals(bySlot, { timezone, startAt, endAt });
  const filled = drawn.bars
    .filter(bar => bar.count > 0)
    .map(bar => `${wallClock(timezone)(bar.at).slice(5, 16)} ${bar.count}`);
  return { ...drawn, filled };
}

test('a short rush has bars of five minutes, empty ones too', () => {
  const times = ['18:01', '18:04', '18:41'].map(time => `2027-05-01T${time}Z`);
  const { minutes, bars, filled } = chart('Europe/Madrid', times);
  assert.deepEqual([minutes, bars.length], [5, 9]);
  assert.deepEqual(filled, ['05-01 20:00 2', '05-01 20:40 1']);
});

test('hours begin on the hour of the event’s zone', () => {
  const times = ['2027-05-01T03:10Z', '2027-05-01T17:20Z'];
  const { minutes, filled } = chart('Asia/Kathmandu', times);
  assert.equal(minutes, 60);
  assert.deepEqual(filled, ['05-01 08:00 1', '05-01 23:00 1']);
});

test('days begin at midnight, also after the clocks change', () => {
  const times = ['2027-03-20T22:30Z', '2027-04-05T22:30Z'];
  assert.deepEqual(chart('Europe/Madrid', times).filled, [
    '03-20 00:00 1',
    '04-06 00:00 1',
  ]);
});

test('a trial scan a week ahead is counted beside the chart', () => {
  const times = ['2027-04-24T10:00Z', '2027-05-01T18:00Z'];
  const { minutes, filled, outside } = chart('UTC', times, times[1]);
  assert.deepEqual([minutes, filled, outside], [5, ['05-01 18:00 1'], 1]);
});

test('the time of a clock that was never set is not drawn', () => {
  const { bars, outside } = chart('UTC', ['0001-01-01T00:00Z']);
  assert.deepEqual([bars, outside], [[], 1]);
});

test('any arrivals in any zone are all counted, in a few bars', () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const start = fc.date({
    min: new Date('1970-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  const gaps = fc.array(fc.nat(40).map(power => 2 ** power));
  fc.assert(
    fc.property(zone, start, gaps, (timezone, first, offsets) => {
      const times = [0, ...offsets].map(ms => new Date(+first + ms).toJSON());
      const { bars, outside } = chart(timezone, times);
      const drawn = bars.reduce((sum, bar) => sum + bar.count, 0);
      assert.equal(drawn + outside, times.length);
      assert.ok(bars.length <= 26);
    }),
    { seed: 1, numRuns: 300 },
  );
});
