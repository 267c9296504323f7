import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import i18next from '../locales';
import { log } from './log';

const TOAST_MS = 4000;
const PUSH_MS = 6000;
const BUG_PAUSE_MS = 15_000;

let latest = null;
let bugShownAt = 0;

function show(type, text, vibration, { ms = TOAST_MS, ...rest } = {}) {
  const toast = { type, text1: text, ...rest };
  toast.onHide = () => {
    if (latest?.toast === toast) latest = null;
  };
  latest = { toast, until: Date.now() + ms };
  Toast.show({ ...toast, visibilityTime: ms });
  notificationAsync(vibration).catch(() => {});
}

/** A sheet that closes takes its toast along: this shows it for the time left. */
export function resumeToast() {
  const ms = latest ? latest.until - Date.now() : 0;
  if (ms > 0) Toast.show({ ...latest.toast, visibilityTime: ms });
}

/** An error's sentence in the user's language: `errors.<word>` of any namespace. */
export const errorText = error =>
  i18next.t(`errors.${error.word}`, {
    ns: Object.keys(i18next.getDataByLanguage('en')),
    defaultValue: error.message,
  });

export const toastSuccess = text =>
  show('success', text, NotificationFeedbackType.Success);

export const toastInfo = text =>
  show('info', text, NotificationFeedbackType.Warning);

export function toastError(error) {
  if (error instanceof TypeError || error instanceof ReferenceError) {
    log.error('An action failed', error);
  } else show('error', errorText(error), NotificationFeedbackType.Error);
}

/** An error that repeats must not keep a toast over the door. */
export function toastBug() {
  if (Date.now() < bugShownAt + BUG_PAUSE_MS) return;
  bugShownAt = Date.now();
  show('error', i18next.t('errors.bug'), NotificationFeedbackType.Error);
}

export const toastPush = ({ title, body }, onPress) =>
  show('push', title, NotificationFeedbackType.Success, {
    text2: body,
    ms: PUSH_MS,
    onPress,
  });

export function hidePushToast() {
  if (latest?.toast.type === 'push') Toast.hide();
}
