import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { SIGNALS } from '../../../rules/signals';
import { signal } from './signals';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(),
}));

test('each signal has a player and a rhythm of its own, also in silent mode', async () => {
  jest.useFakeTimers();
  const names = Object.keys(SIGNALS);
  const rhythms = new Set();
  for (const name of names) {
    const start = Date.now();
    const felt = [];
    impactAsync.mockImplementation(async () => felt.push(Date.now() - start));
    jest.spyOn(Vibration, 'vibrate').mockImplementation(ms => felt.push(...ms));
    signal(name);
    await jest.runAllTimersAsync();
    rhythms.add(felt.join());
  }
  expect(rhythms.size).toBe(names.length);
  expect(impactAsync.mock.calls.length > 0).toBe(Platform.OS === 'ios');
  expect(
    createAudioPlayer.mock.results.map(
      ({ value }) => value.play.mock.calls.length,
    ),
  ).toEqual(names.map(() => 1));
  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
});
