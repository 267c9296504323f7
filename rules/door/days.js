// A day is a number: its date's distance from 1970-01-01. Phones differ in
// their time zone data, so the server lists each day on which the clocks have
// moved, as `{ date, startsAt }`, and the days between last 24 hours.

export const DAY_MS = 86_400_000;

export const dayOfDate = date => Date.parse(date) / DAY_MS;

export const dateOfDay = day => new Date(day * DAY_MS).toJSON().slice(0, 10);

export const readDays = days =>
  days.map(({ date, startsAt }) => ({
    day: dayOfDate(date),
    start: Date.parse(startsAt),
  }));

/** The day of an ISO time, or of milliseconds. */
export function dayOf({ days }, at) {
  const time = typeof at === 'string' ? Date.parse(at) : at;
  let place = 0;
  while (days[place + 1]?.start <= time) place += 1;
  const { day, start } = days[place];
  const found = day + Math.floor((time - start) / DAY_MS);
  // The extra hour of a long day is not yet the next day.
  return found === days[place + 1]?.day ? found - 1 : found;
}

export function startOfDay({ days }, day) {
  const known = days.filter(each => each.day <= day).pop() ?? days[0];
  return known.start + (day - known.day) * DAY_MS;
}

// Events stored before dates were limited to a year may run for centuries.
const MAX_DAYS = 367;

export function daysOfEvent(rules) {
  const { startAt, endAt } = rules.event;
  const first = dayOf(rules, startAt);
  const length = dayOf(rules, Date.parse(endAt) - 1) - first + 1;
  return Array.from(
    { length: Math.min(length, MAX_DAYS) },
    (_, at) => first + at,
  );
}
