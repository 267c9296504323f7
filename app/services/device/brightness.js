import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { log } from '../../utils/log';

const inTurn = pLimit(1);
let before = null;

// The QR still shows on a phone that refuses.
const change = work =>
  inTurn(work).catch(error =>
    log.warn('The brightness was not changed.', error),
  );

export const brightenScreen = () =>
  change(async () => {
    before ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  change(async () => {
    if (before === null) return;
    // Android overrides one window, and iOS changes the user's own setting.
    await (Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(before));
    before = null;
  });
