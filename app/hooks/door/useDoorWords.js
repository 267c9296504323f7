import { useTranslation } from 'react-i18next';
import { formatDayAndTime, formatDay, formatTime } from '../../utils/dates';

const MINUTE_MS = 60_000;

/** How the door words times and actions: on its own clock, in the event's zone. */
export function useDoorWords({ door, status }) {
  const { t } = useTranslation('door');
  const zone = status.event?.timezone;

  function ago(time) {
    const minutes = Math.floor((door.now() - new Date(time)) / MINUTE_MS);
    if (minutes < 1) return t('ago.now');
    if (minutes < 60) return t('ago.minutes', { count: minutes });
    const hours = Math.floor(minutes / 60);
    return hours < 48
      ? t('ago.hours', { count: hours })
      : t('ago.days', { count: Math.floor(hours / 24) });
  }

  function when(time) {
    // The zone comes with the list's first page.
    if (!zone) return ago(time);
    const isToday = formatDay(time, zone) === formatDay(door.now(), zone);
    return `${(isToday ? formatTime : formatDayAndTime)(time, zone)} · ${ago(time)}`;
  }

  return {
    t,
    ago,
    when,
    who: ({ byName, here }) =>
      t(`who.${here ? 'here' : 'elsewhere'}`, {
        name: byName,
        context: byName ? 'named' : undefined,
      }),
    what: ({ action, itemName }) =>
      t(`entry.${action.kind}`, { amount: action.count, item: itemName }),
    whose: entry => entry.holderName ?? t('entry.noName'),
    why: reason => t([`reasons.${reason}`, 'reasons.malformed']),
  };
}
