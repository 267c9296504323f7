import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { TICKED } from '../../../rules/events';
import { formatDayAndTime, formatDay, formatTime } from '../../utils/dates';
import { stationName } from '../../utils/stationName';

const MINUTE_MS = 60_000;

/** `{ now(), zone }`: the door's own clock, and its event's time zone. */
export const DoorClock = createContext(null);

/** How the door words times, stations, items and actions. */
export function useDoorWords() {
  const { t } = useTranslation('door');
  const { now, zone } = useContext(DoorClock);

  function ago(time) {
    const minutes = Math.floor((now() - new Date(time)) / MINUTE_MS);
    if (minutes < 1) return t('ago.now');
    if (minutes < 60) return t('ago.minutes', { count: minutes });
    const hours = Math.floor(minutes / 60);
    return hours < 48
      ? t('ago.hours', { count: hours })
      : t('ago.days', { count: Math.floor(hours / 24) });
  }

  function clock(time) {
    const isToday = formatDay(time, zone) === formatDay(now(), zone);
    return (isToday ? formatTime : formatDayAndTime)(time, zone);
  }

  const amount = (count, name, size) =>
    [`${count}\u00a0×\u00a0${name ?? t('entry.noItem')}`, size]
      .filter(Boolean)
      .join('\u00a0');

  return {
    t,
    ago,
    clock,
    isPast: time => new Date(time) <= now(),
    // The zone comes with the list's first page.
    when: time => (zone ? `${clock(time)} · ${ago(time)}` : ago(time)),
    who: ({ byName, here }) =>
      t(`who.${here ? 'here' : 'elsewhere'}`, {
        name: byName,
        context: byName ? 'named' : undefined,
      }),
    what: ({ action, itemName, variantName }) =>
      action.kind === 'handout'
        ? amount(action.count, itemName, variantName)
        : t(`entry.${action.kind}`),
    owed: items =>
      items
        .map(item => amount(item.owed, item.name, item.variant?.name))
        .join(', '),
    whose: entry =>
      entry.holderName ??
      t(entry.isFormerHolder ? 'entry.formerHolder' : 'entry.noName'),
    why: reason => t([`reasons.${reason}`, 'reasons.malformed']),
    answer: value => (value === TICKED ? t('ticked') : value),
    station: stationName,
  };
}
