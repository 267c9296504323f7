import { fireEvent, render, screen } from '@testing-library/react-native';
import Tappable from './Tappable';

const onPress = jest.fn();
const control = (label, props) => (
  <Tappable testID="it" aria-label={label} onPress={onPress} {...props} />
);
const wait = ms => jest.advanceTimersByTime(ms);
const tapAt = (pageY = 0) =>
  fireEvent.press(screen.getByTestId('it'), {
    nativeEvent: { timestamp: performance.now(), pageX: 0, pageY },
  });

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());
beforeEach(() => {
  onPress.mockClear();
  wait(1000);
});

test('what has just appeared, or changed its meaning, ignores a tap', () => {
  render(control('Send offer'));
  wait(200);
  tapAt();
  wait(1000);
  screen.update(control('Withdraw offer'));
  wait(200);
  tapAt();
  expect(onPress).not.toHaveBeenCalled();
  wait(200);
  tapAt();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['on one spot are one', {}, 0, 1],
  ['far apart are two', {}, 60, 2],
  ['on a stepper are two', { repeats: true }, 0, 2],
])('two taps within 200 ms %s', (name, props, distance, taken) => {
  render(control('Give 1', props));
  wait(1000);
  tapAt();
  wait(200);
  tapAt(distance);
  expect(onPress).toHaveBeenCalledTimes(taken);
});

test.each(['checkbox', 'radio', 'switch'])(
  'Space works a %s once, however long it is held',
  role => {
    render(control('Size M', { role }));
    for (const repeat of [false, true]) {
      fireEvent(screen.getByTestId('it'), 'keyDown', {
        key: ' ',
        repeat,
        preventDefault() {},
      });
    }
    expect(onPress).toHaveBeenCalledTimes(1);
  },
);
