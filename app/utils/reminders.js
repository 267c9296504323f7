import { REMINDER_MS } from '../../rules/reminders';
import i18next from '../locales';
import { formatDayAndTime } from './dates';

// iOS keeps 64 scheduled notifications for an app.
const MAX_SCHEDULED = 60;

/** The same for the phone's reminder of a start time and for the server's. */
export const reminderId = (eventId, startAt) => `${eventId} ${startAt}`;

/** A tray entry for each event to come that these tickets get into. */
export function remindersFor(tickets) {
  const events = new Map(
    tickets
      .filter(({ status }) => status !== 'cancelled')
      .filter(({ event }) => Date.parse(event.startAt) > Date.now())
      .map(({ event }) => [event.id, event]),
  );
  return [...events.values()]
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .slice(0, MAX_SCHEDULED)
    .map(({ id, title, startAt, timezone }) => ({
      id: reminderId(id, startAt),
      at: Date.parse(startAt) - REMINDER_MS,
      title: i18next.t('notifications:reminder.title', { event: title }),
      body: formatDayAndTime(startAt, timezone),
      data: { kind: 'reminder', targetType: 'event', targetId: id },
    }));
}
