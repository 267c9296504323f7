import { formatDayAndTime, formatWhen } from './dates';

const START = '2030-05-17T18:00:00.000Z';

test("a time is shown in its event's zone", () => {
  expect(formatDayAndTime(START, 'Europe/Madrid')).toBe(
    'Fri, May 17, 2030 · 8:00 PM',
  );
});

test('in a zone that the phone does not know, it is shown in UTC and says so', () => {
  expect(formatDayAndTime(START, 'Europe/Atlantis')).toBe(
    'Fri, May 17, 2030 · 6:00 PM UTC',
  );
});

test.each([
  ['a night past midnight', '2030-05-18T04:00Z', ''],
  ['two days', '2030-05-18T16:00Z', ' – Sat, May 18'],
  ['the turn of a year', '2031-01-02T16:00Z', ' – Thu, Jan 2, 2031'],
  ['two days, to midnight', '2030-05-18T22:00Z', ' – Sat, May 18'],
])('%s names its zone, and any last day', (_, endAt, lastDay) => {
  const text = formatWhen({ startAt: START, endAt, timezone: 'Europe/Madrid' });
  expect(text.replace(/\s/g, ' ')).toBe(
    `Fri, May 17, 2030 · 8:00 PM GMT+2${lastDay}`,
  );
});
