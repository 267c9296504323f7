import { endAfterMove, fromWallTime, toWallTime } from './wallTime';

test.each([
  ['Europe/Madrid', '2031-03-30T01:59', '2031-03-30T00:59'],
  ['Europe/Madrid', '2031-03-30T03:00', '2031-03-30T01:00'],
  ['Europe/Madrid', '2031-10-26T02:30', '2031-10-26T00:30'],
  ['Europe/Madrid', '2031-10-26T03:00', '2031-10-26T02:00'],
  ['America/New_York', '2031-03-09T03:30', '2031-03-09T07:30'],
  ['America/New_York', '2031-11-02T01:30', '2031-11-02T05:30'],
  ['Asia/Kathmandu', '2031-01-01T00:00', '2030-12-31T18:15'],
  ['Pacific/Auckland', '2031-09-28T03:00', '2031-09-27T14:00'],
  ['UTC', '2031-03-30T02:30', '2031-03-30T02:30'],
])('in %s, %s is %s UTC', (zone, wall, utc) => {
  expect(fromWallTime(wall, zone)).toBe(`${utc}:00.000Z`);
  expect(toWallTime(`${utc}:00.000Z`, zone)).toBe(wall);
});

test('a time that the clocks skip is no time', () => {
  expect(fromWallTime('2031-03-30T02:30', 'Europe/Madrid')).toBeNull();
});

test('an end follows its start', () => {
  const span = { start: '2031-05-01T20:00', end: '2031-05-02T01:00' };
  expect(endAfterMove(span, '2031-06-01T21:00')).toBe('2031-06-02T02:00');
  expect(endAfterMove(span, '')).toBe(span.end);
  expect(endAfterMove({ end: '' }, span.start, 60_000)).toBe(
    '2031-05-01T20:01',
  );
});
