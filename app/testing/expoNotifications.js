// Stands in for expo-notifications. `phone` is what a test sets and looks at.
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    isAllowed: false,
    willAllow: false,
    prompts: 0,
    channels: new Set(),
    scheduled: new Map(),
    shown: [],
    lastTap: null,
  });
}
resetPhone();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationChannelAsync = async id => phone.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: phone.isAllowed });

export async function requestPermissionsAsync() {
  // As on Android 13, there is no prompt without a channel.
  if (phone.channels.size === 0) return;
  phone.prompts += 1;
  phone.isAllowed ||= phone.willAllow;
}

export function setNotificationHandler(handler) {
  phone.handler = handler;
}

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date) phone.scheduled.set(request.identifier, request);
  else
    phone.shown.push({
      request,
      ...(await phone.handler.handleNotification()),
    });
}
export const getAllScheduledNotificationsAsync = async () => [
  ...phone.scheduled.values(),
];
export const cancelScheduledNotificationAsync = async id =>
  phone.scheduled.delete(id);
export async function dismissAllNotificationsAsync() {
  phone.shown = [];
}

export const getLastNotificationResponse = () => phone.lastTap;
export function clearLastNotificationResponse() {
  phone.lastTap = null;
}
export function addNotificationResponseReceivedListener(listener) {
  phone.tap = notification => listener({ notification });
  return { remove() {} };
}
