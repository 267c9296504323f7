import { formatDayAndTime } from './dates';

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
