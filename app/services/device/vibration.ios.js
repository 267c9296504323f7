// Haptics do nothing while the camera is on. The plain vibration does, but has
// one length, so staff count instead: one is good, two is amber, three is red.
import { Vibration } from 'react-native';

const BUZZES = { valid: 1, confirmed: 1, left: 1, checked_in: 2, unchecked: 2 };
const BUZZES_FOR_RED = 3;
const BUZZ_EVERY_MS = 600;

export function vibrate(name) {
  const further = (BUZZES[name] ?? BUZZES_FOR_RED) - 1;
  // While one pattern runs, React Native drops any other.
  Vibration.cancel();
  Vibration.vibrate([0, ...Array(further).fill(BUZZ_EVERY_MS)]);
}
