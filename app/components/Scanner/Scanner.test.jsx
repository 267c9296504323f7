import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { KeyboardScanner, Scanner } from '.';

const CODE = 'C'.repeat(32);
const wait = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the camera', () => {
  const view = { onCameras() {}, onBroken() {} };
  const camera = () => screen.UNSAFE_getByType(CameraView).props;
  // A code that lies still is reported every 500 ms.
  function hold(data, reports) {
    for (let count = 0; count < reports; count += 1) {
      camera().onBarcodeScanned({ data });
      wait(540);
    }
  }

  test('fires a held code once, and again after it left', () => {
    const onCode = jest.fn();
    render(<Scanner onCode={onCode} camera={view} />);
    hold(CODE, 5);
    expect(onCode.mock.calls).toEqual([[CODE]]);
    wait(500);
    hold(CODE, 1);
    expect(onCode).toHaveBeenCalledTimes(2);
  });

  test('follows its latest torch, pause and listener', () => {
    const [before, after] = [jest.fn(), jest.fn()];
    render(<Scanner onCode={before} camera={view} paused />);
    hold(CODE, 2);
    screen.rerender(
      <Scanner onCode={after} camera={{ ...view, torch: true }} />,
    );
    hold(CODE, 1);
    expect(before).not.toHaveBeenCalled();
    expect(after.mock.calls).toEqual([[CODE]]);
    expect(camera().enableTorch).toBe(true);
  });
});

describe('a keyboard-type scanner', () => {
  function listen() {
    const codes = [];
    render(<KeyboardScanner onCode={text => codes.push(text)} />);
    const field = screen.getByTestId('keyboard-scanner', {
      includeHiddenElements: true,
    });
    const { onChangeText, onSubmitEditing, onBlur } = field.props;
    return {
      codes,
      field,
      type: onChangeText,
      enter: onSubmitEditing,
      tab: onBlur,
    };
  }

  test('ends a code with Enter or Tab, and skips empty lines', () => {
    const { codes, field, type, enter, tab } = listen();
    enter();
    type(' one ');
    enter();
    enter();
    type('two');
    tab();
    type('three\tfour\r\n');
    expect(codes).toEqual(['one', 'two', 'three', 'four']);
    expect(field.props.showSoftInputOnFocus).toBe(false);
  });

  test('keeps codes apart when the next one outruns the clearing', () => {
    const { codes, type, enter } = listen();
    type('one');
    enter();
    type('onetwo');
    enter();
    expect(codes).toEqual(['one', 'two']);
  });

  test('forgets a key that was pressed long before', () => {
    const { codes, type, enter } = listen();
    type('x');
    wait(5000);
    type('xone');
    enter();
    expect(codes).toEqual(['one']);
  });
});
