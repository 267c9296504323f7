import pLimit from 'p-limit';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../../redux/preferencesSlice';
import { selectUser } from '../../redux/sessionSlice';
import { selectTickets } from '../../redux/ticketsSlice';
import * as tray from '../../services/device/tray';
import { reminderId, remindersFor } from '../../utils/reminders';

const scheduledIn = store =>
  selectPreferences(store.getState()).scheduledReminders ?? [];

async function reschedule(store) {
  const wanted = (await tray.isAllowed())
    ? remindersFor(selectTickets(store.getState()))
    : [];
  // One that is due stays: Android may deliver it some minutes late.
  const kept = wanted.filter(
    ({ id, at }) => at > Date.now() || scheduledIn(store).includes(id),
  );
  const ids = kept.map(({ id }) => id);
  await tray.unscheduleAllBut(ids);
  for (const reminder of kept) {
    if (reminder.at > Date.now()) await tray.show(reminder);
  }
  if (ids.join() !== scheduledIn(store).join()) {
    store.dispatch(preferencesChanged({ scheduledReminders: ids }));
  }
}

const inTurn = pLimit(1);

/** Makes the phone's schedule match its tickets, one run at a time. */
export function syncReminders(store) {
  // After a failure the server's reminder still comes, and the next run mends it.
  inTurn(reschedule, store).catch(() => {});
}

/**
 * Schedules the 24-hour reminders on the phone, so that they come with the app
 * closed. Gives a test of whether a push is one that the phone shows itself.
 */
export function useReminders() {
  const store = useStore();
  const tickets = useSelector(selectTickets);
  const { language } = useTranslation().i18n;
  useEffect(() => syncReminders(store), [store, tickets, language]);
  useEffect(
    () => () => {
      // Android also unmounts an app that is merely closed.
      if (selectUser(store.getState())) return;
      syncReminders(store);
      tray.dismissAll();
    },
    [store],
  );
  return useCallback(
    ({ kind, targetId, startAt }) =>
      kind === 'reminder' &&
      scheduledIn(store).includes(reminderId(targetId, startAt)),
    [store],
  );
}
