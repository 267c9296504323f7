/** Gives a function from a time to what clocks in `timeZone` then read. */
export function wallClock(timeZone) {
  // Swedish writes "2027-01-06 19:05:00", which spreadsheets read as a time.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return time => format.format(new Date(time));
}
