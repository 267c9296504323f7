import { isToday } from 'date-fns/isToday';
import { formatDay, formatShortDay, formatTime } from './dates';

// Messages are timed by the reader's clock, not the event's.
const here = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const timeSent = time => formatTime(time, here());

export const daySent = time => formatDay(time, here());

export const whenSent = time =>
  isToday(time) ? timeSent(time) : formatShortDay(time, here());
