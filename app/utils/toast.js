import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import i18next from '../locales';

const PUSH_MS = 6000;

let lastType = null;

function show(type, text, vibration, rest) {
  lastType = type;
  Toast.show({ type, text1: text, ...rest });
  notificationAsync(vibration).catch(() => {});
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

export const toastError = error =>
  show('error', errorText(error), NotificationFeedbackType.Error);

export const toastPush = ({ title, body }, onPress) =>
  show('push', title, NotificationFeedbackType.Success, {
    text2: body,
    visibilityTime: PUSH_MS,
    onPress,
  });

export function hidePushToast() {
  if (lastType === 'push') Toast.hide();
}
