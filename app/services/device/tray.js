// The phone's own notifications. An entry is `{ id, title, body, data }`.
import * as Notifications from 'expo-notifications';
import i18next from '../../locales';

const CHANNEL = 'events';

// Android 13 asks for permission only once a channel exists. iOS has none.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18next.t('notifications:channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const isAllowed = async () =>
  (await Notifications.getPermissionsAsync()).granted;

export async function askPermission() {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

/** Shows an entry at once, or `at` a time. One with the same id is replaced. */
export async function show({ id, title, body, data, at }) {
  await openChannel();
  const when = at && {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
  };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL, ...when },
  });
}

export async function unscheduleAllBut(ids) {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of waiting) {
    if (!ids.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

export const dismissAll = () => Notifications.dismissAllNotificationsAsync();

/** While quiet, an entry goes to the open app's tray with no banner or sound. */
export function setQuiet(isQuiet) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !isQuiet,
      shouldPlaySound: !isQuiet,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });
}

/** Gives `listener` each tapped entry's `data`, from the one that opened the app. */
export function onTap(listener) {
  function pass(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const opening = Notifications.getLastNotificationResponse();
  if (opening) pass(opening);
  const taps = Notifications.addNotificationResponseReceivedListener(pass);
  return () => taps.remove();
}
