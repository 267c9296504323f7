import { LRUCache } from 'lru-cache';

// Making a format costs more than the rest of a registration.
const timeFormats = new LRUCache({
  max: 200,
  memoMethod(key) {
    const [locale, timeZone] = key.split(' ');
    const style = { dateStyle: 'full', timeStyle: 'short', timeZone };
    return new Intl.DateTimeFormat(locale, style);
  },
});

/** An event's start in words, as clocks at its venue show it. */
export const startOf = (event, locale) =>
  timeFormats
    .memo(`${locale} ${event.timezone}`)
    .format(new Date(event.startAt));
