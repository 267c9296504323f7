import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { SIGNALS } from '../../../rules/signals';
import { signal } from './signals';

test('each signal has a player and vibrates, also in silent mode', async () => {
  jest.useFakeTimers();
  const names = Object.keys(SIGNALS);
  const felt = {};
  for (const name of names) {
    jest.spyOn(Vibration, 'vibrate').mockImplementation(pattern => {
      felt[name] = pattern;
    });
    signal(name);
    await jest.runAllTimersAsync();
  }
  if (Platform.OS === 'ios') {
    const colours = [felt.valid, felt.checked_in, felt.cancelled];
    expect(colours.map(pattern => pattern.length)).toEqual([1, 2, 3]);
  } else {
    expect(new Set(Object.values(felt).map(String)).size).toBe(names.length);
  }
  expect(
    createAudioPlayer.mock.results.map(
      ({ value }) => value.play.mock.calls.length,
    ),
  ).toEqual(names.map(() => 1));
  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
});
