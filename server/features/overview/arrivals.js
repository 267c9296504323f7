import { SLOT_MS } from '../eventIndex/tally.js';
import { wallClock } from './wallClock.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MINUTES = 1440;
const BAR_MINUTES = [5, 10, 15, 30, 60, 120, 180, 360, 720, DAY_MINUTES];
const AIM_BARS = 24;
const MIN_BARS = 6;
// A trial scan days ahead must not squeeze the evening into one bar.
const EVENT_MARGIN_MS = 6 * HOUR_MS;

function barMinutes(spanMs) {
  const needed = spanMs / MINUTE_MS / AIM_BARS;
  return (
    BAR_MINUTES.find(minutes => minutes > needed) ??
    Math.ceil(needed / DAY_MINUTES) * DAY_MINUTES
  );
}

/** The moments from `first` to `last` at which a bar begins, on local clocks. */
function barStarts(first, last, minutes, timezone) {
  const barMs = minutes * MINUTE_MS;
  const clock = wallClock(timezone);
  const offsetAt = time => Date.parse(`${clock(time)}Z`) - time;
  // A bar of hours is shorter or longer when the clocks change within it.
  const move = (from, ms) =>
    from + ms + (barMs > HOUR_MS ? offsetAt(from) - offsetAt(from + ms) : 0);
  const intoBar = (first + offsetAt(first)) % barMs;
  const starts = [Math.min(first, move(first, -intoBar))];
  while (starts.length < MIN_BARS || move(starts.at(-1), barMs) <= last) {
    starts.push(move(starts.at(-1), barMs));
  }
  return starts;
}

/**
 * The arrivals chart, from counts by slot: `{ minutes, bars: [{ at, count }],
 * outside }`, where `outside` counts those far from the event's hours.
 */
export function chartArrivals(bySlot, { startAt, endAt, timezone }) {
  const all = Object.entries(bySlot)
    .map(([slot, count]) => ({ time: slot * SLOT_MS, count }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.time - b.time);
  const opens = Date.parse(startAt) - EVENT_MARGIN_MS;
  const closes = Date.parse(endAt) + EVENT_MARGIN_MS;
  const near = all.filter(({ time }) => time >= opens && time <= closes);
  // Only a broken clock gives a time before 1970.
  const drawn = (near.length > 0 ? near : all).filter(({ time }) => time >= 0);
  const sum = slots => slots.reduce((total, { count }) => total + count, 0);
  const outside = sum(all) - sum(drawn);
  if (drawn.length === 0) return { minutes: BAR_MINUTES[0], bars: [], outside };

  const [first, last] = [drawn[0].time, drawn.at(-1).time];
  const minutes = barMinutes(last - first);
  const starts = barStarts(first, last, minutes, timezone);
  const bars = starts.map(start => ({
    at: new Date(start).toJSON(),
    count: 0,
  }));
  for (const { time, count } of drawn) {
    bars[starts.findLastIndex(start => start <= time)].count += count;
  }
  return { minutes, bars, outside };
}
