import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import i18next from '../locales';

const locale = () => ({ en: enUS, es })[i18next.resolvedLanguage];

function inZone(pattern) {
  const inUtc = pattern.replace(/p$/, "p 'UTC'");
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

export const formatAgo = (time, now = Date.now()) =>
  formatDistanceStrict(time, now, { addSuffix: true, locale: locale() });
