import { LRUCache } from 'lru-cache';

const STYLES = {
  day: { dateStyle: 'short' },
  time: { timeStyle: 'short' },
  full: { dateStyle: 'full', timeStyle: 'short' },
};

// Making a format costs more than the rest of a registration.
const formats = new LRUCache({
  max: 600,
  memoMethod(key) {
    const [style, locale, timeZone] = key.split(' ');
    return new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
  },
});

export const whenOf = ({ startAt, endAt, timezone }) => ({
  startAt,
  endAt,
  timezone,
});

/** From start to end in words, as clocks at the venue show it, with the zone. */
export function timeSpan({ startAt, endAt, timezone }, locale) {
  const say = (style, time) =>
    formats.memo(`${style} ${locale} ${timezone}`).format(new Date(time));
  const isOneDay = say('day', startAt) === say('day', endAt);
  const end = say(isOneDay ? 'time' : 'full', endAt);
  return `${say('full', startAt)} – ${end} (${timezone})`;
}
