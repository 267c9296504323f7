import { Vibration } from 'react-native';

/** `pattern` holds milliseconds on, off, on, and so on. */
export const vibrate = pattern => Vibration.vibrate([0, ...pattern]);
