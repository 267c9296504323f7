import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

const TAP_EVERY_MS = 50;
const tap = () => impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});

// An iPhone's vibration has one length, so a run of taps stands for a buzz.
export function vibrate(pattern) {
  let start = 0;
  pattern.forEach((ms, index) => {
    const buzzMs = index % 2 === 0 ? ms : 0;
    for (let at = 0; at < buzzMs; at += TAP_EVERY_MS) {
      setTimeout(tap, start + at);
    }
    start += ms;
  });
}
