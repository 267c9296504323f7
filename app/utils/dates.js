import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import i18next from '../locales';

const locale = () => ({ en: enUS, es })[i18next.resolvedLanguage];

function inZone(pattern) {
  const inUtc = pattern.replace(/p( zzz)?$/, "p 'UTC'");
  return (time, zone) => {
    try {
      return formatInTimeZone(time, zone, pattern, { locale: locale() });
    } catch {
      // Zones come from the phone's system, and an old one lacks new names.
      return formatInTimeZone(time, 'UTC', inUtc, { locale: locale() });
    }
  };
}

export const formatTime = inZone('p');
export const formatMonth = inZone('MMM');
export const formatDayOfMonth = inZone('d');
export const formatDay = inZone('EEE, PP');
export const formatShortDay = inZone('P');
export const formatDayAndTime = inZone('EEE, PP · p');
const formatYear = inZone('y');
const formatStart = inZone('EEE, PP · p zzz');

// A night that runs past midnight is still one day's event.
const ONE_NIGHT_MS = 14 * 3_600_000;

/** An event's start with its zone, and its last day if it has several. */
export function formatWhen({ startAt, endAt, timezone: zone }) {
  const start = formatStart(startAt, zone);
  if (!(Date.parse(endAt) - Date.parse(startAt) > ONE_NIGHT_MS)) return start;
  // An event that ends at midnight does not reach the day that begins then.
  const lastDay = formatDay(Date.parse(endAt) - 1, zone);
  if (lastDay === formatDay(startAt, zone)) return start;
  const year = new RegExp(`,? ${formatYear(startAt, zone)}$`);
  // A line that is too long breaks before the last day, not within it.
  return `${start} – ${lastDay.replace(year, '').replaceAll(' ', '\u00a0')}`;
}

export const formatAgo = (time, now = Date.now()) =>
  formatDistanceStrict(time, now, { addSuffix: true, locale: locale() });
